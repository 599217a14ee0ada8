import PlaceIcon from '@mui/icons-material/PlaceOutlined';
import UploadFileIcon from '@mui/icons-material/UploadFile';
import {Alert, Typography} from '@mui/material';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {
  Button,
  CreateButton,
  DataTable,
  maxValue,
  minValue,
  NumberInput,
  required,
  SelectInput,
  TextInput,
  TopToolbar,
  useRefresh,
} from 'react-admin';

import {DAYS_PER_WEEK} from '../../../logic/calendar';
import {getWeekdayName} from '../../../logic/dateFormat';
import {sendCsvFile} from '../api/client';
import CsvImportDialog from '../components/CsvImportDialog';
import {InputRow, LimitedTextInput} from '../components/inputs';
import {
  CreatePage,
  EditPage,
  EmptyList,
  ListPage,
  SEARCH_FILTER,
} from '../components/ResourcePages';
import SimpleTable from '../components/SimpleTable';

const WEEKDAY_CHOICES = Array.from({length: DAYS_PER_WEEK}, (_, weekday) => ({
  id: weekday,
  name: getWeekdayName(weekday),
}));
const CSV_HEADERS = [
  'שם השיעור',
  'עיר',
  'מקום',
  'קו רוחב',
  'קו אורך',
  'יום',
  'שעה',
  'פרטי קשר',
];
const CSV_EXAMPLE_ROW = [
  'הדף היומי',
  'ירושלים',
  'בית הכנסת המרכזי',
  '31.778',
  '35.218',
  'ראשון',
  '20:30',
  'בקומת הכניסה',
];

function ImportDialog({onClose}) {
  const refresh = useRefresh();
  const upload = useMutation({
    mutationFn: (file) => sendCsvFile('/admin/classes/import', file),
    onSuccess: () => refresh(),
  });

  return (
    <CsvImportDialog
      title="ייבוא שיעורים מקובץ"
      upload={upload}
      onClose={onClose}>
      <Typography>
        שמרו את הגיליון בתבנית CSV UTF-8, עם העמודות האלה. ״מקום״ ו״פרטי קשר״ הן
        עמודות רשות. שיעור שכבר קיים יעודכן.
      </Typography>
      <SimpleTable
        label="דוגמה לקובץ"
        headers={CSV_HEADERS}
        rows={[CSV_EXAMPLE_ROW]}
      />
      {upload.isSuccess && (
        <Alert>{`הייבוא הושלם. נוספו: ${upload.data.created_count}. עודכנו: ${upload.data.updated_count}.`}</Alert>
      )}
    </CsvImportDialog>
  );
}

function ListActions() {
  const [isImportOpen, setIsImportOpen] = useState(false);

  return (
    <TopToolbar>
      <CreateButton />
      <Button label="ייבוא מקובץ" onClick={() => setIsImportOpen(true)}>
        <UploadFileIcon />
      </Button>
      {isImportOpen && <ImportDialog onClose={() => setIsImportOpen(false)} />}
    </TopToolbar>
  );
}

const inputs = (
  <>
    <LimitedTextInput source="title_he" label="שם השיעור" maxLength={100} />
    <InputRow>
      <LimitedTextInput source="city_he" label="עיר" maxLength={50} />
      <LimitedTextInput
        source="venue_he"
        label="מקום"
        maxLength={100}
        isOptional
      />
    </InputRow>
    <InputRow>
      <SelectInput
        source="weekday"
        label="יום"
        choices={WEEKDAY_CHOICES}
        validate={required()}
      />
      <TextInput
        source="time"
        label="שעה (שעון ישראל)"
        type="time"
        validate={required()}
        slotProps={{inputLabel: {shrink: true}}}
      />
    </InputRow>
    <InputRow>
      <NumberInput
        source="lat"
        label="קו רוחב"
        helperText="למשל 31.778"
        validate={[required(), minValue(-90), maxValue(90)]}
      />
      <NumberInput
        source="lng"
        label="קו אורך"
        helperText="למשל 35.218"
        validate={[required(), minValue(-180), maxValue(180)]}
      />
    </InputRow>
    <LimitedTextInput
      source="contact_note"
      label="פרטי קשר"
      maxLength={500}
      isOptional
      multiline
      minRows={2}
    />
  </>
);

export default {
  name: 'classes',
  options: {label: 'שיעורים בקהילה'},
  icon: PlaceIcon,
  recordRepresentation: 'title_he',
  list: (
    <ListPage
      filters={[SEARCH_FILTER]}
      actions={<ListActions />}
      sort={{field: 'city_he', order: 'ASC'}}>
      <DataTable
        bulkActionButtons={false}
        empty={<EmptyList>הוסיפו שיעור, או ייבאו רשימה שלמה מקובץ.</EmptyList>}>
        <DataTable.Col source="title_he" label="שם" />
        <DataTable.Col source="city_he" label="עיר" />
        <DataTable.Col source="venue_he" label="מקום" disableSort />
        <DataTable.Col
          source="weekday"
          label="יום"
          render={(row) => getWeekdayName(row.weekday)}
        />
        <DataTable.Col source="time" label="שעה" />
      </DataTable>
    </ListPage>
  ),
  create: <CreatePage>{inputs}</CreatePage>,
  edit: <EditPage>{inputs}</EditPage>,
};
