import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Chip } from '@/components/Chip';
import { CardSlice } from '@/components/list/CardSlice';
import { placeOf } from '@/components/list/place';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import type { Share } from '@/domain/splits/debts';
import { breakDown, type SplitInput } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { tick } from './debtActions';
import { personName } from './splitText';

/** A box to tick, beside whatever differs from simply owing, or having paid back, the whole share. */
function PaidBack({ share }: { share: Share }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { split, position, total, paidBack, stillOwed } = share;
  if (stillOwed === 0 && paidBack === 0) return <Pill text={t('split.nothingOwed')} tone="brand" />;
  const money = (amount: number): string => format.money({ amount, currency: split.currency });
  // Money that was netted, or paid back on no split, is not in `paidBack`.
  const addsUp = paidBack + stillOwed >= total;
  const note = locale.format.facts(
    paidBack > 0 && paidBack !== total && addsUp && t('split.valuePaidBack', { value: money(paidBack) }),
    stillOwed > 0 && stillOwed !== total && t('split.valueOwed', { value: money(stillOwed) }),
  );
  return (
    <>
      <Chip
        role="checkbox"
        title={t('split.paidBack')}
        label={t('common.nameAndValue', {
          name: personName(locale, split, position),
          value: t('split.paidBack'),
        })}
        isActive={stillOwed === 0}
        onPress={() => void tick(split.id, position)}
        testID="split-paid-back"
      />
      {note !== '' && (
        <Text variant="captionStrong" color={stillOwed > 0 ? 'due' : 'secondary'} style={layout.shrink}>
          {note}
        </Text>
      )}
    </>
  );
}

/** Each person's total. Those with one of a saved split's `shares` can be ticked off. */
export function SplitPeople({
  split,
  shares,
}: {
  split: SplitInput;
  shares: readonly Share[];
}): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { currency } = split;
  const { people } = breakDown(split);
  const detail = (name: string, amount: number): string =>
    t('common.nameAndValue', { name, value: format.money({ amount, currency }) });

  return (
    <View>
      {people.map(({ share, tip, total }, position) => (
        <CardSlice key={position} {...placeOf(position, people.length)} testID="split-person">
          <View style={styles.person}>
            <View accessible>
              <View style={layout.spread}>
                <Text variant="strong" style={layout.shrink}>
                  {format.userText(personName(locale, split, position))}
                </Text>
                <Amount money={{ amount: total, currency }} variant="emphasis" testID="split-person-total" />
              </View>
              {tip > 0 && (
                <Text variant="caption" color="secondary">
                  {format.facts(detail(t('split.share'), share), detail(t('split.tip'), tip))}
                </Text>
              )}
            </View>
            {position === split.paidBy && (
              <View style={layout.wrap}>
                <Pill text={t('split.payer')} tone="brand" />
              </View>
            )}
            {shares
              .filter((owed) => owed.position === position)
              .map((owed) => (
                <View key={position} style={layout.spread}>
                  <PaidBack share={owed} />
                </View>
              ))}
          </View>
        </CardSlice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  person: { padding: SPACE.sm, paddingHorizontal: SPACE.md, gap: SPACE.xxs },
});
