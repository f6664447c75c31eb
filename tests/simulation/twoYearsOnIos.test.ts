import { it } from 'vitest';
import { TRAVELLING_PHONES } from './appOnPhone';
import { liveTwoYears, PATIENCE_MS } from './twoYears';

// Each system has its own file, so that the two run side by side.
it.each(TRAVELLING_PHONES.filter(({ os }) => os === 'ios'))(
  'misses, doubles and invents no reminder in two years on iOS that $travel',
  (system) => liveTwoYears(system),
  PATIENCE_MS,
);
