import type { ReactElement } from 'react';
import { AmountField } from '@/components/form/AmountField';
import { FormText, type FormTextProps } from '@/components/form/FormText';
import { useReading } from './draft';
import type { SplitForm } from './splitForm';

// The splitter has no Submit to wait for: its fields take their errors from the running reading.

export type DraftFieldProps = FormTextProps<SplitForm, SplitForm>;

export function DraftText(props: DraftFieldProps): ReactElement {
  return <FormText error={useReading(({ errors }) => errors[props.name])} {...props} />;
}

export function DraftAmount(props: DraftFieldProps & { offersSum?: boolean }): ReactElement {
  const currency = useReading(({ split }) => split.currency);
  return (
    <AmountField currency={currency} error={useReading(({ errors }) => errors[props.name])} {...props} />
  );
}
