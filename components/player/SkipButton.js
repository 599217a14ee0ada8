import {SKIP_SECONDS} from '../../logic/listening';
import {getTranslation} from '../../logic/localization/localization';
import IconButton from '../buttons/IconButton';

/** Calls `onSkip(offsetSeconds)`; the offset is negative unless `isForward`. */
export default function SkipButton({isForward, onSkip, ...buttonProps}) {
  return (
    <IconButton
      {...buttonProps}
      icon={isForward ? 'fast-forward-15' : 'rewind-15'}
      label={getTranslation(
        isForward ? 'lesson.controls.skipForward' : 'lesson.controls.skipBack',
        {seconds: SKIP_SECONDS},
      )}
      onPress={() => onSkip(isForward ? SKIP_SECONDS : -SKIP_SECONDS)}
    />
  );
}
