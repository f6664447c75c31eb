import { parse } from 'papaparse';
import { foldForSearch } from '../text';
import { ALIASES, COLUMNS, REQUIRED, type Column, type FileKind } from './columns';
import { ImportError } from './importError';

export interface Table {
  file: string;
  kind: FileKind;
  delimiter: string;
  headers: string[];
  positions: Partial<Record<Column, number>>;
  /** Without the blank ones. `number` is the row as a spreadsheet shows it. */
  rows: { number: number; cells: string[] }[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED_FOR_HEADER = 50;

/** "First Due Date", "first_due_date" and "firstDueDate" are one word. */
export const toWord = (text: string): string => foldForSearch(text).replace(/[\s_\-.:*]/g, '');

function recognise(headers: string[]): Pick<Table, 'kind' | 'positions'> | undefined {
  const words = headers.map(toWord);
  for (const [kind, required] of REQUIRED) {
    const positions: Table['positions'] = {};
    for (const column of COLUMNS[kind]) {
      positions[column] = [column, ...(ALIASES[kind][column] ?? [])]
        .map((name) => words.indexOf(toWord(name)))
        .find((index) => index >= 0);
    }
    if (required.every((choices) => choices.some((column) => positions[column] !== undefined)))
      return { kind, positions };
  }
  return undefined;
}

function decode(file: string, bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError({ file, cause: { file: 'notUtf8' } });
  }
}

/** The delimiter is the one under which a header appears, since a title row misleads a guess by counting. */
export function readTable(file: string, bytes: Uint8Array): Table {
  const text = decode(file, bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new ImportError({ file, cause: { file: 'notUtf8' } });

  for (const delimiter of DELIMITERS) {
    const options = { delimiter, newline: '\n' } as const;
    const top = parse<string[]>(text, { ...options, preview: ROWS_SEARCHED_FOR_HEADER }).data;
    const headerIndex = top.findIndex((cells) => recognise(cells));
    const headers = top[headerIndex] ?? [];
    const recognised = recognise(headers);
    if (!recognised) continue;

    const words = headers.map(toWord);
    const repeated = Object.values(recognised.positions).find(
      (index) => index !== undefined && words.lastIndexOf(words[index] ?? '') !== index,
    );
    if (repeated !== undefined)
      throw new ImportError({
        file,
        row: headerIndex + 1,
        column: headers[repeated],
        cause: { file: 'repeatedColumn' },
      });

    const { data, errors } = parse<string[]>(text, options);
    if (errors[0])
      throw new ImportError({ file, row: (errors[0].row ?? 0) + 1, cause: { row: 'openQuote' } });
    const rows = data
      .map((cells, index) => ({ number: index + 1, cells }))
      .slice(headerIndex + 1)
      .filter(
        ({ cells }) =>
          cells.some((cell) => cell.trim() !== '') && cells.some((cell, index) => cell !== headers[index]),
      );
    // An unquoted "1,200.50" makes a cell too many, and would be read as 1.
    const overfull = rows.find(({ cells }) => cells.slice(headers.length).some((cell) => cell.trim() !== ''));
    if (overfull) throw new ImportError({ file, row: overfull.number, cause: { row: 'extraCells' } });
    return { file, delimiter, headers, rows, ...recognised };
  }
  throw new ImportError({ file, cause: { file: 'noHeader' } });
}

export function cellsIn({ positions, rows }: Table, columns: Column[]): string[] {
  const indexes = columns.flatMap((column) => positions[column] ?? []);
  return [...new Set(rows.flatMap(({ cells }) => indexes.map((index) => cells[index]?.trim() ?? '')))];
}
