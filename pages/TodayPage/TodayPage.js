import {useDeferredValue, useMemo} from 'react';
import {RefreshControl} from 'react-native';

import Button from '../../components/buttons/Button';
import DedicationBanner from '../../components/DedicationBanner';
import Page from '../../components/layout/Page';
import MarkDateSheet from '../../components/popups/MarkDateSheet';
import {useTheme} from '../../components/theme';
import {useOpenPage} from '../../components/useOpenPage';
import {getTranslation} from '../../logic/localization/localization';
import BacklogSection from './BacklogSection';
import CatalogErrorState from './CatalogErrorState';
import DayCompletedBanner from './DayCompletedBanner';
import {MarkDateContext} from './markDateContext';
import NoTracksState from './NoTracksState';
import RegionOffer from './RegionOffer';
import TodayHeader from './TodayHeader';
import TrackCard from './TrackCard';
import TrackSkeleton from './TrackSkeleton';
import {useTodayPage} from './useTodayPage';

export default function TodayPage() {
  const {colors} = useTheme();
  const page = useTodayPage();
  const {dayOffset, markDateUnitKey, setMarkDateUnitKey} = page;
  const isPastDay = dayOffset < 0;
  const markDateContext = useMemo(
    () => ({openMarkDateSheet: setMarkDateUnitKey, isPastDay}),
    [setMarkDateUnitKey, isPastDay],
  );

  return (
    <Page
      testID="today.page"
      refreshControl={
        <RefreshControl
          refreshing={page.isRefreshing}
          onRefresh={page.refreshPage}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }>
      <TodayHeader
        today={page.today}
        date={page.date}
        dayOffset={dayOffset}
        hasTracks={page.trackDays.length > 0}
        onSelectDayOffset={page.selectDayOffset}
      />
      <DedicationBanner />
      <MarkDateContext value={markDateContext}>
        <TodayContent page={page} />
      </MarkDateContext>
      <MarkDateSheet
        unitKey={markDateUnitKey}
        isVisible={markDateUnitKey !== null}
        onClose={() => setMarkDateUnitKey(null)}
      />
    </Page>
  );
}

function TodayContent({page}) {
  const openPage = useOpenPage();
  // The backlog scans every day since the follow began, so it waits for the cards' frame.
  const isBacklogShown = useDeferredValue(true, false) && page.dayOffset === 0;

  if (page.catalogStatus === 'loading') {
    return (
      <>
        <TrackSkeleton isFeatured />
        <TrackSkeleton />
      </>
    );
  }
  if (page.catalogStatus === 'error') {
    return <CatalogErrorState error={page.catalogError} />;
  }
  if (page.trackDays.length === 0) {
    return <NoTracksState />;
  }
  return (
    <>
      <RegionOffer />
      {page.isCompleted && <DayCompletedBanner />}
      {page.trackDays.map((trackDay, index) => (
        <TrackCard
          key={trackDay.track.follow.id}
          {...trackDay}
          isFeatured={index === 0}
          isLoading={page.isDayLoading}
          onRetry={page.refreshPage}
        />
      ))}
      {isBacklogShown && <BacklogSection today={page.today} />}
      <Button
        testID="today.addTrack"
        variant="text"
        icon="plus"
        label={getTranslation('today.addTrack')}
        onPress={() => openPage('Library')}
      />
    </>
  );
}
