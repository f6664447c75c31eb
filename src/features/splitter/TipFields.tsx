import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { FormText } from '@/components/form/FormText';
import { useLocale } from '@/i18n/LocaleProvider';
import { TIP_CHOICES, type SplitControl } from './splitForm';

const TIP_BASES = ['beforeTax', 'afterTax'] as const;

export function TipFields({ control }: { control: SplitControl }): ReactElement {
  const { t, format } = useLocale();
  const tip = useController({ control, name: 'tip' }).field;
  const onPreTax = useController({ control, name: 'tipOnPreTax' }).field;
  return (
    <Field label={t('split.tip')}>
      <ChoiceChips
        label={t('split.tip')}
        values={TIP_CHOICES}
        chosen={tip.value}
        titleOf={(choice) => (choice === 'custom' ? t('common.custom') : format.percent(choice))}
        onPress={tip.onChange}
        testID="tip"
      />
      {tip.value === 'custom' && (
        <FormText
          control={control}
          name="customTip"
          label={t('split.customTip')}
          inputMode="decimal"
          testID="split-custom-tip"
        />
      )}
      {tip.value !== 0 && (
        <ChoiceChips
          label={t('split.tip')}
          values={TIP_BASES}
          chosen={onPreTax.value ? 'beforeTax' : 'afterTax'}
          titleOf={(base) => t(`split.${base}`)}
          onPress={(base) => onPreTax.onChange(base === 'beforeTax')}
          testID="tip"
        />
      )}
    </Field>
  );
}
