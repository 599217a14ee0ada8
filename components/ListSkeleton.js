import {StyleSheet, View} from 'react-native';

import {getTranslation} from '../logic/localization/localization';
import {spacing} from '../styles/tokens';
import Card from './layout/Card';
import Divider from './layout/Divider';
import Skeleton from './Skeleton';

/** A card of rows that are loading. It is one accessibility element. */
export default function ListSkeleton({rowCount, hasCovers = false}) {
  return (
    <Card
      isList
      accessible
      role="progressbar"
      aria-label={getTranslation('common.loading')}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} aria-hidden>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            {hasCovers && (
              <Skeleton width={44} height={54} radius={spacing.xs} />
            )}
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '55%' : '40%'} height={18} />
              <Skeleton width="70%" height={12} />
            </View>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: {flex: 1, gap: spacing.sm, paddingVertical: spacing.xs},
});
