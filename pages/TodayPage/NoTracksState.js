import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import BookCover from '../../components/BookCover';
import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import SectionTitle from '../../components/layout/SectionTitle';
import {BodyText, Heading} from '../../components/text/Text';
import {useThemedStyles} from '../../components/theme';
import ScheduleRow from '../../components/tracks/ScheduleRow';
import {useOpenPage} from '../../components/useOpenPage';
import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';

const SHELF_COVERS = [
  {bookKey: 'mishnah', width: 58},
  {bookKey: 'bavli', width: 74},
  {bookKey: 'mishneh_torah', width: 62},
];

/** A schedule of a partly listed book has no lesson on many days, so it is not suggested. */
function isSuggested(schedule, books) {
  const book = books.find(({key}) => key === schedule.book_key);
  return (
    schedule.is_worldwide &&
    book !== undefined &&
    book.listed_unit_count === book.unit_count
  );
}

export default function NoTracksState() {
  const styles = useThemedStyles(createStyles);
  const openPage = useOpenPage();
  const schedules = useStore((state) => state.catalog.schedules);
  const books = useStore((state) => state.catalog.books);
  const suggestions = schedules.filter((schedule) =>
    isSuggested(schedule, books),
  );

  return (
    <>
      <View testID="today.empty" style={styles.intro}>
        <View style={styles.shelf}>
          {SHELF_COVERS.map((cover) => (
            <BookCover key={cover.bookKey} {...cover} />
          ))}
        </View>
        <Heading isCentered style={styles.title}>
          {getTranslation('today.empty.title')}
        </Heading>
        <BodyText isCentered color="textSecondary" style={styles.message}>
          {getTranslation('today.empty.message')}
        </BodyText>
        <Button
          testID="today.empty.library"
          label={getTranslation('today.empty.library')}
          onPress={() => openPage('Library')}
          style={styles.button}
        />
      </View>
      {suggestions.length > 0 && (
        <>
          <SectionTitle>
            {getTranslation('today.empty.suggestions')}
          </SectionTitle>
          <Card isList>
            {suggestions.map((schedule, index) => (
              <Fragment key={schedule.key}>
                {index > 0 && <Divider />}
                <ScheduleRow
                  testID={`today.suggestion.${schedule.key}`}
                  schedule={schedule}
                />
              </Fragment>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    intro: {alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl},
    shelf: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: spacing.xs,
      paddingHorizontal: spacing.xl,
      borderBottomWidth: 5,
      borderBottomColor: colors.heatmapLevel1,
    },
    title: {marginTop: spacing.lg},
    message: {maxWidth: 320},
    button: {minWidth: 238, marginTop: spacing.sm},
  });
