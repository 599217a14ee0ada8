import {Alert, Skeleton, Stack, Typography} from '@mui/material';
import {useRecordContext} from 'react-admin';
import {useWatch} from 'react-hook-form';

import {
  formatHebrewDate,
  formatWeekdayAndCivilDate,
} from '../../../../logic/dateFormat';
import {useApiQuery} from '../../api/hooks';
import ShiftedDays from '../../components/ShiftedDays';
import SimpleTable from '../../components/SimpleTable';
import StatusChip from '../../components/StatusChip';
import {
  formatLeaves,
  getToday,
  isPublishedBy,
  listScheduleDays,
  listShiftedDays,
  PREVIEW_DAY_COUNT,
} from '../../scheduleDays';

function createDayRow({date, seqs}, leaves) {
  const dayLeaves = seqs.map((seq) => leaves[seq]);
  const isLessonMissing = dayLeaves.some(
    (leaf) => leaf.is_visible && !isPublishedBy(leaf, date),
  );
  return [
    formatWeekdayAndCivilDate(date),
    formatHebrewDate(date),
    formatLeaves(dayLeaves),
    isLessonMissing ? (
      <StatusChip label="חסרה" tone="warning" />
    ) : (
      dayLeaves.some((leaf) => leaf.is_visible) && (
        <StatusChip label="מוכנה" tone="positive" />
      )
    ),
  ];
}

/** The coming days of the schedule as it stands in the form, and how saving would shift it. */
export default function SchedulePreview() {
  const savedSchedule = useRecordContext();
  const schedule = useWatch();
  const isComputable =
    Boolean(schedule.book_id && schedule.start_date) &&
    Number.isInteger(schedule.units_per_day) &&
    schedule.units_per_day > 0;
  const {data: leaves, error} = useApiQuery(
    '/admin/books/{id}/leaves',
    {path: {id: schedule.book_id}},
    {enabled: isComputable},
  );

  if (!isComputable) {
    return null;
  }
  if (!leaves) {
    return error ? (
      <Alert severity="error">{error.message}</Alert>
    ) : (
      <Skeleton variant="rounded" width="100%" height={240} />
    );
  }
  const today = getToday();
  const firstDate = schedule.start_date > today ? schedule.start_date : today;
  const days = listScheduleDays(
    schedule,
    leaves.length,
    firstDate,
    PREVIEW_DAY_COUNT,
  );

  return (
    <Stack spacing={1.5} sx={{width: '100%', mt: 1}}>
      {savedSchedule?.id && (
        <ShiftedDays
          scheduleName={savedSchedule.name_he}
          days={listShiftedDays(
            {schedule: savedSchedule, leaves},
            {schedule, leaves},
            today,
          )}
        />
      )}
      <Typography variant="h6" component="h2">
        30 הימים הקרובים
      </Typography>
      <SimpleTable
        label="30 הימים הקרובים"
        maxHeight={360}
        headers={['יום', 'תאריך עברי', 'הלימוד', 'הקלטה']}
        rows={days.map((day) => createDayRow(day, leaves))}
      />
    </Stack>
  );
}
