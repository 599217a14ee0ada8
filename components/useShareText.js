import {useCore} from '../data/store/context';
import {getErrorText} from '../logic/localization/localization';

/** Returns `shareText({title, message})`, which shows a failure instead of rejecting. */
export function useShareText() {
  const {services, snackbar} = useCore();

  return (content) =>
    services.share
      .shareText(content)
      .catch((error) => snackbar.show({message: getErrorText(error)}));
}
