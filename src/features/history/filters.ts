import type { Day } from '@/domain/day';
import { presetRange, type DayRange, type PaymentFilter, type RangePreset } from '@/domain/history';
import { createStore } from 'zustand';

/** What the person chose. A preset stays a preset, so that "this month" moves on at midnight. */
export interface Filters extends Omit<PaymentFilter, 'from' | 'to'> {
  range?: RangePreset | DayRange;
}

const NONE: Filters = {};

/** Outside the screen, because the Dashboard and the on-time page open History with filters of their own. */
export const filtersStore = createStore(() => NONE);

export const changeFilters = (change: Filters): void => filtersStore.setState(change);

export const clearFilters = (): void => filtersStore.setState(NONE, true);

export const hasFilters = (filters: Filters): boolean => Object.values(filters).some(Boolean);

export const toPaymentFilter = ({ range, ...rest }: Filters, today: Day): PaymentFilter => ({
  ...rest,
  ...(typeof range === 'string' ? presetRange(range, today) : range),
});
