import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import IconButton from '../../components/buttons/IconButton';
import SectionTitle from '../../components/layout/SectionTitle';
import {Caption} from '../../components/text/Text';
import {selectProgressByBranchKey} from '../../data/achievements/selectors';
import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {formatFraction} from '../../logic/progressText';
import {spacing} from '../../styles/tokens';

/** With `earlierLabel`, the row also has the control that shows omitted branches. */
export default function SectionRow({
  section,
  earlierLabel,
  onShowEarlier,
  onShowActions,
}) {
  const {order, path, parent} = section;
  const progress = useStore(selectProgressByBranchKey).get(parent?.key);
  const title = order
    ? getTranslation(`book.orders.${order}`)
    : path?.join(' · ');

  if (!title && !earlierLabel) {
    return <View />;
  }
  return (
    <View style={styles.row}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      {earlierLabel && (
        <Chip
          testID="book.earlier"
          variant="text"
          icon="unfold-more-horizontal"
          label={earlierLabel}
          maxFontSizeMultiplier={1.3}
          onPress={onShowEarlier}
        />
      )}
      {!earlierLabel && progress?.completedCount > 0 && (
        <Caption>
          {formatFraction(progress.completedCount, progress.unitCount)}
        </Caption>
      )}
      {parent && (
        <IconButton
          testID={`book.options.${parent.key}`}
          icon="dots-vertical"
          iconSize={20}
          color="textSecondary"
          label={getTranslation('book.options', {name: parent.label_he})}
          onPress={() => onShowActions(parent)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  title: {flex: 1, marginTop: 0},
});
