import {useCallback, useEffect, useMemo, useState} from 'react';

import {useOpenPage} from '../../components/useOpenPage';
import {selectBookmarksByLessonId} from '../../data/bookmarks/selectors';
import {useCore, useStore} from '../../data/store/context';
import {getParentKey} from '../../logic/units';

// A position belongs to one recording, so its edition overrides the chosen one.
// The edition is undefined once that recording is no longer published.
async function findEdition(catalog, {lesson_id, unit_key}) {
  const lessons = await catalog
    .getBranchLessons(getParentKey(unit_key))
    .catch(() => []);
  return lessons.find(({id}) => id === lesson_id)?.edition;
}

export function useBookmarksPage() {
  const {records, catalog, playback} = useCore();
  const openPage = useOpenPage();
  const [isLoaded, setIsLoaded] = useState(false);
  const [editedBookmark, setEditedBookmark] = useState(null);
  const bookmarksByLessonId = useStore(selectBookmarksByLessonId);
  const groups = useMemo(
    () => [...bookmarksByLessonId.values()],
    [bookmarksByLessonId],
  );

  useEffect(() => {
    records.waitUntilLoaded().then(() => setIsLoaded(true));
  }, [records]);

  const playBookmark = useCallback(
    async (bookmark) => {
      const edition = await findEdition(catalog, bookmark);
      openPage('Lesson', {unitKey: bookmark.unit_key, edition});
      await playback.playUnit(bookmark.unit_key, {
        edition,
        positionSeconds: edition ? bookmark.position_seconds : undefined,
      });
    },
    [catalog, openPage, playback],
  );

  return {
    isLoaded,
    groups,
    editedBookmark,
    playBookmark,
    editBookmark: setEditedBookmark,
    closeEditor: () => setEditedBookmark(null),
    openToday: () => openPage('Today'),
  };
}
