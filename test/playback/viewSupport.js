import {fireEvent, screen} from '@testing-library/react-native';

import {renderApp, runAndFlush} from '../support/renderApp';
import {UNIT_KEY} from './playbackSupport';

export function fireTestEvent(testId, eventName, ...args) {
  return runAndFlush(() =>
    fireEvent(screen.getByTestId(testId), eventName, ...args),
  );
}

export function pressButton(testId) {
  return fireTestEvent(testId, 'press');
}

export function advanceTime(durationMs) {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function renderLesson(core, params) {
  return renderApp(core, 'Lesson', {unitKey: UNIT_KEY, ...params});
}
