import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import App from '../../App';
import ErrorBoundary from '../../components/ErrorBoundary';
import {createCore} from '../../data/createCore';
import {parseDeepLink} from '../../logic/routes';
import {createTestCore, createTestServices} from '../support/createTestCore';
import {
  pressButton,
  pressElement,
  renderApp,
  runAndFlush,
} from '../support/renderApp';

describe('parseDeepLink', () => {
  test.each([
    'keviut://learn/bavli/berakhot/12',
    'keviut://learn/bavli/berakhot/12/',
    'keviut://learn/bavli/berakhot/12?source=chat',
  ])('%s opens the lesson', (url) => {
    expect(parseDeepLink(url)).toEqual({
      pageName: 'Lesson',
      params: {unitKey: 'bavli/berakhot/12'},
    });
  });

  test.each([
    'keviut://learn/',
    'keviut://learn/../settings',
    'https://example.org/learn/bavli',
  ])('%s is ignored', (url) => {
    expect(parseDeepLink(url)).toBeNull();
  });
});

test('opening a page selects its tab', async () => {
  await renderApp(await createTestCore(), 'Settings');

  expect(screen.getByRole('tab', {name: 'עוד'})).toBeSelected();
});

test('the snackbar runs its action and closes', async () => {
  const core = await createTestCore();
  const onAction = jest.fn();
  await renderApp(core);
  await runAndFlush(() =>
    core.snackbar.show({message: 'סומן', actionLabel: 'ביטול', onAction}),
  );

  await pressButton('snackbar.action');

  expect(onAction).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('snackbar')).toBeNull();
});

test('a launch that could not read storage succeeds on retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = createTestServices();
  jest
    .spyOn(services.keyValueStorage, 'getMany')
    .mockRejectedValueOnce(new Error('database is locked'));
  const core = createCore(services);
  await renderApp(core);

  await pressElement(screen.getByRole('button', {name: 'פתיחה מחדש'}));

  expect(screen.getByRole('tab', {name: 'היום'})).toBeSelected();
  core.stop();
});

test('the error boundary mounts its children again on request', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Child() {
    if (isBroken) {
      throw new Error('render failed');
    }
    return <Text>recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  isBroken = false;

  await pressElement(screen.getByRole('button', {name: 'פתיחה מחדש'}));

  expect(screen.getByText('recovered')).toBeOnTheScreen();
});

test('the link that launched the app opens its lesson', async () => {
  const core = await createTestCore();

  render(<App core={core} initialUrl="keviut://learn/bavli/berakhot/12" />);
  await runAndFlush();

  expect(screen.getByRole('heading', {name: 'ברכות י״ב'})).toBeOnTheScreen();
});

test('an open sheet closes when another page opens', async () => {
  const core = await createTestCore();
  await renderApp(core, 'Settings');
  await pressButton('settings.storageLimit');
  expect(screen.getByTestId('sheet.close')).toBeOnTheScreen();

  await runAndFlush(() => core.pageRequests.open('Today'));

  expect(
    screen.queryByTestId('sheet.close', {includeHiddenElements: true}),
  ).toBeNull();
});
