import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import DedicationIcon from '@mui/icons-material/VolunteerActivismOutlined';
import {Stack} from '@mui/material';
import {
  BooleanInput,
  Button,
  CreateButton,
  DataTable,
  DateInput,
  downloadCSV,
  FilterButton,
  minValue,
  NumberInput,
  required,
  SelectInput,
  TopToolbar,
  useListContext,
  useRecordContext,
} from 'react-admin';

import {addDays} from '../../../logic/calendar';
import {
  DEDICATION_TYPES,
  getDedicationNameError,
  MAX_DEDICATION_NAME_LENGTH,
} from '../../../logic/donation';
import {getTranslation} from '../../../logic/localization/localization';
import {sendRequest} from '../api/client';
import {useApiAction} from '../api/hooks';
import ConfirmButton from '../components/ConfirmButton';
import {InputRow, LimitedTextInput} from '../components/inputs';
import RecordSwitch from '../components/RecordSwitch';
import {
  CreatePage,
  EditPage,
  EmptyList,
  FormToolbar,
  ListPage,
  SEARCH_FILTER,
} from '../components/ResourcePages';
import SimpleTable from '../components/SimpleTable';
import StatusChip from '../components/StatusChip';
import {formatDate, formatDateTime, formatShekels} from '../format';
import {getToday} from '../scheduleDays';

const DEFAULT_DISPLAY_DAY_COUNT = 7;
const STATUSES = {
  paid: {label: 'שולמה', tone: 'positive'},
  pending: {label: 'ממתינה', tone: 'warning'},
  failed: {label: 'לא שולמה', tone: 'neutral'},
  refunded: {label: 'הוחזרה', tone: 'neutral'},
};

const getTypeLabel = (type) => getTranslation(`donate.types.${type}`);
const TYPE_CHOICES = DEDICATION_TYPES.map((id) => ({
  id,
  name: getTypeLabel(id),
}));
const STATUS_CHOICES = Object.entries(STATUSES).map(([id, {label}]) => ({
  id,
  name: label,
}));

function validateName(name) {
  const errorCode = getDedicationNameError(name);
  return errorCode
    ? getTranslation(`donate.fieldErrors.name.${errorCode}`)
    : undefined;
}

function getDefaultValues() {
  const today = getToday();
  return {
    type: 'soul',
    amount_ils: 0,
    display_from: today,
    display_to: addDays(today, DEFAULT_DISPLAY_DAY_COUNT - 1),
  };
}

function renderStatus(dedication) {
  return (
    <Stack direction="row" useFlexGap sx={{gap: 0.5, flexWrap: 'wrap'}}>
      <StatusChip {...STATUSES[dedication.status]} />
      {dedication.is_hidden && <StatusChip label="מוסתרת" tone="neutral" />}
      {dedication.is_receipt_failed && (
        <StatusChip label="הקבלה לא הופקה" tone="error" />
      )}
      {dedication.has_payment_mismatch && (
        <StatusChip label="חיוב לבדיקה" tone="error" />
      )}
    </Stack>
  );
}

function ListActions() {
  const {filterValues} = useListContext();
  const exportAction = useApiAction(async () => {
    const file = await sendRequest('GET', '/admin/dedications/export', {
      params: {query: filterValues},
      parseAs: 'blob',
    });
    // Passing the blob, not its text, keeps the byte-order mark that Excel needs.
    downloadCSV(file, 'dedications');
  });

  return (
    <TopToolbar>
      <FilterButton disableSaveQuery />
      <CreateButton />
      <Button label="ייצוא לאקסל" onClick={() => exportAction.mutate()}>
        <DownloadIcon />
      </Button>
    </TopToolbar>
  );
}

function DedicationInputs() {
  const dedication = useRecordContext();
  const hasDisplayDates = !dedication?.id || dedication.display_from !== null;

  return (
    <>
      <InputRow>
        <SelectInput
          source="type"
          label="סוג ההקדשה"
          choices={TYPE_CHOICES}
          validate={required()}
        />
        <LimitedTextInput
          source="name_text"
          label="השם להקדשה"
          maxLength={MAX_DEDICATION_NAME_LENGTH}
          validate={[validateName]}
        />
      </InputRow>
      {hasDisplayDates && (
        <InputRow>
          <DateInput
            source="display_from"
            label="מוצגת מתאריך"
            validate={required()}
          />
          <DateInput
            source="display_to"
            label="עד תאריך (כולל)"
            validate={required()}
          />
        </InputRow>
      )}
    </>
  );
}

function PaymentDetails() {
  const dedication = useRecordContext();
  const rows = [
    ['מצב', renderStatus(dedication)],
    ['סכום', formatShekels(dedication.amount_ils)],
    ['מועד התשלום', formatDateTime(dedication.paid_at)],
    ['מועד ההחזר', formatDateTime(dedication.refunded_at)],
    ['שם בקבלה', dedication.receipt_name],
    ['דוא״ל', dedication.receipt_email],
    ['מספר קבלה', dedication.receipt_number],
    ['מספר עסקה', dedication.provider_txn_id],
  ].filter(([, value]) => value);

  return (
    <Stack spacing={1} sx={{width: '100%'}}>
      {dedication.is_receipt_failed && (
        <BooleanInput
          source="is_receipt_failed"
          label="הקבלה לא הופקה"
          helperText="הפיקו קבלה באתר חברת הסליקה, ואז כבו את הסימון."
        />
      )}
      {dedication.has_payment_mismatch && (
        <BooleanInput
          source="has_payment_mismatch"
          label="חיוב לבדיקה"
          helperText="החיוב שונה מהתרומה. בדקו אותו באתר חברת הסליקה, ואז כבו את הסימון."
        />
      )}
      <SimpleTable
        label="פרטי התשלום"
        headers={['התשלום', 'פרטים']}
        rows={rows}
      />
    </Stack>
  );
}

function EditToolbar() {
  const dedication = useRecordContext();
  const refund = useApiAction(
    () =>
      sendRequest('POST', '/admin/dedications/{id}/refund', {
        params: {path: {id: dedication.id}},
      }),
    {successMessage: 'ההחזר נרשם.'},
  );

  return (
    <FormToolbar isDeletable={dedication.is_manual}>
      {dedication.status === 'paid' && (
        <ConfirmButton
          color="error"
          label="רישום החזר"
          message="את הכסף מחזירים באתר חברת הסליקה. הרישום כאן מפסיק את הצגת ההקדשה, ואי אפשר לבטל אותו."
          onConfirm={() => refund.mutate()}
        />
      )}
    </FormToolbar>
  );
}

const filters = [
  SEARCH_FILTER,
  <SelectInput
    key="status"
    source="status"
    label="מצב"
    choices={STATUS_CHOICES}
    alwaysOn
  />,
  <BooleanInput key="is_new" source="is_new" label="טרם נבדקו" defaultValue />,
  <BooleanInput
    key="is_receipt_failed"
    source="is_receipt_failed"
    label="הקבלה לא הופקה"
    defaultValue
  />,
  <BooleanInput
    key="has_payment_mismatch"
    source="has_payment_mismatch"
    label="חיוב לבדיקה"
    defaultValue
  />,
];

export default {
  name: 'dedications',
  options: {label: 'תרומות והקדשות'},
  icon: DedicationIcon,
  recordRepresentation: 'name_text',
  list: (
    <ListPage
      filters={filters}
      actions={<ListActions />}
      sort={{field: 'created_at', order: 'DESC'}}>
      <DataTable
        bulkActionButtons={false}
        empty={
          <EmptyList>
            תרומות מהאפליקציה יופיעו כאן. אפשר גם להוסיף הקדשה ידנית.
          </EmptyList>
        }>
        <DataTable.Col
          source="created_at"
          label="התקבלה"
          render={(row) => formatDateTime(row.created_at)}
        />
        <DataTable.Col
          source="type"
          label="סוג"
          render={(row) => getTypeLabel(row.type)}
        />
        <DataTable.Col source="name_text" label="השם להקדשה" />
        <DataTable.Col
          source="amount_ils"
          label="סכום"
          render={(row) => formatShekels(row.amount_ils)}
        />
        <DataTable.Col
          source="display_to"
          label="מוצגת עד"
          render={(row) => formatDate(row.display_to)}
        />
        <DataTable.Col source="status" label="מצב" render={renderStatus} />
        <DataTable.Col label="נבדקה">
          <RecordSwitch
            resource="dedications"
            source="is_reviewed"
            label="ההקדשה נבדקה"
          />
        </DataTable.Col>
      </DataTable>
    </ListPage>
  ),
  create: (
    <CreatePage defaultValues={getDefaultValues}>
      <DedicationInputs />
      <NumberInput
        source="amount_ils"
        label="סכום בשקלים"
        helperText="לרישום בלבד. לא ייגבה תשלום ולא תופק קבלה."
        step={1}
        validate={[required(), minValue(0)]}
      />
    </CreatePage>
  ),
  edit: (
    <EditPage toolbar={<EditToolbar />}>
      <DedicationInputs />
      <InputRow>
        <BooleanInput source="is_hidden" label="מוסתרת מהלומדים" />
        <BooleanInput source="is_reviewed" label="נבדקה" />
      </InputRow>
      <PaymentDetails />
    </EditPage>
  ),
};
