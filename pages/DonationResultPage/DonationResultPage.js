import {ActivityIndicator} from 'react-native';

import Button from '../../components/buttons/Button';
import DedicationCard from '../../components/DedicationCard';
import Page from '../../components/layout/Page';
import StateView from '../../components/StateView';
import {useTheme} from '../../components/theme';
import {useAnnouncement} from '../../components/useAnnouncement';
import {formatAmount} from '../../logic/donation';
import {getTranslation} from '../../logic/localization/localization';
import {useDonationResultPage} from './useDonationResultPage';

const ICONS = {
  empty: 'hand-heart-outline',
  waiting: 'timer-sand',
  delayed: 'clock-outline',
  offline: 'cloud-off-outline',
  paid: 'check-bold',
  failed: 'credit-card-off-outline',
  refunded: 'cash-refund',
};

function getMessage(result, donation) {
  if (result !== 'paid') {
    return getTranslation(`donate.result.${result}.message`);
  }
  const key = donation.is_receipt_failed ? 'receiptFailedMessage' : 'message';
  return getTranslation(`donate.result.paid.${key}`, {
    amount: formatAmount(donation.amount_ils),
  });
}

export default function DonationResultPage() {
  const page = useDonationResultPage();
  const {result, donation} = page;
  const title = getTranslation(`donate.result.${result}.title`);
  useAnnouncement(title);

  return (
    <Page title={getTranslation('donate.result.pageTitle')} hasBackButton>
      <StateView
        testID={`donation.${result}`}
        icon={ICONS[result]}
        iconColor={result === 'failed' ? 'error' : 'primary'}
        title={title}
        message={getMessage(result, donation)}>
        <ResultActions {...page} />
      </StateView>
    </Page>
  );
}

function ResultActions({result, donation, areDedicationsShown, ...actions}) {
  const {colors} = useTheme();
  const renderRetryButton = (labelKey) => (
    <Button
      testID="donation.retry"
      label={getTranslation(labelKey)}
      isLoading={actions.isRetrying}
      onPress={actions.retryPayment}
    />
  );
  const renderCloseButton = (labelKey, variant) => (
    <Button
      testID="donation.close"
      variant={variant}
      label={getTranslation(labelKey)}
      onPress={actions.closePage}
    />
  );

  switch (result) {
    case 'waiting':
      return (
        <ActivityIndicator
          size="large"
          color={colors.primary}
          aria-label={getTranslation('common.loading')}
        />
      );
    case 'delayed':
      return (
        <>
          {renderRetryButton('donate.result.returnToPayment')}
          {renderCloseButton('common.close', 'tonal')}
        </>
      );
    case 'failed':
      return (
        <>
          {renderRetryButton('common.retry')}
          <Button
            testID="donation.edit"
            variant="tonal"
            label={getTranslation('donate.result.editForm')}
            onPress={actions.editForm}
          />
          {renderCloseButton('common.close', 'text')}
        </>
      );
    case 'paid':
      return (
        <>
          <DedicationCard dedication={donation} />
          {!areDedicationsShown && (
            <Button
              testID="donation.showDedications"
              label={getTranslation('donate.result.showDedications')}
              onPress={actions.showDedications}
            />
          )}
          {renderCloseButton(
            'donate.result.backToStudy',
            areDedicationsShown ? 'filled' : 'tonal',
          )}
        </>
      );
    default:
      return renderCloseButton('donate.result.backToStudy', 'filled');
  }
}
