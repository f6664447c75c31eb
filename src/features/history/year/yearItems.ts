import { placeOf, type Place } from '@/components/list/place';
import type { YearReview } from '@/domain/history/yearReview';

export type YearItem = { key: string } & (
  | { kind: 'heading'; section: 'rises' | 'costs' }
  | { kind: 'rise'; rise: YearReview['rises'][number]; place: Place }
  | { kind: 'cost'; cost: YearReview['costs'][number]; place: Place }
);

const headed = (section: 'rises' | 'costs', rows: YearItem[]): YearItem[] =>
  rows.length === 0 ? [] : [{ key: section, kind: 'heading', section }, ...rows];

export const yearItems = ({ rises, costs }: YearReview): YearItem[] => [
  ...headed(
    'rises',
    rises.map((rise, index) => ({
      key: `rise ${rise.bill.id}`,
      kind: 'rise',
      rise,
      place: placeOf(index, rises.length),
    })),
  ),
  ...headed(
    'costs',
    costs.map((cost, index) => ({
      key: `${cost.paid.currency} ${cost.billId}`,
      kind: 'cost',
      cost,
      place: placeOf(index, costs.length),
    })),
  ),
];
