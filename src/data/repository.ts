import { createBackupRepository, type BackupRepository } from './backups';
import { createBillRepository, type BillRepository } from './bills';
import { createClock, type ClockRepository } from './clock';
import type { Database } from './database';
import { createHistoryRepository, type HistoryRepository } from './history';
import { createInsightRepository, type InsightRepository } from './insights';
import { createReminderRepository, type ReminderRepository } from './reminderRecords';
import { createSplitRepository, type SplitRepository } from './splits';
import type { Stamps } from './stamps';

/** Everything that the app stores. Each call that writes is one transaction. */
export interface Repository
  extends
    BillRepository,
    ClockRepository,
    HistoryRepository,
    InsightRepository,
    ReminderRepository,
    SplitRepository,
    BackupRepository {
  open: Database['open'];
}

export function createRepository(database: Database, stamps: Stamps): Repository {
  const [clock, guarded] = createClock(database, stamps);
  return {
    open: database.open,
    ...clock,
    ...createBillRepository(guarded, stamps),
    ...createHistoryRepository(database),
    ...createInsightRepository(database),
    ...createReminderRepository(database, stamps),
    ...createSplitRepository(guarded, stamps),
    ...createBackupRepository(guarded),
  };
}
