import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'org.keviut.app.session';

/** Keeps the session `{userKey, token}` in the platform's secure storage. */
export default {
  async readSession() {
    const credentials = await getGenericPassword({service});
    return credentials
      ? {userKey: credentials.username, token: credentials.password}
      : null;
  },

  async writeSession({userKey, token}) {
    const result = await setGenericPassword(userKey, token, {
      service,
      // Background sync reads the token while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${service}`);
    }
  },

  async removeSession() {
    await resetGenericPassword({service});
  },
};
