import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { layout } from '@/design/layout';
import { themedStyles } from '@/design/theme';
import { RADIUS, TAB_BAR_HEIGHT } from '@/design/tokens';
import type { TabRoutes } from '@/components/routes';

const TABS = {
  DashboardTab: { id: 'dashboard', icon: 'home' },
  HistoryTab: { id: 'history', icon: 'history' },
  ChartsTab: { id: 'charts', icon: 'insights' },
  SplitterTab: { id: 'splitter', icon: 'call-split' },
  SettingsTab: { id: 'settings', icon: 'settings' },
} as const satisfies Record<keyof TabRoutes, { id: string; icon: IconName }>;

/** A tab is as wide as its label needs, so that no language is cut on a narrow phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {state.routes.map(({ key, name }, index) => {
          const { id, icon } = TABS[name as keyof TabRoutes];
          const isActive = index === state.index;
          const color = isActive ? 'brand' : 'secondary';
          function open(): void {
            // The event is what sends an open tab back to its first screen.
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!isActive) navigation.navigate(name);
          }
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              label={t(`tab.${id}`)}
              onPress={open}
              testID={`tab-${id}`}
              style={[layout.centered, styles.tab]}
            >
              <View style={[layout.centered, styles.pill, isActive && styles.active]}>
                <Icon name={icon} color={color} />
              </View>
              <Text variant="fixed" color={color} centered>
                {t(`tab.${id}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.hairline },
  tabs: { flexDirection: 'row', minHeight: TAB_BAR_HEIGHT, paddingHorizontal: 2 },
  tab: { flexGrow: 1, gap: 2, paddingHorizontal: 2 },
  pill: { width: 52, height: 30, borderRadius: RADIUS.pill },
  active: { backgroundColor: colors.brandSoft },
}));
