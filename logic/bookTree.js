import {createUnit, getParentKey} from './units';

// Keyed by the immutable arrays of the catalog, so that a unit keeps its identity between renders.
const branchesBySeqCache = new WeakMap();
const unitsBySeqCache = new WeakMap();

function getBranchesBySeq(outline) {
  if (!branchesBySeqCache.has(outline)) {
    const branches = new Array(outline[0].leaf_count);
    // A descendant follows its ancestors, so the deepest branch is written last.
    for (const branch of outline) {
      branches.fill(
        branch,
        branch.first_seq,
        branch.first_seq + branch.leaf_count,
      );
    }
    branchesBySeqCache.set(outline, branches);
  }
  return branchesBySeqCache.get(outline);
}

function getUnitsBySeq(branch, leaves) {
  if (!unitsBySeqCache.has(leaves)) {
    unitsBySeqCache.set(
      leaves,
      new Map(leaves.map((leaf) => [leaf.seq, createUnit(branch, leaf)])),
    );
  }
  return unitsBySeqCache.get(leaves);
}

/**
 * Creates a read-only view of a book whose leaves may be only partly loaded.
 * `getUnit` and `findUnit` return null for a unit that is not loaded or does not exist.
 */
export function createBookTree(outline, leavesByBranchKey) {
  const branchesBySeq = getBranchesBySeq(outline);

  function getUnit(seq) {
    const branch = branchesBySeq[seq];
    const leaves = branch && leavesByBranchKey[branch.key];
    return (leaves && getUnitsBySeq(branch, leaves).get(seq)) ?? null;
  }

  function findUnit(unitKey) {
    const leaf = leavesByBranchKey[getParentKey(unitKey)]?.find(
      ({key}) => key === unitKey,
    );
    // The leaves of a deleted branch stay loaded, and their seqs name other units.
    const unit = leaf && getUnit(leaf.seq);
    return unit?.key === unitKey ? unit : null;
  }

  /** Returns the nearest branch above `unitKey` that exists. */
  function findAncestor(unitKey) {
    return outline.filter(({key}) => unitKey.startsWith(`${key}/`)).pop();
  }

  /**
   * Returns the unit's seq, or the first seq of its nearest remaining branch if an
   * editor deleted it. Returns null while that branch is not loaded.
   */
  function findStartSeq(unitKey) {
    const seq = findUnit(unitKey)?.seq;
    if (seq !== undefined) {
      return seq;
    }
    const branch = findAncestor(unitKey);
    const isUnloaded =
      branch.key === getParentKey(unitKey) && !leavesByBranchKey[branch.key];
    return isUnloaded ? null : branch.first_seq;
  }

  /** Returns the first listed seq from `seq` inclusive, in the direction of `step` (1 or -1), or null. */
  function findListedSeq(seq, step = 1) {
    let listedSeq = seq;
    while (branchesBySeq[listedSeq]?.is_listed === false) {
      listedSeq += step;
    }
    return branchesBySeq[listedSeq] ? listedSeq : null;
  }

  return {
    unitCount: branchesBySeq.length,
    getBranch: (seq) => branchesBySeq[seq] ?? null,
    getUnit,
    findUnit,
    findStartSeq,
    findListedSeq,
  };
}
