import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';

import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import SectionTitle from '../../components/layout/SectionTitle';
import BookmarkNoteField from '../../components/player/BookmarkNoteField';
import BookmarkRow from '../../components/player/BookmarkRow';
import Sheet from '../../components/popups/Sheet';
import {selectLessonBookmarks} from '../../data/bookmarks/selectors';
import {useCore, useStore} from '../../data/store/context';
import {formatClockTime} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';

/** Opens a sheet that adds a bookmark at the moment of the tap and lists the lesson's others. */
export default function BookmarkButton({
  lesson,
  title,
  getPosition,
  onPlayFrom,
}) {
  const {bookmarks, snackbar} = useCore();
  const lessonBookmarks = useStore((state) =>
    selectLessonBookmarks(state, lesson.id),
  );
  const [positionSeconds, setPositionSeconds] = useState(null);
  // The form outlives the sheet, so dismissing it keeps a typed note.
  const {control, handleSubmit, reset} = useForm({defaultValues: {note: ''}});
  const count = lessonBookmarks.length;
  const closeSheet = () => setPositionSeconds(null);

  const addBookmark = handleSubmit(({note}) => {
    bookmarks.add(lesson, positionSeconds, note);
    reset();
    closeSheet();
    snackbar.show({message: getTranslation('bookmarks.added')});
  });

  function playBookmark(bookmark) {
    closeSheet();
    onPlayFrom(bookmark.position_seconds);
  }

  // The sheet would cover the snackbar's undo.
  function removeBookmark(bookmark) {
    closeSheet();
    bookmarks.remove(bookmark.id);
  }

  return (
    <View>
      <IconButton
        testID="lesson.bookmarks"
        icon={count > 0 ? 'bookmark-plus' : 'bookmark-plus-outline'}
        variant="tonal"
        size={48}
        isSquare
        label={getTranslation('bookmarks.buttonLabel', {count})}
        onPress={() => setPositionSeconds(getPosition())}
      />
      <Sheet
        testID="lesson.bookmarkSheet"
        title={getTranslation('bookmarks.title')}
        subtitle={title}
        isVisible={positionSeconds !== null}
        onClose={closeSheet}>
        <BookmarkNoteField
          control={control}
          name="note"
          onSubmit={addBookmark}
        />
        <Button
          testID="bookmark.add"
          icon="bookmark-plus-outline"
          label={getTranslation('bookmarks.add', {
            time: formatClockTime(positionSeconds),
          })}
          onPress={addBookmark}
        />
        {count > 0 && (
          <View>
            <SectionTitle>{getTranslation('bookmarks.inLesson')}</SectionTitle>
            {lessonBookmarks.map((bookmark) => (
              <BookmarkRow
                key={bookmark.id}
                bookmark={bookmark}
                onPlay={playBookmark}
                action={
                  <IconButton
                    testID="bookmark.delete"
                    icon="trash-can-outline"
                    color="textSecondary"
                    label={getTranslation('bookmarks.deleteAt', {
                      time: formatClockTime(bookmark.position_seconds),
                    })}
                    onPress={() => removeBookmark(bookmark)}
                  />
                }
              />
            ))}
          </View>
        )}
      </Sheet>
    </View>
  );
}
