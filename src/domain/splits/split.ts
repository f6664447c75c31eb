import { addMonths, type Day } from '../calendar/day';
import { apportion, divideHalfUp, sumOf } from '../money/rounding';

export const SPLIT_METHODS = ['equal', 'percent', 'custom'] as const;
export type SplitMethod = (typeof SPLIT_METHODS)[number];

export const MIN_PEOPLE = 2;
export const MAX_PEOPLE = 20;
/** One a day for 13 years. An import has the same limit, so an export always restores. */
export const MAX_SPLITS = 5000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_PERSON_NAME_LENGTH = 30;
export const MAX_GROUP_LENGTH = 30;
export const MAX_PAY_TO_LENGTH = 120;
export const TIP_PRESETS = [0, 10, 12, 15, 18, 20, 25] as const;

/** Percentages are whole basis points, hundredths of a percent. */
const HUNDRED_PERCENT = 10_000;

export interface SplitPerson {
  /** Empty for an unnamed person, who is worded by position in the language of the moment. */
  name: string;
  /** Set only for the percent method. */
  basisPoints: number | null;
  /** Set only for the custom method. */
  customAmount: number | null;
}

export interface SplitInput {
  /** May be empty. */
  title: string;
  currency: string;
  subtotal: number;
  tax: number;
  tipBasisPoints: number;
  tipOnPreTax: boolean;
  method: SplitMethod;
  people: SplitPerson[];
  /** The bill that it came from, which may since have been deleted. */
  billId: string | null;
  /** Which of that bill's dates it is for, and which payment, so that neither is split twice. */
  dueDate: Day | null;
  paymentId: string | null;
  /** Null stands for the day on which it is saved, as in every split from before 1.2. */
  date: Day | null;
  /** Such as a flat or a trip. Empty for none. */
  group: string;
  /** The position in `people` of whoever paid the whole bill. */
  paidBy: number | null;
  /** How the payer likes to be paid back, for the shared message. May be empty. */
  payTo: string;
}

export interface Split extends SplitInput {
  id: string;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** Null until it is changed. */
  updatedAt: string | null;
}

export interface Breakdown {
  tip: number;
  grand: number;
  people: { name: string; share: number; tip: number; total: number }[];
}

export type SplitProblem = 'peopleCount' | 'noTotal' | 'percentSum' | 'customSum';

interface Figures extends Pick<SplitInput, 'subtotal' | 'tax' | 'tipBasisPoints' | 'tipOnPreTax' | 'method'> {
  people: SplitPerson[];
}

const percentsOf = ({ people }: Pick<Figures, 'people'>): number[] =>
  people.map(({ basisPoints }) => basisPoints ?? 0);
const amountsOf = ({ people }: Pick<Figures, 'people'>): number[] =>
  people.map(({ customAmount }) => customAmount ?? 0);

export const remainingBasisPoints = (split: Pick<Figures, 'people'>): number =>
  HUNDRED_PERCENT - sumOf(percentsOf(split));

export const remainingAmount = (split: Pick<Figures, 'people' | 'subtotal' | 'tax'>): number =>
  split.subtotal + split.tax - sumOf(amountsOf(split));

export function findSplitProblem(split: Figures): SplitProblem | null {
  if (split.people.length < MIN_PEOPLE || split.people.length > MAX_PEOPLE) return 'peopleCount';
  if (split.subtotal <= 0) return 'noTotal';
  if (split.method === 'percent' && Math.abs(remainingBasisPoints(split)) > 1) return 'percentSum';
  if (split.method === 'custom' && remainingAmount(split) !== 0) return 'customSum';
  return null;
}

export function tipAndGrand(split: Omit<Figures, 'method' | 'people'>): { tip: number; grand: number } {
  const tip = divideHalfUp(
    split.subtotal + (split.tipOnPreTax ? 0 : split.tax),
    split.tipBasisPoints,
    HUNDRED_PERCENT,
  );
  return { tip, grand: split.subtotal + split.tax + tip };
}

/** The residue goes to the largest percentage, and moves on to the next rather than go below zero. */
function byPercent(grand: number, percents: number[]): number[] {
  const parts = percents.map((percent, index) => ({
    index,
    percent,
    total: divideHalfUp(grand, percent, HUNDRED_PERCENT),
  }));
  let residue = grand - sumOf(parts.map(({ total }) => total));
  for (const part of [...parts].sort((a, b) => b.percent - a.percent || a.index - b.index)) {
    const change = Math.max(residue, -part.total);
    part.total += change;
    residue -= change;
  }
  return parts.map(({ total }) => total);
}

/** What each person pays in all, for a split in which `findSplitProblem` finds nothing. */
export function totalsOf(split: Figures): number[] {
  const { tip, grand } = tipAndGrand(split);
  if (split.method === 'percent') return byPercent(grand, percentsOf(split));
  if (split.method === 'equal')
    return apportion(
      grand,
      split.people.map(() => 1),
    );
  const tips = apportion(tip, amountsOf(split));
  return amountsOf(split).map((amount, index) => amount + (tips[index] ?? 0));
}

/** The same totals, each taken apart into a share and a tip. */
export function breakDown(split: Figures): Breakdown {
  const { tip, grand } = tipAndGrand(split);
  const totals = totalsOf(split);
  const tips = apportion(tip, split.method === 'custom' ? amountsOf(split) : totals);
  const people = split.people.map(({ name }, index) => {
    const [total, ownTip] = [totals[index] ?? 0, tips[index] ?? 0];
    return { name, share: total - ownTip, tip: ownTip, total };
  });
  return { tip, grand, people };
}

/** Each person's total while the shares are being typed. Once they add up, it is the breakdown's. */
export function totalsSoFar(split: Figures): number[] {
  if (!findSplitProblem(split)) return totalsOf(split);
  if (split.subtotal <= 0) return split.people.map(() => 0);
  const { tip, grand } = tipAndGrand(split);
  return split.method === 'percent'
    ? percentsOf(split).map((percent) => divideHalfUp(grand, percent, HUNDRED_PERCENT))
    : amountsOf(split).map((amount) => amount + divideHalfUp(tip, amount, split.subtotal + split.tax));
}

/** The amounts come to the total before tax, as the items of a receipt do. */
export const lacksOnlyTax = (split: Figures): boolean =>
  split.method === 'custom' && split.subtotal > 0 && split.tax > 0 && remainingAmount(split) === split.tax;

/** The custom amounts in the same proportions, coming to `total`. */
export const scaleAmounts = (split: Pick<Figures, 'people'>, total: number): number[] =>
  apportion(total, amountsOf(split));

const termsOf = (split: SplitInput): string =>
  JSON.stringify([
    [split.title, split.currency, split.subtotal, split.tax, split.tipBasisPoints, split.tipOnPreTax],
    [split.method, split.date, split.group, split.paidBy, split.payTo],
    split.people.map(({ name, basisPoints, customAmount }) => [name, basisPoints, customAmount]),
  ]);

/** Compares what the form can change. */
export const haveSameTerms = (a: SplitInput, b: SplitInput): boolean => termsOf(a) === termsOf(b);

/** A month after `day`. After 31 January and 28 February among a split's `earlier` days, that is 31 March. */
export function dayOfNextSplit(day: Day, earlier: readonly Day[]): Day {
  const before = earlier.find((other) => addMonths(other, 1) === day);
  return before ? addMonths(before, 2) : addMonths(day, 1);
}
