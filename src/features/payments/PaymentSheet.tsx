import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod/mini';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { FormText } from '@/components/form/FormText';
import { MomentField } from '@/components/form/MomentField';
import { amountRule, dayRule } from '@/components/form/rules';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetInput } from '@/components/overlay/SheetInput';
import { closeSheet } from '@/components/overlay/sheets';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { isDay, type Day } from '@/domain/day';
import { statusOf, type Payment } from '@/domain/payment';
import type { Occurrence } from '@/domain/schedule';
import { useLocale } from '@/i18n/LocaleProvider';
import { paymentStatusName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useSingleFlight } from '@/components/useSingleFlight';
import { changePayment, deletePayment, record } from './paymentActions';
import { STATUS_LOOKS } from './statusLook';

const STATES = ['paid', 'skipped'] as const;

interface PaymentSheetProps {
  bill: { id: string; name: string };
  /** The date, with the amount that the sheet opens with. */
  owed: Occurrence;
  /** Given when correcting a payment rather than recording one. */
  payment?: Payment;
}

export function PaymentSheet({ bill, owed, payment }: PaymentSheetProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const { dueDate, currency } = owed;
  const [isBusy, run] = useSingleFlight();

  const schema = z.object({
    state: z.enum(STATES),
    paidDate: dayRule(locale, (day) => day > today && t('refusal.paidInFuture')),
    amount: amountRule(locale, currency),
  });
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: {
      state: payment?.state ?? 'paid',
      paidDate: payment?.paidDate ?? today,
      amount: format.amountForField(payment?.paidDate ? { amount: payment.amountPaid, currency } : owed),
    },
  });
  const { isDirty } = useFormState({ control });
  const state = useController({ control, name: 'state' }).field;
  const { field: paidDate, fieldState } = useController({ control, name: 'paidDate' });

  async function store(day: Day | null, amount: number): Promise<void> {
    const stored = payment
      ? changePayment(payment, { dueDate, paidDate: day, amount })
      : record(bill, [{ dueDate, paidDate: day, amount }]);
    if (await stored) closeSheet();
  }
  const save =
    state.value === 'skipped'
      ? () => store(null, 0)
      : handleSubmit((values) => store(values.paidDate, values.amount));
  const dates = { dueDate, paidDate: paidDate.value, settles: true };

  return (
    <Sheet title={payment ? t('payment.editTitle') : t('payment.markPaid')} hasChanges={isDirty}>
      <Text color="secondary">
        {format.facts(bill.name, t('due.on', { date: format.dayWithYear(dueDate) }))}
      </Text>
      {payment && (
        <ChoiceChips
          label={t('filter.status')}
          values={STATES}
          chosen={state.value}
          titleOf={(value) => t(`status.${value}`)}
          onPress={state.onChange}
          testID="payment-state"
        />
      )}
      {state.value === 'paid' && (
        <>
          <View style={layout.tightStack}>
            <MomentField
              mode="date"
              label={t('payment.paidDate')}
              value={paidDate.value}
              onChange={paidDate.onChange}
              max={today}
              error={fieldState.error?.message}
              testID="paid-date"
            />
            <View style={layout.spread}>
              <View aria-live="polite" testID="paid-status">
                {isDay(paidDate.value) && (
                  <Pill text={paymentStatusName(locale, dates)} tone={STATUS_LOOKS[statusOf(dates)].tone} />
                )}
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
          <FormText
            control={control}
            name="amount"
            label={t('payment.amountIn', { currency })}
            inputMode="decimal"
            Input={SheetInput}
            testID="paid-amount"
          />
        </>
      )}
      <Button title={t('common.save')} onPress={() => run(save)} busy={isBusy} testID="payment-save" />
      {payment && (
        <Button
          title={t('payment.delete')}
          kind="danger"
          onPress={() => run(async () => (await deletePayment(payment)) && closeSheet())}
          busy={isBusy}
          testID="payment-delete"
        />
      )}
    </Sheet>
  );
}
