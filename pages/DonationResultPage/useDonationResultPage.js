import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import {useOpenPage} from '../../components/useOpenPage';
import {selectDonationResult} from '../../data/donations/selectors';
import {useCore, useStore} from '../../data/store/context';
import {getErrorText} from '../../logic/localization/localization';

export function useDonationResultPage() {
  const {donations, settings, snackbar} = useCore();
  const navigation = useNavigation();
  const openPage = useOpenPage();
  const [isRetrying, setIsRetrying] = useState(false);

  useFocusEffect(
    useCallback(() => {
      donations.setResultVisible(true);
      return () => donations.setResultVisible(false);
    }, [donations]),
  );

  async function retryPayment() {
    setIsRetrying(true);
    try {
      await donations.retry();
    } catch (error) {
      snackbar.show({message: getErrorText(error, 'donate')});
    }
    setIsRetrying(false);
  }

  function closePage() {
    navigation.popToTop();
    openPage('Today');
  }

  function showDedications() {
    settings.update({showDedications: true});
    closePage();
  }

  return {
    result: useStore(selectDonationResult),
    donation: useStore((state) => state.donations.donation),
    areDedicationsShown: useStore((state) => state.settings.showDedications),
    isRetrying,
    retryPayment,
    closePage,
    showDedications,
    editForm: () => openPage('Donate'),
  };
}
