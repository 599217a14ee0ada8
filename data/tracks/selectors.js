import memoizeOne from 'memoize-one';

import {addDays} from '../../logic/calendar';
import {getTranslation} from '../../logic/localization/localization';
import {getScheduledSeqs} from '../../logic/schedule';
import {getBacklog, getBacklogSeqs} from '../../logic/scheduledTrack';
import {
  compareFollows,
  getTrackDay,
  isSelfPaced,
  mergeBacklogs,
} from '../../logic/tracks';
import {STANDARD_EDITION} from '../catalog/catalogIndex';
import {getBookTree, selectBook} from '../catalog/selectors';
import {selectCompletionsByUnitKey} from '../completions/selectors';
import {selectScheduleDate} from '../device/selectors';

const listActiveFollows = memoizeOne((follows, books, schedules) =>
  [...follows.values()]
    .filter(
      (follow) =>
        follow.active && books.some((book) => book.key === follow.book_key),
    )
    .filter(
      (follow) =>
        isSelfPaced(follow) ||
        schedules.some((schedule) => schedule.key === follow.schedule_key),
    )
    .sort(compareFollows),
);

/** Returns the active follows in display order, without those whose book or schedule left the catalog. */
export function selectActiveFollows(state) {
  return listActiveFollows(
    state.records.follows,
    state.catalog.books,
    state.catalog.schedules,
  );
}

/** Returns the chosen edition, or the book's first one if it does not have that edition. */
export function selectEdition(state, bookKey) {
  const editions = selectBook(state, bookKey)?.editions ?? [STANDARD_EDITION];
  const chosenEdition = state.tracks.editionByBookKey[bookKey];
  return editions.includes(chosenEdition) ? chosenEdition : editions[0];
}

const createTracks = memoizeOne(
  (
    follows,
    books,
    schedules,
    outlines,
    leavesByBranchKey,
    completionsByUnitKey,
    scheduleDate,
    localDate,
  ) =>
    follows.map((follow) => {
      const book = books.find(({key}) => key === follow.book_key);
      const schedule =
        schedules.find(({key}) => key === follow.schedule_key) ?? null;
      return {
        follow,
        book,
        schedule,
        name:
          schedule?.name_he ??
          getTranslation('tracks.selfPacedName', {book: book.title_he}),
        tree: getBookTree({outlines, leavesByBranchKey}, book.key),
        completionsByUnitKey,
        // A self-paced track advances with study dates, which are local.
        today: schedule ? scheduleDate : localDate,
      };
    }),
);

/** Returns the input of the rules in logic/tracks for each active follow. `tree` is null until it is loaded. */
export function selectTracks(state) {
  const {books, schedules, outlines, leavesByBranchKey} = state.catalog;
  return createTracks(
    selectActiveFollows(state),
    books,
    schedules,
    outlines,
    leavesByBranchKey,
    selectCompletionsByUnitKey(state),
    selectScheduleDate(state),
    state.device.localDate,
  );
}

/** Returns `{track, date, day}` for each track, `dayOffset` days from today. `day` is null until it is loaded. */
export function getTrackDays(tracks, dayOffset) {
  return tracks.map((track) => {
    const date = addDays(track.today, dayOffset);
    return {
      track,
      date,
      day: track.tree && getTrackDay(track, date, track.today),
    };
  });
}

const getTodayTrackDays = memoizeOne((tracks) => getTrackDays(tracks, 0));

export function selectTodayTrackDays(state) {
  return getTodayTrackDays(selectTracks(state));
}

const createBacklog = memoizeOne((tracks) =>
  mergeBacklogs(
    tracks
      .filter((track) => track.schedule && track.tree)
      .flatMap((track) =>
        (getBacklog(track, track.today) ?? []).map((item) => ({
          ...item,
          follow: track.follow,
        })),
      ),
  ),
);

/** Returns `[{unit, date, follow}]` over all loaded tracks, oldest first. */
export function selectBacklog(state) {
  return createBacklog(selectTracks(state));
}

function isAssignedUnit({track, day}, unit) {
  const backlogSeqs =
    track.schedule && track.tree ? getBacklogSeqs(track, track.today) : [];
  return (
    backlogSeqs.includes(unit.seq) ||
    day?.items.some((item) => item.unit.key === unit.key)
  );
}

/** If a track assigned `unit` to today or an earlier day, returns the oldest other due unit of its book, else null. */
export function selectNextDueUnit(state, unit) {
  const trackDays = selectTodayTrackDays(state).filter(
    ({track}) => track.book.key === unit.bookKey,
  );
  if (!trackDays.some((trackDay) => isAssignedUnit(trackDay, unit))) {
    return null;
  }
  const todayItems = trackDays
    .flatMap(({day}) => day?.items ?? [])
    .filter((item) => !item.isCompleted);
  const dueUnits = [...selectBacklog(state), ...todayItems].map(
    (item) => item.unit,
  );
  return (
    dueUnits.find(
      ({key, bookKey, isListed}) =>
        bookKey === unit.bookKey && key !== unit.key && isListed,
    ) ?? null
  );
}

/** Returns the first unit that `schedule` assigns to today; null when it has none or it is not loaded. */
export function selectScheduleUnit(state, schedule) {
  const tree = getBookTree(state.catalog, schedule.book_key);
  return (
    tree &&
    tree.getUnit(
      getScheduledSeqs(schedule, tree.unitCount, selectScheduleDate(state))[0],
    )
  );
}
