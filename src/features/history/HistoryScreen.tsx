import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/i18n/LocaleProvider';
import { todayStore } from '@/platform/clock';
import { filtersStore, linksFollowed } from '@/state/historyFilters';
import { usePaymentPages } from '@/state/historyPages';
import { prefetchYear } from '@/state/historyReads';
import { HistoryList } from './HistoryList';
import { ShareRecordButton } from './ShareRecordButton';

/** Apart from the screen, so that the top bar is drawn once however often the payments change. */
function FilteredPayments(): ReactElement {
  const query = usePaymentPages(useStore(filtersStore));
  const visit = useStore(linksFollowed);
  return (
    <Loaded query={query}>
      {(pages) => <HistoryList key={visit} pages={pages} onEndReached={query.readMore} />}
    </Loaded>
  );
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useLocale();
  return (
    <Screen
      title={t('tab.history')}
      actions={
        <>
          <IconButton
            icon="event-note"
            color="onBar"
            label={t('year.title')}
            onPressIn={() => prefetchYear(todayStore.getState())}
            onPress={() => navigation.navigate('YearReview')}
            testID="open-year-review"
          />
          <ShareRecordButton color="onBar" testID="share-history" />
        </>
      }
    >
      <FilteredPayments />
    </Screen>
  );
}
