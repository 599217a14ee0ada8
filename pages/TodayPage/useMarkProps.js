import {useContext} from 'react';

import {useCore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {MarkDateContext} from './markDateContext';

/** Props of a "mark as learned" checkbox. A long press, or a press on a past day, asks for the study date. */
export function useMarkProps(unit, isCompleted) {
  const {completions} = useCore();
  const {openMarkDateSheet, isPastDay} = useContext(MarkDateContext);
  const askForDate = () => openMarkDateSheet(unit.key);

  function toggleMark() {
    if (isCompleted) {
      completions.unmark(unit.key, {isDatedOnly: true});
    } else if (isPastDay) {
      askForDate();
    } else {
      completions.mark(unit.key);
    }
  }

  return {
    role: 'checkbox',
    'aria-checked': isCompleted,
    'aria-label': getTranslation('today.unit.markLabel', {unit: unit.title}),
    onPress: toggleMark,
    onLongPress: askForDate,
    accessibilityActions: [
      {name: 'markWithDate', label: getTranslation('today.unit.markWithDate')},
    ],
    onAccessibilityAction: askForDate,
  };
}
