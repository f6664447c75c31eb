import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import type { YearReview } from '@/domain/history/yearReview';
import { useLocale } from '@/i18n/LocaleProvider';
import { changeInCost, comparisonNote } from './yearWords';

export function YearTotals({ review }: { review: YearReview }): ReactElement {
  const locale = useLocale();
  const note = comparisonNote(locale, review);
  return (
    <View accessible style={layout.tightStack}>
      <Text variant="caption" color="secondary" centered>
        {locale.t('history.totalPaid')}
      </Text>
      {review.totals.map((total) => (
        <View key={total.paid.currency} testID="year-total">
          <Amount money={total.paid} variant={review.totals.length > 1 ? 'total' : 'figure'} centered />
          {note && (
            <Text
              variant="label"
              color={total.paidCompared.amount > total.paidBefore.amount ? 'due' : 'brand'}
              centered
            >
              {changeInCost(locale, total)}
            </Text>
          )}
        </View>
      ))}
      {note && (
        <Text variant="caption" color="secondary" centered testID="year-compared-with">
          {note}
        </Text>
      )}
    </View>
  );
}
