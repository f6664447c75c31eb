import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { BillRow } from '@/components/list/BillRow';
import type { Bill } from '@/domain/bills/bill';
import { reminderDay, type Reminder } from '@/domain/reminders/reminder';
import { owedOn } from '@/domain/reminders/subject';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { outcomeStore, permissionStore } from '@/state/reminders/stores';
import { useSetting } from '@/state/settings';
import { usePreview, whySilent } from './usePreview';

/** When it comes, and the date and amount that it speaks of. */
export function PendingRow({ bill, reminder }: { bill: Bill; reminder: Reminder }): ReactElement {
  const { t, format } = useLocale();
  const navigation = useNavigation();
  const [today, time] = [useToday(), useSetting('reminderTime')];
  const { dueDate, offsetDays, isCancelBy } = reminder;
  const date = format.day(dueDate, today);
  return (
    <BillRow
      categoryId={bill.categoryId}
      name={bill.name}
      money={isCancelBy ? undefined : owedOn(bill, dueDate)}
      caption={format.facts(format.day(reminderDay(reminder), today), format.time(time))}
      status={{
        text: t(isCancelBy ? 'cancelBy.on' : 'due.on', { date }),
        color: offsetDays < 0 ? 'due' : 'brand',
      }}
      onPress={() =>
        navigation.navigate('BillDetail', { billId: bill.id, dueDate: isCancelBy ? undefined : dueDate })
      }
    />
  );
}

/** A bill with nothing pending, and why. */
export function SilentRow({ bill }: { bill: Bill }): ReactElement {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isAllowed = useStore(permissionStore) === 'granted';
  const problem = useStore(outcomeStore, (outcome) => outcome.problem ?? 'failed');
  const obstacle = isAllowed ? problem : 'off';
  const why = usePreview(bill).length > 0 ? obstacle : whySilent(bill);
  return (
    <BillRow
      categoryId={bill.categoryId}
      name={bill.name}
      caption={t(`reminders.why.${why}`)}
      onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
    />
  );
}
