import {Alert, Stack} from '@mui/material';

import ShiftedDays from '../../components/ShiftedDays';
import {getToday, listShiftedDays} from '../../scheduleDays';

/** `preview` is `{change, schedules}`: a dry run's result and the book's schedules. */
export default function TreeChangeSummary({preview: {change, schedules}}) {
  const shifts = schedules.map((schedule) => ({
    schedule,
    days: listShiftedDays(
      {schedule, leaves: change.leaves_before},
      {schedule, leaves: change.leaves_after},
      getToday(),
    ),
  }));
  const sentences = [
    change.created_count > 0 &&
      `יחידות וחטיבות שיתווספו: ${change.created_count}.`,
    change.deleted_count > 0 &&
      `יחידות וחטיבות שיימחקו לצמיתות: ${change.deleted_count}.`,
    change.created_count + change.deleted_count === 0 &&
      'כל היחידות כבר קיימות בספר.',
    shifts.every((shift) => shift.days.length === 0) &&
      'לוחות הלימוד לא ישתנו בשנה הקרובה.',
  ];

  return (
    <Stack spacing={2}>
      <Alert severity="info">{sentences.filter(Boolean).join(' ')}</Alert>
      {shifts.map(({schedule, days}) => (
        <ShiftedDays
          key={schedule.id}
          scheduleName={schedule.name_he}
          days={days}
        />
      ))}
    </Stack>
  );
}
