import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Card from '../../components/layout/Card';
import {Caption} from '../../components/text/Text';
import {useTheme} from '../../components/theme';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import HeatmapBlock from './HeatmapBlock';
import {COLUMN_COUNT, LEVEL_COLORS} from './heatmapGeometry';

function Heatmap({weeks, onSelectDate}) {
  const {colors} = useTheme();
  const holyDayStyle = {
    backgroundColor: colors.accentContainer,
    borderColor: colors.accentBright,
  };

  return (
    <Card testID="progress.heatmap" style={styles.card}>
      <HeatmapBlock
        testID="progress.heatmap.earlier"
        weeks={weeks.slice(0, COLUMN_COUNT)}
        onSelectDate={onSelectDate}
      />
      <HeatmapBlock
        testID="progress.heatmap.recent"
        weeks={weeks.slice(COLUMN_COUNT)}
        hasToday
        onSelectDate={onSelectDate}
      />
      <View aria-hidden style={styles.legend}>
        <View style={styles.legendGroup}>
          <View style={[styles.swatch, styles.holyDay, holyDayStyle]} />
          <Caption style={styles.legendText}>
            {getTranslation('progress.heatmap.holyDay')}
          </Caption>
        </View>
        <View style={styles.legendGroup}>
          <Caption style={styles.legendText}>
            {getTranslation('progress.heatmap.less')}
          </Caption>
          {LEVEL_COLORS.map((color) => (
            <View
              key={color}
              style={[styles.swatch, {backgroundColor: colors[color]}]}
            />
          ))}
          <Caption style={styles.legendText}>
            {getTranslation('progress.heatmap.more')}
          </Caption>
        </View>
      </View>
    </Card>
  );
}

export default memo(Heatmap);

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingBottom: spacing.md},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  legendGroup: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  legendText: {fontSize: 12},
  swatch: {width: 10, height: 10, borderRadius: 2.5},
  holyDay: {borderWidth: 0.5, borderRadius: 5},
});
