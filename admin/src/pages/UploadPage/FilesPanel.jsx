import {
  Alert,
  Button,
  LinearProgress,
  Stack,
  ToggleButton,
  ToggleButtonGroup,
  Typography,
} from '@mui/material';
import {useState} from 'react';
import {Link} from 'react-router-dom';

import {formatNumber} from '../../../../logic/format';
import Panel from '../../components/Panel';
import {getListPath} from '../../format';
import FileList from './FileList';
import UnitPickerDialog from './UnitPickerDialog';

const GROUP_LABELS = {
  all: 'הכול',
  problems: 'דורשים טיפול',
  ready: 'מוכנים',
  arrived: 'הגיעו',
};

function QueueActions({queue}) {
  const {active, failed, ready} = queue.groups;
  if (active.length > 0) {
    return (
      <Button variant="outlined" onClick={queue.stopUploads}>
        עצירת ההעלאה
      </Button>
    );
  }

  return (
    <Stack direction="row" spacing={1} useFlexGap>
      <Button onClick={queue.clearRows}>ניקוי הרשימה</Button>
      {failed.length > 0 && (
        <Button variant="outlined" onClick={() => queue.uploadRows(failed)}>
          ניסיון נוסף לכל מה שנכשל
        </Button>
      )}
      <Button
        variant="contained"
        disabled={ready.length === 0}
        onClick={() =>
          queue.uploadRows(ready)
        }>{`העלאה (${formatNumber(ready.length)})`}</Button>
    </Stack>
  );
}

export default function FilesPanel({bookId, edition, queue}) {
  const [groupName, setGroupName] = useState('all');
  const [pickedRow, setPickedRow] = useState(null);
  const {groups} = queue;
  const isUploading = groups.active.length > 0;
  const draftsButton = (
    <Button
      component={Link}
      to={getListPath('lessons', {book_id: bookId, edition, status: 'draft'})}
      sx={{whiteSpace: 'nowrap'}}>
      לפרסום הטיוטות
    </Button>
  );

  return (
    <Panel title="הקבצים" action={<QueueActions queue={queue} />}>
      {isUploading && (
        <LinearProgress
          aria-label="התקדמות כל ההעלאה"
          variant="determinate"
          value={
            (100 * groups.arrived.length) /
            (groups.arrived.length + groups.active.length)
          }
        />
      )}
      {!isUploading && groups.arrived.length > 0 && (
        <Alert action={draftsButton}>
          שיעורים חדשים נשמרו כטיוטה. הלומדים יראו אותם רק אחרי הפרסום.
        </Alert>
      )}
      <ToggleButtonGroup
        exclusive
        size="small"
        color="primary"
        aria-label="סינון הקבצים"
        value={groupName}
        onChange={(_, name) => setGroupName(name ?? groupName)}>
        {Object.entries(GROUP_LABELS).map(([name, label]) => (
          <ToggleButton
            key={name}
            value={name}
            sx={{
              px: 2,
              color: 'text.secondary',
            }}>{`${label} · ${formatNumber(groups[name].length)}`}</ToggleButton>
        ))}
      </ToggleButtonGroup>
      {groups[groupName].length > 0 ? (
        <FileList
          key={groupName}
          rows={groups[groupName]}
          queue={queue}
          onPickUnit={setPickedRow}
        />
      ) : (
        <Typography color="textSecondary" sx={{py: 3, textAlign: 'center'}}>
          אין קבצים בקבוצה הזאת.
        </Typography>
      )}
      {pickedRow && (
        <UnitPickerDialog
          bookId={bookId}
          row={pickedRow}
          assignUnit={queue.assignUnit}
          onClose={() => setPickedRow(null)}
        />
      )}
    </Panel>
  );
}
