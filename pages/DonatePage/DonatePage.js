import Button from '../../components/buttons/Button';
import Page from '../../components/layout/Page';
import Notice from '../../components/Notice';
import StateView from '../../components/StateView';
import {Caption} from '../../components/text/Text';
import {getTranslation} from '../../logic/localization/localization';
import DonationForm from './DonationForm';
import {useDonatePage} from './useDonatePage';

export default function DonatePage() {
  const page = useDonatePage();

  return (
    <Page testID="donate" title={getTranslation('donate.title')} hasBackButton>
      {page.hasPendingDonation && (
        <Notice
          icon="timer-sand"
          message={getTranslation('donate.pendingNote')}
          action={{
            testID: 'donate.pending',
            label: getTranslation('donate.pendingAction'),
            onPress: page.openResult,
          }}
        />
      )}
      {!page.isOnline && (
        <Notice
          icon="cloud-off-outline"
          message={getTranslation('donate.offlineNote')}
        />
      )}
      {page.isEnabled ? (
        <>
          <Caption>{getTranslation('donate.introduction')}</Caption>
          <DonationForm key={page.formVersion} />
        </>
      ) : (
        <StateView
          testID="donate.disabled"
          icon="hand-heart-outline"
          title={getTranslation('donate.disabled.title')}
          message={getTranslation('donate.disabled.message')}>
          <Button
            label={getTranslation('donate.result.backToStudy')}
            onPress={page.openToday}
          />
        </StateView>
      )}
    </Page>
  );
}
