import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigatorProps,
} from '@react-navigation/bottom-tabs';
import { startTransition, useState, type ReactElement } from 'react';
import { Box } from '@/components/Box';
import type { TabRoutes } from '@/components/routes';
import { layout } from '@/design/layout';
import { Layer, Layers } from './Layers';
import { ChartsTab, DashboardStack, HistoryStack, SettingsStack, SplitterStack } from './stacks';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

type TabsViewProps = Parameters<NonNullable<BottomTabNavigatorProps['layout']>>[0];

/** The library's own view renders three times for a switch, to animate and to measure headers. These tabs do neither. */
function TabsView({ state, descriptors, navigation }: TabsViewProps): ReactElement {
  const [visited, setVisited] = useState([state.index]);
  if (!visited.includes(state.index)) setVisited([...visited, state.index]);
  // A press lasts about as long as a screen takes to make. Lifting the finger interrupts it, and loses nothing.
  const prepare = (index: number): void =>
    startTransition(() => setVisited((tabs) => (tabs.includes(index) ? tabs : [...tabs, index])));
  return (
    <Box style={layout.fill}>
      <Layers>
        {state.routes.map(
          ({ key }, index) =>
            visited.includes(index) && (
              <Layer key={key} isShown={index === state.index}>
                {descriptors[key]?.render()}
              </Layer>
            ),
        )}
      </Layers>
      <TabBar onAim={prepare} state={state} navigation={navigation as BottomTabBarProps['navigation']} />
    </Box>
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
