import type { SqlConnection, SqlValue } from '@/platform/sqlite';

/** A piece of a statement with its values, so that pieces can be joined without counting question marks. */
export interface Clause {
  text: string;
  values: SqlValue[];
}

/** For SQL that the app wrote, never for anything typed. */
export const fixed = (text: string): Clause => ({ text, values: [] });

/** A clause is written in, and anything else is bound. */
export function clause(texts: TemplateStringsArray, ...parts: (Clause | SqlValue)[]): Clause {
  const pieces = parts.map((part) =>
    typeof part === 'object' && part !== null ? part : { text: '?', values: [part] },
  );
  return {
    text: texts.map((text, index) => text + (pieces[index]?.text ?? '')).join(''),
    values: pieces.flatMap(({ values }) => values),
  };
}

export const allOf = (...conditions: (Clause | false)[]): Clause =>
  conditions.reduce<Clause>((all, next) => (next ? clause`${all} AND ${next}` : all), fixed('true'));

/** Runs a SELECT of one row whose columns are JSON. That is a whole screen in one statement. */
export async function selectJson<Columns>(sql: SqlConnection, { text, values }: Clause): Promise<Columns> {
  const row = await sql.one<Record<string, string | null>>(text, values);
  return Object.fromEntries(
    Object.entries(row).map(([name, json]) => [name, JSON.parse(json ?? 'null')]),
  ) as Columns;
}
