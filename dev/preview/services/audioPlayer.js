import {SKIP_SECONDS} from '../../../logic/listening';

const PROGRESS_INTERVAL_MS = 1000;

const audio = new Audio();
const listeners = new Set();

function emitEvent(event) {
  listeners.forEach((listener) => listener(event));
}

audio.addEventListener('waiting', () => emitEvent({type: 'buffering'}));
audio.addEventListener('playing', () => emitEvent({type: 'playing'}));
audio.addEventListener('error', () => emitEvent({type: 'error'}));
audio.addEventListener('pause', () => {
  // The element also fires `pause` just before `ended`.
  if (audio.paused && !audio.ended) {
    emitEvent({type: 'paused'});
  }
});
audio.addEventListener('ended', () =>
  emitEvent({type: 'ended', positionSeconds: audio.currentTime}),
);

setInterval(() => {
  if (!audio.paused && audio.readyState >= audio.HAVE_FUTURE_DATA) {
    emitEvent({type: 'progress', positionSeconds: audio.currentTime});
  }
}, PROGRESS_INTERVAL_MS);

const CONVERTER_BY_MEDIA_ACTION = {
  play: () => ({type: 'remotePlay'}),
  pause: () => ({type: 'remotePause'}),
  seekto: ({seekTime}) => ({type: 'remoteSeek', positionSeconds: seekTime}),
  seekforward: () => ({type: 'remoteSkip', offsetSeconds: SKIP_SECONDS}),
  seekbackward: () => ({type: 'remoteSkip', offsetSeconds: -SKIP_SECONDS}),
};

for (const [action, convert] of Object.entries(CONVERTER_BY_MEDIA_ACTION)) {
  navigator.mediaSession.setActionHandler(action, (details) =>
    emitEvent(convert(details)),
  );
}

/** The browser version of adapters/audioPlayer.js, on an audio element. */
const audioPlayer = {
  registerService(runService) {
    runService();
  },

  async load({url, title, artist, positionSeconds}) {
    audio.src = url;
    audio.currentTime = positionSeconds;
    navigator.mediaSession.metadata = new MediaMetadata({title, artist});
  },

  // The element's promise settles only when audio starts, while the native
  // command resolves at once. Media failures arrive as `error` events.
  async play() {
    audio.play().catch((error) => {
      if (error.name === 'NotAllowedError') {
        emitEvent({type: 'paused'});
      }
    });
  },

  async pause() {
    audio.pause();
  },

  async seekTo(positionSeconds) {
    audio.currentTime = positionSeconds;
  },

  async setRate(rate) {
    audio.playbackRate = rate;
  },

  async unload() {
    audio.removeAttribute('src');
    audio.load();
    navigator.mediaSession.metadata = null;
  },

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export default audioPlayer;
