import {Box, Typography} from '@mui/material';
import {
  Create,
  DeleteButton,
  Edit,
  List,
  SaveButton,
  SearchInput,
  SimpleForm,
  Toolbar,
  useListContext,
} from 'react-admin';

const FORM_STYLE = {maxWidth: 720, mt: 2};

export const SEARCH_FILTER = <SearchInput key="q" source="q" alwaysOn />;

/** A list whose toolbar stays visible while it is empty. */
export function ListPage(props) {
  return <List perPage={25} exporter={false} empty={false} {...props} />;
}

/** The `empty` element of a table: `children` says what to do, unless a filter is the cause. */
export function EmptyList({children}) {
  const {filterValues} = useListContext();
  const isFiltered = Object.keys(filterValues).length > 0;

  return (
    <Box sx={{p: 6, textAlign: 'center'}}>
      <Typography color="textSecondary">
        {isFiltered ? 'אין תוצאות שמתאימות לסינון.' : children}
      </Typography>
    </Box>
  );
}

export function FormToolbar({
  isDeletable = true,
  deleteWarning,
  redirect,
  children,
}) {
  return (
    <Toolbar sx={{gap: 2}}>
      <SaveButton />
      {children}
      {isDeletable && (
        <DeleteButton
          mutationMode="pessimistic"
          confirmContent={deleteWarning}
          redirect={redirect}
          sx={{marginInlineStart: 'auto'}}
        />
      )}
    </Toolbar>
  );
}

export function CreatePage({
  defaultValues,
  validate,
  children,
  ...createProps
}) {
  return (
    <Create redirect="list" sx={FORM_STYLE} {...createProps}>
      <SimpleForm
        warnWhenUnsavedChanges
        defaultValues={defaultValues}
        validate={validate}
        toolbar={<FormToolbar isDeletable={false} />}>
        {children}
      </SimpleForm>
    </Create>
  );
}

/** Saves before leaving the page, so a refusal keeps the form. */
export function EditPage({toolbar = <FormToolbar />, children, ...editProps}) {
  return (
    <Edit
      mutationMode="pessimistic"
      actions={false}
      sx={FORM_STYLE}
      {...editProps}>
      <SimpleForm warnWhenUnsavedChanges toolbar={toolbar}>
        {children}
      </SimpleForm>
    </Edit>
  );
}
