import ForumIcon from '@mui/icons-material/ForumOutlined';
import {DataTable} from 'react-admin';

import {isHttpsUrl} from '../../../logic/community';
import {LimitedTextInput} from '../components/inputs';
import {
  CreatePage,
  EditPage,
  EmptyList,
  ListPage,
  SEARCH_FILTER,
} from '../components/ResourcePages';

const validateUrl = (url) =>
  isHttpsUrl(url.trim()) ? undefined : 'הקישור צריך להתחיל ב־https';

const inputs = (
  <>
    <LimitedTextInput source="theme_he" label="נושא הקבוצה" maxLength={100} />
    <LimitedTextInput
      source="url"
      label="קישור הצטרפות"
      maxLength={500}
      validate={[validateUrl]}
      isLeftToRight
    />
  </>
);

export default {
  name: 'group-links',
  options: {label: 'קבוצות'},
  icon: ForumIcon,
  recordRepresentation: 'theme_he',
  list: (
    <ListPage
      filters={[SEARCH_FILTER]}
      sort={{field: 'theme_he', order: 'ASC'}}>
      <DataTable
        bulkActionButtons={false}
        empty={
          <EmptyList>
            הוסיפו קישור לקבוצת שיחה, והוא יופיע בלשונית ״קהילה״.
          </EmptyList>
        }>
        <DataTable.Col source="theme_he" label="נושא" />
        <DataTable.Col label="קישור" render={(link) => <bdi>{link.url}</bdi>} />
      </DataTable>
    </ListPage>
  ),
  create: <CreatePage>{inputs}</CreatePage>,
  edit: <EditPage>{inputs}</EditPage>,
};
