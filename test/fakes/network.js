export default function createFakeNetwork() {
  const listeners = new Set();
  let state = {isOnline: true, isCellular: false};

  return {
    getState: async () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(changes) {
      state = {...state, ...changes};
      listeners.forEach((listener) => listener(state));
    },
  };
}
