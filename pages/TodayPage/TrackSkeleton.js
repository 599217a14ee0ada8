import {StyleSheet, View} from 'react-native';

import Card from '../../components/layout/Card';
import Skeleton from '../../components/Skeleton';
import {radii, spacing} from '../../styles/tokens';

export default function TrackSkeleton({isFeatured = false}) {
  return (
    <Card testID="today.skeleton" style={styles.card}>
      <View style={[styles.summary, isFeatured && styles.featuredSummary]}>
        <Skeleton
          width={isFeatured ? 58 : 44}
          height={isFeatured ? 78 : 58}
          radius={spacing.xs}
        />
        <View style={styles.lines}>
          <Skeleton width="45%" height={12} />
          <Skeleton
            width="70%"
            height={isFeatured ? 28 : 18}
            radius={spacing.sm}
          />
          <Skeleton width="25%" height={12} />
        </View>
      </View>
      {isFeatured && <Skeleton height={48} radius={radii.control} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg},
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  featuredSummary: {flexDirection: 'row-reverse'},
  lines: {flex: 1, gap: spacing.sm},
});
