import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createStackNavigator} from '@react-navigation/stack';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import Snackbar from '../components/popups/Snackbar';
import {PAGE_NAMES_BY_TAB} from '../logic/routes';
import AboutPage from '../pages/AboutPage/AboutPage';
import BookPage from '../pages/BookPage/BookPage';
import BookmarksPage from '../pages/BookmarksPage/BookmarksPage';
import CommunityPage from '../pages/CommunityPage/CommunityPage';
import DonatePage from '../pages/DonatePage/DonatePage';
import DonationResultPage from '../pages/DonationResultPage/DonationResultPage';
import DownloadsPage from '../pages/DownloadsPage/DownloadsPage';
import LibraryPage from '../pages/LibraryPage/LibraryPage';
import MorePage from '../pages/MorePage/MorePage';
import PrivacyPage from '../pages/PrivacyPage/PrivacyPage';
import ProgressPage from '../pages/ProgressPage/ProgressPage';
import SettingsPage from '../pages/SettingsPage/SettingsPage';
import SignInCodePage from '../pages/SignInCodePage/SignInCodePage';
import SignInPage from '../pages/SignInPage/SignInPage';
import TodayPage from '../pages/TodayPage/TodayPage';
import PauseWhileHidden from './PauseWhileHidden';
import TabBar from './TabBar';

const PAGES = {
  About: AboutPage,
  Book: BookPage,
  Bookmarks: BookmarksPage,
  Community: CommunityPage,
  Donate: DonatePage,
  DonationResult: DonationResultPage,
  Downloads: DownloadsPage,
  Library: LibraryPage,
  More: MorePage,
  Privacy: PrivacyPage,
  Progress: ProgressPage,
  Settings: SettingsPage,
  SignInCode: SignInCodePage,
  SignIn: SignInPage,
  Today: TodayPage,
};

const Tab = createBottomTabNavigator();
const Stack = createStackNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

// Memoized, so that a navigation in one tab does not render the others.
const TabStack = memo(function TabStack({tabName, navigatorOptions}) {
  const animation = useReducedMotion() ? 'none' : undefined;

  return (
    <View style={styles.fill}>
      <PauseWhileHidden>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            cardStyle: styles.fill,
            animation,
          }}
          {...navigatorOptions}>
          {PAGE_NAMES_BY_TAB[tabName].map((pageName) => (
            <Stack.Screen
              key={pageName}
              name={pageName}
              component={PAGES[pageName]}
            />
          ))}
        </Stack.Navigator>
      </PauseWhileHidden>
      <Snackbar />
    </View>
  );
});

export default function Tabs({navigatorOptions}) {
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      tabBar={renderTabBar}
      {...navigatorOptions}>
      {Object.keys(PAGE_NAMES_BY_TAB).map((tabName) => (
        <Tab.Screen key={tabName} name={tabName}>
          {() => (
            <TabStack tabName={tabName} navigatorOptions={navigatorOptions} />
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
