import { strFromU8, strToU8, unzipSync, ZipPassThrough, zipSync } from 'fflate';
import { clampedDay, earlierOf, isDay, laterOf, monthNumberOf, type Day } from '../calendar/day';
import { failFile, ImportError } from '../csv/importError';
import type { NamedBytes } from '../csv/rows';
import { readSetting, type Settings } from '../settings/settings';
import type { Backup, ReportProgress } from './backup';
import { csvSources } from './csvSources';

/** Goes up when the files gain a column, so that an older version refuses a backup rather than lose part of it. */
const FORMAT = 3;
const SETTINGS_FILE = 'settings.json';

/** The person's choices. The other settings describe one phone, such as what it has been asked. */
export const BACKED_UP_SETTINGS = [
  'defaultOffsets',
  'reminderTime',
  'hideAmounts',
  'furtherAhead',
  'untilPaid',
  'dailySummary',
  'currency',
  'language',
  'theme',
] as const;

export const backupName = (today: Day): string => `bills-backup-${today}.zip`;

function joined(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A zip of the export's files and the settings. */
export async function writeBackup(
  data: Backup,
  settings: Settings,
  today: Day,
  report?: ReportProgress,
): Promise<Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (const { name, write } of csvSources(data, report)) {
    const pieces: Uint8Array[] = [];
    await write((piece) => pieces.push(strToU8(piece)));
    files[name] = joined(pieces);
  }
  const chosen = Object.fromEntries(BACKED_UP_SETTINGS.map((name) => [name, settings[name]]));
  const json = JSON.stringify(
    { format: FORMAT, madeOn: today, files: Object.keys(files), ...chosen },
    null,
    2,
  );
  // A zip holds no year outside these, and a wrong clock must not stop a backup.
  const mtime = `${earlierOf(laterOf(today, '1980-01-02'), '2099-12-30')}T12:00:00`;
  // Compressing would be most of a backup's time, to save about 100 bytes a payment.
  return zipSync({ [SETTINGS_FILE]: strToU8(json), ...files }, { level: 0, mtime });
}

export const isZip = (bytes: Uint8Array): boolean =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);

const DIRECTORY_ENTRY = { signature: 0x02014b50, checksumAt: 16, length: 46 };
const BYTES_PER_STEP = 2 ** 16;

async function checksumOf(content: Uint8Array, report?: ReportProgress): Promise<number> {
  const summed = new ZipPassThrough('');
  summed.ondata = () => undefined;
  for (let start = 0; start < content.length; start += BYTES_PER_STEP) {
    summed.push(content.subarray(start, start + BYTES_PER_STEP));
    await report?.(start / content.length);
  }
  summed.push(new Uint8Array(0), true);
  return summed.crc;
}

/** fflate never checks an entry's checksum, and one changed byte can unpack as another amount. */
function listsChecksum(zip: Uint8Array, checksum: number): boolean {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const { signature, checksumAt, length } = DIRECTORY_ENTRY;
  for (let at = zip.length - length; at >= 0; at -= 1)
    if (view.getUint32(at, true) === signature && view.getInt32(at + checksumAt, true) === checksum)
      return true;
  return false;
}

const baseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

// A Mac that zips a folder adds a hidden twin of each file.
const isOurs = (name: string): boolean => name === SETTINGS_FILE || /^[^.].*\.csv$/i.test(name);

async function unpack(
  { name, bytes }: NamedBytes,
  room: number,
  report?: ReportProgress,
): Promise<NamedBytes[]> {
  let size = 0;
  // This pass only adds up the sizes: its filter lets no entry through.
  unzipSync(bytes, {
    filter: ({ originalSize }) => (size += originalSize) > room && failFile(name, 'tooBig'),
  });
  const entries = Object.entries(unzipSync(bytes, { filter: (entry) => isOurs(baseName(entry.name)) }));
  for (const [, content] of entries)
    if (!listsChecksum(bytes, await checksumOf(content, report))) failFile(name, 'damaged');
  return entries.map(([path, content]) => ({ name: baseName(path), bytes: content }));
}

/** The day of a zip's first entry: seven bits of years since 1980, four of the month and five of the day. */
function dayOfZip(zip: Uint8Array): Day {
  const packed = new DataView(zip.buffer, zip.byteOffset).getUint16(12, true);
  return clampedDay(monthNumberOf('1980-01') + (packed >> 9) * 12 + ((packed >> 5) & 15) - 1, packed & 31);
}

/** What a backup says of itself. */
export interface BackupDetails {
  settings: Partial<Settings>;
  madeOn?: Day;
  /** The files that it was made with. */
  names: unknown[];
}

/** Reads a `settings.json`. `file` is what the person chose, which may be the zip around it. */
export function readDetails(file: string, bytes: Uint8Array): BackupDetails {
  let stored: Record<string, unknown>;
  try {
    stored = { ...JSON.parse(strFromU8(bytes)) };
  } catch {
    return failFile(file, 'notABackup');
  }
  const { format, madeOn, files } = stored;
  if (Number(format) > FORMAT) failFile(file, 'tooNew');
  return {
    settings: Object.assign(
      {},
      ...BACKED_UP_SETTINGS.map((name) => readSetting(name, JSON.stringify(stored[name]))),
    ),
    madeOn: typeof madeOn === 'string' && isDay(madeOn) ? madeOn : undefined,
    names: Array.isArray(files) ? files : [],
  };
}

/** `room` is how many bytes it may unpack to. */
export async function readBackup(
  zip: NamedBytes,
  room: number,
  report?: ReportProgress,
): Promise<{ files: NamedBytes[]; details?: BackupDetails }> {
  try {
    const entries = await unpack(zip, room, report);
    const files = entries.filter(({ name }) => name !== SETTINGS_FILE);
    const json = entries.find(({ name }) => name === SETTINGS_FILE);
    if (files.length === 0) failFile(zip.name, 'notABackup');
    if (!json) return { files };
    const details = readDetails(zip.name, json.bytes);
    // No checksum covers the names, and without its payments every bill would look overdue.
    if (!details.names.every((name) => files.some((found) => found.name === name)))
      failFile(zip.name, 'damaged');
    // Version 1.1.0 dated only the zip's entries.
    return { files, details: { ...details, madeOn: details.madeOn ?? dayOfZip(zip.bytes) } };
  } catch (error) {
    if (error instanceof ImportError) throw error;
    return failFile(zip.name, 'damaged');
  }
}
