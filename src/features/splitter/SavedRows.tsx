import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { BillRow } from '@/components/list/BillRow';
import { SwipeRow } from '@/components/list/SwipeRow';
import { openSheet } from '@/components/overlay/sheets';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { stillOwedOf, type Debt } from '@/domain/splits/debts';
import type { Repayment, SplitBook } from '@/domain/splits/repayment';
import { tipAndGrand, type Split } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { useToday } from '@/platform/clock';
import { removeRepayment, repay } from './debtActions';
import { RepaySheet } from './RepaySheet';
import { removeSplit } from './splitActions';
import { useSplitDraft } from './SplitDraft';
import {
  debtSentence,
  debtSource,
  partyName,
  repaymentSentence,
  splitTitle,
  useSplitDate,
} from './splitText';

interface SplitRowProps {
  split: Split;
  book: SplitBook;
  onOpen: (split: Split) => void;
}

export function SplitRow({ split, book, onOpen }: SplitRowProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const dateOf = useSplitDate();
  const draft = useSplitDraft();
  const { currency } = split;
  const name = splitTitle(locale, split);
  const owed = stillOwedOf(book, split.id);
  const status =
    owed > 0
      ? {
          text: t('split.valueOwed', { value: format.money({ amount: owed, currency }) }),
          color: 'due' as const,
        }
      : { text: t('split.settled'), color: 'brand' as const };
  const remove = (): Promise<void> => removeSplit(draft, book, split);

  return (
    <SwipeRow id={split.id} icon="delete" tone="danger" onSwipe={remove}>
      <BillRow
        name={name}
        money={{ amount: tipAndGrand(split).grand, currency }}
        caption={format.facts(
          dateOf(split),
          split.group || t('split.people', { count: split.people.length }),
        )}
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

/** The row asks how much was paid back. Its empty box records all of it. */
export function DebtRow({ debt }: { debt: Debt }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const source = debtSource(locale, debt, useSplitDate());
  return (
    <BillRow
      name={partyName(locale, debt.from)}
      money={debt}
      caption={locale.format.facts(t('split.owedTo', { name: partyName(locale, debt.to) }), source)}
      onPress={() => openSheet(<RepaySheet debt={debt} />)}
      action={
        <IconButton
          icon="check-box-outline-blank"
          label={t('common.nameAndValue', {
            name: t('split.markPaidBack'),
            value: debtSentence(locale, debt),
          })}
          onPress={() => repay(debt, debt.amount, today)}
          testID="settle-debt"
        />
      }
    />
  );
}

/** `split` is the one that it was recorded on. */
export function RepaymentRow({ repayment, split }: { repayment: Repayment; split?: Split }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const { isCramped } = useTheme();
  const { id, paidOn, group } = repayment;
  const sentence = repaymentSentence(locale, repayment);
  const caption = locale.format.facts(
    paidOn && format.day(paidOn, today),
    split && splitTitle(locale, split),
    group,
  );
  return (
    <View style={isCramped ? styles.stacked : styles.repayment}>
      <View accessible style={[isCramped ? styles.fullWidth : layout.fill, styles.words]}>
        <Text>{sentence}</Text>
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      </View>
      <IconButton
        icon="delete-outline"
        label={t('split.deleteLabel', { name: sentence })}
        onPress={() => removeRepayment(id)}
        testID="delete-repayment"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  repayment: { flexDirection: 'row', alignItems: 'flex-start' },
  stacked: { alignItems: 'flex-end' },
  fullWidth: { alignSelf: 'stretch' },
  words: { padding: SPACE.sm, paddingEnd: 0 },
});
