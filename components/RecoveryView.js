import {getTranslation} from '../logic/localization/localization';
import Button from './buttons/Button';
import StateView from './StateView';

export default function RecoveryView({onRetry}) {
  return (
    <StateView
      testID="recovery"
      icon="restart-alert"
      title={getTranslation('common.errorTitle')}
      message={getTranslation('common.recoveryMessage')}>
      <Button
        label={getTranslation('common.recoveryAction')}
        onPress={onRetry}
      />
    </StateView>
  );
}
