import {Button, MenuItem, TextField, Typography} from '@mui/material';
import {useEffect, useState} from 'react';

import {sendCsvFile, sendRequest} from '../../api/client';
import {useApiAction} from '../../api/hooks';
import CsvImportDialog from '../../components/CsvImportDialog';
import FormDialog from '../../components/FormDialog';
import SimpleTable from '../../components/SimpleTable';
import TreeChangeSummary from './TreeChangeSummary';
import {useTreeChange} from './useTreeChange';

const LABEL_LIMIT = {htmlInput: {maxLength: 100}};
const CSV_HEADERS = ['שם', 'בתוך', 'ממספר', 'עד מספר', 'שם באנגלית'];
const CSV_EXAMPLE_ROWS = [
  ['חלק ראשון', '', '', '', 'Part 1'],
  ['הקדמה', 'חלק ראשון', '', '', 'Introduction'],
  ['שער הייחוד', 'חלק ראשון', '1', '10', 'Shaar HaYichud'],
];

export function RenameUnitDialog({unit, onClose}) {
  const [label, setLabel] = useState(unit.label_he);
  const rename = useApiAction(
    () =>
      sendRequest('PATCH', '/admin/units/{id}', {
        params: {path: {id: unit.id}},
        body: {label_he: label},
      }),
    {successMessage: 'השם עודכן.', onSuccess: onClose},
  );

  return (
    <FormDialog
      title="שינוי שם"
      submitLabel="שמירה"
      isPending={rename.isPending}
      onSubmit={rename.mutate}
      onClose={onClose}>
      <TextField
        label="שם"
        value={label}
        onChange={(event) => setLabel(event.target.value)}
        required
        autoFocus
        slotProps={LABEL_LIMIT}
      />
    </FormDialog>
  );
}

/** `unit` is the parent, or undefined at the top level. */
export function AddUnitDialog({book, unit, onClose}) {
  const [values, setValues] = useState({label: '', kind: 'leaf', number: ''});
  const {dryRun, apply} = useTreeChange(
    book,
    (body, query) =>
      sendRequest('POST', '/admin/units', {params: {query}, body}),
    onClose,
  );
  const isLeaf = values.kind === 'leaf';
  const body = {
    book_id: book.id,
    parent_id: unit?.id ?? null,
    label_he: values.label,
    is_leaf: isLeaf,
    number: isLeaf && values.number ? Number(values.number) : null,
  };

  const getFieldProps = (name) => ({
    value: values[name],
    onChange(event) {
      setValues({...values, [name]: event.target.value});
      dryRun.reset();
    },
  });

  return (
    <FormDialog
      title={`הוספה אל ״${unit?.label_he ?? book.title_he}״`}
      maxWidth="md"
      submitLabel={dryRun.isSuccess ? 'אישור ההוספה' : 'המשך'}
      isPending={dryRun.isPending || apply.isPending}
      error={dryRun.error}
      onSubmit={() => (dryRun.isSuccess ? apply.mutate() : dryRun.mutate(body))}
      onClose={onClose}>
      <TextField
        label="שם"
        required
        autoFocus
        slotProps={LABEL_LIMIT}
        {...getFieldProps('label')}
      />
      <TextField label="סוג" select {...getFieldProps('kind')}>
        <MenuItem value="leaf">יחידת לימוד (דף, פרק או סימן)</MenuItem>
        <MenuItem value="branch">חטיבה (מסכת, חלק או שער)</MenuItem>
      </TextField>
      {isLeaf && (
        <TextField
          label="מספר"
          type="number"
          helperText="רשות. המספר קובע את הסדר, ומשמש לחיפוש ולהתאמת קבצים."
          slotProps={{htmlInput: {min: 1}}}
          {...getFieldProps('number')}
        />
      )}
      {dryRun.isSuccess && <TreeChangeSummary preview={dryRun.data} />}
    </FormDialog>
  );
}

export function DeleteUnitDialog({book, unit, onClose}) {
  const {dryRun, apply} = useTreeChange(
    book,
    (id, query) =>
      sendRequest('DELETE', '/admin/units/{id}', {params: {path: {id}, query}}),
    onClose,
  );
  const {mutate: startDryRun} = dryRun;

  useEffect(() => startDryRun(unit.id), [startDryRun, unit.id]);

  return (
    <FormDialog
      title={`למחוק את ״${unit.label_he}״?`}
      maxWidth="md"
      submitLabel="מחיקה"
      submitColor="error"
      isPending={dryRun.isPending || apply.isPending}
      isSubmitDisabled={!dryRun.isSuccess}
      error={dryRun.error}
      onSubmit={apply.mutate}
      onClose={onClose}>
      {dryRun.isSuccess && <TreeChangeSummary preview={dryRun.data} />}
    </FormDialog>
  );
}

export function ImportTreeDialog({book, onClose}) {
  const {dryRun, apply} = useTreeChange(
    book,
    (file, query) =>
      sendCsvFile('/admin/books/{id}/units/import', file, {
        path: {id: book.id},
        query,
      }),
    onClose,
  );
  const applyButton = dryRun.data?.change.created_count > 0 && (
    <Button
      variant="contained"
      loading={apply.isPending}
      onClick={() => apply.mutate()}>
      אישור הייבוא
    </Button>
  );

  return (
    <CsvImportDialog
      title="ייבוא מבנה הספר"
      upload={dryRun}
      action={applyButton}
      onClose={onClose}>
      <Typography>
        שמרו את הגיליון בתבנית CSV UTF-8. רק ״שם״ היא עמודת חובה. שורה עם טווח
        מספרים יוצרת חטיבה ובה יחידה לכל מספר. הייבוא רק מוסיף, ואינו מוחק דבר.
      </Typography>
      <SimpleTable
        label="דוגמה לקובץ"
        headers={CSV_HEADERS}
        rows={CSV_EXAMPLE_ROWS}
      />
      {dryRun.isSuccess && <TreeChangeSummary preview={dryRun.data} />}
    </CsvImportDialog>
  );
}
