import { Parser, type ParseResult } from 'papaparse';
import type { NamedBytes } from '../backup/backupFile';
import { failFile } from './importError';
import { MAX_COLUMNS, MAX_ROW_LENGTH } from './limits';

// A file is read a piece at a time, so that only its useful part is ever held as text.

export interface SourceRow {
  /** As a spreadsheet shows it. */
  number: number;
  cells: string[];
  hasOpenQuote: boolean;
}

const PIECE_BYTES = 2 ** 17;
const SAMPLE_LENGTH = 2 ** 14;
const MAX_SHARED_CELLS = 50_000;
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

const parse = (text: string, delimiter: string, isWhole: boolean): ParseResult<string[]> =>
  new Parser({ delimiter, newline: '\n', fastMode: false }).parse(text, 0, !isWhole);

/** Makes a function that gives the file's first rows as they are under a delimiter. */
export function sampleOf(file: NamedBytes): (delimiter: string) => string[][] {
  const next = textReader(file);
  let sample = '';
  for (let done = 0; done < 1 && sample.length < SAMPLE_LENGTH;) {
    const piece = next(SAMPLE_LENGTH);
    sample += piece.text.replace(BLANK_LINES, '\n');
    done = piece.done;
  }
  return (delimiter) => parse(sample, delimiter, true).data.filter((cells) => cells.some(isFilled));
}

/** Past the last column, it matters only whether anything is there. */
const withinWidth = (cells: string[]): string[] =>
  cells.length <= MAX_COLUMNS
    ? cells
    : [
        ...cells.slice(0, MAX_COLUMNS),
        cells.find((cell, index) => index >= MAX_COLUMNS && isFilled(cell)) ?? '',
      ];

/** Most cells of a long file repeat, and as one string each they take a third less of its memory. */
function createSharer(): (cell: string) => string {
  const seen = new Map<string, string>();
  return (cell) => {
    const same = seen.get(cell);
    if (same !== undefined) return same;
    if (seen.size === MAX_SHARED_CELLS) seen.clear();
    seen.set(cell, cell);
    return cell;
  };
}

/** The rows that are not blank, in batches, each with how much of the file has been read. */
export function* batchesOf(file: NamedBytes, delimiter: string): Generator<[SourceRow[], done: number]> {
  const next = textReader(file);
  const share = createSharer();
  let unfinished = '';
  let count = 0;
  for (let done = 0; done < 1;) {
    // An unfinished row is parsed again with what follows, so a long one takes ever larger pieces.
    const piece = next(Math.max(PIECE_BYTES, unfinished.length));
    done = piece.done;
    const whole = unfinished + piece.text;
    const blank = BLANK_LINES.exec(whole)?.[0] ?? '';
    count += blank.split('\n').length - 1;
    const text = whole.slice(blank.length);
    const { data, errors, meta } = parse(text, delimiter, done === 1);
    const broken = new Set(errors.map(({ row }) => row));
    const rows: SourceRow[] = [];
    data.forEach((cells, index) => {
      if (cells.some(isFilled))
        rows.push({
          number: count + index + 1,
          cells: withinWidth(cells).map(share),
          hasOpenQuote: broken.has(index),
        });
    });
    count += data.length;
    unfinished = text.slice(meta.cursor);
    if (unfinished.length > MAX_ROW_LENGTH) failFile(file.name, 'rowTooLong', count + 1);
    yield [rows, done];
  }
}
