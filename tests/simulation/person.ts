import type { ReminderOffset } from '@/domain/bill';
import type { createRandom } from '../support/household';
import { detailsOf, termsOf, type App } from './appOnPhone';
import {
  datesOf,
  dayAt,
  dayName,
  dayNumber,
  editableFrom,
  isRemindable,
  openDatesOf,
  type ModelBill,
  type Recurrence,
} from './model';

const OFFSETS: ReminderOffset[][] = [[1, 3, 7], [1, 3, 7], [1, 3, 7], [1, 3], [1, 7], [1], [3], [7], []];
const REPEATS = [
  ...Array<['month', 1]>(6).fill(['month', 1]),
  ['month', 3],
  ['year', 1],
  ['week', 1],
  ['week', 2],
  ['day', 2],
  ['day', 10],
] as const;
// 01:30 and 02:30 are repeated and skipped when the clocks change.
const TIMES = ['09:00', '09:00', '07:15', '13:00', '20:00', '23:30', '00:00', '01:30', '02:30'];

/** Does each thing twice: to the app's repository, and to the model. An action that found nothing to do is false. */
export function createPerson(app: App, random: ReturnType<typeof createRandom>) {
  const { repository, phone, settings } = app;
  const bills: ModelBill[] = [];
  const today = () => dayAt(phone.now(), phone.timeZone());
  let nameCount = 0;
  const newName = () => `Bill ${(nameCount += 1)}`;

  function recurrenceFrom(first: number): Recurrence {
    const [repeatUnit, repeatEvery] = random.pick(REPEATS);
    return { first, repeatUnit, repeatEvery };
  }

  function save(bill: ModelBill, dueDate: number) {
    const { repeatUnit, repeatEvery } = bill.recurrence;
    const terms = termsOf(dayName(dueDate), { repeatUnit, repeatEvery });
    return repository.editBill(bill.id, detailsOf(bill.name, bill.offsets), terms);
  }

  async function add() {
    const [name, offsets] = [newName(), random.pick(OFFSETS)];
    const recurrence = recurrenceFrom(today() + random.between(-5, 35));
    const { first, ...repeat } = recurrence;
    const id = await app.add(name, dayName(first), offsets, repeat);
    const dates = datesOf(recurrence);
    bills.push({
      id,
      name,
      offsets,
      recurrence,
      dates,
      settled: new Map(),
      snoozes: new Map(),
      pausedOn: null,
    });
  }

  async function settle(paidDate: string | null) {
    const bill = random.pick(bills);
    const open = openDatesOf(bill);
    // Often a coming date, so that older ones stay overdue and some are paid out of order.
    const choices = random.chance(0.7) ? open.filter((date) => date >= today()) : open;
    const due = choices[random.chance(0.1) ? 1 : 0];
    if (due === undefined || due > today() + 45) return false;
    const [payment] = await repository.settle(bill.id, [{ dueDate: dayName(due), paidDate }]);
    bill.settled.set(due, payment.id);
    return true;
  }

  const actions = {
    pay: () => settle(dayName(today())),
    skip: () => settle(null),
    async undo() {
      const bill = random.pick(bills);
      const [due, paymentId] = [...bill.settled].at(-1) ?? [];
      if (due === undefined) return false;
      await repository.deletePayments(bill.id, [paymentId!]);
      return bill.settled.delete(due);
    },
    async editDetails() {
      const bill = random.pick(bills);
      const from = editableFrom(bill, today());
      Object.assign(bill, { name: newName(), offsets: random.pick(OFFSETS) });
      await save(bill, from === null ? bill.recurrence.first : bill.dates.find((date) => date >= from)!);
      return true;
    },
    async editDates() {
      const bill = random.pick(bills);
      const from = editableFrom(bill, today());
      const first = (from ?? today() - 5) + random.between(0, 20);
      // A date that the bill already has would read as the field left alone.
      if (first === bill.recurrence.first || bill.dates.includes(first)) return false;
      bill.recurrence = recurrenceFrom(first);
      bill.dates = [
        ...bill.dates.filter((date) => from !== null && date < from),
        ...datesOf(bill.recurrence),
      ];
      await save(bill, first);
      return true;
    },
    async pause() {
      const bill = random.pick(bills);
      bill.pausedOn ??= today();
      await repository.setPaused(bill.id, true);
      return true;
    },
    async resume() {
      const bill = bills.find(({ pausedOn }) => pausedOn !== null);
      if (!bill) return false;
      const [pausedOn, resumedOn] = [bill.pausedOn!, today()];
      bill.dates = bill.dates.filter((date) => date <= pausedOn || date >= resumedOn);
      bill.pausedOn = null;
      await repository.setPaused(bill.id, false);
      return true;
    },
    async replaceBill() {
      const [bill] = bills.splice(random.between(0, bills.length - 1), 1);
      await repository.deleteBill(bill.id);
      await add();
      return true;
    },
    async snooze() {
      const [billId, dueDate] = random.pick(phone.tray())?.split('/') ?? [];
      const bill = bills.find(({ id }) => id === billId);
      if (!bill || !isRemindable(bill, dayNumber(dueDate))) return false;
      await repository.snoozeUntilTomorrow(billId, dueDate);
      bill.snoozes.set(dayNumber(dueDate), today() + 1);
      return true;
    },
    async changeTime() {
      settings.reminderTime = random.pick(TIMES);
      return true;
    },
    async toggleFurtherAhead() {
      settings.furtherAhead = random.chance(0.2);
      return true;
    },
  };

  const weights: Record<keyof typeof actions, number> = {
    pay: 14,
    skip: 2,
    undo: 4,
    editDetails: 3,
    editDates: 3,
    pause: 2,
    resume: 3,
    replaceBill: 1,
    snooze: 5,
    changeTime: 3,
    toggleFurtherAhead: 1,
  };
  const habits = Object.entries(weights).flatMap(([name, weight]) => Array<string>(weight).fill(name));

  return {
    bills,
    add,
    /** Returns what was done, if anything. */
    async act() {
      const name = random.pick(habits) as keyof typeof actions;
      return (await actions[name]()) ? name : null;
    },
  };
}
