import type { BillRecord } from '../bills/bill';
import type { Day } from '../calendar/day';
import type { Payment } from '../payments/payment';
import type { Split } from '../splits/split';
import type { Backup, Inventory, PaymentKeys } from './backup';

/** Why a record cannot be added. Undefined when it was, or when it is there already. */
export type Objection = 'conflict' | 'unknownBill' | undefined;

const byId = <Item extends { id: string }>(items: readonly Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.id, item]));

const saysTheSame = (a: object, b: object): boolean =>
  JSON.stringify({ ...a, id: null }) === JSON.stringify({ ...b, id: null });

/** Gathers the records that are not stored yet, each once. What is stored stays as it is. */
export class Additions implements Backup {
  readonly bills: BillRecord[] = [];
  readonly payments: Payment[] = [];
  readonly splits: Split[] = [];
  /** How many were offered that are stored already. */
  alreadyStored = 0;
  /** The stored bills and the new ones. */
  readonly billsById: Map<string, BillRecord>;

  private readonly stored: Set<object>;
  private readonly paymentsById = new Map<string, PaymentKeys>();
  /** By bill and due date, the one payment that settles it. */
  private readonly settlers = new Map<string, Map<Day, PaymentKeys>>();
  private readonly splitsById: Map<string, Split>;

  constructor({ bills, payments, splits }: Inventory) {
    this.stored = new Set([...bills, ...payments, ...splits]);
    this.billsById = byId(bills);
    this.splitsById = byId(splits);
    for (const payment of payments) this.remember(payment);
  }

  /** A new record may be offered twice, as by two exports, and then the two must agree. */
  private offeredAgain(record: object, known: object): Objection {
    if (!this.stored.has(known)) return saysTheSame(record, known) ? undefined : 'conflict';
    this.alreadyStored += 1;
    return undefined;
  }

  private remember(payment: PaymentKeys): void {
    const { id, billId, dueDate, settles } = payment;
    this.paymentsById.set(id, payment);
    if (!settles) return;
    const dates = this.settlers.get(billId);
    if (dates) dates.set(dueDate, payment);
    else this.settlers.set(billId, new Map([[dueDate, payment]]));
  }

  addBill(bill: BillRecord): Objection {
    const known = this.billsById.get(bill.id);
    if (known) return this.offeredAgain(bill, known);
    this.bills.push(bill);
    this.billsById.set(bill.id, bill);
    return undefined;
  }

  addPayment(payment: Payment): Objection {
    const { id, billId, dueDate, settles } = payment;
    if (!this.billsById.has(billId)) return 'unknownBill';
    const known =
      this.paymentsById.get(id) ?? (settles ? this.settlers.get(billId)?.get(dueDate) : undefined);
    if (known) return this.offeredAgain(payment, known);
    this.payments.push(payment);
    this.remember(payment);
    return undefined;
  }

  addSplit(split: Split): Objection {
    const known = this.splitsById.get(split.id);
    if (known) return this.offeredAgain(split, known);
    this.splits.push(split);
    this.splitsById.set(split.id, split);
    return undefined;
  }
}
