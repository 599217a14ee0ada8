import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../styles/tokens';
import Card from './Card';

/**
 * One row of a card that spans several rows of a virtualized list. Each row
 * draws a card taller than itself and clips it, so the shadow is continuous.
 */
export default function CardSegment({isStart, isEnd, children}) {
  return (
    <View style={[styles.clip, isStart && styles.start, isEnd && styles.end]}>
      <Card
        isList
        style={[!isStart && styles.openStart, !isEnd && styles.openEnd]}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden', paddingHorizontal: spacing.lg},
  start: {paddingTop: spacing.xs},
  end: {paddingBottom: spacing.sm},
  openStart: {marginTop: -radii.sheet, paddingTop: radii.sheet},
  openEnd: {marginBottom: -radii.sheet, paddingBottom: radii.sheet},
});
