import {Stack} from '@mui/material';
import {
  BooleanInput,
  DateInput,
  minValue,
  NumberInput,
  required,
  SelectInput,
  useRecordContext,
} from 'react-admin';

import {addDays} from '../../../../logic/calendar';
import {
  DEDICATION_TYPES,
  getDedicationNameError,
  MAX_DEDICATION_NAME_LENGTH,
} from '../../../../logic/donation';
import {getTranslation} from '../../../../logic/localization/localization';
import {sendRequest} from '../../api/client';
import {useApiAction} from '../../api/hooks';
import ConfirmButton from '../../components/ConfirmButton';
import {InputRow, LimitedTextInput} from '../../components/inputs';
import {
  CreatePage,
  EditPage,
  FormToolbar,
} from '../../components/ResourcePages';
import SimpleTable from '../../components/SimpleTable';
import {formatDateTime, formatShekels} from '../../format';
import {getToday} from '../../scheduleDays';
import {getTypeLabel, renderStatus} from './dedicationLabels';

const DEFAULT_DISPLAY_DAY_COUNT = 7;
const TYPE_CHOICES = DEDICATION_TYPES.map((id) => ({
  id,
  name: getTypeLabel(id),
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

export function CreateDedicationPage() {
  return (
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
  );
}

export function EditDedicationPage() {
  return (
    <EditPage toolbar={<EditToolbar />}>
      <DedicationInputs />
      <InputRow>
        <BooleanInput source="is_hidden" label="מוסתרת מהלומדים" />
        <BooleanInput source="is_reviewed" label="נבדקה" />
      </InputRow>
      <PaymentDetails />
    </EditPage>
  );
}
