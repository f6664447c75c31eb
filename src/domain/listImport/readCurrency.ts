import { isCurrency } from '../money/currency';
import { foldForSearch } from '../text/text';
import type { Column } from './columns';
import { canMean, currenciesOf, signInHeader } from './currencySpellings';
import { cycleInHeader } from './repeatSpellings';
import type { Row } from './row';

const WIDELY_USED = ['USD', 'EUR', 'GBP'];

function askCurrency(row: Row, word: string | undefined, options: string[], assumesFirst = false): string {
  const key = word === undefined ? `unmarked-${row.reader.index}` : `currency-${foldForSearch(word)}`;
  return row.ask(key, { topic: 'currency', word }, [...new Set(options)], {
    assumesFirst,
    readText: (text) => (currenciesOf(text).length === 1 ? currenciesOf(text)[0] : undefined),
  });
}

/** The default currency is assumed, unless the file names only others, or its header seems to name one. */
function readUnmarked(row: Row, usual: string, amountColumn: Column): string {
  const { kind, signs, words } = row.reader;
  if (kind !== 'bills' || row.isExported) return usual;
  const header = row.header(amountColumn);
  // "Amount Eur" may name one, though most such words are no currency's code.
  const inHeader = currenciesOf(/ (\S{2,3})$/.exec(header)?.[1] ?? '');
  // As in "Rent (EUR)". It is asked for that row alone.
  for (const { text } of row.remarks()) {
    const sign = signInHeader(text);
    if (sign && !canMean(sign, usual)) return askCurrency(row, text, [...currenciesOf(sign), usual]);
  }
  const inCells = signs().some((sign) => canMean(sign, usual)) ? [] : signs().flatMap(currenciesOf);
  const others = [...inHeader, ...inCells];
  const mayNameOne = /[([]|\s(in|en|em|в)\s/i.test(header) && !cycleInHeader(header, words);
  return askCurrency(row, undefined, [...others, usual, ...WIDELY_USED], others.length === 0 && !mayNameOne);
}

/** From its own column, else from beside the amount, else from above it. `usual` settles a sign such as $. */
export function readCurrency(row: Row, usual: string, amountColumn: Column = 'amount'): string {
  const cell = row.cell('currency');
  if (cell !== undefined && isCurrency(cell)) return cell;
  const { headings, title } = row.reader.table;
  const beside = row.price(amountColumn)?.sign;
  const above = [row.header(amountColumn), headings.get(row.source) ?? '', title]
    .map(signInHeader)
    .find(Boolean);
  // Under "Amount (CAD)", the header says which dollar is meant.
  const isNarrowed = beside && above && currenciesOf(above).some((code) => canMean(beside, code));
  const sign = cell ?? (isNarrowed ? above : (beside ?? above));
  if (sign === undefined) return readUnmarked(row, usual, amountColumn);
  const [only, ...others] = currenciesOf(sign);
  if (canMean(sign, usual)) return usual;
  if (only !== undefined) return others.length === 0 ? only : askCurrency(row, sign, [only, ...others]);
  // An unknown word beside the figure may be no currency at all, and is left for the amount to refuse.
  return cell === undefined ? usual : askCurrency(row, cell, [usual, ...WIDELY_USED]);
}
