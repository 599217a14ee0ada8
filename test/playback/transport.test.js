import {flushAsyncWork, restartTestCore} from '../support/createTestCore';
import {
  NEXT_UNIT_KEY,
  UNIT_KEY,
  advancePlayback,
  createPlayingCore,
  getPlayback,
} from './playbackSupport';

async function emitEvent(core, event) {
  core.services.audioPlayer.emitEvent(event);
  await flushAsyncWork();
}

async function receivePhoneCall(core) {
  const {audioPlayer} = core.services;
  audioPlayer.startPhoneCall();
  await jest.advanceTimersByTimeAsync(60_000);
  const statusDuringCall = getPlayback(core).status;
  audioPlayer.endPhoneCall();
  await flushAsyncWork();
  return statusDuringCall;
}

describe('acceptance check 4: in the background', () => {
  let core;
  let audioPlayer;

  beforeEach(async () => {
    core = await createPlayingCore(100);
    audioPlayer = core.services.audioPlayer;
    core.services.appState.setForeground(false);
  });

  test('audio continues, and the lock screen names the lesson', async () => {
    await advancePlayback(core, 5);

    expect(getPlayback(core).positionSeconds).toBe(105);
    expect(audioPlayer.track).toMatchObject({
      title: 'תמורה כ״א',
      artist: 'תלמוד בבלי',
      durationSeconds: 600,
    });
  });

  test('the lock screen pauses and plays', async () => {
    await emitEvent(core, {type: 'remotePause'});
    expect(audioPlayer.isPlaying).toBe(false);

    await emitEvent(core, {type: 'remotePlay'});
    expect(audioPlayer.isPlaying).toBe(true);
  });

  test.each([
    [{type: 'remoteSkip', offsetSeconds: 15}, 115],
    [{type: 'remoteSkip', offsetSeconds: -15}, 85],
    [{type: 'remoteSeek', positionSeconds: 300}, 300],
    [{type: 'remoteSeek', positionSeconds: -5}, 0],
    [{type: 'remoteSeek', positionSeconds: 900}, 600],
  ])('%j moves the audio to %d s', async (event, expectedSeconds) => {
    await emitEvent(core, event);

    expect(audioPlayer.positionSeconds).toBe(expectedSeconds);
  });
});

test('P2: the rate survives pause, play, skip, the next lesson and a restart', async () => {
  let core = await createPlayingCore(30);
  const steps = [
    () => core.playback.setRate(1.5),
    () => core.playback.togglePlay(),
    () => core.playback.togglePlay(),
    () => core.playback.skipBy(15),
    () => core.playback.playUnit(NEXT_UNIT_KEY),
    async () => {
      core = await restartTestCore(core);
      await core.playback.togglePlay();
    },
  ];

  for (const runStep of steps) {
    await runStep();
    await flushAsyncWork();
    expect(core.services.audioPlayer.rate).toBe(1.5);
  }
});

describe('P3: a phone call', () => {
  test('leaves a paused lesson paused', async () => {
    const core = await createPlayingCore(30);
    await core.playback.togglePlay();

    await receivePhoneCall(core);

    expect(core.services.audioPlayer.isPlaying).toBe(false);
    expect(getPlayback(core).status).toBe('paused');
  });

  test('pauses a playing lesson, then resumes it at its rate', async () => {
    const core = await createPlayingCore(30);
    await core.playback.setRate(1.5);

    const statusDuringCall = await receivePhoneCall(core);

    expect(statusDuringCall).toBe('paused');
    expect(core.services.audioPlayer).toMatchObject({
      isPlaying: true,
      rate: 1.5,
    });
  });

  test('does not resume a lesson that stopped when the headphones were removed', async () => {
    const core = await createPlayingCore(30);
    core.services.audioPlayer.disconnectHeadphones();
    await jest.advanceTimersByTimeAsync(10_000);

    await receivePhoneCall(core);

    expect(core.services.audioPlayer.isPlaying).toBe(false);
  });

  test('does not resume when the system forbids it', async () => {
    const core = await createPlayingCore(30);
    core.services.audioPlayer.startPhoneCall();

    await emitEvent(core, {type: 'interruptionEnded', canResume: false});

    expect(getPlayback(core).status).toBe('paused');
  });
});

describe('resuming', () => {
  test.each([
    [60_000, 100],
    [600_000, 90],
  ])('after a pause of %d ms starts at %d s', async (pausedMs, expected) => {
    const core = await createPlayingCore(100);
    await core.playback.togglePlay();
    await jest.advanceTimersByTimeAsync(pausedMs);

    await core.playback.togglePlay();

    expect(core.services.audioPlayer.positionSeconds).toBe(expected);
  });

  test('does not rewind a position that the learner chose', async () => {
    const core = await createPlayingCore(100);
    await core.playback.togglePlay();
    await jest.advanceTimersByTimeAsync(600_000);

    await core.playback.playUnit(UNIT_KEY, {positionSeconds: 250});

    expect(core.services.audioPlayer.positionSeconds).toBe(250);
  });
});

test('of two overlapping requests, the later one plays', async () => {
  const core = await createPlayingCore();

  await Promise.all([
    core.playback.playUnit('bavli/berakhot/2'),
    core.playback.playUnit(NEXT_UNIT_KEY),
  ]);

  expect(core.services.audioPlayer.track.title).toBe('תמורה כ״ב');
});

describe('sleep timer', () => {
  test('pauses after its minutes of real time, with no JavaScript timer running', async () => {
    const core = await createPlayingCore();
    await core.playback.setRate(1.5);
    await flushAsyncWork();
    core.playback.sleepTimer.setMinutes(5);

    await advancePlayback(core, 448.5);
    expect(core.services.audioPlayer.isPlaying).toBe(true);
    await advancePlayback(core, 1.5);

    expect(core.services.audioPlayer.isPlaying).toBe(false);
    expect(getPlayback(core).sleepTimer).toBeNull();
  });

  test('set to the end of the lesson, it prevents automatic play once', async () => {
    const core = await createPlayingCore();
    await core.settings.update({autoPlayNext: true});
    core.playback.sleepTimer.setEndOfLesson();

    await advancePlayback(core, 600);

    expect(getPlayback(core)).toMatchObject({
      status: 'ended',
      sleepTimer: null,
    });
  });
});

describe('at the end of a lesson', () => {
  test('playback stops by default', async () => {
    const core = await createPlayingCore(600);

    expect(getPlayback(core)).toMatchObject({
      unit: {key: UNIT_KEY},
      status: 'ended',
    });
  });

  test('automatic play starts the next one', async () => {
    const core = await createPlayingCore();
    await core.settings.update({autoPlayNext: true});

    await advancePlayback(core, 600);

    expect(getPlayback(core)).toMatchObject({
      unit: {key: NEXT_UNIT_KEY},
      status: 'playing',
      positionSeconds: 0,
    });
  });
});
