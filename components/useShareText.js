import {useCore} from '../data/store/context';
import {getTranslation} from '../logic/localization/localization';

/** Returns `shareText({title, message, url?})`, which shows a failure instead of rejecting. */
export function useShareText() {
  const {services, snackbar, analytics} = useCore();

  return async function shareText(content) {
    analytics.track('share');
    try {
      await services.share.shareText(content);
    } catch {
      snackbar.show({message: getTranslation('lesson.shareFailed')});
    }
  };
}
