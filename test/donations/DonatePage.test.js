import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {getTranslation} from '../../logic/localization/localization';
import {HttpError} from '../fakes/server';
import {createTestCore} from '../support/createTestCore';
import {
  advanceTime,
  pressButton,
  renderApp,
  runAndFlush,
} from '../support/renderApp';
import {DONATION_FORM, serveDonations} from './donationServer';

let core;
let backend;

const enterText = (name, text) =>
  runAndFlush(() =>
    fireEvent.changeText(screen.getByTestId(`donate.${name}`), text),
  );

async function fillForm(overrides) {
  const values = {...DONATION_FORM, ...overrides};
  for (const name of ['name', 'receiptName', 'idNumber', 'receiptEmail']) {
    await enterText(name, values[name]);
  }
}

async function submitAndReturn(state) {
  await fillForm();
  await pressButton('donate.submit');
  backend.setLatestState(state);
  await runAndFlush(() => core.services.inAppBrowser.close());
}

beforeEach(async () => {
  core = await createTestCore();
  backend = serveDonations(core.services.server);
  await renderApp(core, 'Donate');
});

test('acceptance check 9: an empty name shows an error and opens no payment page', async () => {
  await fillForm({name: ''});
  await pressButton('donate.submit');
  expect(screen.getByText('כתבו את השם להקדשה')).toBeOnTheScreen();
  expect(backend.donations).toEqual([]);
  expect(core.services.inAppBrowser.openedUrls).toEqual([]);
});

test('an amount below the minimum shows the minimum', async () => {
  await fillForm();
  await pressButton('donate.amount.other');
  await enterText('amount', '9');
  await pressButton('donate.submit');
  expect(screen.getByText('הסכום המזערי הוא 10 ₪')).toBeOnTheScreen();
});

test('values are accepted as people type them', async () => {
  await fillForm({idNumber: '3933742-3'});
  await pressButton('donate.type.healing');
  await pressButton('donate.amount.other');
  await enterText('amount', '₪ 1,000');
  await pressButton('donate.submit');
  expect(backend.donations[0].body).toMatchObject({
    type: 'healing',
    amount_ils: 1000,
    id_number: '039337423',
  });
});

test('the preview follows the type and the name', async () => {
  await enterText('name', 'דוד בן רחל');
  await pressButton('donate.type.success');
  expect(screen.getByText('הלימוד היום להצלחת דוד בן רחל')).toBeOnTheScreen();
});

test('T2: the browser reports cancel, the server says pending and then paid', async () => {
  await submitAndReturn({status: 'pending'});
  expect(screen.getByTestId('donation.waiting')).toBeOnTheScreen();
  backend.setLatestState({status: 'paid'});
  await advanceTime(2_000);
  expect(screen.getByText(/הקבלה בדרך אליכם/)).toBeOnTheScreen();
  expect(backend.donations).toHaveLength(1);
});

test('after 15 s of waiting, the same payment page can be reopened', async () => {
  await submitAndReturn({status: 'pending'});
  await advanceTime(14_999);
  expect(screen.queryByTestId('donation.retry')).toBeNull();
  await advanceTime(1);
  await pressButton('donation.retry');
  const [firstUrl, secondUrl] = core.services.inAppBrowser.openedUrls;
  expect(secondUrl).toBe(firstUrl);
});

test('a failure keeps the form', async () => {
  await submitAndReturn({status: 'failed'});
  await pressButton('donation.edit');
  expect(screen.getByDisplayValue(DONATION_FORM.idNumber)).toBeOnTheScreen();
});

test('a payment clears the form', async () => {
  await submitAndReturn({status: 'paid'});
  await runAndFlush(() => core.pageRequests.open('Donate'));
  expect(screen.getByTestId('donate.idNumber')).toHaveDisplayValue('');
});

test('leaving the page keeps the typed text', async () => {
  await enterText('name', DONATION_FORM.name);
  await pressButton('page.back');
  await advanceTime(1_000);
  await runAndFlush(() => core.pageRequests.open('Donate'));
  expect(screen.getByDisplayValue(DONATION_FORM.name)).toBeOnTheScreen();
});

test('the success screen offers to show dedications', async () => {
  await submitAndReturn({status: 'paid'});
  await pressButton('donation.showDedications');
  expect(core.store.getState().settings.showDedications).toBe(true);
});

test('a failed receipt is not described as on its way', async () => {
  await submitAndReturn({status: 'paid', is_receipt_failed: true});
  expect(screen.getByText(/הפקת הקבלה מתעכבת/)).toBeOnTheScreen();
});

test('a provider error is shown, and the form can be submitted again', async () => {
  core.services.server.on('POST /donations', () => {
    throw new HttpError(503, 'clearing_unavailable');
  });
  await fillForm();
  await pressButton('donate.submit');
  expect(screen.getByText(/שירות הסליקה אינו זמין/)).toBeOnTheScreen();
  serveDonations(core.services.server);
  await pressButton('donate.submit');
  expect(screen.getByTestId('donation.waiting')).toBeOnTheScreen();
});

test('a browser that fails to open is reported', async () => {
  core.services.inAppBrowser.openError = new Error('No activity');
  await fillForm();
  await pressButton('donate.submit');
  expect(screen.getByText('דף התשלום לא נפתח. נסו שוב.')).toBeOnTheScreen();
});

test('the page says when donations are disabled', async () => {
  core.services.server.on('GET /donations/availability', () => ({
    is_enabled: false,
  }));
  await runAndFlush(core.donations.refreshAvailability);
  expect(screen.getByText('התרומות אינן זמינות כרגע')).toBeOnTheScreen();
  expect(screen.queryByTestId('donate.submit')).toBeNull();
});

test('a confirmed payment is announced to screen readers', async () => {
  await submitAndReturn({status: 'paid'});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    getTranslation('donate.result.paid.title'),
  );
});
