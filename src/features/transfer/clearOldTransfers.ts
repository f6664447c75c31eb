import { noteError } from '@/platform/errorLog';
import { deleteTransferredFiles } from '@/platform/files';

/** Run at launch, when whoever received the last export has had time to read it. */
export function clearOldTransfers(): void {
  try {
    deleteTransferredFiles();
  } catch (error) {
    // They are in the app's own cache, and the next launch tries again.
    noteError('cache', error);
  }
}
