import { STATUS_TERMS } from './columnScores';
import { NONE } from './questions';
import { readHeading } from './readHeading';
import type { Row } from './row';

export type Status = (typeof STATUS_TERMS)[number];

const PAID_TERMS = ['overdue', 'unpaid', 'paid'] as const;
const STOPPED_TERMS = ['finished', 'paused'] as const;

/** A name or a note such as "Netflix (cancelled)" may say that the bill has stopped. */
function mentionedStop(row: Row): Status | undefined {
  for (const { text } of row.remarks()) {
    const term = STOPPED_TERMS.find((each) => row.reader.words.fit(text, each) > 0);
    if (term && row.askWord<Status>('status', text, ['active', term]) === term) return term;
  }
  return undefined;
}

/** What the row's status column says, or else its heading. Its own words may still say that it has stopped. */
export function statedStatus(row: Row): Status | undefined {
  const heading = readHeading(row);
  const stated = row.meaning('status', STATUS_TERMS) ?? STATUS_TERMS.find((term) => term === heading);
  const hasStopped = STOPPED_TERMS.some((term) => term === stated);
  return (hasStopped ? undefined : mentionedStop(row)) ?? stated;
}

const isNotedAsPaid = (row: Row): boolean =>
  row
    .remarks()
    .some(
      ({ text }) =>
        row.reader.words.means(text, 'paid') && row.askWord('notes', text, [NONE, 'paid']) !== NONE,
    );

/** All that a typed row says of where its bill stands, of which the weightiest counts. */
export function readStatus(row: Row): Status | undefined {
  const stated = statedStatus(row);
  if (stated === 'finished' || row.isYes('archived')) return 'finished';
  if (stated === 'overdue') return stated;
  const answer = row.reader.words.meaningOf(row.cell('paid') ?? '', ['yes', 'no']);
  const ticked = answer ? (answer === 'yes' ? 'paid' : 'unpaid') : row.meaning('paid', PAID_TERMS);
  if (ticked) return ticked;
  if (stated !== 'unpaid' && row.cell('paid_date') !== undefined) return 'paid';
  return stated ?? (isNotedAsPaid(row) ? 'paid' : undefined);
}
