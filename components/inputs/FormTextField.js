import {useController} from 'react-hook-form';

import TextField from './TextField';

/** A TextField bound to react-hook-form. `validate(text)` returns true or the error text. */
export default function FormTextField({
  control,
  name,
  validate,
  ...fieldProps
}) {
  const {field, fieldState} = useController({control, name, rules: {validate}});

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
