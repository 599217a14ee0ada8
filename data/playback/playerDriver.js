import {REQUEST_TIMEOUT_MS} from '../api/client';

/**
 * Wraps the audio player service: runs its commands in order, restores the rate
 * after each play, drops the events of a replaced recording, and adds the event
 * `timeout` for audio that does not start within 20 s.
 *
 * A rejected command is reported as an `error` event, so no method rejects.
 */
export function createPlayerDriver({audioPlayer, getRate, onEvent}) {
  let commandQueue = Promise.resolve();
  let pendingLoadCount = 0;
  let pendingSeekCount = 0;
  let isLoaded = false;
  let hasNativeTrack = false;
  let stallTimer = null;
  let unsubscribe = null;

  function clearStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = null;
  }

  function startStallTimer() {
    stallTimer ??= setTimeout(() => {
      pause();
      handleEvent({type: 'timeout'});
    }, REQUEST_TIMEOUT_MS);
  }

  function isStale({type}) {
    if (type.startsWith('remote')) {
      return false;
    }
    if (pendingLoadCount > 0) {
      return type !== 'error';
    }
    return !isLoaded || (pendingSeekCount > 0 && type === 'progress');
  }

  function handleEvent(event) {
    if (isStale(event)) {
      return;
    }
    const isTerminal = ['ended', 'error', 'timeout'].includes(event.type);
    if (isTerminal || ['playing', 'paused'].includes(event.type)) {
      clearStallTimer();
    }
    if (isTerminal) {
      isLoaded = false;
    }
    onEvent(event);
  }

  function enqueueCommand(runCommand) {
    commandQueue = commandQueue
      .then(runCommand)
      .catch(() => handleEvent({type: 'error'}));
    return commandQueue;
  }

  function enqueueIfLoaded(runCommand) {
    return enqueueCommand(() => isLoaded && runCommand());
  }

  function load(track) {
    clearStallTimer();
    isLoaded = true;
    pendingLoadCount += 1;
    return enqueueCommand(async () => {
      try {
        await audioPlayer.load(track);
        hasNativeTrack = true;
      } finally {
        pendingLoadCount -= 1;
      }
    });
  }

  function play() {
    return enqueueIfLoaded(async () => {
      startStallTimer();
      await audioPlayer.play();
      await audioPlayer.setRate(getRate());
    });
  }

  function pause() {
    return enqueueCommand(() => {
      clearStallTimer();
      return hasNativeTrack && audioPlayer.pause();
    });
  }

  async function seekTo(positionSeconds) {
    pendingSeekCount += 1;
    await enqueueIfLoaded(() => audioPlayer.seekTo(positionSeconds));
    pendingSeekCount -= 1;
  }

  function unload() {
    isLoaded = false;
    return enqueueCommand(async () => {
      clearStallTimer();
      if (hasNativeTrack) {
        hasNativeTrack = false;
        await audioPlayer.unload();
      }
    });
  }

  return {
    load,
    play,
    pause,
    seekTo,
    unload,
    startStallTimer,
    applyRate: () => enqueueIfLoaded(() => audioPlayer.setRate(getRate())),
    isLoaded: () => isLoaded,
    start() {
      unsubscribe ??= audioPlayer.subscribe(handleEvent);
    },
    stop() {
      clearStallTimer();
      unsubscribe?.();
      unsubscribe = null;
    },
  };
}
