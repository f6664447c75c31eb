import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { changeSetting, commitWithUndo } from '@/components/commit';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { SPACE } from '@/design/tokens';
import type { Bill, ReminderOffset } from '@/domain/bills/bill';
import { addReminder, earlierOffset } from '@/domain/reminders/earlierReminder';
import { useLocale } from '@/i18n/LocaleProvider';
import { offsetName } from '@/i18n/phrases';
import { changeBill } from '@/state/bills';
import { useSetting } from '@/state/settings';

/** One tap for an earlier reminder. A bill that has the earliest already can only be helped by later ones. */
export function EarlierReminder({ bill }: { bill: Bill }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const remindsUntilPaid = useSetting('untilPaid');
  const offset = earlierOffset(bill);

  const remindEarlier = (offset: ReminderOffset): Promise<boolean> =>
    commitWithUndo(
      () => changeBill(bill.id, addReminder(offset)),
      () => t('onTime.reminderAdded', { name: bill.name, when: offsetName(locale, offset) }),
    );

  async function keepReminding(): Promise<void> {
    if (await changeSetting('untilPaid', true))
      showToast(t('onTime.keepsReminding'), { onUndo: () => void changeSetting('untilPaid', false) });
  }

  return (
    <View style={styles.remedy}>
      {offset === undefined ? (
        <Text variant="caption" color="secondary">
          {t('onTime.hasEarliest')}
        </Text>
      ) : (
        <Button
          title={t('onTime.remindEarlier')}
          label={t('common.nameAndValue', { name: t('onTime.remindEarlier'), value: bill.name })}
          kind="outlined"
          icon="notifications-active"
          onPress={() => void remindEarlier(offset)}
          testID="remind-earlier"
        />
      )}
      {offset === undefined && !remindsUntilPaid && (
        <Button
          title={t('onTime.keepReminding')}
          kind="outlined"
          icon="notifications-active"
          onPress={() => void keepReminding()}
          testID="remind-until-paid"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remedy: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
});
