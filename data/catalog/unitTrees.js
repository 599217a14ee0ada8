import {deduplicateCalls} from './cache';
import {isLeaves, isVersionedOutline} from './shapes';

const getOutlineKey = (bookKey) => `outline/${bookKey}`;
const getLeavesKey = (branchKey) => `leaves/${branchKey}`;

/** Returns a Map from each branch's key to the number of its direct leaves. */
function countDirectLeaves(outline) {
  const counts = new Map();
  for (const branch of outline) {
    counts.set(branch.key, branch.leaf_count);
    if (counts.has(branch.parent_key)) {
      counts.set(
        branch.parent_key,
        counts.get(branch.parent_key) - branch.leaf_count,
      );
    }
  }
  return counts;
}

/**
 * Loads unit trees into `outlines` and `leavesByBranchKey`. A tree is fetched whole and stored per branch,
 * so that a screen parses only the branches that it shows.
 */
export function createUnitTrees({slice, api, cache, getBookVersions}) {
  const versionByBookKey = new Map();

  const fetchVersion = deduplicateCalls(async (bookKey, version) => {
    const tree = await api.GET('/books/{book_key}/units', {
      params: {path: {book_key: bookKey}},
    });
    const latestVersion = getBookVersions(bookKey).units;
    if (
      version !== latestVersion &&
      versionByBookKey.get(bookKey) === latestVersion
    ) {
      // The response to a later request arrived first.
      return;
    }
    const outline = [];
    const leavesByBranchKey = {};
    for (const {leaves, ...branch} of tree.branches) {
      outline.push(branch);
      leavesByBranchKey[branch.key] = leaves;
    }
    versionByBookKey.set(bookKey, version);
    slice.set({
      outlines: {...slice.get().outlines, [bookKey]: outline},
      leavesByBranchKey: {
        ...slice.get().leavesByBranchKey,
        ...leavesByBranchKey,
      },
    });
    // Not awaited: the tree is usable before it is stored.
    cache.writeMany([
      [getOutlineKey(bookKey), {version, outline}],
      ...outline.map(({key}) => [getLeavesKey(key), leavesByBranchKey[key]]),
    ]);
  });

  function fetchTree(bookKey) {
    return fetchVersion(bookKey, getBookVersions(bookKey).units);
  }

  async function handleCacheMiss(bookKey, {isCacheOnly = false} = {}) {
    if (isCacheOnly) {
      throw new Error(`The tree of book "${bookKey}" is not cached`);
    }
    await fetchTree(bookKey);
  }

  /** Fetches a loaded tree again if the index names another version. */
  async function revalidate(bookKey) {
    if (versionByBookKey.get(bookKey) !== getBookVersions(bookKey).units) {
      await fetchTree(bookKey);
    }
  }

  const readOutline = deduplicateCalls(async (bookKey) => {
    const cached = await cache.read(getOutlineKey(bookKey), isVersionedOutline);
    if (cached && !slice.get().outlines[bookKey]) {
      versionByBookKey.set(bookKey, cached.version);
      slice.set({
        outlines: {...slice.get().outlines, [bookKey]: cached.outline},
      });
    }
  });

  async function loadOutline(bookKey, options) {
    if (!slice.get().outlines[bookKey]) {
      await readOutline(bookKey);
    }
    if (!slice.get().outlines[bookKey]) {
      await handleCacheMiss(bookKey, options);
    }
    return slice.get().outlines[bookKey];
  }

  /** Loads the leaves of `branchKeys`, which must be in the book's loaded outline. */
  async function loadBranches(bookKey, branchKeys, options) {
    const getMissingKeys = () =>
      branchKeys.filter((key) => !slice.get().leavesByBranchKey[key]);
    const missingKeys = getMissingKeys();
    if (missingKeys.length === 0) {
      return;
    }
    const leafCounts = countDirectLeaves(slice.get().outlines[bookKey]);
    const cachedLeaves = await cache.readMany(
      missingKeys.map(getLeavesKey),
      isLeaves,
    );
    const entries = missingKeys
      .map((key, index) => [key, cachedLeaves[index]])
      .filter(([key, leaves]) => leaves?.length === leafCounts.get(key));
    if (entries.length > 0) {
      // Leaves that were fetched during the read are newer, so they take precedence.
      slice.set({
        leavesByBranchKey: {
          ...Object.fromEntries(entries),
          ...slice.get().leavesByBranchKey,
        },
      });
    }
    if (getMissingKeys().length > 0) {
      await handleCacheMiss(bookKey, options);
    }
  }

  return {loadOutline, loadBranches, revalidate};
}
