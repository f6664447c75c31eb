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

export interface PhoneExport {
  bundle: string;
  bundleBytes: number;
  assetBytes: number;
}

/** Hermes' compiler is not built for Linux on Arm. */
export const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

export function exportForPhone(platform: 'ios' | 'android', folder: string, cwd = '.'): PhoneExport {
  expo(
    [
      'export',
      '--platform',
      platform,
      '--output-dir',
      folder,
      ...(canCompileBytecode ? [] : ['--no-bytecode']),
    ],
    cwd,
  );
  const metadata = JSON.parse(readFileSync(join(cwd, folder, 'metadata.json'), 'utf8'));
  const { bundle, assets } = metadata.fileMetadata[platform] as {
    bundle: string;
    assets: { path: string }[];
  };
  const sizeOf = (path: string): number => statSync(join(cwd, folder, path)).size;
  return {
    bundle: join(cwd, folder, bundle),
    bundleBytes: sizeOf(bundle),
    assetBytes: [...new Set(assets.map(({ path }) => path))].reduce((sum, path) => sum + sizeOf(path), 0),
  };
}
