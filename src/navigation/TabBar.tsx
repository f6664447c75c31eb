import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { findFocusedRoute } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { hasTabBar, type TabRoutes } from '@/components/routes';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout, useTabBarHeight } from '@/design/layout';
import { themedStyles, useTheme } from '@/design/theme';
import { RADIUS, TAB_BAR_HEIGHT, TALL_TAB_BAR_HEIGHT, TYPE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { prefetchHistory } from '@/state/historyPages';
import { prefetchSpending } from '@/state/historyReads';

interface TabLook {
  id: 'dashboard' | 'history' | 'charts' | 'splitter' | 'settings';
  icon: IconName;
  /** Starts to read what its first screen shows, as the finger comes down. */
  prefetch?: () => void;
}

const TABS: Record<keyof TabRoutes, TabLook> = {
  DashboardTab: { id: 'dashboard', icon: 'home' },
  HistoryTab: { id: 'history', icon: 'history', prefetch: () => prefetchHistory() },
  ChartsTab: { id: 'charts', icon: 'insights', prefetch: () => prefetchSpending() },
  SplitterTab: { id: 'splitter', icon: 'call-split' },
  SettingsTab: { id: 'settings', icon: 'settings' },
};

// iOS has no trait for a tab. VoiceOver calls a button a tab when it is in a tab bar.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const NARROWEST_CONTENT = 288;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  routeKey: string;
  isActive: boolean;
}

/** As wide as its label needs, so that no language is cut on a narrow phone. */
const Tab = memo(function Tab({ name, routeKey, isActive, navigation }: TabProps): ReactElement {
  const styles = useStyles();
  const { id, icon, prefetch } = TABS[name];
  const title = useLocale().t(`tab.${id}`);
  const { isCramped, contentWidth, type } = useTheme();
  // In one row the labels grow only as far as the screen is wider than the narrowest.
  const room = Math.max(1, contentWidth / NARROWEST_CONTENT);
  const fontSize = Math.min(type.tab.fontSize, Math.floor(TYPE.tab.size * room));
  const color = isActive ? 'brand' : 'secondary';
  function open(): void {
    // The event is what sends an open tab back to its first screen.
    if (isActive) navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    else navigation.navigate(name);
  }
  return (
    <Touchable
      role={TAB_ROLE}
      repeats
      aria-selected={isActive}
      label={title}
      onPressIn={prefetch}
      onPress={open}
      testID={`tab-${id}`}
      style={[layout.centered, styles.tab, isCramped && styles.word, isCramped && isActive && styles.active]}
    >
      {!isCramped && (
        <View style={[layout.centered, styles.pill, isActive && styles.active]}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <Text
        variant="tab"
        color={color}
        centered
        allowFontScaling={isCramped}
        style={!isCramped && { fontSize, lineHeight: (type.tab.lineHeight * fontSize) / type.tab.fontSize }}
      >
        {title}
      </Text>
    </Touchable>
  );
});

/** It is drawn over the screens, which leave room for it (see `Scene`), so hiding it resizes no screen. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const height = useTabBarHeight();
  const { isCramped } = useTheme();
  return (
    <View style={[styles.bar, { height }, !hasTabBar(findFocusedRoute(state)?.name) && styles.hidden]}>
      <View
        accessibilityRole={BAR_ROLE}
        collapsable={false}
        style={[layout.column, styles.tabs, isCramped && styles.twoRows]}
      >
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as keyof TabRoutes}
            routeKey={key}
            isActive={index === state.index}
            navigation={navigation}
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
  tab: { flexGrow: 1, gap: 2, paddingHorizontal: 2, borderRadius: RADIUS.small },
  twoRows: { flexWrap: 'wrap', alignContent: 'center', height: TALL_TAB_BAR_HEIGHT - 1 },
  // Never more than three in a row.
  word: { minWidth: '26%', borderRadius: RADIUS.pill },
  pill: { width: 52, height: 30, borderRadius: RADIUS.pill },
  active: { backgroundColor: colors.brandSoft },
}));
