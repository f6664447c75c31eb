import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const resolve = { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } };

const project = (name: string, include: string[], setupFiles: string[] = []) => ({
  resolve,
  test: { name, include, setupFiles: ['tests/support/seed.ts', ...setupFiles], testTimeout: 180_000 },
});

const phone = (os: 'android' | 'ios') => {
  const { test } = project(os, ['tests/phones/*.test.ts'], ['tests/phones/support/setup.ts']);
  const globalSetup = 'tests/phones/support/exportBundles.ts';
  return { resolve, test: { ...test, globalSetup, provide: { os }, hookTimeout: test.testTimeout } };
};

export default defineConfig({
  test: {
    projects: [
      project('unit', ['{src,scripts}/**/*.test.ts', 'tests/{simulation,checks}/*.test.ts']),
      project(
        'hermes-intl',
        ['src/i18n/*.test.ts', 'src/**/{amount,zone,reminderSync}.test.ts'],
        ['tests/support/hermesIntl.ts'],
      ),
      project('cases', ['tests/cases/*.test.ts']),
      project('cases-hermes-intl', ['tests/cases/*.test.ts'], ['tests/support/hermesIntl.ts']),
      phone('android'),
      phone('ios'),
      project('native', ['tests/native/*.test.ts']),
    ],
  },
});
