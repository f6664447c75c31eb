import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { CardSlice, Divider } from '@/components/list/CardSlice';
import { List } from '@/components/list/List';
import { Notice } from '@/components/Notice';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { layout } from '@/design/layout';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { scheduler } from '@/platform/notifications/scheduler';
import { useBills } from '@/state/bills';
import { syncReminders } from '@/state/reminders/commands';
import { coverageStore, outcomeStore } from '@/state/reminders/stores';
import { ReminderBanner } from './ReminderBanner';
import { ExactAlarmRow, ReminderSwitches, TestReminderRow } from './ReminderControls';
import { reminderItems, type ReminderItem } from './reminderItems';
import { PendingRow, SilentRow } from './ReminderRows';

/** A year's plan has thousands of reminders, so rows are made as the list is scrolled. */
const PAGE = 200;

function Header(): ReactElement {
  const { t, format } = useLocale();
  const { problem, setUntil } = useStore(outcomeStore);
  const mergedFrom = useStore(coverageStore, (coverage) => coverage?.mergedFrom);
  return (
    <View style={layout.stack}>
      <ReminderBanner />
      {problem === 'limit' && setUntil && (
        <Notice
          icon="event-busy"
          tone="due"
          title={t('reminders.setUntil', { date: format.dayWithYear(setUntil) })}
          text={t('reminders.limitText')}
          testID="reminders-limit"
        />
      )}
      {mergedFrom && (
        <Notice
          icon="list"
          text={t('reminders.mergedText', { date: format.dayWithYear(mergedFrom) })}
          testID="reminders-merged"
        />
      )}
      {!scheduler.remindsWhenClosed && <Notice icon="info-outline" text={t('reminders.browserNote')} />}
      <Card flush>
        <ReminderSwitches />
        <ExactAlarmRow />
        <Divider />
        <TestReminderRow />
      </Card>
    </View>
  );
}

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const { t, format } = useLocale();
  const bills = useBills();
  const pending = useStore(coverageStore, (coverage) => coverage?.pending);
  const today = useToday();
  const [count, setCount] = useState(PAGE);
  const items = useMemo(
    () => (pending ? reminderItems(pending, bills, count, today, format.compareNames) : []),
    [pending, bills, count, today, format],
  );
  useEffect(() => void syncReminders(), []);

  function renderItem(item: ReminderItem): ReactElement {
    if (item.kind === 'silentHeading') return <SectionHeading title={t('reminders.without')} />;
    if (item.kind === 'month') return <SectionHeading title={format.month(item.month)} />;
    return item.kind === 'silent' ? (
      <CardSlice {...item.place} testID="silent-bill">
        <SilentRow bill={item.bill} />
      </CardSlice>
    ) : (
      <CardSlice {...item.place} testID="reminder-row">
        <PendingRow bill={item.bill} reminder={item.reminder} />
      </CardSlice>
    );
  }

  return (
    <Screen title={t('reminders.title')} onBack={navigation.goBack}>
      <List
        testID="reminders-list"
        items={items}
        renderItem={renderItem}
        header={<Header />}
        onEndReached={pending && pending.length > count ? () => setCount(2 * count) : undefined}
        empty={
          pending && (
            <EmptyState
              icon="notifications-none"
              title={t('reminders.emptyTitle')}
              text={t('dashboard.emptyText')}
            />
          )
        }
      />
    </Screen>
  );
}
