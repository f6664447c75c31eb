import type { Period } from '../bills/timeline';
import {
  listFields,
  readField,
  readFields,
  writeFields,
  type Cells,
  type CellSource,
} from '../records/fields';
import { LIST_SEPARATOR } from '../records/kinds';
import { PERIOD_FIELDS } from '../records/periodFields';

// A bill's earlier periods share one cell, each as a sentence, which a spreadsheet leaves alone:
//   from 2027-01-05 to 2027-02-19 at 500.00 USD every 1 month since 2027-01-05 on 5 20
// Any other field follows as ` (header: value)`, unless it is at its default.

const HEADER = 'earlier_periods';
const SENTENCE = /^from (\S+) to (\S+) at (\S+) (\S+) every (\S+) (\S+) since (\S+)(?: on ([\d ]+))?$/;
const IN_SENTENCE = [
  'starts_on',
  'ends_on',
  'amount',
  'currency',
  'repeat_every',
  'repeat_unit',
  'first_due_date',
  'days_of_month',
];
const OTHER_FIELDS = listFields(PERIOD_FIELDS).filter(({ header }) => !IN_SENTENCE.includes(header));

function writePeriod(period: Period): string {
  const currencyOn = (): string => period.currency;
  const cells = writeFields(PERIOD_FIELDS, period, currencyOn);
  const [from, to, amount, currency, every, unit, since, days] = IN_SENTENCE.map((header) => cells[header]);
  const others = OTHER_FIELDS.filter(
    (field) =>
      field.default === undefined || cells[field.header] !== field.kind.write(field.default, currencyOn),
  );
  return [
    `from ${from} to ${to} at ${amount} ${currency} every ${every} ${unit} since ${since}`,
    ...(days ? [`on ${days}`] : []),
    ...others.map(({ header }) => `(${header}: ${cells[header]})`),
  ].join(' ');
}

export const writeEarlierPeriods = (periods: readonly Period[]): string =>
  periods.map(writePeriod).join(LIST_SEPARATOR);

function readPeriod(text: string, fail: () => never): Period {
  const [sentence = '', ...others] = text.trim().split(' (');
  const [, ...words] = SENTENCE.exec(sentence) ?? fail();
  const cells: Partial<Cells> = Object.fromEntries(
    IN_SENTENCE.map((header, index) => [header, words[index]]),
  );
  for (const other of others) {
    const [, header = '', cell] = /^(\w+): (.+)\)$/.exec(other) ?? fail();
    cells[header] = OTHER_FIELDS.some((field) => field.header === header) ? cell : fail();
  }
  const source: CellSource = {
    hasColumn: (header) => header in cells,
    cellOf: (header) => cells[header],
    fail,
  };
  return readFields(PERIOD_FIELDS, source, () => readField(PERIOD_FIELDS.currency, source));
}

/** They must be in order, and end before `current` starts. */
export function readEarlierPeriods(row: CellSource, current: Period): Period[] {
  const fail = (): never => row.fail({ is: 'badList' }, HEADER);
  const sentences = row.cellOf(HEADER, 'list', () => current.currency)?.split(/\/(?=\s*from )/) ?? [];
  const periods = sentences.map((sentence) => readPeriod(sentence, fail));
  const isInOrder = periods.every(
    ({ startsOn, endsOn }, index) =>
      endsOn !== null && startsOn <= endsOn && endsOn < (periods[index + 1] ?? current).startsOn,
  );
  return isInOrder ? periods : fail();
}
