import type * as Phone from './weekStart';

const MONDAY = 1;

/** expo-localization hands on a browser's number unchanged, although that counts from Monday as 1. */
export const firstWeekday: typeof Phone.firstWeekday = () => {
  const locale: Intl.Locale & { getWeekInfo?: () => { firstDay: number } } = new Intl.Locale(
    navigator.language,
  );
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
};
