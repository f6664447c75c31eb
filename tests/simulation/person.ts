import { cutAfter, startTimeline } from '@/domain/bills/periods';
import { endBill, keepPastCancelDay } from '@/domain/ledger/lifecycle';
import { setDateAmount } from '@/domain/payments/paying';
import { monthly } from '../support/ledger';
import type { App } from './appOnPhone';
import {
  cancelDayOf,
  datesOf,
  dayAt,
  dayName,
  dayNumber,
  isAutomatic,
  openDatesOf,
  USUAL_DOLLARS,
  type ModelBill,
} from './model';
import { addToBoth, KINDS, OFFSETS, REPEATS, type Random } from './modelBills';

// 01:30 and 02:30 are repeated and skipped when the clocks change.
const TIMES = ['09:00', '09:00', '07:15', '13:00', '20:00', '23:30', '00:00', '01:30', '02:30'];
const EVERY_OTHER_DAY = { repeatUnit: 'day', repeatEvery: 2 } as const;

/** How often each thing is done. */
export const HABITS = {
  pay: 14,
  skip: 2,
  undo: 3,
  payPart: 3,
  enterStatement: 3,
  editDetails: 3,
  editDates: 4,
  pause: 2,
  resume: 3,
  cancel: 1,
  replaceBill: 6,
  setCancelBy: 5,
  keep: 3,
  snooze: 14,
  changeTime: 3,
  setSwitches: 3,
};

/** Does each thing twice: to the app's repository, and to the model. An action that found nothing to do is false. */
export function createPerson(app: App, random: Random) {
  const { repository, phone, settings } = app;
  const bills: ModelBill[] = [];
  const everNamed = new Map<string, ModelBill>();
  const today = () => dayAt(phone.now(), phone.timeZone());
  const newName = () => `Bill ${everNamed.size + 1}`;
  const newRepeat = () => (random.chance(0.04) ? EVERY_OTHER_DAY : random.pick(REPEATS));

  async function add() {
    const first = today() + (random.chance(0.3) ? random.between(1, 2) : random.between(-5, 35));
    const [name, offsets, kind] = [newName(), random.pick(OFFSETS), random.pick(KINDS)];
    const bill = await addToBoth(app, { name, offsets, kind, first, ...newRepeat() });
    bills.push(bill);
    everNamed.set(name, bill);
  }

  /** Often a coming date, so that older ones stay overdue and some are paid out of order. */
  async function onSomeDate(act: (bill: ModelBill, due: number) => Promise<unknown> | false) {
    const bill = random.pick(bills);
    const open = openDatesOf(bill, today());
    const choices = random.chance(0.7) ? open.filter((date) => date >= today()) : open;
    const due = choices[random.chance(0.1) ? 1 : 0];
    return due !== undefined && due <= today() + 45 && (await act(bill, due)) !== false;
  }

  const settle = (isSkip: boolean) =>
    onSomeDate(async (bill, due) => {
      // A bill that varies is paid at its usual figure, so that its estimate stays known.
      const amount = bill.varies ? USUAL_DOLLARS * 100 : undefined;
      const { id } = await repository.pay(bill.id, dayName(due), isSkip ? null : dayName(today()), amount);
      bill.settled.set(due, { id, isSkip });
    });

  const actions: Record<keyof typeof HABITS, () => Promise<unknown>> = {
    pay: () => settle(false),
    skip: () => settle(true),
    async undo() {
      const bill = random.pick(bills);
      const [due, payment] = [...bill.settled].at(-1) ?? [];
      if (due === undefined) return false;
      await repository.unpay({ billId: bill.id, id: payment!.id });
      if (due <= today() && isAutomatic(bill, due)) bill.declined.add(due);
      return bill.settled.delete(due);
    },
    payPart: () =>
      onSomeDate((bill, due) => {
        if (bill.varies || bill.partPaid.has(due)) return false;
        bill.partPaid.set(due, 300);
        const part = { dueDate: dayName(due), paidDate: dayName(today()), amount: 30_000, inFull: false };
        return repository.settle(bill.id, [part]);
      }),
    enterStatement: () =>
      onSomeDate((bill, due) => {
        bill.ownAmounts.set(due, 875);
        return repository.change(bill.id, setDateAmount(dayName(due), 87_500));
      }),
    editDetails() {
      const bill = Object.assign(random.pick(bills), { name: newName(), offsets: random.pick(OFFSETS) });
      everNamed.set(bill.name, bill);
      return repository.set(bill.id, { name: bill.name, reminderOffsets: bill.offsets });
    },
    async editDates() {
      const bill = random.pick(bills);
      const stored = await repository.bill(bill.id);
      const lastKept = Math.max(today(), ...bill.settled.keys(), ...bill.partPaid.keys(), ...bill.autopaid);
      if (stored.endsOn !== null || bill.pausedOn !== null || bill.instalments !== null) return false;
      const [first, repeat] = [lastKept + random.between(1, 20), newRepeat()];
      // The model's bills are yearly for life, or never.
      if (bill.isYearly || repeat.repeatUnit === 'year') return false;
      const terms = monthly(dayName(first), { ...repeat, amount: USUAL_DOLLARS * 100 });
      bill.dates = [...bill.dates.filter((date) => date <= lastKept), ...datesOf({ first, ...repeat })];
      const [kept] = cutAfter(stored.periods, dayName(lastKept));
      return repository.set(bill.id, { periods: [...kept, ...startTimeline(terms, terms.dueDate).periods] });
    },
    pause() {
      const bill = random.pick(bills);
      bill.pausedOn ??= today();
      return repository.setPaused(bill.id, true);
    },
    async resume() {
      const bill = bills.find(({ pausedOn }) => pausedOn !== null);
      if (!bill) return false;
      bill.dates = bill.dates.filter((date) => date <= bill.pausedOn! || date >= today());
      bill.pausedOn = null;
      return repository.setPaused(bill.id, false);
    },
    cancel() {
      const bill = random.pick(bills);
      bill.dates = bill.dates.filter((date) => date <= Math.min(today(), bill.pausedOn ?? Infinity));
      bill.pausedOn = null;
      bill.isEnded = true;
      return repository.change(bill.id, endBill('keep'));
    },
    async replaceBill() {
      const ended = bills.findIndex((bill) => !openDatesOf(bill, today()).some((date) => date > today() - 9));
      const [bill] = bills.splice(ended >= 0 ? ended : random.between(0, bills.length - 1), 1);
      await repository.deleteBill(bill.id);
      await add();
    },
    /** Often just before a due date or on one, as the end of a free trial is. */
    setCancelBy() {
      const bill = random.pick(bills);
      const due = openDatesOf(bill, today()).find((date) => date > today());
      bill.cancelBy =
        due !== undefined && random.chance(0.5)
          ? due - random.between(0, 2)
          : today() + random.between(0, 20);
      return repository.set(bill.id, { cancelBy: dayName(bill.cancelBy) });
    },
    async keep() {
      const bill = bills.find((bill) => (cancelDayOf(bill, today(), today()) ?? Infinity) <= today() + 30);
      if (!bill) return false;
      const last = cancelDayOf(bill, today(), today())!;
      bill.cancelBy = cancelDayOf(bill, last + 1, today()) ?? null;
      return repository.change(bill.id, keepPastCancelDay(dayName(last)));
    },
    async snooze() {
      const withButton = phone.tray().filter((id) => phone.buttonsOf(id).length > 0);
      const [billId, dueDate] = random.pick(withButton)?.split('/') ?? [];
      const bill = bills.find(({ id }) => id === billId);
      const due = dayNumber(dueDate);
      if (
        !bill ||
        bill.pausedOn !== null ||
        isAutomatic(bill, due) ||
        !openDatesOf(bill, today()).includes(due)
      )
        return false;
      bill.snoozes.set(due, today() + 1);
      return repository.snoozeUntilTomorrow(billId, dueDate);
    },
    changeTime: async () => (settings.reminderTime = random.pick(TIMES)),
    setSwitches: async () =>
      Object.assign(settings, {
        furtherAhead: random.chance(0.3),
        untilPaid: random.chance(0.5),
        dailySummary: random.chance(0.3),
      }),
  };
  const habits = Object.entries(HABITS).flatMap(([name, weight]) => Array<string>(weight).fill(name));

  return {
    bills,
    everNamed,
    add,
    /** Returns what was done, if anything. */
    async act() {
      const name = random.pick(habits) as keyof typeof actions;
      return (await actions[name]()) === false ? null : name;
    },
  };
}

export type Person = ReturnType<typeof createPerson>;
