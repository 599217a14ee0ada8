import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import Celebration from '../components/Celebration';
import {useTheme} from '../components/theme';
import {getTranslation} from '../logic/localization/localization';
import LessonPage from '../pages/LessonPage/LessonPage';
import Tabs from './Tabs';
import {usePageRequests} from './usePageRequests';

const Stack = createStackNavigator();

function useNavigationTheme() {
  const {colors, isDark} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.surface,
        primary: colors.primary,
      },
    }),
    [colors, isDark],
  );
}

/** `navigatorOptions` are passed as props to every navigator. */
export default function RootNavigator({navigatorOptions}) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const lessonAnimation = useReducedMotion() ? 'none' : 'slide_from_bottom';
  usePageRequests(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction="rtl"
      theme={useNavigationTheme()}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          title: getTranslation('common.appName'),
        }}
        {...navigatorOptions}>
        <Stack.Screen name="Tabs">
          {() => <Tabs navigatorOptions={navigatorOptions} />}
        </Stack.Screen>
        <Stack.Screen
          name="Lesson"
          component={LessonPage}
          options={{animation: lessonAnimation, gestureEnabled: false}}
        />
      </Stack.Navigator>
      <Celebration />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
