import type { Day } from '@/domain/day';
import type { FieldProps } from './Field';

type Mode = 'date' | 'time';

export interface MomentFieldProps extends FieldProps {
  mode: Mode;
  /** `YYYY-MM-DD` or `HH:mm`. A browser gives an empty string for one that is unfinished or impossible. */
  value: string;
  onChange: (value: string) => void;
  min?: Day;
  max?: Day;
  testID: string;
}

export const toPickerDate = (mode: Mode, value: string): Date =>
  new Date(mode === 'date' ? `${value}T12:00:00Z` : `2001-01-15T${value}:00Z`);

export const fromPickerDate = (mode: Mode, date: Date): string =>
  date.toISOString().slice(...(mode === 'date' ? [0, 10] : [11, 16]));
