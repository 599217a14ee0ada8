import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import Card from '../../components/layout/Card';
import {BodyText, Caption} from '../../components/text/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {listUnitKeys} from '../../logic/bookRows';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

// The bar does not scroll, and must leave room for the list.
const MAX_FONT_SCALE = 1.4;

function getRangeTexts({firstSeq, lastSeq}, tree) {
  if (firstSeq === null) {
    return {
      title: getTranslation('book.range.pickFirst'),
      subtitle: getTranslation('book.range.hint'),
    };
  }
  const first = tree.getUnit(firstSeq).title;
  if (firstSeq === lastSeq) {
    return {title: getTranslation('book.range.pickLast'), subtitle: first};
  }
  return {
    title: getTranslation('book.range.span', {
      first,
      last: tree.getUnit(lastSeq).title,
    }),
    subtitle: getTranslation('common.lessons', {
      count: listUnitKeys(tree, firstSeq, lastSeq).length,
    }),
  };
}

export default function RangeBar({range, tree}) {
  const {title, subtitle} = getRangeTexts(range, tree);
  const isEmpty = range.firstSeq === null;
  useAnnouncement(`${title}, ${subtitle}`);

  return (
    <Card testID="book.range" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <BodyText weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </BodyText>
          <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{subtitle}</Caption>
        </View>
        <IconButton
          testID="book.range.cancel"
          icon="close"
          label={getTranslation('book.range.cancel')}
          onPress={range.cancel}
        />
      </View>
      <View style={styles.row}>
        <Button
          testID="book.range.mark"
          label={getTranslation('book.range.mark')}
          isDisabled={isEmpty}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={range.mark}
          style={styles.fill}
        />
        <Button
          testID="book.range.unmark"
          variant="tonal"
          label={getTranslation('book.range.unmark')}
          isDisabled={isEmpty}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={range.unmark}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: spacing.md,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
});
