import fs from 'node:fs';

import plist from 'plist';

import appJson from '../../app.json';
import packageJson from '../../package.json';
import {fonts} from '../../styles/tokens';
import {getProjectPath, readProjectFile} from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const info = plist.parse(readProjectFile('ios/Keviut/Info.plist'));
const privacy = plist.parse(
  readProjectFile('ios/Keviut/PrivacyInfo.xcprivacy'),
);
const project = readProjectFile('ios/Keviut.xcodeproj/project.pbxproj');
const sceneDelegate = readProjectFile('ios/Keviut/SceneDelegate.swift');

test('acceptance check 4: audio continues in the background', () => {
  expect(info.UIBackgroundModes).toContain('audio');
});

test('the background refresh task is permitted', () => {
  expect(info.UIBackgroundModes).toContain('fetch');
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.transistorsoft.fetch',
  ]);
});

test('RTL is forced before React Native starts', () => {
  expect(readProjectFile('ios/Keviut/AppDelegate.swift')).toMatch(
    /forceRTL\(true\)[^]*RCTReactNativeFactory\(delegate/,
  );
});

test('Hebrew is the only localization', () => {
  expect(info).toMatchObject({
    CFBundleDevelopmentRegion: 'he',
    CFBundleLocalizations: ['he'],
  });
});

test('the scene manifest names a compiled delegate', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;

  expect(scene.UISceneDelegateClassName).toBe(
    '$(PRODUCT_MODULE_NAME).SceneDelegate',
  );
  expect(project).toContain('SceneDelegate.swift in Sources */,');
});

test('the scene renders the component that index.js registers', () => {
  expect(sceneDelegate).toContain(`withModuleName: "${appJson.name}"`);
});

test('keviut:// links reach the app at launch and while it runs', () => {
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['keviut']);
  expect(sceneDelegate).toContain('initialProperties["initialUrl"]');
  expect(sceneDelegate).toMatch(
    /openURLContexts[^]*RCTLinkingManager\.application/,
  );
});

test.each(Object.values(fonts))(
  'the font %s is copied and registered',
  (name) => {
    expect(fs.existsSync(getProjectPath(`assets/fonts/${name}.ttf`))).toBe(
      true,
    );
    expect(project).toContain(`${name}.ttf in Resources */,`);
    expect(info.UIAppFonts).toContain(`${name}.ttf`);
  },
);

test('the icon font is registered', () => {
  const iconFonts = fs.readdirSync(
    getProjectPath(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    ),
  );

  expect(info.UIAppFonts).toEqual(expect.arrayContaining(iconFonts));
});

test('a phone can rotate to landscape', () => {
  expect(info.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
});

// The App Store requires a text for each authorization API that a library links.
test.each([
  'NSLocationWhenInUseUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
])('%s is in Hebrew', (key) => {
  expect(info[key]).toMatch(/^[א-ת ,.]+$/);
});

test('the marketing version equals that of package.json', () => {
  const versions = [...project.matchAll(/MARKETING_VERSION = (.*);/g)].map(
    (match) => match[1],
  );

  expect(versions).toEqual([packageJson.version, packageJson.version]);
});

test('the privacy manifest is bundled and declares no tracking', () => {
  expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
  expect(privacy.NSPrivacyTracking).toBe(false);
});

test('the privacy manifest declares analytics as not linked to the learner', () => {
  const analyticsTypes = privacy.NSPrivacyCollectedDataTypes.filter((type) =>
    type.NSPrivacyCollectedDataTypePurposes.includes(
      'NSPrivacyCollectedDataTypePurposeAnalytics',
    ),
  );

  expect(analyticsTypes).toMatchObject([
    {NSPrivacyCollectedDataTypeLinked: false},
  ]);
});

test('the app icon has no alpha channel, which the App Store rejects', () => {
  const png = fs.readFileSync(
    getProjectPath('ios/Keviut/Images.xcassets/AppIcon.appiconset/icon.png'),
  );

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
