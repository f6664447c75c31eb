import { resolve } from 'node:path';
import ts from 'typescript';
import { describe, expect, it } from 'vitest';
import { openLedger } from '../../../tests/support/ledger';
import { OWN_LAYOUTS } from '../listImport/columns';
import { BILL_FIELDS } from './billFields';
import { listFields } from './fields';
import { PAYMENT_FIELDS } from './paymentFields';
import { PERIOD_FIELDS } from './periodFields';
import { PERSON_FIELDS } from './personFields';
import { SPLIT_FIELDS } from './splitFields';

const RECORDS = [
  { type: 'BillRecord', file: 'billFields', table: 'bills', fields: BILL_FIELDS },
  { type: 'Period', file: 'periodFields', table: 'periods', fields: PERIOD_FIELDS },
  { type: 'Payment', file: 'paymentFields', table: 'payments', fields: PAYMENT_FIELDS },
  { type: 'Split', file: 'splitFields', table: 'splits', fields: SPLIT_FIELDS },
  { type: 'SplitPerson', file: 'personFields', table: 'split_people', fields: PERSON_FIELDS },
];

/** Compiles the descriptions with the source edited in memory, and gives each one's errors. */
function errorsAfter(edit: (source: string) => string): string[] {
  const options = { strict: true, noEmit: true, skipLibCheck: true, types: [], lib: ['lib.esnext.d.ts'] };
  const host = ts.createCompilerHost(options);
  host.readFile = (path) =>
    path.includes('/src/domain/') ? edit(ts.sys.readFile(path)!) : ts.sys.readFile(path);
  const paths = RECORDS.map(({ file }) => resolve(`src/domain/records/${file}.ts`));
  const program = ts.createProgram(paths, options, host);
  return paths.map((path) =>
    program
      .getSemanticDiagnostics(program.getSourceFile(path))
      .map(({ messageText }) => ts.flattenDiagnosticMessageText(messageText, ' '))
      .join(),
  );
}

describe('the compiler', () => {
  const RECORD_TYPES = new RegExp(`interface (${RECORDS.map(({ type }) => type).join('|')})\\b[^{]*\\{`, 'g');

  it('accepts the descriptions as they are', () =>
    expect(errorsAfter((source) => source)).toEqual(RECORDS.map(() => '')));

  it.each(['forgotten: string', 'forgotten?: string'])('refuses a description that lacks `%s`', (property) =>
    expect(errorsAfter((source) => source.replace(RECORD_TYPES, `$& ${property};`))).toEqual(
      RECORDS.map(() => expect.stringContaining("Property 'forgotten' is missing")),
    ),
  );

  it('refuses a kind that cannot hold every value of its field', () => {
    const errors = errorsAfter((source) =>
      source
        .replace(RECORD_TYPES, '$& added: number | null;')
        .replace(
          /_FIELDS = \{/,
          "$& added: { column: 'added', kind: {} as import('./fields').Kind<number> },",
        ),
    );
    expect(errors).toEqual(RECORDS.map(() => expect.stringContaining("'Kind<number>' is not assignable")));
  });
});

it.each(RECORDS)('has a column in $table for every field', async ({ table, fields }) => {
  const { sqlite } = await openLedger('2027-04-20');
  const columns = sqlite.exec(`SELECT name FROM pragma_table_info('${table}')`)[0].values.flat();
  expect(columns).toEqual(expect.arrayContaining(listFields(fields).map(({ column }) => column)));
});

it.each(Object.entries(OWN_LAYOUTS))('gives no two fields of %s.csv the same header', (_, { fields }) => {
  const headers = fields.map(({ header }) => header);
  expect(headers).toEqual([...new Set(headers)]);
});
