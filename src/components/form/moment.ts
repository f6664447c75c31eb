import type { Day } from '@/domain/calendar/day';
import { instantAt, wallClockAt } from '@/domain/calendar/zone';
import type { FieldProps } from './Field';

export interface MomentFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. A browser gives an empty string for one that is unfinished or impossible. */
  value: string;
  onChange: (value: string) => void;
  min?: Day;
  max?: Day;
  testID: string;
}

/** The system's pickers deal in instants, so each value is one that reads right in the zone named to the picker. */
export interface PickerClock {
  timeZoneName: string;
  toDate: (value: string) => Date;
  fromDate: (date: Date) => string;
}

/** Android's calendar reads its first and last day in the phone's zone, whichever zone it is named. */
export const dayClock = (phoneZone: string): PickerClock => ({
  timeZoneName: phoneZone,
  toDate: (day) => new Date(instantAt(day, '12:00', phoneZone)),
  fromDate: (date) => wallClockAt(date.getTime(), phoneZone).day,
});

/** UTC never skips a time of day. */
export const TIME_CLOCK: PickerClock = {
  timeZoneName: 'UTC',
  toDate: (time) => new Date(`2001-01-15T${time}:00Z`),
  fromDate: (date) => date.toISOString().slice(11, 16),
};
