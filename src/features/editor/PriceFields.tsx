import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { AmountField } from '@/components/form/AmountField';
import { chipRow } from '@/components/form/ChoiceChips';
import { CurrencyField } from '@/components/form/CurrencyField';
import { layout } from '@/design/layout';
import { dateAtOtherPrice } from '@/domain/editing/dateFields';
import { relabel } from '@/domain/editing/reprice';
import { isSamePrice } from '@/domain/money/money';
import { useLocale } from '@/i18n/LocaleProvider';
import { readAmount } from '@/i18n/readAmount';
import { useToday } from '@/platform/clock';
import type { BillControl, EditorProps } from './billForm';
import { Hint } from './Hint';

interface TickProps {
  control: BillControl;
  name: 'varies' | 'autopay' | 'isPriceForAll';
  title: string;
  testID: string;
}

function Tick({ control, name, ...chip }: TickProps): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <Chip role="checkbox" isActive={value} onPress={() => onChange(!value)} {...chip} />;
}

/** What a date costs, and how it is paid. */
export function PriceFields({ form, opened }: EditorProps): ReactElement {
  const { control } = form;
  const locale = useLocale();
  const { t, format } = locale;
  const today = useToday();
  const currency = useController({ control, name: 'currency' }).field;
  const [varies, autopay] = useWatch({ control, name: ['varies', 'autopay'] });
  const other = opened && dateAtOtherPrice(opened.bill, opened.draft.price);

  /** "900.00" is no amount in yen, so a figure that the new currency can hold is spelt its way. */
  function changeCurrency(code: string): void {
    const text = form.getValues('amount');
    const { value: amount } = readAmount(locale, text, currency.value);
    const typed = amount === undefined ? null : { amount, currency: currency.value };
    const same = typed && relabel(typed, code);
    const isExact = typed && same && isSamePrice(relabel(same, typed.currency), typed);
    if (isExact && readAmount(locale, text, code).value === undefined)
      form.setValue('amount', format.amountForField(same), { shouldDirty: true });
    currency.onChange(code);
    if (form.getFieldState('amount').invalid) void form.trigger('amount');
  }

  return (
    <View style={layout.tightStack}>
      <View style={layout.wrap}>
        <AmountField
          control={control}
          name="amount"
          currency={currency.value}
          label={t('field.amount')}
          testID="bill-amount"
          style={layout.flexible}
        />
        <CurrencyField value={currency.value} onChange={changeCurrency} testID="bill-currency" />
      </View>
      {other && (
        <>
          <Hint
            text={t('editor.otherAmount', {
              date: format.day(other.dueDate, today),
              amount: format.money(other),
            })}
          />
          <View style={chipRow}>
            <Tick
              control={control}
              name="isPriceForAll"
              title={t('editor.amountForAll')}
              testID="bill-amount-for-all"
            />
          </View>
        </>
      )}
      <View style={chipRow}>
        <Tick control={control} name="varies" title={t('editor.varies')} testID="bill-varies" />
        <Tick control={control} name="autopay" title={t('bill.autopay')} testID="bill-autopay" />
      </View>
      {varies && <Hint text={t('editor.variesHint')} />}
      {autopay && <Hint text={t('editor.autopayHint')} />}
    </View>
  );
}
