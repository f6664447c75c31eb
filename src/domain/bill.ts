import type { Day } from './day';
import type { Schedule, Timeline } from './schedule';

export const REMINDER_OFFSETS = [1, 3, 7] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;
export const MAX_REPEAT_EVERY = 365;

/** What can change without touching what is owed. */
export interface BillDetails {
  name: string;
  categoryId: number;
  /** Ascending. */
  reminderOffsets: ReminderOffset[];
  notes: string;
}

/** A bill as it is stored and exported. */
export interface BillRecord extends BillDetails, Timeline {
  id: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
  updatedAt: string;
}

/** A bill with what follows from its payments. */
export interface Bill extends BillRecord, Schedule {
  /** The latest date paid or skipped. */
  lastSettledDate: Day | null;
}

export const isPaused = (bill: Timeline): boolean => bill.pausedOn !== null;
