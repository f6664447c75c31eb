import { byId, ledgersOf, type Backup } from '../backup/backup';
import type { BillLedger } from '../ledger/ledger';
import type { Repayment } from '../splits/repayment';
import type { Split } from '../splits/split';

/** What an import would write. Swapping `additions` and `replaced` takes it back. */
export interface Changes {
  /** New and changed records. A bill comes with all of its payments. */
  additions: Backup;
  /** The stored records that those take the place of. */
  replaced: Backup;
  /** Of the records that are new. */
  counts: Record<keyof Backup, number>;
  /** Of those in the files that are here already. */
  alreadyStored: number;
}

const flatten = (ledgers: BillLedger[]): Pick<Backup, 'bills' | 'payments'> => ({
  bills: ledgers.map(({ bill }) => bill),
  payments: ledgers.flatMap(({ payments }) => payments),
});

/** The records of one kind, by id. */
export interface RecordDraft<Item> {
  stored: ReadonlyMap<string, Item>;
  /** Those that are new, and those that replace a stored one. */
  changed: Map<string, Item>;
}

const written = <Item>({ changed }: RecordDraft<Item>): Item[] => [...changed.values()];
const overwritten = <Item>({ stored, changed }: RecordDraft<Item>): Item[] =>
  [...changed.keys()].flatMap((id) => stored.get(id) ?? []);

/** The data as an import would leave it. Nothing here is written. */
export class Draft {
  readonly ledgers: RecordDraft<BillLedger>;
  readonly splits: RecordDraft<Split>;
  readonly repayments: RecordDraft<Repayment>;
  newPayments = 0;
  alreadyStored = 0;

  constructor(stored: Backup) {
    this.ledgers = { stored: ledgersOf(stored), changed: new Map() };
    this.splits = { stored: byId(stored.splits), changed: new Map() };
    this.repayments = { stored: byId(stored.repayments), changed: new Map() };
  }

  put(ledger: BillLedger): void {
    this.ledgers.changed.set(ledger.bill.id, ledger);
  }

  /** Stored or not, as they stand now. */
  allLedgers(): Map<string, BillLedger> {
    return new Map([...this.ledgers.stored, ...this.ledgers.changed]);
  }

  private backupOf(pick: typeof written): Backup {
    return { ...flatten(pick(this.ledgers)), splits: pick(this.splits), repayments: pick(this.repayments) };
  }

  changes(): Changes {
    const [additions, replaced] = [this.backupOf(written), this.backupOf(overwritten)];
    const countNew = (kind: keyof Backup): number => additions[kind].length - replaced[kind].length;
    const counts = {
      bills: countNew('bills'),
      payments: this.newPayments,
      splits: countNew('splits'),
      repayments: countNew('repayments'),
    };
    return { additions, replaced, counts, alreadyStored: this.alreadyStored };
  }
}
