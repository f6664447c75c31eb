import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { openSheet } from '@/components/overlay/sheets';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { countOverdue } from '@/domain/bills/agenda';
import type { Bill } from '@/domain/bills/bill';
import { billStatus, comingDate, isOnce, usualAmount } from '@/domain/bills/present';
import type { Occurrence } from '@/domain/bills/schedule';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { CatchUpSheet } from '../catchUp/CatchUpSheet';
import { record } from '../payments/paymentActions';
import { PaymentSheet } from '../payments/PaymentSheet';
import { splitThis } from '../payments/splitThis';
import { askAndEnd, togglePause } from './lifecycleActions';
import { MoveDateSheet } from './MoveDateSheet';
import { RestartSheet } from './RestartSheet';

const Action = (props: ButtonProps): ReactElement => (
  <Button kind="outlined" style={styles.action} {...props} />
);

export function BillActions({ bill, owed }: { bill: Bill; owed: Occurrence | undefined }): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const overdueCount = countOverdue([bill], today);
  const status = billStatus(bill, today);
  // A loan whose last dates are all overdue can still be ended, to say that they are no longer owed.
  const goesOn = status !== 'finished' && bill.endedOn === null;
  const repeats = !isOnce(bill, today);
  const whole = owed ? { ...owed, amount: owed.amount + (owed.paidSoFar ?? 0) } : usualAmount(bill, today);
  return (
    <View style={styles.actions}>
      {owed && (
        <Button
          title={t('payment.markPaid')}
          icon="check"
          onPress={() => openSheet(<PaymentSheet bill={bill} owed={owed} />)}
          testID="mark-paid"
        />
      )}
      <View style={layout.wrap}>
        {owed && (
          <Action
            title={t('bill.skip')}
            label={t('bill.skipLabel', { date: format.day(owed.dueDate, today) })}
            onPress={() => record(bill, { dueDate: owed.dueDate, paidDate: null })}
            testID="skip"
          />
        )}
        <Action
          title={t('bill.split')}
          label={t('bill.splitThis')}
          onPress={() => splitThis(bill, whole)}
          testID="split-this"
        />
        {owed && (
          <Action
            title={t('move.title')}
            label={t('move.label', { date: format.day(owed.dueDate, today) })}
            onPress={() => openSheet(<MoveDateSheet bill={bill} owed={owed} />)}
            testID="move-date"
          />
        )}
        {goesOn && (status === 'paused' || (repeats && comingDate(bill, today))) && (
          <Action
            title={status === 'paused' ? t('bill.resume') : t('bill.pause')}
            onPress={() => togglePause(bill)}
            testID="toggle-pause"
          />
        )}
        {goesOn && <Action title={t('bill.end')} onPress={() => askAndEnd(bill)} testID="cancel-bill" />}
        {(status === 'finished' || (repeats && !comingDate(bill, today))) && (
          <Action
            title={t('bill.restart')}
            onPress={() => openSheet(<RestartSheet bill={bill} />)}
            testID="restart-bill"
          />
        )}
      </View>
      {overdueCount > 1 && (
        <Notice
          icon="history"
          tone="danger"
          title={t('catchUp.count', { count: overdueCount })}
          text={t('catchUp.hint')}
        >
          <Button
            title={t('catchUp.open')}
            kind="link"
            onPress={() => openSheet(<CatchUpSheet bill={bill} />)}
            testID="catch-up"
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.xs },
  // Three to a row, so that none of five is left alone and as wide as Mark paid.
  action: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACE.sm },
});
