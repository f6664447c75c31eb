/** Ids are stored with bills and keys are written to exports, so neither may ever change. */
export const CATEGORIES = [
  { id: 1, key: 'rent', icon: 'home', color: '#1F6FD0' },
  { id: 2, key: 'utilities', icon: 'bolt', color: '#A86A00' },
  { id: 3, key: 'internet', icon: 'wifi', color: '#007C9E' },
  { id: 4, key: 'phone', icon: 'smartphone', color: '#5A5FD6' },
  { id: 5, key: 'insurance', icon: 'verified-user', color: '#00796B' },
  { id: 6, key: 'loan', icon: 'account-balance', color: '#8A5A44' },
  { id: 7, key: 'subscription', icon: 'autorenew', color: '#8A47C9' },
  { id: 8, key: 'streaming', icon: 'live-tv', color: '#C9304E' },
  { id: 9, key: 'creditCard', icon: 'credit-card', color: '#3B53B5' },
  { id: 10, key: 'car', icon: 'directions-car', color: '#456C86' },
  { id: 11, key: 'fuel', icon: 'local-gas-station', color: '#C24E12' },
  { id: 12, key: 'groceries', icon: 'shopping-cart', color: '#37822B' },
  { id: 13, key: 'health', icon: 'favorite', color: '#CF3232' },
  { id: 14, key: 'education', icon: 'school', color: '#6742B5' },
  { id: 15, key: 'childcare', icon: 'child-friendly', color: '#C23A8C' },
  { id: 16, key: 'pets', icon: 'pets', color: '#96631C' },
  { id: 17, key: 'gym', icon: 'fitness-center', color: '#0A8058' },
  { id: 18, key: 'taxes', icon: 'receipt-long', color: '#6B7414' },
  { id: 19, key: 'dining', icon: 'restaurant', color: '#B8453A' },
  { id: 20, key: 'other', icon: 'category', color: '#646E72' },
] as const;

export type Category = (typeof CATEGORIES)[number];

export const OTHER_CATEGORY: Category = CATEGORIES[19];

export const categoryOf = (id: number): Category => CATEGORIES[id - 1] ?? OTHER_CATEGORY;
