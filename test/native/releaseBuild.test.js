import {transformFileSync} from '@babel/core';

import {
  findDevelopmentFiles,
  findPackageDirectories,
} from '../../dev/release/bundleContents';
import {getProjectPath} from './projectFiles';

function compileReleaseConfig(apiUrl) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    KEVIUT_API_URL: apiUrl,
  });
  return transformFileSync(getProjectPath('adapters/config.js'), {
    envName: 'production',
  }).code;
}

afterEach(() => jest.restoreAllMocks());

test('a release build contains its API address, without a trailing slash', () => {
  expect(compileReleaseConfig('https://keviut.example/api/')).toContain(
    '"https://keviut.example/api"',
  );
});

test.each([
  undefined,
  '',
  'http://keviut.example',
  'keviut.example',
  'https://',
])('a release build fails when KEVIUT_API_URL is %p', (apiUrl) => {
  expect(() => compileReleaseConfig(apiUrl)).toThrow(/needs KEVIUT_API_URL/);
});

test("the project's development files are found, and a package's are not", () => {
  const files = [
    'index.js',
    'dev/seed.js',
    'test/fakes/clock.js',
    'node_modules/a/dev/b.js',
  ];

  expect(findDevelopmentFiles(files)).toEqual([
    'dev/seed.js',
    'test/fakes/clock.js',
  ]);
});

test('scoped and nested packages are each found once', () => {
  const files = [
    'App.js',
    'node_modules/@a/b/index.js',
    'node_modules/@a/b/lib/other.js',
    'node_modules/c/node_modules/d/index.js',
  ];

  expect(findPackageDirectories(files)).toEqual([
    'node_modules/@a/b',
    'node_modules/c/node_modules/d',
  ]);
});
