import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Totals } from '@/components/Amount';
import { Button } from '@/components/Button';
import { SectionHeading } from '@/components/Section';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { useAgenda, usePaidTotals } from '@/state/agenda';
import type { Section } from './dashboardItems';

export const DashboardHeading = memo(function DashboardHeading({
  section,
}: {
  section: Section;
}): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  const agenda = useAgenda();
  const paid = usePaidTotals();
  const totals = section === 'paid' ? paid : agenda[section].totals;
  if (section !== 'overdue') {
    return (
      <SectionHeading title={t(`dashboard.${section}`)} testID={`heading-${section}`}>
        {totals.length > 0 && <Totals totals={totals} />}
      </SectionHeading>
    );
  }
  return (
    <View style={[layout.spread, styles.overdue]} testID="heading-overdue">
      <Text role="heading" variant="section" color="danger" style={layout.shrink}>
        {t('dashboard.overdue')}
      </Text>
      {agenda.overdue.count > 1 && (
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
});

const styles = StyleSheet.create({
  overdue: { minHeight: 56, paddingTop: SPACE.xs, paddingBottom: SPACE.xxs },
  totals: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' },
});
