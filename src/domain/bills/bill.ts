import type { Day } from '../calendar/day';
import type { Instalments, Pricing, Standing } from './schedule';
import type { Timeline } from './timeline';

export const REMINDER_OFFSETS = [1, 3, 7] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
export const MAX_PAY_TO_LENGTH = 500;

/** What can change without touching what is owed. */
export interface BillDetails {
  name: string;
  categoryId: number;
  /** Ascending. */
  reminderOffsets: ReminderOffset[];
  notes: string;
}

export interface Autopay {
  /** Dates from this day on are recorded as paid once they have come. Null for a bill paid by hand. */
  autopayFrom: Day | null;
  /** Dates that the person opened again once they had come. They are owed, and autopay never records them. */
  autopayDeclined: Day[];
}

/** What most bills have no need of. */
export interface Extras {
  /** An account number, a reference or a link. */
  payTo: string;
  /** The last day for cancelling, such as the end of a free trial. */
  cancelBy: Day | null;
  /** The day on which the person ended it by hand. What is owed goes by `endsOn`. */
  endedOn: Day | null;
  /** The offer to move its dates off weekends is made once. */
  answeredWeekendOffer: boolean;
}

/** A bill as it is stored and exported. */
export interface BillRecord extends BillDetails, Timeline, Instalments, Pricing, Autopay, Extras {
  id: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
  updatedAt: string;
}

/** All that follows from a bill's payments. */
export interface BillStanding extends Standing {
  /** The latest date paid or skipped. */
  lastSettledDate: Day | null;
  /** How many dates were settled by paying. */
  paidCount: number;
  /** With instalments, those dates, in order. */
  paidInstalments: Day[];
}

export interface Bill extends BillRecord, BillStanding {}

/** Whether autopay will record this date, so that the person need not. */
export const isPaidAutomatically = ({ autopayFrom, autopayDeclined }: Autopay, dueDate: Day): boolean =>
  autopayFrom !== null && dueDate >= autopayFrom && !autopayDeclined.includes(dueDate);

export const byName = (bills: readonly Bill[], compareNames: (a: string, b: string) => number): Bill[] =>
  [...bills].sort((a, b) => compareNames(a.name, b.name));
