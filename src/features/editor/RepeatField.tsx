import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { chipRow, ChoiceChips } from '@/components/form/ChoiceChips';
import { Field, useBoxStyles } from '@/components/form/Field';
import { FormText } from '@/components/form/FormText';
import { layout } from '@/design/layout';
import { useTheme } from '@/design/theme';
import { REPEAT_UNITS } from '@/domain/bills/repeat';
import { parseWholeNumber } from '@/domain/text/digits';
import { useLocale } from '@/i18n/LocaleProvider';
import { repeatName } from '@/i18n/phrases';
import { fillIn, type EditorProps } from './billForm';
import { REPEAT_CHOICES } from './datesForm';

/** The custom repeats that are common enough for a tap of their own. */
const EVERYDAY_REPEATS = {
  fortnightly: { repeatUnit: 'week', repeatEvery: 2 },
  bimonthly: { repeatUnit: 'month', repeatEvery: 2 },
  quarterly: { repeatUnit: 'month', repeatEvery: 3 },
  halfYearly: { repeatUnit: 'month', repeatEvery: 6 },
} as const;

function EverydayRepeats({ form }: Pick<EditorProps, 'form'>): ReactElement {
  const locale = useLocale();
  const [every, unit] = useWatch({ control: form.control, name: ['customEvery', 'customUnit'] });
  return (
    <View role="radiogroup" aria-label={locale.t('field.repeat')} style={chipRow}>
      {Object.entries(EVERYDAY_REPEATS).map(([name, { repeatUnit, repeatEvery }]) => (
        <Chip
          key={name}
          role="radio"
          title={repeatName(locale, { repeatUnit, repeatEvery })}
          isActive={unit === repeatUnit && parseWholeNumber(every) === repeatEvery}
          onPress={() =>
            fillIn(form, { customUnit: repeatUnit, customEvery: locale.format.number(repeatEvery) })
          }
          testID={`repeat-${name}`}
        />
      ))}
    </View>
  );
}

export function RepeatField({ form }: Pick<EditorProps, 'form'>): ReactElement {
  const { control } = form;
  const { t } = useLocale();
  const { box } = useBoxStyles();
  const { colors, type } = useTheme();
  const [color, fontSize] = [colors.text, type.body.fontSize];
  const repeat = useController({ control, name: 'repeat' }).field;
  const unit = useController({ control, name: 'customUnit' }).field;
  return (
    <Field label={t('field.repeat')}>
      <ChoiceChips
        label={t('field.repeat')}
        values={REPEAT_CHOICES}
        chosen={repeat.value}
        titleOf={(choice) =>
          choice === 'once'
            ? t('schedule.once')
            : choice === 'custom'
              ? t('common.custom')
              : t(`repeat.once.${choice}`)
        }
        onPress={repeat.onChange}
        testID="repeat"
      />
      {repeat.value === 'custom' && <EverydayRepeats form={form} />}
      {repeat.value === 'custom' && (
        <View style={layout.wrap}>
          <FormText
            control={control}
            name="customEvery"
            label={t('field.interval')}
            inputMode="numeric"
            testID="repeat-every"
            style={layout.flexible}
          />
          <Field label={t('field.unit')} style={layout.flexible}>
            <View style={[box, styles.frame]}>
              <Picker
                accessibilityLabel={t('field.unit')}
                selectedValue={unit.value}
                onValueChange={(value) => unit.onChange(value)}
                mode="dropdown"
                dropdownIconColor={color}
                style={[styles.picker, { color, fontSize }]}
                itemStyle={[styles.wheel, { color, fontSize }]}
                testID="repeat-unit"
              >
                {REPEAT_UNITS.map((value) => (
                  <Picker.Item key={value} value={value} label={t(`repeat.unit.${value}`)} />
                ))}
              </Picker>
            </View>
          </Field>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: 0, paddingHorizontal: 4, justifyContent: 'center' },
  picker: Platform.OS === 'web' ? { minHeight: 46, borderWidth: 0, backgroundColor: 'inherit' } : {},
  wheel: { height: 120 },
});
