import { useNavigation } from '@react-navigation/native';
import { followLinkTo, type Filters } from '@/state/historyFilters';
import { prefetchHistory } from '@/state/historyPages';

interface HistoryLinks {
  /** Opens History with just these filters. */
  showPayments: (filters: Filters) => void;
  showHome: () => void;
  /** Opens Catch up for just these bills. */
  showOverdue: (billIds: string[]) => void;
  showBill: (billId: string) => void;
}

/** Each works from any tab. */
export function useHistoryLinks(): HistoryLinks {
  const navigation = useNavigation();
  return {
    showPayments(filters) {
      followLinkTo(filters);
      prefetchHistory();
      navigation.navigate('HistoryTab', { screen: 'History', pop: true });
    },
    showHome: () => navigation.navigate('DashboardTab', { screen: 'Dashboard', pop: true }),
    showOverdue: (billIds) =>
      navigation.navigate('DashboardTab', {
        screen: 'CatchUp',
        params: { billIds },
        initial: false,
        pop: true,
      }),
    showBill: (billId) =>
      navigation.navigate('DashboardTab', {
        screen: 'BillDetail',
        params: { billId },
        initial: false,
        pop: true,
      }),
  };
}
