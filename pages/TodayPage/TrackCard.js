import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import {Caption, Heading, NameText} from '../../components/text/Text';
import {useTheme} from '../../components/theme';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import {FEATURED_COLORS, SURFACE_COLORS} from './cardColors';
import CoverButton from './CoverButton';
import FeaturedUnit from './FeaturedUnit';
import TrackFooter from './TrackFooter';
import TrackSkeleton from './TrackSkeleton';
import {joinDetails} from './unitDetails';
import UnitRow from './UnitRow';
import {useIsNarrow} from './useIsNarrow';

// The book's title joins the track's name only while both fit on one line.
const MAX_OVERLINE_LENGTH = 28;

/** One track on one date. `day` is null while it loads, and after a failed load. */
export default function TrackCard({
  track,
  date,
  day,
  isFeatured,
  isLoading,
  onRetry,
}) {
  const theme = useTheme();
  const colors = isFeatured ? FEATURED_COLORS : SURFACE_COLORS;
  const divider = (
    <Divider style={{backgroundColor: theme.colors[colors.divider]}} />
  );

  if (!day && isLoading) {
    return <TrackSkeleton isFeatured={isFeatured} />;
  }
  return (
    <Card
      isList
      testID={`today.track.${track.follow.id}`}
      style={isFeatured && {backgroundColor: theme.colors.primaryContainer}}>
      {day?.status === 'active' ? (
        <TrackUnits
          track={track}
          items={day.items}
          isFeatured={isFeatured}
          colors={colors}
          divider={divider}
        />
      ) : (
        <TrackHeading
          track={track}
          title={getTranslation(`today.track.${day?.status ?? 'loadFailed'}`)}
          isFeatured={isFeatured}
          colors={colors}
        />
      )}
      {day ? (
        <TrackFooter
          track={track}
          date={date}
          day={day}
          colors={colors}
          divider={divider}
        />
      ) : (
        <Button
          testID="today.card.retry"
          variant={colors.tonalVariant}
          icon="refresh"
          label={getTranslation('common.retry')}
          onPress={onRetry}
          style={styles.retry}
        />
      )}
    </Card>
  );
}

function formatTrackOverline({name, schedule, book}) {
  const overline = joinDetails([name, book.title_he]);
  return schedule && overline.length <= MAX_OVERLINE_LENGTH ? overline : name;
}

function TrackHeading({track, title, isFeatured, colors}) {
  const Title = isFeatured ? Heading : NameText;

  return (
    <View style={[styles.heading, isFeatured && styles.featuredHeading]}>
      <CoverButton book={track.book} width={isFeatured ? 58 : 44} />
      <View style={styles.headingTexts}>
        <Caption color={colors.secondary}>{track.name}</Caption>
        <Title color={colors.text}>{title}</Title>
      </View>
    </View>
  );
}

function TrackUnits({track, items, isFeatured, colors, divider}) {
  const isNarrow = useIsNarrow();

  function renderRows(rowItems) {
    return rowItems.map((item) => (
      <Fragment key={item.unit.key}>
        {divider}
        <UnitRow testID="today.row" {...item} colors={colors} />
      </Fragment>
    ));
  }

  if (isFeatured) {
    const mainItem =
      items.find((item) => !item.isCompleted) ?? items[items.length - 1];
    const position = {number: items.indexOf(mainItem) + 1, total: items.length};
    return (
      <>
        <FeaturedUnit
          {...mainItem}
          book={track.book}
          overline={formatTrackOverline(track)}
          detail={
            items.length > 1 && getTranslation('today.unit.position', position)
          }
        />
        {renderRows(items.filter((item) => item !== mainItem))}
      </>
    );
  }
  if (items.length === 1) {
    return (
      <UnitRow
        testID="today.row"
        {...items[0]}
        isProminent
        overline={track.name}
        cover={!isNarrow && <CoverButton book={track.book} width={44} />}
      />
    );
  }
  return (
    <>
      <TrackHeading
        track={track}
        title={getTranslation('common.lessons', {count: items.length})}
        colors={colors}
      />
      {renderRows(items)}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  featuredHeading: {flexDirection: 'row-reverse', paddingVertical: spacing.lg},
  headingTexts: {flex: 1},
  retry: {marginHorizontal: spacing.lg, marginBottom: spacing.lg},
});
