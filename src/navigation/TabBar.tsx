import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { findFocusedRoute } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand';
import { Icon, type IconName } from '@/components/Icon';
import type { TabRoutes } from '@/components/routes';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout, useTabBarHeight } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { RADIUS, TAB_BAR_HEIGHT } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { prefetchHistory } from '@/state/historyPages';
import { prefetchSpending } from '@/state/historyReads';
import { waitBriefly } from '@/state/queryClient';

interface TabLook {
  id: 'dashboard' | 'history' | 'charts' | 'splitter' | 'settings';
  icon: IconName;
  /** Fetches what its first screen shows, so that the screen is drawn once, filled. */
  read?: () => Promise<void>;
}

const TABS: Record<keyof TabRoutes, TabLook> = {
  DashboardTab: { id: 'dashboard', icon: 'home' },
  HistoryTab: { id: 'history', icon: 'history', read: () => prefetchHistory() },
  ChartsTab: { id: 'charts', icon: 'insights', read: () => prefetchSpending() },
  SplitterTab: { id: 'splitter', icon: 'call-split' },
  SettingsTab: { id: 'settings', icon: 'settings' },
};

/** A tab that waits for its read gives way to one that is tapped meanwhile. */
const lastTapped = createStore<keyof TabRoutes | null>(() => null);

interface TabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  /** The keys of the tabs whose screens exist. */
  made: readonly (string | undefined)[];
  /** A finger has come down on a tab that is not made yet. */
  onAim: (routeKey: string) => void;
}

interface TabProps extends Omit<TabBarProps, 'state' | 'made'> {
  name: keyof TabRoutes;
  routeKey: string;
  isActive: boolean;
  isMade: boolean;
}

/** As wide as its label needs, so that no language is cut on a narrow phone. */
const Tab = memo(function Tab({
  name,
  routeKey,
  isActive,
  isMade,
  navigation,
  onAim,
}: TabProps): ReactElement {
  const styles = useStyles();
  const { id, icon, read } = TABS[name];
  const title = useLocale().t(`tab.${id}`);
  const color = isActive ? 'brand' : 'secondary';
  async function aim(): Promise<void> {
    if (read) await waitBriefly(read());
    onAim(routeKey);
  }
  async function open(): Promise<void> {
    lastTapped.setState(name);
    if (read && !isMade) await waitBriefly(read());
    if (lastTapped.getState() !== name) return;
    // The event is what sends an open tab back to its first screen.
    if (isActive) navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    else navigation.navigate(name);
  }
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      label={title}
      onPressIn={isMade ? undefined : aim}
      onPress={open}
      testID={`tab-${id}`}
      style={[layout.centered, styles.tab]}
    >
      <View style={[layout.centered, styles.pill, isActive && styles.active]}>
        <Icon name={icon} color={color} />
      </View>
      <Text variant="fixed" color={color} centered>
        {title}
      </Text>
    </Touchable>
  );
});

/** The editor takes the whole window, so that a tab cannot lead away from unsaved changes. */
export const hasTabBar = (screen: string | undefined): boolean => screen !== 'BillEditor';

/** It lies over room that the screens leave for it, so that hiding it moves nothing. */
export function TabBar({ state, navigation, made, onAim }: TabBarProps): ReactElement {
  const styles = useStyles();
  const height = useTabBarHeight();
  return (
    <View style={[styles.bar, { height }, !hasTabBar(findFocusedRoute(state)?.name) && styles.hidden]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as keyof TabRoutes}
            routeKey={key}
            isActive={index === state.index}
            isMade={made.includes(key)}
            navigation={navigation}
            onAim={onAim}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  hidden: { display: 'none' },
  tabs: { flexDirection: 'row', height: TAB_BAR_HEIGHT - 1, paddingHorizontal: 2 },
  tab: { flexGrow: 1, gap: 2, paddingHorizontal: 2 },
  pill: { width: 52, height: 30, borderRadius: RADIUS.pill },
  active: { backgroundColor: colors.brandSoft },
}));
