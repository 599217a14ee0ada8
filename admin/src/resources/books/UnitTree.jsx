import AddIcon from '@mui/icons-material/Add';
import DeleteIcon from '@mui/icons-material/DeleteOutlined';
import EditIcon from '@mui/icons-material/EditOutlined';
import UploadFileIcon from '@mui/icons-material/UploadFile';
import {
  Box,
  Breadcrumbs,
  Button,
  IconButton,
  Link,
  Stack,
  Typography,
} from '@mui/material';
import {useState} from 'react';
import {DataTable, ListBase, Pagination, useRecordContext} from 'react-admin';

import Panel from '../../components/Panel';
import RecordSwitch from '../../components/RecordSwitch';
import {
  AddUnitDialog,
  DeleteUnitDialog,
  ImportTreeDialog,
  RenameUnitDialog,
} from './unitDialogs';

/** Browses a book's units one level at a time. */
export default function UnitTree() {
  const book = useRecordContext();
  const [ancestors, setAncestors] = useState([]);
  const [dialog, setDialog] = useState(null);
  if (!book) {
    return null;
  }
  const parent = ancestors.at(-1);
  const filter = parent
    ? {parent_id: parent.id}
    : {book_id: book.id, is_top_level: true};

  const renderName = (unit) =>
    unit.is_leaf ? (
      unit.label_he
    ) : (
      <Link
        component="button"
        type="button"
        variant="body2"
        sx={{fontWeight: 700}}
        onClick={() => setAncestors([...ancestors, unit])}>
        {unit.label_he}
      </Link>
    );

  const renderActions = (unit) => (
    <Box sx={{whiteSpace: 'nowrap'}}>
      <IconButton
        aria-label={`שינוי השם: ${unit.label_he}`}
        onClick={() => setDialog({View: RenameUnitDialog, unit})}>
        <EditIcon fontSize="small" />
      </IconButton>
      <IconButton
        aria-label={`מחיקה: ${unit.label_he}`}
        onClick={() => setDialog({View: DeleteUnitDialog, unit})}>
        <DeleteIcon fontSize="small" />
      </IconButton>
    </Box>
  );

  const actions = (
    <Stack direction="row" useFlexGap spacing={1}>
      <Button
        startIcon={<AddIcon />}
        onClick={() => setDialog({View: AddUnitDialog, unit: parent})}>
        הוספת יחידה
      </Button>
      <Button
        startIcon={<UploadFileIcon />}
        onClick={() => setDialog({View: ImportTreeDialog})}>
        ייבוא מקובץ
      </Button>
    </Stack>
  );

  return (
    <Panel title="מבנה הספר" action={actions} sx={{flex: '3 1 460px'}}>
      <Breadcrumbs aria-label="מיקום בספר" separator="›">
        {[{id: book.id, label_he: book.title_he}, ...ancestors].map(
          (unit, depth) => (
            <Link
              key={unit.id}
              component="button"
              type="button"
              underline="hover"
              variant="body1"
              onClick={() => setAncestors(ancestors.slice(0, depth))}>
              {unit.label_he}
            </Link>
          ),
        )}
      </Breadcrumbs>
      <ListBase
        key={parent?.id}
        resource="units"
        filter={filter}
        sort={{field: 'position', order: 'ASC'}}
        perPage={50}
        disableSyncWithLocation
        storeKey={false}>
        <DataTable
          bulkActionButtons={false}
          rowClick={false}
          empty={
            <Typography color="textSecondary">
              עדיין אין כאן יחידות. הוסיפו יחידה, או ייבאו את מבנה הספר מקובץ.
            </Typography>
          }>
          <DataTable.Col label="שם" render={renderName} />
          <DataTable.Col
            label="יחידות"
            render={(unit) => (unit.is_leaf ? '' : unit.leaf_count)}
          />
          <DataTable.Col
            label="בספרייה"
            render={(unit) =>
              !unit.is_leaf && (
                <RecordSwitch
                  resource="units"
                  source="is_listed"
                  label={`הצגה בספרייה: ${unit.label_he}`}
                />
              )
            }
          />
          <DataTable.Col label="פעולות" render={renderActions} />
        </DataTable>
        <Pagination rowsPerPageOptions={[]} />
      </ListBase>
      {dialog && (
        <dialog.View
          book={book}
          unit={dialog.unit}
          onClose={() => setDialog(null)}
        />
      )}
    </Panel>
  );
}
