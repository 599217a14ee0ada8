import HeadphonesIcon from '@mui/icons-material/HeadphonesOutlined';
import {DataTable, SelectInput, TopToolbar, useListContext} from 'react-admin';

import {formatClockTime} from '../../../../logic/format';
import BookInput from '../../components/BookInput';
import {
  EmptyList,
  ListPage,
  SEARCH_FILTER,
} from '../../components/ResourcePages';
import StatusChip from '../../components/StatusChip';
import {formatDateTime, toChoices, toStatusChoices} from '../../format';
import {EDITION_LABELS} from '../../localization/labels';
import LessonPage from './LessonPage';
import {LESSON_STATUSES} from './lessonStatuses';
import {PublishButton, UnpublishButton} from './publishButtons';

const filters = [
  SEARCH_FILTER,
  <BookInput key="book_id" source="book_id" label="ספר" alwaysOn />,
  <SelectInput
    key="edition"
    source="edition"
    label="מהדורה"
    choices={toChoices(EDITION_LABELS)}
    alwaysOn
  />,
  <SelectInput
    key="status"
    source="status"
    label="מצב"
    choices={toStatusChoices(LESSON_STATUSES)}
    alwaysOn
  />,
];

function ListActions() {
  const {filterValues, total} = useListContext();
  const isUnpublishedList = ['draft', 'scheduled'].includes(
    filterValues.status,
  );

  return (
    <TopToolbar>
      {isUnpublishedList && (
        <PublishButton
          label="פרסום כל הרשימה"
          variant="contained"
          selection={{filter: filterValues}}
          lessonCount={total}
        />
      )}
    </TopToolbar>
  );
}

function SelectionActions() {
  const {selectedIds, onUnselectItems} = useListContext();
  const buttonProps = {
    selection: {lesson_ids: selectedIds},
    size: 'small',
    onDone: () => onUnselectItems(),
  };

  return (
    <>
      <PublishButton lessonCount={selectedIds.length} {...buttonProps} />
      <UnpublishButton {...buttonProps} />
    </>
  );
}

export default {
  name: 'lessons',
  options: {label: 'שיעורים'},
  icon: HeadphonesIcon,
  recordRepresentation: 'path_he',
  list: (
    <ListPage
      filters={filters}
      actions={<ListActions />}
      perPage={50}
      sort={{field: 'position', order: 'ASC'}}>
      <DataTable
        bulkActionButtons={<SelectionActions />}
        empty={<EmptyList>שיעורים נוצרים בעמוד ״העלאת קבצים״.</EmptyList>}>
        <DataTable.Col source="book_title_he" label="ספר" disableSort />
        <DataTable.Col
          source="position"
          label="יחידה"
          render={(lesson) => lesson.path_he}
        />
        <DataTable.Col
          label="מהדורה"
          render={(lesson) => EDITION_LABELS[lesson.edition]}
        />
        <DataTable.Col
          source="audio_seconds"
          label="אורך"
          render={(lesson) =>
            lesson.audio_path ? formatClockTime(lesson.audio_seconds) : ''
          }
        />
        <DataTable.Col
          label="מצב"
          render={(lesson) => (
            <StatusChip {...LESSON_STATUSES[lesson.status]} />
          )}
        />
        <DataTable.Col
          source="published_at"
          label="מועד הפרסום"
          render={(lesson) => formatDateTime(lesson.published_at)}
        />
      </DataTable>
    </ListPage>
  ),
  show: LessonPage,
};
