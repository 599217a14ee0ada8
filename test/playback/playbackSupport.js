import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {createLesson} from '../support/catalogFixture';
import {createTestCore, flushAsyncWork} from '../support/createTestCore';

export const UNIT_KEY = 'bavli/temurah/21';
export const NEXT_UNIT_KEY = 'bavli/temurah/22';
export const LESSON = createLesson(UNIT_KEY);
export const LOCAL_URIS = {
  audioUri: 'file:///documents/lesson.mp3',
  pdfUri: 'file:///documents/lesson.pdf',
};

/**
 * Returns a core that has streamed UNIT_KEY, a 600 s lesson, for `playedSeconds`.
 * It is on cellular data, so the automatic download stays queued.
 */
export async function createPlayingCore(playedSeconds = 0) {
  const core = await createTestCore();
  core.services.network.setState({isCellular: true});
  await core.playback.playUnit(UNIT_KEY);
  await advancePlayback(core, playedSeconds);
  return core;
}

export async function advancePlayback(core, mediaSeconds) {
  core.services.audioPlayer.advancePlayback(mediaSeconds);
  await flushAsyncWork();
}

export function getPlayback(core) {
  return core.store.getState().playback;
}

export function getEntry(core, lesson = LESSON) {
  return core.store.getState().records.progressEntries.get(lesson.id);
}

export function getCompletions(core) {
  return selectCompletionsByUnitKey(core.store.getState()).get(UNIT_KEY) ?? [];
}

export function getNotice(core) {
  return core.store.getState().snackbar.notice;
}

export function stubLocalUris(core, uris = LOCAL_URIS) {
  jest.spyOn(core.downloads, 'getLocalUris').mockResolvedValue(uris);
}

/** Makes the server publish only `lessons` in UNIT_KEY's tractate. */
export async function publishLessons(core, lessons) {
  core.services.server.catalog.setLessons('bavli/temurah', lessons);
  await core.catalog.refresh();
}
