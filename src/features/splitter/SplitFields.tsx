import { type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AmountField } from '@/components/form/AmountField';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { CurrencyField } from '@/components/form/CurrencyField';
import { Field } from '@/components/form/Field';
import { FormText } from '@/components/form/FormText';
import { Later } from '@/components/Later';
import { Body } from '@/components/Screen';
import { layout } from '@/design/layout';
import { SPLIT_METHODS } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSetting } from '@/state/settings';
import { PeopleFields } from './PeopleFields';
import { RunningReading, useReading } from './RunningReading';
import { SplitDetails } from './SplitDetails';
import { SplitFooter } from './SplitFooter';
import type { SplitControl, SplitFormHandle } from './splitForm';
import { SplitSums } from './SplitSums';
import { TipFields } from './TipFields';

function AmountFields({ control }: { control: SplitControl }): ReactElement {
  const { t } = useLocale();
  const defaultCurrency = useSetting('currency');
  const { value, onChange } = useController({ control, name: 'currency' }).field;
  const currency = value ?? defaultCurrency;
  return (
    <>
      <View style={layout.wrap}>
        <AmountField
          control={control}
          name="subtotal"
          currency={currency}
          label={t('split.billTotal')}
          offersSum
          testID="split-total"
          style={layout.flexible}
        />
        <CurrencyField value={currency} onChange={onChange} testID="split-currency" />
      </View>
      <AmountField
        control={control}
        name="tax"
        currency={currency}
        label={t('split.taxField')}
        testID="split-tax"
      />
    </>
  );
}

function Method({ control }: { control: SplitControl }): ReactElement {
  const { t } = useLocale();
  const { value, onChange } = useController({ control, name: 'method' }).field;
  return (
    <Field label={t('split.how')}>
      <ChoiceChips
        label={t('split.how')}
        values={SPLIT_METHODS}
        chosen={value}
        titleOf={(method) => t(`split.method.${method}`)}
        onPress={onChange}
        testID="method"
      />
    </Field>
  );
}

function RunningSums(): ReactElement | false {
  const { split } = useReading();
  return split.subtotal > 0 && <SplitSums split={split} />;
}

/** Watches no value itself, so that a keystroke renders only its field and the running figures. */
export function SplitFields({
  form,
  onCalculate,
}: {
  form: SplitFormHandle;
  onCalculate: () => void;
}): ReactElement {
  const { t } = useLocale();
  const { control } = form;
  return (
    <RunningReading form={form}>
      <Body footer={<SplitFooter form={form} onCalculate={onCalculate} />}>
        <View style={layout.looseStack}>
          <AmountFields control={control} />
          <TipFields control={control} />
          <Method control={control} />
          <PeopleFields form={form} />
          <Later>
            <FormText control={control} name="title" label={t('split.titleField')} testID="split-title" />
            <SplitDetails form={form} />
            <RunningSums />
          </Later>
        </View>
      </Body>
    </RunningReading>
  );
}
