import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { commit, reportUnreadable } from '@/components/commit';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet, currentSheet, openSheet } from '@/components/overlay/sheets';
import { showToast } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import type { Day } from '@/domain/calendar/day';
import type { Mending } from '@/domain/ledger/clock';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { acceptToday, readMendings, useLaterDaySeen } from '@/state/clock';
import { currentLocale } from '@/state/locale';

function mendingLines({ t }: Locale, { removedCount, redatedCount, events }: Mending): string[] {
  return [
    ...(removedCount > 0 ? [t('clock.removed', { number: removedCount })] : []),
    ...(redatedCount > 0 ? [t('clock.redated', { number: redatedCount })] : []),
    ...events.map((event) => t(`clock.event.${event}`)),
  ];
}

async function mend(mendings: Mending[]): Promise<void> {
  const done = await commit(() => acceptToday(mendings));
  if (!done) return;
  closeSheet();
  showToast(currentLocale().t('clock.done'), { onUndo: () => void commit(done.result) });
}

/** Asks which day is right. If it is the phone's, the sheet lists what will be mended before anything is. */
function ClockSheet({ seen }: { seen: Day }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const date = format.dayWithYear(useToday());
  const [mendings, setMendings] = useState<Mending[] | null>(null);

  async function confirmToday(): Promise<void> {
    const found = await readMendings().catch(reportUnreadable);
    if (found?.length === 0) await mend(found);
    else setMendings(found);
  }

  if (!mendings)
    return (
      <Sheet title={t('clock.title', { date })}>
        <Text color="secondary">{t('clock.text', { date: format.dayWithYear(seen) })}</Text>
        <Button title={t('clock.isWrong')} kind="outlined" onPress={closeSheet} testID="clock-wrong" />
        <Button
          title={t('clock.isRight', { date })}
          kind="outlined"
          onPress={confirmToday}
          testID="clock-right"
        />
      </Sheet>
    );
  return (
    <Sheet title={t('clock.mendTitle')}>
      {mendings.map((mending) => (
        <View key={mending.billId} accessible testID="clock-mending">
          <Text variant="strong">{format.userText(mending.name)}</Text>
          <Text variant="caption" color="secondary">
            {mendingLines(locale, mending).join('\n')}
          </Text>
        </View>
      ))}
      <Button title={t('clock.mend')} onPress={() => mend(mendings)} testID="clock-mend" />
    </Sheet>
  );
}

/** While the phone's date is before a day that the app has seen: it asks at once, and says that nothing can be changed. */
export function ClockQuestion(): ReactElement | null {
  const { t } = useLocale();
  const seen = useLaterDaySeen();
  useEffect(() => {
    if (seen === null) return;
    openSheet(<ClockSheet seen={seen} />);
    // Once the date is right again there is nothing to ask.
    return () => void (currentSheet.getState()?.content.type === ClockSheet && closeSheet());
  }, [seen]);
  if (seen === null) return null;
  return (
    <Notice
      icon="schedule"
      tone="danger"
      title={t('clock.bannerTitle')}
      text={t('clock.bannerText')}
      testID="clock-banner"
    >
      <Button
        title={t('clock.check')}
        kind="link"
        onPress={() => openSheet(<ClockSheet seen={seen} />)}
        testID="clock-check"
      />
    </Notice>
  );
}
