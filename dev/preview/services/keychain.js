const STORAGE_KEY = 'keviut.keychain';

export default {
  async readSession() {
    return JSON.parse(window.localStorage.getItem(STORAGE_KEY));
  },

  async writeSession(session) {
    window.localStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  },

  async removeSession() {
    window.localStorage.removeItem(STORAGE_KEY);
  },
};
