import { parse } from 'papaparse';
import { failFile } from './importError';
import { MAX_COLUMNS, MAX_ROW_LENGTH, MIN_CELLS_PER_ROW } from './limits';

// A file is read a piece at a time, so that the screen can draw meanwhile and no one string holds all of it.

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

export interface SourceRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
  hasOpenQuote: boolean;
  /** The file ends in this row, with no line end after it. */
  isUnfinished: boolean;
}

/** How many more cells may be read, in all the files of one import. */
export interface CellBudget {
  cells: number;
}

const PIECE_BYTES = 2 ** 17;
const SAMPLE_LENGTH = 2 ** 14;
const BLANK_LINES = /^[\s,;|]*\n/;
const [CARRIAGE_RETURN, LINE_FEED] = [13, 10];

export const isFilled = (cell: string | undefined): boolean => Boolean(cell?.trim());

/** Makes a function that gives the next so many bytes as text, with how far into the file they end. */
function textReader({ name, bytes }: NamedBytes): (size: number) => { text: string; done: number } {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let end = 0;
  return (size) => {
    const start = end;
    end = Math.min(start + size, bytes.length);
    if (bytes[end - 1] === CARRIAGE_RETURN && bytes[end] === LINE_FEED) end += 1;
    let text: string;
    try {
      text = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    } catch {
      return failFile(name, 'notUtf8');
    }
    if (text.includes('\0')) failFile(name, 'notUtf8');
    return { text: text.replace(/\r\n?/g, '\n'), done: end === bytes.length ? 1 : end / bytes.length };
  };
}

/** Makes a function that gives the file's first rows as they are under a delimiter. */
export function sampleOf(file: NamedBytes): (delimiter: string) => string[][] {
  const next = textReader(file);
  let sample = '';
  for (let done = 0; done < 1 && sample.length < SAMPLE_LENGTH;) {
    const piece = next(SAMPLE_LENGTH);
    sample += piece.text.replace(BLANK_LINES, '\n');
    done = piece.done;
  }
  return (delimiter) => parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: 'greedy' }).data;
}

/** Past the last column, it matters only whether anything is there. */
const withinWidth = (cells: string[]): string[] =>
  cells.length <= MAX_COLUMNS
    ? cells
    : [
        ...cells.slice(0, MAX_COLUMNS),
        cells.find((cell, index) => index >= MAX_COLUMNS && isFilled(cell)) ?? '',
      ];

/** The end of `text` that its last row was parsed from: one line, and one more for each line break in its cells. */
function textOfLastRow(text: string, cells: readonly string[]): string {
  const lineCount = cells.join('').split('\n').length;
  return text.split('\n').slice(-lineCount).join('\n');
}

/** The rows that are not blank, in batches, each with how much of the file has been read. */
export function* rowsOf(
  file: NamedBytes,
  delimiter: string,
  budget: CellBudget,
): Generator<[SourceRow[], done: number]> {
  const next = textReader(file);
  let carried = '';
  let count = 0;
  for (let done = 0; done < 1;) {
    // A row that a piece cuts through is parsed again with the next, so a long one takes ever larger pieces.
    const piece = next(Math.max(PIECE_BYTES, carried.length));
    done = piece.done;
    const whole = carried + piece.text;
    const blank = BLANK_LINES.exec(whole)?.[0] ?? '';
    count += blank.split('\n').length - 1;
    const text = whole.slice(blank.length);
    const { data, errors } = parse<string[]>(text, { delimiter, newline: '\n' });
    const lastIndex = data.length - 1;
    carried = done < 1 ? textOfLastRow(text, data.pop() ?? []) : '';

    const broken = new Set(errors.map(({ row }) => row));
    const rows: SourceRow[] = [];
    data.forEach((all, index) => {
      if (!all.some(isFilled) && !broken.has(index)) return;
      const cells = withinWidth(all);
      budget.cells -= Math.max(cells.length, MIN_CELLS_PER_ROW);
      rows.push({
        number: count + index + 1,
        cells,
        hasOpenQuote: broken.has(index),
        isUnfinished: index === lastIndex,
      });
    });
    count += data.length;
    if (carried.length > MAX_ROW_LENGTH) failFile(file.name, 'rowTooLong', count + 1);
    if (budget.cells < 0) failFile(file.name, 'tooManyRows');
    yield [rows, done];
  }
}
