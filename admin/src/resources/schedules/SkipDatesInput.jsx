import {Button, Chip, Stack, TextField} from '@mui/material';
import {useState} from 'react';
import {useInput} from 'react-admin';

import {formatDate} from '../../format';
import {getToday} from '../../scheduleDays';

/** Edits the coming skip dates. Past ones stay stored, since they set today's unit. */
export default function SkipDatesInput() {
  const {field} = useInput({source: 'skip_dates'});
  const [newDate, setNewDate] = useState('');
  const dates = field.value || [];

  function addDate() {
    field.onChange([...new Set([...dates, newDate])].sort());
    setNewDate('');
  }

  return (
    <Stack spacing={1} sx={{width: '100%', mb: 2}}>
      <Stack direction="row" spacing={2} useFlexGap sx={{alignItems: 'center'}}>
        <TextField
          type="date"
          label="יום ללא לימוד"
          value={newDate}
          onChange={(event) => setNewDate(event.target.value)}
          slotProps={{inputLabel: {shrink: true}, htmlInput: {min: getToday()}}}
          sx={{maxWidth: 220}}
        />
        <Button disabled={newDate < getToday()} onClick={addDate}>
          הוספת היום
        </Button>
      </Stack>
      <Stack direction="row" useFlexGap sx={{gap: 0.5, flexWrap: 'wrap'}}>
        {dates
          .filter((date) => date >= getToday())
          .map((date) => (
            <Chip
              key={date}
              size="small"
              label={formatDate(date)}
              onDelete={() =>
                field.onChange(dates.filter((other) => other !== date))
              }
            />
          ))}
      </Stack>
    </Stack>
  );
}
