import {StyleSheet, View} from 'react-native';

import AccentNote from '../../components/AccentNote';
import BookCover from '../../components/BookCover';
import Touchable from '../../components/buttons/Touchable';
import SectionTitle from '../../components/layout/SectionTitle';
import {Caption} from '../../components/text/Text';
import {useIsLargeText} from '../../components/useIsLargeText';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

/** The single books, as a row of covers. `books` are `selectBookProgress` entries. */
export default function BookShelf({books, onOpen}) {
  const columnStyle = useIsLargeText() ? styles.half : styles.quarter;

  return (
    <View style={styles.shelf}>
      <SectionTitle>{getTranslation('library.singleBooks')}</SectionTitle>
      <View style={styles.covers}>
        {books.map(({book, completedCount, percentage}) => (
          <Touchable
            key={book.key}
            testID={`library.book.${book.key}`}
            aria-label={
              completedCount > 0
                ? `${book.title_he}, ${getTranslation('library.completedPercentage', {percentage})}`
                : book.title_he
            }
            onPress={() => onOpen(book.key)}
            style={[styles.book, columnStyle]}>
            <BookCover bookKey={book.key} width={64} style={styles.cover} />
            <Caption weight="semiBold" color="text" isCentered>
              {book.title_he}
            </Caption>
            {completedCount > 0 && (
              <Caption weight="semiBold" color="primary">
                {percentage}%
              </Caption>
            )}
          </Touchable>
        ))}
      </View>
      {books
        .filter(({book}) => book.sponsor_text)
        .map(({book}) => (
          <AccentNote
            key={
              book.key
            }>{`${book.title_he}: ${book.sponsor_text}`}</AccentNote>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  covers: {flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md},
  book: {alignItems: 'center'},
  quarter: {width: '25%'},
  half: {width: '50%'},
  cover: {marginBottom: spacing.sm},
});
