import fs from 'node:fs';

import {XMLParser, XMLValidator} from 'fast-xml-parser';

import appJson from '../../app.json';
import {darkColors, lightColors} from '../../styles/tokens';
import {getProjectPath, readProjectFile} from './projectFiles';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const parseXml = (file) => parser.parse(readProjectFile(file));
const readKotlin = (name) =>
  readProjectFile(`${MAIN}/java/org/keviut/app/${name}.kt`);

const {manifest} = parseXml(`${MAIN}/AndroidManifest.xml`);
const resourceFiles = fs
  .readdirSync(getProjectPath(`${MAIN}/res`), {recursive: true})
  .filter((file) => file.endsWith('.xml'))
  .map((file) => `${MAIN}/res/${file}`);

function getPermissions(mergeRule) {
  return manifest['uses-permission']
    .filter(({node}) => node === mergeRule)
    .map(({name}) => name.replace('android.permission.', ''));
}

test('acceptance check 4: playback runs in a media foreground service', () => {
  const playerManifest = parseXml(
    'node_modules/react-native-track-player/android/src/main/AndroidManifest.xml',
  ).manifest;

  expect(playerManifest.application.service.foregroundServiceType).toBe(
    'mediaPlayback',
  );
  expect(getPermissions()).toEqual(
    expect.arrayContaining([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'WAKE_LOCK',
    ]),
  );
});

test('reminders may be posted, exact and restored after a reboot', () => {
  expect(getPermissions()).toEqual(
    expect.arrayContaining([
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'RECEIVE_BOOT_COMPLETED',
    ]),
  );
});

test('USE_EXACT_ALARM is not declared', () => {
  expect(getPermissions()).not.toContain('USE_EXACT_ALARM');
});

test('only coarse location is requested', () => {
  expect(getPermissions().filter((name) => name.includes('LOCATION'))).toEqual([
    'ACCESS_COARSE_LOCATION',
  ]);
});

test('the external-storage permissions of libraries are removed', () => {
  expect(getPermissions('remove')).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  );
});

test('RTL is forced before React Native loads', () => {
  expect(manifest.application.supportsRtl).toBe('true');
  expect(readKotlin('MainApplication')).toMatch(
    /forceRTL\(this, true\)\s+loadReactNative/,
  );
});

test('the screens fragment factory is set before the activity is restored', () => {
  expect(readKotlin('MainActivity')).toMatch(
    /RNScreensFragmentFactory\(\)\s+super\.onCreate/,
  );
});

test('the activity renders the component that index.js registers', () => {
  expect(readKotlin('MainActivity')).toContain(
    `getMainComponentName(): String = "${appJson.name}"`,
  );
});

test('keviut:// links reach the running activity', () => {
  const {launchMode, 'intent-filter': filters} = manifest.application.activity;

  expect(launchMode).toBe('singleTask');
  expect(filters.map((filter) => filter.data?.scheme)).toContain('keviut');
});

test('the activity rotates without being recreated', () => {
  const {configChanges, screenOrientation} = manifest.application.activity;

  expect(screenOrientation).toBeUndefined();
  expect(configChanges.split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize']),
  );
});

test('backup is on, with rules for every Android version', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'true',
    dataExtractionRules: '@xml/data_extraction_rules',
    fullBackupContent: '@xml/backup_rules',
  });
});

test('a backup has the databases, and neither downloads nor the token', () => {
  const rules = parseXml(`${MAIN}/res/xml/data_extraction_rules.xml`)[
    'data-extraction-rules'
  ];
  const sections = [
    rules['cloud-backup'],
    rules['device-transfer'],
    parseXml(`${MAIN}/res/xml/backup_rules.xml`)['full-backup-content'],
  ];

  expect(sections).toEqual(
    Array(3).fill({include: {domain: 'database', path: '.'}}),
  );
});

test('a release is signed with a key from Gradle properties', () => {
  const gradle = readProjectFile('android/app/build.gradle');

  expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  expect(gradle).toContain(
    'storeFile file(project.property("KEVIUT_KEYSTORE_FILE"))',
  );
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('the colours of %s equal the design tokens', (directory, tokens) => {
  const {color} = parseXml(`${MAIN}/res/${directory}/colors.xml`).resources;

  expect(color.map((entry) => entry['#text'])).toEqual([
    tokens.background,
    tokens.primary,
  ]);
});

test('every resource is well-formed XML', () => {
  const invalidFiles = resourceFiles.filter(
    (file) => XMLValidator.validate(readProjectFile(file)) !== true,
  );

  expect(invalidFiles).toEqual([]);
});

test('every referenced resource file exists', () => {
  const references = [`${MAIN}/AndroidManifest.xml`, ...resourceFiles].flatMap(
    (file) => [
      ...readProjectFile(file).matchAll(
        /[">]@(drawable|mipmap|xml)\/((?!abc_)\w+)/g,
      ),
    ],
  );
  const missing = references.filter(
    ([, type, name]) =>
      !resourceFiles.some(
        (file) => file.includes(`/${type}`) && file.endsWith(`/${name}.xml`),
      ),
  );

  expect(references.length).toBeGreaterThan(0);
  expect(missing.map(([reference]) => reference)).toEqual([]);
});
