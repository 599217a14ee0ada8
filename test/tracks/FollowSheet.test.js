import {screen} from '@testing-library/react-native';

import {selectActiveFollows} from '../../data/tracks/selectors';
import {createTestCore} from '../support/createTestCore';
import {pressButton, renderApp} from '../support/renderApp';

async function openSheet(core, bookKey) {
  await renderApp(core, 'Book', {bookKey});
  await pressButton('book.chooseTrack');
}

function getFollows(core) {
  return selectActiveFollows(core.store.getState());
}

test("follows one of the book's schedules, each shown with its description", async () => {
  const core = await createTestCore();
  await openSheet(core, 'mishneh_torah');
  expect(screen.getByText(/וסיום הספר כולו בתוך שנה/)).toBeOnTheScreen();

  await pressButton('follow.schedule.rambam_three_chapters');

  expect(getFollows(core)).toMatchObject([
    {id: 'schedule:rambam_three_chapters', started_at: '2027-01-10'},
  ]);
});

test("unfollows one track and keeps the book's other track", async () => {
  const core = await createTestCore();
  core.tracks.followSchedule('daf_yomi');
  core.tracks.followSelfPaced({
    bookKey: 'bavli',
    startUnitKey: 'bavli/berakhot/2',
    unitsPerDay: 1,
  });
  await openSheet(core, 'bavli');

  await pressButton('follow.selfPaced.unfollow');

  expect(getFollows(core)).toMatchObject([{id: 'schedule:daf_yomi'}]);
});

test('starts a self-paced track from a picked unit, among listed branches only', async () => {
  const core = await createTestCore();
  await openSheet(core, 'yerushalmi');
  await pressButton('follow.selfPaced.startUnit');
  expect(screen.queryByTestId('follow.picker.yerushalmi/shabbat')).toBeNull();

  await pressButton('follow.picker.yerushalmi/shekalim');
  await pressButton('follow.picker.yerushalmi/shekalim/5');
  await pressButton('follow.selfPaced.pace.3');
  await pressButton('follow.selfPaced.save');

  expect(getFollows(core)).toMatchObject([
    {
      id: 'book:yerushalmi',
      start_unit_key: 'yerushalmi/shekalim/5',
      units_per_day: 3,
    },
  ]);
});
