import BookIcon from '@mui/icons-material/MenuBookOutlined';
import {CheckboxGroupInput, DataTable, regex, required} from 'react-admin';

import {formatNumber} from '../../../../logic/format';
import {InputRow, LimitedTextInput} from '../../components/inputs';
import {
  SEARCH_FILTER,
  CreatePage,
  EditPage,
  EmptyList,
  FormToolbar,
  ListPage,
} from '../../components/ResourcePages';
import {toChoices} from '../../format';
import {EDITION_LABELS} from '../../localization/labels';
import UnitTree from './UnitTree';

const EDIT_STYLE = {
  mt: 2,
  '& .RaEdit-main': {gap: 2, alignItems: 'flex-start', flexWrap: 'wrap'},
  '& .RaEdit-card': {flex: '2 1 340px'},
};

const inputs = (
  <>
    <LimitedTextInput source="title_he" label="שם הספר" maxLength={100} />
    <LimitedTextInput
      source="description_he"
      label="הסבר למתחילים, בשורה אחת"
      maxLength={300}
      isOptional
      multiline
    />
    <LimitedTextInput
      source="sponsor_text"
      label="הקדשת הספר"
      helperText="מוצגת תמיד בספרייה ובעמוד הספר."
      maxLength={300}
      parse={(text) => text || null}
      defaultValue={null}
      isOptional
      multiline
    />
    <InputRow>
      <LimitedTextInput
        source="unit_singular_he"
        label="יחידה ביחיד"
        maxLength={20}
        defaultValue="פרק"
      />
      <LimitedTextInput
        source="unit_plural_he"
        label="ברבים"
        maxLength={20}
        defaultValue="פרקים"
      />
    </InputRow>
    <CheckboxGroupInput
      source="editions"
      label="מהדורות"
      choices={toChoices(EDITION_LABELS)}
      defaultValue={['standard']}
      validate={required()}
    />
  </>
);

const renderCount = (field) => (book) => formatNumber(book[field]);

export default {
  name: 'books',
  options: {label: 'ספרים'},
  icon: BookIcon,
  recordRepresentation: 'title_he',
  list: (
    <ListPage filters={[SEARCH_FILTER]} sort={{field: 'order', order: 'ASC'}}>
      <DataTable
        bulkActionButtons={false}
        empty={<EmptyList>הוסיפו את הספר הראשון.</EmptyList>}>
        <DataTable.Col source="title_he" label="שם" />
        <DataTable.Col
          label="מהדורות"
          render={(book) =>
            book.editions.map((edition) => EDITION_LABELS[edition]).join(', ')
          }
        />
        <DataTable.Col
          source="unit_count"
          label="יחידות"
          render={renderCount('unit_count')}
        />
        <DataTable.Col
          label="מוצגות בספרייה"
          render={renderCount('listed_unit_count')}
        />
        <DataTable.Col
          label="שיעורים שפורסמו"
          render={renderCount('published_lesson_count')}
        />
        <DataTable.Col
          label="מתוזמנים"
          render={renderCount('scheduled_lesson_count')}
        />
        <DataTable.Col
          label="טיוטות"
          render={renderCount('draft_lesson_count')}
        />
      </DataTable>
    </ListPage>
  ),
  create: (
    <CreatePage redirect="edit">
      {inputs}
      <LimitedTextInput
        source="key"
        label="מזהה באנגלית"
        helperText="למשל mesilat_yesharim. המזהה מופיע בקישורים, ואי אפשר לשנות אותו."
        maxLength={40}
        validate={[
          regex(
            /^[a-z][a-z0-9_]*$/,
            'רק אותיות אנגליות קטנות, ספרות וקו תחתון',
          ),
        ]}
        isLeftToRight
      />
    </CreatePage>
  ),
  edit: (
    <EditPage
      toolbar={
        <FormToolbar deleteWarning="גם מבנה הספר ולוחות הלימוד שלו יימחקו. אי אפשר לבטל מחיקה." />
      }
      aside={<UnitTree />}
      redirect={false}
      sx={EDIT_STYLE}>
      {inputs}
    </EditPage>
  ),
};
