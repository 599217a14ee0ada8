import {fireEvent, screen} from '@testing-library/react-native';

import {ROTATION_INTERVAL_MS} from '../../components/DedicationBanner';
import {createTestCore, restartTestCore} from '../support/createTestCore';
import {advanceTime, renderApp} from '../support/renderApp';

const DATES = {display_from: '2027-01-04', display_to: '2027-01-10'};
const SOUL = {...DATES, type: 'soul', name_text: 'שרה בת אברהם'};
const HEALING = {...DATES, type: 'healing', name_text: 'דוד בן רחל'};

const getBanner = () => screen.queryByTestId('dedication.banner');

async function createCoreShowing(dedications, now) {
  const core = await createTestCore({now});
  core.services.server.on('GET /dedications', () => dedications);
  await core.settings.update({showDedications: true});
  return core;
}

test('a paid dedication appears on Today with the setting on', async () => {
  await renderApp(await createCoreShowing([SOUL]));
  expect(getBanner()).toHaveTextContent(/הלימוד היום לעילוי נשמת שרה בת אברהם/);
});

test('acceptance check 10: no banner appears with the setting off', async () => {
  const core = await createCoreShowing([SOUL]);
  await core.dedications.refresh();
  await core.settings.update({showDedications: false});
  await renderApp(core);
  expect(screen.getByTestId('today.page')).toBeOnTheScreen();
  expect(getBanner()).toBeNull();
});

test('dedications are not requested by default', async () => {
  const core = await createTestCore();
  await core.dedications.refresh();
  expect(core.services.server.requests.map(({route}) => route)).not.toContain(
    'GET /dedications',
  );
});

test('several dedications rotate', async () => {
  await renderApp(await createCoreShowing([SOUL, HEALING]));
  expect(getBanner()).toHaveTextContent(/שרה בת אברהם/);
  await advanceTime(ROTATION_INTERVAL_MS);
  expect(getBanner()).toHaveTextContent(/דוד בן רחל/);
});

test('a tap shows the next dedication and stops the rotation', async () => {
  await renderApp(await createCoreShowing([SOUL, HEALING]));
  fireEvent.press(getBanner());
  await advanceTime(ROTATION_INTERVAL_MS);
  expect(getBanner()).toHaveTextContent(/דוד בן רחל/);
});

test('a cached dedication expires offline at midnight in Israel', async () => {
  const core = await createCoreShowing([SOUL], '2027-01-10T23:59:00+02:00');
  await core.dedications.refresh();
  core.services.network.setState({isOnline: false});
  await renderApp(await restartTestCore(core));
  expect(getBanner()).toBeOnTheScreen();
  await advanceTime(60_000);
  expect(getBanner()).toBeNull();
});
