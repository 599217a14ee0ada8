import {selectUnit} from '../../data/catalog/selectors';
import {useCore, useStore} from '../../data/store/context';
import {getMarkableDates} from '../../logic/completions';
import {formatHebrewDate, formatRelativeDate} from '../../logic/dateFormat';
import {getTranslation} from '../../logic/localization/localization';
import ListRow from '../layout/ListRow';
import {Caption} from '../text/Text';
import Sheet from './Sheet';

/** Marks a unit with a study date from today to a week ago. */
export default function MarkDateSheet({isVisible, ...sheetProps}) {
  return isVisible ? <OpenMarkDateSheet {...sheetProps} /> : null;
}

function OpenMarkDateSheet({unitKey, onClose}) {
  const {completions} = useCore();
  const unit = useStore((state) => selectUnit(state, unitKey));
  const today = useStore((state) => state.device.localDate);

  function markOnDate(studyDate) {
    completions.mark(unitKey, {studyDate});
    onClose();
  }

  return (
    <Sheet
      isVisible
      isList
      testID="markDate.sheet"
      title={getTranslation('tracks.markDate.title')}
      subtitle={unit?.title}
      onClose={onClose}>
      {getMarkableDates(today).map((date) => {
        const day = formatRelativeDate(date, today);
        const hebrewDate = formatHebrewDate(date);
        return (
          <ListRow
            key={date}
            testID={`markDate.${date}`}
            icon={date === today ? 'calendar-today' : 'calendar-blank-outline'}
            title={day}
            detailElement={<Caption>{hebrewDate}</Caption>}
            hasChevron={false}
            aria-label={getTranslation('tracks.markDate.optionLabel', {
              day,
              date: hebrewDate,
            })}
            onPress={() => markOnDate(date)}
          />
        );
      })}
    </Sheet>
  );
}
