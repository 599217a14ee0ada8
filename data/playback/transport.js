import {
  clampPosition,
  getPlayedSeconds,
  getResumePosition,
  isAtEnd,
} from '../../logic/listening';
import {selectBook} from '../catalog/selectors';
import {createInterruptionPolicy} from './interruptionPolicy';
import {createPlayerDriver} from './playerDriver';
import {selectIsPlaying} from './selectors';

/**
 * Plays, pauses and seeks the lesson in the player, and turns the player's
 * events into `status`, `errorCode` and `positionSeconds`.
 */
export function createTransport({
  store,
  slice,
  services,
  contentLoader,
  progressTracker,
  sleepTimer,
  onLessonEnd,
}) {
  const {audioPlayer, clock} = services;
  const getRate = () => store.getState().settings.playbackRate;
  const isPlaying = () => selectIsPlaying(store.getState());
  const interruptionPolicy = createInterruptionPolicy(clock);
  const driver = createPlayerDriver({
    audioPlayer,
    getRate,
    onEvent: (event) => eventHandlers[event.type](event),
  });
  // Each command increments this, which cancels the awaits of earlier ones.
  let commandId = 0;
  let isAudioLocal = false;
  let positionedAtMs = 0;

  function setPosition(positionSeconds, atMs = clock.now()) {
    const {audio_seconds} = slice.get().lesson;
    positionedAtMs = atMs;
    slice.set({positionSeconds: clampPosition(positionSeconds, audio_seconds)});
  }

  function setStoppedStatus(status, errorCode = null) {
    commandId += 1;
    slice.set({status, errorCode});
    progressTracker.save();
  }

  function playContent({lesson, audioUri, isAudioLocal: isLocal}) {
    if (!audioUri) {
      return setStoppedStatus('error', 'offline');
    }
    const {unit, positionSeconds} = slice.get();
    isAudioLocal = isLocal;
    slice.set({lesson, status: 'loading', errorCode: null});
    // A replaced file can be shorter than the stored position.
    setPosition(positionSeconds < lesson.audio_seconds ? positionSeconds : 0);
    driver.load({
      url: audioUri,
      title: unit.title,
      artist: selectBook(store.getState(), unit.bookKey)?.title_he ?? '',
      durationSeconds: lesson.audio_seconds,
      positionSeconds: slice.get().positionSeconds,
    });
    return driver.play();
  }

  /** @param {object} [content] The lesson's media, if the caller has loaded it. */
  async function play(content) {
    if (!slice.get().lesson || isPlaying()) {
      return;
    }
    const ownCommandId = ++commandId;
    interruptionPolicy.recordCommand(true);
    if (slice.get().status === 'ended') {
      setPosition(0);
      progressTracker.openCount();
    }
    const {lesson, positionSeconds} = slice.get();
    const resumeSeconds = getResumePosition(
      positionSeconds,
      clock.now() - positionedAtMs,
    );
    slice.set({status: 'loading', errorCode: null});
    setPosition(resumeSeconds);

    if (driver.isLoaded() && !content) {
      if (resumeSeconds !== positionSeconds) {
        driver.seekTo(resumeSeconds);
      }
      await driver.play();
      return;
    }
    const loadedContent =
      content ?? (await contentLoader.reloadContent(lesson));
    if (ownCommandId === commandId) {
      await playContent(loadedContent);
    }
  }

  async function pause() {
    interruptionPolicy.recordCommand(false);
    if (isPlaying()) {
      setStoppedStatus('paused');
    }
    await driver.pause();
  }

  async function seekTo(positionSeconds) {
    if (!slice.get().lesson) {
      return;
    }
    setPosition(positionSeconds);
    if (slice.get().status === 'ended') {
      slice.set({status: 'paused'});
    }
    progressTracker.save();
    await driver.seekTo(slice.get().positionSeconds);
  }

  function skipBy(offsetSeconds) {
    return seekTo(slice.get().positionSeconds + offsetSeconds);
  }

  /** Moves a stopped lesson to a stored position, which was reached at `atMs`. */
  function restorePosition(positionSeconds, atMs) {
    setPosition(positionSeconds, atMs);
    driver.seekTo(slice.get().positionSeconds);
  }

  function handleProgress({positionSeconds}) {
    if (!isPlaying()) {
      return;
    }
    const playedSeconds = getPlayedSeconds({
      fromSeconds: slice.get().positionSeconds,
      toSeconds: positionSeconds,
      elapsedMs: clock.now() - positionedAtMs,
      rate: getRate(),
    });
    setPosition(positionSeconds);
    progressTracker.addPlayedSeconds(playedSeconds);
    if (sleepTimer.advanceTime(playedSeconds / getRate())) {
      pause();
    }
  }

  /** Moves a stream to its downloaded file, or calls `onUnavailable`. */
  async function continueFromLocalFile(onUnavailable) {
    const ownCommandId = commandId;
    const content = isAudioLocal
      ? null
      : await contentLoader.loadMedia(slice.get().lesson);
    if (ownCommandId !== commandId) {
      return;
    }
    if (content?.isAudioLocal) {
      commandId += 1;
      await playContent(content);
    } else {
      onUnavailable?.();
    }
  }

  // A failure while paused needs no message: the next play loads the file again.
  function handleFailure(errorCode) {
    if (isPlaying()) {
      const {isOnline} = store.getState().device;
      continueFromLocalFile(() =>
        setStoppedStatus(
          'error',
          isOnline || isAudioLocal ? errorCode : 'offline',
        ),
      );
    }
  }

  function handleEnded({positionSeconds}) {
    handleProgress({positionSeconds});
    const {audio_seconds} = slice.get().lesson;
    if (!isAudioLocal && !isAtEnd(positionSeconds, audio_seconds)) {
      handleFailure('interrupted');
      return;
    }
    const wasPlaying = isPlaying();
    setPosition(audio_seconds);
    setStoppedStatus('ended');
    if (!sleepTimer.endLesson() && wasPlaying) {
      onLessonEnd();
    }
  }

  function handleSystemPause() {
    if (isPlaying()) {
      interruptionPolicy.recordSystemPause();
      setStoppedStatus('paused');
    }
  }

  const eventHandlers = {
    progress: handleProgress,
    ended: handleEnded,
    paused: handleSystemPause,
    error: () => handleFailure('interrupted'),
    timeout: () => handleFailure(isAudioLocal ? 'interrupted' : 'offline'),
    playing() {
      slice.set({status: 'playing', errorCode: null});
    },
    buffering() {
      if (isPlaying()) {
        slice.set({status: 'loading'});
        driver.startStallTimer();
        continueFromLocalFile();
      }
    },
    interruptionStarted() {
      interruptionPolicy.startInterruption(isPlaying());
      handleSystemPause();
    },
    interruptionEnded({canResume}) {
      if (!interruptionPolicy.endInterruption(isPlaying()) || !canResume) {
        pause();
      } else if (isPlaying()) {
        driver.applyRate();
      } else {
        play();
      }
    },
    remotePlay: () => play(),
    remotePause: pause,
    remoteSeek: ({positionSeconds}) => seekTo(positionSeconds),
    remoteSkip: ({offsetSeconds}) => skipBy(offsetSeconds),
  };

  return {
    play,
    pause,
    seekTo,
    skipBy,
    setPosition,
    restorePosition,
    applyRate: driver.applyRate,
    start: driver.start,
    stop: driver.stop,
    unload() {
      commandId += 1;
      return driver.unload();
    },
  };
}
