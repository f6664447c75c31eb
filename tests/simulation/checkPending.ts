import type { SyncOutcome } from '@/state/reminders/reminderSync';
import type { FakePhone } from '../support/fakePhone';
import { dayName, dayNumber, instantOn } from './model';
import { read } from './reading';
import { headingsOf, wordsOf, type Message, type Situation } from './rules';

export const LIMITS = { ios: 60, android: 450 };
/** Android is never asked for a time nearer than this. */
export const LEAD = 10_000;

export const slotOf = ({ bill, day }: Pick<Message, 'bill' | 'day'>) => `${bill.id}/${dayName(day)}`;

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** What is wrong with what the system holds after a run that succeeded, given every message that lies ahead. */
export function* faultsInPending(
  phone: FakePhone,
  ahead: Message[],
  situation: Situation,
  outcome: SyncOutcome,
) {
  const limit = LIMITS[phone.os];
  const missing = new Map(ahead.map((message) => [`${message.bill.name}/${message.day}`, message]));
  const pending = phone.pending().map((request) => ({ request, ...read(request) }));

  for (const { request, day, isMerged, headings, body } of pending) {
    const at = instantOn(day, situation.reminderTime, situation.timeZone);
    if (!request.firesAt || request.firesAt < at || request.firesAt > at + LEAD)
      yield `${request.id} is mistimed`;
    if (isMerged && request.title !== `Reminders for ${headings.size} bills`) yield `${request.id} miscounts`;
    for (const [name, under] of headings) {
      const message = missing.get(`${name}/${day}`);
      missing.delete(`${name}/${day}`);
      const says = isMerged ? under : { title: request.title, body, category: request.categoryIdentifier };
      const should = message && (isMerged ? headingsOf(message) : wordsOf(message));
      if (!isSame(says, should))
        yield `${request.id} says ${JSON.stringify(says)}, not ${JSON.stringify(should)}`;
    }
  }

  const lastDay = outcome.setUntil ? dayNumber(outcome.setUntil) : Infinity;
  for (const message of missing.values())
    if (message.day <= lastDay) yield `${slotOf(message)} is not pending`;
  const isCut = missing.size > 0;
  if (pending.length > limit) yield 'over the limit';
  if (outcome.problem !== (isCut ? 'limit' : null)) yield `the outcome is ${outcome.problem}`;
  if (isCut && new Set(pending.map(({ day }) => day)).size < limit) yield 'cut while more could be merged';
  if (pending.some(({ saysToOpen }, index) => saysToOpen !== (isCut && index === pending.length - 1)))
    yield 'the last of a cut plan, and no other, must say to open the app';

  const firstMerged = pending.find(({ isMerged }) => isMerged);
  if (!firstMerged) return;
  if (pending.length - 1 + firstMerged.names.length <= limit) yield 'merged more than the limit calls for';
  const later = pending.filter(({ day }) => day >= firstMerged.day);
  if (new Set(later.map(({ day }) => day)).size < later.length)
    yield 'merged a nearer day before a further one';
}
