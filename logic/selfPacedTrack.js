/**
 * Rules of a self-paced track. `track` is `{follow, tree, completionsByUnitKey}`, where `tree` comes from
 * logic/bookTree. Dates are the device's, like study dates. A function that returns units returns null
 * while one of them is not loaded.
 */
import {addDays, getDayDifference} from './calendar';
import {hasCompletionInRange} from './completions';

export const UNITS_PER_DAY_OPTIONS = [1, 2, 3];

function isCompletedBefore({follow, completionsByUnitKey}, unit, endDate) {
  return hasCompletionInRange(
    completionsByUnitKey.get(unit.key),
    follow.started_at,
    endDate,
  );
}

/** Returns up to `limit` listed units from `firstSeq` that have no completion from `started_at` to before `endDate`. */
function listPendingUnits(track, {firstSeq, limit, endDate}) {
  const {findListedSeq, getUnit} = track.tree;
  const units = [];
  for (
    let seq = findListedSeq(firstSeq);
    seq !== null && units.length < limit;
    seq = findListedSeq(seq + 1)
  ) {
    const unit = getUnit(seq);
    if (!unit) {
      return null;
    }
    if (!isCompletedBefore(track, unit, endDate)) {
      units.push(unit);
    }
  }
  return units;
}

/** Returns the units of `date`, which is not in the future. */
function listDayUnits(track, date) {
  const {follow, tree} = track;
  if (date < follow.started_at) {
    return [];
  }
  const firstSeq = tree.findStartSeq(follow.start_unit_key);
  return listPendingUnits(track, {
    firstSeq,
    limit: follow.units_per_day,
    endDate: date,
  });
}

/** Returns up to `limit` incomplete units that follow `dayUnits`. */
function listUpcomingUnits(track, dayUnits, limit) {
  const firstSeq =
    dayUnits.length > 0
      ? dayUnits[dayUnits.length - 1].seq + 1
      : track.tree.findStartSeq(track.follow.start_unit_key);
  return listPendingUnits(track, {firstSeq, limit});
}

function getStatus(follow, date, units) {
  if (date < follow.started_at) {
    return 'notStarted';
  }
  return units.length > 0 ? 'active' : 'bookFinished';
}

/**
 * A date after `today` is projected, assuming that each day's units are completed on that day.
 *
 * @returns {import('./tracks').TrackDay|null}
 */
export function getSelfPacedDay(track, date, today) {
  const {follow, tree} = track;
  if (tree.findStartSeq(follow.start_unit_key) === null) {
    return null;
  }
  const futureDayCount = Math.max(0, getDayDifference(today, date));
  const knownUnits = listDayUnits(track, futureDayCount > 0 ? today : date);
  const projectedCount = futureDayCount * follow.units_per_day;
  const upcomingUnits =
    knownUnits && listUpcomingUnits(track, knownUnits, projectedCount + 1);
  if (!upcomingUnits) {
    return null;
  }
  const units =
    futureDayCount > 0
      ? upcomingUnits.slice(
          projectedCount - follow.units_per_day,
          projectedCount,
        )
      : knownUnits;
  return {
    status: getStatus(follow, date, units),
    items: units.map((unit) => ({
      unit,
      isCompleted: isCompletedBefore(track, unit),
    })),
    nextUnit: upcomingUnits[projectedCount] ?? null,
    nextDate: date < follow.started_at ? follow.started_at : addDays(date, 1),
  };
}

/** Returns seqs that include all that `getSelfPacedDay` reads. The start unit's branch must be loaded. */
export function getSelfPacedDaySeqs(
  {follow, tree, completionsByUnitKey},
  date,
  today,
) {
  // Each completed unit of the book can move the day's units forward by at most one.
  const keyPrefix = `${follow.book_key}/`;
  const completedCount = [...completionsByUnitKey].filter(
    ([unitKey, completions]) =>
      unitKey.startsWith(keyPrefix) &&
      hasCompletionInRange(completions, follow.started_at),
  ).length;
  // Two extra days keep the units that follow a new mark loaded.
  const dayCount = Math.max(0, getDayDifference(today, date)) + 3;
  const limit = completedCount + dayCount * follow.units_per_day;
  const seqs = [];
  let seq = tree.findListedSeq(tree.findStartSeq(follow.start_unit_key));
  while (seq !== null && seqs.length < limit) {
    seqs.push(seq);
    seq = tree.findListedSeq(seq + 1);
  }
  return seqs;
}

/** Returns the branch of the first incomplete unit, and the date on which the current pace completes it. */
export function getSelfPacedSiyum(track, today) {
  const day = getSelfPacedDay(track, today, today);
  const pendingUnit =
    day?.items.find((item) => !item.isCompleted)?.unit ?? day?.nextUnit;
  if (!pendingUnit) {
    return null;
  }
  const {follow, tree} = track;
  const branch = tree.getBranch(pendingUnit.seq);
  let laterUnitCount = 0;
  for (let seq = pendingUnit.seq; tree.getBranch(seq) === branch; seq++) {
    const unit = tree.getUnit(seq);
    if (
      !isCompletedBefore(track, unit) &&
      !day.items.some((item) => item.unit === unit)
    ) {
      laterUnitCount++;
    }
  }
  return {
    branchLabel: branch.label_he,
    date: addDays(today, Math.ceil(laterUnitCount / follow.units_per_day)),
  };
}

/**
 * Returns the `started_at` of a new pass through the book. Completions dated `today` would count toward a pass
 * that starts today and remove their units from it, so such a pass starts tomorrow.
 */
export function getRestartDate(bookKey, todayCompletions, today) {
  const hasStudiedToday = todayCompletions.some((completion) =>
    completion.unit_key.startsWith(`${bookKey}/`),
  );
  return hasStudiedToday ? addDays(today, 1) : today;
}
