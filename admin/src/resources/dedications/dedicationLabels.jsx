import {Stack} from '@mui/material';

import {getTranslation} from '../../../../logic/localization/localization';
import StatusChip from '../../components/StatusChip';

export const STATUSES = {
  paid: {label: 'שולמה', tone: 'positive'},
  pending: {label: 'ממתינה', tone: 'warning'},
  failed: {label: 'לא שולמה', tone: 'neutral'},
  refunded: {label: 'הוחזרה', tone: 'neutral'},
};

export const getTypeLabel = (type) => getTranslation(`donate.types.${type}`);

export function renderStatus(dedication) {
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
