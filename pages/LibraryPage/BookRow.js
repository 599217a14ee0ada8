import {StyleSheet} from 'react-native';

import AccentNote from '../../components/AccentNote';
import BookCover from '../../components/BookCover';
import CardSegment from '../../components/layout/CardSegment';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import {BodyText} from '../../components/text/Text';
import {formatNumber} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

function formatExtent(book) {
  return [
    getTranslation(`library.divisions.${book.key}`, {defaultValue: ''}),
    book.listed_unit_count < book.unit_count &&
      getTranslation('library.selectedTractates'),
    `${formatNumber(book.listed_unit_count)} ${book.unit_plural_he}`,
    book.editions.includes('chavruta') && getTranslation('library.hasChavruta'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function BookRow({row, onOpen}) {
  const {book, completedCount, percentage} = row.progress;
  const extent = formatExtent(book);
  const isStarted = completedCount > 0;
  const label = [
    book.title_he,
    extent,
    isStarted && getTranslation('library.completedPercentage', {percentage}),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <CardSegment isStart={row.isStart} isEnd={row.isEnd}>
      {!row.isStart && <Divider />}
      <ListRow
        testID={`library.book.${book.key}`}
        aria-label={label}
        isName
        title={book.title_he}
        subtitle={extent}
        startElement={<BookCover bookKey={book.key} />}
        detailElement={
          isStarted && (
            <BodyText
              weight="semiBold"
              color="primary"
              style={styles.percentage}>
              {percentage}%
            </BodyText>
          )
        }
        onPress={() => onOpen(book.key)}
        style={styles.row}
      />
      {book.sponsor_text ? (
        <AccentNote style={styles.sponsor}>{book.sponsor_text}</AccentNote>
      ) : null}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 78, paddingEnd: spacing.sm},
  percentage: {marginEnd: -spacing.sm},
  sponsor: {marginHorizontal: spacing.lg, marginBottom: spacing.md},
});
