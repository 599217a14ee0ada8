import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {BackHandler, Platform} from 'react-native';

import {useShareText} from '../../components/useShareText';
import {selectBook} from '../../data/catalog/selectors';
import {selectIsInPlayer, selectIsPlaying} from '../../data/playback/selectors';
import {useCore, useStore} from '../../data/store/context';
import {selectTodayTrackDays} from '../../data/tracks/selectors';
import {getTranslation} from '../../logic/localization/localization';
import {getBookKey} from '../../logic/units';
import {useLessonContent} from './useLessonContent';

/** Names the schedule whose unit this is today, or else the book. */
function selectSourceName(state, unitKey) {
  const trackDay = selectTodayTrackDays(state).find(
    ({track, day}) =>
      track.schedule && day?.items.some(({unit}) => unit.key === unitKey),
  );
  return (
    trackDay?.track.name ?? selectBook(state, getBookKey(unitKey))?.title_he
  );
}

function useFullScreen(canBeFullScreen) {
  const [isRequested, setIsRequested] = useState(false);
  const isFullScreen = isRequested && canBeFullScreen;

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setIsRequested(false);
          return true;
        },
      );
      return () => subscription.remove();
    }, [isFullScreen]),
  );

  return [isFullScreen, () => setIsRequested(!isFullScreen)];
}

export function useLessonPage(unitKey, routeEdition) {
  const navigation = useNavigation();
  const {store, services, tracks} = useCore();
  const shareText = useShareText();
  // Reopening the lesson in the player shows the recording that is playing.
  const [edition] = useState(() => {
    const {lesson} = store.getState().playback;
    const playingEdition = lesson?.unit_key === unitKey ? lesson.edition : null;
    return (
      routeEdition ?? playingEdition ?? tracks.getEdition(getBookKey(unitKey))
    );
  });
  const {unit, adjacentUnits, lesson, content, hasAudio, error, reload} =
    useLessonContent(unitKey, edition);

  // A failure belongs to one load, so the PDF is tried again after the next.
  const [documentFailure, setDocumentFailure] = useState({});
  const documentErrorCode =
    documentFailure.content === content ? documentFailure.code : undefined;
  const hasDocument = Boolean(content?.pdfUri) && !documentErrorCode;
  const [isFullScreen, toggleFullScreen] = useFullScreen(hasDocument);

  const sourceName = useStore((state) => selectSourceName(state, unitKey));
  const isPlaying = useStore(selectIsPlaying);
  const playingUnitKey = useStore((state) => state.playback.unit?.key);
  const isInPlayer = useStore(
    (state) => Boolean(lesson) && selectIsInPlayer(state, lesson.id),
  );

  const showUnit = useCallback(
    ({key}) => navigation.setParams({unitKey: key, edition: undefined}),
    [navigation],
  );

  // The page follows automatic play from the lesson that it shows.
  useEffect(
    () =>
      store.subscribe(
        (state) => state.playback,
        ({unit: nextUnit}, previous) => {
          const hasEnded =
            previous.status === 'ended' && previous.unit.key === unitKey;
          if (hasEnded && nextUnit && nextUnit.key !== unitKey) {
            showUnit(nextUnit);
          }
        },
      ),
    [store, unitKey, showUnit],
  );

  function shareLesson() {
    return shareText({
      title: unit.title,
      message: getTranslation('lesson.shareMessage', {title: unit.title}),
      url: `${services.config.apiUrl}/learn/${unit.key}`,
    });
  }

  const editionName =
    lesson?.edition === 'chavruta' && getTranslation('lesson.chavruta');

  return {
    unit,
    adjacentUnits,
    lesson,
    content,
    error,
    edition,
    subtitle: [sourceName, editionName].filter(Boolean).join(' · '),
    isOtherEdition: Boolean(lesson) && lesson.edition !== edition,
    canPlay: hasDocument || hasAudio || (isInPlayer && isPlaying),
    isAnotherLessonPlaying:
      isPlaying && (lesson ? !isInPlayer : playingUnitKey !== unitKey),
    hasDocument,
    documentErrorCode,
    isFullScreen,
    toggleFullScreen,
    reportDocumentError: (code) => setDocumentFailure({content, code}),
    reload,
    showUnit,
    shareLesson,
    minimize: () => navigation.goBack(),
  };
}
