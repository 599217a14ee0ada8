import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
} from '@mui/material';

export default function FormDialog({
  title,
  submitLabel,
  submitColor,
  isPending,
  isSubmitDisabled,
  error,
  maxWidth = 'sm',
  onSubmit,
  onClose,
  children,
}) {
  function submitForm(event) {
    event.preventDefault();
    // React events bubble through portals, to any form that contains the dialog.
    event.stopPropagation();
    onSubmit();
  }

  return (
    <Dialog
      open
      onClose={onClose}
      fullWidth
      maxWidth={maxWidth}
      slotProps={{paper: {component: 'form', onSubmit: submitForm}}}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Stack spacing={2} sx={{pt: 1}}>
          {children}
          {error && <Alert severity="error">{error.message}</Alert>}
        </Stack>
      </DialogContent>
      <DialogActions sx={{px: 3, pb: 2}}>
        <Button onClick={onClose}>ביטול</Button>
        <Button
          type="submit"
          variant="contained"
          color={submitColor}
          loading={isPending}
          disabled={isSubmitDisabled}>
          {submitLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
