import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import ActionSheet, {ScrollView} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';

import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';
import IconButton from '../buttons/IconButton';
import {Caption, Heading} from '../text/Text';
import {useThemedStyles} from '../theme';

const MAX_HEIGHT_RATIO = 0.72;
// Critically damped, and at rest in about 200 ms.
const OPEN_SPRING = {mass: 1, stiffness: 900, damping: 60};

/**
 * A bottom sheet whose children are mounted only while `isVisible`. They scroll
 * and are padded; `isList` removes the side padding and gaps, for ListRow children.
 * `header` and `footer` stay fixed above and below them. Keep typed text in the
 * component that renders the sheet: a rotation remounts the children.
 */
export default function Sheet({isVisible, ...sheetProps}) {
  const {width} = useWindowDimensions();

  // The library keeps its offset after a rotation, so a new width mounts it again.
  return isVisible ? <OpenSheet key={width} {...sheetProps} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  isList = false,
  header,
  footer,
  testID,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const sheetRef = useRef(null);
  const {height} = useWindowDimensions();
  const isPageFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    sheetRef.current.show();
  }, []);

  // A link or a reminder can open another page, which the sheet's modal would cover.
  useEffect(() => {
    if (!isPageFocused) {
      onClose();
    }
  }, [isPageFocused, onClose]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      animated={!isMotionReduced}
      openAnimationConfig={OPEN_SPRING}
      defaultOverlayOpacity={0.5}
      onClose={() => onClose()}
      backdropProps={{accessible: false, focusable: false}}
      containerStyle={styles.container}
      indicatorStyle={styles.indicator}>
      <View
        testID={testID}
        style={[styles.body, {maxHeight: height * MAX_HEIGHT_RATIO + 64}]}>
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <Heading>{title}</Heading>
            {subtitle ? <Caption>{subtitle}</Caption> : null}
          </View>
          <IconButton
            testID="sheet.close"
            icon="close"
            color="textSecondary"
            label={getTranslation('common.close')}
            onPress={() => onClose()}
          />
        </View>
        {header && <View style={styles.fixedArea}>{header}</View>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={!isList && styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.fixedArea}>{footer}</View>}
      </View>
    </ActionSheet>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      maxWidth: 560,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    indicator: {
      width: 40,
      height: 4,
      marginTop: spacing.sm,
      backgroundColor: colors.border,
    },
    body: {flexShrink: 1, paddingBottom: spacing.md},
    titleRow: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      paddingStart: spacing.lg,
      paddingEnd: spacing.xs,
      paddingBottom: spacing.sm,
    },
    titles: {flex: 1, gap: 2, paddingTop: spacing.sm},
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    fixedArea: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
  });
