import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE, TOUCH_TARGET } from '@/design/tokens';
import { upcomingWindow } from '@/domain/bills/schedule';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { useAgenda, usePaidTotals } from '@/state/agenda';
import type { Section } from './dashboardItems';

function OverdueHeading(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { count, totals } = useAgenda().overdue;
  return (
    <View style={[layout.spread, styles.overdue]} testID="heading-overdue">
      <Text role="heading" variant="section" color="danger" style={layout.shrink}>
        {t('dashboard.overdue')}
      </Text>
      {count > 1 && (
        <Button
          title={t('catchUp.open')}
          kind="link"
          onPress={() => navigation.navigate('CatchUp')}
          testID="catch-up-all"
        />
      )}
      <View style={styles.totals}>
        <Totals totals={totals} color="danger" />
      </View>
    </View>
  );
}

/** Its total names its last day, since that is how it differs from "Due this month". */
function UpcomingHeading(): ReactElement {
  const { t, format } = useLocale();
  const today = useToday();
  const { upcoming, soon } = useAgenda();
  const lastDay = upcomingWindow(today).to;
  return (
    <View style={styles.upcoming}>
      <View style={[layout.spread, styles.title]} testID="heading-upcoming">
        <Text role="heading" variant="section" style={layout.shrink}>
          {t('dashboard.upcoming')}
        </Text>
        {upcoming.count > 0 && lastDay && (
          <>
            <Text variant="caption" color="secondary" style={layout.shrink}>
              {t('dashboard.until', { date: format.day(lastDay, today) })}
            </Text>
            <View style={styles.totals}>
              <Totals totals={upcoming.totals} variant="label" color="secondary" />
            </View>
          </>
        )}
      </View>
      {upcoming.count > 0 && (
        <View accessible style={layout.spread} testID="due-soon">
          <Text variant="label" color="secondary" style={layout.shrink}>
            {t(soon.count > 0 ? 'dashboard.soon' : 'dashboard.nothingSoon')}
          </Text>
          <View style={styles.totals}>
            <Totals totals={soon.totals} />
          </View>
        </View>
      )}
    </View>
  );
}

function LaterHeading(): ReactElement {
  const { t } = useLocale();
  return (
    <Text role="heading" variant="label" color="secondary" style={styles.later} testID="heading-later">
      {t('dashboard.later')}
    </Text>
  );
}

function PaidHeading(): ReactElement {
  const { t } = useLocale();
  const totals = usePaidTotals();
  return (
    <SectionHeading title={t('dashboard.paid')} testID="heading-paid">
      {totals.length > 0 && <Totals totals={totals} />}
    </SectionHeading>
  );
}

const HEADINGS = {
  overdue: OverdueHeading,
  upcoming: UpcomingHeading,
  later: LaterHeading,
  paid: PaidHeading,
};

export const DashboardHeading = memo(function DashboardHeading({
  section,
}: {
  section: Section;
}): ReactElement {
  const Heading = HEADINGS[section];
  return <Heading />;
});

const styles = StyleSheet.create({
  overdue: { minHeight: TOUCH_TARGET, marginTop: SPACE.xxs, alignContent: 'center' },
  upcoming: { paddingTop: SPACE.md, paddingBottom: SPACE.xs, gap: SPACE.xxs },
  title: { alignItems: 'baseline' },
  later: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  totals: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' },
});
