import {StyleSheet, View} from 'react-native';

import AccentNote from '../../components/AccentNote';
import BookCover from '../../components/BookCover';
import Touchable from '../../components/buttons/Touchable';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import Toggle from '../../components/inputs/Toggle';
import Card from '../../components/layout/Card';
import ProgressBar from '../../components/ProgressBar';
import {BodyText, Caption} from '../../components/text/Text';
import {selectBookProgress} from '../../data/achievements/selectors';
import {useCore, useStore} from '../../data/store/context';
import {selectEdition} from '../../data/tracks/selectors';
import {getTranslation} from '../../logic/localization/localization';
import {formatBookCount} from '../../logic/progressText';
import {MIN_TOUCH_SIZE, spacing} from '../../styles/tokens';

export default function BookSummary({book, follows, tracks, onChooseTrack}) {
  const core = useCore();
  const edition = useStore((state) => selectEdition(state, book.key));
  const progress = useStore(selectBookProgress).find(
    (entry) => entry.book.key === book.key,
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <BookCover bookKey={book.key} />
        <View style={styles.progress}>
          <View style={styles.row}>
            <BodyText testID="book.count" weight="semiBold" style={styles.fill}>
              {formatBookCount(progress)}
            </BodyText>
            <BodyText
              testID="book.percentage"
              weight="semiBold"
              color="primary">
              {progress.percentage}%
            </BodyText>
          </View>
          <ProgressBar
            label={getTranslation('book.progressLabel')}
            progress={progress.completedCount / Math.max(1, progress.unitCount)}
          />
        </View>
      </View>
      {book.description_he ? <Caption>{book.description_he}</Caption> : null}
      {book.sponsor_text ? <AccentNote>{book.sponsor_text}</AccentNote> : null}
      {book.editions.length > 1 && (
        <SegmentedControl
          testID="book.edition"
          label={getTranslation('book.edition.label')}
          options={book.editions.map((value) => ({
            value,
            label: getTranslation(`book.edition.${value}`),
          }))}
          value={edition}
          onChange={(value) => core.tracks.setEdition(book.key, value)}
        />
      )}
      <FollowRow
        follows={follows}
        tracks={tracks}
        onChooseTrack={onChooseTrack}
      />
    </Card>
  );
}

function formatTrack({name, units}) {
  return units.length > 0
    ? getTranslation('book.follow.today', {name, unit: units[0].title})
    : name;
}

function FollowRow({follows, tracks, onChooseTrack}) {
  const core = useCore();
  const label = getTranslation('book.follow.label');
  const description =
    tracks.map(formatTrack).join('\n') || getTranslation('book.follow.hint');

  // With several tracks, the sheet asks which one to remove.
  const toggleFollow = () =>
    follows.length === 1
      ? core.tracks.unfollow(follows[0].id)
      : onChooseTrack();

  return (
    <View style={styles.row}>
      <Touchable
        testID="book.chooseTrack"
        aria-label={getTranslation('book.follow.change', {label, description})}
        onPress={onChooseTrack}
        style={styles.followTexts}>
        <BodyText weight="semiBold">{label}</BodyText>
        <Caption>{description}</Caption>
      </Touchable>
      <Toggle
        testID="book.follow"
        label={label}
        value={follows.length > 0}
        onValueChange={toggleFollow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  progress: {flex: 1, gap: spacing.sm},
  followTexts: {flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
