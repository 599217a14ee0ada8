import {recordRenders} from '../playback/renderRecorder';

import {screen} from '@testing-library/react-native';

import {createTestCore} from '../support/createTestCore';
import {renderApp, runAndFlush} from '../support/renderApp';

let core;

const openPage = (...args) =>
  runAndFlush(() => core.pageRequests.open(...args));
const markUnit = () =>
  runAndFlush(() => core.completions.mark('bavli/temurah/21'));

beforeEach(async () => {
  core = await createTestCore();
  core.tracks.followSchedule('daf_yomi');
  await renderApp(core, 'Book', {bookKey: 'bavli'});
  await openPage('Progress');
  await openPage('Today');
});

test('a mark renders the page of the visible tab only', async () => {
  const names = await recordRenders(markUnit);

  expect(names.filter((name) => /Page$|^Book/.test(name))).toEqual([
    'TodayPage',
  ]);
});

test('a hidden tab shows the mark when it is opened', async () => {
  await markUnit();

  await openPage('Progress');

  expect(screen.getByTestId('progress.lessons.value')).toHaveTextContent('1');
});
