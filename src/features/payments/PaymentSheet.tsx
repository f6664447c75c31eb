import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { instalmentName } from '@/components/billWords';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { FormText } from '@/components/form/FormText';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { SheetInput } from '@/components/overlay/SheetInput';
import { closeSheet, currentSheet } from '@/components/overlay/sheets';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { Bill } from '@/domain/bills/bill';
import { openDateOn, type Occurrence } from '@/domain/bills/schedule';
import type { Day } from '@/domain/calendar/day';
import type { BillLedger } from '@/domain/ledger/ledger';
import { correctionOf, datesToMoveTo, type Correction, type PaymentEntry } from '@/domain/payments/paying';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useBill, useLedger } from '@/state/bills';
import { PaidFields } from './PaidFields';
import {
  changePayment,
  confirmPaidDate,
  deletePayment,
  markFailed,
  recordTyped,
  sharePayment,
} from './paymentActions';
import {
  changesTo,
  paymentFormOf,
  paymentSchema,
  STATES,
  type PaymentContext,
  type PaymentForm,
} from './paymentForm';
import { PayTo } from './PayTo';
import { splitThis } from './splitThis';

interface PaymentSheetProps {
  bill: Bill;
  /** The date, with what it owes without this payment. */
  owed: Occurrence;
  /** The paid date to start with. By default that is today. */
  paidOn?: Day;
  /** Given when correcting a payment rather than recording one. */
  correction?: Correction;
}

export function PaymentSheet({
  bill: openedWith,
  owed: openedOn,
  paidOn,
  correction,
}: PaymentSheetProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const [isMoving, setMoving] = useState(false);
  const [showsMore, setShowsMore] = useState(false);

  // An Undo can still be tapped while the sheet is open. The fields that the person has not touched follow it.
  const bill = useBill(openedWith.id) ?? openedWith;
  const ownDate = (!correction && openDateOn(bill, openedOn.dueDate)) || openedOn;
  const payment = correction?.payment;
  const otherDates = payment ? datesToMoveTo(bill, payment) : [];
  const contextFor = ({ dueDate }: PaymentForm): PaymentContext => ({
    locale,
    today,
    owed: otherDates.find((other) => other.dueDate === dueDate) ?? ownDate,
    payment,
  });
  const { control, handleSubmit } = useForm<PaymentForm, unknown, PaymentEntry>({
    values: paymentFormOf(locale, paidOn ?? today, ownDate, payment),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: (form, ...rest) => standardSchemaResolver(paymentSchema(form, contextFor(form)))(form, ...rest),
  });
  const hasChanges = Object.keys(useFormState({ control }).dirtyFields).length > 0;
  const form = useWatch({ control }) as PaymentForm;
  const state = useController({ control, name: 'state' }).field;
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const context = contextFor(form);
  const isSettledByOthers = dueDate.value === ownDate.dueDate && correction?.isSettledByOthers;

  async function store(entry: PaymentEntry): Promise<void> {
    if (!(await confirmPaidDate(entry, payment))) return;
    const { owed } = context;
    const saving = payment
      ? changePayment(payment, changesTo(payment, entry), owed)
      : recordTyped(bill, entry, owed);
    if (await saving) closeSheet();
  }

  const instalment = form.state === 'paid' && instalmentName(locale, bill, dueDate.value);
  return (
    <Sheet title={payment ? t('payment.editTitle') : t('payment.markPaid')} hasChanges={hasChanges}>
      <View style={layout.spread}>
        <Text color="secondary" style={layout.shrink}>
          {format.facts(bill.name, t('due.on', { date: format.dayWithYear(dueDate.value) }), instalment)}
        </Text>
        {!showsMore && (
          <Button
            title={t('payment.more')}
            kind="link"
            onPress={() => setShowsMore(true)}
            testID="payment-more"
          />
        )}
        {showsMore && otherDates.length > 0 && !isMoving && (
          <Button
            title={t('payment.move')}
            kind="link"
            onPress={() => setMoving(true)}
            testID="payment-move"
          />
        )}
      </View>
      {!payment && <PayTo bill={bill} />}
      {payment?.isAutomatic && (
        <Notice icon="autorenew" text={t('payment.byAutopay')} testID="payment-automatic">
          <Button
            title={t('payment.failed')}
            kind="link"
            onPress={async () => (await markFailed(bill, payment)) && closeSheet()}
            testID="payment-failed"
          />
        </Notice>
      )}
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
      {payment && !isSettledByOthers && (showsMore || payment.state === 'skipped') && (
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
        <PaidFields control={control} form={form} context={context} billId={bill.id} showsMore={showsMore} />
      )}
      {(showsMore || Boolean(payment?.note) || payment?.isEstimate) && (
        <FormText
          control={control}
          name="note"
          label={t('payment.note')}
          Input={SheetInput}
          testID="payment-note"
        />
      )}
      <Button title={t('common.save')} onPress={handleSubmit(store)} testID="payment-save" />
      {payment && (
        <View style={layout.wrap}>
          {showsMore && payment.state === 'paid' && !hasChanges && (
            <>
              <Button
                title={t('bill.splitThis')}
                kind="outlined"
                onPress={() =>
                  splitThis(
                    bill,
                    { amount: payment.amountPaid, currency: payment.currency, dueDate: payment.dueDate },
                    payment.id,
                  )
                }
                testID="split-payment"
                style={layout.flexible}
              />
              <Button
                title={t('common.share')}
                kind="outlined"
                onPress={() => sharePayment(bill, payment)}
                testID="share-payment"
                style={layout.flexible}
              />
            </>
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

/** The sheet for a stored payment, which it follows. It closes if the payment goes, as by an Undo behind it. */
export function CorrectionSheet({
  opened,
  paymentId,
}: {
  opened: BillLedger;
  paymentId: string;
}): ReactElement | null {
  const ledger = useLedger(opened.bill.id) ?? opened;
  const bill = useBill(opened.bill.id);
  const payment = ledger.payments.find(({ id }) => id === paymentId);
  const isGone = !payment || !bill;
  const sheet = useRef(currentSheet.getState());
  useEffect(() => {
    if (isGone && currentSheet.getState() === sheet.current) closeSheet();
  }, [isGone]);
  if (isGone) return null;
  const correction = correctionOf(ledger, payment);
  return <PaymentSheet bill={bill} owed={correction.owed} correction={correction} />;
}
