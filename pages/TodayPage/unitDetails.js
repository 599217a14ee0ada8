import {formatDuration} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';

export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the lesson's length, or the reason that the unit has no lesson. */
export function formatLessonLength(unit, lesson) {
  if (!unit.isListed) {
    return getTranslation('today.unit.unlisted');
  }
  if (lesson === null) {
    return getTranslation('today.unit.inPreparation');
  }
  return lesson && formatDuration(lesson.audio_seconds);
}

/** Returns the most relevant state of a `useUnitLesson` result as `{icon, text}`, or null. */
export function getLessonState(
  {hasMedia, isUnavailableOffline, isDownloaded},
  isCompleted,
) {
  if (isCompleted) {
    return {
      icon: 'check-decagram',
      text: getTranslation('today.unit.completed'),
    };
  }
  if (hasMedia && isUnavailableOffline) {
    return {
      icon: 'cloud-off-outline',
      text: getTranslation('common.availableOnline'),
    };
  }
  if (hasMedia && isDownloaded) {
    return {
      icon: 'check-circle',
      text: getTranslation('today.unit.downloaded'),
    };
  }
  return null;
}
