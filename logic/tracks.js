// Rules that apply to both kinds of track; see scheduledTrack.js and selfPacedTrack.js for each kind.
import {getScheduledDay, getScheduledSiyum} from './scheduledTrack';
import {getSelfPacedDay, getSelfPacedSiyum} from './selfPacedTrack';

/**
 * @typedef {object} TrackDay What one track assigns to one date.
 * @property {'active'|'skipped'|'notStarted'|'bookFinished'} status Only `active` has items.
 * @property {{unit: import('./units').Unit, isCompleted: boolean}[]} items
 * @property {import('./units').Unit|null} nextUnit The unit after this date's; null at the end of a self-paced book.
 * @property {string} nextDate The date of `nextUnit`.
 */

export function getScheduleFollowId(scheduleKey) {
  return `schedule:${scheduleKey}`;
}

export function getSelfPacedFollowId(bookKey) {
  return `book:${bookKey}`;
}

export function isSelfPaced(follow) {
  return follow.schedule_key === null;
}

/** Orders follows by start date, with schedules first within a date. */
export function compareFollows(first, second) {
  const getSortKey = (follow) =>
    `${follow.started_at} ${Number(isSelfPaced(follow))} ${follow.id}`;
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

/** @returns {TrackDay|null} Null while a unit is not loaded. */
export function getTrackDay(track, date, today) {
  return isSelfPaced(track.follow)
    ? getSelfPacedDay(track, date, today)
    : getScheduledDay(track, date);
}

/** @returns {{branchLabel: string, date: string}|null} */
export function getNextSiyum(track, today) {
  return isSelfPaced(track.follow)
    ? getSelfPacedSiyum(track, today)
    : getScheduledSiyum(track, today);
}

/** An unlisted unit has no lesson to study, so it never keeps a day incomplete. */
export function isDayCompleted(items) {
  return (
    items.some((item) => item.isCompleted) &&
    items.every((item) => item.isCompleted || !item.unit.isListed)
  );
}

/** Merges backlog items of several tracks, oldest first. A unit that is due twice appears once. */
export function mergeBacklogs(items) {
  const sortedItems = items
    .map((item, index) => ({item, index}))
    .sort((first, second) => {
      if (first.item.date === second.item.date) {
        return first.index - second.index;
      }
      return first.item.date < second.item.date ? -1 : 1;
    });
  const itemByUnitKey = new Map();
  for (const {item} of sortedItems) {
    if (!itemByUnitKey.has(item.unit.key)) {
      itemByUnitKey.set(item.unit.key, item);
    }
  }
  return [...itemByUnitKey.values()];
}
