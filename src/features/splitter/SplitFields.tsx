import { useEffect, type ReactElement } from 'react';
import { useForm, type UseFormSetValue } from 'react-hook-form';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Box } from '@/components/Box';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { CurrencyField } from '@/components/form/CurrencyField';
import { Field } from '@/components/form/Field';
import { Later } from '@/components/Later';
import { Body } from '@/components/Screen';
import { layout } from '@/design/layout';
import { SPLIT_METHODS } from '@/domain/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSetting } from '@/state/settings';
import { draftStore, noteTyped, useReading } from './draft';
import { DraftAmount, DraftText } from './DraftFields';
import { PeopleFields } from './PeopleFields';
import { SplitFooter } from './SplitFooter';
import type { SplitForm } from './splitForm';
import { SplitSums } from './SplitSums';
import { TipFields } from './TipFields';

function Currency({ setValue }: { setValue: UseFormSetValue<SplitForm> }): ReactElement {
  return (
    <CurrencyField
      value={useReading(({ split }) => split.currency)}
      onChange={(currency) => setValue('currency', currency)}
      testID="split-currency"
    />
  );
}

function Method({ setValue }: { setValue: UseFormSetValue<SplitForm> }): ReactElement {
  const { t } = useLocale();
  const chosen = useReading(({ split }) => split.method);
  return (
    <Field label={t('split.how')}>
      <ChoiceChips
        label={t('split.how')}
        values={SPLIT_METHODS}
        chosen={chosen}
        titleOf={(method) => t(`split.method.${method}`)}
        onPress={(method) => setValue('method', method)}
        testID="method"
      />
    </Field>
  );
}

function RunningSums(): ReactElement | false {
  const sums = useStore(
    draftStore,
    useShallow(({ reading }) => {
      const { currency, subtotal, tax, tipBasisPoints, tipOnPreTax } = reading.split;
      return { currency, subtotal, tax, tipBasisPoints, tipOnPreTax };
    }),
  );
  return sums.subtotal > 0 && <SplitSums split={sums} />;
}

interface SplitFieldsProps {
  start: SplitForm;
  onCalculate: () => void;
}

/** Watches no value itself: each part follows its own piece of the draft, so a key redraws only what it changes. */
export function SplitFields({ start, onCalculate }: SplitFieldsProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const defaultCurrency = useSetting('currency');
  const { control, subscribe, getValues, setValue } = useForm<SplitForm>({ defaultValues: start });

  useEffect(() => {
    const readAgain = (): void => noteTyped(getValues());
    readAgain();
    return subscribe({ formState: { values: true }, callback: readAgain });
  }, [subscribe, getValues, locale, defaultCurrency]);

  return (
    <Body footer={<SplitFooter setValue={setValue} onCalculate={onCalculate} />}>
      <Box style={layout.looseStack}>
        <Box style={layout.wrap}>
          <DraftAmount
            control={control}
            name="subtotal"
            label={t('split.billTotal')}
            offersSum
            testID="split-total"
            style={layout.flexible}
          />
          <Currency setValue={setValue} />
        </Box>
        <DraftAmount control={control} name="tax" label={t('split.taxField')} testID="split-tax" />
        <TipFields control={control} setValue={setValue} />
        <Method setValue={setValue} />
        <PeopleFields control={control} setValue={setValue} getValues={getValues} />
        <Later>
          <DraftText control={control} name="title" label={t('split.titleField')} testID="split-title" />
          <RunningSums />
        </Later>
      </Box>
    </Body>
  );
}
