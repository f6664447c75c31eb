import { Refusal } from '@/domain/ledger/refusal';
import { PERSON_FIELDS } from '@/domain/records/personFields';
import { REPAYMENT_FIELDS } from '@/domain/records/repaymentFields';
import { SPLIT_FIELDS } from '@/domain/records/splitFields';
import type { SplitChange, SplitRule } from '@/domain/splits/changes';
import type { RecentSplit } from '@/domain/splits/names';
import { MAX_REPAYMENTS, type Repayment, type SplitBook } from '@/domain/splits/repayment';
import { MAX_SPLITS, totalsOf, type Split, type SplitInput, type SplitPerson } from '@/domain/splits/split';
import type { SqlConnection } from '@/platform/sqlite';
import { without } from './bills';
import { clause, fixed, selectJson, type Clause } from './clause';
import type { Database } from './database';
import { deleteRows } from './deleteRows';
import { insertEach } from './insertRows';
import { columnsOf, recordAsJson, type Columns } from './recordSql';
import { contextOf, timestamp, type Stamps } from './stamps';

export interface SplitRepository {
  getSplitBook: () => Promise<SplitBook>;
  getSplitsOfBill: (source: BillDate) => Promise<SplitsOfBill>;
  /** The latest splits, whose people and groups the form offers. Newest first. */
  listRecentSplits: () => Promise<RecentSplit[]>;
  saveSplit: (input: SplitInput) => Promise<Split>;
  changeSplits: (rule: SplitRule) => Promise<SplitChange>;
  revertSplitChange: (change: SplitChange) => Promise<void>;
}

interface SplitsOfBill {
  /** The one that this payment or date has already. */
  same: Split | null;
  /** Those for a date near this one, the nearest first. One from 1.1.0 has no date, and goes by when it was saved. */
  near: Split[];
  last: Split | null;
}

type BillDate = Pick<SplitInput, 'billId' | 'dueDate' | 'paymentId'>;

/** These are read again after every write, so they must not cost more as splits pile up. */
const RECENT_SPLITS = 200;

const NEAR_DAYS = 45;

const NEWEST_FIRST = fixed('coalesce(split_date, substr(created_at, 1, 10)) DESC, created_at DESC, id');

const SPLIT_AS_JSON = recordAsJson(SPLIT_FIELDS, {
  people: clause`SELECT json_group_array(${recordAsJson(PERSON_FIELDS)})
    FROM (SELECT * FROM split_people WHERE split_id = splits.id ORDER BY position)`,
});

const PERSON_COLUMNS: Columns<SplitPerson & { splitId: string; position: number; total: number }> = {
  ...columnsOf(PERSON_FIELDS),
  split_id: 'splitId',
  position: 'position',
  computed_total: 'total',
};

/** `which` is a condition on the table `splits`. */
export async function selectSplits(
  sql: SqlConnection,
  which = fixed('true'),
  order = NEWEST_FIRST,
): Promise<Split[]> {
  const { splits } = await selectJson<{ splits: Split[] }>(
    sql,
    clause`SELECT json_group_array(${SPLIT_AS_JSON}) AS splits
      FROM (SELECT * FROM splits WHERE ${which} ORDER BY ${order}) AS splits`,
  );
  return splits;
}

async function refuseIfFull(sql: SqlConnection, table: string, mostStored: number): Promise<void> {
  const { stored } = await sql.one<{ stored: number }>(`SELECT count(*) AS stored FROM ${table}`);
  if (stored > mostStored) throw new Refusal('full');
}

/** Refuses to pass `MAX_SPLITS`. */
export async function insertSplits(sql: SqlConnection, splits: readonly Split[]): Promise<void> {
  if (splits.length === 0) return;
  await refuseIfFull(sql, 'splits', MAX_SPLITS - splits.length);
  const people = splits.flatMap((split) => {
    const totals = totalsOf(split);
    return split.people.map((person, position) => ({
      ...person,
      splitId: split.id,
      position,
      total: totals[position] ?? 0,
    }));
  });
  await insertEach(sql, 'splits', columnsOf(SPLIT_FIELDS), splits);
  await insertEach(sql, 'split_people', PERSON_COLUMNS, people);
}

/** Newest first. */
export async function selectRepayments(sql: SqlConnection): Promise<Repayment[]> {
  const { repayments } = await selectJson<{ repayments: Repayment[] }>(
    sql,
    clause`SELECT json_group_array(${recordAsJson(REPAYMENT_FIELDS)}) AS repayments
      FROM (SELECT * FROM repayments ORDER BY created_at DESC, id)`,
  );
  return repayments;
}

/** Refuses to pass `MAX_REPAYMENTS`. */
export async function insertRepayments(sql: SqlConnection, repayments: readonly Repayment[]): Promise<void> {
  if (repayments.length === 0) return;
  await refuseIfFull(sql, 'repayments', MAX_REPAYMENTS - repayments.length);
  await insertEach(sql, 'repayments', columnsOf(REPAYMENT_FIELDS), repayments);
}

const selectBook = async (sql: SqlConnection): Promise<SplitBook> => ({
  splits: await selectSplits(sql),
  repayments: await selectRepayments(sql),
});

async function replaceRecords(sql: SqlConnection, removed: SplitBook, added: SplitBook): Promise<void> {
  // An Undo may come after a later change, so what it brings back may be stored again.
  await deleteRows(sql, 'splits', [...removed.splits, ...added.splits]);
  await deleteRows(sql, 'repayments', [...removed.repayments, ...added.repayments]);
  await insertSplits(sql, added.splits);
  await insertRepayments(sql, added.repayments);
}

const onlyIn = (book: SplitBook, other: SplitBook): SplitBook => ({
  splits: without(book.splits, other.splits),
  repayments: without(book.repayments, other.repayments),
});

async function selectNewest(sql: SqlConnection, which: Clause): Promise<Split | null> {
  const newest = clause`id = (SELECT id FROM splits WHERE ${which} ORDER BY ${NEWEST_FIRST} LIMIT 1)`;
  return (await selectSplits(sql, newest))[0] ?? null;
}

function selectNear(sql: SqlConnection, { billId, dueDate }: BillDate): Promise<Split[]> {
  const daysApart = clause`abs(julianday(coalesce(bill_due_date, split_date, created_at)) - julianday(${dueDate}))`;
  return selectSplits(sql, clause`bill_id = ${billId} AND ${daysApart} <= ${NEAR_DAYS}`, daysApart);
}

/** A date's split counts for any of its payments, unless it was made for another one that is still there. */
const isSplitOf = ({ billId, dueDate, paymentId }: BillDate): Clause =>
  clause`bill_id = ${billId} AND (payment_id = ${paymentId} OR coalesce(bill_due_date, split_date) = ${dueDate}
    AND (${paymentId} IS NULL OR NOT EXISTS (SELECT 1 FROM payments WHERE payments.id = payment_id)))`;

async function selectRecent(sql: SqlConnection): Promise<RecentSplit[]> {
  const { splits } = await selectJson<{ splits: RecentSplit[] }>(
    sql,
    clause`SELECT json_group_array(json_object('group', group_name, 'paidBy', paid_by, 'payTo', pay_to, 'people',
        json((SELECT json_group_array(json_object('name', name))
          FROM (SELECT name FROM split_people WHERE split_id = splits.id ORDER BY position))))) AS splits
      FROM (SELECT * FROM splits ORDER BY created_at DESC, id LIMIT ${RECENT_SPLITS}) AS splits`,
  );
  return splits;
}

export const createSplitRepository = ({ read, write }: Database, stamps: Stamps): SplitRepository => ({
  getSplitBook: () => read(selectBook),
  getSplitsOfBill: (source) =>
    read(async (sql) => {
      const last = await selectNewest(sql, clause`bill_id = ${source.billId}`);
      if (!last) return { same: null, near: [], last };
      return { same: await selectNewest(sql, isSplitOf(source)), near: await selectNear(sql, source), last };
    }),
  listRecentSplits: () => read(selectRecent),
  saveSplit: (input) =>
    write(async (sql) => {
      const split = { ...input, id: stamps.newId(), createdAt: timestamp(stamps), updatedAt: null };
      await insertSplits(sql, [split]);
      return split;
    }),
  changeSplits: (rule) =>
    write(async (sql) => {
      const before = await selectBook(sql);
      const after = rule(before, contextOf(stamps));
      const change = { removed: onlyIn(before, after), added: onlyIn(after, before) };
      await replaceRecords(sql, change.removed, change.added);
      return change;
    }),
  revertSplitChange: ({ removed, added }) => write((sql) => replaceRecords(sql, added, removed)),
});
