import { now, today } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { openSqlite } from '@/platform/sqlite';
import { createDatabase } from './database';
import { createRepository } from './repository';

// Wrapped, so that opening the database does not first evaluate the clock and its time zone data.
const stamps = { newId: () => newId(), now: () => now(), today: () => today() };

export const repository = createRepository(createDatabase(openSqlite), stamps);
