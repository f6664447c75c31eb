import { type ReactElement } from 'react';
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
import { PeopleFields } from './PeopleFields';
import { RunningReading, useReading } from './RunningReading';
import { SplitDetails } from './SplitDetails';
import { SplitFooter } from './SplitFooter';
import type { SplitFormHandle } from './splitForm';
import { SplitSums } from './SplitSums';
import { TipFields } from './TipFields';

function AmountFields({ form: { control, setValue } }: { form: SplitFormHandle }): ReactElement {
  const { t } = useLocale();
  const { currency } = useReading().split;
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
        <CurrencyField
          value={currency}
          onChange={(chosen) => setValue('currency', chosen)}
          testID="split-currency"
        />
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

function Method({ form }: { form: SplitFormHandle }): ReactElement {
  const { t } = useLocale();
  const chosen = useReading().split.method;
  return (
    <Field label={t('split.how')}>
      <ChoiceChips
        label={t('split.how')}
        values={SPLIT_METHODS}
        chosen={chosen}
        titleOf={(method) => t(`split.method.${method}`)}
        onPress={(method) => form.setValue('method', method)}
        testID="method"
      />
    </Field>
  );
}

function RunningSums(): ReactElement | false {
  const { split } = useReading();
  return split.subtotal > 0 && <SplitSums split={split} />;
}

/** Only what is typed has a controller. A choice can't be wrong, so it is read from the running figures and simply set. */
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
          <AmountFields form={form} />
          <TipFields form={form} />
          <Method form={form} />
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
