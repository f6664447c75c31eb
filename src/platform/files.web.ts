import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './files';

const FILE_TYPES = new Map([
  ['csv', 'text/csv;charset=utf-8'],
  ['html', 'text/html;charset=utf-8'],
  ['zip', 'application/zip'],
]);

let exportUrls: string[] = [];

export const deleteTransferredFiles: typeof Phone.deleteTransferredFiles = () => {
  for (const url of exportUrls) URL.revokeObjectURL(url);
  exportUrls = [];
};

export const writeExport: typeof Phone.writeExport = (name, content) => {
  const type = FILE_TYPES.get(name.split('.').pop() ?? '');
  const href = URL.createObjectURL(new Blob([content as BlobPart], { type }));
  exportUrls.push(href);
  return {
    name,
    share: async () => Object.assign(document.createElement('a'), { href, download: name }).click(),
  };
};

/** A browser can download them all at once. */
export const offerFiles: typeof Phone.offerFiles = async (files) => {
  for (const file of files) await file.share();
};

export const canPickFolder: typeof Phone.canPickFolder = false;

export const pickFolder: typeof Phone.pickFolder = async () => null;

export const pickFiles: typeof Phone.pickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file }) =>
    file
      ? [{ name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }]
      : [],
  );
};
