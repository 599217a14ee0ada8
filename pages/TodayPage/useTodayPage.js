import {useEffect, useMemo, useState} from 'react';

import {selectScheduleDate} from '../../data/device/selectors';
import {useCore, useStore} from '../../data/store/context';
import {
  getTrackDays,
  selectActiveFollows,
  selectTracks,
} from '../../data/tracks/selectors';
import {addDays} from '../../logic/calendar';
import {getTranslation} from '../../logic/localization/localization';
import {isDayCompleted} from '../../logic/tracks';

/** Loads the shown day while one of its tracks lacks units. Returns whether that load is still running. */
function useDayLoading(dayOffset, isDayMissing) {
  const {tracks} = useCore();
  const follows = useStore(selectActiveFollows);
  const refreshCount = useStore((state) => state.catalog.refreshCount);
  const today = useStore(selectScheduleDate);
  const request = useMemo(
    () => ({dayOffset, isDayMissing, follows, refreshCount, today}),
    [dayOffset, isDayMissing, follows, refreshCount, today],
  );
  const [settledRequest, setSettledRequest] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (request.isDayMissing) {
      const markSettled = () => isCurrent && setSettledRequest(request);
      tracks.loadDay(request.dayOffset).then(markSettled, markSettled);
    }
    return () => {
      isCurrent = false;
    };
  }, [tracks, request]);

  return isDayMissing && settledRequest !== request;
}

export function useTodayPage() {
  const {catalog, dedications, snackbar} = useCore();
  const catalogStatus = useStore((state) => state.catalog.status);
  const catalogErrorCode = useStore((state) => state.catalog.errorCode);
  const today = useStore(selectScheduleDate);
  const tracks = useStore(selectTracks);
  const [selection, setSelection] = useState({today, dayOffset: 0});
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [markDateUnitKey, setMarkDateUnitKey] = useState(null);

  // A selection lasts until the date changes, so a new day always opens on its own lesson.
  const dayOffset =
    selection.today === today && tracks.length > 0 ? selection.dayOffset : 0;
  const trackDays = useMemo(
    () => getTrackDays(tracks, dayOffset),
    [tracks, dayOffset],
  );
  const isDayMissing = trackDays.some(({day}) => !day);
  const isDayLoading = useDayLoading(dayOffset, isDayMissing);

  async function refreshPage() {
    setIsRefreshing(true);
    const [isRefreshed] = await Promise.all([
      catalog.refresh(),
      dedications.refresh(),
    ]);
    setIsRefreshing(false);
    if (!isRefreshed && catalogStatus === 'ready') {
      snackbar.show({message: getTranslation('today.refreshFailed')});
    }
  }

  return {
    catalogStatus,
    catalogError: {code: catalogErrorCode},
    today,
    date: addDays(today, dayOffset),
    dayOffset,
    selectDayOffset: (offset) => setSelection({today, dayOffset: offset}),
    trackDays,
    isDayLoading,
    isCompleted:
      dayOffset === 0 &&
      !isDayMissing &&
      isDayCompleted(trackDays.flatMap(({day}) => day.items)),
    isRefreshing,
    refreshPage,
    markDateUnitKey,
    setMarkDateUnitKey,
  };
}
