import { Refusal } from '@/domain/ledger/refusal';
import { distinctNames, ownName } from '@/domain/splits/names';
import { breakDown, MAX_SPLITS, type Split, type SplitInput, type SplitPerson } from '@/domain/splits/split';
import type { SqlConnection, SqlValue } from '@/platform/sqlite';
import type { Database } from './database';
import { deleteRows } from './deleteRows';
import { insertRows } from './insertRows';
import { timestamp, type Stamps } from './stamps';

export interface SplitRepository {
  /** Newest first. */
  listSplits: () => Promise<Split[]>;
  getSplit: (id: string) => Promise<Split | null>;
  getLastSplitOfBill: (billId: string) => Promise<Split | null>;
  /** The people of the latest splits, the most recent first. */
  listSplitNames: () => Promise<string[]>;
  saveSplit: (input: SplitInput) => Promise<Split>;
  /** Applies the rule to those that are still stored, and gives them back as they were. */
  changeSplits: (ids: readonly string[], rule: (split: Split) => Split) => Promise<Split[]>;
  deleteSplit: (id: string) => Promise<void>;
  restoreSplit: (split: Split) => Promise<void>;
}

/** Names are read again after every write, so they must not cost more as splits pile up. */
const SPLITS_TO_NAME_FROM = 200;

type SplitRow = Omit<Split, 'people' | 'tipOnPreTax'> & { tipOnPreTax: number; people: string };
type PersonCells = [
  name: string,
  basisPoints: number | null,
  customAmount: number | null,
  hasPaidBack: number,
];

// As one JSON value a split: rows are slow to cross from SQLite.
const PEOPLE = `SELECT json_group_array(json_array(name, basis_points, custom_amount, has_paid_back))
  FROM (SELECT * FROM split_people WHERE split_id = splits.id ORDER BY position)`;

const toPerson = ([name, basisPoints, customAmount, hasPaidBack]: PersonCells): SplitPerson => ({
  name: ownName(name),
  basisPoints,
  customAmount,
  hasPaidBack: hasPaidBack === 1,
});

/** Newest first. `which` is a condition on the table `splits`. */
export async function selectSplits(
  sql: SqlConnection,
  which = 'true',
  values: SqlValue[] = [],
): Promise<Split[]> {
  const rows = await sql.all<SplitRow>(
    `SELECT id, title, currency, subtotal, tax, tip_basis_points AS tipBasisPoints, tip_on_pre_tax AS tipOnPreTax,
       method, bill_id AS billId, paid_by AS paidBy, created_at AS createdAt, (${PEOPLE}) AS people
     FROM splits WHERE ${which} ORDER BY created_at DESC, id`,
    values,
  );
  return rows.map((row) => ({
    ...row,
    tipOnPreTax: row.tipOnPreTax === 1,
    people: (JSON.parse(row.people) as PersonCells[]).map(toPerson),
  }));
}

/** Refuses to pass `MAX_SPLITS`. */
export async function insertSplits(sql: SqlConnection, splits: readonly Split[]): Promise<void> {
  if (splits.length === 0) return;
  const { stored } = await sql.one<{ stored: number }>('SELECT count(*) AS stored FROM splits');
  if (stored + splits.length > MAX_SPLITS) throw new Refusal('full');
  const splitRows = splits.map((split) => ({
    id: split.id,
    title: split.title,
    currency: split.currency,
    subtotal: split.subtotal,
    tax: split.tax,
    tip_basis_points: split.tipBasisPoints,
    tip_on_pre_tax: Number(split.tipOnPreTax),
    method: split.method,
    bill_id: split.billId,
    paid_by: split.paidBy,
    created_at: split.createdAt,
  }));
  const peopleRows = splits.flatMap((split) => {
    const { people } = breakDown(split);
    return split.people.map((person, position) => ({
      split_id: split.id,
      position,
      name: person.name,
      basis_points: person.basisPoints,
      custom_amount: person.customAmount,
      computed_total: people[position]?.total ?? 0,
      has_paid_back: Number(person.hasPaidBack),
    }));
  });
  await insertRows(sql, 'splits', splitRows);
  await insertRows(sql, 'split_people', peopleRows);
}

async function selectNames(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    `SELECT name FROM (SELECT id, created_at FROM splits ORDER BY created_at DESC LIMIT ${SPLITS_TO_NAME_FROM})
     JOIN split_people ON split_id = id GROUP BY name ORDER BY max(created_at) DESC, position`,
  );
  return distinctNames(rows.map(({ name }) => ownName(name)));
}

const LAST_OF_BILL = 'id = (SELECT id FROM splits WHERE bill_id = ? ORDER BY created_at DESC, id LIMIT 1)';
const AMONG_IDS = 'id IN (SELECT value FROM json_each(?))';

export const createSplitRepository = ({ read, write }: Database, stamps: Stamps): SplitRepository => ({
  listSplits: () => read(selectSplits),
  getSplit: (id) => read(async (sql) => (await selectSplits(sql, 'id = ?', [id]))[0] ?? null),
  getLastSplitOfBill: (billId) =>
    read(async (sql) => (await selectSplits(sql, LAST_OF_BILL, [billId]))[0] ?? null),
  listSplitNames: () => read(selectNames),
  saveSplit: (input) =>
    write(async (sql) => {
      const split = { ...input, id: stamps.newId(), createdAt: timestamp(stamps) };
      await insertSplits(sql, [split]);
      return split;
    }),
  changeSplits: (ids, rule) =>
    write(async (sql) => {
      const before = await selectSplits(sql, AMONG_IDS, [JSON.stringify(ids)]);
      await deleteRows(sql, 'splits', before);
      await insertSplits(sql, before.map(rule));
      return before;
    }),
  deleteSplit: (id) => write(async (sql) => void (await sql.run('DELETE FROM splits WHERE id = ?', [id]))),
  restoreSplit: (split) => write((sql) => insertSplits(sql, [split])),
});
