import {Box, LinearProgress, Link, Stack, Typography} from '@mui/material';
import {useState} from 'react';
import {DeleteButton, ShowBase, Title, useRecordContext} from 'react-admin';

import {formatBytes, formatClockTime} from '../../../../logic/format';
import {getMediaUrl} from '../../api/client';
import {useApiAction} from '../../api/hooks';
import {FILE_EXTENSIONS, uploadLessonFile} from '../../api/uploadFile';
import FileButton from '../../components/FileButton';
import Panel from '../../components/Panel';
import StatusChip from '../../components/StatusChip';
import {formatDateTime} from '../../format';
import {EDITION_LABELS, FILE_KIND_LABELS} from '../../localization/labels';
import {LESSON_STATUSES} from './lessonStatuses';
import {PublishButton, UnpublishButton} from './publishButtons';

function FilePanel({lesson, kind, children}) {
  const [progress, setProgress] = useState(0);
  const hasFile = lesson[`${kind}_path`] !== null;
  const upload = useApiAction(
    (file) =>
      uploadLessonFile({
        unitId: lesson.unit_id,
        edition: lesson.edition,
        kind,
        file,
        onProgress: setProgress,
      }),
    {
      successMessage: hasFile
        ? 'הקובץ הוחלף. ההתקדמות של הלומדים נשמרה.'
        : 'הקובץ הועלה.',
    },
  );
  const button = (
    <FileButton
      accept={FILE_EXTENSIONS[kind]}
      loading={upload.isPending}
      onFiles={([file]) => upload.mutate(file)}>
      {hasFile ? 'החלפת הקובץ' : 'העלאת קובץ'}
    </FileButton>
  );

  return (
    <Panel title={FILE_KIND_LABELS[kind]} action={button}>
      {upload.isPending && (
        <LinearProgress
          aria-label="התקדמות ההעלאה"
          variant="determinate"
          value={progress * 100}
        />
      )}
      {hasFile ? (
        children
      ) : (
        <Typography color="textSecondary">הקובץ עדיין לא הועלה.</Typography>
      )}
    </Panel>
  );
}

function LessonDetails() {
  const lesson = useRecordContext();
  if (!lesson) {
    return null;
  }
  const selection = {lesson_ids: [lesson.id]};
  const isReleased = lesson.published_at !== null;
  const actions = (
    <Stack direction="row" spacing={1} useFlexGap>
      {isReleased ? (
        <UnpublishButton selection={selection} />
      ) : (
        <DeleteButton mutationMode="pessimistic" size="medium" />
      )}
      {['draft', 'scheduled'].includes(lesson.status) && (
        <PublishButton
          variant="contained"
          selection={selection}
          lessonCount={1}
        />
      )}
    </Stack>
  );

  return (
    <Stack spacing={2} sx={{mt: 2, maxWidth: 900}}>
      <Title title="שיעור" />
      <Panel title={lesson.path_he} action={actions}>
        <Stack
          direction="row"
          spacing={1.5}
          useFlexGap
          sx={{alignItems: 'center'}}>
          <StatusChip {...LESSON_STATUSES[lesson.status]} />
          <Typography color="textSecondary">
            {[
              lesson.book_title_he,
              `מהדורה: ${EDITION_LABELS[lesson.edition]}`,
              formatDateTime(lesson.published_at),
            ]
              .filter(Boolean)
              .join(' · ')}
          </Typography>
        </Stack>
      </Panel>
      <FilePanel lesson={lesson} kind="audio">
        <Box
          component="audio"
          controls
          preload="metadata"
          src={getMediaUrl(lesson.audio_path)}
          aria-label="השמעת ההקלטה"
          dir="ltr"
          sx={{width: '100%'}}
        />
        <Typography color="textSecondary">{`${formatClockTime(lesson.audio_seconds)} · ${formatBytes(lesson.audio_bytes)}`}</Typography>
      </FilePanel>
      <FilePanel lesson={lesson} kind="pdf">
        <Box
          component="iframe"
          title="דף הלימוד"
          src={getMediaUrl(lesson.pdf_path)}
          sx={{width: '100%', height: 520, border: 0, borderRadius: 1}}
        />
        <Link
          href={getMediaUrl(lesson.pdf_path)}
          target="_blank"
          rel="noreferrer">{`פתיחה בחלון חדש (${formatBytes(lesson.pdf_bytes)})`}</Link>
      </FilePanel>
    </Stack>
  );
}

export default function LessonPage() {
  return (
    <ShowBase>
      <LessonDetails />
    </ShowBase>
  );
}
