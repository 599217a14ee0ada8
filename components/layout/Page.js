import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../../styles/tokens';
import {useThemedStyles} from '../theme';
import PageHeader from './PageHeader';

/**
 * The frame of a page in a tab: safe areas, header, keyboard avoidance and
 * scrolling. Without `title` or `hasBackButton` there is no header. With
 * `isScrollable={false}` the children fill the page without padding, for lists.
 * Other props go to the ScrollView.
 */
export default function Page({
  title,
  hasBackButton = false,
  headerAction,
  isScrollable = true,
  contentStyle,
  testID,
  children,
  ...scrollProps
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sideInset = Math.max(insets.left, insets.right);

  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      style={[
        styles.page,
        {paddingTop: insets.top, paddingHorizontal: sideInset},
      ]}>
      {(title || hasBackButton) && (
        <PageHeader
          title={title}
          hasBackButton={hasBackButton}
          action={headerAction}
        />
      )}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          {...scrollProps}
          contentContainerStyle={[styles.content, contentStyle]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: colors.background},
    fill: {flex: 1},
    content: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xl,
    },
  });
