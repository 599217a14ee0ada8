import {useForm} from 'react-hook-form';

import Button from '../../components/buttons/Button';
import BookmarkNoteField from '../../components/player/BookmarkNoteField';
import Sheet from '../../components/popups/Sheet';
import {useCore} from '../../data/store/context';
import {isValidNote} from '../../logic/bookmarks';
import {formatClockTime} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';

/** Edits or deletes `bookmark`; hidden while that is null. */
export default function BookmarkEditSheet({bookmark, onClose}) {
  return bookmark && <OpenEditSheet bookmark={bookmark} onClose={onClose} />;
}

function OpenEditSheet({bookmark, onClose}) {
  const {bookmarks} = useCore();
  const {control, handleSubmit, getValues} = useForm({
    defaultValues: {note: bookmark.note},
  });

  // Dismissing the sheet saves too, so that a typed note is not lost.
  function saveAndClose() {
    const {note} = getValues();
    if (note !== bookmark.note && isValidNote(note)) {
      bookmarks.setNote(bookmark.id, note);
    }
    onClose();
  }

  function removeBookmark() {
    bookmarks.remove(bookmark.id);
    onClose();
  }

  const submitNote = handleSubmit(saveAndClose);

  return (
    <Sheet
      testID="bookmarks.editSheet"
      isVisible
      title={getTranslation('bookmarks.editTitle', {
        time: formatClockTime(bookmark.position_seconds),
      })}
      onClose={saveAndClose}>
      <BookmarkNoteField control={control} name="note" onSubmit={submitNote} />
      <Button
        testID="bookmark.save"
        label={getTranslation('common.save')}
        onPress={submitNote}
      />
      <Button
        testID="bookmark.delete"
        variant="dangerText"
        icon="trash-can-outline"
        label={getTranslation('bookmarks.delete')}
        onPress={removeBookmark}
      />
    </Sheet>
  );
}
