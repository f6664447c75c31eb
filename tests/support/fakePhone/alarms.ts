import { instantOfWall } from './localTime';

export type Os = 'ios' | 'android';

/** What iOS does with a calendar trigger when the phone travels. Neither its docs nor the library's source settle it. */
export const TRAVEL_BEHAVIOURS = ['followsClock', 'keepsInstant'] as const;
export type Travel = (typeof TRAVEL_BEHAVIOURS)[number];

export interface Clock {
  now: number;
  timeZone: string;
}

type Calendar = Record<'year' | 'month' | 'day' | 'hour' | 'minute', number> & { second?: number };

export type Trigger = { channelId?: string } & (
  | { type: 'date'; date: number | Date }
  | { type: 'timeInterval'; seconds: number }
  | ({ type: 'calendar'; timezone?: string } & Calendar)
);

export interface Request {
  identifier: string;
  content: { title?: string; body?: string; categoryIdentifier?: string; data?: Record<string, unknown> };
  /** With only a channel, or null, it shows at once. */
  trigger: Trigger | { type?: undefined; channelId?: string } | null;
}

interface Entry {
  request: Request;
  /** Null for one that is listed but will not fire. */
  firesAt: number | null;
  /** For one that has fired and is still listed. */
  unlistAt?: number;
}

const IOS_LIMIT = 64;
const ANDROID_LIMIT = 500;

/** The system's list of pending requests, and the alarms behind it. */
export function createAlarms(os: Os, clock: Clock, travel: Travel) {
  let broadcastTakes = 0;
  const entries = new Map<string, Entry>();
  const armed = () => [...entries.values()].filter(({ firesAt }) => firesAt !== null);

  function instantFor(trigger: Trigger) {
    if (trigger.type === 'date') return Number(trigger.date);
    if (trigger.type === 'timeInterval') return clock.now + trigger.seconds * 1000;
    if (os === 'android') throw new Error(`Trigger of type: ${trigger.type} is not supported on Android.`);
    const { year, month, day, hour, minute, second = 0, timezone = clock.timeZone } = trigger;
    return instantOfWall(Date.UTC(year, month - 1, day, hour, minute, second), timezone);
  }

  function addOnIos(request: Request, firesAt: number) {
    if (!(firesAt > clock.now)) throw new Error('Failed to schedule notification, the date has passed');
    entries.set(request.identifier, { request, firesAt });
    // Sources disagree on which are kept. Losing the soonest is the harsher reading.
    if (entries.size > IOS_LIMIT) entries.delete(soonest()!.request.identifier);
  }

  function addOnAndroid(request: Request, firesAt: number, alarmFails: boolean) {
    // The time was fixed at the call. If it has passed when the broadcast arrives, the call still succeeds.
    if (firesAt < clock.now + broadcastTakes) return void entries.delete(request.identifier);
    // The library stores the request before it sets the alarm, so a refused alarm is still listed.
    const entry = { request, firesAt: entries.get(request.identifier)?.firesAt ?? null };
    entries.set(request.identifier, entry);
    const isFull = entry.firesAt === null && entries.size > ANDROID_LIMIT && armed().length >= ANDROID_LIMIT;
    if (isFull || alarmFails) throw new Error('Failed to schedule the notification. The alarm was refused');
    entry.firesAt = firesAt;
  }

  function soonest() {
    let first: Entry | undefined;
    for (const entry of entries.values())
      if (entry.firesAt !== null && (!first || entry.firesAt < first.firesAt!)) first = entry;
    return first;
  }

  return {
    soonest,
    list() {
      for (const [id, { unlistAt = Infinity }] of entries) if (unlistAt <= clock.now) entries.delete(id);
      return [...entries.values()];
    },
    add(request: Request, trigger: Trigger, failsMidway: boolean) {
      if (os === 'android') return addOnAndroid(request, instantFor(trigger), failsMidway);
      if (failsMidway) throw new Error('Failed to schedule notification');
      addOnIos(request, instantFor(trigger));
    },
    remove: (id: string) => void entries.delete(id),
    markFired: (entry: Entry, staysListedFor: number) =>
      void Object.assign(entry, { firesAt: null, unlistAt: clock.now + staysListedFor }),
    slowBroadcasts: (milliseconds: number) => void (broadcastTakes = milliseconds),
    disarmAll: () => entries.forEach((entry) => (entry.firesAt = null)),
    /** Where a calendar trigger follows the local clock, one that the clock has jumped over stays listed, unfired. */
    followZone() {
      if (travel === 'keepsInstant') return;
      for (const entry of entries.values()) {
        const { trigger } = entry.request;
        if (trigger?.type !== 'calendar' || entry.unlistAt !== undefined) continue;
        const firesAt = instantFor(trigger);
        entry.firesAt = firesAt > clock.now ? firesAt : null;
      }
    },
  };
}
