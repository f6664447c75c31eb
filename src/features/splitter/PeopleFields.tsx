import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FormText } from '@/components/form/FormText';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { MAX_PEOPLE, MIN_PEOPLE, type SplitMethod } from '@/domain/split';
import { NEW_PERSON, type SplitForm, type SplitReading } from './splitForm';

interface PeopleFieldsProps {
  control: Control<SplitForm>;
  method: SplitMethod;
  errors: SplitReading['errors'];
}

export function PeopleFields({ control, method, errors }: PeopleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useTheme();
  const { fields, append, remove } = useFieldArray({ control, name: 'people' });
  const part = method === 'percent' ? 'percent' : 'amount';
  const partLabel = method === 'percent' ? t('split.method.percent') : t('field.amount');

  return (
    <View style={layout.stack}>
      {fields.map(({ id }, index) => {
        const name = t('split.person', { number: index + 1 });
        return (
          <View key={id} style={styles.person}>
            <View style={[layout.fill, layout.wrap]}>
              <FormText
                control={control}
                name={`people.${index}.name`}
                label={name}
                placeholder={t('split.personName')}
                error={errors[`people.${index}.name`]}
                autoCapitalize="words"
                testID="split-person-name"
                style={isCramped ? styles.ownLine : styles.name}
              />
              {method !== 'equal' && (
                <FormText
                  key={part}
                  control={control}
                  name={`people.${index}.${part}`}
                  label={partLabel}
                  aria-label={t('common.nameAndValue', { name, value: partLabel })}
                  error={errors[`people.${index}.${part}`]}
                  inputMode="decimal"
                  testID={`split-person-${part}`}
                  style={isCramped ? styles.ownLine : styles.part}
                />
              )}
            </View>
            {fields.length > MIN_PEOPLE && (
              <IconButton
                icon="remove-circle-outline"
                label={t('split.removePerson', { name })}
                onPress={() => remove(index)}
                testID="split-remove-person"
              />
            )}
          </View>
        );
      })}
      <Button
        title={t('split.addPerson')}
        kind="outlined"
        icon="person-add-alt"
        onPress={() => append(NEW_PERSON, { shouldFocus: false })}
        disabled={fields.length >= MAX_PEOPLE}
        testID="split-add-person"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.xxs },
  name: { flexGrow: 3, flexBasis: 110 },
  part: { flexGrow: 1, flexBasis: 110 },
  ownLine: { width: '100%' },
});
