import UploadFileIcon from '@mui/icons-material/UploadFile';
import {
  Alert,
  AlertTitle,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
} from '@mui/material';

import {getCsvProblemMessage} from '../localization/csvMessages';
import FileButton from './FileButton';

function ImportError({error}) {
  const problems = error.code === 'invalid_csv' ? error.details.problems : [];

  return (
    <Alert severity="error">
      <AlertTitle>{error.message}</AlertTitle>
      {problems.map((problem, index) => (
        <div key={index}>{getCsvProblemMessage(problem)}</div>
      ))}
    </Alert>
  );
}

/** `upload` is the mutation that receives the chosen file. `children` explain its columns. */
export default function CsvImportDialog({
  title,
  upload,
  action,
  onClose,
  children,
}) {
  return (
    <Dialog open onClose={onClose} fullWidth maxWidth="md">
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>
          {children}
          {upload.isError && <ImportError error={upload.error} />}
        </Stack>
      </DialogContent>
      <DialogActions sx={{px: 3, pb: 2}}>
        <Button onClick={onClose}>סגירה</Button>
        <FileButton
          accept=".csv,text/csv"
          onFiles={([file]) => upload.mutate(file)}
          variant={action ? 'outlined' : 'contained'}
          startIcon={<UploadFileIcon />}
          loading={upload.isPending}>
          בחירת קובץ
        </FileButton>
        {action}
      </DialogActions>
    </Dialog>
  );
}
