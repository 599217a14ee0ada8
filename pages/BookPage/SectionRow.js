import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import SectionTitle from '../../components/layout/SectionTitle';
import {Caption} from '../../components/text/Text';
import {selectProgressByBranchKey} from '../../data/achievements/selectors';
import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {formatFraction} from '../../logic/progressText';
import {spacing} from '../../styles/tokens';

export default function SectionRow({section, onShowActions}) {
  const {order, path, parent} = section;
  const progress = useStore(selectProgressByBranchKey).get(parent?.key);
  const title = order
    ? getTranslation(`book.orders.${order}`)
    : path?.join(' · ');

  if (!title) {
    return <View />;
  }
  return (
    <View style={styles.row}>
      <SectionTitle style={styles.title}>{title}</SectionTitle>
      {progress?.completedCount > 0 && (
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
    paddingStart: spacing.lg,
    paddingEnd: spacing.lg,
  },
  title: {flex: 1, marginTop: 0},
});
