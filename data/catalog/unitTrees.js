import {deduplicateCalls} from './cache';

const getOutlineKey = (bookKey) => `outline/${bookKey}`;
const getLeavesKey = (branchKey) => `leaves/${branchKey}`;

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

  /** Fetches a loaded tree again if the index names another version. */
  async function revalidate(bookKey) {
    if (versionByBookKey.get(bookKey) !== getBookVersions(bookKey).units) {
      await fetchTree(bookKey);
    }
  }

  const readOutline = deduplicateCalls(async (bookKey) => {
    const cached = await cache.read(getOutlineKey(bookKey));
    if (cached?.outline && !slice.get().outlines[bookKey]) {
      versionByBookKey.set(bookKey, cached.version);
      slice.set({
        outlines: {...slice.get().outlines, [bookKey]: cached.outline},
      });
    }
  });

  async function loadOutline(bookKey) {
    if (!slice.get().outlines[bookKey]) {
      await readOutline(bookKey);
    }
    if (!slice.get().outlines[bookKey]) {
      await fetchTree(bookKey);
    }
    return slice.get().outlines[bookKey];
  }

  /** Loads the leaves of `branchKeys`, which must be in the book's loaded outline. */
  async function loadBranches(bookKey, branchKeys) {
    const getMissingKeys = () =>
      branchKeys.filter((key) => !slice.get().leavesByBranchKey[key]);
    const missingKeys = getMissingKeys();
    if (missingKeys.length === 0) {
      return;
    }
    const cachedLeaves = await cache.readMany(missingKeys.map(getLeavesKey));
    const entries = missingKeys
      .map((key, index) => [key, cachedLeaves[index]])
      .filter(([, leaves]) => Array.isArray(leaves));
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
      await fetchTree(bookKey);
    }
  }

  return {loadOutline, loadBranches, revalidate};
}
