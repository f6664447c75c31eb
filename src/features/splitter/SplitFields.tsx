import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { CurrencyField } from '@/components/form/CurrencyField';
import { Field } from '@/components/form/Field';
import { Later } from '@/components/Later';
import { Body } from '@/components/Screen';
import { layout } from '@/design/layout';
import { SPLIT_METHODS } from '@/domain/splits/split';
import { useLocale } from '@/i18n/LocaleProvider';
import { useSetting } from '@/state/settings';
import { draftStore, readFormAgain, setTyped, useReading } from './draft';
import { DraftAmount, DraftText } from './DraftFields';
import { PeopleFields } from './PeopleFields';
import { SplitFooter } from './SplitFooter';
import { SplitSums } from './SplitSums';
import { TipFields } from './TipFields';

function Currency(): ReactElement {
  return (
    <CurrencyField
      value={useReading(({ split }) => split.currency)}
      onChange={(currency) => setTyped('currency', currency)}
      testID="split-currency"
    />
  );
}

function Method(): ReactElement {
  const { t } = useLocale();
  const chosen = useReading(({ split }) => split.method);
  return (
    <Field label={t('split.how')}>
      <ChoiceChips
        label={t('split.how')}
        values={SPLIT_METHODS}
        chosen={chosen}
        titleOf={(method) => t(`split.method.${method}`)}
        onPress={(method) => setTyped('method', method)}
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

/** Watches no value itself: each part follows its own piece of the draft, so a key redraws only what it changes. */
export function SplitFields({ onCalculate }: { onCalculate: () => void }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const defaultCurrency = useSetting('currency');
  useEffect(readFormAgain, [locale, defaultCurrency]);

  return (
    <Body footer={<SplitFooter onCalculate={onCalculate} />}>
      <View style={layout.looseStack}>
        <View style={layout.wrap}>
          <DraftAmount
            name="subtotal"
            label={t('split.billTotal')}
            offersSum
            testID="split-total"
            style={layout.flexible}
          />
          <Currency />
        </View>
        <DraftAmount name="tax" label={t('split.taxField')} testID="split-tax" />
        <TipFields />
        <Method />
        <PeopleFields />
        <Later>
          <DraftText name="title" label={t('split.titleField')} testID="split-title" />
          <RunningSums />
        </Later>
      </View>
    </Body>
  );
}
