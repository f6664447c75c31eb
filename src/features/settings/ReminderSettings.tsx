import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { changeSetting } from '@/components/commit';
import { Field } from '@/components/form/Field';
import { MomentField } from '@/components/form/MomentField';
import { Later } from '@/components/Later';
import { Divider } from '@/components/list/CardSlice';
import { SettingRow } from '@/components/list/SettingRow';
import { SwitchRow } from '@/components/list/SwitchRow';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet, openSheet } from '@/components/overlay/sheets';
import { SPACE } from '@/design/tokens';
import { isWallTime } from '@/domain/calendar/zone';
import { useLocale } from '@/i18n/LocaleProvider';
import { permissionStore } from '@/state/reminders/stores';
import { useSetting } from '@/state/settings';
import { OffsetChips } from '../reminders/OffsetChips';
import { managePermission } from '../reminders/permission';
import { ExactAlarmRow, ReminderSwitches } from '../reminders/ReminderControls';

/** Saved by its button: a wheel that passes an earlier hour must not set off today's reminders. */
function ReminderTimeSheet(): ReactElement {
  const { t } = useLocale();
  const [time, setTime] = useState(useSetting('reminderTime'));
  const isValid = isWallTime(time);
  const save = async (): Promise<unknown> => (await changeSetting('reminderTime', time)) && closeSheet();
  return (
    <Sheet title={t('settings.reminderTime')}>
      <MomentField
        mode="time"
        label={t('settings.remindAt')}
        value={time}
        onChange={setTime}
        error={isValid ? undefined : t('problem.badTime')}
        testID="reminder-time"
      />
      <Button
        title={t('common.save')}
        onPress={() => void save()}
        disabled={!isValid}
        testID="reminder-time-save"
      />
    </Sheet>
  );
}

export function ReminderSettings(): ReactElement {
  const { t, format } = useLocale();
  const isAllowed = useStore(permissionStore) === 'granted';
  return (
    <Card flush>
      <SettingRow
        icon={isAllowed ? 'notifications-active' : 'notifications-off'}
        title={t('settings.notifications')}
        caption={isAllowed ? t('settings.allowed') : t('settings.notAllowed')}
        onPress={() => void managePermission()}
        testID="notification-permission"
      />
      <ExactAlarmRow />
      <Divider />
      <SettingRow
        icon="schedule"
        title={t('settings.reminderTime')}
        caption={format.time(useSetting('reminderTime'))}
        onPress={() => openSheet(<ReminderTimeSheet />)}
        testID="open-reminder-time"
      />
      <Divider />
      <ReminderSwitches idPrefix="settings-" />
      <Divider />
      <SwitchRow
        icon="visibility-off"
        title={t('settings.hideAmounts')}
        value={useSetting('hideAmounts')}
        onChange={(value) => void changeSetting('hideAmounts', value)}
        testID="hide-amounts"
      />
      <Later>
        <Divider />
        <Field label={t('settings.defaultOffsets')} style={styles.offsets}>
          <OffsetChips
            label={t('settings.defaultOffsets')}
            offsets={useSetting('defaultOffsets')}
            onChange={(offsets) => void changeSetting('defaultOffsets', offsets)}
            testID="default-offset"
          />
        </Field>
      </Later>
    </Card>
  );
}

const styles = StyleSheet.create({ offsets: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm } });
