import Button from '../../components/buttons/Button';
import ErrorState from '../../components/ErrorState';
import StateView from '../../components/StateView';
import {isConnectionError} from '../../data/api/ApiError';
import {useCore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';

/** Shown only when no catalog was ever cached. */
export default function CatalogErrorState({error}) {
  const {catalog} = useCore();

  if (!isConnectionError(error)) {
    return (
      <ErrorState
        testID="today.error"
        error={error}
        onRetry={catalog.refresh}
      />
    );
  }
  return (
    <StateView
      testID="today.offline"
      icon="cloud-off-outline"
      title={getTranslation('today.firstLaunch.title')}
      message={getTranslation('today.firstLaunch.message')}>
      <Button
        testID="today.offline.retry"
        icon="refresh"
        label={getTranslation('common.retry')}
        onPress={catalog.refresh}
      />
    </StateView>
  );
}
