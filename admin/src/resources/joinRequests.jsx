import PersonAddIcon from '@mui/icons-material/PersonAddAltOutlined';
import {DataTable, DeleteButton, NullableBooleanInput} from 'react-admin';

import RecordSwitch from '../components/RecordSwitch';
import {EmptyList, ListPage, SEARCH_FILTER} from '../components/ResourcePages';
import {formatDateTime} from '../format';

const filters = [
  SEARCH_FILTER,
  <NullableBooleanInput
    key="is_handled"
    source="is_handled"
    label="טופלה"
    alwaysOn
  />,
];

export default {
  name: 'join-requests',
  options: {label: 'בקשות הצטרפות'},
  icon: PersonAddIcon,
  recordRepresentation: 'name',
  list: (
    <ListPage filters={filters} sort={{field: 'created_at', order: 'DESC'}}>
      <DataTable
        bulkActionButtons={false}
        empty={
          <EmptyList>בקשות שהלומדים ישלחו מהאפליקציה יופיעו כאן.</EmptyList>
        }>
        <DataTable.Col
          source="created_at"
          label="התקבלה"
          render={(request) => formatDateTime(request.created_at)}
        />
        <DataTable.Col source="name" label="שם" />
        <DataTable.Col
          label="טלפון או דוא״ל"
          render={(request) => <bdi dir="ltr">{request.contact}</bdi>}
        />
        <DataTable.Col source="membership_title_he" label="חבורה" disableSort />
        <DataTable.Col label="טופלה">
          <RecordSwitch
            resource="join-requests"
            source="is_handled"
            label="הבקשה טופלה"
          />
        </DataTable.Col>
        <DataTable.Col label="פעולות">
          <DeleteButton mutationMode="pessimistic" redirect={false} />
        </DataTable.Col>
      </DataTable>
    </ListPage>
  ),
};
