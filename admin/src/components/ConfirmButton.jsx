import {Button} from '@mui/material';
import {useState} from 'react';
import {Confirm} from 'react-admin';

/** A button that calls `onConfirm` after the editor has read `message`. */
export default function ConfirmButton({
  label,
  message,
  onConfirm,
  ...buttonProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  function confirmAction() {
    setIsOpen(false);
    onConfirm();
  }

  return (
    <>
      <Button onClick={() => setIsOpen(true)} {...buttonProps}>
        {label}
      </Button>
      <Confirm
        isOpen={isOpen}
        title={label}
        content={message}
        onConfirm={confirmAction}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
