import initSqlJs from 'sql.js';
import { afterEach, beforeEach, expect, inject } from 'vitest';
import config from '../../../app.config';
import { readExport } from '../../../scripts/expo';
import { quit } from './appProcess';
import { device, replaceDevice, takeKeptErrors } from './device';
import { readBundle } from './runtime/bundle';
import { createSqlite } from './standIns/sqlite';

// Date stays in this zone while the phone travels, as it does in Hermes.
process.env.TZ = 'America/Chicago';

const os = inject('os');
const bundle = readBundle(readExport(os, inject('phoneExport')).bundle);
const engine = await initSqlJs();

const noteRejection = (error: unknown) =>
  device.problems.push(`Unhandled: ${(error as Error)?.stack ?? error}`);

beforeEach(() => {
  replaceDevice({ os, bundle, config, database: createSqlite(engine) });
  process.on('unhandledRejection', noteRejection);
});

afterEach(() => {
  quit();
  process.off('unhandledRejection', noteRejection);
  expect([...device.problems, ...takeKeptErrors()]).toEqual([]);
});
