import {addDays} from '../../logic/calendar';
import {getScheduledSeqs} from '../../logic/schedule';
import {getBacklogSeqs, getScheduledDaySeqs} from '../../logic/scheduledTrack';
import {getSelfPacedDaySeqs} from '../../logic/selfPacedTrack';
import {selectScheduleDate} from '../device/selectors';
import {selectTracks} from './selectors';

/** Loads the catalog branches that the track rules read, and no others. `options` go to the catalog. */
export function createTrackLoader({store, catalog}, options) {
  /** Returns null when the follow is not active. Read it again after each await: its tree is a snapshot. */
  function getTrack(followId) {
    return (
      selectTracks(store.getState()).find(
        (track) => track.follow.id === followId,
      ) ?? null
    );
  }

  async function loadSeqs(follow, getSeqs) {
    await catalog.loadOutline(follow.book_key, options);
    const track = getTrack(follow.id);
    if (track) {
      await catalog.getUnitsBySeqs(follow.book_key, getSeqs(track), options);
    }
  }

  async function loadTrackDay({follow, schedule}, date) {
    if (schedule) {
      await loadSeqs(follow, (track) => getScheduledDaySeqs(track, date));
    } else {
      await catalog.getUnit(follow.start_unit_key, options);
      await loadSeqs(follow, (track) =>
        getSelfPacedDaySeqs({...track, follow}, date, track.today),
      );
    }
  }

  /** Loads every track's units, `dayOffset` days from today. */
  async function loadDay(dayOffset) {
    const tracks = selectTracks(store.getState());
    await Promise.all(
      tracks.map((track) =>
        loadTrackDay(track, addDays(track.today, dayOffset)),
      ),
    );
  }

  async function loadBacklog() {
    const tracks = selectTracks(store.getState()).filter(
      (track) => track.schedule,
    );
    await Promise.all(
      tracks.map(({follow}) =>
        loadSeqs(follow, (track) => getBacklogSeqs(track, track.today)),
      ),
    );
  }

  /** Loads today's unit of a schedule that need not be followed. */
  async function loadScheduleUnit(schedule) {
    const [root] = await catalog.loadOutline(schedule.book_key);
    const seqs = getScheduledSeqs(
      schedule,
      root.leaf_count,
      selectScheduleDate(store.getState()),
    );
    await catalog.getUnitsBySeqs(schedule.book_key, seqs);
  }

  return {getTrack, loadTrackDay, loadDay, loadBacklog, loadScheduleUnit};
}
