import {screen} from '@testing-library/react-native';

import licenses from '../../assets/licenses.json';
import packageJson from '../../package.json';
import {createTestCore} from '../support/createTestCore';
import {pressButton, renderApp} from '../support/renderApp';

test('More opens About, which shows the version', async () => {
  await renderApp(await createTestCore(), 'More');

  await pressButton('more.about');

  expect(screen.getByTestId('about.version')).toHaveTextContent('גרסה 1.0.0');
});

test('a licence row shows its packages and terms', async () => {
  await renderApp(await createTestCore(), 'About');

  await pressButton('about.license.OFL-1.1');

  expect(screen.getByTestId('about.licenseSheet')).toHaveTextContent(
    /Frank Ruhl Libre.*SIL OPEN FONT LICENSE/,
  );
});

test('every dependency has a licence entry', () => {
  const names = licenses.flatMap((license) =>
    license.packages.map(({name}) => name),
  );

  expect(names).toEqual(
    expect.arrayContaining(Object.keys(packageJson.dependencies)),
  );
});
