import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { AmountField } from '@/components/form/AmountField';
import { chipRow, ChoiceChips } from '@/components/form/ChoiceChips';
import { DayField } from '@/components/form/DayField';
import { Field } from '@/components/form/Field';
import { useField } from '@/components/form/useField';
import { useLiveMessage } from '@/components/LiveText';
import { SheetInput } from '@/components/overlay/SheetInput';
import { Pill } from '@/components/Pill';
import { layout } from '@/design/layout';
import { isDay } from '@/domain/calendar/day';
import { dryRun } from '@/domain/ledger/finishWrite';
import { attempt, Refusal } from '@/domain/ledger/refusal';
import { correctPayment, recordPayments, type PaymentEntry } from '@/domain/payments/paying';
import { statusOf, type Payment } from '@/domain/payments/payment';
import { paymentStatusName } from '@/i18n/phrases';
import { readAmount } from '@/i18n/readAmount';
import { useLedger } from '@/state/bills';
import {
  canHaveLateFee,
  changesTo,
  lastPaidDate,
  paymentSchema,
  REST_CHOICES,
  shortfallOf,
  type PaymentContext,
  type PaymentForm,
} from './paymentForm';
import { STATUS_LOOKS } from './statusLook';

interface PaidFieldsProps {
  control: Control<PaymentForm, unknown, PaymentEntry>;
  form: PaymentForm;
  context: PaymentContext;
  billId: string;
  /** The person has asked for the rarer controls. */
  showsMore: boolean;
}

/** How the date would stand with the form's payment among its others. Null while that cannot be told. */
function useOutcome(
  form: PaymentForm,
  context: PaymentContext,
  billId: string,
): Pick<Payment, 'dueDate' | 'paidDate' | 'settles'> | null {
  const { dueDate, paidDate, rest } = form;
  const { owed, payment, today } = context;
  const ledger = useLedger(payment || owed.paidSoFar ? billId : null);
  if (!isDay(paidDate)) return null;
  const isShort = shortfallOf(form, context) > 0;
  if (isShort && rest === '') return null;
  if (rest === 'partial' && (isShort || owed.isEstimate)) return { dueDate, paidDate, settles: false };

  const entry = paymentSchema(form, context).safeParse(form).data;
  const rule =
    entry && (payment ? correctPayment(payment.id, changesTo(payment, entry)) : recordPayments([entry]));
  const saved = ledger && rule && attempt(() => dryRun(ledger, rule, today));
  const payments = saved && !(saved instanceof Refusal) ? saved.payments : [];
  return (
    payments.find((other) => other.dueDate === dueDate && other.settles) ?? {
      dueDate,
      paidDate,
      settles: true,
    }
  );
}

/** When and how much was paid, and what a smaller amount means. */
export function PaidFields({ control, form, context, billId, showsMore }: PaidFieldsProps): ReactElement {
  const { locale, today, owed, payment } = context;
  const { t, format } = locale;
  const { dueDate, currency } = owed;
  const paidDate = useController({ control, name: 'paidDate' }).field;
  const { field: rest, fieldState: restState } = useField({ control, name: 'rest' });
  const shortfall = shortfallOf(form, context);
  const isMoreThanOwed = (readAmount(locale, form.amount, currency).value ?? 0) > owed.amount;
  const question = t('payment.lessThanOwed', { amount: format.money({ amount: shortfall, currency }) });
  const outcome = useOutcome(form, context, billId);
  const status = outcome ? paymentStatusName(locale, outcome) : '';
  useLiveMessage(status);
  const amountField = { control, currency, Input: SheetInput };

  return (
    <>
      <View style={layout.tightStack}>
        <DayField
          control={control}
          name="paidDate"
          label={t('payment.paidDate')}
          max={lastPaidDate(context)}
          testID="paid-date"
        />
        <View style={layout.spread}>
          <View aria-live="polite" testID="paid-status" style={layout.shrink}>
            {outcome && <Pill text={status} tone={STATUS_LOOKS[statusOf(outcome)].tone} />}
          </View>
          {dueDate < today && (
            <Chip
              title={t('payment.onDueDate')}
              isActive={paidDate.value === dueDate}
              onPress={() => paidDate.onChange(dueDate)}
              testID="paid-on-due-date"
            />
          )}
        </View>
      </View>
      <AmountField
        {...amountField}
        name="amount"
        label={t('payment.amountIn', { currency })}
        hint={
          owed.isEstimate
            ? t('payment.estimateHint', { amount: format.money({ amount: owed.amount, currency }) })
            : undefined
        }
        testID="paid-amount"
      />
      {/* More than is owed, paid late, may well include a fee. */}
      {canHaveLateFee(form, payment) && (showsMore || form.lateFee !== '' || isMoreThanOwed) && (
        <AmountField {...amountField} name="lateFee" label={t('payment.lateFee')} testID="late-fee" />
      )}
      {owed.isEstimate && (
        <View style={chipRow}>
          <Chip
            role="checkbox"
            title={t('payment.onlyPart')}
            isActive={rest.value === 'partial'}
            onPress={() => rest.onChange(rest.value === 'partial' ? '' : 'partial')}
            testID="payment-partial"
          />
        </View>
      )}
      {owed.isEstimate && rest.value === 'partial' && (
        <AmountField
          {...amountField}
          name="fullAmount"
          label={t('payment.fullAmount')}
          testID="full-amount"
        />
      )}
      {shortfall > 0 && (
        <Field label={question} error={restState.error?.message}>
          <ChoiceChips<PaymentForm['rest']>
            label={question}
            values={REST_CHOICES}
            chosen={rest.value}
            titleOf={(choice) =>
              choice === 'partial' ? t('payment.rest.partial') : t('payment.rest.settles')
            }
            onPress={rest.onChange}
            testID="payment"
          />
        </Field>
      )}
    </>
  );
}
