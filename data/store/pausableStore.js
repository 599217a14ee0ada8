/** A view of `store` that always reads its current state, and notifies only between `resume` and its pause. */
export function createPausableStore(store) {
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach((listener) => listener());

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Delivers the missed changes. Returns the function that pauses again. */
    resume() {
      notifyListeners();
      return store.subscribe(notifyListeners);
    },
  };
}
