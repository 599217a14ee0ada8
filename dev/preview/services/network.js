const listeners = new Set();
let overrides = {};

const getState = () => ({
  isOnline: navigator.onLine,
  isCellular: false,
  ...overrides,
});
const notifyListeners = () =>
  listeners.forEach((listener) => listener(getState()));

window.addEventListener('online', notifyListeners);
window.addEventListener('offline', notifyListeners);

export default {
  getState: async () => getState(),
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  /** Simulates a state that a browser cannot report, such as `{isCellular: true}`. */
  setState(changes) {
    overrides = changes;
    notifyListeners();
  },
};
