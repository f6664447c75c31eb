import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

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

const FILE_TYPES = new Map([
  ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
  ['zip', { mimeType: 'application/zip', UTI: 'public.zip-archive' }],
  ['pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
]);

const typeOf = (name: string): SharingOptions | undefined => FILE_TYPES.get(name.split('.').pop() ?? '');

/** Removes exports, PDFs and the picker's copies of imports. A receiver may read late, so not straight after sharing. */
export function deleteTransferredFiles(): void {
  const others = ['DocumentPicker', 'Print'].map((name) => new Directory(Paths.cache, name));
  for (const folder of [exportFolder(), ...others]) {
    if (folder.exists) folder.delete();
  }
}

/** The name's extension gives the file's type. */
export function writeExport(name: string, content: string | Uint8Array): ExportedFile {
  exportFolder().create({ idempotent: true });
  const file = new File(exportFolder(), name);
  file.create({ overwrite: true });
  file.write(content);
  return { name, share: () => shareAsync(file.uri, { ...typeOf(name), dialogTitle: name }) };
}

/**
 * Opens the sheet for the first file only. A sheet takes one file, and on iOS one that is asked for while
 * the last is closing never opens and never settles. So each further sheet waits for a tap of its own.
 */
export const offerFiles = async ([first]: readonly ExportedFile[]): Promise<void> => first?.share();

/** iOS has "Save to Files" in its share sheet. Android's sheet often has no way to keep a file on the phone. */
export const canPickFolder: boolean = Platform.OS === 'android';

export type SaveFile = (name: string, content: Uint8Array) => void;

/** Null when the person backs out. */
export async function pickFolder(): Promise<SaveFile | null> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return (name, content) => folder.createFile(name, typeOf(name)?.mimeType ?? null).write(content);
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

/** Any type may be picked, since apps label CSV in many ways. Empty when the person backs out. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, uri }) => {
    const file = new File(uri);
    return { name, size: file.size, read: () => file.bytes() };
  });
}
