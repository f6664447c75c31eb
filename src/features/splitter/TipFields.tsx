import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { useLocale } from '@/i18n/LocaleProvider';
import { DraftText } from './DraftFields';
import { TIP_CHOICES, type SplitForm } from './splitForm';

const TIP_BASES = ['beforeTax', 'afterTax'] as const;

export function TipFields({
  control,
  setValue,
}: Pick<UseFormReturn<SplitForm>, 'control' | 'setValue'>): ReactElement {
  const { t, format } = useLocale();
  const [tip, isOnPreTax] = useWatch({ control, name: ['tip', 'tipOnPreTax'], exact: true });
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
        <DraftText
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
          chosen={isOnPreTax ? 'beforeTax' : 'afterTax'}
          titleOf={(base) => t(`split.${base}`)}
          onPress={(base) => setValue('tipOnPreTax', base === 'beforeTax')}
          testID="tip"
        />
      )}
    </Field>
  );
}
