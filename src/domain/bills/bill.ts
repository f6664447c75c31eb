import type { Day } from '../calendar/day';
import type { Pricing, Standing } from './schedule';
import type { Timeline } from './timeline';

export const REMINDER_OFFSETS = [1, 3, 7] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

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
  /** Dates whose automatic payment the person deleted. They are not recorded again. */
  autopayDeclined: Day[];
}

/** A bill as it is stored and exported. */
export interface BillRecord extends BillDetails, Timeline, Pricing, Autopay {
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
  /** The latest automatic payment that nobody has corrected. */
  lastAutomaticDate: Day | null;
}

export interface Bill extends BillRecord, BillStanding {}

/** A fixed amount, paid by hand. */
export const ORDINARY_BILL: Pricing & Autopay = {
  varies: false,
  dateAmounts: {},
  autopayFrom: null,
  autopayDeclined: [],
};

/** It has ended and owes nothing. */
export const isFinished = ({ nextDueDate, pausedOn }: Pick<Bill, 'nextDueDate' | 'pausedOn'>): boolean =>
  nextDueDate === null && pausedOn === null;

/** Whether autopay will record this date, so that the person need not. */
export const isPaidAutomatically = ({ autopayFrom, autopayDeclined }: Autopay, dueDate: Day): boolean =>
  autopayFrom !== null && dueDate >= autopayFrom && !autopayDeclined.includes(dueDate);

export const byName = (bills: readonly Bill[], compareNames: (a: string, b: string) => number): Bill[] =>
  [...bills].sort((a, b) => compareNames(a.name, b.name));
