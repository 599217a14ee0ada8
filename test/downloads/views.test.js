import {fireEvent, screen} from '@testing-library/react-native';

import {formatBytes} from '../../logic/format';
import {createLesson} from '../support/catalogFixture';
import {createTestCore} from '../support/createTestCore';
import {
  pressButton,
  pressElement,
  renderApp,
  runAndFlush,
} from '../support/renderApp';
import {
  LESSON,
  LESSON_BYTES,
  downloadLesson,
  getItem,
  getItems,
  getUnitKeys,
  setNetwork,
} from './downloadsSupport';

const OTHER_LESSON = createLesson('bavli/berakhot/13');
let core;

beforeEach(async () => {
  core = await createTestCore();
});

const getRow = () => screen.getByRole('button', {name: /^ברכות י״ב,/});

describe('Downloads', () => {
  test('the empty state says that played lessons are saved here', async () => {
    await renderApp(core, 'Downloads');
    expect(screen.getByText('שיעורים שתשמעו יישמרו כאן.')).toBeOnTheScreen();
  });

  test('shows the size of each lesson and the total', async () => {
    await downloadLesson(core);
    await downloadLesson(core, OTHER_LESSON);
    await renderApp(core, 'Downloads');
    expect(
      screen.getAllByText(`${formatBytes(LESSON_BYTES)} · טרם הושמע`),
    ).toHaveLength(2);
    expect(screen.getByTestId('downloads.total')).toHaveTextContent(
      formatBytes(2 * LESSON_BYTES),
    );
  });

  test.each([
    ['2027-01-10T07:00:00+02:00', 'הושמע היום'],
    ['2027-01-07T07:00:00+02:00', 'הושמע ביום חמישי'],
    ['2027-01-01T07:00:00+02:00', 'הושמע ב־1 בינואר'],
  ])('a lesson played at %s reads "%s"', async (playedAt, expected) => {
    await downloadLesson(core);
    const nowMs = Date.now();
    jest.setSystemTime(new Date(playedAt));
    await core.playback.playUnit(LESSON.unit_key);
    await core.playback.close();
    jest.setSystemTime(nowMs);
    await renderApp(core, 'Downloads');
    expect(getRow()).toHaveAccessibleName(new RegExp(`${expected}$`));
  });

  test.each([
    [{isCellular: true}, /ממתין לרשת אלחוטית/],
    [{isOnline: false}, /ממתין לחיבור לרשת/],
  ])(
    'a queued row names what it waits for on %o',
    async (network, expected) => {
      await setNetwork(core, network);
      await downloadLesson(core);
      await renderApp(core, 'Downloads');
      expect(getRow()).toHaveAccessibleName(expected);
    },
  );

  test('a row shows the progress of its transfer', async () => {
    core.services.fileSystem.isHanging = true;
    await downloadLesson(core);
    await renderApp(core, 'Downloads');
    expect(getRow()).toHaveAccessibleName(/בהורדה, 48%/);
  });

  test('a failed row gives the cause and a retry', async () => {
    core.services.fileSystem.freeBytes = 1000;
    await downloadLesson(core);
    await renderApp(core, 'Downloads');
    expect(screen.getByText('אין מספיק מקום אחסון.')).toBeOnTheScreen();

    core.services.fileSystem.freeBytes = 1e9;
    await pressElement(screen.getByRole('button', {name: /^ניסיון נוסף/}));
    expect(getItem(core).state).toBe('done');
  });

  test('the edit mode deletes a row without a swipe', async () => {
    await downloadLesson(core);
    await renderApp(core, 'Downloads');
    await pressButton('downloads.edit');
    await pressElement(
      screen.getByRole('button', {name: 'מחיקת ברכות י״ב מהמכשיר'}),
    );
    expect(screen.getByTestId('downloads.empty')).toBeOnTheScreen();
  });

  test("a screen reader's action deletes a row", async () => {
    await downloadLesson(core);
    await renderApp(core, 'Downloads');
    await runAndFlush(() =>
      fireEvent(getRow(), 'accessibilityAction', {
        nativeEvent: {actionName: 'delete'},
      }),
    );
    expect(getItems(core)).toEqual([]);
  });

  test('deleting the learned lessons keeps the others', async () => {
    await downloadLesson(core);
    await downloadLesson(core, OTHER_LESSON);
    core.completions.markBulk([LESSON.unit_key]);
    await renderApp(core, 'Downloads');
    await pressButton('downloads.removeCompleted');
    expect(getUnitKeys(core)).toEqual([OTHER_LESSON.unit_key]);
  });
});

describe("Lesson's download button", () => {
  test('shows the size before it downloads', async () => {
    await renderApp(core, 'Lesson', {unitKey: LESSON.unit_key});
    await pressButton('lesson.download');
    expect(
      screen.getByText(`ההקלטה והדף · ${formatBytes(LESSON_BYTES)}`),
    ).toBeOnTheScreen();
    expect(getItems(core)).toEqual([]);

    await pressButton('lessonDownload.request');
    expect(screen.getByTestId('lesson.download')).toHaveAccessibleName(
      /שמור במכשיר/,
    );
  });

  test('protects an automatic download from eviction', async () => {
    await downloadLesson(core, LESSON, false);
    await renderApp(core, 'Lesson', {unitKey: LESSON.unit_key});
    await pressButton('lesson.download');
    await pressButton('lessonDownload.request');
    expect(getItem(core).isManual).toBe(true);
  });
});
