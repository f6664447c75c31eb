import { createStore } from 'zustand';
import type { Day } from '@/domain/calendar/day';
import { presetRange, type DayRange, type PaymentFilter, type RangePreset } from '@/domain/history/history';
import type { RecordScope } from '@/domain/history/onTimeRecord';
import { searchTermsOf, type SearchTerm } from '@/domain/history/search';
import type { Money } from '@/domain/money/money';
import { toPlainDigits } from '@/domain/text/digits';
import { readAmount } from '@/i18n/readAmount';
import { findBill, householdStore } from './bills';
import { currentLocale } from './locale';

/** What the person chose. A preset stays a preset, so that "this month" moves on at midnight. */
export interface Filters extends Omit<PaymentFilter, 'from' | 'to' | 'search'> {
  range?: RangePreset | DayRange;
  /** As typed. */
  search?: string;
}

const NONE: Filters = {};

/** Outside the screen, because Home, Charts and the record open History with filters of their own. */
export const filtersStore = createStore(() => NONE);

/** Counts the links that have led to History. Each starts its list afresh, at the top. */
export const linksFollowed = createStore(() => 0);

/** For a link to History. It replaces all the filters. */
export function followLinkTo(filters: Filters): void {
  filtersStore.setState(filters, true);
  linksFollowed.setState((count) => count + 1);
}

export const changeFilters = (change: Filters): void => filtersStore.setState(change);

export const clearFilters = (): void => filtersStore.setState(NONE, true);

export const hasFilters = (filters: Filters | PaymentFilter): boolean => Object.values(filters).some(Boolean);

const daysOf = (range: Filters['range'], today: Day): DayRange | undefined =>
  typeof range === 'string' ? presetRange(range, today) : range;

/** What typed text is as an amount, in each currency that the bills have. */
function amountsIn(text: string): Money[] {
  if (!/\d/.test(toPlainDigits(text))) return [];
  const periods = householdStore.getState().bills.flatMap((bill) => bill.periods);
  return [...new Set(periods.map(({ currency }) => currency))].flatMap((currency) => {
    const { value: amount } = readAmount(currentLocale(), text, currency);
    return amount === undefined ? [] : [{ amount, currency }];
  });
}

const termsOf = (search: string | undefined): SearchTerm[] | undefined =>
  search ? searchTermsOf(search, amountsIn) : undefined;

export const toPaymentFilter = ({ range, search, ...rest }: Filters, today: Day): PaymentFilter => ({
  ...rest,
  search: termsOf(search),
  ...daysOf(range, today),
});

/** Without the status and the currency, which could hide a bill's late payments. */
export const toRecordScope = ({ billId, categoryId, search, range }: Filters, today: Day): RecordScope => ({
  billId,
  categoryId,
  search: termsOf(search),
  range: daysOf(range, today),
});

// However a bill goes, by Delete or by a restored backup, its filter goes with it.
householdStore.subscribe(() => {
  const { billId } = filtersStore.getState();
  if (billId !== undefined && !findBill(billId)) changeFilters({ billId: undefined });
});
