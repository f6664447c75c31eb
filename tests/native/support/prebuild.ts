import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { expo } from '../../../scripts/expo';

const CATALOGUES = 'src/i18n/locales';
const INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets', CATALOGUES];
const PREBUILD_TIMEOUT = 180_000;

/** Generates a native project for this file's tests. It works on a copy, because prebuild rewrites package.json. */
export function generateProject(platform: 'ios' | 'android') {
  let copy: string;
  beforeAll(() => {
    copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
    for (const input of INPUTS) cpSync(input, join(copy, input), { recursive: true });
    // What Finder leaves in a folder that it has shown.
    for (const stray of ['.DS_Store', '._en.json']) writeFileSync(join(copy, CATALOGUES, stray), '\0');
    symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
    expo(['prebuild', '--no-install', '--platform', platform], copy);
  }, PREBUILD_TIMEOUT);
  afterAll(() => rmSync(copy, { recursive: true }));

  return {
    has: (path: string) => existsSync(join(copy, platform, path)),
    read: (path: string) => readFileSync(join(copy, platform, path), 'utf8'),
  };
}
