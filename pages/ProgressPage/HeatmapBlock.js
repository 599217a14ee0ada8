import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import Touchable from '../../components/buttons/Touchable';
import {Caption} from '../../components/text/Text';
import {useTheme} from '../../components/theme';
import {formatHebrewDate, getHebrewDate} from '../../logic/dateFormat';
import {getTranslation} from '../../logic/localization/localization';
import {
  BLOCK_HEIGHT,
  BLOCK_WIDTH,
  COLUMN_COUNT,
  createCellPath,
  findDayAt,
  getDayColor,
} from './heatmapGeometry';

// A narrower month has no room for its name.
const MIN_LABEL_WEEK_COUNT = 3;

/** Joins the cells of each colour in one path, instead of a view for each day. */
function createPathsByColor(weeks) {
  const pathsByColor = new Map();
  weeks.forEach((week, weekIndex) =>
    week.forEach((day, weekday) => {
      const color = getDayColor(day);
      pathsByColor.set(
        color,
        (pathsByColor.get(color) ?? '') +
          createCellPath(day, weekIndex, weekday),
      );
    }),
  );
  return pathsByColor;
}

/** Returns the Hebrew months of `weeks`, each with the number of weeks that start in it. */
function listMonths(weeks) {
  const months = [];
  for (const [sunday] of weeks) {
    const {monthName} = getHebrewDate(sunday.date);
    if (months[months.length - 1]?.name !== monthName) {
      months.push({name: monthName, weekCount: 0});
    }
    months[months.length - 1].weekCount += 1;
  }
  return months;
}

/**
 * Half a year as one control, because its cells are smaller than a finger. A
 * touch selects the nearest day; a screen reader or keyboard selects the last.
 */
export default function HeatmapBlock({
  weeks,
  hasToday = false,
  onSelectDate,
  testID,
}) {
  const {colors} = useTheme();
  const widthRef = useRef(BLOCK_WIDTH);
  const touchedDayRef = useRef(null);
  const days = weeks.flat();
  const lastDay = days[days.length - 1];

  function recordTouch({nativeEvent}) {
    touchedDayRef.current =
      nativeEvent.locationX === undefined
        ? null
        : findDayAt(weeks, nativeEvent, widthRef.current);
  }

  function selectDay() {
    onSelectDate((touchedDayRef.current ?? lastDay).date);
    touchedDayRef.current = null;
  }

  return (
    <View>
      <Touchable
        testID={testID}
        aria-label={getTranslation('progress.heatmap.label', {
          first: formatHebrewDate(days[0].date),
          last: formatHebrewDate(lastDay.date),
          studiedCount: days.filter((day) => day.level > 0).length,
        })}
        onLayout={({nativeEvent}) => {
          widthRef.current = nativeEvent.layout.width;
        }}
        onPressIn={recordTouch}
        onPress={selectDay}>
        <View style={styles.grid}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${BLOCK_WIDTH} ${BLOCK_HEIGHT}`}>
            {[...createPathsByColor(weeks)].map(([color, path]) => (
              <Path
                key={color}
                testID={`${testID}.${color}`}
                d={path}
                fill={colors[color]}
                stroke={
                  color === 'accentContainer' ? colors.accentBright : 'none'
                }
                strokeOpacity={0.5}
                strokeWidth={0.6}
              />
            ))}
            {hasToday && (
              <Path
                d={createCellPath(
                  lastDay,
                  weeks.length - 1,
                  weeks[weeks.length - 1].length - 1,
                )}
                fill="none"
                stroke={colors.accent}
                strokeWidth={1.5}
              />
            )}
          </Svg>
        </View>
      </Touchable>
      <View aria-hidden style={styles.months}>
        {listMonths(weeks).map(({name, weekCount}) => (
          <View
            key={name}
            style={{width: `${(100 * weekCount) / COLUMN_COUNT}%`}}>
            {weekCount >= MIN_LABEL_WEEK_COUNT && (
              <Caption
                isCentered
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={styles.month}>
                {name}
              </Caption>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With no touch target inside it, touch locations are relative to the control.
  grid: {aspectRatio: BLOCK_WIDTH / BLOCK_HEIGHT, pointerEvents: 'none'},
  months: {flexDirection: 'row'},
  month: {fontSize: 12},
});
