import {screen} from '@testing-library/react-native';

import {DISMISSAL_DELAY_MS} from '../../components/popups/runAfterDismissal';
import {selectActiveFollows} from '../../data/tracks/selectors';
import {createLesson} from '../support/catalogFixture';
import {createTestCore} from '../support/createTestCore';
import {
  fireTestEvent,
  pressButton,
  renderApp,
  runAndFlush,
} from '../support/renderApp';

const longPress = (testID) => fireTestEvent(testID, 'longPress');
const getUnitCell = (unitKey) => screen.getByTestId(`book.unit.${unitKey}`);
const expectCount = (text) =>
  expect(screen.getByTestId('book.count')).toHaveTextContent(text);

const waitForDismissal = () =>
  runAndFlush(() => jest.advanceTimersByTime(DISMISSAL_DELAY_MS));

async function chooseAction(name) {
  await pressButton(`book.action.${name}`);
  await waitForDismissal();
}

async function openBook(params, arrange) {
  const core = await createTestCore();
  await arrange?.(core);
  await renderApp(core, 'Book', params);
  return core;
}

describe('the opening position', () => {
  test("is today's unit of a followed book, with earlier tractates one tap away", async () => {
    await openBook({bookKey: 'bavli'}, (core) =>
      core.tracks.followSchedule('daf_yomi'),
    );
    expect(getUnitCell('bavli/temurah/21')).toHaveAccessibleName(
      /^דף כא \(21\), השיעור של היום/,
    );
    expect(screen.queryByTestId('book.branch.bavli/berakhot')).toBeNull();

    await pressButton('book.earlier');

    expect(screen.getByTestId('book.branch.bavli/berakhot')).toBeOnTheScreen();
  });

  test('is the first unfinished unit of any other book', async () => {
    await openBook({bookKey: 'bavli'}, (core) =>
      core.completions.markBulk(
        Array.from({length: 63}, (_, index) => `bavli/berakhot/${index + 2}`),
      ),
    );

    expect(
      screen.getByTestId('book.branch.bavli/berakhot'),
    ).toHaveAccessibleName('ברכות, הושלם');
    expect(getUnitCell('bavli/shabbat/2')).toBeOnTheScreen();
  });

  test("moves to today's worldwide unit with the jump control", async () => {
    await openBook({bookKey: 'bavli'});

    await pressButton('book.jump');

    expect(getUnitCell('bavli/temurah/21')).toBeOnTheScreen();
  });
});

test('completed and partly heard units are named as such', async () => {
  await openBook({bookKey: 'bavli', branchKey: 'bavli/berakhot'}, (core) => {
    core.completions.mark('bavli/berakhot/2');
    core.records.save('progressEntries', {
      id: createLesson('bavli/berakhot/3').id,
      unit_key: 'bavli/berakhot/3',
      listened_seconds: 60,
      position_seconds: 60,
      count_started_at: new Date().toISOString(),
    });
  });

  expect(getUnitCell('bavli/berakhot/2')).toHaveAccessibleName(
    'דף ב (2), נלמד',
  );
  expect(getUnitCell('bavli/berakhot/3')).toHaveAccessibleName(
    'דף ג (3), באמצע ההאזנה',
  );
  expect(getUnitCell('bavli/berakhot/4')).toHaveAccessibleName('דף ד (4)');
});

test('a downloaded unit is named as such', async () => {
  const core = await openBook({bookKey: 'bavli'});

  await runAndFlush(() =>
    core.downloads.enqueueUnit('bavli/berakhot/2', 'standard'),
  );

  expect(getUnitCell('bavli/berakhot/2')).toHaveAccessibleName(
    'דף ב (2), שמור במכשיר',
  );
});

describe('bulk marking', () => {
  test('marks a tractate in one action, and undo reverts it', async () => {
    await openBook({bookKey: 'bavli'});

    await pressButton('book.options.bavli/berakhot');
    await chooseAction('markAll');
    expectCount('63 מתוך 2,711 דפים');

    await pressButton('snackbar.action');
    expectCount('0 מתוך 2,711 דפים');
  });

  test('marks only the listed units of a whole book', async () => {
    const core = await openBook({bookKey: 'yerushalmi'});

    await pressButton('book.options');
    await chooseAction('markAll');

    const {books} = core.store.getState().catalog;
    expect(core.store.getState().records.completions.size).toBe(
      books.find(({key}) => key === 'yerushalmi').listed_unit_count,
    );
    expect(screen.getByTestId('book.percentage')).toHaveTextContent('100%');
  });

  test('marks a range that was selected backwards', async () => {
    await openBook({bookKey: 'bavli'});

    await longPress('book.unit.bavli/berakhot/10');
    await chooseAction('selectRange');
    await pressButton('book.unit.bavli/berakhot/4');
    await pressButton('book.range.mark');

    expectCount('7 מתוך 2,711 דפים');
    expect(screen.queryByTestId('book.range')).toBeNull();
  });

  test('unmarking a tractate keeps its dated completions', async () => {
    await openBook({bookKey: 'bavli'}, (core) => {
      core.completions.mark('bavli/berakhot/2');
      core.completions.markBulk(['bavli/berakhot/3', 'bavli/berakhot/4']);
    });

    await pressButton('book.options.bavli/berakhot');
    await chooseAction('unmarkAll');

    expectCount('1 מתוך 2,711 דפים');
  });
});

test('the follow toggle offers the tracks when off', async () => {
  await openBook({bookKey: 'bavli'});

  await pressButton('book.follow');

  expect(screen.getByTestId('follow.sheet')).toBeOnTheScreen();
});

test('the follow toggle removes the only track when on', async () => {
  const core = await openBook({bookKey: 'bavli'}, ({tracks}) =>
    tracks.followSchedule('daf_yomi'),
  );

  await pressButton('book.follow');

  expect(selectActiveFollows(core.store.getState())).toEqual([]);
});

test('the edition switch selects the study-partner edition', async () => {
  const core = await openBook({bookKey: 'bavli'});

  await pressButton('book.edition.chavruta');

  expect(core.tracks.getEdition('bavli')).toBe('chavruta');
});

test('a book that is not in the catalog says so', async () => {
  await openBook({bookKey: 'unknown'});

  expect(screen.getByTestId('book.missing')).toBeOnTheScreen();
});

describe('iOS presents one modal at a time', () => {
  test('a sheet opens only after the previous one is gone', async () => {
    await openBook({bookKey: 'bavli'});
    await longPress('book.unit.bavli/berakhot/2');

    await pressButton('book.action.markDate');
    expect(screen.queryByTestId('sheet.close')).toBeNull();

    await waitForDismissal();
    expect(screen.getByTestId('markDate.sheet')).toBeOnTheScreen();
  });

  test('the share sheet opens only after the actions are gone', async () => {
    const {services} = await openBook({bookKey: 'bavli'});
    await pressButton('book.options.bavli/berakhot');
    await chooseAction('markAll');
    await pressButton('book.options.bavli/berakhot');

    await pressButton('book.action.shareSiyum');
    expect(services.share.sharedTexts).toHaveLength(0);

    await waitForDismissal();
    expect(services.share.sharedTexts).toHaveLength(1);
  });
});
