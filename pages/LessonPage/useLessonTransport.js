import {useState} from 'react';

import {
  selectIsInPlayer,
  selectLessonPosition,
} from '../../data/playback/selectors';
import {useCore, useStore} from '../../data/store/context';
import {clampPosition} from '../../logic/listening';

/**
 * The controls of `lesson`. Until it is in the player they only choose where it
 * will start (`chosenSeconds`), and leave the audio of another lesson alone.
 */
export function useLessonTransport(lesson) {
  const {store, playback} = useCore();
  const [chosenSeconds, setChosenSeconds] = useState(undefined);
  const isInPlayer = useStore((state) => selectIsInPlayer(state, lesson.id));
  const status = useStore((state) =>
    isInPlayer ? state.playback.status : 'idle',
  );
  const errorCode = useStore((state) =>
    isInPlayer ? state.playback.errorCode : null,
  );

  function getPosition() {
    return chosenSeconds ?? selectLessonPosition(store.getState(), lesson);
  }

  async function playFrom(positionSeconds) {
    await playback.playUnit(lesson.unit_key, {
      edition: lesson.edition,
      positionSeconds,
    });
    setChosenSeconds(undefined);
  }

  function seekTo(positionSeconds) {
    if (isInPlayer) {
      playback.seekTo(positionSeconds);
    } else {
      setChosenSeconds(clampPosition(positionSeconds, lesson.audio_seconds));
    }
  }

  return {
    status,
    errorCode,
    chosenSeconds: isInPlayer ? undefined : chosenSeconds,
    getPosition,
    playFrom,
    seekTo,
    skipBy: (offsetSeconds) => seekTo(getPosition() + offsetSeconds),
    togglePlay: () =>
      isInPlayer ? playback.togglePlay() : playFrom(chosenSeconds),
  };
}
