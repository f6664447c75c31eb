import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/list/List';
import { Loaded } from '@/components/Loaded';
import { openSheet } from '@/components/overlay/sheets';
import { PeriodStepper } from '@/components/PeriodStepper';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { shareOrCopy } from '@/components/shareOrCopy';
import { layout } from '@/design/layout';
import { yearOf } from '@/domain/history/history';
import { reviewYear, yearToReview, type StoredYear } from '@/domain/history/yearReview';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';
import { useToday } from '@/platform/clock';
import { useBills } from '@/state/bills';
import { useStoredYear } from '@/state/historyReads';
import { useSetting } from '@/state/settings';
import { CategorySheet } from '../filterSheets';
import { useHistoryLinks } from '../useHistoryLinks';
import { yearItems } from './yearItems';
import { YearRow } from './YearRow';
import { YearTotals } from './YearTotals';
import { yearAsText } from './yearWords';

export function YearReviewScreen({ navigation }: ScreenProps<'YearReview'>): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { showHome } = useHistoryLinks();
  const today = useToday();
  const bills = useBills();
  const currency = useSetting('currency');
  const [year, setYear] = useState(() => yearToReview(bills, today));
  // So that a landlord can be sent the rent without everything else.
  const [categoryId, setCategoryId] = useState<number>();
  const query = useStoredYear(year, today, categoryId);
  const category = categoryId === undefined ? undefined : categoryName(locale, categoryId);

  function renderReview(stored: StoredYear): ReactElement {
    const review = reviewYear(stored, bills, currency, today);
    const isPaid = review.totals.some(({ paid }) => paid.amount > 0);
    const share = (): Promise<void> =>
      shareOrCopy(yearAsText(locale, review, today), {
        copied: t('year.copiedInstead'),
        failed: t('year.copyFailed'),
      });
    const header = (
      <Card>
        <PeriodStepper
          title={locale.format.year(stored.year)}
          unit="year"
          previous={{ label: t('year.previous'), disabled: year <= (stored.firstYear ?? year) }}
          next={{ label: t('year.next'), disabled: year >= yearOf(today) }}
          onStep={(step) => setYear(year + step)}
          testID="review-year"
        />
        {isPaid && <YearTotals review={review} />}
        {stored.firstYear !== null && (
          <View style={layout.spread}>
            <Chip
              title={category ?? t('field.category')}
              label={t('common.nameAndValue', {
                name: t('field.category'),
                value: category ?? t('filter.all'),
              })}
              isActive={category !== undefined}
              endIcon="arrow-drop-down"
              onPress={() => openSheet(<CategorySheet chosen={categoryId} onChoose={setCategoryId} />)}
              testID="year-category"
            />
            {isPaid && (
              <Button
                title={t('common.share')}
                icon="share"
                onPress={() => void share()}
                testID="year-share"
              />
            )}
          </View>
        )}
      </Card>
    );
    return (
      <List
        testID="year-list"
        items={isPaid ? yearItems(review) : []}
        renderItem={(item) => (
          <YearRow item={item} year={stored.year} isCompared={review.comparison !== null} />
        )}
        header={header}
        empty={
          <EmptyState icon="event-note" title={t('year.empty')}>
            {category ? (
              <Button title={t('filter.clear')} onPress={() => setCategoryId(undefined)} />
            ) : (
              <Button title={t('common.seeBills')} onPress={showHome} />
            )}
          </EmptyState>
        }
      />
    );
  }

  return (
    <Screen title={t('year.title')} onBack={navigation.goBack}>
      <Loaded query={query}>{renderReview}</Loaded>
    </Screen>
  );
}
