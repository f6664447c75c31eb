import { expect, it } from 'vitest';
import { DAY } from '../support/fakePhone/localTime';
import { createRandom } from '../support/household';
import { installApp, SYSTEMS, type App } from './appOnPhone';
import { dayName, dayNumber, openDatesOf, type ModelBill } from './model';
import { addToBoth, KINDS, OFFSETS, REPEATS } from './modelBills';
import { isLapseWarning, read } from './reading';

const START = dayNumber('2027-01-20');

/** Every kind of bill and repeat, added at noon and none too late for its first reminders. */
async function household(os: (typeof SYSTEMS)[number], size: number) {
  const app = await installApp({ os, at: `${dayName(START)} 12:00` });
  const random = createRandom(Number(process.env.SEED ?? 14));
  const bills: ModelBill[] = [];
  for (let index = 0; index < size; index += 1) {
    const [offsets, kind] = [OFFSETS[index % (OFFSETS.length - 1)], KINDS[index % KINDS.length]];
    const recurrence = { first: START + random.between(8, 38), ...REPEATS[index % REPEATS.length] };
    bills.push(await addToBoth(app, { name: `Bill ${index}`, offsets, kind, ...recurrence }));
  }
  return { app, bills };
}

/** The days up to `last` that lie these many days before one of a bill's dates, each once. */
const owedUpTo = (last: number, bills: ModelBill[], daysBefore: (bill: ModelBill) => number[]) =>
  bills
    .flatMap((bill) =>
      [...new Set(openDatesOf(bill, START).flatMap((due) => daysBefore(bill).map((days) => due - days)))]
        .filter((day) => day <= last)
        .map((day) => `${dayName(day)} 09:00 ${bill.name}`),
    )
    .sort();

const heard = (app: App) =>
  app.phone.shown
    .flatMap((notification, index) =>
      read(notification).names.map((name) => `${app.shown()[index].slice(0, 16)} ${name}`),
    )
    .sort();

it.each(SYSTEMS)(
  'gives 20 bills every reminder once in a year of daily background runs on %s',
  async (os) => {
    const { app, bills } = await household(os, 20);
    await app.launch();
    for (let day = 0; day < 365; day += 1) {
      await app.phone.advanceBy(DAY);
      await app.wake();
    }
    const owed = owedUpTo(START + 365, bills, ({ offsets }) => offsets);
    expect(heard(app)).toEqual(owed);
    expect(owed.length).toBeGreaterThan(300);
    expect(app.phone.shown.filter(isLapseWarning)).toEqual([]);
  },
);

it.each(SYSTEMS)("gives only each bill's next date with neither switch and no run on %s", async (os) => {
  const { app, bills } = await household(os, 20);
  await app.launch();
  await app.phone.advanceBy(365 * DAY);
  const firstOnly = bills.map((bill) => ({ ...bill, dates: bill.dates.slice(0, 1) }));
  expect(heard(app)).toEqual(owedUpTo(Infinity, firstOnly, ({ offsets }) => offsets));
});

it('asks to be opened on an iPhone when the first missing reminder would have come, and three times after', async () => {
  const { app, bills } = await household('ios', 20);
  await app.launch();
  app.phone.quit();
  await app.phone.advanceBy(731 * DAY);
  const came = heard(app);
  const firstMissing = owedUpTo(START + 731, bills, ({ offsets }) => offsets).find(
    (line) => !came.includes(line),
  )!;
  const warned = app.shown().filter((_, index) => isLapseWarning(app.phone.shown[index]));
  expect(warned).toEqual(
    [0, 7, 30, 90].map(
      (after) =>
        `${dayName(dayNumber(firstMissing.slice(0, 10)) + after)} 09:00 Open the app to keep getting reminders`,
    ),
  );
});

it.each(SYSTEMS)(
  'with the summary on, gives 18 bills one a day on %s, and mentions every date',
  async (os) => {
    const { app, bills } = await household(os, 18);
    app.settings.dailySummary = true;
    await app.launch();
    for (let day = 0; day < 90; day += 1) {
      await app.phone.advanceBy(DAY);
      await app.wake();
    }
    const days = app.shown().map((line) => line.slice(0, 10));
    expect(new Set(days).size).toBe(days.length);
    expect(heard(app)).toEqual(owedUpTo(START + 90, bills, ({ offsets }) => offsets));
    expect(heard(app).length).toBeGreaterThan(1.5 * days.length);
    const mentioned = app.phone.shown.flatMap((shown) =>
      read(shown).mentions.map(({ name, date }) => `${name} ${date}`),
    );
    const dates = bills.flatMap((bill) =>
      openDatesOf(bill, START).flatMap((date) => (date <= START + 90 ? [`${bill.name} ${date}`] : [])),
    );
    expect(mentioned).toEqual(expect.arrayContaining(dates));
  },
);

it.each([
  ['ios', 55],
  ['android', 365],
] as const)(
  'with both switches and no run, %s has every reminder of 100 bills for %i days',
  async (os, days) => {
    const { app, bills } = await household(os, 100);
    Object.assign(app.settings, { furtherAhead: true, untilPaid: true });
    await app.launch();
    app.phone.quit();
    await app.waitUntil(`${dayName(START + days)} 12:00`);
    const owed = owedUpTo(START + days, bills, ({ offsets, autopayFrom }) =>
      autopayFrom === null ? [...offsets, 0, -1, -3, -7] : offsets,
    );
    expect(heard(app)).toEqual(owed);
    expect(owed.length).toBeGreaterThan(10 * days);

    await app.phone.advanceBy(400 * DAY);
    const askingToOpen = app.phone.shown.filter((notification) => read(notification).saysToOpen);
    expect(askingToOpen).toEqual(
      os === 'ios' ? [app.phone.shown.findLast((shown) => !isLapseWarning(shown))] : [],
    );
  },
);
