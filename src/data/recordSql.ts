import { listFields, type Fields, type Kind } from '@/domain/records/fields';
import type { Clause } from './clause';

/** What each column of a table holds: a property of the item, or something worked out from it. */
export type Columns<Item> = Record<string, keyof Item | ((item: Item) => unknown)>;

/** The columns of a record's own fields. A table adds those that it derives, such as one to search in. */
export const columnsOf = <Item>(fields: Fields<Item>): Record<string, keyof Item> =>
  Object.fromEntries(listFields(fields).map(({ column, key }) => [column, key as keyof Item]));

const AS_JSON: Record<Kind<unknown>['storedAs'], (column: string) => string> = {
  plain: (column) => column,
  flag: (column) => `CASE ${column} WHEN 1 THEN json('true') WHEN 0 THEN json('false') END`,
  json: (column) => `json(${column})`,
};

/**
 * A row as a JSON object that parses straight to its record. `lists` adds properties that hold other records,
 * each from a SELECT of one JSON value.
 */
export function recordAsJson<Item>(fields: Fields<Item>, lists: Record<string, Clause> = {}): Clause {
  const pairs = [
    ...listFields(fields).map(({ key, column, kind }) => `'${key}', ${AS_JSON[kind.storedAs](column)}`),
    ...Object.entries(lists).map(([key, { text }]) => `'${key}', json((${text}))`),
  ];
  return {
    text: `json_object(${pairs.join(', ')})`,
    values: Object.values(lists).flatMap(({ values }) => values),
  };
}
