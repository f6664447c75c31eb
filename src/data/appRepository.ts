import { now, today } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { openSqlite } from '@/platform/sqlite';
import { createDatabase } from './database';
import { createRepository } from './repository';

export const repository = createRepository(createDatabase(openSqlite), { newId, now, today });
