import * as z from 'zod/mini';
import { amountRule, dayRule, textRule } from '@/components/form/rules';
import type { Occurrence } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { PaymentEntry } from '@/domain/payments/paying';
import { MAX_PAYMENT_NOTE_LENGTH, moneyOf, type Payment } from '@/domain/payments/payment';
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
  /** What a smaller amount means. Empty until the person says. */
  rest: (typeof REST_CHOICES)[number] | '';
  note: string;
}

export type FullEntry = Required<PaymentEntry>;

/** An estimate is never offered as the amount, or it would be saved as a fact. */
export function initialForm(
  { format }: Locale,
  today: Day,
  owed: Occurrence,
  payment?: Payment,
): PaymentForm {
  const money = payment?.paidDate ? moneyOf(payment) : owed;
  const wasAsked = payment?.state === 'paid' && payment.amountPaid < owed.amount;
  return {
    state: payment?.state ?? 'paid',
    dueDate: owed.dueDate,
    paidDate: payment?.paidDate ?? today,
    amount: money.isEstimate || money.amount === 0 ? '' : format.amountForField(money),
    rest: wasAsked ? (payment.settles ? 'settles' : 'partial') : '',
    note: payment?.note ?? '',
  };
}

/** How much less than an exact amount was typed. Zero when there is nothing to ask. */
export function shortfallOf(locale: Locale, typed: string, owed: Occurrence): number {
  const { value = owed.amount } = readAmount(locale, typed, owed.currency);
  return owed.isEstimate ? 0 : Math.max(0, owed.amount - value);
}

interface SchemaParts {
  locale: Locale;
  /** The latest paid date allowed. */
  lastDay: Day;
  owed: Occurrence;
  /** Another payment settles the date, so this one stays a part. */
  isSettledByAnother: boolean;
}

/** Built for the form as it stands: a skip has no amount, and only a smaller amount needs an answer. */
export function paymentSchema(
  form: PaymentForm,
  { locale, lastDay, owed, isSettledByAnother }: SchemaParts,
): z.ZodMiniType<FullEntry, PaymentForm> {
  const { t } = locale;
  const isPaid = form.state === 'paid';
  const mustAnswer = isPaid && !isSettledByAnother && shortfallOf(locale, form.amount, owed) > 0;
  const unread = <Value>(value: Value): z.ZodMiniType<Value, string> =>
    z.pipe(
      z.string(),
      z.transform(() => value),
    );
  return z.pipe(
    z.object({
      state: z.enum(STATES),
      dueDate: z.string(),
      paidDate: isPaid ? dayRule(locale, (day) => day > lastDay && t('refusal.paidInFuture')) : unread(null),
      amount: isPaid ? amountRule(locale, owed.currency) : unread(0),
      rest: z
        .enum([...REST_CHOICES, ''])
        .check(z.refine((rest) => !mustAnswer || rest !== '', t('payment.chooseRest'))),
      note: textRule(locale, MAX_PAYMENT_NOTE_LENGTH),
    }),
    z.transform(({ dueDate, paidDate, amount, rest, note }) => ({
      dueDate,
      paidDate,
      amount,
      note,
      settles: !isSettledByAnother && !(mustAnswer && rest === 'partial'),
    })),
  );
}
