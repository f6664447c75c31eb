import type { ReactElement } from 'react';
import type { FieldPathByValue } from 'react-hook-form';
import { useStore } from 'zustand';
import { AmountInput } from '@/components/form/AmountField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { draftStore, setTyped, useReading, useTyped } from './draft';
import type { SplitForm } from './splitForm';

type Binding = Pick<TextFieldProps, 'value' | 'onChange' | 'error'>;

export interface DraftFieldProps extends Omit<TextFieldProps, keyof Binding> {
  name: FieldPathByValue<SplitForm, string>;
}

/** The splitter has no Submit to wait for, so its fields take their errors from the running reading. */
function useBinding(name: DraftFieldProps['name']): Binding {
  return {
    value: useTyped(name),
    onChange: (text) => setTyped(name, text),
    error: useReading(({ errors }) => errors[name]),
  };
}

export function DraftText({ name, ...props }: DraftFieldProps): ReactElement {
  return <TextField {...useBinding(name)} {...props} />;
}

export function DraftAmount(props: DraftFieldProps & { offersSum?: boolean }): ReactElement {
  const control = useStore(draftStore, ({ form }) => form.control);
  const currency = useReading(({ split }) => split.currency);
  return <AmountInput control={control} currency={currency} {...useBinding(props.name)} {...props} />;
}
