import {getParentKey} from './units';

/** Returns the whole percentage of `completedCount` in `unitCount`, rounded down. */
export function computePercentage(completedCount, unitCount) {
  return unitCount === 0 ? 0 : Math.floor((completedCount * 100) / unitCount);
}

/** Counts distinct `unitKeys` by the key of their direct parent. */
export function countByParentKey(unitKeys) {
  const countsByParentKey = new Map();
  for (const unitKey of unitKeys) {
    const parentKey = getParentKey(unitKey);
    countsByParentKey.set(
      parentKey,
      (countsByParentKey.get(parentKey) ?? 0) + 1,
    );
  }
  return countsByParentKey;
}

/**
 * Returns `{completedCount, unitCount, isCompleted}` by key for each listed
 * branch of `outline`, over its listed descendant leaves.
 *
 * @param {object[]} outline A book's branches, depth-first.
 * @param {Map<string, number>} countsByParentKey From `countByParentKey`.
 */
export function computeBranchProgress(outline, countsByParentKey) {
  const progressByKey = new Map();
  for (const branch of outline.filter(({is_listed}) => is_listed)) {
    progressByKey.set(branch.key, {
      completedCount: countsByParentKey.get(branch.key) ?? 0,
      unitCount: branch.leaf_count,
      isCompleted: false,
    });
  }
  // In reverse depth-first order, a branch is final before its parent is read.
  for (const branch of [...outline].reverse()) {
    const progress = progressByKey.get(branch.key);
    const parentProgress = progressByKey.get(branch.parent_key);
    if (progress) {
      progress.completedCount = Math.min(
        progress.completedCount,
        progress.unitCount,
      );
      progress.isCompleted =
        progress.unitCount > 0 &&
        progress.completedCount === progress.unitCount;
    }
    if (parentProgress) {
      parentProgress.completedCount += progress?.completedCount ?? 0;
      parentProgress.unitCount -=
        branch.leaf_count - (progress?.unitCount ?? 0);
    }
  }
  return progressByKey;
}
