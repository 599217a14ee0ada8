import Sheet from '../../components/popups/Sheet';
import {useOpenPage} from '../../components/useOpenPage';
import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {useCore, useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import ActionRows from './ActionRows';

const createAction = (name, icon, run) => ({
  name,
  icon,
  title: getTranslation(`book.unitActions.${name}`),
  run,
});

export default function UnitActionsSheet({unit, content, onClose}) {
  const {completions} = useCore();
  const openPage = useOpenPage();
  const count = useStore(
    (state) => selectCompletionsByUnitKey(state).get(unit.key)?.length ?? 0,
  );
  const markUnit = () => completions.mark(unit.key);

  const actions = [
    createAction('open', 'book-open-variant', () =>
      openPage('Lesson', {unitKey: unit.key}),
    ),
    count === 0
      ? createAction('mark', 'check-circle-outline', markUnit)
      : createAction('review', 'repeat', markUnit),
    createAction('markDate', 'calendar-check-outline', () =>
      content.setSheet({type: 'markDate', unit}),
    ),
    count > 0 &&
      createAction('unmark', 'close-circle-outline', () =>
        completions.unmark(unit.key),
      ),
    createAction('selectRange', 'select-drag', () =>
      content.range.start(unit.seq),
    ),
    createAction('startTrack', 'flag-outline', () =>
      content.setSheet({type: 'follow', unit}),
    ),
  ];

  return (
    <Sheet
      testID="book.unitSheet"
      isVisible
      isList
      title={unit.title}
      subtitle={getTranslation('book.unitActions.completionCount', {count})}
      onClose={onClose}>
      <ActionRows actions={actions} onClose={onClose} />
    </Sheet>
  );
}
