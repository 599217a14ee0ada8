import {screen} from '@testing-library/react-native';

import {pressElement, renderApp, runAndFlush} from '../support/renderApp';
import {frozenDevice, launchFrozenDevice} from './frozenDevice';
import {listRecords} from './storedRecords';

const LEAVES_KEY = 'cache/catalog/leaves/bavli/berakhot';

const pressRecover = () =>
  pressElement(screen.getByRole('button', {name: 'פתיחה מחדש'}));

/** Opens Book on cached leaves that have the right shape and contradict their outline. */
async function crashOnBook({isOnline}) {
  const leaves = frozenDevice.values[LEAVES_KEY].map((leaf) =>
    leaf.seq === 2 ? {...leaf, seq: 1000} : leaf,
  );
  const core = await launchFrozenDevice({
    textsByKey: {[LEAVES_KEY]: JSON.stringify(leaves)},
    isOnline,
  });
  await renderApp(core, 'Book', {bookKey: 'bavli'});
  expect(screen.getByTestId('recovery')).toBeOnTheScreen();
  return core;
}

const openBook = (core) =>
  runAndFlush(() => core.pageRequests.open('Book', {bookKey: 'bavli'}));

beforeEach(() => {
  // React logs the caught error.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('recovery replaces a cached value that breaks a page', async () => {
  const core = await crashOnBook({isOnline: true});

  await pressRecover();
  await openBook(core);

  expect(screen.getByTestId('book.list')).toBeOnTheScreen();
});

test('recovery keeps the records', async () => {
  const core = await crashOnBook({isOnline: true});
  const expectedRecords = listRecords(core);

  await pressRecover();

  expect(listRecords(core)).toEqual(expectedRecords);
});

test('offline, recovery discards the cache only when the error recurs', async () => {
  const core = await crashOnBook({isOnline: false});

  await pressRecover();
  expect(await core.storage.listKeys('cache/')).toContain(LEAVES_KEY);
  await openBook(core);
  await pressRecover();

  expect(await core.storage.listKeys('cache/')).toEqual([]);
  expect(screen.getByTestId('today.page')).toBeOnTheScreen();
});
