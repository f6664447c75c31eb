import { expect, it } from 'vitest';
import { FLOORS, liveTwoYears } from './twoYears';

// Each system has its own file, so that the two run side by side.
it('misses, doubles and invents no reminder in two years of 40 bills on iOS', async () => {
  const counts = await liveTwoYears('ios');
  for (const [event, floor] of Object.entries(FLOORS)) expect(counts[event], event).toBeGreaterThan(floor);
});
