import {
  MAX_BACKDATE_DAYS,
  findLatestCompletion,
  getMarkableDates,
} from '../../logic/completions';
import {getTranslation} from '../../logic/localization/localization';
import {selectUnit} from '../catalog/selectors';
import {formatTimestamp} from '../records/recordTypes';
import {selectCompletionsByUnitKey} from './selectors';

/**
 * Creates and revokes completions. Each action is synchronous, shows a snackbar, and returns `{undo}`,
 * which affects only the records that the action changed.
 */
export function createCompletionsController({
  store,
  services,
  snackbar,
  device,
  analytics,
  records,
}) {
  function getLocalDate() {
    device.refreshDates();
    return store.getState().device.localDate;
  }

  function getCompletions(unitKey) {
    return selectCompletionsByUnitKey(store.getState()).get(unitKey) ?? [];
  }

  // A count can have started on a clock that was ahead, and its completion must not precede it.
  function getMarkTimeMs(unitKey) {
    const countStartsMs = [...store.getState().records.progressEntries.values()]
      .filter((entry) => entry.unit_key === unitKey)
      .map((entry) => Date.parse(entry.count_started_at));
    return Math.max(services.clock.now(), ...countStartsMs);
  }

  function createCompletion(unitKey, studyDate, completedAtMs) {
    return {
      id: services.createUuid(),
      unit_key: unitKey,
      study_date: studyDate,
      completed: true,
      completed_at: formatTimestamp(completedAtMs),
    };
  }

  /** Changes only records that still exist: a sign-out between an action and its undo removes them. */
  function setCompleted(completions, completed) {
    const stored = store.getState().records.completions;
    const changed = completions
      .filter(({id}) => stored.has(id))
      .map(({id}) => ({...stored.get(id), completed}));
    records.save('completions', changed);
  }

  function offerUndo(message, undo) {
    snackbar.show({
      message,
      actionLabel: getTranslation('common.undo'),
      onAction: undo,
    });
    return {undo};
  }

  function reportNoChange(messageKey) {
    snackbar.show({message: getTranslation(messageKey)});
    return {undo: () => {}};
  }

  function formatUnitMessage(unitKey, messageKey) {
    const title = selectUnit(store.getState(), unitKey)?.title;
    return [title, getTranslation(messageKey)].filter(Boolean).join(' · ');
  }

  /** Records a completion; for a unit that already has one, this is a review. */
  function mark(unitKey, {studyDate = getLocalDate()} = {}) {
    if (!getMarkableDates(getLocalDate()).includes(studyDate)) {
      throw new RangeError(
        `studyDate must be the local date or up to ${MAX_BACKDATE_DAYS} days before it, received ${studyDate}`,
      );
    }
    const isReview = getCompletions(unitKey).length > 0;
    const completion = createCompletion(
      unitKey,
      studyDate,
      getMarkTimeMs(unitKey),
    );
    records.save('completions', completion);
    analytics.track('lesson_complete');
    const message = formatUnitMessage(
      unitKey,
      isReview ? 'tracks.marks.reviewed' : 'tracks.marks.marked',
    );
    return offerUndo(message, () => setCompleted([completion], false));
  }

  /** Revokes the unit's latest completion. With `isDatedOnly`, a bulk mark is never the one revoked. */
  function unmark(unitKey, {isDatedOnly = false} = {}) {
    const completion = findLatestCompletion(
      getCompletions(unitKey).filter(
        ({study_date: studyDate}) => !isDatedOnly || studyDate !== null,
      ),
    );
    if (!completion) {
      return reportNoChange('tracks.marks.notMarked');
    }
    setCompleted([completion], false);
    return offerUndo(formatUnitMessage(unitKey, 'tracks.marks.unmarked'), () =>
      setCompleted([completion], true),
    );
  }

  /** Records an undated completion for each unit that has no completion. */
  function markBulk(unitKeys) {
    const completions = [...new Set(unitKeys)]
      .filter((unitKey) => getCompletions(unitKey).length === 0)
      .map((unitKey) => createCompletion(unitKey, null, services.clock.now()));
    if (completions.length === 0) {
      return reportNoChange('tracks.marks.nothingToMark');
    }
    records.save('completions', completions);
    const message = getTranslation('tracks.marks.bulkMarked', {
      count: completions.length,
    });
    return offerUndo(message, () => setCompleted(completions, false));
  }

  /** Revokes the units' undated completions, and keeps the dated ones. */
  function unmarkBulk(unitKeys) {
    const completions = [...new Set(unitKeys)]
      .flatMap(getCompletions)
      .filter((completion) => completion.study_date === null);
    if (completions.length === 0) {
      return reportNoChange('tracks.marks.nothingToUnmark');
    }
    setCompleted(completions, false);
    const unitCount = new Set(
      completions.map((completion) => completion.unit_key),
    ).size;
    const message = getTranslation('tracks.marks.bulkUnmarked', {
      count: unitCount,
    });
    return offerUndo(message, () => setCompleted(completions, true));
  }

  return {mark, unmark, markBulk, unmarkBulk};
}
