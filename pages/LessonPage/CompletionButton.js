import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import ListRow from '../../components/layout/ListRow';
import MarkDateSheet from '../../components/popups/MarkDateSheet';
import Sheet from '../../components/popups/Sheet';
import {useTheme} from '../../components/theme';
import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {useCore, useStore} from '../../data/store/context';
import {formatRelativeDate} from '../../logic/dateFormat';
import {getTranslation} from '../../logic/localization/localization';
import {radii, spacing} from '../../styles/tokens';

/** Marks the unit, now or with a date. Once completed, it offers a review and unmarking. */
export default function CompletionButton({unit, style}) {
  const {colors} = useTheme();
  const {completions} = useCore();
  const [sheetName, setSheetName] = useState(null);
  const today = useStore((state) => state.device.localDate);
  const unitCompletions =
    useStore((state) => selectCompletionsByUnitKey(state).get(unit.key)) ?? [];

  const count = unitCompletions.length;
  const isCompleted = count > 0;
  const label = isCompleted
    ? getTranslation('lesson.completion.learned', {count})
    : getTranslation('lesson.completion.mark');
  const lastDate = unitCompletions
    .map((completion) => completion.study_date)
    .filter(Boolean)
    .sort()
    .pop();
  const variant = isCompleted ? 'accent' : 'tonal';
  const background = isCompleted ? 'accentContainer' : 'surfaceVariant';
  const closeSheet = () => setSheetName(null);

  function markUnit() {
    closeSheet();
    completions.mark(unit.key);
  }

  function unmarkUnit() {
    closeSheet();
    completions.unmark(unit.key);
  }

  return (
    <View style={[styles.group, {backgroundColor: colors[background]}, style]}>
      <Button
        testID="lesson.mark"
        variant={variant}
        icon={isCompleted ? 'check-circle' : 'check-circle-outline'}
        label={label}
        onPress={isCompleted ? () => setSheetName('completion') : markUnit}
        maxFontSizeMultiplier={1.5}
        style={styles.mark}
      />
      <View style={[styles.separator, {backgroundColor: colors.surface}]} />
      <IconButton
        testID="lesson.markWithDate"
        icon="calendar-check-outline"
        iconSize={22}
        variant={variant}
        isSquare
        label={getTranslation('lesson.completion.markWithDate')}
        onPress={() => setSheetName('date')}
      />
      <MarkDateSheet
        unitKey={unit.key}
        isVisible={sheetName === 'date'}
        onClose={closeSheet}
      />
      <Sheet
        testID="lesson.completionSheet"
        isList
        title={`${unit.title} · ${label}`}
        subtitle={
          lastDate &&
          getTranslation('lesson.completion.lastDate', {
            date: formatRelativeDate(lastDate, today),
          })
        }
        isVisible={sheetName === 'completion'}
        onClose={closeSheet}>
        <ListRow
          testID="lesson.markReview"
          icon="repeat"
          title={getTranslation('lesson.completion.markReview')}
          subtitle={getTranslation('lesson.completion.markReviewHint')}
          hasChevron={false}
          onPress={markUnit}
        />
        <ListRow
          testID="lesson.unmark"
          icon="close-circle-outline"
          title={getTranslation('lesson.completion.unmark', {count})}
          hasChevron={false}
          onPress={unmarkUnit}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
  },
  mark: {flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs},
  separator: {width: 1, alignSelf: 'stretch'},
});
