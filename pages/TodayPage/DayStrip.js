import {convertNumberToHebrew} from 'jewish-date';
import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import {Caption, NameText} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import {addDays, getWeekday} from '../../logic/calendar';
import {
  formatHebrewDate,
  formatRelativeDate,
  getHebrewDate,
  getShortWeekdayName,
} from '../../logic/dateFormat';
import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';

// The strip is centred on the selected day, so selecting an edge reveals further days.
const RELATIVE_OFFSETS = [-2, -1, 0, 1, 2];

export default function DayStrip({today, dayOffset, onSelect}) {
  const styles = useThemedStyles(createStyles);

  return (
    <View
      role="radiogroup"
      aria-label={getTranslation('today.days.toggle')}
      style={styles.strip}>
      {RELATIVE_OFFSETS.map((relativeOffset) => {
        const offset = dayOffset + relativeOffset;
        const date = addDays(today, offset);
        const isSelected = relativeOffset === 0;
        const todayColor = offset === 0 ? 'accent' : undefined;
        const color = isSelected ? 'onPrimary' : todayColor;
        return (
          <Touchable
            key={date}
            testID={`today.days.${date}`}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatRelativeDate(date, today)}, ${formatHebrewDate(date)}`}
            onPress={() => onSelect(offset)}
            style={[
              styles.day,
              offset === 0 && styles.today,
              isSelected && styles.selected,
            ]}>
            <Caption
              isCentered
              maxFontSizeMultiplier={1.3}
              color={color ?? 'textSecondary'}>
              {offset === 0
                ? getTranslation('dates.today')
                : getShortWeekdayName(getWeekday(date))}
            </Caption>
            <NameText isCentered maxFontSizeMultiplier={1.3} color={color}>
              {convertNumberToHebrew(getHebrewDate(date).day)}
            </NameText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    strip: {flexDirection: 'row', gap: spacing.sm},
    day: {
      flex: 1,
      paddingVertical: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    today: {backgroundColor: colors.accentContainer},
    selected: {backgroundColor: colors.primary},
  });
