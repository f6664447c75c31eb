import type { Bill, BillRecord } from '@/domain/bills/bill';
import { openDates } from '@/domain/bills/schedule';
import type { Terms } from '@/domain/bills/timeline';
import type { BillEdit } from '@/domain/editing/edit';
import { editBill, needsAnswer, type Answer } from '@/domain/editing/editBill';
import { previewEdit } from '@/domain/editing/preview';
import { revert, type BillChange } from '@/domain/ledger/ledger';
import { decimalsOf } from '@/domain/money/currency';
import { toDecimalString } from '@/domain/money/money';
import { changesBetween } from '@/features/editor/billDraft';
import { billSchema, formOf, openBill, type BillForm } from '@/features/editor/billForm';
import type { DatesForm } from '@/features/editor/datesForm';
import { DETAILS, openLedger, type Ledger } from './ledger';
import { localeOf } from './localeOf';

const ENGLISH = localeOf('en', 'US');

export type Typed = Partial<Omit<BillForm, 'dates'> & DatesForm>;

export const MISTAKE: Answer = { kind: 'mistake' };
export const FROM_DATE: Answer = { kind: 'fromDate' };

/** The editor's real form on a bill. `changes` gives what saving it with some fields retyped would ask for. */
export function openEditor(bill: Bill, today: string) {
  const opened = openBill(bill, today);
  const form = formOf(opened.draft, ENGLISH);
  function changes(typed: Typed): BillEdit | null {
    const values = { ...form, ...typed, dates: { ...form.dates, ...typed } };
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
  const changes = async (typed: Typed) => (await editor()).changes(typed)!;
  return {
    id,
    ledger,
    stored,
    editor,
    changes,
    bill: () => ledger.bill(id),
    pay: (dueDate: string, paidDate: string | null = ledger.calendar.today, amount?: number) =>
      ledger.pay(id, dueDate, paidDate, amount),
    payPart: (dueDate: string, amount: number) =>
      ledger.settle(id, [{ dueDate, paidDate: ledger.calendar.today, amount, settles: false }]),
    asks: async (typed: Typed) => needsAnswer(await stored(), await changes(typed), ledger.calendar.today),
    preview: async (typed: Typed, answer: Answer) =>
      previewEdit(await stored(), await changes(typed), answer, ledger.calendar.today)!,
    /** Without an answer, it fails if the editor would ask for one. */
    async save(typed: Typed, answer?: Answer) {
      const edit = await changes(typed);
      if (needsAnswer(await stored(), edit, ledger.calendar.today) !== (answer !== undefined))
        throw new Error(answer ? 'The editor does not ask' : 'The editor asks');
      return ledger.change(id, editBill(edit, answer ?? { kind: 'simply' }));
    },
    undo: (change: BillChange) => ledger.change(id, (now) => revert(now, change)),
    /** The first open dates, as "2027-01-11 1200". */
    owed: async (max = 2) =>
      openDates(await ledger.bill(id), { max }).map(
        ({ dueDate, amount, currency }) => `${dueDate} ${figure(amount, currency)}`,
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
