import {isNumber, isString, objectOf} from '../storage/shapes';
import {createSlice} from '../store/createSlice';
import {createHistoryFile} from './createHistoryFile';

const PROFILE_KEY = 'account/profile';
const isProfile = objectOf({
  userKey: isString,
  email: isString,
  tokenIssuedAtMs: isNumber,
});
export const TOKEN_RENEWAL_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Signs the learner in and out. `state.account.status` is `loading`,
 * `anonymous`, `signedIn`, or `expired` when the records belong to an account
 * and there is no usable token for it.
 */
export function createAccountController({
  store,
  services,
  storage,
  api,
  records,
  downloads,
  playback,
  sync,
}) {
  const {clock, keychain} = services;
  const slice = createSlice(store, 'account', {status: 'loading', email: null});
  let tokenIssuedAtMs = 0;
  let isKeychainUnreadable = false;
  let unsubscribers = [];

  function setSession(token, state) {
    api.setToken(token);
    slice.set(state);
  }

  // If this fails, the session lasts until the app closes and then expires.
  function storeSession({token, user_key: userKey, email}) {
    tokenIssuedAtMs = clock.now();
    return Promise.allSettled([
      keychain.writeSession({userKey, token}),
      storage.write(PROFILE_KEY, {userKey, email, tokenIssuedAtMs}),
    ]);
  }

  async function restoreSession() {
    const [sessionResult, profileResult] = await Promise.allSettled([
      keychain.readSession(),
      storage.read(PROFILE_KEY, isProfile),
    ]);
    isKeychainUnreadable = sessionResult.status === 'rejected';
    const session = sessionResult.value;
    const {userKey, isAnonymous} = store.getState().records;
    const profile =
      profileResult.value?.userKey === userKey ? profileResult.value : null;
    const email = profile?.email ?? null;
    tokenIssuedAtMs = profile?.tokenIssuedAtMs ?? 0;

    if (session?.userKey === userKey) {
      setSession(session.token, {status: 'signedIn', email});
      await renewTokenIfDue();
      return;
    }
    if (session) {
      // The iOS keychain outlives an uninstall, while the records do not.
      await keychain.removeSession().catch(console.warn);
    }
    setSession(null, {status: isAnonymous ? 'anonymous' : 'expired', email});
  }

  async function renewTokenIfDue() {
    const token = api.getToken();
    const ageMs = Math.abs(clock.now() - tokenIssuedAtMs);
    if (token === null || ageMs < TOKEN_RENEWAL_INTERVAL_MS) {
      return;
    }
    // The current token is valid for months, so the next foreground can retry.
    const session = await api.POST('/auth/renew').catch(() => null);
    if (session && api.getToken() === token) {
      setSession(session.token, {email: session.email});
      await storeSession(session);
    }
  }

  function requestCode(email) {
    return api.anonymous.POST('/auth/code', {body: {email}});
  }

  /** Rejects with ApiError, and changes nothing, if the code is not accepted. */
  async function signIn(email, code) {
    /** @type {import('../api/schema').components['schemas']['SessionToken']} */
    const session = await api.anonymous.POST('/auth/verify', {
      body: {email, code},
    });
    // No token is set while the owner changes, so no request can mix owners.
    setSession(null, {status: 'loading'});
    await records.switchToAccount(session.user_key);
    await storeSession(session);
    isKeychainUnreadable = false;
    setSession(session.token, {status: 'signedIn', email: session.email});
  }

  async function removeAccountData() {
    setSession(null, {status: 'loading'});
    await Promise.allSettled([
      records.removeAccountRecords(),
      keychain.removeSession(),
      storage.remove([PROFILE_KEY]),
    ]);
    slice.set({status: 'anonymous', email: null});
  }

  async function clearDevice() {
    await removeAccountData();
    await downloads.removeAll().catch(console.warn);
  }

  /**
   * Uploads unsent records, then removes the account from the device.
   *
   * @returns {Promise<boolean>} False, with nothing changed, if some records
   *   could not be uploaded and `shouldDiscardUnsent` is false.
   */
  async function signOut({shouldDiscardUnsent = false} = {}) {
    const hasUnsent = () => store.getState().records.unsentCount > 0;
    // A playing lesson would add an unsent position during the upload.
    await playback.pause();
    await records.waitUntilLoaded();
    if (!shouldDiscardUnsent && hasUnsent()) {
      await sync.syncNow();
      if (hasUnsent()) {
        return false;
      }
    }
    if (api.getToken() !== null) {
      // Offline, the token is only removed from the device and left to expire.
      api.POST('/auth/sign-out').catch(() => {});
    }
    await removeAccountData();
    return true;
  }

  /** Rejects with ApiError, and keeps the device's data, if the server fails. */
  async function deleteAccount() {
    try {
      await api.DELETE('/account');
    } catch (error) {
      // After a lost response, handleUnauthorized clears the device on a retry.
      if (error.code === 'account_deleted') {
        return;
      }
      throw error;
    }
    await clearDevice();
  }

  async function exportHistory() {
    await records.waitUntilLoaded();
    await services.share.shareFile(
      createHistoryFile(store.getState(), clock.now()),
    );
  }

  function handleUnauthorized(error) {
    if (error.code === 'account_deleted') {
      clearDevice();
    } else if (error.code.startsWith('token_')) {
      setSession(null, {status: 'expired'});
      keychain.removeSession().catch(console.warn);
    }
  }

  function handleForeground() {
    // The keychain is locked from a reboot until the phone's first unlock.
    return isKeychainUnreadable ? restoreSession() : renewTokenIfDue();
  }

  function start() {
    unsubscribers = [
      api.onUnauthorized(handleUnauthorized),
      store.subscribe(
        (state) => state.device.isForeground,
        (isForeground) => isForeground && handleForeground(),
      ),
    ];
    restoreSession();
  }

  return {
    start,
    stop: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
    requestCode,
    signIn,
    signOut,
    deleteAccount,
    exportHistory,
  };
}
