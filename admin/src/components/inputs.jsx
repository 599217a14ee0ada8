import {Stack} from '@mui/material';
import {maxLength as limitLength, required, TextInput} from 'react-admin';

const keepText = (text) => text;

/** A text input with a length limit. An optional one stores '' when it is empty. */
export function LimitedTextInput({
  maxLength,
  isOptional = false,
  validate = [],
  isLeftToRight = false,
  ...inputProps
}) {
  return (
    <TextInput
      parse={keepText}
      defaultValue=""
      validate={[
        ...(isOptional ? [] : [required()]),
        limitLength(maxLength),
        ...validate,
      ]}
      slotProps={{htmlInput: {dir: isLeftToRight ? 'ltr' : undefined}}}
      {...inputProps}
    />
  );
}

export function InputRow({children}) {
  return (
    <Stack
      direction={{xs: 'column', sm: 'row'}}
      spacing={2}
      useFlexGap
      sx={{width: '100%'}}>
      {children}
    </Stack>
  );
}
