import {memo, useCallback, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import Skeleton from '../../components/Skeleton';
import {Caption} from '../../components/text/Text';
import {useTheme} from '../../components/theme';
import {REQUEST_TIMEOUT_MS} from '../../data/api/client';
import {useCore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {lightColors, radii, spacing} from '../../styles/tokens';

const MAX_SCALE = 5;

/** The lesson's PDF with its page count. `onError` receives `timeout` or `failed`. */
export default function LessonDocument({
  isFullScreen,
  isLandscape,
  onToggleFullScreen,
  ...readerProps
}) {
  return (
    <View
      testID="lesson.document"
      style={[
        styles.frame,
        !isFullScreen && styles.insetFrame,
        !isFullScreen && isLandscape && styles.landscapeFrame,
      ]}>
      {/* iOS fits the page to the width only once, when it opens the file. */}
      <Reader key={`${isLandscape}:${isFullScreen}`} {...readerProps} />
      <IconButton
        testID="lesson.fullScreen"
        icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
        color="onPrimaryContainer"
        label={getTranslation(
          isFullScreen
            ? 'lesson.document.exitFullScreen'
            : 'lesson.document.enterFullScreen',
        )}
        onPress={onToggleFullScreen}
        style={[styles.overlay, styles.fullScreenButton]}
      />
    </View>
  );
}

function Reader({lesson, title, uri, onError}) {
  const {isDark} = useTheme();
  const {documentViews} = useCore().playback;
  // A download that finishes while the stream is open must not reload it.
  const [source] = useState({uri, ...documentViews.getView(lesson.id)});
  const [page, setPage] = useState(source.page);
  const [pageCount, setPageCount] = useState(null);
  const [errorCode, setErrorCode] = useState(null);

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (errorCode) {
      reportError(errorCode);
    }
  }, [errorCode]);

  useEffect(() => {
    if (pageCount !== null) {
      return undefined;
    }
    const timer = setTimeout(() => setErrorCode('timeout'), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [pageCount]);

  const changePage = useCallback(
    (nextPage) => {
      setPage(nextPage);
      documentViews.updateView(lesson.id, {page: nextPage});
    },
    [documentViews, lesson.id],
  );

  const pageValues = {page: Math.min(page, pageCount), pageCount};
  return (
    <>
      <Pages
        lessonId={lesson.id}
        title={title}
        source={source}
        onLoad={setPageCount}
        onPageChange={changePage}
        onError={setErrorCode}
      />
      {isDark && (
        <View
          testID="lesson.dimmer"
          style={[StyleSheet.absoluteFill, styles.dimmer]}
        />
      )}
      {pageCount === null ? (
        <Skeleton height="100%" radius={0} style={StyleSheet.absoluteFill} />
      ) : (
        <View style={[styles.overlay, styles.pageCount]}>
          <Caption
            testID="lesson.pageCount"
            weight="bold"
            color="onPrimaryContainer"
            maxFontSizeMultiplier={1.4}>
            {getTranslation('lesson.document.pageCount', pageValues)}
          </Caption>
        </View>
      )}
    </>
  );
}

// Every prop is constant, since rendering the native view again can reload it.
const Pages = memo(function Pages({
  lessonId,
  title,
  source,
  onLoad,
  onPageChange,
  onError,
}) {
  const {services, playback} = useCore();
  return (
    <services.PdfView
      uri={source.uri}
      initialPage={source.page}
      initialScale={source.scale}
      maxScale={MAX_SCALE}
      backgroundColor={lightColors.surfaceVariant}
      label={getTranslation('lesson.document.label', {title})}
      onLoad={onLoad}
      onPageChange={onPageChange}
      onScaleChange={(scale) =>
        playback.documentViews.updateView(lessonId, {scale})
      }
      onError={() => onError('failed')}
    />
  );
});

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  insetFrame: {
    marginHorizontal: spacing.md,
    borderTopStartRadius: radii.control,
    borderTopEndRadius: radii.control,
  },
  landscapeFrame: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.sm,
    borderBottomStartRadius: radii.control,
    borderBottomEndRadius: radii.control,
  },
  dimmer: {
    backgroundColor: 'rgba(36, 26, 8, 0.24)',
    pointerEvents: 'none',
  },
  overlay: {position: 'absolute', backgroundColor: 'rgba(20, 41, 42, 0.88)'},
  fullScreenButton: {bottom: spacing.sm, end: spacing.md},
  pageCount: {
    bottom: spacing.md,
    start: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
