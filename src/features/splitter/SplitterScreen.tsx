import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/form/ChoiceChips';
import { CurrencyField } from '@/components/form/CurrencyField';
import { Field } from '@/components/form/Field';
import { FormText } from '@/components/form/FormText';
import { IconButton } from '@/components/IconButton';
import { confirmDiscard } from '@/components/overlay/confirm';
import { Body, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useSetting } from '@/state/settings';
import { layout } from '@/design/layout';
import { SPLIT_METHODS } from '@/domain/split';
import { useLocale } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/components/routes';
import { PeopleFields } from './PeopleFields';
import { NEW_SPLIT, readSplitForm, toSplitForm, type SplitForm } from './splitForm';
import { TipFields } from './TipFields';
import { SplitSums } from './SplitSums';

export function SplitterScreen({ navigation, route }: ScreenProps<'Splitter'>): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { control, reset } = useForm<SplitForm>({ defaultValues: NEW_SPLIT });
  const { isDirty } = useFormState({ control });
  const form = useWatch({ control }) as SplitForm;
  const currency = useController({ control, name: 'currency' }).field;
  const method = useController({ control, name: 'method' }).field;
  const { split, errors, remainder, obstacle } = readSplitForm(form, useSetting('currency'), locale);

  const startFrom = useEffectEvent(async (params: NonNullable<typeof route.params>) => {
    if (params.isFormSpent || !isDirty || (await confirmDiscard(t)))
      reset(params.split ? toSplitForm(params.split, locale) : NEW_SPLIT);
  });
  useEffect(() => {
    if (route.params) void startFrom(route.params);
  }, [route.params]);

  const zero = format.amountForField({ amount: 0, currency: split.currency });
  const saved = (
    <IconButton
      icon="bookmarks"
      color="onBar"
      label={t('split.savedTitle')}
      onPress={() => navigation.navigate('SavedSplits')}
      testID="open-saved-splits"
    />
  );

  const footer = (
    <View style={layout.tightStack}>
      <View aria-live="polite" style={layout.spread}>
        {remainder && (
          <Text
            variant="captionStrong"
            color={obstacle ? 'due' : 'brand'}
            testID="split-remaining"
            style={layout.shrink}
          >
            {remainder}
          </Text>
        )}
        {obstacle && (
          <Text variant="caption" color="secondary" testID="split-obstacle" style={layout.shrink}>
            {obstacle}
          </Text>
        )}
      </View>
      <Button
        title={t('split.calculate')}
        onPress={() => navigation.navigate('SplitResult', { split })}
        disabled={obstacle !== null}
        testID="split-calculate"
      />
    </View>
  );

  return (
    <Screen title={t('tab.splitter')} actions={saved}>
      <Body footer={footer}>
        <View style={layout.looseStack}>
          <View style={layout.wrap}>
            <FormText
              control={control}
              name="subtotal"
              label={t('split.billTotal')}
              placeholder={zero}
              error={errors.subtotal}
              inputMode="decimal"
              testID="split-total"
              style={layout.flexible}
            />
            <CurrencyField value={split.currency} onChange={currency.onChange} testID="split-currency" />
          </View>
          <FormText
            control={control}
            name="tax"
            label={t('split.taxField')}
            placeholder={zero}
            error={errors.tax}
            inputMode="decimal"
            testID="split-tax"
          />
          <TipFields control={control} error={errors.customTip} />
          <Field label={t('split.how')}>
            <ChoiceChips
              label={t('split.how')}
              values={SPLIT_METHODS}
              chosen={method.value}
              titleOf={(value) => t(`split.method.${value}`)}
              onPress={method.onChange}
              testID="method"
            />
          </Field>
          <PeopleFields control={control} method={method.value} errors={errors} />
          <FormText
            control={control}
            name="title"
            label={t('split.titleField')}
            error={errors.title}
            testID="split-title"
          />
          {split.subtotal > 0 && <SplitSums split={split} />}
        </View>
      </Body>
    </Screen>
  );
}
