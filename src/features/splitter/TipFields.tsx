import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { FormText } from '@/components/form/FormText';
import { useLocale } from '@/i18n/LocaleProvider';
import { useReading } from './RunningReading';
import { TIP_CHOICES, type SplitFormHandle } from './splitForm';

const TIP_BASES = ['beforeTax', 'afterTax'] as const;

export function TipFields({ form: { control, setValue } }: { form: SplitFormHandle }): ReactElement {
  const { t, format } = useLocale();
  const { tip, split } = useReading();
  const { tipOnPreTax } = split;
  return (
    <Field label={t('split.tip')}>
      <ChoiceChips
        label={t('split.tip')}
        values={TIP_CHOICES}
        chosen={tip}
        titleOf={(choice) => (choice === 'custom' ? t('common.custom') : format.percent(choice))}
        onPress={(choice) => setValue('tip', choice)}
        testID="tip"
      />
      {tip === 'custom' && (
        <FormText
          control={control}
          name="customTip"
          label={t('split.customTip')}
          inputMode="decimal"
          testID="split-custom-tip"
        />
      )}
      {tip !== 0 && (
        <ChoiceChips
          label={t('split.tip')}
          values={TIP_BASES}
          chosen={tipOnPreTax ? 'beforeTax' : 'afterTax'}
          titleOf={(base) => t(`split.${base}`)}
          onPress={(base) => setValue('tipOnPreTax', base === 'beforeTax')}
          testID="tip"
        />
      )}
    </Field>
  );
}
