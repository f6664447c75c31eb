import type { Bill, BillRecord } from '@/domain/bills/bill';
import type { Terms } from '@/domain/bills/periods';
import { openDates } from '@/domain/bills/schedule';
import type { BillEdit } from '@/domain/editing/edit';
import { editBill } from '@/domain/editing/editBill';
import { previewOf } from '@/domain/editing/preview';
import { dryRun } from '@/domain/ledger/finishWrite';
import { revert, type BillChange, type LedgerRule } from '@/domain/ledger/ledger';
import { decimalsOf } from '@/domain/money/currency';
import { toDecimalString } from '@/domain/money/money';
import { changesBetween } from '@/features/editor/billDraft';
import { billSchema, formOf, openBill, type BillForm } from '@/features/editor/billForm';
import { DETAILS, openLedger, type Ledger } from './ledger';
import { localeOf } from './localeOf';

const ENGLISH = localeOf('en', 'US');

/** What is typed into the editor's fields. `first` and `next` are its two dates. */
export type Typed = Partial<BillForm> & { first?: string; next?: string };

export const ALWAYS = { startsLater: false };
export const FROM_NEXT = { startsLater: true };

/** The editor's real form on a bill. `changes` gives the edit that saving it would make, or null if a field is wrong. */
export function openEditor(bill: Bill, today: string) {
  const opened = openBill(bill, today);
  const form = formOf(opened.draft, ENGLISH);
  function changes({ first, next, ...typed }: Typed): BillEdit | null {
    const typedDate = first ?? next;
    const date = typedDate ? ({ typedField: first ? 'firstDate' : 'nextDate', typedDate } as const) : {};
    const values = { ...form, ...date, ...typed };
    const draft = billSchema(values, opened, ENGLISH).safeParse(values).data;
    return draft ? changesBetween(opened.draft, draft) : null;
  }
  return { form, changes };
}

const figure = (amount: number, currency: string) =>
  `${toDecimalString(amount, decimalsOf(currency)).replace(/\.0+$/, '')}${currency === 'USD' ? '' : ` ${currency}`}`;

/** One stored bill, with what a person does to it and sees of it. */
export function billIn(ledger: Ledger, id: string) {
  const stored = async () => (await ledger.getLedger(id))!;
  const editor = async () => openEditor(await ledger.bill(id), ledger.calendar.today);
  const editOf = async (typed: Typed, answer: BillEdit) => ({
    ...(await editor()).changes(typed)!,
    ...answer,
  });
  const change = (rule: LedgerRule) => ledger.change(id, rule);
  return {
    id,
    ledger,
    stored,
    editor,
    change,
    bill: () => ledger.bill(id),
    /** Lets time pass, as opening the app does. */
    visit: (day: string) => ((ledger.calendar.today = day), change((same) => same)),
    pay: (dueDate: string, paidDate: string | null = ledger.calendar.today, amount?: number) =>
      ledger.pay(id, dueDate, paidDate, amount),
    payPart: async (dueDate: string, amount: number, paidDate = ledger.calendar.today) =>
      (await ledger.settle(id, [{ dueDate, paidDate, amount, inFull: false }])).at(-1)!,
    async preview(typed: Typed, answer: BillEdit = {}) {
      const [before, { today }] = [await stored(), ledger.calendar];
      return previewOf(before, dryRun(before, editBill(await editOf(typed, answer)), today), today);
    },
    save: async (typed: Typed, answer: BillEdit = {}) => change(editBill(await editOf(typed, answer))),
    undo: (made: BillChange) => change((now) => revert(now, made)),
    /** The first open dates, as "2027-01-11 1200". */
    owed: async (max = 2) =>
      openDates(await ledger.bill(id), { max }).map(
        ({ dueDate, amount, currency, isEstimate }) =>
          `${dueDate} ${isEstimate ? '~' : ''}${figure(amount, currency)}`,
      ),
    /** As "2027-01-11 1200 on time". */
    paid: async () =>
      (await stored()).payments
        .map(({ dueDate, amountPaid, currency, state, settles, onTime }) =>
          state === 'skipped'
            ? `${dueDate} skipped`
            : `${dueDate} ${figure(amountPaid, currency)} ${!settles ? 'part' : onTime ? 'on time' : 'late'}`,
        )
        .sort(),
  };
}

export async function billOn(today: string, terms: Terms, fields: Partial<BillRecord> = {}) {
  const ledger = await openLedger(today);
  return billIn(ledger, (await ledger.add({ ...DETAILS, ...fields }, terms)).id);
}
