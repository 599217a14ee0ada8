import {isConnectionError} from '../data/api/ApiError';
import {getErrorText, getTranslation} from '../logic/localization/localization';
import Button from './buttons/Button';
import StateView from './StateView';

/** The offline or error state of a failed load, chosen by `error.code`. */
export default function ErrorState({error, onRetry, testID}) {
  const isOffline = isConnectionError(error);

  return (
    <StateView
      testID={testID}
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={getTranslation(
        isOffline ? 'common.availableOnline' : 'common.errorTitle',
      )}
      message={getErrorText(error)}>
      <Button
        icon="refresh"
        label={getTranslation('common.retry')}
        onPress={() => onRetry()}
      />
    </StateView>
  );
}
