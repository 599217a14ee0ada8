import {memo, useCallback} from 'react';
import {StyleSheet, View} from 'react-native';

import BookCover from '../../components/BookCover';
import IconButton from '../../components/buttons/IconButton';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import BookmarkRow from '../../components/player/BookmarkRow';
import {useCatalogLoad} from '../../components/useCatalogLoad';
import {selectBook, selectUnit} from '../../data/catalog/selectors';
import {useCore, useStore} from '../../data/store/context';
import {formatClockTime} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import {getBookKey} from '../../logic/units';
import {spacing} from '../../styles/tokens';

function LessonBookmarksCard({bookmarks, onPlay, onEdit}) {
  const unitKey = bookmarks[0].unit_key;
  const bookKey = getBookKey(unitKey);
  const {catalog} = useCore();
  const unitTitle = useStore((state) => selectUnit(state, unitKey)?.title);
  const bookTitle = useStore((state) => selectBook(state, bookKey)?.title_he);

  // Offline, a unit that is not cached is listed under its book's title.
  // The load has no result, because a result would render the card again.
  useCatalogLoad(
    useCallback(async () => {
      await catalog.getUnit(unitKey);
    }, [catalog, unitKey]),
  );

  return (
    <Card isList style={styles.card}>
      <ListRow
        isName
        title={
          unitTitle ?? bookTitle ?? getTranslation('progress.day.removedUnit')
        }
        subtitle={unitTitle && bookTitle}
        startElement={<BookCover bookKey={bookKey} width={32} />}
      />
      <Divider />
      <View style={styles.rows}>
        {bookmarks.map((bookmark) => (
          <BookmarkRow
            key={bookmark.id}
            bookmark={bookmark}
            onPlay={onPlay}
            action={
              <IconButton
                testID="bookmark.edit"
                icon="pencil-outline"
                iconSize={22}
                color="textSecondary"
                label={getTranslation('bookmarks.edit', {
                  time: formatClockTime(bookmark.position_seconds),
                })}
                onPress={() => onEdit(bookmark)}
              />
            }
          />
        ))}
      </View>
    </Card>
  );
}

export default memo(LessonBookmarksCard);

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  rows: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
