import type { Day } from '../calendar/day';
import { accountOf, paymentsByDate, priceOn, withAccounts } from '../ledger/account';
import type { BillLedger } from '../ledger/ledger';
import { isUntouchedAutomatic, type Payment } from '../payments/payment';
import type { Questions } from './questions';
import type { Row } from './row';

/** Adds typed payments to one bill. They follow the rules of the payment sheet. */
export class TypedPayments {
  private readonly byDate: Map<Day, Payment[]>;
  private readonly storedIds: Set<string>;
  private readonly added = new Map<Payment, Row>();

  constructor(private readonly ledger: BillLedger) {
    this.byDate = paymentsByDate(ledger.payments);
    this.storedIds = new Set(ledger.payments.map(({ id }) => id));
  }

  private isSettled(dueDate: Day, payments: Payment[]): boolean {
    return accountOf(priceOn(this.ledger.bill, dueDate), payments).settledBy !== undefined;
  }

  /** False when it is here already. It takes the place of what autopay has recorded for its date. */
  add(payment: Payment, row: Row): boolean {
    const { id, dueDate, paidDate, amountPaid } = payment;
    const others = this.byDate.get(dueDate)?.filter((other) => !isUntouchedAutomatic(other)) ?? [];
    const stored = others.filter((other) => !this.added.has(other));
    const isAlike = (other: Payment): boolean =>
      other.paidDate === paidDate && other.amountPaid === amountPaid;
    if (this.storedIds.has(id) || stored.some(isAlike) || this.isSettled(dueDate, stored)) return false;
    if (this.isSettled(dueDate, others)) row.fail('conflict');
    this.byDate.set(dueDate, [...others, payment]);
    this.added.set(payment, row);
    return true;
  }

  /** A payment on an estimate pays it whatever its size. Of any other date left short, the person is asked. */
  private countsAsFull({ dueDate }: Payment, row: Row, questions: Questions): boolean {
    const { id, name, varies, dateAmounts } = this.ledger.bill;
    if (row.cell('settles') !== undefined || this.isSettled(dueDate, this.byDate.get(dueDate) ?? []))
      return false;
    if (varies && !(dueDate in dateAmounts)) return true;
    return questions.ask(`short-${id}`, { topic: 'short' }, ['partial', 'settles'], { name }) === 'settles';
  }

  /** Undefined when nothing was added. */
  result(questions: Questions): BillLedger | undefined {
    if (this.added.size === 0) return undefined;
    const payments = [...this.byDate.values()].flat().map((payment) => {
      const row = this.added.get(payment);
      return row && this.countsAsFull(payment, row, questions) ? { ...payment, countsAsFull: true } : payment;
    });
    return withAccounts({ bill: this.ledger.bill, payments });
  }
}
