import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useController, useForm, useFormState, type FieldErrors } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { CurrencyField } from '@/components/form/CurrencyField';
import { FormText } from '@/components/form/FormText';
import { Later } from '@/components/Later';
import { confirmDiscard } from '@/components/overlay/confirm';
import { Body, Screen } from '@/components/Screen';
import { BarAction } from '@/components/TopBar';
import { settingsStore } from '@/state/settings';
import { layout } from '@/design/layout';
import type { Bill } from '@/domain/bill';
import { useLocale } from '@/i18n/LocaleProvider';
import { today } from '@/platform/clock';
import { useSingleFlight } from '@/components/useSingleFlight';
import { deleteBill, saveBill } from './billActions';
import { billSchema, initialForm, type BillDraft, type BillForm } from './billForm';
import { CategoryGrid } from './CategoryGrid';
import { DateFields } from './DateFields';

export function BillEditor({ bill }: { bill: Bill | null }): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, format } = locale;
  const body = useRef<ScrollView>(null);
  const [isBusy, run] = useSingleFlight();
  const [isFinished, setFinished] = useState(false);
  const [defaultValues] = useState(() => initialForm(bill, settingsStore.getState(), locale, today()));

  const { control, handleSubmit, trigger } = useForm<BillForm, unknown, BillDraft>({
    defaultValues,
    resolver: (form, ...rest) =>
      standardSchemaResolver(billSchema(form, bill, locale, today()))(form, ...rest),
  });
  const { isDirty, isSubmitted } = useFormState({ control });
  const currency = useController({ control, name: 'currency' }).field;

  usePreventRemove(isDirty && !isFinished, async ({ data }) => {
    if (await confirmDiscard(t)) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  // The date is picked, not typed, so it cannot be brought into view by taking the focus.
  function showDateError({ dueDate }: FieldErrors<BillForm>): void {
    if (dueDate) body.current?.scrollTo({ y: 0 });
  }
  const save = (): void =>
    run(handleSubmit(async (draft) => setFinished(await saveBill(bill, draft)), showDateError));

  function changeCurrency(code: string): void {
    currency.onChange(code);
    if (isSubmitted) void trigger('amount');
  }

  return (
    <Screen
      title={bill ? t('editor.editTitle') : t('editor.addTitle')}
      onCancel={navigation.goBack}
      actions={
        <BarAction
          title={t('common.save')}
          onPress={save}
          disabled={isBusy || isFinished}
          testID="bill-save"
        />
      }
    >
      <Body ref={body}>
        <View style={layout.looseStack}>
          <FormText
            control={control}
            name="name"
            label={t('field.name')}
            placeholder={t('editor.nameExample')}
            autoCapitalize="sentences"
            testID="bill-name"
          />
          <View style={layout.wrap}>
            <FormText
              control={control}
              name="amount"
              label={t('field.amount')}
              placeholder={format.amountForField({ amount: 0, currency: currency.value })}
              inputMode="decimal"
              testID="bill-amount"
              style={layout.flexible}
            />
            <CurrencyField value={currency.value} onChange={changeCurrency} testID="bill-currency" />
          </View>
          <DateFields control={control} bill={bill} />
          <Later>
            <CategoryGrid control={control} />
            <FormText control={control} name="notes" label={t('field.notes')} multiline testID="bill-notes" />
            {bill && (
              <Button
                title={t('editor.delete')}
                kind="danger"
                onPress={() => run(async () => setFinished(await deleteBill(bill)))}
                busy={isBusy || isFinished}
                testID="bill-delete"
              />
            )}
          </Later>
        </View>
      </Body>
    </Screen>
  );
}
