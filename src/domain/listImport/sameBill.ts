import type { BillRecord } from '../bills/bill';
import { dueDates, lastPeriod } from '../bills/timeline';
import { compareText, foldForSearch } from '../text/text';
import type { ListedBill } from './readListedBill';

const firstDateOf = ({ bill }: ListedBill): string => lastPeriod(bill).firstDueDate;

const isDateOf = (bill: BillRecord, day: string): boolean =>
  dueDates({ ...bill, periods: [{ ...lastPeriod(bill), startsOn: day }] }, { from: day, to: day }).length > 0;

const isPaid = (listed: ListedBill): boolean =>
  listed.payment !== undefined || lastPeriod(listed.bill).startsOn > firstDateOf(listed);

/**
 * A sheet with a row for each month lists one bill many times. These are its spare rows: all but the first
 * that is unpaid, or the last if all are paid. Rows with the same date are twins, and are not among them.
 */
export function findSpareRows(rows: readonly ListedBill[]): Set<ListedBill> {
  const runs = new Map<string, ListedBill[]>();
  const twins = new Map<string, number>();
  for (const row of [...rows].sort((a, b) => compareText(firstDateOf(a), firstDateOf(b)))) {
    const name = foldForSearch(row.bill.name);
    const sameDate = `${name}\0${firstDateOf(row)}`;
    twins.set(sameDate, (twins.get(sameDate) ?? 0) + 1);
    const key = `${name}\0${twins.get(sameDate)}`;
    const [first] = runs.get(key) ?? [];
    if (!first) runs.set(key, [row]);
    else if (isDateOf(first.bill, firstDateOf(row))) runs.get(key)?.push(row);
  }
  return new Set(
    [...runs.values()].flatMap((run) => {
      const kept = run.find((row) => !isPaid(row)) ?? run[run.length - 1];
      return run.filter((row) => row !== kept);
    }),
  );
}
