import {addDays} from '../../logic/calendar';
import {getTranslation} from '../../logic/localization/localization';
import {
  UNITS_PER_DAY_OPTIONS,
  getRestartDate,
} from '../../logic/selfPacedTrack';
import {getScheduleFollowId, getSelfPacedFollowId} from '../../logic/tracks';
import {getBookKey} from '../../logic/units';
import {getBookTree, selectSchedule} from '../catalog/selectors';
import {selectCompletionsByDate} from '../completions/selectors';
import {selectScheduleDate} from '../device/selectors';
import {selectBacklog, selectEdition, selectTracks} from './selectors';

/** The actions that write follow records. */
export function createFollowActions({
  store,
  snackbar,
  analytics,
  records,
  catalog,
}) {
  function getFollow(followId) {
    return store.getState().records.follows.get(followId);
  }

  function createFollow(fields) {
    records.save('follows', {
      schedule_key: null,
      start_unit_key: null,
      units_per_day: null,
      backlog_dismissed_through: null,
      active: true,
      edition: selectEdition(store.getState(), fields.book_key),
      ...fields,
    });
    analytics.track('track_follow');
  }

  function updateFollow(followId, fields) {
    if (getFollow(followId)) {
      records.save('follows', {...getFollow(followId), ...fields});
    }
  }

  /** Applies `fields` to `follows`, and offers an undo that restores only those fields. */
  function updateWithUndo(follows, fields, messageKey) {
    follows.forEach((follow) => updateFollow(follow.id, fields));
    const undo = () =>
      follows.forEach((follow) =>
        updateFollow(
          follow.id,
          Object.fromEntries(
            Object.keys(fields).map((name) => [name, follow[name]]),
          ),
        ),
      );
    snackbar.show({
      message: getTranslation(messageKey),
      actionLabel: getTranslation('common.undo'),
      onAction: undo,
    });
    return {undo};
  }

  /** Following an already followed schedule changes nothing, so its backlog is kept. */
  function followSchedule(scheduleKey) {
    const state = store.getState();
    const schedule = selectSchedule(state, scheduleKey);
    if (!schedule) {
      throw new RangeError(
        `scheduleKey "${scheduleKey}" is not in the catalog`,
      );
    }
    const id = getScheduleFollowId(scheduleKey);
    if (!getFollow(id)?.active) {
      createFollow({
        id,
        book_key: schedule.book_key,
        schedule_key: scheduleKey,
        started_at: selectScheduleDate(state),
      });
    }
  }

  /** Changing only `unitsPerDay` keeps the track's position; another `startUnitKey` starts it again today. */
  function followSelfPaced({bookKey, startUnitKey, unitsPerDay}) {
    if (!UNITS_PER_DAY_OPTIONS.includes(unitsPerDay)) {
      throw new RangeError(
        `unitsPerDay must be one of ${UNITS_PER_DAY_OPTIONS.join(', ')}, received ${unitsPerDay}`,
      );
    }
    if (getBookKey(startUnitKey) !== bookKey) {
      throw new RangeError(
        `startUnitKey "${startUnitKey}" is not in the book "${bookKey}"`,
      );
    }
    const id = getSelfPacedFollowId(bookKey);
    const follow = getFollow(id);
    if (follow?.active && follow.start_unit_key === startUnitKey) {
      updateFollow(id, {units_per_day: unitsPerDay});
    } else {
      createFollow({
        id,
        book_key: bookKey,
        start_unit_key: startUnitKey,
        units_per_day: unitsPerDay,
        started_at: store.getState().device.localDate,
      });
    }
  }

  function unfollow(followId) {
    return updateWithUndo(
      [getFollow(followId)].filter(Boolean),
      {active: false},
      'tracks.unfollowed',
    );
  }

  /** Starts a self-paced track again from its book's first listed unit. */
  async function restart(followId) {
    const follow = getFollow(followId);
    await catalog.loadOutline(follow.book_key);
    const firstSeq =
      getBookTree(store.getState().catalog, follow.book_key).findListedSeq(0) ??
      0;
    const [firstUnit] = await catalog.getUnitsBySeqs(follow.book_key, [
      firstSeq,
    ]);
    const state = store.getState();
    const {localDate} = state.device;
    const startedAt = getRestartDate(
      follow.book_key,
      selectCompletionsByDate(state).get(localDate) ?? [],
      localDate,
    );
    return updateWithUndo(
      [follow],
      {start_unit_key: firstUnit.key, started_at: startedAt},
      'tracks.restarted',
    );
  }

  /** Dismisses the backlog of every scheduled track through yesterday. */
  function dismissBacklog() {
    const state = store.getState();
    const bookKeys = new Set(
      selectBacklog(state).map((item) => item.unit.bookKey),
    );
    const follows = selectTracks(state)
      .filter((track) => track.schedule && bookKeys.has(track.book.key))
      .map((track) => track.follow);
    const yesterday = addDays(selectScheduleDate(state), -1);
    return updateWithUndo(
      follows,
      {backlog_dismissed_through: yesterday},
      'tracks.backlogDismissed',
    );
  }

  return {followSchedule, followSelfPaced, unfollow, restart, dismissBacklog};
}
