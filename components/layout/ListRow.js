import {StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import Icon from '../Icon';
import {BodyText, Caption, NameText} from '../text/Text';

/**
 * A row: `icon` or `startElement`, `title` over `subtitle`, then `endElement`.
 * With `onPress` the whole row is one control and shows a chevron, so its
 * elements must not be controls. `isName` sets the title in the serif font.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  color,
  isName = false,
  startElement,
  endElement,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  ...containerProps
}) {
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? 'primary'} />}
      {startElement}
      <View style={styles.texts}>
        {isName ? (
          <NameText color={color}>{title}</NameText>
        ) : (
          <BodyText weight="semiBold" color={color}>
            {title}
          </BodyText>
        )}
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </View>
      {endElement}
      {hasChevron && <Icon name="chevron-left" color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      {...containerProps}
      style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: {flex: 1, paddingVertical: spacing.sm},
});
