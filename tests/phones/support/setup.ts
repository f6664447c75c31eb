import { afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';
import { format } from 'node:util';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import { quit } from './appProcess';
import { device, replaceDevice } from './device';
import { prepareLibraries } from './libraries';
import { warnings } from './warnings';

let engine: SqlJsStatic;

prepareLibraries();

beforeAll(async () => {
  engine = await initSqlJs();
});

beforeEach(() => {
  replaceDevice(engine);
  jest.useFakeTimers({ now: device.phone.now(), doNotFake: ['nextTick', 'queueMicrotask'] });
  for (const level of ['warn', 'error'] as const)
    jest.spyOn(console, level).mockImplementation((...parts) => void warnings.push(format(...parts)));
});

afterEach(async () => {
  await quit();
  expect(warnings.splice(0)).toEqual([]);
});
