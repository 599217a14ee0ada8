import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import TextField from '../../components/inputs/TextField';
import Notice from '../../components/Notice';
import ConfirmDialog from '../../components/popups/ConfirmDialog';
import Skeleton from '../../components/Skeleton';

const {announceForAccessibility} = AccessibilityInfo;

test.each([
  ['a field', <TextField label="שם" error="שגיאה" />],
  ['a notice', <Notice isError message="שגיאה" />],
  ['a dialog', <ConfirmDialog isVisible title="מחיקה" error="שגיאה" />],
])('the error of %s is announced', (_, element) => {
  render(element);

  expect(announceForAccessibility.mock.calls).toEqual([['שגיאה']]);
});

test('typing does not repeat an unchanged error', () => {
  render(<TextField label="שם" value="" error="שגיאה" />);

  screen.rerender(<TextField label="שם" value="א" error="שגיאה" />);

  expect(announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('a screen reader can reach a skeleton', () => {
  render(<Skeleton height={48} />);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});
