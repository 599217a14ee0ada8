import {useEffect} from 'react';

import {useOpenPage} from '../../components/useOpenPage';
import {useCore, useStore} from '../../data/store/context';

export function useDonatePage() {
  const {donations} = useCore();
  const openPage = useOpenPage();
  const isOnline = useStore((state) => state.device.isOnline);

  useEffect(() => {
    if (isOnline) {
      donations.refreshAvailability();
    }
  }, [donations, isOnline]);

  return {
    isOnline,
    isEnabled: useStore((state) => state.donations.isEnabled),
    formVersion: useStore((state) => state.donations.formVersion),
    hasPendingDonation: useStore(
      (state) => state.donations.donation?.status === 'pending',
    ),
    openResult: () => openPage('DonationResult'),
    openToday: () => openPage('Today'),
  };
}
