import { dayNumber } from './model';

// Notifications as a person reads them. Every bill is named "Bill <number>".

export const OPEN_THE_APP = 'Open the app to keep reminders coming.';

export function read({ id, title = '', body = '' }: { id: string; title?: string; body?: string }) {
  const [billId, date, offset] = id.split('/');
  const lines = body.replace(/≈\s/g, '≈').split('\n');
  const text = lines.filter((line) => line !== OPEN_THE_APP);
  const isMerged = billId === 'all';
  /** Each bill that it names, with the headings that a merged one puts it under. */
  const headings = new Map<string, string[]>();
  for (const line of isMerged ? text : [title]) {
    for (const name of line.match(/Bill \d+/g) ?? [])
      headings.set(name, [...(headings.get(name) ?? []), line.split(':')[0]]);
  }
  return {
    day: dayNumber(date) - Number(offset),
    isMerged,
    headings,
    names: [...headings.keys()],
    body: text.join('\n'),
    saysToOpen: lines.includes(OPEN_THE_APP),
  };
}
