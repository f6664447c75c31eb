import { basename, dirname } from 'node:path/posix';

const CACHE = 'file:///cache';

type Place = string | { uri: string };

const uriOf = (parts: Place[]) => parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');

/** expo-file-system, expo-sharing and expo-document-picker, over one cache folder. */
export function createFiles() {
  const folders = new Set([CACHE]);
  const contents = new Map<string, string>();
  const shared: { name: string; text: string; mimeType?: string }[] = [];
  let toPick: { name: string; text: string }[] = [];
  let closeShareSheet: (() => void) | undefined;
  let isFull = false;

  class Directory {
    uri: string;
    constructor(...parts: Place[]) {
      this.uri = uriOf(parts);
    }
    get exists() {
      return folders.has(this.uri);
    }
    create({ idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      folders.add(this.uri);
    }
    delete() {
      if (!folders.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
      for (const uri of contents.keys()) if (uri.startsWith(`${this.uri}/`)) contents.delete(uri);
    }
  }

  class File {
    uri: string;
    constructor(...parts: Place[]) {
      this.uri = uriOf(parts);
    }
    get size() {
      return Buffer.byteLength(contents.get(this.uri) ?? '');
    }
    create({ overwrite = false } = {}) {
      if (!folders.has(dirname(this.uri))) throw new Error(`${this.uri} has no folder`);
      if (contents.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
      contents.set(this.uri, '');
    }
    write(text: string) {
      if (isFull) throw new Error('No space left on device');
      contents.set(this.uri, text);
    }
    async bytes() {
      return Uint8Array.from(Buffer.from(contents.get(this.uri)!));
    }
  }

  async function shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    if (closeShareSheet) throw new Error('Another share request is being processed now');
    shared.push({ name: basename(uri), text: contents.get(uri)!, mimeType });
    await new Promise<void>((resolve) => (closeShareSheet = resolve));
    closeShareSheet = undefined;
  }

  async function getDocumentAsync({ multiple = false }) {
    if (toPick.length === 0) return { canceled: true, assets: null };
    folders.add(`${CACHE}/DocumentPicker`);
    const assets = toPick.slice(0, multiple ? undefined : 1).map(({ name, text }, index) => {
      const uri = `${CACHE}/DocumentPicker/copy-${index}`;
      contents.set(uri, text);
      return { name, uri };
    });
    return { canceled: false, assets };
  }

  return {
    fileSystem: { Directory, File, Paths: { cache: new Directory(CACHE) } },
    sharing: { shareAsync },
    documentPicker: { getDocumentAsync },
    shared,
    stored: () => [...contents.keys()].map((uri) => basename(uri)),
    isSharing: () => closeShareSheet !== undefined,
    closeShareSheet: () => closeShareSheet!(),
    willPick: (files: typeof toPick) => void (toPick = files),
    fillStorage: () => void (isFull = true),
  };
}
