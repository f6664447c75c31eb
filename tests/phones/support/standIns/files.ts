import { basename, dirname } from 'node:path/posix';
import type { FakePhone } from '../../../support/fakePhone';
import type { Bridge } from '../runtime/bridge';

const CACHE = 'file:///cache';
/** How long an iPhone's share sheet takes to slide away after it has reported that it is done. */
const CLOSING_MS = 300;

export interface NamedFile {
  name: string;
  bytes: Buffer;
}

/** The native halves of expo-file-system, expo-sharing and expo-document-picker, over one cache folder. */
export function createFiles(phone: FakePhone) {
  const folders = new Set([CACHE]);
  const contents = new Map<string, Buffer>();
  const shared: (NamedFile & { mimeType?: string })[] = [];
  let toPick: NamedFile[] = [];
  let closeShareSheet: (() => void) | undefined;
  let closedAt = -Infinity;
  let isFull = false;
  let folderToPick: string | undefined;

  class Entry {
    uri: string;
    constructor(uri: string) {
      this.uri = uri.replace(/\/$/, '');
    }
    validatePath() {}
  }

  class FileSystemDirectory extends Entry {
    get exists() {
      return folders.has(this.uri);
    }
    create({ idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      folders.add(this.uri);
    }
    createFile(name: string) {
      contents.set(`${this.uri}/${name}`, Buffer.of());
      return { uri: `${this.uri}/${name}` };
    }
    delete() {
      if (!folders.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
      for (const uri of contents.keys()) if (uri.startsWith(`${this.uri}/`)) contents.delete(uri);
    }
  }

  const fileClass = ({ expose }: Bridge) =>
    class FileSystemFile extends Entry {
      get size() {
        return contents.get(this.uri)?.length ?? 0;
      }
      create({ overwrite = false } = {}) {
        if (!folders.has(dirname(this.uri))) throw new Error(`${this.uri} has no folder`);
        if (contents.has(this.uri) && !overwrite) throw new Error(`${this.uri} already exists`);
        contents.set(this.uri, Buffer.of());
      }
      write(content: string | Uint8Array) {
        if (isFull) throw new Error('No space left on device');
        contents.set(this.uri, Buffer.from(content));
      }
      bytes = expose({ read: async () => contents.get(this.uri)! }).read;
    };

  async function shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    const isBusy = closeShareSheet !== undefined;
    if (phone.os === 'android' && isBusy) throw new Error('Another share request is being processed now');
    // UIKit shows nothing over a sheet that is open or closing, and only a sheet that was shown settles the call.
    if (phone.os === 'ios' && (isBusy || phone.now() < closedAt + CLOSING_MS)) return new Promise(() => {});
    shared.push({ name: basename(uri), bytes: contents.get(uri)!, mimeType });
    await new Promise<void>((resolve) => (closeShareSheet = resolve));
    closeShareSheet = undefined;
    closedAt = phone.now();
  }

  async function getDocumentAsync({ multiple = false }) {
    if (toPick.length === 0) return { canceled: true, assets: null };
    folders.add(`${CACHE}/DocumentPicker`);
    const assets = toPick.slice(0, multiple ? undefined : 1).map(({ name, bytes }, index) => {
      const uri = `${CACHE}/DocumentPicker/copy-${index}`;
      contents.set(uri, bytes);
      return { name, uri, size: bytes.length };
    });
    return { canceled: false, assets };
  }

  async function pickDirectoryAsync() {
    if (folderToPick) return { uri: folderToPick };
    throw Object.assign(new Error('The file picker was cancelled by the user'), {
      code: 'ERR_PICKER_CANCELLED',
    });
  }

  return {
    modules: (bridge: Bridge) => ({
      FileSystem: bridge.expoModule({
        cacheDirectory: `${CACHE}/`,
        pickDirectoryAsync,
        FileSystemDirectory,
        FileSystemFile: fileClass(bridge),
        FileSystemDownloadTask: Entry,
        FileSystemUploadTask: Entry,
      }),
      ExpoSharing: bridge.expoModule({ shareAsync }),
      ExpoDocumentPicker: bridge.expoModule({ getDocumentAsync }),
    }),
    shared,
    /** Stores a file under the cache, as another library would, and gives its address. */
    put(path: string, bytes: Buffer) {
      if (isFull) throw new Error('No space left on device');
      const uri = `${CACHE}/${path}`;
      folders.add(dirname(uri));
      contents.set(uri, bytes);
      return uri;
    },
    stored: () => [...contents.keys()].map((uri) => basename(uri)),
    isSharing: () => closeShareSheet !== undefined,
    closeShareSheet: () => closeShareSheet!(),
    /** The sheet goes away without its completion handler being called. */
    loseShareSheet: () => void (closeShareSheet = undefined),
    willPick: (files: NamedFile[]) => void (toPick = files),
    willPickFolder: (uri: string) => void (folderToPick = uri),
    read: (uri: string) => contents.get(uri),
    fillStorage: () => void (isFull = true),
  };
}
