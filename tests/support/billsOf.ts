import type { Backup } from '@/domain/backup/backup';
import type { BillRecord } from '@/domain/bills/bill';
import { startTimeline, type Terms } from '@/domain/bills/periods';
import { BILL_DEFAULTS } from '@/domain/records/billFields';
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
    ...BILL_DEFAULTS,
    ...DETAILS,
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
