import {screen} from '@testing-library/react-native';

import {selectCompletionsByUnitKey} from '../../data/completions/selectors';
import {
  LESSON,
  downloadLesson,
  publishLesson,
  setNetwork,
} from '../downloads/downloadsSupport';
import {advancePlayback} from '../playback/playbackSupport';
import {createTestCore, restartTestCore} from '../support/createTestCore';
import {renderApp} from '../support/renderApp';

const LOCAL_TRACK = {
  url: `file:///documents/downloads/${LESSON.audio_path}`,
  title: 'ברכות י״ב',
  durationSeconds: 600,
};

let core;

const isCompleted = () =>
  selectCompletionsByUnitKey(core.store.getState()).has(LESSON.unit_key);

async function restartWithoutCache() {
  await core.storage.remove(await core.storage.listKeys('cache/'));
  core = await restartTestCore(core);
}

beforeEach(async () => {
  core = await createTestCore();
  await downloadLesson(core);
});

describe('with the whole cache lost', () => {
  test('it plays at once while every request hangs', async () => {
    core.services.server.isHanging = true;
    await restartWithoutCache();

    await core.playback.playUnit(LESSON.unit_key);

    expect(core.services.audioPlayer).toMatchObject({
      isPlaying: true,
      track: LOCAL_TRACK,
    });
  });

  test('it plays offline when another edition is chosen', async () => {
    await setNetwork(core, {isOnline: false});
    await restartWithoutCache();

    await core.playback.playUnit(LESSON.unit_key, {edition: 'chavruta'});

    expect(core.services.audioPlayer.track).toMatchObject(LOCAL_TRACK);
  });

  test('Lesson shows its title, PDF and controls offline', async () => {
    await setNetwork(core, {isOnline: false});
    await restartWithoutCache();

    await renderApp(core, 'Lesson', {unitKey: LESSON.unit_key});

    expect(screen.getByRole('heading', {name: 'ברכות י״ב'})).toBeOnTheScreen();
    expect(screen.getByTestId('lesson.document')).toBeOnTheScreen();
    expect(screen.getByTestId('lesson.play')).toBeOnTheScreen();
  });
});

describe.each([1200, 300])(
  'with a replacement of %i s that is not downloaded yet',
  (audioSeconds) => {
    const replacement = {
      ...LESSON,
      audio_path: `${'a'.repeat(64)}.mp3`,
      audio_seconds: audioSeconds,
    };

    beforeEach(async () => {
      await setNetwork(core, {isCellular: true});
      await publishLesson(core, replacement);
      await core.playback.playUnit(LESSON.unit_key);
    });

    test('it completes at 90% of the saved recording', async () => {
      await advancePlayback(core, 539);
      expect(isCompleted()).toBe(false);

      await advancePlayback(core, 1);
      expect(isCompleted()).toBe(true);
    });

    test('the replacement’s length applies once it plays', async () => {
      await setNetwork(core, {isCellular: false});
      await core.playback.close();

      await core.playback.playUnit(LESSON.unit_key);

      expect(core.services.audioPlayer.track.durationSeconds).toBe(
        audioSeconds,
      );
    });
  },
);
