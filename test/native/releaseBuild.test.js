import {execFileSync} from 'node:child_process';

import {
  findDevelopmentFiles,
  findPackageDirectories,
} from '../../dev/release/bundleContents';
import {getProjectPath, readProjectFile} from './projectFiles';

// Babel reads the real environment, which Jest's sandbox cannot change.
function compileReleaseConfig(apiUrl) {
  return execFileSync(
    process.execPath,
    [
      '--print',
      "require('@babel/core').transformFileSync('adapters/config.js').code",
    ],
    {
      cwd: getProjectPath('.'),
      env: {BABEL_ENV: 'production', KEVIUT_API_URL: apiUrl},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

test('a release build contains its API address, without a trailing slash', () => {
  expect(compileReleaseConfig('https://keviut.example/api/')).toContain(
    '"https://keviut.example/api"',
  );
});

test.each([undefined, 'http://keviut.example', 'https://'])(
  'a release build fails when KEVIUT_API_URL is %p',
  (apiUrl) => {
    expect(() => compileReleaseConfig(apiUrl)).toThrow(/needs KEVIUT_API_URL/);
  },
);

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

test.each([
  ['android/app/build.gradle', 'extraPackagerArgs = ["--minify", "true"]'],
  ['ios/.xcode.env', 'EXTRA_PACKAGER_ARGS="--minify true"'],
])('%s minifies the bundle, like the measured build', (file, setting) => {
  expect(readProjectFile(file)).toContain(setting);
});
