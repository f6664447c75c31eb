import { foldForSearch } from '../text/text';
import { NONE } from './questions';
import { cycleInHeader, spellCycle, USUAL_REPEATS } from './repeatSpellings';
import type { Row } from './row';

const OTHER_MEANINGS = ['paid', 'overdue', 'paused', 'finished', 'autopay', 'income'];

/** What the person says that the heading above a row means: a repeat, a status, income or nothing. */
export function readHeading(row: Row): string | undefined {
  const { table, words, positions } = row.reader;
  const word = table.headings.get(row.source);
  if (word === undefined) return undefined;
  const repeats = 'repeat_unit' in positions ? [] : USUAL_REPEATS;
  const likely = repeats.length > 0 && cycleInHeader(word, words);
  const options = new Set([...(likely ? [spellCycle(likely)] : []), NONE, ...repeats, ...OTHER_MEANINGS]);
  return row.ask(`heading-${foldForSearch(word)}`, { topic: 'heading', word }, [...options]);
}
