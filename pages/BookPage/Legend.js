import {StyleSheet, View} from 'react-native';

import Divider from '../../components/layout/Divider';
import {Caption} from '../../components/text/Text';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import LeafCell from './LeafCell';

const STATE_NAMES = ['isCompleted', 'isPartial', 'isToday', 'isDownloaded'];

export default function Legend() {
  return (
    <>
      <Divider style={styles.divider} />
      <View aria-hidden style={styles.legend}>
        {STATE_NAMES.map((name) => (
          <View key={name} style={styles.entry}>
            <View style={styles.cell}>
              <LeafCell
                text={getTranslation('book.legendCell')}
                leafState={{[name]: true}}
              />
            </View>
            <Caption isCentered>
              {getTranslation(`book.states.${name}`)}
            </Caption>
          </View>
        ))}
      </View>
      <Caption isCentered style={styles.hint}>
        {getTranslation('book.longPressHint')}
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  divider: {marginVertical: spacing.sm},
  legend: {flexDirection: 'row', gap: spacing.xs, padding: spacing.sm},
  entry: {flex: 1, alignItems: 'center', gap: spacing.xs},
  cell: {width: 48, flexDirection: 'row'},
  hint: {paddingHorizontal: spacing.lg},
});
