import type { ReactElement } from 'react';
import { MomentField } from '@/components/form/MomentField';
import { useField } from '@/components/form/useField';
import { FIRST_DAY, LAST_DAY } from '@/domain/calendar/day';
import type { BillControl } from './billForm';

interface DayFieldProps {
  control: BillControl;
  name: 'dates.dueDate' | 'dates.endsOn';
  label: string;
  /** Called before the form takes the new value. */
  onPick?: (value: string) => void;
  testID: string;
}

export function DayField({ control, name, onPick, ...props }: DayFieldProps): ReactElement {
  const { field, fieldState } = useField({ control, name });
  return (
    <MomentField
      mode="date"
      value={field.value}
      onChange={(value) => {
        onPick?.(value);
        field.onChange(value);
      }}
      min={FIRST_DAY}
      max={LAST_DAY}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
