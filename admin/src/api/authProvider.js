import {sendRequest} from './client';
import {clearSession, getSession, saveSession} from './session';

export const authProvider = {
  async login({email, code}) {
    saveSession(
      await sendRequest('POST', '/auth/editor/verify', {body: {email, code}}),
    );
  },
  async logout() {
    if (getSession()) {
      // The token expires by itself if the server cannot revoke it now.
      await sendRequest('POST', '/auth/sign-out').catch(console.warn);
    }
    clearSession();
  },
  async checkAuth() {
    if (!getSession()) {
      // `message: false` makes react-admin show the sign-in page without an error.
      throw Object.assign(new Error(), {message: false});
    }
  },
  async checkError(error) {
    if (error.status === 401 || error.status === 403) {
      clearSession();
      throw new Error('ra.notification.logged_out');
    }
  },
  async getIdentity() {
    const email = getSession()?.email;
    return {id: email, fullName: email};
  },
};
