/** One of `empty`, `paid`, `refunded`, `failed`, `offline`, `delayed` and `waiting`. */
export function selectDonationResult({donations, device}) {
  const {donation, phase} = donations;
  if (donation === null) {
    return 'empty';
  }
  if (donation.status === 'paid' || donation.status === 'refunded') {
    return donation.status;
  }
  if (!device.isOnline) {
    return 'offline';
  }
  // After a retry, the stored `failed` is out of date until the first check.
  if (donation.status === 'failed' && phase !== 'checking') {
    return 'failed';
  }
  return phase === 'delayed' ? 'delayed' : 'waiting';
}
