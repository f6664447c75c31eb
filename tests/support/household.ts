import type { Backup } from '@/domain/backup/backup';
import type { BillRecord } from '@/domain/bills/bill';
import { dueDates } from '@/domain/bills/timeline';
import { addDays, clampedDay, monthNumberOf } from '@/domain/calendar/day';
import { outcomeOf, type Payment } from '@/domain/payments/payment';
import { BILL_DEFAULTS } from '@/domain/records/billFields';
import { PAYMENT_DEFAULTS } from '@/domain/records/paymentFields';
import { PERIOD_DEFAULTS } from '@/domain/records/periodFields';

/** A small seeded generator (mulberry32): the same seed gives the same numbers. */
export function createRandom(seed: number) {
  let state = seed;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));
  return {
    between,
    chance: (odds: number) => next() < odds,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)]!,
  };
}

/** Name, category, amount, day of the month, and whether the amount varies. */
export const USUAL_BILLS = [
  ['Rent', 1, 145000, 1, false],
  ['Electricity', 2, 8640, 8, true],
  ['Broadband', 3, 4999, 12, false],
  ['Mobile plan', 4, 3200, 15, false],
  ['Home insurance', 5, 2875, 20, false],
  ['Car loan', 6, 31200, 25, false],
  ['Streaming', 8, 1549, 18, false],
  ['Credit card', 9, 42000, 28, true],
  ['Gym', 17, 3900, 3, false],
  ['Water', 2, 3410, 22, true],
  ['Daycare', 15, 62000, 5, false],
  ['Pet insurance', 16, 2199, 31, false],
] as const;

interface HouseholdSize {
  bills: number;
  payments: number;
  today: string;
  seed?: number;
  currency?: string;
}

/** Monthly bills paid for years, mostly on time. About one in twelve has its latest date still open. */
export function household({
  bills: billCount,
  payments: paymentCount,
  today,
  seed = 1,
  currency = 'USD',
}: HouseholdSize): Backup {
  const random = createRandom(seed);
  const createdAt = '2020-01-01T00:00:00.000Z';
  const bills: BillRecord[] = [];
  const payments: Payment[] = [];
  for (let index = 0; index < billCount; index += 1) {
    const [name, categoryId, amount, date, varies] = USUAL_BILLS[index % USUAL_BILLS.length];
    const round = Math.floor(index / USUAL_BILLS.length);
    const dayOfMonth = ((date + round * 7 - 1) % 31) + 1;
    const paidCount = Math.floor(paymentCount / billCount) + (index < paymentCount % billCount ? 1 : 0);
    const pastCount = paidCount + (index % 12 === 10 ? 1 : 0);
    const thisMonthIsPast = clampedDay(monthNumberOf(today), dayOfMonth) < today;
    const firstDueDate = clampedDay(monthNumberOf(today) - pastCount + Number(thisMonthIsPast), dayOfMonth);
    const bill: BillRecord = {
      ...BILL_DEFAULTS,
      id: `bill-${index}`,
      name: round === 0 ? name : `${name} ${round + 1}`,
      categoryId,
      reminderOffsets: [1, 3, 7],
      periods: [
        {
          ...PERIOD_DEFAULTS,
          firstDueDate,
          startsOn: firstDueDate,
          repeatUnit: 'month',
          repeatEvery: 1,
          amount,
          currency,
        },
      ],
      createdAt,
      updatedAt: createdAt,
    };
    bills.push(bill);
    for (const { dueDate } of dueDates(bill, { max: paidCount })) {
      const day = addDays(dueDate, random.chance(0.12) ? random.between(1, 6) : -random.between(0, 3));
      const paidDate = random.chance(0.02) ? null : day > today ? today : day;
      const outcome = outcomeOf(
        dueDate,
        paidDate,
        varies ? amount + random.between(-amount / 5, amount / 5) : amount,
      );
      payments.push({
        ...PAYMENT_DEFAULTS,
        countsAsFull: varies && paidDate !== null,
        id: `${bill.id}-${dueDate}`,
        billId: bill.id,
        dueDate,
        currency,
        createdAt,
        ...outcome,
      });
    }
  }
  return { bills, payments, splits: [] };
}

/** The twelve usual bills, with Daycare two dates overdue. `rent` replaces the first bill's amount from here on. */
export function showcase(today: string, currency = 'USD', rent?: number): Backup {
  const { bills, payments } = household({ bills: 12, payments: 12 * 16, today, currency, seed: 5 });
  const latestDaycare = payments.filter(({ billId }) => billId === 'bill-10').at(-1);
  if (rent) bills[0].periods[0].amount = rent;
  return { bills, payments: payments.filter((payment) => payment !== latestDaycare), splits: [] };
}
