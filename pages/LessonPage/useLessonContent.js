import {useCallback, useEffect, useReducer, useState} from 'react';

import {selectLesson, selectUnit} from '../../data/catalog/selectors';
import {selectIsLessonDownloaded} from '../../data/downloads/selectors';
import {useCore, useStore} from '../../data/store/context';
import {getParentKey} from '../../logic/units';

/**
 * Loads a unit, its neighbours and its lesson. `unit` is undefined until known
 * and null if the key names nothing. `lesson` is the catalog's until `content`
 * has loaded. It loads again when the network returns, a download finishes or
 * the catalog changes.
 */
export function useLessonContent(unitKey, edition) {
  const {store, catalog, playback} = useCore();
  const [unit, setUnit] = useState(
    () => selectUnit(store.getState(), unitKey) ?? undefined,
  );
  const [adjacentUnits, setAdjacentUnits] = useState({});
  const [{content, error}, setResult] = useState({});
  const [attempt, startAttempt] = useReducer((count) => count + 1, 0);

  const lesson = useStore((state) =>
    content ? content.lesson : selectLesson(state, unitKey, edition),
  );
  const isOnline = useStore((state) => state.device.isOnline);
  const downloadState = useStore(
    (state) => state.downloads.items[lesson?.id]?.state,
  );
  const isDownloaded = useStore((state) =>
    selectIsLessonDownloaded(state, lesson?.id),
  );
  const branchLessons = useStore(
    (state) => state.catalog.lessonsByBranchKey[getParentKey(unitKey)],
  );

  const branchLeaves = useStore(
    (state) => state.catalog.leavesByBranchKey[getParentKey(unitKey)],
  );

  useEffect(() => {
    let isCurrent = true;

    async function loadContent() {
      const loadedUnit = await playback.loadUnit(unitKey);
      if (!isCurrent) {
        return;
      }
      setUnit((previousUnit) => loadedUnit ?? previousUnit ?? null);
      if (!loadedUnit) {
        return;
      }
      // The lesson is usable without its neighbours.
      catalog.getAdjacentUnits(unitKey).then(setAdjacentUnits, () => {});
      const [loadedContent] = await Promise.all([
        playback.loadContent(unitKey, edition),
        playback.documentViews.load(),
      ]);
      if (isCurrent) {
        setResult((previous) => ({
          content: keepOpenDocument(loadedContent, previous.content),
        }));
      }
    }

    loadContent().catch((loadError) => {
      if (isCurrent) {
        setResult((previous) =>
          previous.content ? previous : {error: loadError},
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [
    catalog,
    playback,
    unitKey,
    edition,
    attempt,
    isOnline,
    downloadState,
    branchLessons,
    branchLeaves,
  ]);

  const reload = useCallback(() => {
    setResult((previous) => ({content: previous.content}));
    startAttempt();
  }, []);

  const isAudioExpected =
    Boolean(lesson) && !error && (isOnline || isDownloaded);

  return {
    unit,
    adjacentUnits,
    lesson,
    content,
    hasAudio: content ? Boolean(content.audioUri) : isAudioExpected,
    error,
    reload,
  };
}

// Losing the network must not close a streamed PDF that is being read.
function keepOpenDocument(content, previousContent) {
  const isSameFile =
    content.lesson?.pdf_path === previousContent?.lesson?.pdf_path;
  return isSameFile && !content.pdfUri
    ? {...content, pdfUri: previousContent?.pdfUri}
    : content;
}
