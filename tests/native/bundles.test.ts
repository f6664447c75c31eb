import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { canCompileBytecode, exportForPhone, type PhoneExport } from '../../scripts/expo';
import { appNameIn } from './support/appName';

const MEGABYTE = 1_000_000;
const EXPORT_TIMEOUT = 600_000;
const PLATFORMS = ['android', 'ios'] as const;

const exported = {} as Record<(typeof PLATFORMS)[number], PhoneExport>;

beforeAll(() => {
  for (const platform of PLATFORMS)
    exported[platform] = exportForPhone(platform, `.scratch/native/${platform}`);
}, EXPORT_TIMEOUT);

/** Hermes keeps text that is not ASCII as UTF-16, and the minifier may escape it. */
function holds(bundle: Buffer, text: string) {
  if (canCompileBytecode) return bundle.includes(text) || bundle.includes(text, 0, 'utf16le');
  const unescape = (_: string, code: string) => String.fromCharCode(parseInt(code.slice(1), 16));
  return bundle
    .toString()
    .replace(/\\(u[\da-f]{4}|x[\da-f]{2})/gi, unescape)
    .includes(text);
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  test('holds the screens, the schema, the phone scheduler and every language', () => {
    const bundle = readFileSync(exported[platform].bundle);
    const parts = ['bill-due-date', 'split-calculate', 'CREATE TABLE payments', 'ExpoNotificationScheduler'];
    expect([...parts, ...LANGUAGE_TAGS.map(appNameIn)].filter((text) => !holds(bundle, text))).toEqual([]);
  });

  test("leaves out the browser's dialogs", () => {
    expect(holds(readFileSync(exported[platform].bundle), 'dialog-cancel')).toBe(false);
  });
});

test('Android assets are at most 1.1 MB', () => {
  expect(exported.android.assetBytes).toBeGreaterThan(0);
  expect(exported.android.assetBytes).toBeLessThanOrEqual(1.1 * MEGABYTE);
});

// Where Hermes' compiler cannot run, this measures the minified script instead.
test('the Android bundle is at most 5.8 MB', () => {
  expect(exported.android.bundleBytes).toBeLessThanOrEqual(5.8 * MEGABYTE);
});
