import { readFigure, readWithinLimits, type Notation, type Reading } from './amount';
import { tokensOf, type Token, type Vocabulary } from './amountTokens';
import { decimalsOf, hasUnusedDecimals } from './currency';

export interface TypedAmountOptions {
  allowZero?: boolean;
  /** Asked for only when there is more than digits and marks, since it takes several formatters to make. */
  vocabulary: () => Vocabulary;
}

type Scale = Extract<Token, { kind: 'scale' }>;

const NOT_A_NUMBER: Reading = { problem: 'notANumber' };
const TWO_READINGS: Reading = { problem: 'shortened' };
const ESTIMATE_MARK = /^[≈約约] */;
const ONLY_A_FIGURE = /^[\d.,٫٬ ]+$/;
/** 12,- and 500/-. Only Japanese closes with a bare dash, which elsewhere can be a minus. */
const CLOSING_DASH = /(?:(\d[.,])[-−–—]{1,2}|(\d) ?\/[-−–—=])(?=\D*$)/;
const BARE_DASH = /([\d円万千])[-−–—―ー]$/;

const isChinese = ({ locale }: Notation): boolean => locale.startsWith('zh');
const isJapanese = ({ locale }: Notation): boolean => locale.startsWith('ja');
const isScale = (token: Token): token is Scale => token.kind === 'scale';
const isCoin = (token: Token): boolean => token.kind === 'coin' || (isScale(token) && token.power < 0);

/** The figure, when that is all that there is. */
const loneFigure = ([first, ...others]: Token[]): string | undefined =>
  first?.kind === 'figure' && others.length === 0 ? first.text : undefined;

/** Without the "and" that may lead it. */
const afterJoiner = (tokens: Token[]): Token[] =>
  tokens[0]?.kind === 'joiner' && tokens.length > 1 ? tokens.slice(1) : tokens;

function sumOf(readings: Reading[]): Reading {
  return (
    readings.find(({ problem }) => problem) ?? {
      value: readings.reduce((sum, { value = 0 }) => sum + value, 0),
    }
  );
}

/** A larger and a smaller part, as in "5 thousand 200". Neither may reach into the other's places. */
function joinParts(high: Reading, low: Reading, boundary: number): Reading {
  if (high.problem || low.problem) return sumOf([high, low]);
  return low.value >= boundary || high.value % boundary > 0 ? { problem: 'badGrouping' } : sumOf([high, low]);
}

/** People drop the last word: 8万5 and "2k5" can be 85,000 and 2,500, or 80,005 and 2,005. Japanese does not. */
function mayBeShortened(rest: Token[], power: number, notation: Notation): boolean {
  const digits = loneFigure(afterJoiner(rest))?.replace(/[ ,.](?=\d{3})/g, '');
  if (digits === undefined || digits.startsWith('0') || isJapanese(notation)) return false;
  // "2 mil e 50" and 8万500 are said in full.
  const isInFull = power === 4 ? digits.length === 3 : power <= 3 && rest[0]?.kind === 'joiner';
  return digits.search(/\D|$/) < power && !isInFull;
}

/** Reads "1 million 200 thousand" or 1万2千3百 around its largest word. `shift` is the power that all of it counts. */
function readScaled(tokens: Token[], notation: Notation, shift = 0): Reading {
  const figure = loneFigure(tokens);
  if (figure !== undefined)
    return readFigure(figure, shift === 0 ? notation : { ...notation, alwaysGroups: false, power: shift });
  const [largest] = tokens.filter(isScale).sort((a, b) => b.power - a.power);
  if (!largest) return NOT_A_NUMBER;
  const at = tokens.indexOf(largest);
  const [count, rest] = [tokens.slice(0, at), tokens.slice(at + 1)];
  // "mil pesos" and 千円 leave out the one, which an abbreviation such as "k" cannot.
  if (count.length === 0 && !/^[a-zа-я]{1,2}\.?$/i.test(largest.word))
    count.push({ kind: 'figure', text: '1' });
  const power = shift + largest.power;
  const high = readScaled(count, notation, power);
  if (rest.length === 0) return high;
  if (mayBeShortened(rest, largest.power, notation)) return TWO_READINGS;
  return joinParts(high, readScaled(afterJoiner(rest), notation, shift), 10 ** (notation.decimals + power));
}

/** What is less than one unit: "50 cents", 5毛5, or the digits after the sign in 12€50. */
function readChange(tokens: Token[], notation: Notation): Reading {
  const { decimals } = notation;
  if (decimals === 0) return { problem: 'tooManyDecimals' };
  const [first, word, ...rest] = tokens;
  if (first?.kind !== 'figure') return NOT_A_NUMBER;
  if (word === undefined) {
    if (/\D/.test(first.text)) return { problem: 'badGrouping' };
    if (first.text.length > decimals) return { problem: 'tooManyDecimals' };
    // 12€5 can be 12.05 or 12.50. In Chinese, 12块5 is always 12.50.
    if (first.text.length < decimals && !isChinese(notation)) return TWO_READINGS;
    return { value: Number(first.text.padEnd(decimals, '0')) };
  }
  if (!isCoin(word)) return NOT_A_NUMBER;
  const power = isScale(word) ? word.power : -decimals;
  const coins = readFigure(first.text, { ...notation, power });
  if (rest.length === 0) return coins;
  if (!isScale(word)) return NOT_A_NUMBER;
  const smaller = loneFigure(rest) ? [...rest, { kind: 'coin' } as const] : rest;
  return joinParts(coins, readChange(smaller, notation), 10 ** (decimals + power));
}

function readTokens(all: Token[], notation: Notation): Reading {
  const isPartOfNumber = ({ kind }: Token): boolean => kind !== 'currency' && kind !== 'filler';
  const start = all.findIndex(isPartOfNumber);
  if (start < 0 || (all.length === 1 && loneFigure(all) === undefined)) return NOT_A_NUMBER;
  const tokens = all.slice(start);
  if (tokens.some((token) => token.kind === 'currency' && token.isAlsoScale)) return TWO_READINGS;

  const end = tokens.findIndex((token) => !isPartOfNumber(token));
  const [number, after] = end < 0 ? [tokens, []] : [tokens.slice(0, end), tokens.slice(end)];
  const change = after.filter(isPartOfNumber);
  if (change.length === 0) return (number.some(isCoin) ? readChange : readScaled)(number, notation);
  // Only the currency can stand for the decimal mark, and only once: "$12 $50" is two amounts.
  const isDecimalMark = after[0]?.kind === 'currency' && (start === 0 || change.some(isCoin));
  if (!isDecimalMark || number.some(isCoin) || after.at(-1)?.kind === 'currency') return NOT_A_NUMBER;
  return joinParts(
    readScaled(number, notation),
    readChange(afterJoiner(change), notation),
    10 ** notation.decimals,
  );
}

/** Reads an amount as people type it, in minor units. Nothing is rounded or guessed. */
export function parseTypedAmount(
  typed: string,
  locale: string,
  currency: string,
  { allowZero = false, vocabulary }: TypedAmountOptions,
): Reading {
  const notation = { locale, decimals: decimalsOf(currency), alwaysGroups: hasUnusedDecimals(currency) };

  function readTerm(term: string): Reading {
    if (term === '') return { problem: 'unfinishedSum' };
    if (ONLY_A_FIGURE.test(term)) return readFigure(term, notation);
    const open = term.replace(CLOSING_DASH, '$1$2');
    const tokens = tokensOf(isJapanese(notation) ? open.replace(BARE_DASH, '$1') : open, vocabulary());
    return tokens ? readTokens(tokens, notation) : NOT_A_NUMBER;
  }

  return readWithinLimits(typed, currency, allowZero, (plain) =>
    sumOf(
      plain
        .replace(ESTIMATE_MARK, '')
        .split(/ *\+ */)
        .map(readTerm),
    ),
  );
}
