import {recordRenders} from './renderRecorder';

import {renderApp, runAndFlush} from '../support/renderApp';
import {createPlayingCore} from './playbackSupport';
import {renderLesson} from './viewSupport';

// Seconds 12 to 16 contain no periodic save and no change of the remaining minutes.
async function createCoreWithTrack() {
  const core = await createPlayingCore(11);
  core.tracks.followSchedule('daf_yomi');
  core.playback.sleepTimer.setMinutes(15);
  return core;
}

function recordTickRenders(core) {
  return recordRenders(async () => {
    for (let tick = 0; tick < 5; tick += 1) {
      await runAndFlush(() => core.services.audioPlayer.advancePlayback(1));
    }
  });
}

test('on Today, a tick renders only the mini player’s progress', async () => {
  const core = await createCoreWithTrack();
  await renderApp(core);

  expect(await recordTickRenders(core)).toEqual(['MiniPlayerProgress']);
});

test('in Lesson, a tick renders only the seek bar and the mini player’s progress', async () => {
  const core = await createCoreWithTrack();
  await renderLesson(core);

  expect(await recordTickRenders(core)).toEqual([
    'MiniPlayerProgress',
    'SeekBar',
  ]);
});
