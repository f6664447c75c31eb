import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { FormText } from '@/components/form/FormText';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetInput } from '@/components/overlay/SheetInput';
import { closeSheet } from '@/components/overlay/sheets';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { openDateOn, type Occurrence } from '@/domain/bills/schedule';
import { laterOf, type Day } from '@/domain/calendar/day';
import type { Correction } from '@/domain/payments/paying';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useBill } from '@/state/bills';
import { PaidFields } from './PaidFields';
import { changePayment, confirmPaidDate, deletePayment, record, type NamedBill } from './paymentActions';
import { initialForm, paymentSchema, STATES, type FullEntry, type PaymentForm } from './paymentForm';
import { splitThis } from './splitThis';

interface PaymentSheetProps {
  bill: NamedBill;
  /** The date, with what it owes before this payment. */
  owed: Occurrence;
  /** Given when correcting a payment rather than recording one. */
  correction?: Correction;
}

export function PaymentSheet({ bill, owed: openedWith, correction }: PaymentSheetProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const [isMoving, setMoving] = useState(false);
  // An Undo can still be tapped while the sheet is open, and may change what is owed.
  const current = useBill(bill.id);
  const ownDate = (!correction && current && openDateOn(current, openedWith.dueDate)) || openedWith;
  const { payment, otherDates = [] } = correction ?? {};
  // One made while the clock was fast must still take a note.
  const lastDay = laterOf(today, payment?.paidDate ?? today);

  const partsFor = (dueDate: Day): { owed: Occurrence; isSettledByAnother: boolean; lastDay: Day } => ({
    owed: otherDates.find((other) => other.dueDate === dueDate) ?? ownDate,
    isSettledByAnother: dueDate === ownDate.dueDate && (correction?.isSettledByAnother ?? false),
    lastDay,
  });
  const { control, handleSubmit } = useForm<PaymentForm, unknown, FullEntry>({
    defaultValues: initialForm(locale, today, ownDate, payment),
    resolver: (form, ...rest) =>
      standardSchemaResolver(paymentSchema(form, { locale, ...partsFor(form.dueDate) }))(form, ...rest),
  });
  const { isDirty } = useFormState({ control });
  const state = useController({ control, name: 'state' }).field;
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const parts = partsFor(dueDate.value);

  async function store(entry: FullEntry): Promise<void> {
    if (!(await confirmPaidDate(entry, payment))) return;
    if (await (payment ? changePayment(payment, entry) : record(bill, entry))) closeSheet();
  }

  return (
    <Sheet title={payment ? t('payment.editTitle') : t('payment.markPaid')} hasChanges={isDirty}>
      <View style={layout.spread}>
        <Text color="secondary" style={layout.shrink}>
          {format.facts(bill.name, t('due.on', { date: format.dayWithYear(dueDate.value) }))}
        </Text>
        {otherDates.length > 0 && !isMoving && (
          <Button
            title={t('payment.move')}
            kind="link"
            onPress={() => setMoving(true)}
            testID="payment-move"
          />
        )}
      </View>
      {isMoving && (
        <Field label={t('payment.forDate')}>
          <ChoiceChips
            label={t('payment.forDate')}
            values={[ownDate, ...otherDates].map((date) => date.dueDate).sort()}
            chosen={dueDate.value}
            titleOf={(day) => format.day(day, today)}
            onPress={dueDate.onChange}
            testID="payment-for"
          />
        </Field>
      )}
      {payment && !parts.isSettledByAnother && (
        <ChoiceChips
          label={t('filter.status')}
          values={STATES}
          chosen={state.value}
          titleOf={(value) => t(`status.${value}`)}
          onPress={state.onChange}
          testID="payment-state"
        />
      )}
      {state.value === 'paid' && <PaidFields control={control} {...parts} />}
      <FormText
        control={control}
        name="note"
        label={t('payment.note')}
        Input={SheetInput}
        testID="payment-note"
      />
      <Button title={t('common.save')} onPress={handleSubmit(store)} testID="payment-save" />
      {payment && (
        <View style={layout.wrap}>
          {payment.state === 'paid' && !isDirty && (
            <Button
              title={t('bill.splitThis')}
              kind="outlined"
              onPress={() => splitThis(bill, { amount: payment.amountPaid, currency: payment.currency })}
              testID="split-payment"
              style={layout.flexible}
            />
          )}
          <Button
            title={t('payment.delete')}
            kind="danger"
            onPress={async () => (await deletePayment(payment)) && closeSheet()}
            testID="payment-delete"
            style={layout.flexible}
          />
        </View>
      )}
    </Sheet>
  );
}
