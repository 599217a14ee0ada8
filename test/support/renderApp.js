import {act, fireEvent, render, screen} from '@testing-library/react-native';

import App from '../../App';
import {flushAsyncWork} from './createTestCore';

const TEXT_HOST_TYPES = ['Text', 'TextInput', 'RCTText'];

/** A browser draws a string outside Text; a phone reports an error. */
function assertStringsAreInText(nodes, parentType) {
  for (const node of [nodes ?? []].flat()) {
    if (typeof node !== 'string') {
      assertStringsAreInText(node.children, node.type);
    } else if (node !== '' && !TEXT_HOST_TYPES.includes(parentType)) {
      throw new Error(
        `String "${node}" is rendered in ${parentType}, outside Text`,
      );
    }
  }
}

/** Runs `action`, then the asynchronous work and the renders that it causes. */
export async function runAndFlush(action) {
  await act(async () => {
    await action?.();
  });
  await act(flushAsyncWork);
  assertStringsAreInText(screen.toJSON());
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
