import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Runs the Expo command line without a network. */
export function expo(args: string[], cwd = '.'): void {
  const env = {
    ...process.env,
    NODE_ENV: 'production' as const,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
  };
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd,
    env,
    maxBuffer: 2 ** 26,
  });
}

export type PhoneOs = 'ios' | 'android';

export interface PhoneExport {
  bundle: string;
  bundleBytes: number;
  assetBytes: number;
}

/** Hermes' compiler is not built for Linux on Arm. */
export const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

export function readExport(platform: PhoneOs, folder: string): PhoneExport {
  const metadata = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  const { bundle, assets } = metadata.fileMetadata[platform] as {
    bundle: string;
    assets: { path: string }[];
  };
  const sizeOf = (path: string): number => statSync(join(folder, path)).size;
  return {
    bundle: join(folder, bundle),
    bundleBytes: sizeOf(bundle),
    assetBytes: [...new Set(assets.map(({ path }) => path))].reduce((sum, path) => sum + sizeOf(path), 0),
  };
}

/** Hermes' bytecode, or the minified script where its compiler cannot run. */
export function exportForPhone(
  platform: PhoneOs,
  folder: string,
  cwd = '.',
  options: string[] = [],
): PhoneExport {
  const flags = canCompileBytecode ? options : [...options, '--no-bytecode'];
  expo(['export', '--platform', platform, '--output-dir', folder, ...flags], cwd);
  return readExport(platform, join(cwd, folder));
}

/** The production scripts as Hermes' compiler is given them, which Node can run, with their source maps. */
export function exportScripts(platforms: PhoneOs[], folder: string, cwd = '.'): void {
  const flags = ['--no-bytecode', '--no-minify', '--source-maps', '--output-dir', folder];
  expo(['export', ...platforms.flatMap((platform) => ['--platform', platform]), ...flags], cwd);
}
