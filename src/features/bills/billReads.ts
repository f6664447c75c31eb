import { repository } from '@/data/appRepository';
import type { Bill } from '@/domain/bill';
import type { Format } from '@/i18n/format';
import type { Read } from '@/state/useRead';

export const allBillsRead: Read<Bill[]> = { queryKey: ['bills'], queryFn: () => repository.listBills() };

/** Null for no id, and for a bill that is gone. */
export const billRead = (id: string | undefined): Read<Bill | null> => ({
  queryKey: ['bill', id],
  queryFn: async () => (id === undefined ? null : repository.getBill(id)),
});

export const byName = (bills: readonly Bill[], format: Format): Bill[] =>
  [...bills].sort((a, b) => format.compareNames(a.name, b.name));
