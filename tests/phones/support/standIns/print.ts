import { randomUUID } from 'node:crypto';
import type { FakePhone } from '../../../support/fakePhone';
import type { Bridge } from '../runtime/bridge';
import type { createFiles } from './files';

interface PrintOptions {
  html?: string;
  width?: number;
  height?: number;
  margins?: Record<string, number>;
  textZoom?: number;
}

/**
 * The native half of expo-print, after PrintModule.kt and ExpoPrintToFile.swift. It writes a file with a random
 * name to the cache's Print folder. No web view is at hand, so the "PDF" holds the HTML that it was given.
 */
export function createPrinter(phone: FakePhone, files: ReturnType<typeof createFiles>) {
  const jobs: PrintOptions[] = [];
  let rendering: Promise<void> | undefined;

  async function printToFileAsync({ html = '', width = 612, height = 792, margins, textZoom }: PrintOptions) {
    // Each system has only one of the last two options.
    jobs.push({ html, width, height, ...(phone.os === 'ios' ? { margins } : { textZoom }) });
    await rendering;
    return { uri: files.put(`Print/${randomUUID()}.pdf`, Buffer.from(`%PDF-${html}`)), numberOfPages: 1 };
  }

  return {
    modules: (bridge: Bridge) => ({
      ExpoPrint: bridge.expoModule({
        Orientation: { portrait: 'portrait', landscape: 'landscape' },
        printToFileAsync,
      }),
    }),
    jobs,
    /** The web view goes on rendering until the returned function is called. */
    hold() {
      let finish = () => {};
      rendering = new Promise((resolve) => (finish = resolve));
      return finish;
    },
  };
}
