import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import DedicationIcon from '@mui/icons-material/VolunteerActivismOutlined';
import {
  BooleanInput,
  Button,
  CreateButton,
  DataTable,
  downloadCSV,
  FilterButton,
  SelectInput,
  TopToolbar,
  useListContext,
} from 'react-admin';

import {sendRequest} from '../../api/client';
import {useApiAction} from '../../api/hooks';
import RecordSwitch from '../../components/RecordSwitch';
import {
  EmptyList,
  ListPage,
  SEARCH_FILTER,
} from '../../components/ResourcePages';
import {
  formatDate,
  formatDateTime,
  formatShekels,
  toStatusChoices,
} from '../../format';
import {CreateDedicationPage, EditDedicationPage} from './dedicationForms';
import {getTypeLabel, renderStatus, STATUSES} from './dedicationLabels';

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

const filters = [
  SEARCH_FILTER,
  <SelectInput
    key="status"
    source="status"
    label="מצב"
    choices={toStatusChoices(STATUSES)}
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
  create: CreateDedicationPage,
  edit: EditDedicationPage,
};
