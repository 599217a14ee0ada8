import {addDays} from './calendar';

export const MAX_BACKDATE_DAYS = 7;

/** Returns the dates that a mark may carry, from `today` backwards. */
export function getMarkableDates(today) {
  return Array.from({length: MAX_BACKDATE_DAYS + 1}, (_, dayCount) =>
    addDays(today, -dayCount),
  );
}

/** Returns the completion that was recorded last, or null. */
export function findLatestCompletion(completions = []) {
  return completions.reduce(
    (latest, completion) =>
      latest &&
      Date.parse(latest.completed_at) > Date.parse(completion.completed_at)
        ? latest
        : completion,
    null,
  );
}

/**
 * Returns whether one of `completions` has a study date from `firstDate` up to, and excluding, `endDate`
 * (unbounded when omitted). A bulk mark has no study date, so it never matches.
 */
export function hasCompletionInRange(completions = [], firstDate, endDate) {
  return completions.some(
    ({study_date: studyDate}) =>
      studyDate !== null &&
      studyDate >= firstDate &&
      (endDate === undefined || studyDate < endDate),
  );
}
