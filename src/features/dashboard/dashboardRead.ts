import { repository } from '@/data/appRepository';
import type { Bill } from '@/domain/bill';
import { monthOf, type Day } from '@/domain/day';
import { monthsRange, onTimePercent, type ListedPayment } from '@/domain/history';
import type { Read } from '@/state/useRead';

export interface DashboardData {
  bills: Bill[];
  paidThisMonth: ListedPayment[];
  percent: number | null;
}

export const dashboardRead = (today: Day): Read<DashboardData> => ({
  queryKey: ['dashboard', monthOf(today)],
  async queryFn() {
    const [bills, payments, { onTimeCount, paidCount }] = await Promise.all([
      repository.listBills(),
      repository.listPayments(monthsRange(monthOf(today))),
      repository.countOnTime(),
    ]);
    return {
      bills,
      paidThisMonth: payments.filter(({ state }) => state === 'paid'),
      percent: onTimePercent(onTimeCount, paidCount),
    };
  },
});
