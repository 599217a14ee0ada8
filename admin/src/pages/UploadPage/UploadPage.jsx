import {MenuItem, Stack, TextField} from '@mui/material';
import {useEffect, useState} from 'react';
import {Confirm, Title} from 'react-admin';
import {useBlocker} from 'react-router-dom';

import {useBooks} from '../../components/BookInput';
import Panel from '../../components/Panel';
import {EDITION_LABELS} from '../../localization/labels';
import DropArea from './DropArea';
import FilesPanel from './FilesPanel';
import {useUploadQueue} from './useUploadQueue';

/** Mounted during an upload: asks before a navigation or a closing tab stops it. */
function NavigationGuard() {
  const blocker = useBlocker(
    ({nextLocation}) => nextLocation.pathname !== '/login',
  );

  useEffect(() => {
    const preventUnload = (event) => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, []);

  return (
    <Confirm
      isOpen={blocker.state === 'blocked'}
      title="לעצור את ההעלאה?"
      content="קבצים שכבר הגיעו יישמרו. כדי להמשיך בפעם אחרת, גררו שוב את אותה תיקייה."
      onConfirm={() => blocker.proceed()}
      onClose={() => blocker.reset()}
    />
  );
}

export default function UploadPage() {
  const booksQuery = useBooks();
  const [bookId, setBookId] = useState('');
  const [edition, setEdition] = useState('standard');
  const queue = useUploadQueue(bookId, edition);
  const book = booksQuery.data?.find(({id}) => id === bookId);
  const hasFiles = queue.groups.all.length > 0;

  function selectBook(event) {
    setBookId(event.target.value);
    setEdition(
      booksQuery.data.find(({id}) => id === event.target.value).editions[0],
    );
  }

  return (
    <Stack spacing={2} sx={{mt: 2}}>
      <Title title="העלאת קבצים" />
      <Panel title="לאיזה ספר שייכים הקבצים?" query={booksQuery}>
        <Stack direction="row" spacing={2} useFlexGap sx={{maxWidth: 560}}>
          <TextField
            select
            label="ספר"
            value={bookId}
            disabled={hasFiles}
            onChange={selectBook}>
            {booksQuery.data?.map(({id, title_he}) => (
              <MenuItem key={id} value={id}>
                {title_he}
              </MenuItem>
            ))}
          </TextField>
          {book?.editions.length > 1 && (
            <TextField
              select
              label="מהדורה"
              value={edition}
              disabled={hasFiles}
              onChange={(event) => setEdition(event.target.value)}>
              {book.editions.map((name) => (
                <MenuItem key={name} value={name}>
                  {EDITION_LABELS[name]}
                </MenuItem>
              ))}
            </TextField>
          )}
        </Stack>
        {book && queue.groups.active.length === 0 && (
          <DropArea
            isCompact={hasFiles}
            isLoading={queue.isMatching}
            onFiles={queue.addFiles}
          />
        )}
      </Panel>
      {hasFiles && (
        <FilesPanel bookId={bookId} edition={edition} queue={queue} />
      )}
      {queue.groups.active.length > 0 && <NavigationGuard />}
    </Stack>
  );
}
