import {createLesson} from '../support/catalogFixture';
import {flushAsyncWork} from '../support/createTestCore';

export const LESSON = createLesson('bavli/berakhot/12');
export const LESSON_BYTES = LESSON.audio_bytes + LESSON.pdf_bytes;

export function getItems(core) {
  return Object.values(core.store.getState().downloads.items);
}

export function getItem(core, lesson = LESSON) {
  return core.store.getState().downloads.items[lesson.id];
}

export function getUnitKeys(core) {
  return getItems(core)
    .map(({unitKey}) => unitKey)
    .sort();
}

export function getFileNames(core) {
  return [...core.services.fileSystem.files.keys()];
}

export async function downloadLesson(core, lesson = LESSON, isManual = true) {
  await core.downloads.enqueue(lesson, {isManual});
  await flushAsyncWork();
}

export async function setNetwork(core, changes) {
  core.services.network.setState(changes);
  await flushAsyncWork();
}

export async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushAsyncWork();
}

/** Makes the server publish `lesson` as its tractate's only lesson. */
export async function publishLesson(core, lesson) {
  core.services.server.catalog.setLessons('bavli/berakhot', [lesson]);
  await core.catalog.refresh();
  await flushAsyncWork();
}
