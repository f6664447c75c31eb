import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { AmountField } from '@/components/form/AmountField';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { MomentField } from '@/components/form/MomentField';
import { useField } from '@/components/form/useField';
import { useLiveMessage } from '@/components/LiveText';
import { SheetInput } from '@/components/overlay/SheetInput';
import { Pill } from '@/components/Pill';
import { layout } from '@/design/layout';
import type { Occurrence } from '@/domain/bills/schedule';
import { isDay, type Day } from '@/domain/calendar/day';
import { statusOf } from '@/domain/payments/payment';
import { useLocale } from '@/i18n/LocaleProvider';
import { paymentStatusName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { REST_CHOICES, shortfallOf, type FullEntry, type PaymentForm } from './paymentForm';
import { STATUS_LOOKS } from './statusLook';

interface PaidFieldsProps {
  control: Control<PaymentForm, unknown, FullEntry>;
  owed: Occurrence;
  lastDay: Day;
  isSettledByAnother: boolean;
}

/** When and how much was paid, and what a smaller amount means. */
export function PaidFields({ control, owed, lastDay, isSettledByAnother }: PaidFieldsProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const { dueDate, currency } = owed;
  const { field: paidDate, fieldState: dateState } = useField({ control, name: 'paidDate' });
  const { field: rest, fieldState: restState } = useField({ control, name: 'rest' });
  const typedAmount = useWatch({ control, name: 'amount' });
  const shortfall = isSettledByAnother ? 0 : shortfallOf(locale, typedAmount, owed);
  const settles = !isSettledByAnother && !(shortfall > 0 && rest.value === 'partial');
  const outcome = { dueDate, paidDate: paidDate.value, settles };
  const status = isDay(paidDate.value) ? paymentStatusName(locale, outcome) : '';
  useLiveMessage(status);
  const question = t('payment.lessThanOwed', { amount: format.money({ amount: shortfall, currency }) });
  return (
    <>
      <View style={layout.tightStack}>
        <MomentField
          mode="date"
          label={t('payment.paidDate')}
          value={paidDate.value}
          onChange={paidDate.onChange}
          max={lastDay}
          error={dateState.error?.message}
          testID="paid-date"
        />
        <View style={layout.spread}>
          <View aria-live="polite" testID="paid-status">
            {status !== '' && <Pill text={status} tone={STATUS_LOOKS[statusOf(outcome)].tone} />}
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
        control={control}
        name="amount"
        currency={currency}
        label={t('payment.amountIn', { currency })}
        hint={
          owed.isEstimate
            ? t('payment.estimateHint', { amount: format.money({ amount: owed.amount, currency }) })
            : undefined
        }
        Input={SheetInput}
        testID="paid-amount"
      />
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
