import type { BillRecord } from '../bills/bill';
import type { BillLedger } from '../ledger/ledger';
import type { Payment } from '../payments/payment';
import type { Repayment } from '../splits/repayment';
import type { Split } from '../splits/split';

/** Everything that an export holds, or that an import writes. */
export interface Backup {
  bills: BillRecord[];
  payments: Payment[];
  splits: Split[];
  repayments: Repayment[];
}

export const NOTHING: Backup = { bills: [], payments: [], splits: [], repayments: [] };

export const byId = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

/** Each bill with its payments, by its id. */
export function ledgersOf({ bills, payments }: Backup): Map<string, BillLedger> {
  const ledgers = new Map(bills.map((bill): [string, BillLedger] => [bill.id, { bill, payments: [] }]));
  for (const payment of payments) ledgers.get(payment.billId)?.payments.push(payment);
  return ledgers;
}

/** Hears how much of a long job is done, from 0 to 1. Awaiting it lets the screen draw. */
export type ReportProgress = (fraction: number) => Promise<void> | void;

/** For a stage that fills `from` to `to` of a job. */
export const partOf =
  (report: ReportProgress | undefined, from: number, to: number): ReportProgress =>
  (done) =>
    report?.(from + done * (to - from));

/** Goes through a long list, and reports after each `step` items. */
export async function inSteps<Item>(
  items: readonly Item[],
  step: number,
  visit: (item: Item) => void,
  report?: ReportProgress,
): Promise<void> {
  for (let start = 0; start < items.length; start += step) {
    for (const item of items.slice(start, start + step)) visit(item);
    await report?.(Math.min(1, (start + step) / items.length));
  }
}
