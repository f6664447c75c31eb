import { everyDateOf } from '../bills/periods';
import {
  dueDateOn,
  firstDueDateAfter,
  lastDueDateBy,
  offWeekend,
  periodOn,
  unmovedDateOf,
  type Timeline,
} from '../bills/timeline';
import { addDays, earlierOf, FIRST_DAY, LAST_DAY, laterOf, type Day } from '../calendar/day';
import type { DayRange } from '../history/history';
import { amend, type LedgerRule } from '../ledger/ledger';
import { DateRefusal, Refusal, type DateProblem } from '../ledger/refusal';
import { carry } from './carry';

/** The days that a due date can be moved to: those strictly between the dates on either side of it. */
export function roomAround(timeline: Timeline, dueDate: Day): DayRange {
  const dates = everyDateOf(timeline);
  const [previous, next] = [lastDueDateBy(dates, addDays(dueDate, -1)), firstDueDateAfter(dates, dueDate)];
  return {
    from: previous ? addDays(previous.dueDate, 1) : FIRST_DAY,
    to: next ? addDays(next.dueDate, -1) : LAST_DAY,
  };
}

export function findMoveProblem({ from, to }: DayRange, day: Day): DateProblem | null {
  if (day < from) return { kind: 'tooEarly', previous: addDays(from, -1) };
  return day > to ? { kind: 'tooLate', next: addDays(to, 1) } : null;
}

/** Moves one date, with its payments and its own amount. No other date changes. */
export const moveDate =
  (dueDate: Day, day: Day): LedgerRule =>
  (ledger, context) => {
    const { bill, payments } = ledger;
    const date = dueDateOn(bill, dueDate);
    if (!date) throw new Refusal('notOwed');
    const problem = findMoveProblem(roomAround(bill, dueDate), day);
    if (problem) throw new DateRefusal(problem);
    if (day !== dueDate && payments.some((payment) => payment.dueDate === day))
      throw new Refusal('datesClash');

    const unmoved = unmovedDateOf(date);
    const others = Object.entries(bill.movedDates).filter(([from]) => from !== unmoved);
    const own = day === offWeekend(periodOn(bill, dueDate), unmoved) ? [] : [[unmoved, day]];
    const movedDates = Object.fromEntries([...others, ...own].sort());
    const moved = carry(
      { bill: { ...bill, movedDates }, payments },
      {
        placeOf: (other) => (other === dueDate ? day : other),
        sameDatesUpTo: (last) => (dueDate <= last ? laterOf(last, day) : earlierOf(last, addDays(day, -1))),
      },
      context.today,
    );
    return amend({ bill, payments: moved.payments }, moved.bill, context);
  };
