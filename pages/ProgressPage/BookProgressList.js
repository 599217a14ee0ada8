import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import Chip from '../../components/buttons/Chip';
import Touchable from '../../components/buttons/Touchable';
import Icon from '../../components/Icon';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import ProgressBar from '../../components/ProgressBar';
import {BodyText, Caption, NameText} from '../../components/text/Text';
import {useOpenPage} from '../../components/useOpenPage';
import {getDayDifference} from '../../logic/calendar';
import {formatHebrewDate} from '../../logic/dateFormat';
import {getTranslation} from '../../logic/localization/localization';
import {formatBookCount} from '../../logic/progressText';
import {spacing} from '../../styles/tokens';

function formatSiyum({track, branchLabel, date}) {
  return getTranslation('progress.books.siyum', {
    name: branchLabel,
    when: getTranslation('progress.books.siyumIn', {
      count: getDayDifference(track.today, date),
    }),
    date: formatHebrewDate(date),
  });
}

export default function BookProgressList({books, siyumim}) {
  const openPage = useOpenPage();

  if (books.length === 0) {
    return (
      <Card testID="progress.noBooks" style={styles.empty}>
        <NameText isCentered>
          {getTranslation('progress.books.emptyTitle')}
        </NameText>
        <Caption isCentered>
          {getTranslation('progress.books.emptyMessage')}
        </Caption>
        <Chip
          icon="bookshelf"
          label={getTranslation('progress.books.emptyAction')}
          onPress={() => openPage('Library')}
        />
      </Card>
    );
  }
  return (
    <Card isList>
      {books.map((progress, index) => (
        <Fragment key={progress.book.key}>
          {index > 0 && <Divider />}
          <BookProgressRow
            progress={progress}
            siyumim={siyumim.filter(
              ({track}) => track.book.key === progress.book.key,
            )}
            onPress={() => openPage('Book', {bookKey: progress.book.key})}
          />
        </Fragment>
      ))}
    </Card>
  );
}

function BookProgressRow({progress, siyumim, onPress}) {
  const {book, completedCount, unitCount, percentage} = progress;
  const countText = formatBookCount(progress);
  const siyumTexts = [...new Set(siyumim.map(formatSiyum))];

  return (
    <Touchable
      testID={`progress.book.${book.key}`}
      aria-label={[
        book.title_he,
        countText,
        `${percentage}%`,
        ...siyumTexts,
      ].join(', ')}
      onPress={onPress}
      style={styles.book}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <NameText>{book.title_he}</NameText>
          <Caption>{countText}</Caption>
        </View>
        <BodyText
          testID={`progress.book.${book.key}.percentage`}
          weight="semiBold"
          color="primary">
          {percentage}%
        </BodyText>
      </View>
      <ProgressBar progress={completedCount / Math.max(1, unitCount)} />
      {siyumTexts.map((text) => (
        <View key={text} style={styles.row}>
          <Icon name="flag-checkered" size={16} color="accent" />
          <Caption style={styles.siyum}>{text}</Caption>
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  empty: {alignItems: 'center', gap: spacing.xs},
  book: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  siyum: {flex: 1},
});
