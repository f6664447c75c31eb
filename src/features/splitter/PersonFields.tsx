import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE, TOUCH_TARGET } from '@/design/tokens';
import { useLocale } from '@/i18n/LocaleProvider';
import { currentReading, setTyped, useReading } from './draft';
import { DraftAmount, DraftText, type DraftFieldProps } from './DraftFields';
import { amountText } from './splitForm';
import { personName, placeholderName } from './splitText';

/** What the person would pay, with tax and tip. */
function Figure({ index }: { index: number }): ReactElement {
  const { t, format } = useLocale();
  const value = useReading(({ split, totals }) =>
    split.subtotal > 0 ? format.money({ amount: totals[index] ?? 0, currency: split.currency }) : null,
  );
  return (
    <Text variant="captionStrong" color="brand" testID="split-person-figure" style={layout.shrink}>
      {value && t('split.pays', { value })}
    </Text>
  );
}

function AddRest({ index, name }: { index: number; name: string }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const hasRest = useReading(({ rest, errors }) => rest > 0 && Object.keys(errors).length === 0);

  function addRest(): void {
    const { split, rest } = currentReading();
    const { basisPoints, customAmount } = split.people[index] ?? {};
    if (split.method === 'percent')
      setTyped(`people.${index}.percent`, format.percentForField((basisPoints ?? 0) + rest));
    else setTyped(`people.${index}.amount`, amountText(locale, (customAmount ?? 0) + rest, split.currency));
  }

  return (
    <View style={styles.rest}>
      {hasRest && (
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

interface PersonFieldsProps {
  index: number;
  onFocusName: (index: number) => void;
  onRemove?: (index: number) => void;
}

export function PersonFields({ index, onFocusName, onRemove }: PersonFieldsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { isCramped } = useTheme();
  const method = useReading(({ split }) => split.method);
  const name = useReading(({ split }) => personName(locale, split, index));
  const part = (label: string): Omit<DraftFieldProps, 'name'> => ({
    label,
    'aria-label': t('common.nameAndValue', { name, value: label }),
  });

  return (
    <View style={styles.person}>
      <View style={[layout.fill, layout.tightStack]}>
        <View style={layout.wrap}>
          <DraftText
            name={`people.${index}.name`}
            label={placeholderName(locale, index)}
            placeholder={t('split.personName')}
            autoCapitalize="words"
            onFocus={() => onFocusName(index)}
            testID="split-person-name"
            style={isCramped ? styles.ownLine : styles.name}
          />
          {method === 'percent' && (
            <DraftText
              {...part(t('split.method.percent'))}
              name={`people.${index}.percent`}
              inputMode="decimal"
              testID="split-person-percent"
              style={isCramped ? styles.ownLine : styles.percent}
            />
          )}
          {method === 'custom' && (
            <DraftAmount
              {...part(t('field.amount'))}
              name={`people.${index}.amount`}
              offersSum
              testID="split-person-amount"
              style={isCramped ? styles.ownLine : styles.amount}
            />
          )}
        </View>
        <View style={layout.spread}>
          <Figure index={index} />
          {method !== 'equal' && <AddRest index={index} name={name} />}
        </View>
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
  name: { flexGrow: 3, flexBasis: 100 },
  percent: { flexGrow: 1, flexBasis: 110 },
  amount: { flexGrow: 2, flexBasis: 160 },
  ownLine: { width: '100%' },
  // Keeps its room, so that fields do not move under a finger as the rest comes and goes.
  rest: { minHeight: TOUCH_TARGET, maxWidth: '100%' },
  // Level with the field, under its label.
  remove: { paddingTop: SPACE.xl },
});
