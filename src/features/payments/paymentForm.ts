import * as z from 'zod/mini';
import { amountRule, dayRule, textRule, typedRule } from '@/components/form/rules';
import type { Occurrence } from '@/domain/bills/schedule';
import { isDay, laterOf, type Day } from '@/domain/calendar/day';
import type { PaymentEntry } from '@/domain/payments/paying';
import { MAX_PAYMENT_NOTE_LENGTH, moneyOf, type Payment } from '@/domain/payments/payment';
import { isSameValue } from '@/domain/shared/sameValue';
import { isBlank } from '@/domain/text/text';
import type { Locale } from '@/i18n/locale';
import { readAmount } from '@/i18n/readAmount';

export const STATES = ['paid', 'skipped'] as const;
export const REST_CHOICES = ['partial', 'settles'] as const;

/** The sheet's fields, as typed. */
export interface PaymentForm {
  state: (typeof STATES)[number];
  dueDate: Day;
  paidDate: string;
  amount: string;
  lateFee: string;
  /** What a smaller amount means. Empty until the person says. Of an estimate, `partial` is "only part of it". */
  rest: (typeof REST_CHOICES)[number] | '';
  fullAmount: string;
  note: string;
}

/** An estimate is never offered as the amount, or it would be saved as a fact. */
export function paymentFormOf(
  { format }: Locale,
  today: Day,
  owed: Occurrence,
  payment?: Payment,
): PaymentForm {
  const money = payment?.paidDate ? moneyOf(payment) : owed;
  const text = (amount = 0): string => (amount === 0 ? '' : format.amountForField({ ...money, amount }));
  return {
    state: payment?.state ?? 'paid',
    dueDate: owed.dueDate,
    paidDate: payment?.paidDate ?? today,
    amount: money.isEstimate ? '' : text(money.amount),
    lateFee: text(payment?.lateFee),
    rest: '',
    fullAmount: '',
    note: payment?.note ?? '',
  };
}

export interface PaymentContext {
  locale: Locale;
  today: Day;
  /** The date that the form is for, with what it owes without this payment. */
  owed: Occurrence;
  /** The stored payment, when it is being corrected. */
  payment?: Payment;
}

/** A fee that is stored can be changed, even if the payment is no longer late. */
export const canHaveLateFee = ({ paidDate, dueDate }: PaymentForm, payment?: Payment): boolean =>
  (isDay(paidDate) && paidDate > dueDate) || Boolean(payment?.lateFee);

/** What the typed amounts put towards the date. Undefined while the amount cannot be read. */
function typedTowards(form: PaymentForm, { locale, owed, payment }: PaymentContext): number | undefined {
  const read = (text: string): number | undefined => readAmount(locale, text, owed.currency).value;
  const amount = read(form.amount);
  return amount && amount - ((canHaveLateFee(form, payment) && read(form.lateFee)) || 0);
}

/** How much less than an exact amount was typed. Zero when there is nothing to ask. */
export const shortfallOf = (form: PaymentForm, context: PaymentContext): number =>
  context.owed.isEstimate ? 0 : Math.max(0, context.owed.amount - (typedTowards(form, context) ?? Infinity));

/** One made while the clock was fast must still take a note. */
export const lastPaidDate = ({ today, payment }: PaymentContext): Day =>
  laterOf(today, payment?.paidDate ?? today);

/** What differs from the stored payment. Only that is saved, so that an Undo behind the sheet stands. */
export function changesTo(payment: Payment, entry: PaymentEntry): Partial<PaymentEntry> {
  const stored: Partial<PaymentEntry> = {
    ...payment,
    amount: payment.isEstimate ? undefined : payment.amountPaid,
  };
  return Object.fromEntries(
    Object.entries(entry).filter(([name, value]) => value !== stored[name as keyof PaymentEntry]),
  );
}

/** Built for the form as it stands: a skip has no amount, and only a smaller amount needs an answer. */
export function paymentSchema(
  form: PaymentForm,
  context: PaymentContext,
): z.ZodMiniType<PaymentEntry, PaymentForm> {
  const { locale, owed, payment, today } = context;
  const { t } = locale;
  const { dueDate, rest } = form;
  const isPaid = form.state === 'paid';
  const isShort = isPaid && shortfallOf(form, context) > 0;
  const isPartOfEstimate = isPaid && owed.isEstimate && rest === 'partial';
  const asStored = payment && paymentFormOf(locale, today, { ...owed, dueDate: payment.dueDate }, payment);
  const isOnlyNoted = isSameValue({ ...asStored, note: form.note }, form);
  // Autopay's estimate can take a note, or another day, before its real amount is known.
  const staysEstimate = payment?.isEstimate && isBlank(form.amount) && !isPartOfEstimate;
  const towards = typedTowards(form, context);
  const unread = <Value>(value: Value): z.ZodMiniType<Value, string> => typedRule(() => ({ value }));

  return z.pipe(
    z.object({
      state: z.enum(STATES),
      dueDate: z.string(),
      paidDate: isPaid
        ? dayRule(locale, (day) => day > lastPaidDate(context) && t('refusal.paidInFuture'))
        : unread(null),
      amount: isPaid && !staysEstimate ? amountRule(locale, owed.currency) : unread(isPaid ? undefined : 0),
      lateFee:
        isPaid && !staysEstimate && canHaveLateFee(form, payment)
          ? amountRule(locale, owed.currency, { isOptional: true }).check(
              z.refine(() => (towards ?? 1) > 0, t('problem.feeTooLarge')),
            )
          : unread(0),
      rest: z
        .enum([...REST_CHOICES, ''])
        .check(z.refine(() => !isShort || isOnlyNoted || rest !== '', t('payment.chooseRest'))),
      fullAmount: isPartOfEstimate
        ? amountRule(locale, owed.currency).check(
            z.refine((full) => full > (towards ?? 0), t('problem.fullTooSmall')),
          )
        : unread(undefined),
      note: textRule(locale, MAX_PAYMENT_NOTE_LENGTH),
    }),
    z.transform(({ paidDate, amount, lateFee, fullAmount, note }): PaymentEntry => ({
      dueDate,
      paidDate,
      amount,
      lateFee,
      inFull: isShort && rest !== '' ? rest === 'settles' : undefined,
      fullAmount,
      note,
    })),
  );
}
