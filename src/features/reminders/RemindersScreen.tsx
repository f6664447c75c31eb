import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice, Divider } from '@/components/list/CardSlice';
import { List } from '@/components/list/List';
import { SwitchRow } from '@/components/list/SettingRow';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { repository } from '@/data/appRepository';
import { useSetting } from '@/state/settings';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { offsetName } from '@/i18n/phrases';
import type { ScreenProps } from '@/components/routes';
import { timeZoneStore, useToday } from '@/platform/clock';
import { scheduler } from '@/platform/notifications/scheduler';
import { remindsWhenClosed } from '@/platform/notifications/systemSettings';
import { useStore } from 'zustand';
import { byName } from '@/domain/bill';
import { changeSetting } from '@/components/commit';
import { useRead } from '@/state/useRead';
import { syncReminders } from './appReminders';
import { ReminderBanner } from './ReminderBanner';
import { ExactAlarmRow, TestReminderRow } from './ReminderControls';
import { reminderItems, type ReminderItem } from './reminderItems';
import { outcomeStore, permissionStore } from './reminderState';

function Header(): ReactElement {
  const { t, format } = useLocale();
  const outcome = useStore(outcomeStore);
  return (
    <View style={layout.stack}>
      <ReminderBanner isWanted />
      {outcome?.problem === 'limit' && outcome.setUntil && (
        <Notice
          icon="event-busy"
          tone="due"
          title={t('reminders.setUntil', { date: format.dayWithYear(outcome.setUntil) })}
          text={t('reminders.limitText')}
          testID="reminders-limit"
        />
      )}
      {!remindsWhenClosed && <Notice icon="info-outline" text={t('reminders.browserNote')} />}
      <Card flush>
        <SwitchRow
          title={t('reminders.furtherAhead')}
          caption={t('reminders.furtherAheadText')}
          value={useSetting('furtherAhead')}
          onChange={(value) => void changeSetting('furtherAhead', value)}
          testID="further-ahead"
        />
        <ExactAlarmRow />
        <Divider />
        <TestReminderRow />
      </Card>
    </View>
  );
}

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const timeZone = useStore(timeZoneStore);
  const isAllowed = useStore(permissionStore) === 'granted';
  const problem = useStore(outcomeStore)?.problem ?? 'failed';
  // The list is the system's own, read after a sync so that it is never caught half way through one.
  const query = useRead({
    queryKey: ['pending'],
    queryFn: async () => ({ bills: await repository.listBills(), pending: await scheduler.listPending() }),
  });
  const { refetch } = query;
  useEffect(() => {
    const stop = outcomeStore.subscribe(() => void refetch());
    void syncReminders();
    return stop;
  }, [refetch]);

  function renderItem(item: ReminderItem): ReactElement {
    if (item.kind === 'silentHeading') return <SectionHeading title={t('reminders.without')} />;
    if (item.kind === 'day') {
      return (
        <Text role="heading" variant="strong" style={styles.day}>
          {format.dayWithWeekday(item.day)}
        </Text>
      );
    }
    const { bill, place } = item;
    if (item.kind === 'silent') {
      return (
        <CardSlice {...place} testID="silent-bill">
          <BillRow
            categoryId={bill.categoryId}
            name={bill.name}
            caption={t(`reminders.why.${item.why}`)}
            onPress={() => navigation.navigate('BillDetail', { billId: bill.id })}
          />
        </CardSlice>
      );
    }
    const offset = bill.reminderOffsets.find((days) => days === item.reminder.offsetDays);
    return (
      <CardSlice {...place} testID="reminder-row">
        <BillRow
          categoryId={bill.categoryId}
          name={bill.name}
          caption={format.facts(format.day(item.day, today), format.time(item.time))}
          status={{ text: offset ? offsetName(locale, offset) : t('reminders.snoozed'), color: 'brand' }}
          onPress={() =>
            navigation.navigate('BillDetail', { billId: bill.id, dueDate: item.reminder.dueDate })
          }
        />
      </CardSlice>
    );
  }

  return (
    <Screen title={t('reminders.title')} onBack={navigation.goBack}>
      <Loaded query={query}>
        {({ bills, pending }) => (
          <List
            testID="reminders-list"
            items={reminderItems(
              pending,
              byName(bills, format.compareNames),
              timeZone,
              isAllowed ? problem : 'off',
            )}
            renderItem={renderItem}
            header={<Header />}
            empty={
              <EmptyState
                icon="notifications-none"
                title={t('reminders.emptyTitle')}
                text={t('dashboard.emptyText')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs } });
