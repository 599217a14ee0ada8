import {MenuItem, TextField, Typography} from '@mui/material';
import {BarChart} from '@mui/x-charts/BarChart';
import {useState} from 'react';

import {formatNumber} from '../../../../logic/format';
import {lightColors} from '../../../../styles/tokens';
import {useApiQuery} from '../../api/hooks';
import Panel from '../../components/Panel';
import {formatShekels} from '../../format';

const LAST_30_DAYS = {query: {days: 30}};
const EVENT_LABELS = {
  app_open: 'פתיחות האפליקציה',
  lesson_play: 'השמעות',
  lesson_complete: 'שיעורים שנלמדו',
  track_follow: 'הצטרפויות למסלול',
  search: 'חיפושים',
  download: 'הורדות',
  share: 'שיתופים',
  reminder_on: 'הפעלות תזכורת',
  donation_start: 'התחלות תרומה',
  join_request: 'בקשות הצטרפות',
};

function formatDayAndMonth(date) {
  const [, month, day] = date.split('-').map(Number);
  return `${day}.${month}`;
}

function DailyChart({days = [], getValue, formatValue, label, color}) {
  const values = days.map(getValue);
  const total = values.reduce((sum, value) => sum + value, 0);

  return (
    <>
      <Typography color="textSecondary">{`${formatValue(total)} ב־30 הימים האחרונים`}</Typography>
      <div dir="ltr" role="img" aria-label={`תרשים יומי: ${label}`}>
        <BarChart
          height={200}
          hideLegend
          disableKeyboardNavigation
          borderRadius={3}
          grid={{horizontal: true}}
          margin={{left: 0, right: 8, top: 8, bottom: 0}}
          xAxis={[
            {
              data: days.map((day) => day.date),
              valueFormatter: formatDayAndMonth,
              tickLabelMinGap: 16,
              disableTicks: true,
            },
          ]}
          yAxis={[
            {
              tickMinStep: 1,
              min: 0,
              max: total === 0 ? 4 : undefined,
              disableLine: true,
              disableTicks: true,
            },
          ]}
          series={[{data: values, label, color, valueFormatter: formatValue}]}
        />
      </div>
    </>
  );
}

export function UsageChart() {
  const [eventName, setEventName] = useState('lesson_play');
  const query = useApiQuery('/admin/analytics', LAST_30_DAYS);
  const eventSelect = (
    <TextField
      select
      label="מדד"
      margin="none"
      value={eventName}
      onChange={(event) => setEventName(event.target.value)}
      sx={{width: 200}}>
      {Object.entries(EVENT_LABELS).map(([name, label]) => (
        <MenuItem key={name} value={name}>
          {label}
        </MenuItem>
      ))}
    </TextField>
  );

  return (
    <Panel title="שימוש באפליקציה" action={eventSelect} query={query}>
      <DailyChart
        days={query.data}
        getValue={(day) => day.counts[eventName]}
        formatValue={formatNumber}
        label={EVENT_LABELS[eventName]}
        color={lightColors.primary}
      />
    </Panel>
  );
}

export function DonationsChart() {
  const query = useApiQuery('/admin/dedications/daily-totals', LAST_30_DAYS);

  return (
    <Panel title="תרומות" query={query}>
      <DailyChart
        days={query.data}
        getValue={(day) => day.total_ils}
        formatValue={formatShekels}
        label="תרומות"
        color={lightColors.accent}
      />
    </Panel>
  );
}
