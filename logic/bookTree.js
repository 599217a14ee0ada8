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
    return leaf ? getUnit(leaf.seq) : null;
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
    findListedSeq,
  };
}
