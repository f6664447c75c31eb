import { describe, expect, it } from 'vitest';
import { ALWAYS, billOn, FROM_NEXT } from '../../../tests/support/editing';
import { monthly } from '../../../tests/support/ledger';
import { yearlyCost } from '../bills/cost';
import type { Terms } from '../bills/periods';
import { comingChanges, usualAmount } from '../bills/present';
import { shiftMonth } from '../calendar/day';
import { editBill } from './editBill';

const TODAY = '2027-01-06';
const bill = (dueDate: string, amount: number, more: Partial<Terms> = {}) =>
  billOn(TODAY, monthly(dueDate, { amount: amount * 100, ...more }));
const BOTH = [ALWAYS, FROM_NEXT];

describe('what people get wrong, and put right', () => {
  it.each(['15', '08'])(
    'a paid rent is moved to day %s, from its first date or from its next',
    async (day) => {
      for (const [typed, paidDay] of [
        [{ first: `2027-01-${day}` }, day],
        [{ next: `2027-02-${day}` }, '11'],
      ] as const) {
        const rent = await bill('2027-01-11', 1200);
        await rent.pay('2027-01-11');
        await rent.save(typed);
        expect(await rent.owed()).toEqual([`2027-02-${day} 1200`, `2027-03-${day} 1200`]);
        expect(await rent.paid()).toEqual([`2027-01-${paidDay} 1200 on time`]);
      }
    },
  );

  it.each([{}, { next: '2028-01-06' }, { first: TODAY }])('Monthly was meant as Yearly: %o', async (date) => {
    const insurance = await bill(TODAY, 300);
    await insurance.pay(TODAY);
    await insurance.save({ repeat: 'year', ...date }, ALWAYS);
    expect(await insurance.owed()).toEqual(['2028-01-06 300', '2029-01-06 300']);
    expect(await insurance.paid()).toEqual(['2027-01-06 300 on time']);
  });

  it('a wrong year is corrected after a payment, and on time is derived again', async () => {
    const rent = await bill('2028-01-04', 1200);
    await rent.pay('2028-01-04');
    await rent.save({ first: '2027-01-04' });
    expect(await rent.owed(1)).toEqual(['2027-02-04 1200']);
    expect(await rent.paid()).toEqual(['2027-01-04 1200 late']);
  });

  it('after a change of day, the first date is that of the new day, and must follow the old ones', async () => {
    const rent = await bill('2027-01-03', 900);
    await rent.pay('2027-01-03');
    await rent.save({ next: '2027-02-20' });
    await expect(rent.save({ first: '2027-01-03' })).rejects.toMatchObject({
      problem: { kind: 'tooEarly', previous: '2027-01-03' },
    });
    await rent.save({ first: '2027-02-25' });
    expect([await rent.paid(), await rent.owed()]).toEqual([
      ['2027-01-03 900 late'],
      ['2027-02-25 900', '2027-03-25 900'],
    ]);
  });

  it('a date off the named days is refused, and so is one past a last day that was typed', async () => {
    const care = await bill('2027-01-01', 50, { daysOfMonth: [1, 15] });
    await expect(care.save({ next: '2027-01-16' })).rejects.toMatchObject({ problem: { kind: 'offRules' } });
    await expect(care.save({ next: '2027-03-01', end: 'date', endsOn: '2027-02-20' })).rejects.toMatchObject({
      problem: { kind: 'afterEnd' },
    });
  });

  it('a corrected amount is owed once its payment is deleted', async () => {
    const power = await bill('2027-01-11', 1200);
    const payment = await power.pay('2027-01-11');
    await power.save({ amount: '120' }, ALWAYS);
    expect(await power.paid()).toEqual(['2027-01-11 120 on time']);
    await power.ledger.unpay(payment);
    expect((await power.editor()).changes({ amount: '120' })).toEqual({});
    expect(await power.owed()).toEqual(['2027-01-11 120', '2027-02-11 120']);
  });

  it('the same typo saved as a change can still be corrected', async () => {
    const power = await bill('2027-01-11', 1200);
    const payment = await power.pay('2027-01-11');
    await power.save({ amount: '120' }, FROM_NEXT);
    await power.ledger.unpay(payment);
    expect((await power.editor()).form.amount).toBe('1200.00');
    await power.save({ amount: '120' });
    expect(await power.owed()).toEqual(['2027-01-11 120', '2027-02-11 120']);
    expect((await power.bill()).periods).toHaveLength(1);
  });

  it('an overdue December is corrected too, also from behind a change', async () => {
    const power = await bill('2026-12-11', 1200);
    await power.pay('2027-01-11');
    const change = await power.save({ amount: '120' }, ALWAYS);
    expect(await power.owed()).toEqual(['2026-12-11 120', '2027-02-11 120']);
    await power.undo(change);
    await power.save({ amount: '120' }, FROM_NEXT);
    expect(await power.owed()).toEqual(['2026-12-11 1200', '2027-02-11 120']);
    await power.save({ isPriceForAll: true }, ALWAYS);
    expect(await power.owed()).toEqual(['2026-12-11 120', '2027-02-11 120']);
    expect(await power.paid()).toEqual(['2027-01-11 120 on time']);
  });

  it('a wrong currency is relabelled on the payment too', async () => {
    const rent = await bill('2027-01-11', 900);
    await rent.pay('2027-01-11');
    await rent.save({ currency: 'EUR' }, ALWAYS);
    expect(await rent.paid()).toEqual(['2027-01-11 900 EUR on time']);
    expect(await rent.owed(1)).toEqual(['2027-02-11 900 EUR']);
  });

  it('a new day and price from the next date leave an overdue January as it was', async () => {
    const gym = await bill('2027-01-03', 50);
    await gym.save({ amount: '60', next: '2027-02-10' }, FROM_NEXT);
    expect(await gym.owed(3)).toEqual(['2027-01-03 50', '2027-02-10 60', '2027-03-10 60']);
  });

  it('a price rise leaves an unpaid December as it was', async () => {
    const net = await bill('2026-12-20', 40);
    await net.save({ amount: '55' }, FROM_NEXT);
    expect(await net.owed()).toEqual(['2026-12-20 40', '2027-01-20 55']);
  });

  it('a date skipped ahead does not shield the open ones before it', async () => {
    for (const answer of BOTH) {
      const cleaner = await bill('2027-01-08', 45, { repeatUnit: 'week' });
      await cleaner.pay('2027-01-29', null);
      await cleaner.save({ amount: '50' }, answer);
      expect(await cleaner.owed(4)).toEqual([
        '2027-01-08 50',
        '2027-01-15 50',
        '2027-01-22 50',
        '2027-02-05 50',
      ]);
    }
  });

  it.each([{ first: '2027-01-22' }, { next: '2027-02-22' }])(
    'a new day stays out of a pause: %o',
    async (typed) => {
      const gym = await bill('2027-01-20', 50);
      await gym.ledger.setPaused(gym.id, true);
      gym.ledger.calendar.today = '2027-02-10';
      await gym.ledger.setPaused(gym.id, false);
      await gym.save(typed);
      expect(await gym.owed()).toEqual(['2027-02-22 50', '2027-03-22 50']);
    },
  );

  it('a payment undone behind the editor stays undone when only the name is saved', async () => {
    const gym = await bill('2026-10-20', 50);
    const skip = await gym.pay('2026-10-20', null);
    const editor = await gym.editor();
    await gym.ledger.unpay(skip);
    await gym.ledger.change(gym.id, editBill(editor.changes({ name: 'Pool' })!));
    expect((await gym.bill()).name).toBe('Pool');
    expect(await gym.owed(3)).toEqual(['2026-10-20 50', '2026-11-20 50', '2026-12-20 50']);
  });

  it('a bill of the 31st moves to the 28th in February', async () => {
    for (const answer of BOTH) {
      const rent = await bill('2027-01-31', 900);
      await rent.pay('2027-01-31');
      await rent.save({ monthDay: 28 }, answer);
      expect(await rent.owed(3)).toEqual(['2027-02-28 900', '2027-03-28 900', '2027-04-28 900']);
    }
  });

  it('a name is saved from an editor that stayed open over midnight', async () => {
    const gym = await bill('2026-12-06', 50);
    await gym.pay('2026-12-06');
    const editor = await gym.editor();
    gym.ledger.calendar.today = '2027-01-07';
    await gym.ledger.change(gym.id, editBill(editor.changes({ name: 'Pool' })!));
    expect(await gym.bill()).toMatchObject({ name: 'Pool', nextDueDate: TODAY });
  });

  it('a price that is waiting for a later date leaves today’s figures alone, and gives way to a new one', async () => {
    const net = await bill('2027-01-20', 40);
    await net.pay('2027-01-20');
    await net.save({ amount: '55' }, { ...FROM_NEXT, from: '2027-12-01' });
    const waiting = await net.bill();
    expect([usualAmount(waiting, TODAY).amount, yearlyCost(waiting, TODAY).amount]).toEqual([4000, 48_000]);
    expect(comingChanges(waiting, TODAY)).toMatchObject([{ dueDate: '2027-12-20', price: { amount: 5500 } }]);
    await net.save({ amount: '55' }, FROM_NEXT);
    expect(new Set((await net.owed(24)).map((date) => date.slice(11)))).toEqual(new Set(['55']));
    expect(comingChanges(await net.bill(), TODAY)).toEqual([]);
  });
});

describe('the preview', () => {
  it('says when a corrected price opens a paid date again, or settles a part-paid one', async () => {
    const card = await bill('2026-12-05', 100);
    await card.payPart('2026-12-05', 6000);
    await card.payPart('2026-12-05', 4000);
    await card.payPart('2027-01-05', 7000);
    expect(await card.preview({ amount: '150' }, ALWAYS)).toMatchObject({
      opened: [{ dueDate: '2026-12-05', amount: 5000 }],
      settled: [],
    });
    expect(await card.preview({ amount: '70' }, ALWAYS)).toMatchObject({
      opened: [],
      settled: ['2027-01-05'],
    });
  });

  it('says that a date paid ahead stays paid at a higher price', async () => {
    const net = await bill('2027-01-20', 40);
    await net.pay('2027-02-20');
    expect((await net.preview({ amount: '55' }, FROM_NEXT)).keptPaid).toMatchObject([
      { dueDate: '2027-02-20' },
    ]);
    await net.save({ amount: '55' }, FROM_NEXT);
    expect(await net.owed()).toEqual(['2027-01-20 55', '2027-03-20 55']);
  });

  it('says that a part in dollars does not count towards a date in euros', async () => {
    const card = await bill('2027-01-20', 100);
    await card.payPart('2027-01-20', 2000);
    expect((await card.preview({ currency: 'EUR' }, FROM_NEXT)).uncounted).toMatchObject([
      { amountPaid: 2000, currency: 'USD' },
    ]);
    expect((await card.preview({ currency: 'EUR' }, ALWAYS)).uncounted).toEqual([]);
  });

  it('names the months that a yearly repeat leaves without a payment', async () => {
    const club = await bill('2026-12-12', 30);
    await club.pay('2026-12-12');
    const { countChanges } = await club.preview({ repeat: 'year' }, FROM_NEXT);
    expect(countChanges.map(({ start }) => start.slice(0, 7)).slice(0, 11)).toEqual(
      Array.from({ length: 11 }, (_, index) => shiftMonth('2027-02', index)),
    );
    expect(countChanges.flatMap(({ dates }) => dates)).toEqual([]);
  });
});
