import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import BookCover from '../../components/BookCover';
import ErrorState from '../../components/ErrorState';
import ListRow from '../../components/layout/ListRow';
import Sheet from '../../components/popups/Sheet';
import Skeleton from '../../components/Skeleton';
import {BodyText} from '../../components/text/Text';
import {useCatalogLoad} from '../../components/useCatalogLoad';
import {useOpenPage} from '../../components/useOpenPage';
import {selectBook, selectUnit} from '../../data/catalog/selectors';
import {selectCompletionsByDate} from '../../data/completions/selectors';
import {useCore, useStore} from '../../data/store/context';
import {
  formatHebrewDate,
  formatWeekdayAndCivilDate,
} from '../../logic/dateFormat';
import {getTranslation} from '../../logic/localization/localization';
import {getBookKey} from '../../logic/units';
import {radii, spacing} from '../../styles/tokens';
import WeekPicker from './WeekPicker';

const NO_COMPLETIONS = [];
// Fits three units, so that the week's buttons seldom move between days.
const UNITS_MIN_HEIGHT = 210;

/** What was learned on `date`, with controls that reach every day of `weeks`. */
export default function DaySheet({weeks, date, onSelectDate, onClose}) {
  const completions =
    useStore(selectCompletionsByDate).get(date) ?? NO_COMPLETIONS;
  const day = weeks.flat().find((candidate) => candidate.date === date);

  return (
    <Sheet
      testID="progress.day"
      isVisible
      isList
      title={formatHebrewDate(date, {hasYear: true})}
      subtitle={formatWeekdayAndCivilDate(date)}
      onClose={onClose}>
      <View style={styles.body}>
        <WeekPicker weeks={weeks} date={date} onSelectDate={onSelectDate} />
        <View style={styles.units}>
          {completions.length > 0 ? (
            <DayUnits key={date} completions={completions} onClose={onClose} />
          ) : (
            <BodyText color="textSecondary" isCentered style={styles.empty}>
              {getTranslation('progress.day.noStudy')}
              {day?.isHolyDay &&
                `\n${getTranslation('progress.day.holyDayNote')}`}
            </BodyText>
          )}
        </View>
      </View>
    </Sheet>
  );
}

function DayUnits({completions, onClose}) {
  const {catalog} = useCore();
  const {value, error, retry} = useCatalogLoad(
    useCallback(
      () =>
        Promise.all(
          completions.map((completion) => catalog.getUnit(completion.unit_key)),
        ),
      [catalog, completions],
    ),
  );

  if (error) {
    return <ErrorState error={error} onRetry={retry} />;
  }
  return completions.map(({id, unit_key: unitKey}) => (
    <UnitRow
      key={id}
      unitKey={unitKey}
      isLoaded={value !== undefined}
      onClose={onClose}
    />
  ));
}

function UnitRow({unitKey, isLoaded, onClose}) {
  const openPage = useOpenPage();
  const bookKey = getBookKey(unitKey);
  const unit = useStore((state) => selectUnit(state, unitKey));
  const book = useStore((state) => selectBook(state, bookKey));

  function openLesson() {
    onClose();
    openPage('Lesson', {unitKey});
  }

  if (!unit && !isLoaded) {
    return (
      <View style={styles.skeleton}>
        <Skeleton height={52} radius={radii.control} />
      </View>
    );
  }
  return (
    <ListRow
      testID={`progress.day.unit.${unitKey}`}
      isName
      title={unit?.title ?? getTranslation('progress.day.removedUnit')}
      subtitle={book?.title_he}
      startElement={<BookCover bookKey={bookKey} width={32} />}
      onPress={unit ? openLesson : undefined}
    />
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.sm},
  units: {minHeight: UNITS_MIN_HEIGHT},
  empty: {padding: spacing.xl, paddingTop: 2 * spacing.xxl},
  skeleton: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
});
