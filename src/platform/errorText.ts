const MAX_FRAMES = 6;
const MAX_CAUSES = 3;

/** One fault a row: V8's words, and then Hermes' where they differ. Phones run Hermes, so add no row without them. */
const ENGINE_PHRASES = [
  ['Cannot read propert'],
  ['Cannot set propert'],
  ['of undefined'],
  ['of null'],
  ['is not a function', 'not callable'],
  ['is not an object'],
  ['is not iterable', 'iterator method is not callable'],
  ['is not defined', "doesn't exist"],
  ['undefined or null to object', 'undefined value to object', 'null value to object'],
  ['Maximum call stack'],
  ['Invalid time', 'Date value out of bounds'],
  ['Invalid string length', 'exceeds limit'],
  ['Invalid language tag'],
  ['Incorrect locale'],
];

/**
 * A message can quote a bill's name or amount, so it is never kept.
 * The log says only which of these phrases, from SQLite, the systems, React and the engines, it held.
 */
const KNOWN_PHRASES = [
  'database or disk is full',
  'database is locked',
  'disk image is malformed',
  'file is not a database',
  'unable to open database',
  'readonly database',
  'disk I/O error',
  'UNIQUE constraint',
  'CHECK constraint',
  'NOT NULL constraint',
  'FOREIGN KEY constraint',
  'no such table',
  'no such column',
  'too many SQL variables',
  'syntax error',
  'within a transaction',
  'closed resource',
  'already released',
  'NullPointerException',
  'SecurityException',
  'NoModificationAllowedError',
  'No space left',
  'No such file',
  'out of memory',
  'permission',
  'not allowed',
  'not available',
  'concurrent alarms',
  'Failed to schedule',
  'Another share request',
  'native module',
  'Maximum update depth',
  ...ENGINE_PHRASES.flat(),
];

/** Fields in which libraries and the app's own errors name their kind. */
const KIND_FIELDS = ['name', 'code', 'problem', 'reason'];

/** "at save (address at index.android.bundle:1:2345)", or Safari's "save@https://…/index.js:1:2345". */
const FRAME = /^\s*(?:at (?:async |new )?([\w$.]+(?= \())?|([\w$.]*)@).*?(:\d+:\d+)\)?$/;

function framesOf(stack: string, message: string): string[] {
  // The stack opens with the message, whose lines could pass for frames.
  const lines = stack.replace(message, '').split('\n');
  return lines
    .flatMap((line) => {
      const frame = FRAME.exec(line);
      return frame ? [`  at ${frame[1] ?? frame[2] ?? ''}${frame[3]}`] : [];
    })
    .slice(0, MAX_FRAMES);
}

/** What kind of error it is and where it was thrown, with none of the person's own words or figures. */
export function describeError(error: unknown, depth = 0): string {
  const fields: Record<string, unknown> = Object(error);
  const message = String(fields.message ?? error);
  const kinds = KIND_FIELDS.map((field) => fields[field]).filter(
    (kind) => error instanceof Error && typeof kind === 'string' && /^\w+$/.test(kind),
  );
  const phrases = KNOWN_PHRASES.filter((phrase) => message.toLowerCase().includes(phrase.toLowerCase()));
  return [
    [kinds.join(' ') || typeof error, ...phrases].join(': '),
    ...framesOf(String(fields.stack ?? ''), message),
    ...(fields.cause && depth < MAX_CAUSES ? [`caused by ${describeError(fields.cause, depth + 1)}`] : []),
  ].join('\n');
}
