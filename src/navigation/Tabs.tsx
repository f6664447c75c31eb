import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabRoutes } from '@/components/routes';
import { ChartsStack, DashboardStack, HistoryStack, SettingsStack, SplitterStack } from './stacks';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const OPTIONS = { headerShown: false, freezeOnBlur: true };

export const Tabs = (): ReactElement => (
  <Navigator
    screenOptions={OPTIONS}

    tabBar={(props) => <TabBar {...props} />}
  >
    <Screen name="DashboardTab" component={DashboardStack} />
    <Screen name="HistoryTab" component={HistoryStack} />
    <Screen name="ChartsTab" component={ChartsStack} />
    <Screen name="SplitterTab" component={SplitterStack} />
    <Screen name="SettingsTab" component={SettingsStack} />
  </Navigator>
);
