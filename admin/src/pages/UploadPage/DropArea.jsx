import CloudUploadIcon from '@mui/icons-material/CloudUploadOutlined';
import {Stack, Typography} from '@mui/material';
import {useDropzone} from 'react-dropzone';

import {formatBytes} from '../../../../logic/format';
import {MAX_FILE_BYTES} from '../../api/uploadFile';
import FileButton from '../../components/FileButton';

export default function DropArea({isCompact, isLoading, onFiles}) {
  const {getRootProps, isDragActive} = useDropzone({
    onDrop: (files) => onFiles(files),
    noClick: true,
    noKeyboard: true,
  });
  const areaStyle = {
    p: isCompact ? 1.5 : 5,
    alignItems: 'center',
    justifyContent: 'center',
    textAlign: 'center',
    border: '2px dashed',
    borderColor: isDragActive ? 'primary.main' : 'divider',
    borderRadius: 1.5,
    bgcolor: isDragActive ? 'background.default' : undefined,
  };

  return (
    <Stack
      {...getRootProps()}
      direction={isCompact ? 'row' : 'column'}
      spacing={1.5}
      useFlexGap
      sx={areaStyle}>
      <CloudUploadIcon color="primary" sx={{fontSize: isCompact ? 28 : 56}} />
      <Typography sx={{fontWeight: 700}}>גררו לכאן תיקייה או קבצים</Typography>
      <Stack direction="row" spacing={1} useFlexGap>
        <FileButton
          variant="outlined"
          loading={isLoading}
          inputProps={{webkitdirectory: ''}}
          onFiles={onFiles}>
          בחירת תיקייה
        </FileButton>
        <FileButton
          variant="outlined"
          loading={isLoading}
          inputProps={{multiple: true}}
          onFiles={onFiles}>
          בחירת קבצים
        </FileButton>
      </Stack>
      {!isCompact && (
        <Typography color="textSecondary">
          שם הקובץ קובע את היחידה, למשל <bdi>ברכות יב.mp3</bdi> או{' '}
          <bdi>Berakhot_012.pdf</bdi>.
          <br />
          {`הקלטות MP3 או M4A עד ${formatBytes(MAX_FILE_BYTES.audio)}, ודפי PDF עד ${formatBytes(MAX_FILE_BYTES.pdf)}.`}
        </Typography>
      )}
    </Stack>
  );
}
