import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import Touchable from '../components/buttons/Touchable';
import Icon from '../components/Icon';
import MiniPlayer from '../components/player/MiniPlayer';
import {Caption} from '../components/text/Text';
import {useThemedStyles} from '../components/theme';
import {getTranslation} from '../logic/localization/localization';
import {radii, spacing} from '../styles/tokens';

const TAB_ICONS = {
  TodayTab: 'white-balance-sunny',
  LibraryTab: 'bookshelf',
  ProgressTab: 'chart-box-outline',
  CommunityTab: 'account-group-outline',
  MoreTab: 'dots-horizontal',
};
const PAGES_WITHOUT_TABS = ['SignIn', 'SignInCode'];

/** The mini player is docked here, in the layout flow, so it never covers a page. */
export default function TabBar({state, navigation, insets}) {
  const styles = useThemedStyles(createStyles);
  const pageName = getFocusedRouteNameFromRoute(state.routes[state.index]);
  const safeAreaStyle = {paddingBottom: Math.max(insets.bottom, spacing.xs)};

  return (
    <View style={styles.dock}>
      <View style={{paddingHorizontal: Math.max(insets.left, insets.right)}}>
        <MiniPlayer />
      </View>
      {PAGES_WITHOUT_TABS.includes(pageName) ? (
        <View style={safeAreaStyle} />
      ) : (
        <View role="tablist" style={[styles.tabs, safeAreaStyle]}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              tabName={route.name}
              isSelected={index === state.index}
              routeKey={route.key}
              navigation={navigation}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const TabButton = memo(function TabButton({
  tabName,
  isSelected,
  routeKey,
  navigation,
}) {
  const styles = useThemedStyles(createStyles);
  const label = getTranslation(`common.tabs.${tabName}`);
  const color = isSelected ? 'primary' : 'textSecondary';

  function selectTab() {
    // The focused tab's stack pops to its root on this event.
    navigation.emit({
      type: 'tabPress',
      target: routeKey,
      canPreventDefault: true,
    });
    navigation.navigate(tabName);
  }

  return (
    <Touchable
      testID={`tabs.${tabName}`}
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={TAB_ICONS[tabName]} color={color} />
      </View>
      <Caption
        color={color}
        weight={isSelected ? 'bold' : 'semiBold'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}>
        {label}
      </Caption>
    </Touchable>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    dock: {backgroundColor: colors.background},
    tabs: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {flex: 1, alignItems: 'center', paddingTop: spacing.sm},
    indicator: {
      width: 56,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    selectedIndicator: {backgroundColor: colors.surfaceVariant},
    label: {fontSize: 13},
  });
