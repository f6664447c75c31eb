import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { LiveText } from '@/components/LiveText';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { lacksOnlyTax, scaleAmounts } from '@/domain/splits/split';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import type { SplitReading } from './readSplitForm';
import { useReading } from './RunningReading';
import { amountText, type SplitFormHandle } from './splitForm';

function describeRest({ t, format }: Locale, { split, rest }: SplitReading): string | null {
  if (split.method === 'equal') return null;
  const value =
    split.method === 'percent'
      ? format.basisPoints(Math.abs(rest))
      : format.money({ amount: Math.abs(rest), currency: split.currency });
  return rest < 0 ? t('split.over', { value }) : t('split.remaining', { value });
}

function describeObstacle({ t, format }: Locale, { split, obstacle }: SplitReading): string | null {
  if (obstacle === 'badField') return t('split.fixFields');
  if (obstacle === 'groupNames') return t('split.groupNames');
  if (obstacle === 'percentSum') return t('split.mustAddUp', { value: format.percent(100) });
  if (obstacle !== 'customSum') return obstacle && t('split.enterTotal');
  const value = format.money({ amount: split.subtotal + split.tax, currency: split.currency });
  return split.tax > 0 ? t('split.mustAddUpWithTax', { value }) : t('split.mustAddUp', { value });
}

/** Calculate, under what still stands in its way. */
export function SplitFooter({
  form,
  onCalculate,
}: {
  form: SplitFormHandle;
  onCalculate: () => void;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const reading = useReading();
  const { split } = reading;
  const rest = describeRest(locale, reading);
  const obstacle = describeObstacle(locale, reading);
  const canSpreadTax = reading.obstacle === 'customSum' && lacksOnlyTax(split);

  function spreadTax(): void {
    for (const [index, amount] of scaleAmounts(split, split.subtotal + split.tax).entries())
      form.setValue(`people.${index}.amount`, amountText(locale, amount, split.currency));
  }

  return (
    <View style={layout.tightStack}>
      <View style={layout.spread}>
        {rest && (
          <LiveText
            variant="captionStrong"
            color={obstacle ? 'due' : 'brand'}
            testID="split-remaining"
            style={layout.shrink}
          >
            {rest}
          </LiveText>
        )}
        {obstacle && (
          <LiveText variant="caption" color="secondary" testID="split-obstacle" style={layout.shrink}>
            {obstacle}
          </LiveText>
        )}
      </View>
      {canSpreadTax && (
        <Button
          title={t('split.spreadTax')}
          kind="outlined"
          onPress={spreadTax}
          testID="split-spread-tax"
          style={styles.spreadTax}
        />
      )}
      <Button
        title={t('split.calculate')}
        onPress={onCalculate}
        disabled={obstacle !== null}
        testID="split-calculate"
      />
    </View>
  );
}

const styles = StyleSheet.create({ spreadTax: { marginBottom: SPACE.xxs } });
