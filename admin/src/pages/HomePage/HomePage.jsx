import {
  Box,
  Card,
  CardActionArea,
  Skeleton,
  Stack,
  Typography,
} from '@mui/material';
import {Title, useGetList} from 'react-admin';
import {Link} from 'react-router-dom';

import {
  formatHebrewDate,
  formatWeekdayAndCivilDate,
} from '../../../../logic/dateFormat';
import {formatNumber} from '../../../../logic/format';
import {lightColors} from '../../../../styles/tokens';
import {getListPath} from '../../format';
import {getToday} from '../../scheduleDays';
import {DonationsChart, UsageChart} from './charts';
import MissingLessons from './MissingLessons';

const COUNTERS = [
  {label: 'הקדשות חדשות', resource: 'dedications', filter: {is_new: true}},
  {
    label: 'בקשות הצטרפות',
    resource: 'join-requests',
    filter: {is_handled: false},
  },
  {label: 'טיוטות לפרסום', resource: 'lessons', filter: {status: 'draft'}},
  {
    label: 'קבלות שלא הופקו',
    resource: 'dedications',
    filter: {is_receipt_failed: true},
  },
  {
    label: 'חיובים לבדיקה',
    resource: 'dedications',
    filter: {has_payment_mismatch: true},
  },
];

function Counter({label, resource, filter}) {
  const {total, isPending, isError} = useGetList(resource, {
    filter,
    pagination: {page: 1, perPage: 1},
  });
  const attentionStyle = {
    bgcolor: lightColors.accentContainer,
    color: lightColors.accent,
  };

  return (
    <Card sx={total > 0 ? attentionStyle : undefined}>
      <CardActionArea
        component={Link}
        to={getListPath(resource, filter)}
        sx={{p: 2, height: '100%'}}>
        <Typography variant="h4" component="div">
          {isPending && <Skeleton width={40} />}
          {isError ? '—' : total !== undefined && formatNumber(total)}
        </Typography>
        <Typography sx={{fontWeight: 600}}>{label}</Typography>
      </CardActionArea>
    </Card>
  );
}

function createGridStyle(minColumnWidth) {
  return {
    display: 'grid',
    gap: 2,
    gridTemplateColumns: `repeat(auto-fit, minmax(${minColumnWidth}px, 1fr))`,
  };
}

export default function HomePage() {
  const today = getToday();

  return (
    <Stack spacing={2} sx={{mt: 2}}>
      <Title title="דף הבית" />
      <div>
        <Typography color="textSecondary">
          {formatWeekdayAndCivilDate(today)}
        </Typography>
        <Typography variant="h4" component="h2">
          {formatHebrewDate(today, {hasYear: true})}
        </Typography>
      </div>
      <Box sx={createGridStyle(150)}>
        {COUNTERS.map((counter) => (
          <Counter key={counter.label} {...counter} />
        ))}
      </Box>
      <MissingLessons />
      <Box sx={createGridStyle(360)}>
        <UsageChart />
        <DonationsChart />
      </Box>
    </Stack>
  );
}
