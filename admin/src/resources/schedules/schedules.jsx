import CalendarIcon from '@mui/icons-material/CalendarMonthOutlined';
import {
  BooleanInput,
  DataTable,
  DateInput,
  maxValue,
  minValue,
  NumberInput,
  required,
} from 'react-admin';

import BookInput from '../../components/BookInput';
import {InputRow, LimitedTextInput} from '../../components/inputs';
import {
  CreatePage,
  EditPage,
  EmptyList,
  FormToolbar,
  ListPage,
} from '../../components/ResourcePages';
import {formatDate} from '../../format';
import {getToday} from '../../scheduleDays';
import SchedulePreview from './SchedulePreview';
import SkipDatesInput from './SkipDatesInput';

const inputs = (
  <>
    <LimitedTextInput source="name_he" label="שם הלוח" maxLength={100} />
    <LimitedTextInput
      source="description_he"
      label="הסבר בשורה אחת"
      maxLength={300}
      isOptional
      multiline
    />
    <InputRow>
      <DateInput
        source="start_date"
        label="תאריך התחלה"
        validate={required()}
      />
      <NumberInput
        source="units_per_day"
        label="יחידות ביום"
        step={1}
        validate={[required(), minValue(1), maxValue(100)]}
      />
    </InputRow>
    <InputRow>
      <BooleanInput
        source="skips_shabbat"
        label="בלי שבתות"
        helperText={false}
      />
      <BooleanInput
        source="is_worldwide"
        label="לוח עולמי (מוצע ללומדים חדשים)"
        helperText={false}
      />
    </InputRow>
    <SkipDatesInput />
    <SchedulePreview />
  </>
);

export default {
  name: 'schedules',
  options: {label: 'לוחות לימוד'},
  icon: CalendarIcon,
  recordRepresentation: 'name_he',
  list: (
    <ListPage sort={{field: 'name_he', order: 'ASC'}}>
      <DataTable
        bulkActionButtons={false}
        empty={<EmptyList>הוסיפו לוח, והלומדים יוכלו להצטרף אליו.</EmptyList>}>
        <DataTable.Col source="name_he" label="שם" />
        <DataTable.Col source="book_title_he" label="ספר" disableSort />
        <DataTable.Col
          source="start_date"
          label="תאריך התחלה"
          render={(schedule) => formatDate(schedule.start_date)}
        />
        <DataTable.Col source="units_per_day" label="יחידות ביום" disableSort />
        <DataTable.Col
          label="בשבת"
          render={(schedule) =>
            schedule.skips_shabbat ? 'אין לימוד' : 'יש לימוד'
          }
        />
      </DataTable>
    </ListPage>
  ),
  create: (
    <CreatePage
      defaultValues={() => ({
        start_date: getToday(),
        units_per_day: 1,
        skip_dates: [],
      })}>
      <BookInput source="book_id" label="ספר" validate={required()} />
      {inputs}
    </CreatePage>
  ),
  edit: (
    <EditPage
      toolbar={
        <FormToolbar deleteWarning="הלוח ייעלם ממסך ״היום״ של מי שעוקב אחריו. ההתקדמות של הלומדים תישמר." />
      }>
      {inputs}
    </EditPage>
  ),
};
