import {
  MAX_NOTE_LENGTH,
  isValidNote,
  normalizeNote,
} from '../../logic/bookmarks';
import {getTranslation} from '../../logic/localization/localization';

function validateNote(note) {
  if (!isValidNote(note)) {
    throw new RangeError(`note exceeds ${MAX_NOTE_LENGTH} characters`);
  }
  return normalizeNote(note);
}

/** Creates, edits and deletes the bookmarks in `state.records.bookmarks`. */
export function createBookmarksController({
  store,
  services,
  snackbar,
  records,
}) {
  function updateBookmark(bookmarkId, changes) {
    const bookmark = store.getState().records.bookmarks.get(bookmarkId);
    // The snackbar's undo can outlive the records, after a sign-out.
    if (bookmark) {
      records.save('bookmarks', {...bookmark, ...changes});
    }
  }

  return {
    /** Returns the new bookmark's id. */
    add(lesson, positionSeconds, note = '') {
      const id = services.createUuid();
      records.save('bookmarks', {
        id,
        lesson_id: lesson.id,
        unit_key: lesson.unit_key,
        position_seconds: Math.floor(positionSeconds),
        note: validateNote(note),
        deleted: false,
      });
      return id;
    },

    setNote(bookmarkId, note) {
      updateBookmark(bookmarkId, {note: validateNote(note)});
    },

    remove(bookmarkId) {
      updateBookmark(bookmarkId, {deleted: true});
      snackbar.show({
        message: getTranslation('bookmarks.deleted'),
        actionLabel: getTranslation('common.undo'),
        onAction: () => updateBookmark(bookmarkId, {deleted: false}),
      });
    },
  };
}
