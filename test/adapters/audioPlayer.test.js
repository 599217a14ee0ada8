// The library's own JavaScript runs here; only its native module is mocked.
import {readFileSync} from 'node:fs';

const NATIVE_SOURCES = [
  'android/src/main/java/com/doublesymmetry/trackplayer/module/MusicModule.kt',
  'ios/RNTrackPlayer/RNTrackPlayerBridge.m',
].map((path) =>
  readFileSync(require.resolve(`react-native-track-player/${path}`), 'utf8'),
);
const NATIVE_METHOD_NAMES = [
  'setupPlayer',
  'updateOptions',
  'load',
  'play',
  'pause',
  'seekTo',
  'setRate',
  'reset',
];
const TRACK = {
  url: 'https://api.example.org/media/lesson.mp3',
  title: 'תמורה כ״א',
  artist: 'תלמוד בבלי',
  durationSeconds: 600,
  positionSeconds: 120,
};

let audioPlayer;
let nativeModule;
let nativeCalls;
let ReactNative;

beforeEach(() => {
  jest.resetModules();
  ReactNative = require('react-native');
  nativeCalls = [];
  nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    CAPABILITY_PLAY: 'play',
    CAPABILITY_PAUSE: 'pause',
    CAPABILITY_SEEK_TO: 'seek',
    CAPABILITY_JUMP_FORWARD: 'jumpForward',
    CAPABILITY_JUMP_BACKWARD: 'jumpBackward',
    PITCH_ALGORITHM_VOICE: 'voice',
  };
  for (const name of NATIVE_METHOD_NAMES) {
    nativeModule[name] = jest.fn(async () => nativeCalls.push(name));
  }
  ReactNative.NativeModules.TrackPlayerModule = nativeModule;
  ReactNative.Image.resolveAssetSource = () => ({uri: 'artwork'});
  audioPlayer = require('../../adapters/audioPlayer').default;
});

test.each(NATIVE_METHOD_NAMES)('Android and iOS both export %s', (name) => {
  const [kotlin, objectiveC] = NATIVE_SOURCES;

  expect(kotlin).toMatch(new RegExp(`@ReactMethod\\s+fun ${name}\\(`));
  expect(objectiveC).toContain(`RCT_EXTERN_METHOD(${name}:`);
});

test('the first load sets up the player, and each load seeks before any audio plays', async () => {
  await audioPlayer.load(TRACK);
  await audioPlayer.load(TRACK);

  const loadCalls = ['pause', 'load', 'seekTo'];
  expect(nativeCalls).toEqual([
    'setupPlayer',
    'updateOptions',
    ...loadCalls,
    ...loadCalls,
  ]);
  expect(nativeModule.seekTo).toHaveBeenCalledWith(120);
});

test('the track carries the lock screen’s text and artwork', async () => {
  await audioPlayer.load(TRACK);

  expect(nativeModule.load).toHaveBeenCalledWith({
    url: TRACK.url,
    title: TRACK.title,
    artist: TRACK.artist,
    duration: 600,
    artwork: {uri: 'artwork'},
    pitchAlgorithm: 'voice',
  });
});

test('interruptions, lock-screen controls and progress events are enabled', async () => {
  await audioPlayer.load(TRACK);

  expect(nativeModule.setupPlayer.mock.calls[0][0]).toMatchObject({
    autoHandleInterruptions: true,
  });
  expect(nativeModule.updateOptions.mock.calls[0][0]).toMatchObject({
    android: {appKilledPlaybackBehavior: 'continue-playback'},
    capabilities: ['jumpBackward', 'play', 'pause', 'jumpForward', 'seek'],
    forwardJumpInterval: 15,
    backwardJumpInterval: 15,
    progressUpdateEventInterval: 1,
    icon: {uri: 'ic_notification'},
  });
});

test('a player that is already set up is reused', async () => {
  nativeModule.setupPlayer.mockRejectedValue({
    code: 'player_already_initialized',
  });

  await audioPlayer.load(TRACK);

  expect(nativeModule.load).toHaveBeenCalled();
});

test('a setup refused in the background is tried again by the next load', async () => {
  const error = {code: 'android_cannot_setup_player_in_background'};
  nativeModule.setupPlayer.mockRejectedValueOnce(error);

  await expect(audioPlayer.load(TRACK)).rejects.toBe(error);
  await audioPlayer.load(TRACK);

  expect(nativeModule.setupPlayer).toHaveBeenCalledTimes(2);
});

test.each([
  ['play', [], 'play'],
  ['pause', [], 'pause'],
  ['seekTo', [45], 'seekTo'],
  ['setRate', [1.5], 'setRate'],
  ['unload', [], 'reset'],
])('%s(%j) calls the native %s', async (name, args, nativeName) => {
  await audioPlayer[name](...args);

  expect(nativeModule[nativeName]).toHaveBeenCalledWith(...args);
});

test('Android runs the service as the headless task that MusicService starts', () => {
  ReactNative.Platform.OS = 'android';
  const registerTask = jest.spyOn(
    ReactNative.AppRegistry,
    'registerHeadlessTask',
  );
  const runService = jest.fn();

  audioPlayer.registerService(runService);

  const [taskKey, getTask] = registerTask.mock.calls[0];
  expect(taskKey).toBe('TrackPlayer');
  expect(getTask()).toBe(runService);
});

// The payloads are those of MusicService.kt and RNTrackPlayer.swift.
test.each([
  ['playback-state', {state: 'playing'}, {type: 'playing'}],
  ['playback-state', {state: 'paused'}, {type: 'paused'}],
  ['playback-state', {state: 'buffering'}, {type: 'buffering'}],
  ['playback-state', {state: 'error', error: {}}, {type: 'error'}],
  ['playback-state', {state: 'ready'}, undefined],
  [
    'playback-progress-updated',
    {position: 12.5, duration: 600, buffered: 60, track: 0},
    {type: 'progress', positionSeconds: 12.5},
  ],
  [
    'playback-queue-ended',
    {position: 200, track: 0},
    {type: 'ended', positionSeconds: 200},
  ],
  ['remote-play', undefined, {type: 'remotePlay'}],
  ['remote-pause', undefined, {type: 'remotePause'}],
  ['remote-seek', {position: 30}, {type: 'remoteSeek', positionSeconds: 30}],
  [
    'remote-jump-forward',
    {interval: 15},
    {type: 'remoteSkip', offsetSeconds: 15},
  ],
  [
    'remote-jump-backward',
    {interval: 15},
    {type: 'remoteSkip', offsetSeconds: -15},
  ],
  ['remote-duck', {paused: true}, {type: 'interruptionStarted'}],
  [
    'remote-duck',
    {paused: false},
    {type: 'interruptionEnded', canResume: true},
  ],
  [
    'remote-duck',
    {paused: true, permanent: true},
    {type: 'interruptionEnded', canResume: false},
  ],
])('%s %j becomes %j', (eventName, payload, expected) => {
  const listener = jest.fn();
  audioPlayer.subscribe(listener);

  ReactNative.DeviceEventEmitter.emit(eventName, payload);

  expect(listener.mock.calls).toEqual(expected ? [[expected]] : []);
});

test('unsubscribing stops the events', () => {
  const listener = jest.fn();
  audioPlayer.subscribe(listener)();

  ReactNative.DeviceEventEmitter.emit('remote-play');

  expect(listener).not.toHaveBeenCalled();
});
