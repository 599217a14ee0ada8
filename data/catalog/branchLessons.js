import {getBookKey} from '../../logic/units';
import {deduplicateCalls} from './cache';
import {isVersionedLessons} from './shapes';

const getLessonsKey = (branchKey) => `lessons/${branchKey}`;

/** Loads lesson metadata into `lessonsByBranchKey`, one branch at a time, stale-while-revalidate. */
export function createBranchLessons({slice, api, cache, getBookVersions}) {
  const versionByBranchKey = new Map();

  function getLatestVersion(branchKey) {
    return getBookVersions(getBookKey(branchKey)).lessons;
  }

  function getLoadedLessons(branchKey) {
    return slice.get().lessonsByBranchKey[branchKey];
  }

  function isCurrent(branchKey) {
    return versionByBranchKey.get(branchKey) === getLatestVersion(branchKey);
  }

  function setLessons(branchKey, {version, lessons}) {
    versionByBranchKey.set(branchKey, version);
    slice.set({
      lessonsByBranchKey: {
        ...slice.get().lessonsByBranchKey,
        [branchKey]: lessons,
      },
    });
  }

  async function requestLessons(branchKey) {
    try {
      const params = {query: {branch_key: branchKey}};
      return (await api.GET('/lessons', {params})).lessons;
    } catch (error) {
      // Downloads and bookmarks can refer to a branch that an editor has deleted.
      if (error.code === 'not_found') {
        return [];
      }
      throw error;
    }
  }

  const fetchVersion = deduplicateCalls(async (branchKey, version) => {
    const lessons = await requestLessons(branchKey);
    // The response to a later request may have arrived first.
    if (!isCurrent(branchKey)) {
      setLessons(branchKey, {version, lessons});
      await cache.writeMany([[getLessonsKey(branchKey), {version, lessons}]]);
    }
  });

  async function revalidate(branchKey) {
    if (!isCurrent(branchKey)) {
      await fetchVersion(branchKey, getLatestVersion(branchKey));
    }
  }

  const readLessons = deduplicateCalls(async (branchKey) => {
    const cached = await cache.read(
      getLessonsKey(branchKey),
      isVersionedLessons,
    );
    if (cached && !getLoadedLessons(branchKey)) {
      setLessons(branchKey, cached);
    }
  });

  async function loadLessons(branchKey) {
    if (!getLoadedLessons(branchKey)) {
      await readLessons(branchKey);
    }
    if (getLoadedLessons(branchKey)) {
      // A failure leaves the stale lessons in place until the next load or refresh.
      revalidate(branchKey).catch(() => {});
    } else {
      await revalidate(branchKey);
    }
    return getLoadedLessons(branchKey);
  }

  return {loadLessons, revalidate, clear: () => versionByBranchKey.clear()};
}
