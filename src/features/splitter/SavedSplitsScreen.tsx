import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { BillRow } from '@/components/list/BillRow';
import { CardSlice, placeOf } from '@/components/list/CardSlice';
import { List } from '@/components/list/List';
import { SwipeRow } from '@/components/list/SwipeRow';
import { Loaded } from '@/components/Loaded';
import { showToast } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { tipAndGrand, type Split } from '@/domain/split';
import { wallClockAt } from '@/domain/zone';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/components/routes';
import { timeZoneStore, useToday } from '@/platform/clock';
import { useStore } from 'zustand';
import { commit } from '@/components/commit';
import { deleteSplit, restoreSplit, useSplits } from '@/state/splits';
import { splitTitle } from './splitText';

function SavedSplit({ split, onOpen }: { split: Split; onOpen: () => void }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const name = splitTitle(locale, split);
  const date = format.day(wallClockAt(Date.parse(split.createdAt), useStore(timeZoneStore)).day, useToday());

  async function remove(): Promise<void> {
    if (await commit(() => deleteSplit(split.id))) {
      showToast(t('split.deleted'), { onUndo: () => void commit(() => restoreSplit(split)) });
    }
  }

  return (
    <SwipeRow icon="delete" tone="danger" onSwipe={remove}>
      <BillRow
        name={name}
        money={{ amount: tipAndGrand(split).grand, currency: split.currency }}
        caption={format.facts(date, t('split.people', { count: split.people.length }))}
        onPress={onOpen}
        action={
          <IconButton
            icon="delete-outline"
            label={t('split.deleteLabel', { name })}
            onPress={remove}
            testID="delete-split"
          />
        }
      />
    </SwipeRow>
  );
}

export function SavedSplitsScreen({ navigation }: ScreenProps<'SavedSplits'>): ReactElement {
  const { t } = useLocale();
  const query = useSplits();
  return (
    <Screen title={t('split.savedTitle')} onBack={navigation.goBack}>
      <Loaded query={query}>
        {(splits) => (
          <List
            items={splits.map((split, index) => ({
              key: split.id,
              kind: 'split',
              split,
              place: placeOf(index, splits.length),
            }))}
            renderItem={({ split, place }) => (
              <CardSlice {...place} testID="saved-split">
                <SavedSplit
                  split={split}
                  onOpen={() => navigation.navigate('SplitResult', { split, isReopened: true })}
                />
              </CardSlice>
            )}
            empty={
              <EmptyState icon="bookmarks" title={t('split.noneSaved')}>
                <Button title={t('split.new')} onPress={navigation.goBack} />
              </EmptyState>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
