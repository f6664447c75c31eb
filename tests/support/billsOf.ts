import type { Backup } from '@/domain/backup/backup';
import { ORDINARY_BILL, type BillRecord } from '@/domain/bills/bill';
import { startTimeline, type Terms } from '@/domain/bills/timeline';
import { DETAILS, monthly } from './ledger';

const createdAt = '2026-01-01T00:00:00.000Z';

type Row = [
  name: string,
  amount: number,
  dueDate: string,
  terms?: Partial<Terms>,
  fields?: Partial<BillRecord>,
];

/** Unpaid bills to import, monthly unless `terms` says otherwise. */
export const billsOf = (...rows: Row[]): Backup => ({
  bills: rows.map(([name, amount, dueDate, terms, fields]) => ({
    ...DETAILS,
    ...ORDINARY_BILL,
    ...startTimeline(monthly(dueDate, { amount, ...terms }), dueDate),
    id: `bill.${name}`,
    name,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  })),
  payments: [],
  splits: [],
});
