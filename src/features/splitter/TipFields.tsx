import type { ReactElement } from 'react';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { Field } from '@/components/form/Field';
import { useLocale } from '@/i18n/LocaleProvider';
import { setTyped, useTyped } from './draft';
import { DraftText } from './DraftFields';
import { TIP_CHOICES } from './splitForm';

const TIP_BASES = ['beforeTax', 'afterTax'] as const;

export function TipFields(): ReactElement {
  const { t, format } = useLocale();
  const tip = useTyped('tip');
  const isOnPreTax = useTyped('tipOnPreTax');
  return (
    <Field label={t('split.tip')}>
      <ChoiceChips
        label={t('split.tip')}
        values={TIP_CHOICES}
        chosen={tip}
        titleOf={(choice) => (choice === 'custom' ? t('common.custom') : format.percent(choice))}
        onPress={(choice) => setTyped('tip', choice)}
        testID="tip"
      />
      {tip === 'custom' && (
        <DraftText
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
          onPress={(base) => setTyped('tipOnPreTax', base === 'beforeTax')}
          testID="tip"
        />
      )}
    </Field>
  );
}
