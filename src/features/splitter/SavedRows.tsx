import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { BillRow } from '@/components/list/BillRow';
import { SwipeRow } from '@/components/list/SwipeRow';
import { sumOf } from '@/domain/money/rounding';
import { owedByEach, type Debt } from '@/domain/splits/debts';
import { tipAndGrand, type Split } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { removeSplit, settleDebt } from './splitActions';
import { useSplitDraft } from './SplitDraft';
import { describeDebt, splitTitle, useSplitDate } from './splitText';

type Open = (split: Split) => void;

export function SplitRow({ split, onOpen }: { split: Split; onOpen: Open }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const dateOf = useSplitDate();
  const draft = useSplitDraft();
  const { currency } = split;
  const name = splitTitle(locale, split);
  const amount = sumOf(owedByEach(split));
  const status =
    amount > 0
      ? { text: t('split.valueOwed', { value: format.money({ amount, currency }) }), color: 'due' as const }
      : { text: t('split.settled'), color: 'brand' as const };
  const remove = (): Promise<void> => removeSplit(draft, split);

  return (
    <SwipeRow id={split.id} icon="delete" tone="danger" onSwipe={remove}>
      <BillRow
        name={name}
        money={{ amount: tipAndGrand(split).grand, currency }}
        caption={format.facts(dateOf(split), t('split.people', { count: split.people.length }))}
        status={split.paidBy === null ? undefined : status}
        onPress={() => onOpen(split)}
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

/** It opens the latest split of the debt. */
export function DebtRow({ debt, onOpen }: { debt: Debt; onOpen: Open }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { name, payer, source } = describeDebt(locale, debt, useSplitDate());
  const sentence = t('split.owes', { name, payer, value: format.money(debt) });
  const confirmation = t('common.nameAndValue', {
    name: t('split.paidBack'),
    value: format.facts(name, format.money(debt)),
  });
  return (
    <BillRow
      name={name}
      money={debt}
      caption={format.facts(t('split.owedTo', { name: payer }), source)}
      onPress={() => onOpen(debt.shares[0].split)}
      action={
        <IconButton
          icon="check-circle-outline"
          color="brand"
          label={t('common.nameAndValue', { name: t('split.markPaidBack'), value: sentence })}
          onPress={() => void settleDebt(debt, confirmation)}
          testID="settle-debt"
        />
      }
    />
  );
}
