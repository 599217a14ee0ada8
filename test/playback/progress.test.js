import {
  createTestCore,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import {
  LESSON,
  NEXT_UNIT_KEY,
  UNIT_KEY,
  advancePlayback,
  createPlayingCore,
  getCompletions,
  getEntry,
  getNotice,
  getPlayback,
} from './playbackSupport';

function pullEntry(core, changes) {
  core.records.getRecordSet().applyPulled('progressEntries', [
    {
      ...getEntry(core),
      updated_at: new Date(Date.now() + 60_000).toISOString(),
      ...changes,
    },
  ]);
}

describe('completion', () => {
  test('acceptance check 6: 540 s of a 600 s lesson completes it today, and 539 s does not', async () => {
    const core = await createPlayingCore(539);
    expect(getCompletions(core)).toEqual([]);

    await advancePlayback(core, 1);

    expect(getCompletions(core)).toMatchObject([{study_date: '2027-01-10'}]);
  });

  test('P1: with no screen mounted, the completion and position are stored and the download is queued', async () => {
    const core = await createTestCore();
    await core.playback.runService();
    await core.playback.playUnit(UNIT_KEY);
    core.services.appState.setForeground(false);

    await advancePlayback(core, 540);
    const restartedCore = await restartTestCore(core);

    expect(getCompletions(restartedCore)).toHaveLength(1);
    expect(getEntry(restartedCore).position_seconds).toBe(540);
    expect(restartedCore.store.getState().downloads.items).toHaveProperty([
      LESSON.id,
    ]);
  });

  test('the download is requested once, after 10 s of playback', async () => {
    const core = await createPlayingCore(9);
    const enqueue = jest.spyOn(core.downloads, 'enqueue');

    await advancePlayback(core, 60);

    expect(enqueue.mock.calls).toEqual([[LESSON, {isManual: false}]]);
  });

  test('seeking to the end adds nothing', async () => {
    const core = await createPlayingCore(20);

    await core.playback.seekTo(590);
    await advancePlayback(core, 10);

    expect(getPlayback(core).status).toBe('ended');
    expect(getEntry(core).listened_seconds).toBe(30);
    expect(getCompletions(core)).toEqual([]);
  });

  test('a late progress event from before a seek adds nothing', async () => {
    const core = await createPlayingCore(20);
    await core.playback.seekTo(500);

    core.services.audioPlayer.emitEvent({
      type: 'progress',
      positionSeconds: 21,
    });
    await advancePlayback(core, 1);
    await core.playback.togglePlay();

    expect(getEntry(core)).toMatchObject({
      listened_seconds: 20,
      position_seconds: 501,
    });
  });

  test('media time counts in full at double speed', async () => {
    const core = await createPlayingCore();
    await core.playback.setRate(2);

    await advancePlayback(core, 540);

    expect(getCompletions(core)).toHaveLength(1);
  });

  test('the count continues across lessons and restarts', async () => {
    const core = await createPlayingCore(300);
    await core.playback.playUnit(NEXT_UNIT_KEY);
    const restartedCore = await restartTestCore(core);

    await restartedCore.playback.playUnit(UNIT_KEY);
    await advancePlayback(restartedCore, 240);

    expect(getCompletions(restartedCore)).toHaveLength(1);
  });
});

describe('counts and reviews', () => {
  test('one count records one completion, however long it plays', async () => {
    const core = await createPlayingCore(590);

    await core.playback.seekTo(0);
    await advancePlayback(core, 590);

    expect(getCompletions(core)).toHaveLength(1);
  });

  test('a manual mark is the completion of the current count', async () => {
    const core = await createPlayingCore(100);

    core.completions.mark(UNIT_KEY);
    await advancePlayback(core, 500);

    expect(getCompletions(core)).toHaveLength(1);
  });

  test('the lesson restored after a restart keeps its completed count', async () => {
    const core = await restartTestCore(await createPlayingCore(550));

    await core.playback.togglePlay();
    await advancePlayback(core, 50);

    expect(getCompletions(core)).toHaveLength(1);
  });

  test('reopening a completed lesson starts a new count from 0', async () => {
    const core = await createPlayingCore(550);
    await core.playback.playUnit(NEXT_UNIT_KEY);

    await core.playback.playUnit(UNIT_KEY);

    expect(getEntry(core)).toMatchObject({
      listened_seconds: 0,
      position_seconds: 0,
    });
  });

  test('replaying a finished lesson to 90% is one review', async () => {
    const core = await createPlayingCore(600);

    await core.playback.togglePlay();
    await advancePlayback(core, 600);

    expect(getCompletions(core)).toHaveLength(2);
  });

  test('undo resets the count, so the next tick does not complete it again', async () => {
    const core = await createPlayingCore(540);

    getNotice(core).onAction();
    await advancePlayback(core, 10);

    expect(getCompletions(core)).toEqual([]);
    expect(getEntry(core).listened_seconds).toBe(10);
  });

  test('unmarking resets the count of a lesson that is not in the player', async () => {
    const core = await createPlayingCore(540);
    await core.playback.close();

    core.completions.unmark(UNIT_KEY);
    await core.playback.playUnit(UNIT_KEY);
    await advancePlayback(core, 10);

    expect(getCompletions(core)).toEqual([]);
    expect(getEntry(core).listened_seconds).toBe(10);
  });
});

describe('position', () => {
  test('the player is restored paused after a restart', async () => {
    const core = await createPlayingCore(123);
    await core.playback.togglePlay();

    const restartedCore = await restartTestCore(core);

    expect(getPlayback(restartedCore)).toMatchObject({
      unit: {title: 'תמורה כ״א'},
      status: 'paused',
      positionSeconds: 123,
    });
  });

  test('a kill during playback loses less than 10 s', async () => {
    const core = await restartTestCore(await createPlayingCore(129));

    expect(getPlayback(core).positionSeconds).toBe(120);
  });

  test('a closed player stays closed after a restart, and the lesson keeps its position', async () => {
    const core = await createPlayingCore(123);
    await core.playback.close();

    const restartedCore = await restartTestCore(core);

    expect(core.services.audioPlayer.track).toBeNull();
    expect(getPlayback(restartedCore).status).toBe('idle');
    expect(getEntry(restartedCore).position_seconds).toBe(123);
  });

  test('restoring and closing an unplayed lesson does not rewrite its entry', async () => {
    const core = await restartTestCore(await createPlayingCore(120));
    const entry = getEntry(core);

    core.services.appState.setForeground(false);
    await core.playback.close();

    expect(getEntry(core)).toBe(entry);
  });
});

describe('sync and accounts', () => {
  test('a pulled entry does not move the playing lesson', async () => {
    const core = await createPlayingCore(100);

    pullEntry(core, {position_seconds: 400});
    await advancePlayback(core, 10);

    expect(core.services.audioPlayer.positionSeconds).toBe(110);
    expect(getEntry(core).position_seconds).toBe(110);
  });

  test('a pulled entry moves the paused lesson and continues its count', async () => {
    const core = await createPlayingCore(100);
    await core.playback.togglePlay();

    pullEntry(core, {position_seconds: 530, listened_seconds: 530});
    await core.playback.togglePlay();
    await advancePlayback(core, 10);

    expect(core.services.audioPlayer.positionSeconds).toBe(540);
    expect(getCompletions(core)).toHaveLength(1);
  });

  test('signing in keeps the lesson playing with its count', async () => {
    const core = await createPlayingCore(100);

    await core.records.switchToAccount('account-key');
    await advancePlayback(core, 10);

    expect(getEntry(core).listened_seconds).toBe(110);
  });

  test('signing out closes the player and leaves no entry to the next owner', async () => {
    const core = await createPlayingCore(105);
    await core.records.switchToAccount('account-key');

    await core.records.removeAccountRecords();
    await flushAsyncWork();

    expect(getPlayback(core).status).toBe('idle');
    expect(core.services.audioPlayer.isPlaying).toBe(false);
    expect(getEntry(core)).toBeUndefined();
  });
});

test('a count records one completion even after the clock is set back', async () => {
  const core = await createPlayingCore(30);
  jest.setSystemTime(new Date('2027-01-10T06:00:00+02:00'));
  core.completions.mark(UNIT_KEY);

  await advancePlayback(core, 560);

  expect(getCompletions(core)).toHaveLength(1);
});
