import {createLesson} from '../support/catalogFixture';
import {
  createTestCore,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import {
  LESSON,
  LOCAL_URIS,
  NEXT_UNIT_KEY,
  UNIT_KEY,
  advancePlayback,
  createPlayingCore,
  getCompletions,
  getEntry,
  getNotice,
  getPlayback,
  publishLessons,
  stubLocalUris,
} from './playbackSupport';

test('a lesson that is not downloaded streams from the server', async () => {
  const core = await createPlayingCore();

  expect(core.services.audioPlayer.track.url).toBe(
    `https://api.example.org/media/${LESSON.audio_path}`,
  );
});

test('a downloaded lesson plays at once while every request hangs', async () => {
  const core = await restartTestCore(await createPlayingCore(20));
  core.services.server.isHanging = true;
  core.services.audioPlayer.isNetworkStalled = true;
  stubLocalUris(core);

  await core.playback.playUnit(UNIT_KEY);

  expect(core.services.audioPlayer.track.url).toBe(LOCAL_URIS.audioUri);
  expect(getPlayback(core).status).toBe('playing');
});

describe('a stream that fails', () => {
  test('P4: ending at 200 s of 600 s is an error at 200 s, and a retry continues', async () => {
    const core = await createPlayingCore(200);

    core.services.audioPlayer.endPlayback();
    await flushAsyncWork();

    expect(getPlayback(core)).toMatchObject({
      status: 'error',
      errorCode: 'interrupted',
    });
    expect(getEntry(core).position_seconds).toBe(200);
    expect(getCompletions(core)).toEqual([]);

    await core.playback.togglePlay();
    expect(core.services.audioPlayer).toMatchObject({
      isPlaying: true,
      positionSeconds: 200,
    });
  });

  test.each([
    ['an error', (player) => player.failPlayback()],
    ['an early end', (player) => player.endPlayback()],
    ['a stall', (player) => player.emitEvent({type: 'buffering'})],
  ])('continues from the downloaded file after %s', async (_, dropStream) => {
    const core = await createPlayingCore(200);
    stubLocalUris(core);

    dropStream(core.services.audioPlayer);
    await flushAsyncWork();

    expect(core.services.audioPlayer).toMatchObject({
      track: {url: LOCAL_URIS.audioUri},
      isPlaying: true,
      positionSeconds: 200,
    });
  });

  test('is reported as offline after 20 s without audio', async () => {
    const core = await createTestCore();
    core.services.audioPlayer.isNetworkStalled = true;
    await core.playback.playUnit(UNIT_KEY);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(getPlayback(core).status).toBe('loading');
    await jest.advanceTimersByTimeAsync(1);

    expect(getPlayback(core)).toMatchObject({
      status: 'error',
      errorCode: 'offline',
    });
  });
});

test('a downloaded file that fails is not loaded again in a loop', async () => {
  const core = await createTestCore();
  stubLocalUris(core);
  await core.playback.playUnit(UNIT_KEY);

  core.services.audioPlayer.failPlayback();
  await flushAsyncWork();

  expect(getPlayback(core).status).toBe('error');
});

test('a rejected native command becomes an error that can be retried', async () => {
  const core = await createTestCore();
  jest
    .spyOn(core.services.audioPlayer, 'load')
    .mockRejectedValueOnce(new Error('player_not_initialized'));

  await core.playback.playUnit(UNIT_KEY);
  await flushAsyncWork();
  expect(getPlayback(core).status).toBe('error');

  await core.playback.togglePlay();
  expect(getPlayback(core).status).toBe('playing');
});

describe('a lesson that cannot be played leaves the current audio alone', () => {
  test('offline', async () => {
    const core = await createPlayingCore(5);
    core.services.network.setState({isOnline: false});

    await core.playback.playUnit(NEXT_UNIT_KEY);

    expect(getNotice(core).message).toBe('זמין בחיבור לרשת');
    expect(getPlayback(core)).toMatchObject({
      lesson: LESSON,
      status: 'playing',
    });
  });

  test('unpublished', async () => {
    const core = await createPlayingCore(5);
    await publishLessons(core, [LESSON]);

    await core.playback.playUnit(NEXT_UNIT_KEY);

    expect(getNotice(core).message).toBe('ההקלטה בהכנה');
    expect(getPlayback(core)).toMatchObject({
      lesson: LESSON,
      status: 'playing',
    });
  });
});

test('each edition has its own position', async () => {
  const core = await createPlayingCore(100);

  await core.playback.playUnit(UNIT_KEY, {edition: 'chavruta'});
  await advancePlayback(core, 20);

  expect(getEntry(core).position_seconds).toBe(100);
  expect(
    getEntry(core, createLesson(UNIT_KEY, 'chavruta')).position_seconds,
  ).toBe(20);
});

describe('after an editor replaces the audio', () => {
  async function resumeWithReplacedAudio(changes) {
    const core = await createPlayingCore(300);
    await publishLessons(core, [
      {...LESSON, audio_path: 'new.mp3', ...changes},
    ]);
    const restartedCore = await restartTestCore(core);
    await restartedCore.playback.togglePlay();
    return restartedCore.services.audioPlayer;
  }

  test('the restored lesson plays the new file from its position', async () => {
    const audioPlayer = await resumeWithReplacedAudio();

    expect(audioPlayer.track.url).toMatch(/new\.mp3$/);
    expect(audioPlayer.positionSeconds).toBe(300);
  });

  test('a file shorter than the position starts from 0', async () => {
    const audioPlayer = await resumeWithReplacedAudio({audio_seconds: 200});

    expect(audioPlayer.positionSeconds).toBe(0);
  });
});
