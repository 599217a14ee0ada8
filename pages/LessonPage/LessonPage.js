import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import MiniPlayer from '../../components/player/MiniPlayer';
import Snackbar from '../../components/popups/Snackbar';
import Skeleton from '../../components/Skeleton';
import {useThemedStyles} from '../../components/theme';
import {radii, spacing} from '../../styles/tokens';
import CompletionButton from './CompletionButton';
import LessonDocument from './LessonDocument';
import LessonHeader from './LessonHeader';
import LessonState from './LessonState';
import PlayerControls from './PlayerControls';
import {useLessonPage} from './useLessonPage';

const SIDE_COLUMN_WIDTH = 328;
const CONTROLS_SKELETON_HEIGHT = 188;

export default function LessonPage({route}) {
  const {unitKey, edition} = route.params;
  return (
    <Lesson key={`${unitKey}:${edition}`} unitKey={unitKey} edition={edition} />
  );
}

function Lesson({unitKey, edition}) {
  const styles = useThemedStyles(createStyles);
  const page = useLessonPage(unitKey, edition);
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;
  const {unit, content, isFullScreen} = page;
  const bottomInset = Math.max(insets.bottom, spacing.md);
  const hasPanel = unit !== null && Boolean(unit || !page.error);

  const header = (
    <LessonHeader
      unit={unit}
      subtitle={page.subtitle}
      adjacentUnits={page.adjacentUnits}
      onMinimize={page.minimize}
      onShare={page.shareLesson}
      onShowUnit={page.showUnit}
    />
  );
  const panel = hasPanel && (
    <View
      style={[
        styles.panel,
        isLandscape ? styles.sidePanel : {paddingBottom: bottomInset},
      ]}>
      <PanelContent page={page} />
    </View>
  );

  return (
    <View
      testID="lesson"
      style={[
        styles.page,
        isLandscape && styles.landscapePage,
        {
          paddingTop: insets.top,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}>
      {!isFullScreen &&
        (isLandscape ? (
          <ScrollView
            // Its sheets are React descendants, so this decides their taps too.
            keyboardShouldPersistTaps="handled"
            style={styles.sideColumn}
            contentContainerStyle={[
              styles.sideContent,
              {paddingBottom: bottomInset},
            ]}>
            {header}
            {panel}
          </ScrollView>
        ) : (
          header
        ))}
      <View
        style={[
          styles.reader,
          isLandscape && {marginBottom: bottomInset},
          isFullScreen && {marginBottom: insets.bottom},
        ]}>
        {page.isAnotherLessonPlaying && !isFullScreen && (
          <MiniPlayer testID="lesson.miniPlayer" />
        )}
        {page.hasDocument ? (
          <LessonDocument
            key={content.lesson.pdf_path}
            lesson={content.lesson}
            title={unit.title}
            uri={content.pdfUri}
            isFullScreen={isFullScreen}
            isLandscape={isLandscape}
            onToggleFullScreen={page.toggleFullScreen}
            onError={page.reportDocumentError}
          />
        ) : (
          <LessonState unitKey={unitKey} page={page} />
        )}
        <Snackbar />
      </View>
      {!isFullScreen && !isLandscape && panel}
    </View>
  );
}

function PanelContent({page}) {
  const {unit, lesson, content, error, canPlay, isOtherEdition} = page;

  if (unit && canPlay) {
    return (
      <PlayerControls
        unit={unit}
        lesson={lesson}
        isOtherEdition={isOtherEdition}
      />
    );
  }
  return content || error ? (
    <CompletionButton unit={unit} />
  ) : (
    <Skeleton height={CONTROLS_SKELETON_HEIGHT} />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: colors.background},
    landscapePage: {flexDirection: 'row'},
    reader: {flex: 1},
    panel: {
      padding: spacing.lg,
      borderTopStartRadius: radii.sheet,
      borderTopEndRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: `0 -2px 12px ${colors.shadow}`,
    },
    sideColumn: {flexGrow: 0, flexShrink: 0, width: SIDE_COLUMN_WIDTH},
    sideContent: {flexGrow: 1, justifyContent: 'space-between'},
    sidePanel: {
      marginHorizontal: spacing.xs,
      borderBottomStartRadius: radii.sheet,
      borderBottomEndRadius: radii.sheet,
    },
  });
