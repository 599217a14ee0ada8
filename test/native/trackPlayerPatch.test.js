import {readProjectFile} from './projectFiles';

const SOURCE_DIRECTORY =
  'node_modules/react-native-track-player/android/src/main/java/com/doublesymmetry/trackplayer';
const musicModule = readProjectFile(
  `${SOURCE_DIRECTORY}/module/MusicModule.kt`,
);
const musicService = readProjectFile(
  `${SOURCE_DIRECTORY}/service/MusicService.kt`,
);

test('no React method returns a coroutine Job', () => {
  const expressionBodies = [
    ...musicModule.matchAll(/@ReactMethod\s+fun .*\) =\s+([\w.]+)/g),
  ];

  expect(expressionBodies.map((match) => match[1])).toEqual(
    Array(37).fill('launch'),
  );
  expect(musicModule).toContain(
    'private fun launch(block: suspend () -> Unit) {',
  );
});

test('no nullable Bundle is passed to Arguments.fromBundle', () => {
  expect(musicModule).not.toMatch(/fromBundle\(\s*musicService\.tracks/);
});

test('events are emitted through reactContext', () => {
  expect(musicService).not.toContain('reactNativeHost');
  expect(musicService.match(/reactContext\s+\?\.getJSModule/g)).toHaveLength(2);
});

test('Android does not restart the service after killing the process', () => {
  expect(musicService).toContain('return START_NOT_STICKY');
});
