import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Card from '../../components/layout/Card';
import ListRow from '../../components/layout/ListRow';
import {BodyText, Caption} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import {getShortWeekdayName} from '../../logic/dateFormat';
import {radii, spacing} from '../../styles/tokens';
import {formatAddress, formatDistance} from './classText';

function ClassCard({item, onSelect}) {
  const styles = useThemedStyles(createStyles);
  const distance =
    item.distanceMeters === undefined
      ? null
      : formatDistance(item.distanceMeters);

  return (
    <Card isList>
      <ListRow
        testID="community.class"
        isName
        title={item.title_he}
        subtitle={formatAddress(item)}
        // Without the row's default label, a screen reader reads all of its text.
        aria-label={undefined}
        startElement={
          <View style={styles.schedule}>
            <Caption
              color="primary"
              weight="semiBold"
              maxFontSizeMultiplier={1.5}>
              {getShortWeekdayName(item.weekday)}
            </Caption>
            <BodyText
              color="primary"
              weight="bold"
              isLeftToRight
              maxFontSizeMultiplier={1.5}>
              {item.time}
            </BodyText>
          </View>
        }
        detailElement={
          distance && <Caption weight="semiBold">{distance}</Caption>
        }
        hasChevron={distance === null}
        onPress={() => onSelect(item)}
        style={styles.row}
      />
    </Card>
  );
}

export default memo(ClassCard);

const createStyles = (colors) =>
  StyleSheet.create({
    row: {paddingVertical: spacing.md},
    schedule: {
      minWidth: 60,
      alignItems: 'center',
      padding: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.surfaceVariant,
    },
  });
