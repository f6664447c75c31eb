import { dayNumber } from './model';

// Notifications as a person reads them. Every bill is named "Bill <number>".

export const OPEN_THE_APP = 'Open the app to keep reminders coming.';

export const isLapseWarning = ({ id }: { id: string }) => id.startsWith('lapse/');

/** How many days ahead a title or a heading puts its date. Undefined when it names none. */
function daysAhead(words: string) {
  const near = ['yesterday', 'today', 'tomorrow'].findIndex((word) => words.toLowerCase().includes(word));
  const [, count] = /(\d+) days/.exec(words) ?? [];
  if (near >= 0) return near - 1;
  return count ? Number(count) * (words.includes('overdue') ? -1 : 1) : undefined;
}

export function read({ id, title = '', body = '' }: { id: string; title?: string; body?: string }) {
  const [billId, date, offset] = id.split('/');
  const day = dayNumber(date) - Number(offset);
  const lines = body.replace(/≈\s/g, '≈').split('\n');
  const text = lines.filter((line) => line !== OPEN_THE_APP);
  const isMerged = billId === 'all';
  /** Each bill that it names, with what it says of it. In a merged one, that is a heading and the bill's entry. */
  const entries = new Map<string, string[]>();
  const mentions: { name: string; date: number; isCancelBy: boolean }[] = [];
  for (const line of isMerged ? text : [title, ...text]) {
    const heading = isMerged ? line.split(':')[0] : line;
    for (const [entry, name] of line.matchAll(/(Bill \d+)(?: \([^)]*\))?/g)) {
      entries.set(name, [...(entries.get(name) ?? []), `${heading}: ${entry}`].sort());
      const ahead = daysAhead(heading);
      if (ahead !== undefined) mentions.push({ name, date: day + ahead, isCancelBy: /cancel/.test(heading) });
    }
  }
  return {
    day,
    isMerged,
    entries,
    mentions,
    names: [...entries.keys()],
    body: text.join('\n'),
    saysToOpen: lines.includes(OPEN_THE_APP),
  };
}
