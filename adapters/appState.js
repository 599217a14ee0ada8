import {AppState} from 'react-native';

// iOS reports `inactive` under a system dialog, where the app is still visible.
const isForegroundState = (state) => state !== 'background';

export default {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};
