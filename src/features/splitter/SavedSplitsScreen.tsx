import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CardSlice } from '@/components/list/CardSlice';
import { List } from '@/components/list/List';
import { placeOf, type Place } from '@/components/list/place';
import { SwipeArea } from '@/components/list/SwipeArea';
import { Loaded } from '@/components/Loaded';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { debtsOf, type Debt } from '@/domain/splits/debts';
import type { Split } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSplits } from '@/state/splits';
import { DebtRow, SplitRow } from './SavedRows';
import { shareMessage } from './splitActions';
import { debtsText, useSplitDate } from './splitText';

/** More would push the splits themselves out of sight. */
const DEBTS_AT_FIRST = 5;

type Item = { key: string } & (
  | { kind: 'owed' | 'showAll' | 'splits' }
  | { kind: 'debt'; debt: Debt; place: Place }
  | { kind: 'split'; split: Split; place: Place }
);

function itemsOf(splits: readonly Split[], debts: readonly Debt[], showsAll: boolean): Item[] {
  const rows = splits.map((split, index): Item => ({
    key: `split ${split.id}`,
    kind: 'split',
    split,
    place: placeOf(index, splits.length),
  }));
  if (debts.length === 0) return rows;
  const shown = showsAll ? debts : debts.slice(0, DEBTS_AT_FIRST);
  const single = (kind: 'owed' | 'showAll' | 'splits'): Item => ({ key: kind, kind });
  return [
    single('owed'),
    ...shown.map((debt, index): Item => ({
      key: debt.key,
      kind: 'debt',
      debt,
      place: placeOf(index, shown.length),
    })),
    ...(shown.length < debts.length ? [single('showAll')] : []),
    single('splits'),
    ...rows,
  ];
}

interface SavedListProps {
  splits: Split[];
  onOpen: (split: Split) => void;
  onNew: () => void;
}

function SavedList({ splits, onOpen, onNew }: SavedListProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const dateOf = useSplitDate();
  const [showsAll, setShowsAll] = useState(false);
  const debts = debtsOf(splits);

  function renderItem(item: Item): ReactElement {
    switch (item.kind) {
      case 'owed':
        return (
          <SectionHeading title={t('split.stillOwed')} isFirst>
            <Button
              title={t('common.share')}
              kind="link"
              icon="share"
              onPress={() => void shareMessage(debtsText(locale, debts, dateOf))}
              testID="share-owed"
            />
          </SectionHeading>
        );
      case 'debt':
        return (
          <CardSlice {...item.place} testID="owed-row">
            <DebtRow debt={item.debt} onOpen={onOpen} />
          </CardSlice>
        );
      case 'showAll':
        return (
          <Button
            title={t('split.showAllOwed')}
            kind="link"
            onPress={() => setShowsAll(true)}
            testID="show-all-owed"
          />
        );
      case 'splits':
        return <SectionHeading title={t('split.listTitle')} />;
      case 'split':
        return (
          <CardSlice {...item.place} testID="saved-split">
            <SplitRow split={item.split} onOpen={onOpen} />
          </CardSlice>
        );
    }
  }

  return (
    <List
      items={itemsOf(splits, debts, showsAll)}
      renderItem={renderItem}
      empty={
        <EmptyState icon="bookmarks" title={t('split.noneSaved')}>
          <Button title={t('split.new')} onPress={onNew} />
        </EmptyState>
      }
    />
  );
}

export function SavedSplitsScreen({ navigation }: ScreenProps<'SavedSplits'>): ReactElement {
  const { t } = useLocale();
  const query = useSplits();
  const open = (split: Split): void => navigation.navigate('SplitResult', { split, reopenedId: split.id });
  return (
    <Screen title={t('split.savedTitle')} onBack={navigation.goBack}>
      <SwipeArea>
        <Loaded query={query}>
          {(splits) => <SavedList splits={splits} onOpen={open} onNew={navigation.goBack} />}
        </Loaded>
      </SwipeArea>
    </Screen>
  );
}
