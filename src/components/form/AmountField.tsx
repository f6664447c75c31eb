import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { decimalsOf } from '@/domain/money/currency';
import { memoize } from '@/domain/shared/memoize';
import { asLine } from '@/i18n/bidi';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { readAmount, respellAmount } from '@/i18n/readAmount';
import { IconButton } from '../IconButton';
import { useTextBinding, type FormTextProps } from './FormText';
import { TextField } from './TextField';

/** In whole units. From here on, a misplaced mark or zero is easy to miss. */
const LARGE_AMOUNT = 1000;
const JOINS_AMOUNTS = /[+＋]/;
/** A sum, a word, or a sign between digits. */
const NEEDS_WORKING_OUT = /[+＋\p{L}]|\p{Nd}\s*\p{Sc}\s*\p{Nd}/u;

/**
 * "1,200" is another amount in German, so a switch of language respells what was typed. The language of each field's
 * text is kept with its form, because a field that is hidden during the switch keeps its text and loses its state.
 */
const spellingsIn = memoize((_form: object) => new Map<string, { text: string; locale: Locale }>());

interface AmountFieldProps<Values extends FieldValues, Output> extends FormTextProps<Values, Output> {
  currency: string;
  /** Adds a + button, which a phone's number pad lacks. */
  offersSum?: boolean;
}

/** The form holds the text as typed. Check it with `amountRule`. */
export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  currency,
  offersSum,
  hint,
  ...props
}: AmountFieldProps<Values, Output>): ReactElement {
  const { ref, value: text = '', onChange, ...binding } = useTextBinding(control, name);
  const locale = useLocale();
  const { t, format, isRtl } = locale;
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);

  useLayoutEffect(() => {
    const spellings = spellingsIn(control);
    const last = spellings.get(name);
    spellings.set(name, { text, locale });
    if (last?.text !== text || last.locale === locale) return;
    const respelled = respellAmount(text, currency, last.locale, locale);
    if (respelled !== text) onChange(respelled);
  }, [control, name, text, currency, locale, onChange]);

  function describeReading(): string | undefined {
    const { value: amount } = readAmount(locale, text, currency);
    if (amount === undefined) return undefined;
    const isLarge = amount >= LARGE_AMOUNT * 10 ** decimalsOf(currency);
    return isLarge || NEEDS_WORKING_OUT.test(text)
      ? asLine(`= ${format.money({ amount, currency })}`, isRtl)
      : undefined;
  }

  function startNextAmount(): void {
    if (text.trim() !== '' && !JOINS_AMOUNTS.test(text.slice(-1))) onChange(`${text}+`);
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      value={text}
      onChange={onChange}
      hint={(text && describeReading()) || hint}
      placeholder={format.amountForField({ amount: 0, currency })}
      inputMode="decimal"
      action={
        offersSum && (
          <IconButton
            icon="add"
            label={t('field.addAmount')}
            onPress={startNextAmount}
            testID={`${props.testID}-plus`}
          />
        )
      }
      {...binding}
      {...props}
    />
  );
}
