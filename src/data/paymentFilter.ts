import { monthOf } from '@/domain/day';
import type { PaymentFilter } from '@/domain/history';
import type { PaymentStatus } from '@/domain/payment';
import { foldForSearch } from '@/domain/text';
import type { SqlValue } from '@/platform/sqlite';

const STATUS_CONDITIONS: Record<PaymentStatus, string> = {
  onTime: 'on_time = 1',
  late: "state = 'paid' AND settles AND on_time = 0",
  partial: 'settles = 0',
  skipped: "state = 'skipped'",
};

export interface Condition {
  where: string;
  values: SqlValue[];
}

/** `byMonth` repeats the range in months, so that a query grouped by month can use that index. */
export function conditionFor(filter: PaymentFilter, { byMonth = false } = {}): Condition {
  const { billId, categoryId, from, to, status, search = '' } = filter;
  // The unary plus keeps SQLite from walking these bills one by one and sorting all that it finds.
  const candidates: [string, SqlValue | undefined][] = [
    ['bill_id = ?', billId],
    ['+bill_id IN (SELECT id FROM bills WHERE category_id = ?)', categoryId],
    ['+bill_id IN (SELECT id FROM bills WHERE instr(search_name, ?))', foldForSearch(search) || undefined],
    ['listed_on >= ?', from],
    ['listed_on <= ?', to],
    ['listed_month >= ?', byMonth && from ? monthOf(from) : undefined],
    ['listed_month <= ?', byMonth && to ? monthOf(to) : undefined],
  ];
  const used = candidates.filter((pair): pair is [string, SqlValue] => pair[1] !== undefined);
  return {
    where: [status ? STATUS_CONDITIONS[status] : 'true', ...used.map(([condition]) => condition)].join(
      ' AND ',
    ),
    values: used.map(([, value]) => value),
  };
}
