import {Alert, Button} from '@mui/material';
import {useQuery} from '@tanstack/react-query';
import {Link} from 'react-router-dom';

import {formatWeekdayAndCivilDate} from '../../../../logic/dateFormat';
import {MAX_PAGE_SIZE, sendRequest} from '../../api/client';
import Panel from '../../components/Panel';
import SimpleTable from '../../components/SimpleTable';
import {
  getToday,
  isPublishedBy,
  listScheduleDays,
  PREVIEW_DAY_COUNT,
} from '../../scheduleDays';

const MAX_SEQ_FILTER_LENGTH = 500;

async function fetchMissingLessonsOfSchedule(schedule) {
  const days = listScheduleDays(
    schedule,
    schedule.unit_count,
    getToday(),
    PREVIEW_DAY_COUNT,
  );
  const seqs = days.flatMap((day) => day.seqs);
  if (seqs.length === 0) {
    return [];
  }
  const query = seqs.length > MAX_SEQ_FILTER_LENGTH ? {} : {seq: seqs};
  const leaves = await sendRequest('GET', '/admin/books/{id}/leaves', {
    params: {path: {id: schedule.book_id}, query},
  });
  const leavesBySeq = new Map(leaves.map((leaf) => [leaf.seq, leaf]));
  return days
    .flatMap((day) =>
      day.seqs.map((seq) => ({
        schedule,
        date: day.date,
        leaf: leavesBySeq.get(seq),
      })),
    )
    .filter(({leaf, date}) => leaf.is_visible && !isPublishedBy(leaf, date));
}

async function fetchMissingLessons() {
  const {items: schedules} = await sendRequest('GET', '/admin/schedules', {
    params: {query: {per_page: MAX_PAGE_SIZE}},
  });
  const lessons = await Promise.all(
    schedules.map(fetchMissingLessonsOfSchedule),
  );
  return lessons
    .flat()
    .sort((first, second) => first.date.localeCompare(second.date));
}

export default function MissingLessons() {
  const query = useQuery({
    queryKey: ['missingLessons'],
    queryFn: fetchMissingLessons,
  });
  const lessons = query.data ?? [];
  const uploadButton = lessons.length > 0 && (
    <Button component={Link} to="/upload" variant="contained">
      להעלאת קבצים
    </Button>
  );

  return (
    <Panel
      title={`שיעורים חסרים ב־30 הימים הקרובים${lessons.length > 0 ? ` · ${lessons.length}` : ''}`}
      action={uploadButton}
      query={query}>
      {lessons.length === 0 ? (
        <Alert>לכל הימים יש שיעור שפורסם או תוזמן.</Alert>
      ) : (
        <SimpleTable
          label="השיעורים החסרים"
          maxHeight={260}
          headers={['תאריך', 'לוח', 'יחידה']}
          rows={lessons.map(({date, schedule, leaf}) => [
            formatWeekdayAndCivilDate(date),
            schedule.name_he,
            leaf.path_he,
          ])}
        />
      )}
    </Panel>
  );
}
