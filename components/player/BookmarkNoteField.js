import {MAX_NOTE_LENGTH, isValidNote} from '../../logic/bookmarks';
import {getTranslation} from '../../logic/localization/localization';
import FormTextField from '../inputs/FormTextField';

function validateNote(note) {
  return (
    isValidNote(note) ||
    getTranslation('bookmarks.noteTooLong', {max: MAX_NOTE_LENGTH})
  );
}

/** A bookmark's note, as the field `name` of a react-hook-form `control`. */
export default function BookmarkNoteField({control, name, onSubmit}) {
  return (
    <FormTextField
      testID="bookmark.note"
      control={control}
      name={name}
      validate={validateNote}
      label={getTranslation('bookmarks.note')}
      placeholder={getTranslation('bookmarks.notePlaceholder')}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
