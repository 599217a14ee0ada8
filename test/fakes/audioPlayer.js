/**
 * An audio player with the faults of the native ones: `play` resets the rate,
 * and the end of an interruption resumes even a paused recording (iOS).
 */
export default function createFakeAudioPlayer() {
  const listeners = new Set();

  function emitEvent(event) {
    listeners.forEach((listener) => listener(event));
  }

  function setPlaying(isPlaying) {
    if (player.isPlaying !== isPlaying) {
      player.isPlaying = isPlaying;
      emitEvent({type: isPlaying ? 'playing' : 'paused'});
    }
  }

  const player = {
    track: null,
    isPlaying: false,
    positionSeconds: 0,
    rate: 1,
    /** While true, a stream buffers without end. Local files still play. */
    isNetworkStalled: false,

    registerService(runService) {
      runService();
    },
    async load(track) {
      setPlaying(false);
      player.track = track;
      player.positionSeconds = track.positionSeconds;
    },
    async play() {
      player.rate = 1;
      if (player.isNetworkStalled && player.track.url.startsWith('http')) {
        emitEvent({type: 'buffering'});
      } else {
        setPlaying(true);
      }
    },
    async pause() {
      setPlaying(false);
    },
    async seekTo(positionSeconds) {
      player.positionSeconds = positionSeconds;
    },
    async setRate(rate) {
      player.rate = rate;
    },
    async unload() {
      player.isPlaying = false;
      player.track = null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    emitEvent,

    /** Plays `mediaSeconds` of the recording, one progress event per tick. */
    advancePlayback(mediaSeconds) {
      const endSeconds = player.positionSeconds + mediaSeconds;
      while (player.isPlaying && player.positionSeconds < endSeconds) {
        const positionSeconds = Math.min(
          player.positionSeconds + player.rate,
          endSeconds,
          player.track.durationSeconds,
        );
        player.positionSeconds = positionSeconds;
        if (positionSeconds === player.track.durationSeconds) {
          player.endPlayback();
        } else {
          emitEvent({type: 'progress', positionSeconds});
        }
      }
    },
    /** Ends the recording at the current position, as a truncated stream does. */
    endPlayback() {
      player.isPlaying = false;
      emitEvent({type: 'ended', positionSeconds: player.positionSeconds});
    },
    failPlayback() {
      player.isPlaying = false;
      emitEvent({type: 'error'});
    },
    disconnectHeadphones() {
      setPlaying(false);
    },
    startPhoneCall() {
      setPlaying(false);
      emitEvent({type: 'interruptionStarted'});
    },
    endPhoneCall() {
      player.play();
      emitEvent({type: 'interruptionEnded', canResume: true});
    },
  };
  return player;
}
