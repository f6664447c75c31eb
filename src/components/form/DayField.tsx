import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FIRST_DAY, LAST_DAY, type Day } from '@/domain/calendar/day';
import { MomentField } from './MomentField';
import { useField } from './useField';
interface DayFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** For what is wrong between this field and another. */
  error?: string;
  min?: Day;
  max?: Day;
  testID: string;
}

/** The form holds the text as typed. Check it with `dayRule`. */
export function DayField<Values extends FieldValues, Output>({
  control,
  name,
  min = FIRST_DAY,
  max = LAST_DAY,
  error,
  ...props
}: DayFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useField({ control, name });
  return (
    <MomentField
      mode="date"
      value={field.value}
      onChange={field.onChange}
      min={min}
      max={max}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
