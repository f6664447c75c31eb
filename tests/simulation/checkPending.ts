import type { SyncOutcome } from '@/state/reminders/reminderSync';
import type { FakePhone } from '../support/fakePhone';
import { dayName, dayNumber, instantOn } from './model';
import { read } from './reading';
import { entriesOf, wordsOf, type Message, type Situation } from './rules';

export const LIMITS = { ios: 60, android: 450 };
/** Android is never asked for a time nearer than this. */
export const LEAD = 10_000;
const DAYS_TO_WARNINGS = [0, 7, 30, 90];

export const slotOf = ({ bill, day }: Pick<Message, 'bill' | 'day'>) => `${bill.id}/${dayName(day)}`;

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

export interface Expected {
  situation: Situation;
  /** Every message that has to be pending, room allowing. */
  ahead: Message[];
  /** The first day that would lack a reminder if all of those were pending and the app never ran again. */
  firstLacking: number;
}

/** What is wrong with what the system holds after a run that succeeded. */
export function* faultsInPending(phone: FakePhone, expected: Expected, outcome: SyncOutcome) {
  const { situation, ahead, firstLacking } = expected;
  const { dailySummary } = situation;
  const timeOn = (day: number) => instantOn(day, situation.reminderTime, situation.timeZone);
  const missing = new Map(ahead.map((message) => [`${message.bill.name}/${message.day}`, message]));
  const pending = phone.pending().map((request) => ({ request, ...read(request) }));
  const days = new Set(pending.map(({ day }) => day));

  for (const { request, day, isMerged, entries, body } of pending) {
    if (!request.firesAt || request.firesAt < timeOn(day) || request.firesAt > timeOn(day) + LEAD)
      yield `${request.id} is mistimed`;
    if (isMerged && request.title !== `Reminders for ${entries.size} bills`) yield `${request.id} miscounts`;
    for (const [name, listed] of entries) {
      const message = missing.get(`${name}/${day}`);
      missing.delete(`${name}/${day}`);
      const says = isMerged ? listed : { title: request.title, body, category: request.categoryIdentifier };
      const should = message && (isMerged ? entriesOf(message, dailySummary) : wordsOf(message));
      if (!isSame(says, should))
        yield `${request.id} says ${JSON.stringify(says)}, not ${JSON.stringify(should)}`;
    }
  }

  const lastDay = outcome.setUntil ? dayNumber(outcome.setUntil) : Infinity;
  for (const message of missing.values())
    if (message.day <= lastDay) yield `${slotOf(message)} is not pending`;
  const isCut = missing.size > 0;
  if (outcome.problem !== (isCut ? 'limit' : null)) yield `the outcome is ${outcome.problem}`;

  const lapse = phone.os === 'ios' ? Math.min(firstLacking, lastDay + 1) : Infinity;
  const warningDays = lapse === Infinity ? [] : DAYS_TO_WARNINGS.map((after) => lapse + after);
  const isCarried = (day: number) => dailySummary && days.has(day) && warningDays.includes(day);
  const warnings = phone.lapseWarnings().map(({ firesAt }) => firesAt);
  if (!isSame(warnings, warningDays.filter((day) => !isCarried(day)).map(timeOn)))
    yield `the lapse warnings are at ${warnings.map((at) => new Date(at!).toJSON())}, not from ${warningDays.map(dayName)}`;
  const isLastOfCut = (index: number) => isCut && index === pending.length - 1;
  if (pending.some(({ saysToOpen, day }, index) => saysToOpen !== (isLastOfCut(index) || isCarried(day))))
    yield "the last of a cut plan and a summary on a warning's day, and no other, must say to open the app";

  const limit = LIMITS[phone.os] - warningDays.length;
  if (pending.length > limit) yield 'over the limit';
  if (isCut && days.size < limit) yield 'cut while more could be merged';
  if (dailySummary && days.size < pending.length) yield 'a day has several, though the summary is on';

  const firstMerged = pending.find(({ isMerged }) => isMerged);
  if (!firstMerged || dailySummary) return;
  if (pending.length - 1 + firstMerged.names.length <= limit) yield 'merged more than the limit calls for';
  const later = pending.filter(({ day }) => day >= firstMerged.day);
  if (new Set(later.map(({ day }) => day)).size < later.length)
    yield 'merged a nearer day before a further one';
}
