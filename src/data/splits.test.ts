import { expect, it } from 'vitest';
import { withPaidBack } from '@/domain/splits/debts';
import { MAX_SPLITS } from '@/domain/splits/split';
import { openLedger } from '../../tests/support/ledger';
import { splitAmong } from '../../tests/support/splits';

it('changes a split in place, and loses neither of two ticks made at once', async () => {
  const ledger = await openLedger('2027-03-10');
  const [saved, other] = [
    await ledger.saveSplit(splitAmong(['Ada', 'Bo', 'Cy'], { billId: 'gone' })),
    await ledger.saveSplit(splitAmong(['Ada', 'Bo'])),
  ];
  await Promise.all(
    [1, 2].map((position) => ledger.changeSplits([saved.id], (split) => withPaidBack(split, position))),
  );
  expect(await ledger.listSplits()).toHaveLength(2);
  expect(await ledger.getSplit(saved.id)).toEqual(withPaidBack(withPaidBack(saved, 1), 2));
  expect(await ledger.getSplit(other.id)).toEqual(other);
});

it('reads what 1.0.0 stored for the unnamed as no name, in each of its languages', async () => {
  const ledger = await openLedger('2027-03-10');
  const unnamed = [
    ...['Person 1', 'Persona 2', 'Personne 3', 'Pessoa 10', 'Участник 20', 'व्यक्ति ६', 'メンバー7', '成员8'],
    ...['الشخص ٩', 'الشخص 10'],
  ];
  const named = ['Person', 'Person 21', 'Persona 5 fan'];
  await ledger.saveSplit(splitAmong([...unnamed, ...named]));
  const [{ people }] = await ledger.listSplits();
  expect(people.map(({ name }) => name)).toEqual([...unnamed.map(() => ''), ...named]);
  expect(await ledger.listSplitNames()).toEqual(named);
});

it("finds a bill's last split, and names each person once, the most recent first", async () => {
  const ledger = await openLedger('2027-03-10');
  const on = (day: number, billId: string, names: string[]) =>
    ledger.restoreSplit(
      splitAmong(names, { id: `on-${day}`, billId, createdAt: `2027-03-0${day}T12:00:00.000Z` }),
    );
  await on(2, 'rent', ['Ada', 'Cy']);
  await on(1, 'rent', ['ada', 'Bo']);
  await on(3, 'power', ['Di', '']);
  expect((await ledger.getLastSplitOfBill('rent'))?.id).toBe('on-2');
  expect(await ledger.getLastSplitOfBill('water')).toBeNull();
  expect(await ledger.listSplitNames()).toEqual(['Di', 'Ada', 'Cy', 'Bo']);
});

it('refuses a split past the limit, and still changes those that it holds', async () => {
  const ledger = await openLedger('2027-03-10');
  const splits = Array.from({ length: MAX_SPLITS }, (_, index) =>
    splitAmong(['Ada', 'Bo'], { id: `s${index}` }),
  );
  await ledger.addBackup({ bills: [], payments: [], splits });
  await expect(ledger.saveSplit(splits[0])).rejects.toMatchObject({ reason: 'full' });
  await ledger.changeSplits(['s0'], (split) => withPaidBack(split, 1));
  expect((await ledger.getSplit('s0'))?.people[1].hasPaidBack).toBe(true);
});
