import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Day } from '@/domain/calendar/day';
import type { SplitterRoutes } from './splitterRoutes';

// Kept below the features, whose screens take these types.
// Param lists must be type aliases: an interface lacks the index signature that React Navigation asks for.

export type DashboardRoutes = {
  Dashboard: undefined;
  BillDetail: { billId: string; dueDate?: Day };
  BillEditor: { billId?: string };
  AllBills: undefined;
  Calendar: undefined;
  CatchUp: { billIds?: string[] } | undefined;
  OnTime: { billId?: string } | undefined;
  Reminders: undefined;
};

export type HistoryRoutes = {
  History: undefined;
  OnTime: { billId?: string } | undefined;
  YearReview: undefined;
};

export type SettingsRoutes = { Settings: undefined; Language: undefined };

export type TabRoutes = {
  DashboardTab: NavigatorScreenParams<DashboardRoutes> | undefined;
  HistoryTab: NavigatorScreenParams<HistoryRoutes> | undefined;
  ChartsTab: undefined;
  SplitterTab: NavigatorScreenParams<SplitterRoutes> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsRoutes> | undefined;
};

/** Names are unique, and a request that one navigator cannot handle goes up to its parent. */
export type Routes = DashboardRoutes & HistoryRoutes & SplitterRoutes & SettingsRoutes & TabRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** The editor takes the whole window, so that a tab cannot lead away from unsaved changes. */
export const hasTabBar = (screen: string | undefined): boolean => screen !== 'BillEditor';

/** For what navigates from outside a screen, such as a sheet or a notification. */
export const navigationRef = createNavigationContainerRef<Routes>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how React Navigation takes the app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
