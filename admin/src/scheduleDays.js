import {addDays, getIsraelDate} from '../../logic/calendar';
import {getScheduledSeqs} from '../../logic/schedule';

export const PREVIEW_DAY_COUNT = 30;
const SHIFT_DAY_COUNT = 365;

export function getToday() {
  return getIsraelDate(Date.now());
}

/** Returns `[{date, seqs}]` for `dayCount` days from `firstDate`. */
export function listScheduleDays(schedule, unitCount, firstDate, dayCount) {
  return Array.from({length: dayCount}, (_, dayIndex) => {
    const date = addDays(firstDate, dayIndex);
    return {date, seqs: getScheduledSeqs(schedule, unitCount, date)};
  });
}

/**
 * Returns `[{date, leavesBefore, leavesAfter}]` for the dates whose units differ
 * between two `{schedule, leaves}` states. `leaves` is indexed by seq.
 */
export function listShiftedDays(before, after, firstDate) {
  const [daysBefore, daysAfter] = [before, after].map(({schedule, leaves}) =>
    listScheduleDays(schedule, leaves.length, firstDate, SHIFT_DAY_COUNT).map(
      ({seqs}) => seqs.map((seq) => leaves[seq]),
    ),
  );
  const joinKeys = (leaves) => leaves.map((leaf) => leaf.key).join();
  return daysBefore
    .map((leavesBefore, dayIndex) => ({
      date: addDays(firstDate, dayIndex),
      leavesBefore,
      leavesAfter: daysAfter[dayIndex],
    }))
    .filter((day) => joinKeys(day.leavesBefore) !== joinKeys(day.leavesAfter));
}

/** True when the leaf's lesson will be published by the end of `date`. */
export function isPublishedBy(leaf, date) {
  return (
    leaf.published_at !== null &&
    getIsraelDate(Date.parse(leaf.published_at)) <= date
  );
}

export function formatLeaves(leaves) {
  return leaves.map((leaf) => leaf.path_he).join(' · ') || 'אין לימוד';
}
