import {fireEvent, screen} from '@testing-library/react-native';

import {HttpError} from '../fakes/server';
import {pressButton, renderApp, runAndFlush} from '../support/renderApp';
import {SIGN_IN_CODE, createAccountBackend} from './accountBackend';
import {
  EMAIL,
  createFollow,
  getRequests,
  launchDevice,
  launchSignedInDevice,
  setOnline,
} from './devices';

let backend;
let core;
beforeEach(() => {
  backend = createAccountBackend();
});

const getStatus = () => core.store.getState().account.status;

function enterText(testId, text) {
  return runAndFlush(() =>
    fireEvent.changeText(screen.getByTestId(testId), text),
  );
}

async function submitEmail(text = EMAIL) {
  await enterText('signIn.email', text);
  await pressButton('signIn.submit');
}

function failRoute(route, ...errorArguments) {
  core.services.server.on(route, () => {
    throw new HttpError(...errorArguments);
  });
}

describe('sign-in', () => {
  beforeEach(async () => {
    core = await launchDevice(backend);
    await renderApp(core, 'Settings');
    await pressButton('settings.account.signIn');
  });

  test('a pasted address and code sign in and return to Settings', async () => {
    await submitEmail('\u202a Learner@Example.org\u202c');
    await enterText('signInCode.code', '\u200e481 516');

    expect(screen.getByTestId('settings.account.email')).toHaveTextContent(
      /learner@example\.org/,
    );
  });

  test('a code pasted after typed digits replaces them', async () => {
    await submitEmail();
    await enterText('signInCode.code', '48');
    await enterText('signInCode.code', `48${SIGN_IN_CODE}`);

    expect(getStatus()).toBe('signedIn');
  });

  test.each([
    ['', /כתבו את כתובת/],
    ['learner@example', /אינה תקינה/],
  ])(
    'the address "%s" shows an error and sends nothing',
    async (text, error) => {
      await submitEmail(text);

      expect(screen.getByText(error)).toBeOnTheScreen();
      expect(getRequests(core, 'POST /auth/code')).toEqual([]);
    },
  );

  test.each([
    [[503, 'mail_unavailable'], /לא הצלחנו לשלוח את הקוד/],
    [[429, 'rate_limited', {retry_after_seconds: 1500}], /בעוד 25 דק׳/],
  ])('the failure %j is shown beside the address', async (failure, error) => {
    failRoute('POST /auth/code', ...failure);

    await submitEmail();

    expect(screen.getByText(error)).toBeOnTheScreen();
  });

  test('a wrong code shows an error and empties the field', async () => {
    await submitEmail();

    await enterText('signInCode.code', '000000');

    expect(screen.getByText(/הקוד שגוי או שפג תוקפו/)).toBeOnTheScreen();
    expect(screen.getByTestId('signInCode.code')).toHaveDisplayValue('');
  });

  test('without a network the code is kept for another attempt', async () => {
    await submitEmail();
    await runAndFlush(() => setOnline(core, false));
    await enterText('signInCode.code', SIGN_IN_CODE);
    expect(screen.getByText(/אין חיבור לרשת\. בדקו/)).toBeOnTheScreen();

    await runAndFlush(() => setOnline(core, true));
    await pressButton('signInCode.submit');

    expect(getStatus()).toBe('signedIn');
  });

  test('a new code can be requested after the countdown', async () => {
    await submitEmail();
    await runAndFlush(() => jest.advanceTimersByTime(18_000));
    expect(screen.getByText(/בעוד 0:42/)).toBeOnTheScreen();

    await runAndFlush(() => jest.advanceTimersByTime(42_000));
    await pressButton('signInCode.resend');

    expect(getRequests(core, 'POST /auth/code')).toHaveLength(2);
    expect(screen.getByText(/בעוד 1:00/)).toBeOnTheScreen();
  });

  test('too many attempts offer a new code at once', async () => {
    await submitEmail();
    failRoute('POST /auth/verify', 429, 'too_many_attempts');

    await enterText('signInCode.code', SIGN_IN_CODE);

    expect(screen.getByTestId('signInCode.resend')).toBeEnabled();
  });

  test('skipping returns to Settings without an account', async () => {
    await submitEmail();

    await pressButton('signInCode.skip');

    expect(screen.getByTestId('settings.account.signIn')).toBeOnTheScreen();
  });
});

describe('the account section', () => {
  beforeEach(async () => {
    core = await launchSignedInDevice(backend);
    await renderApp(core, 'Settings');
  });

  test('shows when the last sync succeeded', () => {
    expect(screen.getByText('גיבוי אחרון: היום בשעה 08:00')).toBeOnTheScreen();
  });

  test('asks again before sign-out discards unsent writes', async () => {
    failRoute('PUT /progress', 503, 'service_unavailable');
    await runAndFlush(() => core.records.save('follows', createFollow()));
    await pressButton('settings.account.signOut');

    await pressButton('settings.account.dialog.confirm');
    expect(screen.getByText('יש התקדמות שלא גובתה')).toBeOnTheScreen();
    expect(getStatus()).toBe('signedIn');

    await pressButton('settings.account.dialog.confirm');
    expect(getStatus()).toBe('anonymous');
  });

  test('warns of unsent writes at once when offline', async () => {
    await runAndFlush(() => setOnline(core, false));
    await runAndFlush(() => core.records.save('follows', createFollow()));

    await pressButton('settings.account.signOut');

    expect(screen.getByText('יש התקדמות שלא גובתה')).toBeOnTheScreen();
  });

  test('deletes the account only after confirmation', async () => {
    await pressButton('settings.account.delete');
    expect(getRequests(core, 'DELETE /account')).toEqual([]);

    await pressButton('settings.account.dialog.confirm');

    expect(screen.getByText('החשבון נמחק')).toBeOnTheScreen();
  });

  test('shows a failed deletion in its dialog', async () => {
    failRoute('DELETE /account', 503, 'service_unavailable');
    await pressButton('settings.account.delete');

    await pressButton('settings.account.dialog.confirm');

    expect(screen.getByText(/לא הצלחנו להשלים את הפעולה/)).toBeOnTheScreen();
  });

  test('offers sign-in with the same address after the session expires', async () => {
    backend.invalidateTokens(EMAIL, 'token_expired');
    await pressButton('settings.account.syncNow');

    await pressButton('settings.account.signIn');

    expect(screen.getByTestId('signIn.email')).toHaveDisplayValue(EMAIL);
  });
});
