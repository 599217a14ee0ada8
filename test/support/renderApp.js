import {act, render} from '@testing-library/react-native';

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
