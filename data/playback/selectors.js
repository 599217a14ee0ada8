import {createSelector, lruMemoize} from 'reselect';

import {getStartPosition} from '../../logic/listening';

/** `(state, unitKey)` → the unit's completions, revoked ones included. */
export const selectUnitCompletions = createSelector(
  [(state) => state.records.completions, (state, unitKey) => unitKey],
  (completions, unitKey) =>
    [...completions.values()].filter(({unit_key}) => unit_key === unitKey),
  {memoize: lruMemoize, memoizeOptions: {maxSize: 8}},
);

/** Whether audio is playing or about to play. */
export function selectIsPlaying(state) {
  return ['playing', 'loading'].includes(state.playback.status);
}

export function selectIsInPlayer(state, lessonId) {
  return state.playback.lesson?.id === lessonId;
}

/** Returns where play would start `lesson`, if it is not in the player. */
export function selectStartPosition(state, lesson) {
  return getStartPosition(
    state.records.progressEntries.get(lesson.id),
    selectUnitCompletions(state, lesson.unit_key),
    lesson.audio_seconds,
  );
}

/** Returns the position of any lesson. It changes on every tick of the playing one. */
export function selectLessonPosition(state, lesson) {
  return selectIsInPlayer(state, lesson.id)
    ? state.playback.positionSeconds
    : selectStartPosition(state, lesson);
}
