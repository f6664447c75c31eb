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
import { coverageStore, permissionStore, useSomeBillWantsReminders } from '@/state/reminders/stores';
import { saveSettings, settingsStore } from '@/state/settings';

/** What each offer stores when it is answered, and what more when it is accepted. */
const OFFERS = {
  keepReminding: {
    words: 'offer',
    answered: { answeredReminderOffer: true },
    accepted: { untilPaid: true, furtherAhead: true },
    ids: { card: 'reminder-offer', accept: 'keep-reminding', decline: 'decline-reminding' },
  },
  summary: {
    words: 'summaryOffer',
    answered: { answeredSummaryOffer: true },
    accepted: { dailySummary: true },
    ids: { card: 'summary-offer', accept: 'accept-summary', decline: 'decline-summary' },
  },
} as const;

function openOffer(settings: Settings, isCrowded: boolean): keyof typeof OFFERS | null {
  const { answeredReminderOffer, answeredSummaryOffer, untilPaid, furtherAhead, dailySummary } = settings;
  if (!answeredReminderOffer && !(untilPaid && furtherAhead)) return 'keepReminding';
  return isCrowded && !answeredSummaryOffer && !dailySummary ? 'summary' : null;
}

const save = (settings: Partial<Settings>): void => void commit(() => saveSettings(settings));

/** One offer at a time, once a bill has reminders and they are allowed. Either answer removes an offer for good. */
export function ReminderOffer(): ReactElement | null {
  const { t } = useLocale();
  const isWanted = useSomeBillWantsReminders();
  const isCrowded = useStore(coverageStore, (coverage) => coverage?.isCrowded ?? false);
  const name = useStore(settingsStore, (settings) => openOffer(settings, isCrowded));
  const isAllowed = useStore(permissionStore, (permission) => permission === 'granted');
  if (!name || !isWanted || !isAllowed) return null;
  const { words, answered, accepted, ids } = OFFERS[name];
  return (
    <Card testID={ids.card} style={styles.card}>
      <Text variant="strong">{t(`reminders.${words}Title`)}</Text>
      <Text variant="caption" color="secondary">
        {t(`reminders.${words}Text`)}
      </Text>
      <View style={[layout.wrap, styles.answers]}>
        <Button
          title={t('reminders.offerDecline')}
          kind="link"
          onPress={() => save(answered)}
          testID={ids.decline}
        />
        <Button
          title={t(`reminders.${words}Accept`)}
          kind="link"
          icon="notifications-active"
          onPress={() => save({ ...accepted, ...answered })}
          testID={ids.accept}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xxs, paddingTop: SPACE.sm, paddingBottom: 0 },
  answers: { justifyContent: 'flex-end', columnGap: SPACE.lg, rowGap: 0 },
});
