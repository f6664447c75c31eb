import { copyText } from '@/platform/clipboard';
import { noteError } from '@/platform/errorLog';
import { shareText } from '@/platform/sharing';
import { showToast } from './overlay/toast';

interface Toasts {
  copied: string;
  failed: string;
}

function noteFailure(error: unknown): false {
  noteError('share', error);
  return false;
}

export async function copyAndSay(text: string, { copied, failed }: Toasts): Promise<void> {
  const isCopied = await copyText(text).catch(noteFailure);
  showToast(isCopied ? copied : failed, { isError: !isCopied });
}

/** Opens the share sheet, and where there is none, copies the text instead. */
export async function shareOrCopy(text: string, toasts: Toasts): Promise<void> {
  if (!(await shareText(text).catch(noteFailure))) await copyAndSay(text, toasts);
}
