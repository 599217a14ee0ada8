import {screen} from '@testing-library/react-native';

import {selectLessonBookmarks} from '../../data/bookmarks/selectors';
import {createLesson} from '../support/catalogFixture';
import {createTestCore, restartTestCore} from '../support/createTestCore';
import {
  fireTestEvent,
  pressButton,
  renderApp,
  runAndFlush,
} from '../support/renderApp';
import {
  LESSON,
  UNIT_KEY,
  createPlayingCore,
  getPlayback,
} from './playbackSupport';
import {renderLesson} from './viewSupport';

function getBookmarks(core) {
  return selectLessonBookmarks(core.store.getState(), LESSON.id);
}

test('bookmarks survive a restart, in playing order', async () => {
  const core = await createTestCore();
  core.bookmarks.add(LESSON, 300.7, 'תירוץ');
  core.bookmarks.add(LESSON, 20);

  expect(getBookmarks(await restartTestCore(core))).toMatchObject([
    {position_seconds: 20, note: ''},
    {position_seconds: 300, note: 'תירוץ'},
  ]);
});

test('a pasted note is stored as one clean line', async () => {
  const core = await createTestCore();

  core.bookmarks.add(LESSON, 0, '\u200f קושיה\r\nשל רש״י\u0000 ');

  expect(getBookmarks(core)[0].note).toBe('קושיה של רש״י');
});

describe('in Lesson', () => {
  test('a bookmark takes the position of the tap, not of the save', async () => {
    const core = await createPlayingCore(100);
    await renderLesson(core);

    await pressButton('lesson.bookmarks');
    await runAndFlush(() => core.services.audioPlayer.advancePlayback(20));
    await fireTestEvent('bookmark.note', 'changeText', 'לחזור על זה');
    await pressButton('bookmark.add');

    expect(getBookmarks(core)).toMatchObject([
      {position_seconds: 100, note: 'לחזור על זה'},
    ]);
  });

  test('a note above 500 characters is refused and kept in the field', async () => {
    const core = await createTestCore();
    const note = 'א'.repeat(501);
    await renderLesson(core);

    await pressButton('lesson.bookmarks');
    await fireTestEvent('bookmark.note', 'changeText', note);
    await pressButton('bookmark.add');

    expect(screen.getByText(/עד 500 תווים/)).toBeOnTheScreen();
    expect(screen.getByTestId('bookmark.note')).toHaveDisplayValue(note);
    expect(getBookmarks(core)).toEqual([]);
  });

  test('a deletion can be undone', async () => {
    const core = await createTestCore();
    core.bookmarks.add(LESSON, 20);
    await renderLesson(core);

    await pressButton('lesson.bookmarks');
    await pressButton('bookmark.delete');
    expect(getBookmarks(core)).toEqual([]);

    await pressButton('snackbar.action');
    expect(getBookmarks(core)).toHaveLength(1);
  });
});

describe('on the Bookmarks page', () => {
  test('the empty state explains how to add one', async () => {
    await renderApp(await createTestCore(), 'Bookmarks');

    expect(screen.getByText('עוד אין סימניות')).toBeOnTheScreen();
  });

  test('a bookmark opens and plays its own edition at its position', async () => {
    const core = await createTestCore();
    const chavrutaLesson = createLesson(UNIT_KEY, 'chavruta');
    core.bookmarks.add(chavrutaLesson, 250);
    await renderApp(core, 'Bookmarks');

    await pressButton('bookmark.play');

    expect(screen.getByTestId('lesson.title')).toHaveTextContent('תמורה כ״א');
    expect(getPlayback(core)).toMatchObject({
      lesson: chavrutaLesson,
      status: 'playing',
      positionSeconds: 250,
    });
  });

  test.each(['bookmark.save', 'sheet.close'])(
    '%s stores an edited note',
    async (testId) => {
      const core = await createTestCore();
      core.bookmarks.add(LESSON, 20, 'קושיה');
      await renderApp(core, 'Bookmarks');

      await pressButton('bookmark.edit');
      await fireTestEvent('bookmark.note', 'changeText', 'תירוץ');
      await pressButton(testId);

      expect(screen.getByText('תירוץ')).toBeOnTheScreen();
    },
  );
});
