import type { BillRecord } from '../bills/bill';
import type { Day } from '../calendar/day';
import type { Payment } from '../payments/payment';
import type { Repayment } from '../splits/repayment';
import type { Split } from '../splits/split';
import { isSameValue } from '../shared/sameValue';

/** Why a record cannot be taken. */
export type Objection = 'conflict' | 'unknownBill' | undefined;

/** Two exports chosen together hold a record twice, and then the two must agree. */
function addOnce<Item extends { id: string }>(items: Map<string, Item>, item: Item): Objection {
  const known = items.get(item.id);
  if (known) return isSameValue(known, item) ? undefined : 'conflict';
  items.set(item.id, item);
  return undefined;
}

/** The exported records in the chosen files, each once. */
export class FileRecords {
  readonly bills = new Map<string, BillRecord>();
  readonly paymentsByBill = new Map<string, Payment[]>();
  readonly splits = new Map<string, Split>();
  readonly repayments = new Map<string, Repayment>();
  /** Whether a `payments.csv` was chosen. Without one, the files say nothing of a bill's payments. */
  hasPayments = false;

  private readonly payments = new Map<string, Payment>();
  /** By bill and due date, the one payment that settles it. */
  private readonly settlers = new Map<string, Map<Day, Payment>>();

  constructor(private readonly storedBills: ReadonlyMap<string, BillRecord>) {}

  findBill = (id: string): BillRecord | undefined => this.bills.get(id) ?? this.storedBills.get(id);

  addBill = (bill: BillRecord): Objection => addOnce(this.bills, bill);

  addSplit = (split: Split): Objection => addOnce(this.splits, split);

  addRepayment = (repayment: Repayment): Objection => addOnce(this.repayments, repayment);

  addPayment = (payment: Payment): Objection => {
    const { id, billId, dueDate, settles } = payment;
    if (!this.findBill(billId)) return 'unknownBill';
    const known = this.payments.get(id) ?? (settles ? this.settlers.get(billId)?.get(dueDate) : undefined);
    if (known) return isSameValue(known, { ...payment, id: known.id }) ? undefined : 'conflict';
    this.payments.set(id, payment);
    if (!this.paymentsByBill.get(billId)?.push(payment)) this.paymentsByBill.set(billId, [payment]);
    if (settles && !this.settlers.get(billId)?.set(dueDate, payment))
      this.settlers.set(billId, new Map([[dueDate, payment]]));
    return undefined;
  };
}
