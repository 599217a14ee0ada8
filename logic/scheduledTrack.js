/**
 * Rules of a track that follows a schedule. `track` is `{follow, schedule, tree, completionsByUnitKey}`, where
 * `tree` comes from logic/bookTree. A function that returns units returns null while one of them is not loaded.
 */
import {weakMapMemoize} from 'reselect';

import {addDays, listDates} from './calendar';
import {hasCompletionInRange} from './completions';
import {getCycleDayCount, getNextStudyDate, getScheduledSeqs} from './schedule';

const MAX_EARLY_STUDY_DAYS = 30;

function getEarlyStudyDayCount(schedule, unitCount) {
  return Math.min(
    MAX_EARLY_STUDY_DAYS,
    Math.floor(getCycleDayCount(schedule, unitCount) / 2),
  );
}

/** Returns the earliest study date that completes a unit scheduled on `date`. */
export function getEarliestStudyDate(schedule, unitCount, date) {
  return addDays(date, -getEarlyStudyDayCount(schedule, unitCount));
}

// Memoized: a follow can be years old, and its backlog is recomputed after every mark.
const listAssignments = weakMapMemoize(
  (schedule, unitCount, firstDate, endDate) => {
    const dates = listDates(
      getEarliestStudyDate(schedule, unitCount, firstDate),
      endDate,
    );
    const earlyDayCount = getEarlyStudyDayCount(schedule, unitCount);
    const assignments = [];
    dates.slice(earlyDayCount).forEach((date, index) => {
      for (const seq of getScheduledSeqs(schedule, unitCount, date)) {
        assignments.push({seq, date, earliestStudyDate: dates[index]});
      }
    });
    return assignments;
  },
);

function listBacklogAssignments({follow, schedule, tree}, today) {
  const dismissedThrough = follow.backlog_dismissed_through;
  const firstDate =
    dismissedThrough && dismissedThrough >= follow.started_at
      ? addDays(dismissedThrough, 1)
      : follow.started_at;
  return listAssignments(schedule, tree.unitCount, firstDate, today);
}

function getItems({schedule, tree, completionsByUnitKey}, date) {
  const units = getScheduledSeqs(schedule, tree.unitCount, date)
    .filter(tree.getBranch)
    .map(tree.getUnit);
  if (units.includes(null)) {
    return null;
  }
  const earliestStudyDate = getEarliestStudyDate(
    schedule,
    tree.unitCount,
    date,
  );
  return units.map((unit) => ({
    unit,
    isCompleted: hasCompletionInRange(
      completionsByUnitKey.get(unit.key),
      earliestStudyDate,
    ),
  }));
}

/** @returns {import('./tracks').TrackDay|null} */
export function getScheduledDay(track, date) {
  const items = getItems(track, date);
  const nextDate = getNextStudyDate(track.schedule, date);
  const nextItems = getItems(track, nextDate);
  if (!items || !nextItems) {
    return null;
  }
  const emptyStatus =
    date < track.schedule.start_date ? 'notStarted' : 'skipped';
  return {
    status: items.length > 0 ? 'active' : emptyStatus,
    items,
    nextUnit: nextItems[0]?.unit ?? null,
    nextDate,
  };
}

/** Returns `[{unit, date}]`: the listed, incomplete units scheduled before `today`, oldest first. */
export function getBacklog(track, today) {
  const {tree, completionsByUnitKey} = track;
  const backlog = [];
  for (const {seq, date, earliestStudyDate} of listBacklogAssignments(
    track,
    today,
  )) {
    if (tree.getBranch(seq)?.is_listed) {
      const unit = tree.getUnit(seq);
      if (!unit) {
        return null;
      }
      if (
        !hasCompletionInRange(
          completionsByUnitKey.get(unit.key),
          earliestStudyDate,
        )
      ) {
        backlog.push({unit, date});
      }
    }
  }
  return backlog;
}

/** Returns the seqs that `getScheduledDay` reads. */
export function getScheduledDaySeqs({schedule, tree}, date) {
  return [date, getNextStudyDate(schedule, date)].flatMap((studyDate) =>
    getScheduledSeqs(schedule, tree.unitCount, studyDate),
  );
}

/** Returns the seqs that `getBacklog` reads. */
export function getBacklogSeqs(track, today) {
  return listBacklogAssignments(track, today).map(
    (assignment) => assignment.seq,
  );
}

/** Returns the current branch and the date on which its last unit is scheduled. Needs only the outline. */
export function getScheduledSiyum({schedule, tree}, today) {
  let branch = null;
  let date = addDays(today, -1);
  for (
    let dayCount = 0;
    dayCount <= getCycleDayCount(schedule, tree.unitCount);
    dayCount++
  ) {
    date = getNextStudyDate(schedule, date);
    const seqs = getScheduledSeqs(schedule, tree.unitCount, date);
    branch ??= tree.getBranch(seqs[0]);
    if (branch && seqs.includes(branch.first_seq + branch.leaf_count - 1)) {
      return {branchLabel: branch.label_he, date};
    }
  }
  return null;
}
