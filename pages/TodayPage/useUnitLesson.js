import {useEffect} from 'react';

import {useOpenPage} from '../../components/useOpenPage';
import {selectLesson} from '../../data/catalog/selectors';
import {selectIsLessonDownloaded} from '../../data/downloads/selectors';
import {
  selectIsInPlayer,
  selectIsPlaying,
  selectLessonPosition,
} from '../../data/playback/selectors';
import {useCore, useStore} from '../../data/store/context';
import {selectEdition} from '../../data/tracks/selectors';
import {getTranslation} from '../../logic/localization/localization';

/** The lesson of a unit on Today, with its state and actions. Nothing here changes on a playback tick. */
export function useUnitLesson(unit) {
  const {catalog, playback} = useCore();
  const openPage = useOpenPage();
  const edition = useStore((state) => selectEdition(state, unit.bookKey));
  const lesson = useStore((state) => selectLesson(state, unit.key, edition));
  const refreshCount = useStore((state) => state.catalog.refreshCount);
  const isOnline = useStore((state) => state.device.isOnline);
  const isDownloaded = useStore((state) =>
    selectIsLessonDownloaded(state, lesson?.id),
  );
  const isInPlayer = useStore(
    (state) => Boolean(lesson) && selectIsInPlayer(state, lesson.id),
  );
  const isPlaying = useStore((state) => isInPlayer && selectIsPlaying(state));
  const isStarted = useStore(
    (state) =>
      isPlaying || (Boolean(lesson) && selectLessonPosition(state, lesson) > 0),
  );
  const isUnavailableOffline = !isOnline && !isDownloaded && !isPlaying;

  useEffect(() => {
    if (unit.isListed) {
      // The unit is usable without its length; the next refresh retries.
      catalog.getBranchLessons(unit.branchKey).catch(() => {});
    }
  }, [catalog, unit.branchKey, unit.isListed, refreshCount]);

  function openLesson() {
    openPage('Lesson', {unitKey: unit.key, edition});
  }

  function togglePlay() {
    if (isPlaying) {
      playback.togglePlay();
      return;
    }
    playback.playUnit(unit.key, {edition});
    if (isUnavailableOffline) {
      // Lesson explains the state and offers to download on reconnection.
      openLesson();
    }
  }

  return {
    lesson,
    hasMedia: unit.isListed && lesson !== null,
    isDownloaded,
    isUnavailableOffline,
    isPlaying,
    isStarted,
    playIcon: isPlaying ? 'pause' : 'play',
    playLabel: getTranslation(
      isPlaying ? 'today.unit.pauseLabel' : 'today.unit.playLabel',
      {unit: unit.title},
    ),
    pdfLabel: getTranslation('today.unit.pdfLabel', {unit: unit.title}),
    openLesson,
    togglePlay,
  };
}
