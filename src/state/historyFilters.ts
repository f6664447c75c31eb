import { createStore } from 'zustand';
import type { Day } from '@/domain/calendar/day';
import { presetRange, type DayRange, type PaymentFilter, type RangePreset } from '@/domain/history/history';
import type { RecordScope } from '@/domain/history/onTimeRecord';
import { findBill, householdStore } from './bills';

/** What the person chose. A preset stays a preset, so that "this month" moves on at midnight. */
export interface Filters extends Omit<PaymentFilter, 'from' | 'to'> {
  range?: RangePreset | DayRange;
}

const NONE: Filters = {};

/** Outside the screen, because Home, Charts and the record open History with filters of their own. */
export const filtersStore = createStore(() => NONE);

/** Replaces all of them. */
export const setFilters = (filters: Filters): void => filtersStore.setState(filters, true);

export const changeFilters = (change: Filters): void => filtersStore.setState(change);

export const clearFilters = (): void => setFilters(NONE);

export const hasFilters = (filters: Filters | PaymentFilter): boolean => Object.values(filters).some(Boolean);

const daysOf = (range: Filters['range'], today: Day): DayRange | undefined =>
  typeof range === 'string' ? presetRange(range, today) : range;

export const toPaymentFilter = ({ range, ...rest }: Filters, today: Day): PaymentFilter => ({
  ...rest,
  ...daysOf(range, today),
});

/** Without the status, which would hide the late payments from a streak. */
export const toRecordScope = ({ billId, categoryId, search, range }: Filters, today: Day): RecordScope => ({
  billId,
  categoryId,
  search,
  range: daysOf(range, today),
});

// However a bill goes, by Delete or by a restored backup, its filter goes with it.
householdStore.subscribe(() => {
  const { billId } = filtersStore.getState();
  if (billId !== undefined && !findBill(billId)) changeFilters({ billId: undefined });
});
