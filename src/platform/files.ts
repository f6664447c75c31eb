import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createQueue } from '@/domain/queue';

export interface ExportedFile {
  name: string;
  share: () => Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  read: () => Promise<Uint8Array>;
}

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

// Android throws when a share sheet is asked for while another is open.
const oneSheetAtATime = createQueue();

/** Removes exports, and the picker's copies of imports. A receiver may read late, so not straight after sharing. */
export function deleteTransferredFiles(): void {
  for (const folder of [exportFolder(), new Directory(Paths.cache, 'DocumentPicker')]) {
    if (folder.exists) folder.delete();
  }
}

export function writeExport(name: string, text: string): ExportedFile {
  exportFolder().create({ idempotent: true });
  const file = new File(exportFolder(), name);
  file.create({ overwrite: true });
  file.write(text);
  const options = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: name };
  return { name, share: () => oneSheetAtATime(() => shareAsync(file.uri, options)) };
}

/** Any type may be picked, since apps label CSV in many ways. Empty when the person backs out. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, size: file.size, read: () => file.bytes() };
  });
}
