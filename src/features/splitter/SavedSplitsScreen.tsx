import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CardSlice } from '@/components/list/CardSlice';
import { List } from '@/components/list/List';
import { placeOf, type Place } from '@/components/list/place';
import { SwipeArea } from '@/components/list/SwipeArea';
import { Loaded } from '@/components/Loaded';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet, openSheet } from '@/components/overlay/sheets';
import type { ScreenProps } from '@/components/routes';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/Section';
import { findSplit } from '@/domain/splits/changes';
import { debtsOf, type Debt } from '@/domain/splits/debts';
import { nameKey } from '@/domain/splits/names';
import type { Repayment, SplitBook } from '@/domain/splits/repayment';
import type { Split } from '@/domain/splits/split';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSplitBook } from '@/state/splits';
import { DebtRow, RepaymentRow, SplitRow } from './SavedRows';
import { shareMessage } from './splitActions';
import { debtsText, useSplitDate } from './splitText';

/** More would push the splits themselves out of sight. */
const ROWS_AT_FIRST = { owed: 5, repaid: 3 };
type ShortList = keyof typeof ROWS_AT_FIRST;

type Row =
  | { kind: 'debt'; debt: Debt }
  | { kind: 'repayment'; repayment: Repayment }
  | { kind: 'split'; split: Split };

type Item = { key: string } & (
  | { kind: 'heading'; title: string; debtsToShare?: Debt[] }
  | { kind: 'showAll'; list: ShortList }
  | (Row & { place: Place })
);

function itemsOf({ t }: Locale, book: SplitBook, shownWhole: readonly string[]): Item[] {
  function section(heading: Item, rows: (Row & { key: string })[], list?: ShortList): Item[] {
    if (rows.length === 0) return [];
    const shown = !list || shownWhole.includes(list) ? rows : rows.slice(0, ROWS_AT_FIRST[list]);
    const more: Item[] =
      list && shown.length < rows.length ? [{ key: `all ${list}`, kind: 'showAll', list }] : [];
    return [
      heading,
      ...shown.map((row, index) => ({ ...row, place: placeOf(index, shown.length) })),
      ...more,
    ];
  }
  const debts = debtsOf(book);
  return [
    ...section(
      { key: 'owed', kind: 'heading', title: t('split.stillOwed'), debtsToShare: debts },
      debts.map((debt) => ({ key: debt.key, kind: 'debt', debt })),
      'owed',
    ),
    ...section(
      { key: 'repaid', kind: 'heading', title: t('split.paidBack') },
      book.repayments.map((repayment) => ({
        key: `repayment ${repayment.id}`,
        kind: 'repayment',
        repayment,
      })),
      'repaid',
    ),
    ...section(
      { key: 'splits', kind: 'heading', title: t('split.listTitle') },
      book.splits.map((split) => ({ key: `split ${split.id}`, kind: 'split', split })),
    ),
  ];
}

interface SavedListProps {
  book: SplitBook;
  onOpen: (split: Split) => void;
  onNew: () => void;
}

function SavedList({ book, onOpen, onNew }: SavedListProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const dateOf = useSplitDate();
  const [shownWhole, setShownWhole] = useState<ShortList[]>([]);
  const items = itemsOf(locale, book, shownWhole);

  /** The people of one group have no business with another's debts, so with several it asks whose to send. */
  function share(debts: Debt[]): void {
    const send = (group: string): void => {
      const chosen = debts.filter((debt) => nameKey(debt.group) === group);
      void shareMessage(debtsText(locale, book.splits, chosen, dateOf));
    };
    const groups = new Map(debts.map(({ group }) => [nameKey(group), group]));
    if (groups.size === 1) return send([...groups.keys()].join());
    openSheet(
      <Sheet title={t('split.shareWhich')}>
        {[...groups].map(([key, name]) => (
          <Button
            key={key}
            title={name ? locale.format.userText(name) : t('split.noGroup')}
            kind="outlined"
            onPress={() => {
              closeSheet();
              send(key);
            }}
            testID="share-group"
          />
        ))}
      </Sheet>,
    );
  }

  function renderItem(item: Item): ReactElement {
    switch (item.kind) {
      case 'heading': {
        const { title, debtsToShare } = item;
        return (
          <SectionHeading title={title} isFirst={item.key === items[0]?.key}>
            {debtsToShare && (
              <Button
                title={t('common.share')}
                kind="link"
                icon="share"
                onPress={() => share(debtsToShare)}
                testID="share-owed"
              />
            )}
          </SectionHeading>
        );
      }
      case 'showAll':
        return (
          <Button
            title={t('split.showAllOwed')}
            kind="link"
            onPress={() => setShownWhole([...shownWhole, item.list])}
            testID={`show-all-${item.list}`}
          />
        );
      case 'debt':
        return (
          <CardSlice {...item.place} testID="owed-row">
            <DebtRow debt={item.debt} />
          </CardSlice>
        );
      case 'repayment':
        return (
          <CardSlice {...item.place} testID="repayment-row">
            <RepaymentRow repayment={item.repayment} split={findSplit(book, item.repayment.splitId)} />
          </CardSlice>
        );
      case 'split':
        return (
          <CardSlice {...item.place} testID="saved-split">
            <SplitRow split={item.split} book={book} onOpen={onOpen} />
          </CardSlice>
        );
    }
  }

  return (
    <List
      items={items}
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
  const query = useSplitBook();
  const open = (reopened: Split): void => navigation.navigate('SplitResult', { reopened });
  return (
    <Screen title={t('split.savedTitle')} onBack={navigation.goBack}>
      <SwipeArea>
        <Loaded query={query}>
          {(book) => <SavedList book={book} onOpen={open} onNew={navigation.goBack} />}
        </Loaded>
      </SwipeArea>
    </Screen>
  );
}
