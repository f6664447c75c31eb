import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import type { TabRoutes } from '@/components/routes';
import { ChartsTab, DashboardStack, HistoryStack, SettingsStack, SplitterStack } from './stacks';
import { TabBar } from './TabBar';

// Phones have this on already. Without it, a browser's keyboard could reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

// Screens have their own top bar. Without `header`, the library would load and make its own all the same.
const OPTIONS = { headerShown: false, header: () => null };
const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export const Tabs = (): ReactElement => (
  <Navigator screenOptions={OPTIONS} tabBar={renderTabBar}>
    <Screen name="DashboardTab" component={DashboardStack} />
    <Screen name="HistoryTab" component={HistoryStack} />
    <Screen name="ChartsTab" component={ChartsTab} />
    <Screen name="SplitterTab" component={SplitterStack} />
    <Screen name="SettingsTab" component={SettingsStack} />
  </Navigator>
);
