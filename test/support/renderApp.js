import {act, fireEvent, render, screen} from '@testing-library/react-native';

import App from '../../App';
import {flushAsyncWork} from './createTestCore';

/** Runs `action`, then the asynchronous work and the renders that it causes. */
export async function runAndFlush(action) {
  await act(async () => {
    await action?.();
  });
  await act(flushAsyncWork);
}

/** Renders the whole app on `core`, at `pageName` when it is given. */
export async function renderApp(core, pageName, params) {
  const view = render(<App core={core} />);
  await runAndFlush();
  if (pageName) {
    await runAndFlush(() => core.pageRequests.open(pageName, params));
  }
  return view;
}

export function fireTestEvent(testId, eventName, ...args) {
  return runAndFlush(() =>
    fireEvent(screen.getByTestId(testId), eventName, ...args),
  );
}

export function pressElement(element) {
  return runAndFlush(() => fireEvent.press(element));
}

export function pressButton(testId) {
  return pressElement(screen.getByTestId(testId));
}

export function advanceTime(durationMs) {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}
