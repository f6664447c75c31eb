import { describe, expect, it } from 'vitest';
import { installApp, SYSTEMS } from './appOnPhone';
import { datesOf, dayName, dayNumber } from './model';

const FIRST_DATES = {
  Rent: '2027-02-01',
  Power: '2027-02-08',
  Phone: '2027-02-15',
  Loan: '2027-01-28',
  Insurance: '2027-01-31',
};

const everyReminder = Object.entries(FIRST_DATES)
  .flatMap(([name, first]) =>
    datesOf({ first: dayNumber(first), repeatUnit: 'month', repeatEvery: 1 }).flatMap((due) => [
      `${dayName(due - 7)} 09:00 ${name} due in 7 days`,
      `${dayName(due - 3)} 09:00 ${name} due in 3 days`,
      `${dayName(due - 1)} 09:00 ${name} due in 1 day`,
    ]),
  )
  .sort();

describe.each(SYSTEMS)('five monthly bills and three months with no launch on %s', (os) => {
  // The months take in a short February and the start of summer time.
  async function shownWhileAway(furtherAhead: boolean) {
    const app = await installApp({ os, at: '2027-01-20 12:00' });
    app.settings.furtherAhead = furtherAhead;
    for (const [name, first] of Object.entries(FIRST_DATES)) await app.add(name, first, [1, 3, 7]);
    await app.launch();
    app.phone.quit();
    await app.waitUntil('2027-04-20 12:00');
    return app.shown().sort();
  }

  it('get every reminder with Further ahead on', async () => {
    const shown = await shownWhileAway(true);
    expect(shown).toEqual(everyReminder.filter((reminder) => reminder < '2027-04-21'));
    expect(shown).toHaveLength(45);
  });

  it('get one cycle with it off', async () => {
    expect(await shownWhileAway(false)).toEqual(everyReminder.slice(0, 15));
  });
});
