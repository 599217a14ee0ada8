import {Autocomplete, TextField, Typography} from '@mui/material';
import {keepPreviousData, useMutation} from '@tanstack/react-query';
import {useState} from 'react';

import {useApiQuery} from '../../api/hooks';
import FormDialog from '../../components/FormDialog';

export default function UnitPickerDialog({bookId, row, assignUnit, onClose}) {
  const [searchText, setSearchText] = useState('');
  const [unit, setUnit] = useState(null);
  const search = useApiQuery(
    '/admin/units',
    {query: {book_id: bookId, is_leaf: true, q: searchText, per_page: 50}},
    {enabled: searchText !== '', placeholderData: keepPreviousData},
  );
  const assignment = useMutation({
    mutationFn: () => assignUnit(row, unit),
    onSuccess: onClose,
  });

  return (
    <FormDialog
      title="בחירת יחידה"
      submitLabel="שיוך"
      isPending={assignment.isPending}
      isSubmitDisabled={!unit}
      error={assignment.error ?? search.error}
      onSubmit={assignment.mutate}
      onClose={onClose}>
      <Typography color="textSecondary">
        לאיזו יחידה שייך הקובץ <bdi>{row.name}</bdi>?
      </Typography>
      <Autocomplete
        openOnFocus={row.candidates.length > 0}
        autoHighlight
        value={unit}
        options={
          searchText === '' ? row.candidates : (search.data?.items ?? [])
        }
        filterOptions={(options) => options}
        getOptionKey={(option) => option.id}
        getOptionLabel={(option) => option.path_he}
        isOptionEqualToValue={(option, value) => option.id === value.id}
        loading={search.isFetching}
        onChange={(_, chosenUnit) => setUnit(chosenUnit)}
        onInputChange={(_, text, reason) =>
          reason === 'input' && setSearchText(text.trim())
        }
        renderInput={(inputProps) => (
          <TextField
            {...inputProps}
            label="חיפוש יחידה"
            placeholder="למשל: ברכות יב"
            autoFocus
          />
        )}
      />
    </FormDialog>
  );
}
