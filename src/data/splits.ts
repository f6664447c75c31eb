import { breakDown, type Split, type SplitInput, type SplitPerson } from '@/domain/split';
import type { SqlConnection } from '@/platform/sqlite';
import type { Database } from './database';
import { insertRows } from './insertRows';
import { timestamp, type Stamps } from './stamps';

export interface SplitRepository {
  /** Newest first. */
  listSplits: () => Promise<Split[]>;
  saveSplit: (input: SplitInput) => Promise<Split>;
  deleteSplit: (id: string) => Promise<void>;
  restoreSplit: (split: Split) => Promise<void>;
}

export async function selectSplits(sql: SqlConnection): Promise<Split[]> {
  const rows = await sql.all<Omit<Split, 'people' | 'tipOnPreTax'> & { tipOnPreTax: number }>(
    `SELECT id, title, currency, subtotal, tax, tip_basis_points AS tipBasisPoints, tip_on_pre_tax AS tipOnPreTax,
       method, created_at AS createdAt FROM splits ORDER BY created_at DESC, id`,
  );
  const splits = new Map(
    rows.map((row): [string, Split] => [row.id, { ...row, tipOnPreTax: row.tipOnPreTax === 1, people: [] }]),
  );
  const people = await sql.all<SplitPerson & { splitId: string }>(
    `SELECT split_id AS splitId, name, basis_points AS basisPoints, custom_amount AS customAmount
     FROM split_people ORDER BY split_id, position`,
  );
  for (const { splitId, ...person } of people) splits.get(splitId)?.people.push(person);
  return [...splits.values()];
}

export async function insertSplits(sql: SqlConnection, splits: readonly Split[]): Promise<void> {
  const splitRows = splits.map((split) => ({
    id: split.id,
    title: split.title,
    currency: split.currency,
    subtotal: split.subtotal,
    tax: split.tax,
    tip_basis_points: split.tipBasisPoints,
    tip_on_pre_tax: Number(split.tipOnPreTax),
    method: split.method,
    created_at: split.createdAt,
  }));
  const peopleRows = splits.flatMap((split) =>
    breakDown(split).people.map(({ name, total }, position) => ({
      split_id: split.id,
      position,
      name,
      basis_points: split.people[position]?.basisPoints ?? null,
      custom_amount: split.people[position]?.customAmount ?? null,
      computed_total: total,
    })),
  );
  await insertRows(sql, 'splits', splitRows);
  await insertRows(sql, 'split_people', peopleRows);
}

export const createSplitRepository = ({ read, write }: Database, stamps: Stamps): SplitRepository => ({
  listSplits: () => read(selectSplits),
  saveSplit: (input) =>
    write(async (sql) => {
      const split = { ...input, id: stamps.newId(), createdAt: timestamp(stamps) };
      await insertSplits(sql, [split]);
      return split;
    }),
  deleteSplit: (id) => write(async (sql) => void (await sql.run('DELETE FROM splits WHERE id = ?', [id]))),
  restoreSplit: (split) => write((sql) => insertSplits(sql, [split])),
});
