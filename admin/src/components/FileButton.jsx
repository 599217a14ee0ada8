import {Button} from '@mui/material';
import {useRef} from 'react';

/** A button that opens the file picker and passes the chosen files to `onFiles`. */
export default function FileButton({
  accept,
  inputProps,
  onFiles,
  ...buttonProps
}) {
  const inputRef = useRef(null);

  function passChosenFiles(event) {
    const files = [...event.target.files];
    // Clearing the input lets the editor choose the same file again after correcting it.
    event.target.value = '';
    if (files.length > 0) {
      onFiles(files);
    }
  }

  return (
    <>
      <Button onClick={() => inputRef.current.click()} {...buttonProps} />
      <input
        ref={inputRef}
        type="file"
        accept={accept}
        hidden
        onChange={passChosenFiles}
        {...inputProps}
      />
    </>
  );
}
