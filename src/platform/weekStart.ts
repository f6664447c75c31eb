import { getCalendars } from 'expo-localization';

const MONDAY = 1;

/** The day that starts the week on this phone, with Sunday as 0. The system counts from Sunday as 1. */
export function firstWeekday(): number {
  const day = getCalendars()[0].firstWeekday;
  return day === null ? MONDAY : day - 1;
}
