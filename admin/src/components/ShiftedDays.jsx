import {Alert, Stack} from '@mui/material';

import {formatDate} from '../format';
import {formatLeaves} from '../scheduleDays';
import SimpleTable from './SimpleTable';

/** Warns that a change moves a schedule. `days` comes from `listShiftedDays`. */
export default function ShiftedDays({scheduleName, days}) {
  if (days.length === 0) {
    return null;
  }

  return (
    <Stack spacing={1} sx={{width: '100%'}}>
      <Alert severity="warning">{`השינוי מזיז את הלוח ״${scheduleName}״ לכל הלומדים. תאריכים שישתנו בשנה הקרובה: ${days.length}.`}</Alert>
      <SimpleTable
        label={`התאריכים שישתנו בלוח ${scheduleName}`}
        maxHeight={240}
        headers={['תאריך', 'לפני השינוי', 'אחרי השינוי']}
        rows={days.map((day) => [
          formatDate(day.date),
          formatLeaves(day.leavesBefore),
          formatLeaves(day.leavesAfter),
        ])}
      />
    </Stack>
  );
}
