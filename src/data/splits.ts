import { Refusal } from '@/domain/ledger/refusal';
import { PERSON_FIELDS } from '@/domain/records/personFields';
import { SPLIT_FIELDS } from '@/domain/records/splitFields';
import { distinctNames, ownName } from '@/domain/splits/names';
import { breakDown, MAX_SPLITS, type Split, type SplitInput, type SplitPerson } from '@/domain/splits/split';
import type { SqlConnection } from '@/platform/sqlite';
import { clause, fixed, selectJson, type Clause } from './clause';
import type { Database } from './database';
import { deleteRows } from './deleteRows';
import { insertEach } from './insertRows';
import { columnsOf, recordAsJson, type Columns } from './recordSql';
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

/** Newest first. `which` is a condition on the table `splits`. */
export async function selectSplits(sql: SqlConnection, which = fixed('true')): Promise<Split[]> {
  const { splits } = await selectJson<{ splits: Split[] }>(
    sql,
    clause`SELECT json_group_array(${SPLIT_AS_JSON}) AS splits
      FROM (SELECT * FROM splits WHERE ${which} ORDER BY created_at DESC, id) AS splits`,
  );
  for (const { people } of splits) for (const person of people) person.name = ownName(person.name);
  return splits;
}

/** Refuses to pass `MAX_SPLITS`. */
export async function insertSplits(sql: SqlConnection, splits: readonly Split[]): Promise<void> {
  if (splits.length === 0) return;
  const { stored } = await sql.one<{ stored: number }>('SELECT count(*) AS stored FROM splits');
  if (stored + splits.length > MAX_SPLITS) throw new Refusal('full');
  const people = splits.flatMap((split) => {
    const totals = breakDown(split).people;
    return split.people.map((person, position) => ({
      ...person,
      splitId: split.id,
      position,
      total: totals[position]?.total ?? 0,
    }));
  });
  await insertEach(sql, 'splits', columnsOf(SPLIT_FIELDS), splits);
  await insertEach(sql, 'split_people', PERSON_COLUMNS, people);
}

async function selectNames(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.all<{ name: string }>(
    `SELECT name FROM (SELECT id, created_at FROM splits ORDER BY created_at DESC LIMIT ${SPLITS_TO_NAME_FROM})
     JOIN split_people ON split_id = id GROUP BY name ORDER BY max(created_at) DESC, position`,
  );
  return distinctNames(rows.map(({ name }) => ownName(name)));
}

const lastOfBill = (billId: string): Clause =>
  clause`id = (SELECT id FROM splits WHERE bill_id = ${billId} ORDER BY created_at DESC, id LIMIT 1)`;
const amongIds = (ids: readonly string[]): Clause =>
  clause`id IN (SELECT value FROM json_each(${JSON.stringify(ids)}))`;

export const createSplitRepository = ({ read, write }: Database, stamps: Stamps): SplitRepository => ({
  listSplits: () => read(selectSplits),
  getSplit: (id) => read(async (sql) => (await selectSplits(sql, clause`id = ${id}`))[0] ?? null),
  getLastSplitOfBill: (billId) =>
    read(async (sql) => (await selectSplits(sql, lastOfBill(billId)))[0] ?? null),
  listSplitNames: () => read(selectNames),
  saveSplit: (input) =>
    write(async (sql) => {
      const split = { ...input, id: stamps.newId(), createdAt: timestamp(stamps) };
      await insertSplits(sql, [split]);
      return split;
    }),
  changeSplits: (ids, rule) =>
    write(async (sql) => {
      const before = await selectSplits(sql, amongIds(ids));
      await deleteRows(sql, 'splits', before);
      await insertSplits(sql, before.map(rule));
      return before;
    }),
  deleteSplit: (id) => write(async (sql) => void (await sql.run('DELETE FROM splits WHERE id = ?', [id]))),
  restoreSplit: (split) => write((sql) => insertSplits(sql, [split])),
});
