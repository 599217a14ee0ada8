import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import BookCover from '../../components/BookCover';
import IconButton from '../../components/buttons/IconButton';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import BookmarkRow from '../../components/player/BookmarkRow';
import {useCore, useStore} from '../../data/store/context';
import {formatClockTime} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import {getBookKey} from '../../logic/units';
import {spacing} from '../../styles/tokens';

/** Returns null until the unit is loaded, and offline if it is not cached. */
function useUnitTitle(unitKey) {
  const {catalog} = useCore();
  const [unit, setUnit] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    catalog.getUnit(unitKey).then(
      (loadedUnit) => isCurrent && setUnit(loadedUnit),
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [catalog, unitKey]);

  // FlashList recycles this card for other units.
  return unit?.key === unitKey ? unit.title : null;
}

export default function LessonBookmarksCard({bookmarks, onPlay, onEdit}) {
  const unitKey = bookmarks[0].unit_key;
  const bookKey = getBookKey(unitKey);
  const unitTitle = useUnitTitle(unitKey);
  const bookTitle = useStore(
    (state) => state.catalog.books.find(({key}) => key === bookKey)?.title_he,
  );

  return (
    <Card isList style={styles.card}>
      <ListRow
        isName
        title={unitTitle ?? bookTitle}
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

const styles = StyleSheet.create({
  card: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
  rows: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
