import {screen} from '@testing-library/react-native';

import {createTestCore} from '../support/createTestCore';
import {
  fireTestEvent,
  pressButton,
  renderApp,
  runAndFlush,
} from '../support/renderApp';
import {
  createPlayingCore,
  getCompletions,
  getPlayback,
  UNIT_KEY,
} from './playbackSupport';
import {renderLesson} from './viewSupport';

describe('controls', () => {
  test('acceptance check 3: +15 advances 15 s and the speed sheet sets 1.5', async () => {
    const core = await createPlayingCore(30);
    await renderLesson(core);

    await pressButton('lesson.skipForward');
    await pressButton('lesson.rate');
    await pressButton('lesson.rateSheet.1.5');

    expect(core.services.audioPlayer).toMatchObject({
      positionSeconds: 45,
      rate: 1.5,
    });
    expect(screen.getByTestId('lesson.rate')).toHaveTextContent('1.5×');
  });

  test('a drag previews its time, ignores ticks and seeks on release', async () => {
    const core = await createPlayingCore(30);
    await renderLesson(core);

    await fireTestEvent('lesson.seekBar', 'valueChange', 150);
    await runAndFlush(() => core.services.audioPlayer.advancePlayback(2));
    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: '2:30 מתוך 10:00',
    });

    await fireTestEvent('lesson.seekBar', 'slidingComplete', 150);
    expect(core.services.audioPlayer.positionSeconds).toBe(150);
  });

  test('P4: a stream that ends early offers a retry', async () => {
    const core = await createPlayingCore(200);
    await renderLesson(core);
    await runAndFlush(() => core.services.audioPlayer.endPlayback());

    await pressButton('lesson.retry');

    expect(getPlayback(core).status).toBe('playing');
    expect(screen.queryByTestId('lesson.playbackError')).toBeNull();
  });

  test('the sleep timer shows its remaining minutes', async () => {
    const core = await createPlayingCore();
    await renderLesson(core);

    await pressButton('lesson.sleepTimer');
    await pressButton('lesson.sleepTimerSheet.15');
    await runAndFlush(() => core.services.audioPlayer.advancePlayback(120));

    expect(screen.getByLabelText('טיימר שינה, 13 דק׳')).toBeOnTheScreen();
  });

  test('sharing sends the title and the link', async () => {
    const core = await createTestCore();
    await renderLesson(core);

    await pressButton('lesson.share');

    expect(core.services.share.sharedTexts).toMatchObject([
      {
        message: expect.stringContaining('תמורה כ״א'),
        url: 'https://api.example.org/learn/bavli/temurah/21',
      },
    ]);
  });
});

describe('while the saved files are being checked', () => {
  async function createCoreWithPendingCheck() {
    const core = await createTestCore();
    await core.catalog.getLesson(UNIT_KEY);
    jest
      .spyOn(core.downloads, 'getLocalUris')
      .mockReturnValue(new Promise(() => {}));
    return core;
  }

  test('a cached lesson already has its controls', async () => {
    await renderLesson(await createCoreWithPendingCheck());

    expect(screen.getByTestId('lesson.play')).toBeOnTheScreen();
  });

  test('a lesson that is not downloaded has no controls offline', async () => {
    const core = await createCoreWithPendingCheck();
    core.services.network.setState({isOnline: false});
    await renderLesson(core);

    expect(screen.queryByTestId('lesson.play')).toBeNull();
  });
});

describe('marking', () => {
  test('the snackbar undoes a mark', async () => {
    const core = await createTestCore();
    await renderLesson(core);

    await pressButton('lesson.mark');
    expect(getCompletions(core)).toHaveLength(1);
    await pressButton('snackbar.action');

    expect(screen.getByLabelText('סימון כנלמד')).toBeOnTheScreen();
  });

  test('a review is counted and shown', async () => {
    await renderLesson(await createTestCore());

    await pressButton('lesson.mark');
    await pressButton('lesson.mark');
    await pressButton('lesson.markReview');

    expect(screen.getByLabelText('נלמד פעמיים')).toBeOnTheScreen();
  });
});

describe('another lesson', () => {
  test('reading and seeking it leave the audio alone until play is pressed', async () => {
    const core = await createPlayingCore(30);
    const {audioPlayer} = core.services;
    await renderLesson(core);

    await pressButton('lesson.next');
    await pressButton('lesson.skipForward');
    expect(screen.getByTestId('lesson.title')).toHaveTextContent('תמורה כ״ב');
    expect(screen.getByTestId('lesson.miniPlayer')).toHaveTextContent(
      /תמורה כ״א/,
    );
    expect(audioPlayer).toMatchObject({isPlaying: true, positionSeconds: 30});

    await pressButton('lesson.play');
    expect(audioPlayer).toMatchObject({
      track: {title: 'תמורה כ״ב'},
      positionSeconds: 15,
    });
  });

  test('the page follows automatic play', async () => {
    const core = await createPlayingCore();
    await core.settings.update({autoPlayNext: true});
    await renderLesson(core);

    await runAndFlush(() => core.services.audioPlayer.advancePlayback(600));

    expect(screen.getByTestId('lesson.title')).toHaveTextContent('תמורה כ״ב');
  });

  test('the first page of a book has no previous', async () => {
    await renderLesson(await createTestCore(), {unitKey: 'bavli/berakhot/2'});

    expect(screen.getByTestId('lesson.next')).toBeOnTheScreen();
    expect(screen.queryByTestId('lesson.previous')).toBeNull();
  });
});

test('the mini player pauses, then closes', async () => {
  const core = await createPlayingCore(120);
  await renderApp(core);
  expect(screen.getByText('נותרו 8 דק׳')).toBeOnTheScreen();

  await pressButton('miniPlayer.play');
  await pressButton('miniPlayer.close');

  expect(screen.queryByTestId('miniPlayer')).toBeNull();
});
