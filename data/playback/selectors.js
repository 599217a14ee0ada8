import {createSelector} from 'reselect';

import {getStartPosition} from '../../logic/listening';

/** `(state, unitKey)` → the unit's completions, revoked ones included. */
export const selectUnitCompletions = createSelector(
  [(state) => state.records.completions, (state, unitKey) => unitKey],
  (completions, unitKey) =>
    [...completions.values()].filter(({unit_key}) => unit_key === unitKey),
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
  const entry = state.records.progressEntries.get(lesson.id);
  // Most lessons on screen have no entry, and need no scan of the completions.
  return entry
    ? getStartPosition(
        entry,
        selectUnitCompletions(state, lesson.unit_key),
        lesson.audio_seconds,
      )
    : 0;
}

/** Returns the position of any lesson. It changes on every tick of the playing one. */
export function selectLessonPosition(state, lesson) {
  return selectIsInPlayer(state, lesson.id)
    ? state.playback.positionSeconds
    : selectStartPosition(state, lesson);
}
