import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { commit } from '@/components/commit';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import type { Settings } from '@/domain/settings/settings';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSomeBillWantsReminders } from '@/state/reminders/stores';
import { saveSettings, settingsStore } from '@/state/settings';

const isOpen = ({ answeredReminderOffer, untilPaid, furtherAhead }: Settings): boolean =>
  !answeredReminderOffer && !(untilPaid && furtherAhead);

const answer = (switches: Partial<Settings>): void =>
  void commit(() => saveSettings({ ...switches, answeredReminderOffer: true }));

/** Offers both switches, once there is a bill with reminders. Either answer removes it for good. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useLocale();
  const isWanted = useSomeBillWantsReminders();
  if (!useStore(settingsStore, isOpen) || !isWanted) return null;
  return (
    <Card testID="reminder-offer" style={styles.card}>
      <Text variant="strong">{t('reminders.offerTitle')}</Text>
      <Text variant="caption" color="secondary">
        {t('reminders.offerText')}
      </Text>
      <View style={[layout.wrap, styles.answers]}>
        <Button
          title={t('reminders.offerDecline')}
          kind="link"
          onPress={() => answer({})}
          testID="decline-reminding"
        />
        <Button
          title={t('reminders.offerAccept')}
          kind="link"
          icon="notifications-active"
          onPress={() => answer({ untilPaid: true, furtherAhead: true })}
          testID="keep-reminding"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xxs, paddingTop: SPACE.sm, paddingBottom: 0 },
  answers: { justifyContent: 'flex-end', columnGap: SPACE.lg, rowGap: 0 },
});
