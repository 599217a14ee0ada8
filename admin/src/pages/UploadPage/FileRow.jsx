import CloseIcon from '@mui/icons-material/Close';
import {
  Box,
  Button,
  IconButton,
  LinearProgress,
  Typography,
} from '@mui/material';
import {Fragment, memo} from 'react';

import {formatBytes} from '../../../../logic/format';
import {FILE_EXTENSIONS} from '../../api/uploadFile';
import FileButton from '../../components/FileButton';
import StatusChip from '../../components/StatusChip';

const STATE_CHIPS = {
  unsupported: {label: 'סוג קובץ לא נתמך', tone: 'warning'},
  unmatched: {label: 'לא נמצאה יחידה', tone: 'warning'},
  ambiguous: {label: 'מתאים לכמה יחידות', tone: 'warning'},
  duplicate: {label: 'קובץ נוסף לאותה יחידה', tone: 'warning'},
  queued: {label: 'בתור', tone: 'neutral'},
  uploaded: {label: 'הועלה', tone: 'positive'},
  skipped: {label: 'כבר קיים בשרת', tone: 'positive'},
};

export const ROW_HEIGHT = 52;

const ROW_STYLE = {
  position: 'absolute',
  insetInline: 0,
  height: ROW_HEIGHT,
  display: 'grid',
  gridTemplateColumns:
    'minmax(0, 3fr) 72px minmax(0, 3fr) minmax(0, 3fr) 236px',
  alignItems: 'center',
  columnGap: 2,
  paddingInlineStart: 2,
  borderBottom: 1,
  borderColor: 'divider',
};

function getReadyChip({stored, file}) {
  if (stored === null) {
    return {label: 'מוכן להעלאה', tone: 'neutral'};
  }
  if (stored.byte_count === file.size) {
    return {label: 'קיים בשרת, יוחלף רק אם השתנה', tone: 'neutral'};
  }
  return {
    label: stored.is_published ? 'יחליף קובץ שכבר פורסם' : 'יחליף קובץ קיים',
    tone: 'warning',
  };
}

function RowStatus({row}) {
  if (row.state === 'uploading') {
    return (
      <LinearProgress
        aria-label="התקדמות ההעלאה"
        variant="determinate"
        value={row.progress * 100}
      />
    );
  }
  if (row.state === 'failed') {
    return (
      <Typography variant="body2" color="error">
        {row.error.message}
      </Typography>
    );
  }
  return (
    <div>
      <StatusChip
        {...(row.state === 'ready'
          ? getReadyChip(row)
          : STATE_CHIPS[row.state])}
      />
    </div>
  );
}

function FileRow({row, queue, onPickUnit, top}) {
  const isEditable = ['idle', 'failed'].includes(row.phase);

  return (
    <Box role="listitem" aria-label={row.name} style={{top}} sx={ROW_STYLE}>
      <Typography variant="body2" noWrap title={row.name}>
        {row.name.split('/').map((segment, index) => (
          <Fragment key={index}>
            {index > 0 && ' › '}
            <bdi>{segment}</bdi>
          </Fragment>
        ))}
      </Typography>
      <Typography variant="body2" color="textSecondary">
        {formatBytes(row.file.size)}
      </Typography>
      <Typography
        variant="body2"
        noWrap
        title={row.unit?.path_he}
        sx={{fontWeight: 600}}>
        {row.unit?.path_he}
      </Typography>
      <RowStatus row={row} />
      <Box sx={{textAlign: 'end', whiteSpace: 'nowrap'}}>
        {row.phase === 'failed' && (
          <>
            <Button size="small" onClick={() => queue.uploadRows([row])}>
              ניסיון נוסף
            </Button>
            <FileButton
              size="small"
              accept={FILE_EXTENSIONS[row.kind]}
              onFiles={([file]) => queue.replaceFile(row, file)}>
              קובץ אחר
            </FileButton>
          </>
        )}
        {row.phase === 'idle' && row.kind && (
          <Button size="small" onClick={() => onPickUnit(row)}>
            {row.unit ? 'יחידה אחרת' : 'בחירת יחידה'}
          </Button>
        )}
        {isEditable && (
          <IconButton
            aria-label="הסרה מהרשימה"
            onClick={() => queue.removeRow(row)}>
            <CloseIcon fontSize="small" />
          </IconButton>
        )}
      </Box>
    </Box>
  );
}

// Scrolling renders only the rows that come into view.
export default memo(FileRow);
