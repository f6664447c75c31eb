import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { AmountField } from '@/components/form/AmountField';
import { FormText } from '@/components/form/FormText';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE, TOUCH_TARGET } from '@/design/tokens';
import { apportion } from '@/domain/money/rounding';
import type { SplitInput } from '@/domain/splits/split';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { nameOrNumber } from '@/i18n/phrases';
import type { SplitReading } from './readSplitForm';
import { useReading } from './RunningReading';
import { amountText, type SplitFormHandle } from './splitForm';
import { personName } from './splitText';

interface PersonProps {
  form: SplitFormHandle;
  index: number;
}

/** Writes a person's percentage, in basis points, or their amount. */
function setPart(
  form: SplitFormHandle,
  locale: Locale,
  split: SplitInput,
  index: number,
  part: number,
): void {
  if (split.method === 'percent')
    form.setValue(`people.${index}.percent`, locale.format.percentForField(part));
  else form.setValue(`people.${index}.amount`, amountText(locale, part, split.currency));
}

const hasRest = ({ split, rest, obstacle }: SplitReading): boolean =>
  split.method !== 'equal' && rest > 0 && obstacle !== 'badField';

/** Fills the people whose field is empty. A typed zero is not empty. */
export function ShareRest({ form }: { form: SplitFormHandle }): ReactElement | null {
  const locale = useLocale();
  const reading = useReading();
  const { split, rest, blanks } = reading;
  if (!hasRest(reading) || blanks.length === 0) return null;

  function shareRest(): void {
    const parts = apportion(
      rest,
      blanks.map(() => 1),
    );
    for (const [turn, index] of blanks.entries()) setPart(form, locale, split, index, parts[turn] ?? 0);
  }

  return (
    <Button
      title={locale.t('split.shareRest')}
      kind="outlined"
      onPress={shareRest}
      testID="split-share-rest"
    />
  );
}

function AddRest({ form, index, name }: PersonProps & { name: string }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const reading = useReading();
  const { split, rest } = reading;
  const { basisPoints, customAmount } = split.people[index] ?? {};
  const addRest = (): void => setPart(form, locale, split, index, (basisPoints ?? customAmount ?? 0) + rest);

  return (
    <View style={styles.rest}>
      {hasRest(reading) && (
        <Button
          title={t('split.addRest')}
          label={t('common.nameAndValue', { name, value: t('split.addRest') })}
          kind="link"
          onPress={addRest}
          testID="split-add-rest"
        />
      )}
    </View>
  );
}

interface PersonFieldsProps extends PersonProps {
  onFocusName: (index: number) => void;
  onRemove?: (index: number) => void;
}

export function PersonFields({ form, index, onFocusName, onRemove }: PersonFieldsProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { isCramped } = useTheme();
  const { control } = form;
  const { split, totals } = useReading();
  const { method, currency } = split;
  const name = personName(locale, split, index);
  const part = (label: string): { label: string; 'aria-label': string } => ({
    label,
    'aria-label': t('common.nameAndValue', { name, value: label }),
  });

  // What the person would pay, with tax and tip.
  const figure = split.subtotal > 0 && (
    <Text variant="captionStrong" color="brand" testID="split-person-figure" style={layout.shrink}>
      {t('split.pays', { value: format.money({ amount: totals[index] ?? 0, currency }) })}
    </Text>
  );

  return (
    <View style={styles.person}>
      <View style={styles.fields}>
        <FormText
          control={control}
          name={`people.${index}.name`}
          label={nameOrNumber(locale, '', index)}
          placeholder={t('split.personName')}
          autoCapitalize="words"
          onFocus={() => onFocusName(index)}
          testID="split-person-name"
          style={isCramped ? styles.ownLine : styles.name}
        />
        {method === 'percent' && (
          <FormText
            control={control}
            {...part(t('split.method.percent'))}
            name={`people.${index}.percent`}
            inputMode="decimal"
            testID="split-person-percent"
            style={isCramped ? styles.ownLine : styles.percent}
          />
        )}
        {method === 'custom' && (
          <AmountField
            control={control}
            currency={currency}
            {...part(t('field.amount'))}
            name={`people.${index}.amount`}
            offersSum
            testID="split-person-amount"
            style={isCramped ? styles.ownLine : styles.amount}
          />
        )}
        {(figure || method !== 'equal') && (
          <View style={[layout.spread, styles.ownLine]}>
            {figure}
            {method !== 'equal' && <AddRest form={form} index={index} name={name} />}
          </View>
        )}
      </View>
      {onRemove && (
        <View style={styles.remove}>
          <IconButton
            icon="remove-circle-outline"
            label={t('split.removePerson', { name })}
            onPress={() => onRemove(index)}
            testID="split-remove-person"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xxs },
  fields: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xs,
    rowGap: SPACE.xxs,
  },
  name: { flexGrow: 3, flexBasis: 100 },
  percent: { flexGrow: 1, flexBasis: 110 },
  amount: { flexGrow: 2, flexBasis: 160 },
  ownLine: { width: '100%' },
  // Keeps its room, so that fields do not move under a finger as the rest comes and goes.
  rest: { minHeight: TOUCH_TARGET, maxWidth: '100%', marginStart: 'auto' },
  // Level with the field, under its label.
  remove: { paddingTop: SPACE.xl },
});
