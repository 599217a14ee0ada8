import {shallow} from 'zustand/shallow';

import {
  createDonationFields,
  isPaymentPageUsable,
  isUnconfirmed,
} from '../../logic/donation';
import {getTranslation} from '../../logic/localization/localization';
import {createSlice} from '../store/createSlice';
import {isUnconfirmedDonation} from './shapes';
import {createStatusPoller} from './statusPoller';

const STORAGE_KEY = 'donations/unconfirmed';
const RETURN_URL = 'keviut://donation';
// The server stops reconciling a failed donation after this long.
const RETENTION_MS = 48 * 60 * 60_000;

/**
 * Tracks the latest donation until the server confirms it. The receipt details,
 * including the ID number, are kept in memory only: in `draft` and `lastRequest`.
 */
export function createDonationsController({
  store,
  services,
  storage,
  api,
  snackbar,
  pageRequests,
  analytics,
}) {
  const {clock, createUuid, inAppBrowser} = services;
  const slice = createSlice(store, 'donations', {
    isEnabled: true,
    donation: null,
    phase: 'checking',
    // Incremented to clear the form.
    formVersion: 0,
  });
  const poller = createStatusPoller({
    clock,
    // A failed poll changes nothing, and the next one repeats it.
    checkStatus: () => checkStatus().catch(() => {}),
    onPhaseChange: (phase) => slice.set({phase}),
  });
  let draft = null;
  let lastRequest = null;
  let submission = null;
  let isResultVisible = false;
  let unsubscribe = null;

  async function setDonation(donation) {
    slice.set({donation});
    try {
      if (isUnconfirmed(donation)) {
        await storage.write(STORAGE_KEY, donation);
      } else {
        poller.stop();
        await storage.remove([STORAGE_KEY]);
      }
    } catch {
      // The server records the payment and sends the receipt without this copy.
    }
  }

  function clearForm() {
    draft = null;
    slice.set({formVersion: slice.get().formVersion + 1});
  }

  function handlePayment() {
    if (draft && shallow(createDonationFields(draft), lastRequest?.fields)) {
      clearForm();
    }
    lastRequest = null;
    if (!isResultVisible && submission === null) {
      snackbar.show({
        message: getTranslation('donate.paidNotice'),
        actionLabel: getTranslation('donate.details'),
        onAction: () => pageRequests.open('DonationResult'),
      });
    }
  }

  /** The server reconciles with the clearing service before it answers. */
  async function checkStatus() {
    const {id} = slice.get().donation;
    /** @type {import('../api/schema').components['schemas']['DonationState']} */
    const state = await api.anonymous.GET('/donations/{donation_id}', {
      params: {path: {donation_id: id}},
    });
    const {donation} = slice.get();
    // A late response must not replace a newer donation or a confirmed status.
    if (donation?.id !== id || !isUnconfirmed(donation)) {
      return;
    }
    if (state.status === 'paid') {
      handlePayment();
    }
    if (state.status !== donation.status) {
      await setDonation({...donation, ...state});
    }
  }

  function restartPolling() {
    if (isUnconfirmed(slice.get().donation)) {
      poller.restart();
    }
  }

  /** The browser's result is not evidence of payment, so only the server's status counts. */
  async function openPaymentPage() {
    restartPolling();
    try {
      await inAppBrowser.open(slice.get().donation.payment_url, RETURN_URL);
    } catch {
      snackbar.show({message: getTranslation('donate.browserError')});
    }
    restartPolling();
  }

  async function createDonation(fields) {
    const {donation} = slice.get();
    const isPageExpired =
      donation !== null &&
      donation.id === lastRequest?.id &&
      !isPaymentPageUsable(donation, clock.now());
    if (isPageExpired || !shallow(fields, lastRequest?.fields)) {
      lastRequest = {id: createUuid(), fields};
    }
    /** @type {import('../api/schema').components['schemas']['CreatedDonation']} */
    const created = await api.anonymous.POST('/donations', {
      body: {id: lastRequest.id, ...fields},
    });
    if (created.id !== donation?.id) {
      analytics.track('donation_start');
      const {type, name_text, amount_ils} = fields;
      const createdAtMs = clock.now();
      await setDonation({...created, type, name_text, amount_ils, createdAtMs});
    }
  }

  async function startPayment(form) {
    if (isUnconfirmed(slice.get().donation)) {
      await checkStatus().catch(ignoreUnknownDonation);
      if (slice.get().donation?.status === 'paid') {
        return;
      }
    }
    await createDonation(createDonationFields(form));
    if (isUnconfirmed(slice.get().donation)) {
      openPaymentPage();
    }
  }

  /**
   * Resolves when there is a donation to show, or rejects with an ApiError. An
   * unchanged form reuses its donation, and a payment that has meanwhile been
   * confirmed opens no page.
   */
  function submit(form) {
    draft = form;
    submission ??= startPayment(form).finally(() => {
      submission = null;
    });
    return submission;
  }

  /** Reconciles, then reopens the same page, or the form if the page has expired. */
  async function retry() {
    await checkStatus().catch(ignoreUnknownDonation);
    const {donation} = slice.get();
    if (!isUnconfirmed(donation)) {
      return;
    }
    if (isPaymentPageUsable(donation, clock.now())) {
      openPaymentPage();
    } else {
      pageRequests.open('Donate');
    }
  }

  async function refreshAvailability() {
    try {
      const availability = await api.anonymous.GET('/donations/availability');
      slice.set({isEnabled: availability.is_enabled});
    } catch {
      // The form stays as it is, and submitting it reports the error.
    }
  }

  async function load() {
    const donation = await storage
      .read(STORAGE_KEY, isUnconfirmedDonation)
      .catch(() => null);
    if (donation && clock.now() - donation.createdAtMs < RETENTION_MS) {
      slice.set({donation});
    } else if (donation) {
      await setDonation(null);
    }
  }

  function start() {
    unsubscribe = store.subscribe(
      ({device}) => device.isForeground && device.isOnline,
      (canPoll) => (canPoll ? restartPolling() : poller.stop()),
      {fireImmediately: true},
    );
  }

  function clearLearnerData() {
    clearForm();
    lastRequest = null;
    setDonation(null);
  }

  function stop() {
    unsubscribe?.();
    poller.stop();
  }

  return {
    load,
    start,
    stop,
    clearLearnerData,
    submit,
    retry,
    refreshAvailability,
    getDraft: () => draft,
    setDraft(form) {
      draft = form;
    },
    setResultVisible(isVisible) {
      isResultVisible = isVisible;
    },
  };
}

// A donation that the server no longer has must not block the next one.
function ignoreUnknownDonation(error) {
  if (error.code !== 'not_found') {
    throw error;
  }
}
