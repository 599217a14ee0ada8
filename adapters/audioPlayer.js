import {Image} from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategoryMode,
  PitchAlgorithm,
  State,
} from 'react-native-track-player';

import artwork from '../assets/images/artwork.png';
import {SKIP_SECONDS} from '../logic/listening';

const EVENT_TYPE_BY_STATE = {
  [State.Buffering]: 'buffering',
  [State.Playing]: 'playing',
  [State.Paused]: 'paused',
  [State.Error]: 'error',
};

// Each converter returns the app's event, or null for one that the app ignores.
const CONVERTER_BY_EVENT = {
  [Event.PlaybackState]: ({state}) =>
    state in EVENT_TYPE_BY_STATE ? {type: EVENT_TYPE_BY_STATE[state]} : null,
  [Event.PlaybackProgressUpdated]: ({position}) => ({
    type: 'progress',
    positionSeconds: position,
  }),
  [Event.PlaybackQueueEnded]: ({position}) => ({
    type: 'ended',
    positionSeconds: position,
  }),
  [Event.RemoteDuck]: ({paused, permanent}) =>
    paused && !permanent
      ? {type: 'interruptionStarted'}
      : {type: 'interruptionEnded', canResume: !permanent},
  [Event.RemotePlay]: () => ({type: 'remotePlay'}),
  [Event.RemotePause]: () => ({type: 'remotePause'}),
  [Event.RemoteSeek]: ({position}) => ({
    type: 'remoteSeek',
    positionSeconds: position,
  }),
  [Event.RemoteJumpForward]: ({interval}) => ({
    type: 'remoteSkip',
    offsetSeconds: interval,
  }),
  [Event.RemoteJumpBackward]: ({interval}) => ({
    type: 'remoteSkip',
    offsetSeconds: -interval,
  }),
};

let isSetUp = false;

// Android refuses setupPlayer in the background, so it runs on the first load,
// which follows a tap, and not at launch, which may be a headless task.
async function setUpPlayer() {
  try {
    await TrackPlayer.setupPlayer({
      autoHandleInterruptions: true,
      androidAudioContentType: AndroidAudioContentType.Speech,
      iosCategoryMode: IOSCategoryMode.SpokenAudio,
    });
  } catch (error) {
    // The native player outlives a reload of the JavaScript bundle.
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  }
  const transportCapabilities = [
    Capability.JumpBackward,
    Capability.Play,
    Capability.Pause,
    Capability.JumpForward,
  ];
  await TrackPlayer.updateOptions({
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback,
      alwaysPauseOnInterruption: true,
    },
    // The name of an Android drawable, for the status bar.
    icon: {uri: 'ic_notification'},
    capabilities: [...transportCapabilities, Capability.SeekTo],
    compactCapabilities: transportCapabilities,
    forwardJumpInterval: SKIP_SECONDS,
    backwardJumpInterval: SKIP_SECONDS,
    progressUpdateEventInterval: 1,
  });
  isSetUp = true;
}

/**
 * Plays one recording at a time. The caller awaits each command before it sends
 * the next, and sends `load` first.
 */
const audioPlayer = {
  registerService(runService) {
    TrackPlayer.registerPlaybackService(() => runService);
  },

  /** Replaces the recording and leaves it paused at `positionSeconds`. */
  async load({url, title, artist, durationSeconds, positionSeconds}) {
    if (!isSetUp) {
      await setUpPlayer();
    }
    await TrackPlayer.pause();
    await TrackPlayer.load({
      url,
      title,
      artist,
      duration: durationSeconds,
      // Unlike `add`, `load` does not resolve an imported asset.
      artwork: Image.resolveAssetSource(artwork),
      pitchAlgorithm: PitchAlgorithm.Voice,
    });
    await TrackPlayer.seekTo(positionSeconds);
  },

  play: () => TrackPlayer.play(),
  pause: () => TrackPlayer.pause(),
  seekTo: (positionSeconds) => TrackPlayer.seekTo(positionSeconds),
  setRate: (rate) => TrackPlayer.setRate(rate),

  /** Stops the audio and removes the lock-screen controls. */
  unload: () => TrackPlayer.reset(),

  /** Calls `listener` with `{type, ...}` events; returns the unsubscribe function. */
  subscribe(listener) {
    const subscriptions = Object.entries(CONVERTER_BY_EVENT).map(
      ([eventName, convertEvent]) =>
        TrackPlayer.addEventListener(eventName, (payload) => {
          const event = convertEvent(payload);
          if (event) {
            listener(event);
          }
        }),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

export default audioPlayer;
