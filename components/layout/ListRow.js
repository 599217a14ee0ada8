import {StyleSheet, View} from 'react-native';

import {spacing} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import Icon from '../Icon';
import {BodyText, Caption, NameText} from '../text/Text';
import {useIsLargeText} from '../useIsLargeText';

/**
 * A row: `icon` or `startElement`, `title` over `subtitle`, then `endElement`.
 * With `onPress` the whole row is one control and shows a chevron, so its
 * elements must not be controls. `detailElement` is an end element that holds
 * text: with large text it moves below the subtitle.
 * `isName` sets the title in the serif font.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  color,
  isName = false,
  startElement,
  detailElement,
  endElement,
  onPress,
  hasChevron = Boolean(onPress),
  style,
  ...containerProps
}) {
  const isLargeText = useIsLargeText();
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
        {isLargeText && detailElement ? (
          <View style={styles.stackedDetail}>{detailElement}</View>
        ) : null}
      </View>
      {!isLargeText && detailElement}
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
  stackedDetail: {alignItems: 'flex-start'},
  texts: {flex: 1, paddingVertical: spacing.sm},
});
