import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { hasTabBar, type Routes } from '@/components/routes';
import { AllBillsScreen } from '@/features/bills/AllBillsScreen';
import { BillDetailScreen } from '@/features/bills/BillDetailScreen';
import { CalendarScreen } from '@/features/calendar/CalendarScreen';
import { CatchUpScreen } from '@/features/catchUp/CatchUpScreen';
import { ChartsScreen } from '@/features/charts/ChartsScreen';
import { DashboardScreen } from '@/features/dashboard/DashboardScreen';
import { BillEditorScreen } from '@/features/editor/BillEditorScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { OnTimeScreen } from '@/features/history/OnTimeScreen';
import { YearReviewScreen } from '@/features/history/year/YearReviewScreen';
import { RemindersScreen } from '@/features/reminders/RemindersScreen';
import { LanguageScreen } from '@/features/settings/LanguageScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SavedSplitsScreen } from '@/features/splitter/SavedSplitsScreen';
import { SplitDraftProvider } from '@/features/splitter/SplitDraft';
import { SplitResultScreen } from '@/features/splitter/SplitResultScreen';
import { SplitterScreen } from '@/features/splitter/SplitterScreen';
import { Scene } from './Scene';

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

const OPTIONS = { headerShown: false };
const FROM_BELOW = { animation: 'slide_from_bottom', animationDuration: 250 } as const;
// From iOS 26 a swipe anywhere goes back, which would take a row's swipe. The swipe from the edge still works.
const WITH_SWIPED_ROWS = { fullScreenGestureEnabled: false };

const Stack = ({ children }: { children: ReactNode }): ReactElement => (
  <Navigator
    screenOptions={OPTIONS}
    screenLayout={({ navigation, route, children: screen }) => (
      <Scene
        hasTabBar={hasTabBar(route.name)}
        onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      >
        {screen}
      </Scene>
    )}
  >
    {children}
  </Navigator>
);

// Metro inlines these imports, so with `getComponent` a screen's code is evaluated when it is first opened.

export const DashboardStack = (): ReactElement => (
  <Stack>
    <Screen name="Dashboard" component={DashboardScreen} />
    <Screen name="BillDetail" getComponent={() => BillDetailScreen} getId={({ params }) => params.billId} />
    <Screen name="BillEditor" getComponent={() => BillEditorScreen} options={FROM_BELOW} />
    <Screen name="OnTime" getComponent={() => OnTimeScreen} />
    <Screen name="AllBills" getComponent={() => AllBillsScreen} />
    <Screen name="Calendar" getComponent={() => CalendarScreen} options={WITH_SWIPED_ROWS} />
    <Screen name="CatchUp" getComponent={() => CatchUpScreen} />
    <Screen name="Reminders" getComponent={() => RemindersScreen} />
  </Stack>
);

export const HistoryStack = (): ReactElement => (
  <Stack>
    <Screen name="History" getComponent={() => HistoryScreen} />
    <Screen name="YearReview" getComponent={() => YearReviewScreen} />
    <Screen name="OnTime" getComponent={() => OnTimeScreen} />
  </Stack>
);

/** Nothing opens above Charts, so it does without a navigator. */
export const ChartsTab = (): ReactElement => (
  <Scene hasTabBar>
    <ChartsScreen />
  </Scene>
);

export const SplitterStack = (): ReactElement => (
  <SplitDraftProvider>
    <Stack>
      <Screen name="Splitter" getComponent={() => SplitterScreen} />
      <Screen name="SplitResult" getComponent={() => SplitResultScreen} />
      <Screen name="SavedSplits" getComponent={() => SavedSplitsScreen} options={WITH_SWIPED_ROWS} />
    </Stack>
  </SplitDraftProvider>
);

export const SettingsStack = (): ReactElement => (
  <Stack>
    <Screen name="Settings" getComponent={() => SettingsScreen} />
    <Screen name="Language" getComponent={() => LanguageScreen} />
  </Stack>
);
