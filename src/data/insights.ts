import type { Bill } from '@/domain/bills/bill';
import type { Day, Month } from '@/domain/calendar/day';
import type { OnTimeRecord, RecordScope } from '@/domain/history/onTimeRecord';
import type { Spending } from '@/domain/history/spending';
import type { StatementSource } from '@/domain/history/statement';
import type { StoredYear } from '@/domain/history/yearReview';
import type { Database } from './database';
import { selectRecord } from './onTimeRecord';
import { selectSpending } from './spending';
import { countStatementRows, selectStatement } from './statement';
import { selectYear } from './yearReview';

/** `bills` are all of them. What they owe is in memory, and is not read again. */
export interface InsightRepository {
  getRecord: (bills: readonly Bill[], scope: RecordScope, today: Day) => Promise<OnTimeRecord>;
  countStatementRows: (bills: readonly Bill[], scope: RecordScope, today: Day) => Promise<number>;
  getStatement: (bills: readonly Bill[], scope: RecordScope) => Promise<StatementSource>;
  getYear: (year: number, today: Day, categoryId?: number) => Promise<StoredYear>;
  /** With null, the categories of each currency's latest month. */
  getSpending: (month: Month | null, today: Day) => Promise<Spending>;
}

export const createInsightRepository = ({ read }: Database): InsightRepository => ({
  getRecord: (...choice) => read((sql) => selectRecord(sql, ...choice)),
  countStatementRows: (...choice) => read((sql) => countStatementRows(sql, ...choice)),
  getStatement: (...choice) => read((sql) => selectStatement(sql, ...choice)),
  getYear: (...choice) => read((sql) => selectYear(sql, ...choice)),
  getSpending: (...choice) => read((sql) => selectSpending(sql, ...choice)),
});
