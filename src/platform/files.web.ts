import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './files';

let exportUrls: string[] = [];

export const deleteTransferredFiles: typeof Phone.deleteTransferredFiles = () => {
  for (const url of exportUrls) URL.revokeObjectURL(url);
  exportUrls = [];
};

export const writeExport: typeof Phone.writeExport = (name, text) => {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
  exportUrls.push(href);
  return {
    name,
    share: async () => Object.assign(document.createElement('a'), { href, download: name }).click(),
  };
};

export const pickFiles: typeof Phone.pickFiles = async () => {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file }) =>
    file
      ? [{ name: file.name, size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) }]
      : [],
  );
};
