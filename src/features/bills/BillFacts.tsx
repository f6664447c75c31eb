import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Card } from '@/components/Card';
import { CategoryTile } from '@/components/CategoryTile';
import { Pill } from '@/components/Pill';
import { Fact } from '@/components/Section';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { Bill } from '@/domain/bill';
import { isPaused, currentPeriod } from '@/domain/timeline';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName, repeatName } from '@/i18n/phrases';

export function BillFacts({ bill }: { bill: Bill }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const period = currentPeriod(bill);
  return (
    <Card>
      <View style={layout.row}>
        <CategoryTile categoryId={bill.categoryId} />
        <View style={layout.fill}>
          <Text role="heading" variant="section" testID="bill-title">
            {format.userText(bill.name)}
          </Text>
          <Text variant="caption" color="secondary">
            {categoryName(locale, bill.categoryId)}
          </Text>
        </View>
      </View>
      <View style={layout.spread}>
        <Amount money={period} variant="figure" />
        {isPaused(bill) && (
          <View>
            <Pill text={t('bill.paused')} tone="due" />
          </View>
        )}
      </View>
      <Fact name={t('field.nextDueDate')}>
        <Text variant="strong" testID="next-due-date">
          {bill.nextDueDate === null ? '—' : format.dayWithYear(bill.nextDueDate)}
        </Text>
      </Fact>
      <Fact name={t('field.repeat')}>
        <Text variant="strong">{repeatName(locale, period)}</Text>
      </Fact>
      {bill.notes !== '' && (
        <View>
          <Text color="secondary">{t('field.notes')}</Text>
          <Text selectable>{bill.notes.split('\n').map(format.userText).join('\n')}</Text>
        </View>
      )}
    </Card>
  );
}
