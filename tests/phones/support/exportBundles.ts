import type { TestProject } from 'vitest/node';
import { exportScripts } from '../../../scripts/expo';

const FOLDER = '.scratch/phones';

declare module 'vitest' {
  export interface ProvidedContext {
    os: 'ios' | 'android';
    phoneExport: string;
  }
}

/** Exports both bundles once for all the tests. `PHONE_EXPORT` names a folder that already holds them. */
export default function setup(project: TestProject) {
  if (!process.env.PHONE_EXPORT) exportScripts(['android', 'ios'], FOLDER);
  // Each platform's project calls this.
  project.provide('phoneExport', (process.env.PHONE_EXPORT ||= FOLDER));
}
