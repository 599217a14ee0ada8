import PublishIcon from '@mui/icons-material/Publish';
import {
  Button,
  FormControlLabel,
  Radio,
  RadioGroup,
  TextField,
  Typography,
} from '@mui/material';
import {useState} from 'react';
import {useNotify} from 'react-admin';

import {formatNumber} from '../../../../logic/format';
import {sendRequest} from '../../api/client';
import {useApiAction} from '../../api/hooks';
import ConfirmButton from '../../components/ConfirmButton';
import FormDialog from '../../components/FormDialog';

function describeResult({changed_count, incomplete_count}, isScheduled) {
  const changed = `שיעורים ש${isScheduled ? 'תוזמנו' : 'פורסמו'}: ${formatNumber(changed_count)}.`;
  return incomplete_count > 0
    ? `${changed} לא פורסמו, כי חסר בהם קובץ: ${formatNumber(incomplete_count)}.`
    : changed;
}

function PublishDialog({selection, lessonCount, onDone, onClose}) {
  const notify = useNotify();
  const [timing, setTiming] = useState('now');
  const [localDateTime, setLocalDateTime] = useState('');
  const isScheduled = timing === 'later';
  const publish = useApiAction(
    () => {
      const publishAt = isScheduled
        ? new Date(localDateTime).toISOString()
        : undefined;
      return sendRequest('POST', '/admin/lessons/publish', {
        body: {...selection, publish_at: publishAt},
      });
    },
    {
      onSuccess(result) {
        notify(describeResult(result, isScheduled), {
          type: result.incomplete_count > 0 ? 'warning' : 'success',
        });
        onClose();
        onDone?.();
      },
    },
  );

  return (
    <FormDialog
      title={
        lessonCount === 1
          ? 'פרסום השיעור'
          : `פרסום ${formatNumber(lessonCount)} שיעורים`
      }
      maxWidth="xs"
      submitLabel={isScheduled ? 'תזמון' : 'פרסום עכשיו'}
      isPending={publish.isPending}
      onSubmit={publish.mutate}
      onClose={onClose}>
      <Typography color="textSecondary">
        יפורסמו רק שיעורים שיש בהם גם הקלטה וגם דף לימוד.
      </Typography>
      <RadioGroup
        aria-label="מועד הפרסום"
        value={timing}
        onChange={(_, value) => setTiming(value)}>
        <FormControlLabel value="now" control={<Radio />} label="עכשיו" />
        <FormControlLabel
          value="later"
          control={<Radio />}
          label="במועד מסוים"
        />
      </RadioGroup>
      {isScheduled && (
        <TextField
          type="datetime-local"
          label="תאריך ושעה"
          helperText="לפי השעון של המחשב הזה."
          required
          value={localDateTime}
          onChange={(event) => setLocalDateTime(event.target.value)}
          slotProps={{inputLabel: {shrink: true}}}
        />
      )}
    </FormDialog>
  );
}

/** `selection` is `{lesson_ids}` or `{filter}`. */
export function PublishButton({
  label = 'פרסום',
  variant,
  size,
  ...dialogProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        variant={variant}
        size={size}
        startIcon={<PublishIcon />}
        disabled={!dialogProps.lessonCount}
        onClick={() => setIsOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <PublishDialog {...dialogProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function UnpublishButton({selection, size, onDone}) {
  const unpublish = useApiAction(
    () => sendRequest('POST', '/admin/lessons/unpublish', {body: selection}),
    {successMessage: 'הפרסום בוטל.', onSuccess: onDone},
  );

  return (
    <ConfirmButton
      size={size}
      label="ביטול הפרסום"
      message="במקום השיעור יראו הלומדים ״ההקלטה בהכנה״. ההתקדמות שלהם תישמר."
      onConfirm={() => unpublish.mutate()}
    />
  );
}
