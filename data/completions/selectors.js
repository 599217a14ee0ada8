import {weakMapMemoize} from 'reselect';

function groupActiveCompletions(completions, field) {
  const groups = new Map();
  completions.forEach((completion) => {
    const key = completion[field];
    if (completion.completed && key !== null) {
      const group = groups.get(key);
      if (group) {
        group.push(completion);
      } else {
        groups.set(key, [completion]);
      }
    }
  });
  return groups;
}

// Cached per Map, because a celebration compares the completions before and after a mark.
const groupByUnitKey = weakMapMemoize((completions) =>
  groupActiveCompletions(completions, 'unit_key'),
);
const groupByDate = weakMapMemoize((completions) =>
  groupActiveCompletions(completions, 'study_date'),
);

/** Returns a Map from unit key to that unit's active completions. */
export function selectCompletionsByUnitKey(state) {
  return groupByUnitKey(state.records.completions);
}

/** Returns a Map from study date to that date's active completions. Bulk marks have no date and are omitted. */
export function selectCompletionsByDate(state) {
  return groupByDate(state.records.completions);
}
