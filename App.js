import {useEffect} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import RecoveryView from './components/RecoveryView';
import {ThemeProvider, useTheme} from './components/theme';
import {CoreContext, useCore, useStore} from './data/store/context';
import RootNavigator from './navigation/RootNavigator';
import {useDeepLinks} from './navigation/useDeepLinks';

/** `core` comes from `createCore(services)`, and outlives the views. */
export default function App({core, ...contentProps}) {
  return (
    <CoreContext value={core}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <AppContent {...contentProps} />
        </ThemeProvider>
      </SafeAreaProvider>
    </CoreContext>
  );
}

function startCore(core) {
  // A failure sets `state.app.status`, which shows the recovery view.
  core.start().catch(console.warn);
}

function AppContent({initialUrl, navigatorOptions}) {
  const core = useCore();
  const {colors, isDark} = useTheme();
  const status = useStore((state) => state.app.status);

  useEffect(() => startCore(core), [core]);
  // Outside the error boundary, so that a recovery does not reopen the launch link.
  useDeepLinks(initialUrl);

  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: colors.background}]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {status === 'error' && <RecoveryView onRetry={() => startCore(core)} />}
      {status === 'ready' && (
        <ErrorBoundary onRecover={core.recovery.recover}>
          <RootNavigator navigatorOptions={navigatorOptions} />
        </ErrorBoundary>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
