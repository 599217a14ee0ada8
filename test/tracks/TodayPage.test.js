import {screen, within} from '@testing-library/react-native';

import {selectCompletionsByDate} from '../../data/completions/selectors';
import {HttpError} from '../fakes/server';
import {
  createTestCore,
  createTestServices,
  flushAsyncWork,
  restartTestCore,
} from '../support/createTestCore';
import {pressElement, renderApp, runAndFlush} from '../support/renderApp';
import {createSchedule, getToday, setDate} from './trackTestHelpers';

function pressFirstButton(testID) {
  return pressElement(screen.getAllByTestId(testID)[0]);
}

function getCardTitle() {
  return screen.getByTestId('today.card.title');
}

async function renderFollowing(
  scheduleKey,
  {services = createTestServices(), laterDate} = {},
) {
  const core = await createTestCore({services});
  core.tracks.followSchedule(scheduleKey);
  if (laterDate) {
    await setDate(core, laterDate);
  }
  await renderApp(core);
  return core;
}

function renderCustomSchedule(fields) {
  const services = createTestServices();
  services.server.catalog.schedules.push(createSchedule(fields));
  return renderFollowing('test_schedule', {services});
}

describe('without a track', () => {
  test('acceptance check 1: a fresh install asks to choose a study track', async () => {
    await renderApp(await createTestCore());

    expect(screen.getByText('בחרו מסלול לימוד')).toBeOnTheScreen();
    expect(screen.getByTestId('today.date')).toHaveTextContent('ב׳ בשבט');
  });

  test('joining a suggestion shows its card with the length', async () => {
    await renderApp(await createTestCore());

    await pressFirstButton('today.suggestion.daf_yomi');

    expect(getCardTitle()).toHaveTextContent('תמורה כ״א');
    expect(screen.getByText(/^10 דק׳/)).toBeOnTheScreen();
  });

  test('a first launch without a connection explains itself, and retries', async () => {
    const services = createTestServices();
    services.server.isHanging = true;
    await renderApp(await createTestCore({services}));
    await runAndFlush(() => jest.advanceTimersByTimeAsync(20_000));
    expect(screen.getByTestId('today.offline')).toBeOnTheScreen();

    services.server.isHanging = false;
    await pressFirstButton('today.offline.retry');

    expect(screen.getByTestId('today.empty')).toBeOnTheScreen();
  });
});

describe('a track card', () => {
  test('acceptance check 2: a schedule that started three days ago shows seq 3', async () => {
    const core = await renderCustomSchedule({start_date: '2027-01-07'});

    expect(getToday(core).items.map((item) => item.unit.seq)).toEqual([3]);
    expect(getCardTitle()).toHaveTextContent('ברכות ה׳');
  });

  test('one tap plays the audio', async () => {
    const core = await renderFollowing('daf_yomi');

    await pressFirstButton('today.card.play');

    expect(core.services.audioPlayer.isPlaying).toBe(true);
    expect(core.store.getState().playback.unit.key).toBe('bavli/temurah/21');
  });

  test('marking shows the finished state and the streak', async () => {
    await renderFollowing('daf_yomi');

    await pressFirstButton('today.card.mark');

    expect(screen.getByTestId('today.completed')).toBeOnTheScreen();
    expect(screen.getByTestId('today.streak')).toHaveTextContent(/יום אחד/);
    expect(screen.getByTestId('today.card.next')).toHaveTextContent(
      /תמורה כ״ב · מחר/,
    );
  });

  test('shows all units of the day', async () => {
    await renderFollowing('rambam_three_chapters', {laterDate: '2027-01-12'});

    expect(getCardTitle()).toHaveTextContent('הלכות יסודי התורה פרק א׳');
    expect(screen.getAllByTestId('today.row')).toHaveLength(2);
  });

  test.each([
    [
      {start_date: '2027-01-09', skip_dates: ['2027-01-10']},
      'אין שיעור ביום זה',
      /ברכות ג׳ · מחר/,
    ],
    [{start_date: '2027-01-13'}, 'המסלול טרם התחיל', /ברכות ב׳ · יום רביעי/],
  ])(
    'a day without a unit says so and shows the next: %j',
    async (fields, expectedTitle, expectedNext) => {
      await renderCustomSchedule(fields);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByTestId('today.card.next')).toHaveTextContent(
        expectedNext,
      );
    },
  );

  test('a unit without a recording can be marked but not played', async () => {
    const services = createTestServices();
    services.server.catalog.setLessons('bavli/temurah', []);
    await renderFollowing('daf_yomi', {services});

    await pressFirstButton('today.card.mark');

    expect(screen.getByText(/ההקלטה בהכנה/)).toBeOnTheScreen();
    expect(screen.queryByTestId('today.card.play')).toBeNull();
    expect(screen.getByTestId('today.card.mark')).toBeChecked();
  });

  test('a failed load offers a retry', async () => {
    const services = createTestServices();
    let isFailing = true;
    services.server.on('GET /books/bavli/units', () => {
      if (isFailing) {
        throw new HttpError(503, 'service_unavailable');
      }
      return {branches: services.server.catalog.branchesByBookKey.bavli};
    });
    await renderFollowing('daf_yomi', {services});

    isFailing = false;
    await pressFirstButton('today.card.retry');

    expect(getCardTitle()).toHaveTextContent('תמורה כ״א');
  });
});

describe('other days', () => {
  test('"play the oldest" plays the first backlog unit', async () => {
    const core = await renderFollowing('daf_yomi', {laterDate: '2027-01-12'});

    await pressFirstButton('today.backlog.playOldest');

    expect(screen.getByText('להשלמה · שני שיעורים')).toBeOnTheScreen();
    expect(core.store.getState().playback.unit.key).toBe('bavli/temurah/21');
  });

  test('a long backlog is shown one page at a time', async () => {
    await renderFollowing('daf_yomi', {laterDate: '2027-01-20'});
    expect(screen.getAllByTestId('today.backlog.row')).toHaveLength(7);

    await pressFirstButton('today.backlog.showMore');

    expect(screen.getAllByTestId('today.backlog.row')).toHaveLength(10);
  });

  test('marking on a previous day asks for the study date', async () => {
    const core = await renderFollowing('daf_yomi');
    await pressFirstButton('today.days.toggle');
    await pressFirstButton('today.days.2027-01-09');

    await pressFirstButton('today.card.mark');
    await pressFirstButton('markDate.2027-01-09');

    expect(
      selectCompletionsByDate(core.store.getState()).get('2027-01-09'),
    ).toMatchObject([{unit_key: 'bavli/temurah/20'}]);
  });

  test('a new day opens on its own lesson, whichever day was selected', async () => {
    const core = await renderFollowing('daf_yomi');
    await pressFirstButton('today.days.toggle');
    await pressFirstButton('today.days.2027-01-12');
    expect(getCardTitle()).toHaveTextContent('תמורה כ״ג');

    await runAndFlush(() => setDate(core, '2027-01-11'));

    expect(getCardTitle()).toHaveTextContent('תמורה כ״ב');
  });
});

test.each([
  ['accept', 'diaspora'],
  ['decline', 'israel'],
])(
  'abroad, the region is offered once: %s gives %s',
  async (answer, expectedRegion) => {
    const services = createTestServices();
    services.clock.setTimeZone('America/New_York');
    const core = await renderFollowing('daf_yomi', {services});

    await pressFirstButton(`today.region.${answer}`);

    expect(core.store.getState().settings.region).toBe(expectedRegion);
    expect(screen.queryByTestId('today.region')).toBeNull();
  },
);

test('D6: with the whole catalog cached under the value limit, Today and Library render offline', async () => {
  const firstCore = await createTestCore();
  const {keyValueStorage, network} = firstCore.services;
  firstCore.tracks.followSchedule('daf_yomi');
  await firstCore.search.prepare();
  const branches = Object.entries(
    firstCore.store.getState().catalog.leavesByBranchKey,
  ).filter(([, leaves]) => leaves.length > 0);
  for (const [branchKey] of branches) {
    await firstCore.catalog.getBranchLessons(branchKey);
  }
  expect(
    await firstCore.storage.listKeys('cache/catalog/lessons/'),
  ).toHaveLength(branches.length);
  expect(
    Math.max(
      ...[...keyValueStorage.values.values()].map((text) =>
        Buffer.byteLength(text),
      ),
    ),
  ).toBeLessThan(512_000);
  network.setState({isOnline: false});

  const core = await restartTestCore(firstCore);
  await renderApp(core);
  expect(
    within(screen.getByTestId('today.page')).getByText(/10 דק׳/),
  ).toBeOnTheScreen();
  expect(getCardTitle()).toHaveTextContent('תמורה כ״א');

  await runAndFlush(() => core.pageRequests.open('Library'));
  expect(screen.getByText('תלמוד ירושלמי')).toBeOnTheScreen();
});

test('a launch for a Daf Yomi learner reads less than 400 KB before the card is complete', async () => {
  const firstCore = await createTestCore();
  const {keyValueStorage, server} = firstCore.services;
  firstCore.tracks.followSchedule('daf_yomi');
  await firstCore.catalog.getLesson('bavli/temurah/21');
  await flushAsyncWork();
  server.isHanging = true;
  keyValueStorage.readByteCount = 0;

  await renderApp(await restartTestCore(firstCore));

  expect(screen.getByText(/^10 דק׳/)).toBeOnTheScreen();
  expect(keyValueStorage.readByteCount).toBeLessThan(400_000);
});
