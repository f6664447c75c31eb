import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { transformSync } from 'esbuild';
import { expect, inject, test } from 'vitest';
import { canCompileBytecode, readExport } from '../../scripts/expo';
import { app, launch } from './support/appProcess';
import { device } from './support/device';

const MEGABYTE = 1_000_000;
const COMPILERS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const { bundle, assetBytes } = readExport(inject('os'), inject('phoneExport'));

/** Compiles as `expo export` does, which spares a second export. Where the compiler cannot run, it minifies. */
function shippedBytes() {
  if (!canCompileBytecode) return transformSync(readFileSync(bundle), { minify: true }).code.length;
  const compilers = dirname(createRequire(import.meta.url).resolve('hermes-compiler/package.json'));
  const bytecode = `${bundle}.hbc`;
  const flags = ['-emit-binary', '-O', '-w', '-out', bytecode];
  execFileSync(join(compilers, 'hermesc', COMPILERS[process.platform]), [...flags, bundle]);
  return statSync(bytecode).size;
}

test('Hermes compiles the bundle, to at most 6.0 MB', () => {
  expect(shippedBytes()).toBeLessThanOrEqual(6.0 * MEGABYTE);
});

test('its assets are at most 1.1 MB', () => {
  expect(assetBytes).toBeGreaterThan(0);
  expect(assetBytes).toBeLessThanOrEqual(1.1 * MEGABYTE);
});

test("it holds none of the browser's files, and none of the tests'", () => {
  const strays =
    /^\/src\/.*(\.web\.tsx?|memoryRepository\.ts)$|^\/tests\/|react-native-web\/|react-dom\/|sql\.js\//;
  expect(device.bundle.files).toContain('/src/App.tsx');
  expect(device.bundle.files.filter((file) => strays.test(file))).toEqual([]);
});

test.each([
  ['/node_modules/react-native-reanimated/src/index.ts', 'FadeIn'],
  ['/node_modules/react-native-gesture-handler/src/index.ts', 'Swipeable'],
])('using an emptied part of %s is reported, even when the error is swallowed', async (file, name) => {
  await launch();
  const part = app().moduleAt(file)[name] as () => void;
  expect(() => part()).toThrow();
  expect(device.problems.splice(0)).toEqual([expect.stringContaining('has emptied its module')]);
});
