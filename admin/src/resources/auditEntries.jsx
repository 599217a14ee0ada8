import HistoryIcon from '@mui/icons-material/History';
import {DataTable, SelectInput} from 'react-admin';

import {EmptyList, ListPage, SEARCH_FILTER} from '../components/ResourcePages';
import {formatDateTime, toChoices} from '../format';
import {FIELD_LABELS} from '../localization/labels';

const ACTION_LABELS = {
  create: 'הוספה',
  update: 'עדכון',
  delete: 'מחיקה',
  import: 'ייבוא',
  export: 'ייצוא',
  upload: 'העלאת קובץ',
  replace: 'החלפת קובץ',
  publish: 'פרסום',
  unpublish: 'ביטול פרסום',
  refund: 'רישום החזר',
  grant: 'מתן הרשאה',
  revoke: 'ביטול הרשאה',
};
const RESOURCE_LABELS = {
  books: 'ספרים',
  units: 'יחידות',
  lessons: 'שיעורים',
  schedules: 'לוחות לימוד',
  achievements: 'הישגים',
  dedications: 'הקדשות',
  classes: 'שיעורים בקהילה',
  memberships: 'חבורות',
  'join-requests': 'בקשות הצטרפות',
  'group-links': 'קבוצות',
  editors: 'עורכים',
};

function formatValue(value) {
  if (typeof value === 'boolean') {
    return value ? 'כן' : 'לא';
  }
  return [value ?? []].flat().join(', ') || 'ריק';
}

function renderChanges({action, details}) {
  return Object.entries(action === 'update' ? (details ?? {}) : {}).map(
    ([field, change]) => (
      <div key={field}>
        {FIELD_LABELS[field] ?? field}: <bdi>{formatValue(change.from)}</bdi> ←{' '}
        <bdi>{formatValue(change.to)}</bdi>
      </div>
    ),
  );
}

const filters = [
  SEARCH_FILTER,
  <SelectInput
    key="resource"
    source="resource"
    label="תחום"
    choices={toChoices(RESOURCE_LABELS)}
    alwaysOn
  />,
  <SelectInput
    key="action"
    source="action"
    label="פעולה"
    choices={toChoices(ACTION_LABELS)}
    alwaysOn
  />,
];

export default {
  name: 'audit-entries',
  options: {label: 'יומן שינויים'},
  icon: HistoryIcon,
  list: (
    <ListPage filters={filters} sort={{field: 'created_at', order: 'DESC'}}>
      <DataTable
        bulkActionButtons={false}
        empty={<EmptyList>כל שינוי במערכת יירשם כאן.</EmptyList>}>
        <DataTable.Col
          source="created_at"
          label="מועד"
          render={(entry) => formatDateTime(entry.created_at)}
        />
        <DataTable.Col
          label="בידי"
          render={(entry) => (
            <bdi style={{whiteSpace: 'nowrap'}}>
              {entry.editor_email ?? 'פקודת ניהול'}
            </bdi>
          )}
        />
        <DataTable.Col
          label="פעולה"
          render={(entry) => ACTION_LABELS[entry.action] ?? entry.action}
        />
        <DataTable.Col
          label="תחום"
          render={(entry) => RESOURCE_LABELS[entry.resource] ?? entry.resource}
        />
        <DataTable.Col source="label" label="פריט" disableSort />
        <DataTable.Col
          label="מה השתנה"
          render={renderChanges}
          sx={{maxWidth: 380, overflowWrap: 'anywhere'}}
        />
      </DataTable>
    </ListPage>
  ),
};
