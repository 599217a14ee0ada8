import TrophyIcon from '@mui/icons-material/EmojiEventsOutlined';
import {
  DataTable,
  maxValue,
  minValue,
  NumberInput,
  required,
  SelectInput,
} from 'react-admin';

import {InputRow, LimitedTextInput} from '../components/inputs';
import {
  CreatePage,
  EditPage,
  EmptyList,
  ListPage,
} from '../components/ResourcePages';
import {toChoices} from '../format';

const RULE_LABELS = {
  streak_n: 'ימי לימוד ברצף',
  total_n: 'שיעורים שנלמדו',
  book_done: 'ספרים שהושלמו',
};

const inputs = (
  <>
    <LimitedTextInput source="title_he" label="שם ההישג" maxLength={60} />
    <InputRow>
      <SelectInput
        source="rule"
        label="תנאי"
        choices={toChoices(RULE_LABELS)}
        validate={required()}
      />
      <NumberInput
        source="threshold"
        label="יעד"
        step={1}
        validate={[required(), minValue(1), maxValue(100000)]}
      />
    </InputRow>
  </>
);

export default {
  name: 'achievements',
  options: {label: 'הישגים'},
  icon: TrophyIcon,
  recordRepresentation: 'title_he',
  list: (
    <ListPage sort={{field: 'rule', order: 'ASC'}}>
      <DataTable
        bulkActionButtons={false}
        empty={<EmptyList>הוסיפו הישג, והוא יופיע במסך ההתקדמות.</EmptyList>}>
        <DataTable.Col source="title_he" label="שם" />
        <DataTable.Col
          source="rule"
          label="תנאי"
          render={(achievement) => RULE_LABELS[achievement.rule]}
        />
        <DataTable.Col source="threshold" label="יעד" />
      </DataTable>
    </ListPage>
  ),
  create: <CreatePage>{inputs}</CreatePage>,
  edit: <EditPage>{inputs}</EditPage>,
};
