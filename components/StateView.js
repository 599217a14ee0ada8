import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../styles/tokens';
import Icon from './Icon';
import {BodyText, Heading} from './text/Text';
import {useThemedStyles} from './theme';

/** An empty, offline or result state. `children` are its buttons. */
export default function StateView({
  icon,
  iconColor = 'primary',
  title,
  message,
  children,
  style,
  testID,
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View testID={testID} style={[styles.container, style]}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={44} color={iconColor} />
      </View>
      <Heading isCentered>{title}</Heading>
      {message ? (
        <BodyText color="textSecondary" isCentered style={styles.message}>
          {message}
        </BodyText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
    },
    iconCircle: {
      width: 88,
      height: 88,
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceVariant,
    },
    message: {maxWidth: 340},
    actions: {
      width: '100%',
      maxWidth: 310,
      gap: spacing.md,
      marginTop: spacing.md,
    },
  });
