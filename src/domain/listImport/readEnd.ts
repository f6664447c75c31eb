// An end that a row mentions only in passing, as in "6 payments left", "until June 2027" or "Sofa 3/10".
import type { BillRecord } from '../bills/bill';
import { MAX_INSTALMENTS } from '../bills/timeline';
import { isDay, lastDayOf, monthOf } from '../calendar/day';
import { readDate } from './dateSpellings';
import { NONE } from './questions';
import type { Row } from './row';

const PART_OF_WHOLE = /(?:^|[\s(])(\d{1,3}) ?(?:\/|of) ?(\d{1,3})(?:$|[\s)])/;

/** What the text could mean: a last day, or how many payments are left. */
function readingsOf(text: string): string[] {
  const [, nth, total] = (PART_OF_WHOLE.exec(text) ?? []).map(Number);
  const day = readDate(/\d[\d./-]{5,}\d/.exec(text)?.[0] ?? text, []);
  const month = readDate(`1 ${text}`, []);
  const count = nth && total ? total - nth + 1 : Number(/^\D*(\d{1,3})\D*$/.exec(text)?.[1]);
  return [
    ...(day && isDay(day) ? [`until ${day}`] : []),
    ...(month && isDay(month) ? [`until ${lastDayOf(monthOf(month))}`] : []),
    ...(count >= 1 && count <= MAX_INSTALMENTS ? [`instalments ${count}`] : []),
  ];
}

export function readMentionedEnd(row: Row): Partial<BillRecord> {
  const { words } = row.reader;
  if (row.cell('ends_on') ?? row.cell('instalments')) return {};
  const column = (['notes', 'name'] as const).find((each) => {
    const text = row.cell(each) ?? '';
    const hasWord = words.fit(text, 'endsOn') > 0 || words.fit(text, 'instalments') > 0;
    return (hasWord && /\d/.test(text)) || PART_OF_WHOLE.test(text);
  });
  if (!column) return {};
  const text = row.cell(column) ?? '';
  const [kind, value = ''] = row.askWord(column, text, [NONE, ...readingsOf(text)]).split(' ');
  if (kind === NONE) return {};
  return kind === 'until' ? { endsOn: value } : { instalments: Number(value) };
}
