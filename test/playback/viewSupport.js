import {renderApp} from '../support/renderApp';
import {UNIT_KEY} from './playbackSupport';

export function renderLesson(core, params) {
  return renderApp(core, 'Lesson', {unitKey: UNIT_KEY, ...params});
}
