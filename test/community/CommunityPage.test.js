import {fireEvent, screen, within} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {HttpError} from '../fakes/server';
import {createTestCore, restartTestCore} from '../support/createTestCore';
import {
  pressButton,
  pressElement,
  renderApp,
  runAndFlush,
} from '../support/renderApp';

const SCHEDULE = {weekday: 0, time: '20:30', venue_he: '', contact_note: ''};
const CLASSES = [
  {id: '1', title_he: 'פרקי אבות', city_he: 'חיפה', lat: 32.8, lng: 34.99},
  {
    id: '2',
    title_he: 'הדף היומי',
    city_he: 'ירושלים',
    lat: 31.7816,
    lng: 35.2354,
    contact_note: 'לפרטים: 050-123-4567',
  },
].map((item) => ({...SCHEDULE, ...item}));
const MEMBERSHIP = {id: 'm', title_he: 'חבורת משנה', description_he: ''};
const LINK = {id: 'l', theme_he: 'הלכה', url: 'https://chat.example.org/a'};
const JOIN_ROUTE = 'POST /memberships/m/join-requests';

let core;

const getCitySheet = () => within(screen.getByTestId('community.citySheet'));
const getJoinRequests = () =>
  core.services.server.requests.filter(({route}) => route === JOIN_ROUTE);

function listClassTexts() {
  return screen.getAllByTestId('community.class').map((card) =>
    within(card)
      .getAllByText(/[\dא-ת]/)
      .map(({props}) => props.children)
      .join(', '),
  );
}

async function relaunchAt(tabName) {
  screen.unmount();
  core = await restartTestCore(core);
  await renderApp(core, 'Community');
  await pressButton(`community.tab.${tabName}`);
}

beforeEach(async () => {
  core = await createTestCore();
  const {server} = core.services;
  server.on('GET /classes', () => CLASSES);
  server.on('GET /memberships', () => [MEMBERSHIP]);
  server.on('GET /group-links', () => [LINK]);
  server.on(JOIN_ROUTE, () => undefined);
});

describe('classes', () => {
  test('are sorted by distance', async () => {
    await renderApp(core, 'Community');
    expect(listClassTexts()).toEqual([
      'יום א׳, 20:30, הדף היומי, ירושלים, 400 מ׳',
      'יום א׳, 20:30, פרקי אבות, חיפה, 116 ק״מ',
    ]);
  });

  test('the reason is shown while permission is requested', async () => {
    core.services.location.requestPermission = () => new Promise(() => {});
    await renderApp(core, 'Community');
    expect(screen.getByText(/ונשאר במכשיר/)).toBeOnTheScreen();
  });

  test('the position is neither sent nor stored', async () => {
    await renderApp(core, 'Community');
    const values = await core.storage.readMany(await core.storage.listKeys(''));
    expect(
      JSON.stringify([core.services.server.requests, values]),
    ).not.toContain(String(core.services.location.position.lat));
  });

  test('acceptance check 12: a refusal opens the city picker, which filters the classes', async () => {
    core.services.location.isPermissionGranted = false;
    await renderApp(core, 'Community');
    await pressElement(getCitySheet().getByText('חיפה'));
    expect(listClassTexts()).toEqual([expect.stringContaining('פרקי אבות')]);
  });

  test('a location timeout opens the city picker', async () => {
    core.services.location.position = null;
    await renderApp(core, 'Community');
    expect(getCitySheet().getByText(/לא הצלחנו לאתר/)).toBeOnTheScreen();
  });

  test('the city picker is searchable', async () => {
    core.services.location.isPermissionGranted = false;
    await renderApp(core, 'Community');
    fireEvent.changeText(screen.getByTestId('community.citySearch'), 'ירו');
    expect(getCitySheet().getByText('ירושלים')).toBeOnTheScreen();
    expect(getCitySheet().queryByText('חיפה')).toBeNull();
  });

  test('a chosen city is remembered without another prompt', async () => {
    core.services.location.isPermissionGranted = false;
    await renderApp(core, 'Community');
    await pressElement(getCitySheet().getByText('חיפה'));
    await relaunchAt('classes');
    expect(listClassTexts()).toHaveLength(1);
    expect(core.services.location.permissionRequestCount).toBe(1);
  });

  test('a late position does not replace a chosen city', async () => {
    let resolvePosition;
    core.services.location.getPosition = () =>
      new Promise((resolve) => {
        resolvePosition = resolve;
      });
    await renderApp(core, 'Community');
    await pressButton('community.area');
    await pressElement(getCitySheet().getByText('חיפה'));
    await runAndFlush(() => resolvePosition({lat: 31.7, lng: 35.2}));
    expect(listClassTexts()).toHaveLength(1);
  });

  test('the details show the contact note and dial its number', async () => {
    await renderApp(core, 'Community');
    await pressElement(screen.getByText('הדף היומי'));
    expect(screen.getByText('לפרטים: 050-123-4567')).toBeOnTheScreen();
    await pressElement(screen.getByText('חיוג'));
    expect(Linking.openURL).toHaveBeenCalledWith('tel:0501234567');
  });

  test('an empty list says so and requests no permission', async () => {
    core.services.server.on('GET /classes', () => []);
    await renderApp(core, 'Community');
    expect(screen.getByText('עוד אין שיעורים ברשימה')).toBeOnTheScreen();
    expect(core.services.location.permissionRequestCount).toBe(0);
  });

  test('a server error offers a retry', async () => {
    core.services.server.on('GET /classes', () => {
      throw new HttpError(503, 'service_unavailable');
    });
    await renderApp(core, 'Community');
    core.services.server.on('GET /classes', () => CLASSES);
    await pressElement(screen.getByText('ניסיון נוסף'));
    expect(listClassTexts()).toHaveLength(2);
  });
});

describe('join request', () => {
  async function submitRequest(contact) {
    await renderApp(core, 'Community');
    await pressButton('community.tab.memberships');
    await pressButton('community.join');
    fireEvent.changeText(screen.getByTestId('community.join.name'), ' ישראל ');
    fireEvent.changeText(screen.getByTestId('community.join.contact'), contact);
    await pressButton('community.join.submit');
  }

  test('is sent with normalized values', async () => {
    await submitRequest('050-123 4567');
    expect(getJoinRequests().map(({body}) => body)).toEqual([
      {name: 'ישראל', contact: '0501234567'},
    ]);
  });

  test('is shown as sent after a restart', async () => {
    await submitRequest('learner@example.org');
    await relaunchAt('memberships');
    expect(screen.getByTestId('community.requestSent')).toBeOnTheScreen();
  });

  test('is not sent with an invalid contact', async () => {
    await submitRequest('1234');
    expect(screen.getByText(/כתבו מספר טלפון עם קידומת/)).toBeOnTheScreen();
    expect(getJoinRequests()).toEqual([]);
  });

  test('keeps its text and names the cause when it is rejected', async () => {
    core.services.server.on(JOIN_ROUTE, () => {
      throw new HttpError(409, 'membership_closed');
    });
    await submitRequest('0501234567');
    expect(screen.getByText('ההרשמה לחבורה הזאת נסגרה.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('0501234567')).toBeOnTheScreen();
  });
});

describe('group links', () => {
  test('open in the chat app', async () => {
    await renderApp(core, 'Community');
    await pressButton('community.tab.groupLinks');
    await pressButton('community.groupLink');
    expect(Linking.openURL).toHaveBeenCalledWith(LINK.url);
  });

  test('are omitted unless they use HTTPS', async () => {
    core.services.server.on('GET /group-links', () => [
      LINK,
      {id: 'x', theme_he: 'אחר', url: 'http://example.org'},
    ]);
    await renderApp(core, 'Community');
    await pressButton('community.tab.groupLinks');
    expect(screen.getAllByTestId('community.groupLink')).toHaveLength(1);
  });
});

test.each([
  ['classes', 'הדף היומי'],
  ['memberships', MEMBERSHIP.title_he],
  ['groupLinks', LINK.theme_he],
])('%s are shown offline after a restart', async (tabName, expectedText) => {
  await renderApp(core, 'Community');
  await runAndFlush(() => core.services.network.setState({isOnline: false}));
  await relaunchAt(tabName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(/הרשימה האחרונה שנשמרה/)).toBeOnTheScreen();
});
