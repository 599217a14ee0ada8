import GroupsIcon from '@mui/icons-material/GroupsOutlined';
import {BooleanInput, DataTable} from 'react-admin';

import {LimitedTextInput} from '../components/inputs';
import RecordSwitch from '../components/RecordSwitch';
import {
  CreatePage,
  EditPage,
  EmptyList,
  FormToolbar,
  ListPage,
  SEARCH_FILTER,
} from '../components/ResourcePages';

const inputs = (
  <>
    <LimitedTextInput source="title_he" label="שם החבורה" maxLength={100} />
    <LimitedTextInput
      source="description_he"
      label="תיאור"
      maxLength={1000}
      multiline
      minRows={3}
    />
    <BooleanInput source="open" label="פתוחה להצטרפות" defaultValue />
  </>
);

export default {
  name: 'memberships',
  options: {label: 'חבורות'},
  icon: GroupsIcon,
  recordRepresentation: 'title_he',
  list: (
    <ListPage
      filters={[SEARCH_FILTER]}
      sort={{field: 'title_he', order: 'ASC'}}>
      <DataTable
        bulkActionButtons={false}
        empty={
          <EmptyList>
            הוסיפו חבורת לימוד, והלומדים יוכלו לבקש להצטרף אליה.
          </EmptyList>
        }>
        <DataTable.Col source="title_he" label="שם" />
        <DataTable.Col source="description_he" label="תיאור" disableSort />
        <DataTable.Col label="פתוחה">
          <RecordSwitch
            resource="memberships"
            source="open"
            label="פתוחה להצטרפות"
          />
        </DataTable.Col>
      </DataTable>
    </ListPage>
  ),
  create: <CreatePage>{inputs}</CreatePage>,
  edit: (
    <EditPage
      toolbar={
        <FormToolbar deleteWarning="גם בקשות ההצטרפות לחבורה יימחקו. אי אפשר לבטל מחיקה." />
      }>
      {inputs}
    </EditPage>
  ),
};
