import { followReminders as follow, type Destinations } from './followReminders';

export const followReminders = (openBill: Destinations['openBill']): (() => void) =>
  follow({ openBill, openHome: () => undefined });
