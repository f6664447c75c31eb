import { listFields, type ListedField } from '../records/fields';

/** The columns of one of the export's files. */
export interface CsvLayout<Header extends string = string> {
  /** Those of 1.1.0, in their order. They never move. */
  established: readonly Header[];
  /** Those, and then one for each field that has been described since. */
  headers: string[];
  fields: ListedField[];
}

export function csvLayout<const Header extends string>(
  established: readonly Header[],
  ...descriptions: object[]
): CsvLayout<Header> {
  const fields = descriptions.flatMap((description) => listFields(description));
  return {
    established,
    fields,
    headers: [...new Set([...established, ...fields.map(({ header }) => header)])],
  };
}
