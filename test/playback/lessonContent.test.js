import {screen} from '@testing-library/react-native';

import {createLesson} from '../support/catalogFixture';
import {createTestCore, restartTestCore} from '../support/createTestCore';
import {
  advanceTime,
  fireTestEvent,
  pressButton,
  runAndFlush,
} from '../support/renderApp';
import {
  LESSON,
  LOCAL_URIS,
  NEXT_UNIT_KEY,
  UNIT_KEY,
  createPlayingCore,
  getCompletions,
  getPlayback,
  publishLessons,
  stubLocalUris,
} from './playbackSupport';
import {renderLesson} from './viewSupport';

describe('PDF', () => {
  test('P5: progress events do not render it again', async () => {
    const core = await createPlayingCore();
    await renderLesson(core);
    await fireTestEvent('pdfView', 'load', 2);
    const {renderCount} = core.services.PdfView;

    for (let tick = 0; tick < 60; tick += 1) {
      await runAndFlush(() => core.services.audioPlayer.advancePlayback(1));
    }

    expect(getPlayback(core).positionSeconds).toBe(60);
    expect(core.services.PdfView.renderCount).toBe(renderCount);
  });

  test('P6: its page and zoom survive minimizing and a restart', async () => {
    const core = await createPlayingCore();
    const view = await renderLesson(core);
    const expectedProps = {initialPage: 2, initialScale: 2.5};
    await fireTestEvent('pdfView', 'load', 2);
    await fireTestEvent('pdfView', 'pageChange', 2);
    await fireTestEvent('pdfView', 'scaleChange', 2.5);
    expect(screen.getByText('2 מתוך 2')).toBeOnTheScreen();

    await pressButton('lesson.minimize');
    await advanceTime(2000);
    expect(screen.queryByTestId('pdfView')).toBeNull();
    await pressButton('miniPlayer.open');
    expect(screen.getByTestId('pdfView').props).toMatchObject(expectedProps);

    view.unmount();
    await renderLesson(await restartTestCore(core));
    expect(screen.getByTestId('pdfView').props).toMatchObject(expectedProps);
  });

  test('full screen hides the controls until it is left', async () => {
    await renderLesson(await createTestCore());

    await pressButton('lesson.fullScreen');
    expect(screen.queryByTestId('lesson.play')).toBeNull();

    await pressButton('lesson.fullScreen');
    expect(screen.getByTestId('lesson.play')).toBeOnTheScreen();
  });

  test('it stays open when the network is lost', async () => {
    const core = await createTestCore();
    await renderLesson(core);
    await fireTestEvent('pdfView', 'load', 2);

    await runAndFlush(() => core.services.network.setState({isOnline: false}));

    expect(screen.getByText('1 מתוך 2')).toBeOnTheScreen();
  });

  test('a failure keeps the audio controls and can be retried', async () => {
    await renderLesson(await createTestCore());

    await fireTestEvent('pdfView', 'error', new Error('DownloadFailed'));
    expect(screen.getByTestId('lesson.play')).toBeOnTheScreen();

    await pressButton('lesson.reload');
    expect(screen.getByTestId('pdfView')).toBeOnTheScreen();
  });

  test('20 s without the file shows "available when online"', async () => {
    await renderLesson(await createTestCore());

    await advanceTime(20_000);

    expect(screen.getByText('זמין בחיבור לרשת')).toBeOnTheScreen();
  });
});

describe('states', () => {
  async function createOfflineCore() {
    const core = await createTestCore();
    await core.catalog.getUnit(UNIT_KEY);
    core.services.network.setState({isOnline: false});
    return core;
  }

  test('offline, the lesson can be queued, and it opens when the network returns', async () => {
    const core = await createOfflineCore();
    const enqueueUnit = jest.spyOn(core.downloads, 'enqueueUnit');
    await renderLesson(core);

    await pressButton('lesson.offline.download');
    expect(enqueueUnit).toHaveBeenCalledWith(UNIT_KEY, 'standard');

    await runAndFlush(() => core.services.network.setState({isOnline: true}));
    expect(screen.getByTestId('lesson.play')).toBeOnTheScreen();
  });

  test('a request that hangs shows "available when online" after 20 s', async () => {
    const core = await createTestCore();
    core.services.server.isHanging = true;
    await renderLesson(core);

    await advanceTime(20_000);

    expect(screen.getByTestId('lesson.offline')).toBeOnTheScreen();
  });

  test('offline, downloaded audio plays even though its PDF is missing', async () => {
    const core = await createPlayingCore();
    await core.playback.close();
    core.services.network.setState({isOnline: false});
    stubLocalUris(core, {...LOCAL_URIS, pdfUri: null});
    await renderLesson(core);

    await pressButton('lesson.play');

    expect(screen.getByTestId('lesson.documentError')).toBeOnTheScreen();
    expect(core.services.audioPlayer.isPlaying).toBe(true);
  });

  test('an unpublished lesson can be marked', async () => {
    const core = await createTestCore();
    await publishLessons(core, [createLesson(NEXT_UNIT_KEY)]);
    await renderLesson(core);

    await pressButton('lesson.mark');

    expect(screen.getByText('ההקלטה בהכנה')).toBeOnTheScreen();
    expect(getCompletions(core)).toHaveLength(1);
  });

  test('the other edition is offered when the chosen one has no recording', async () => {
    const core = await createTestCore();
    await publishLessons(core, [LESSON]);
    await renderLesson(core, {edition: 'chavruta'});

    await pressButton('lesson.play');

    expect(screen.getByTestId('lesson.otherEdition')).toBeOnTheScreen();
    expect(getPlayback(core).lesson).toEqual(LESSON);
  });

  test.each(['bavli/temurah/999', 'unknown'])(
    'the key %s is not found',
    async (unitKey) => {
      await renderLesson(await createTestCore(), {unitKey});

      expect(screen.getByTestId('lesson.notFound')).toBeOnTheScreen();
    },
  );
});
