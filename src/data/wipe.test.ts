import { expect, it } from 'vitest';
import { awkwardLedger } from '../../tests/support/awkwardData';
import { household } from '../../tests/support/household';
import { DETAILS, monthly, type Ledger } from '../../tests/support/ledger';

const pragma = ({ sqlite }: Ledger, name: string) => sqlite.exec(`PRAGMA ${name}`)[0].values[0][0];

it('leaves no row, and no trace of one in the file', async () => {
  const ledger = await awkwardLedger();
  await ledger.addBackup(household({ bills: 20, payments: 2000, today: '2027-04-20' }));
  await ledger.deleteEverything();
  expect(ledger.dump().flatMap(([, rows]) => rows)).toEqual([]);
  expect(Buffer.from(ledger.sqlite.export()).toString('latin1')).not.toMatch(
    /Meter 4711|Dinner|bill-1|2027-/,
  );
});

it('turns the keys and the overwriting on again, also after a failure', async () => {
  const ledger = await awkwardLedger();
  ledger.failNextWrite();
  await expect(ledger.deleteEverything()).rejects.toThrow('disk is full');
  await ledger.add(DETAILS, monthly('2027-05-01'));
  expect([pragma(ledger, 'foreign_keys'), pragma(ledger, 'secure_delete')]).toEqual([1, 1]);
});

it('needs a small fraction of the database’s size for its journal', async () => {
  const ledger = await awkwardLedger();
  await ledger.addBackup(household({ bills: 100, payments: 9000, today: '2027-04-20' }));
  const { sqlite } = ledger;
  const pages = Number(pragma(ledger, 'page_count'));
  // Each page that a transaction changes is copied to the journal first, so the changed pages are counted.
  const before = Buffer.from(sqlite.export());
  sqlite.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  let after = before;
  await ledger.deleteEverything(() => void (after = Buffer.from(sqlite.export())));
  const size = before.length / pages;
  const page = (file: Buffer, index: number) => file.subarray(index * size, (index + 1) * size);
  const changed = Array.from({ length: pages }).filter(
    (_, index) => !page(before, index).equals(page(after, index)),
  );
  expect(changed.length).toBeGreaterThan(0);
  expect(changed.length).toBeLessThan(pages / 20);
});
