export default function createFakeAppState() {
  const listeners = new Set();
  let isForeground = true;

  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(value) {
      isForeground = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
