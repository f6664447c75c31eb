import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigatorProps,
} from '@react-navigation/bottom-tabs';
import { startTransition, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { TabRoutes } from '@/components/routes';
import { layout } from '@/design/layout';
import { Layer, Layers } from './Layers';
import { ChartsTab, DashboardStack, HistoryStack, SettingsStack, SplitterStack } from './stacks';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

type TabsViewProps = Parameters<NonNullable<BottomTabNavigatorProps['layout']>>[0];

/** The library's own view renders three times for a switch, to animate and to measure headers. These tabs do neither. */
function TabsView({ state, descriptors, navigation }: TabsViewProps): ReactElement {
  const shown = state.routes[state.index]?.key;
  const [made, setMade] = useState([shown]);
  if (!made.includes(shown)) setMade([...made, shown]);
  // A press lasts about as long as a screen takes to make. Lifting the finger interrupts it, and loses nothing.
  const prepare = (key: string): void =>
    startTransition(() => setMade((keys) => (keys.includes(key) ? keys : [...keys, key])));
  return (
    <View style={layout.fill}>
      <Layers>
        {state.routes.map(
          ({ key }) =>
            made.includes(key) && (
              <Layer key={key} isShown={key === shown}>
                {descriptors[key]?.render()}
              </Layer>
            ),
        )}
      </Layers>
      <TabBar
        made={made}
        onAim={prepare}
        state={state}
        navigation={navigation as BottomTabBarProps['navigation']}
      />
    </View>
  );
}

export const Tabs = (): ReactElement => (
  <Navigator layout={(props) => <TabsView {...props} />}>
    <Screen name="DashboardTab" component={DashboardStack} />
    <Screen name="HistoryTab" component={HistoryStack} />
    <Screen name="ChartsTab" component={ChartsTab} />
    <Screen name="SplitterTab" component={SplitterStack} />
    <Screen name="SettingsTab" component={SettingsStack} />
  </Navigator>
);
