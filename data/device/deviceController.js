import {
  getDateAtOffset,
  getIsraelDate,
  isIsraelTimeZone,
} from '../../logic/calendar';
import {createSlice} from '../store/createSlice';

const MINUTE_MS = 60_000;

/** Mirrors the network, the foreground state and the current dates in the store. */
export function createDeviceController({store, services}) {
  const {appState, clock, network} = services;
  const slice = createSlice(store, 'device', {
    isOnline: true,
    isCellular: false,
    isForeground: appState.isForeground(),
    ...getDates(),
  });
  let dateTimer = null;
  let unsubscribers = [];

  function getDates() {
    const nowMs = clock.now();
    const offsetMinutes = clock.getUtcOffsetMinutes(nowMs);
    return {
      localDate: getDateAtOffset(nowMs, offsetMinutes),
      israelDate: getIsraelDate(nowMs),
      isOnIsraelTime: isIsraelTimeZone(clock.getTimeZone()),
    };
  }

  /** Timers stop in the background, so background work calls this before reading a date. */
  function refreshDates() {
    const dates = getDates();
    if (Object.keys(dates).some((name) => dates[name] !== slice.get()[name])) {
      slice.set(dates);
    }
  }

  // Checking on each minute boundary covers midnight, DST and a change of time zone alike.
  function watchDates() {
    clearTimeout(dateTimer);
    refreshDates();
    dateTimer = setTimeout(watchDates, MINUTE_MS - (clock.now() % MINUTE_MS));
  }

  async function load() {
    slice.set(await network.getState());
  }

  function start() {
    watchDates();
    slice.set({isForeground: appState.isForeground()});
    unsubscribers = [
      network.subscribe(slice.set),
      appState.subscribe((isForeground) => {
        watchDates();
        slice.set({isForeground});
      }),
    ];
  }

  function stop() {
    clearTimeout(dateTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return {load, start, stop, refreshDates};
}
