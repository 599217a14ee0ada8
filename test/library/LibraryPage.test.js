import {fireEvent, screen, within} from '@testing-library/react-native';

import {
  createTestCore,
  createTestServices,
  restartTestCore,
} from '../support/createTestCore';
import {pressButton, renderApp, runAndFlush} from '../support/renderApp';

const typeQuery = (query) =>
  runAndFlush(() =>
    fireEvent.changeText(screen.getByTestId('library.search'), query),
  );

test('shows a percentage for a started book, and the sponsor dedication', async () => {
  const services = createTestServices();
  services.server.catalog.books.find(
    ({key}) => key === 'mishnah_berurah',
  ).sponsor_text = 'הקדשה לדוגמה';
  const core = await createTestCore({services});
  core.completions.markBulk(
    Array.from({length: 63}, (_, index) => `bavli/berakhot/${index + 2}`),
  );

  await renderApp(core, 'Library');

  expect(
    within(screen.getByTestId('library.book.bavli')).getByText('2%'),
  ).toBeOnTheScreen();
  expect(screen.getByText('הקדשה לדוגמה')).toBeOnTheScreen();
});

test('a search result opens its unit in one tap, offline after a restart', async () => {
  const onlineCore = await createTestCore();
  onlineCore.services.network.setState({isOnline: false});
  const core = await restartTestCore(onlineCore);
  await renderApp(core, 'Library');

  await typeQuery('ברכות יב');
  await pressButton('library.result.bavli/berakhot/12');

  expect(screen.getByTestId('lesson.title')).toHaveTextContent(/ברכות י״ב/);
});

test('a book whose request hangs does not block the search of the others', async () => {
  const services = createTestServices();
  const {branchesByBookKey} = services.server.catalog;
  services.server.on('GET /books/{book_key}/units', ({params}) =>
    params.book_key === 'tanya'
      ? new Promise(() => {})
      : {branches: branchesByBookKey[params.book_key]},
  );
  await renderApp(await createTestCore({services}), 'Library');

  await typeQuery('ברכות');
  await runAndFlush(() => jest.advanceTimersByTime(2000));

  expect(screen.getByTestId('library.result.bavli/berakhot')).toBeOnTheScreen();
  expect(screen.getByTestId('library.searchIncomplete')).toBeOnTheScreen();
});

test('a first launch without a network recovers when it returns', async () => {
  const services = createTestServices();
  services.network.setState({isOnline: false});
  await renderApp(await createTestCore({services}), 'Library');
  expect(screen.getByTestId('library.error')).toBeOnTheScreen();

  await runAndFlush(() => services.network.setState({isOnline: true}));

  expect(screen.getByTestId('library.book.bavli')).toBeOnTheScreen();
});
