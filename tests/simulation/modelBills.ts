import type { ReminderOffset } from '@/domain/bills/bill';
import type { createRandom } from '../support/household';
import type { App } from './appOnPhone';
import { datesOf, dayAt, dayName, type ModelBill, type Recurrence } from './model';

export type Random = ReturnType<typeof createRandom>;

export const OFFSETS: ReminderOffset[][] = [
  [1, 3, 7],
  [1, 3, 7],
  [1, 3, 7],
  [1, 3],
  [1, 7],
  [1],
  [3],
  [7],
  [],
];

const MONTHLY = { repeatUnit: 'month', repeatEvery: 1 } as const;
export const REPEATS: Omit<Recurrence, 'first'>[] = [
  ...Array<typeof MONTHLY>(6).fill(MONTHLY),
  { ...MONTHLY, daysOfMonth: [31] },
  { ...MONTHLY, daysOfMonth: [1, 15] },
  { repeatUnit: 'month', repeatEvery: 3 },
  { repeatUnit: 'year', repeatEvery: 1 },
  { repeatUnit: 'week', repeatEvery: 1 },
  { repeatUnit: 'week', repeatEvery: 2 },
  { repeatUnit: 'day', repeatEvery: 10 },
];

export const KINDS = ['fixed', 'fixed', 'autopay', 'varies', 'once', 'endsOn', 'instalments'] as const;

export interface Description extends Recurrence {
  name: string;
  offsets: ReminderOffset[];
  kind: (typeof KINDS)[number];
}

/** Adds a bill to the app, and returns the same bill as the model has it. */
export async function addToBoth(
  app: App,
  { name, offsets, kind, ...recurrence }: Description,
): Promise<ModelBill> {
  const { first, ...repeat } = recurrence;
  const dates = datesOf(recurrence);
  const lastDay = { once: dates[0], endsOn: first + 200 }[kind as string];
  const instalments = kind === 'instalments' ? 5 : null;
  const autopayFrom = kind === 'autopay' ? dayAt(app.phone.now(), app.phone.timeZone()) : null;
  const varies = kind === 'varies';
  const id = await app.add(
    name,
    dayName(first),
    offsets,
    { ...repeat, instalments, endsOn: lastDay === undefined ? null : dayName(lastDay) },
    { varies, autopayFrom: autopayFrom === null ? null : dayName(autopayFrom) },
  );
  return {
    id,
    name,
    offsets,
    dates: dates.filter((date) => date <= (lastDay ?? Infinity)),
    instalments,
    autopayFrom,
    autopaid: new Set(),
    declined: new Set(),
    varies,
    settled: new Map(),
    ownAmounts: new Map(),
    partPaid: new Map(),
    snoozes: new Map(),
    pausedOn: null,
    cancelBy: null,
    isYearly: repeat.repeatUnit === 'year',
    isEnded: false,
  };
}
