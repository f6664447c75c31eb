import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '@/components/Amount';
import { Chip } from '@/components/Chip';
import { commit } from '@/components/commit';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { CardSlice } from '@/components/list/CardSlice';
import { placeOf } from '@/components/list/place';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { withPaidBack } from '@/domain/splits/debts';
import { breakDown, type Split, type SplitInput } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { changeSplit } from '@/state/splits';
import { choosePayer } from './splitActions';
import { personName } from './splitText';

export function PayerChoice({ split }: { split: Split }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  return (
    <Field label={t('split.whoPaid')}>
      <ChoiceChips<number | 'none'>
        label={t('split.whoPaid')}
        values={[...split.people.keys(), 'none']}
        chosen={split.paidBy ?? 'none'}
        titleOf={(choice) =>
          choice === 'none' ? t('split.noPayer') : format.userText(personName(locale, split, choice))
        }
        onPress={(choice) => void choosePayer(split.id, choice === 'none' ? null : choice)}
        testID="split-payer"
      />
    </Field>
  );
}

function PaidBack({ split, position }: { split: Split; position: number }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Chip
      role="checkbox"
      title={t('split.paidBack')}
      label={t('common.nameAndValue', {
        name: personName(locale, split, position),
        value: t('split.paidBack'),
      })}
      isActive={split.people[position]?.hasPaidBack}
      onPress={() => void commit(() => changeSplit(split.id, (stored) => withPaidBack(stored, position)))}
      testID="split-paid-back"
    />
  );
}

/** Each person's total. Those of a saved split with a payer can be ticked off. */
export function SplitPeople({ split, saved }: { split: SplitInput; saved?: Split }): ReactElement {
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
            {saved && saved.paidBy !== null && (
              <View style={layout.wrap}>
                {position === saved.paidBy ? (
                  <Pill text={t('split.payer')} tone="brand" />
                ) : (
                  total > 0 && <PaidBack split={saved} position={position} />
                )}
              </View>
            )}
          </View>
        </CardSlice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  person: { padding: SPACE.sm, paddingHorizontal: SPACE.md, gap: SPACE.xxs },
});
