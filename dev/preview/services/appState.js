export default {
  isForeground: () => !document.hidden,
  subscribe(listener) {
    const handleChange = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', handleChange);
    return () => document.removeEventListener('visibilitychange', handleChange);
  },
};
