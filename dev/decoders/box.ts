import {
  LINK_LIMITS,
  type BackendMessage,
  type DecoderStatus,
  type RecordingReport,
  type ScheduleEntry,
  type TuneOutcome,
  type TuneResult,
} from '@afterglow/core/decoders/protocol';
import { MINUTE, toIso, type Clock } from '@afterglow/core/time';

type Tune = Extract<BackendMessage, { type: 'tune' }>;

export interface BoxOptions {
  clock: Clock;
  tuners?: number;
  diskMin?: number;
  channelId?: string | null;
}

/** What a set-top box does with its tuners and disk. It knows nothing but the protocol. */
export function createBox({ clock, tuners = 2, diskMin = 6000, channelId = null }: BoxOptions) {
  let schedule = { version: 0, recordings: [] as ScheduleEntry[] };
  /** The time up to which the box has done its work. The clock may jump far past it. */
  let reached = clock.now();
  /** When each running capture began, by recording id. */
  const capturing = new Map<string, { from: number; interrupted: boolean }>();
  const finishedAt = new Map<string, number>();
  const unacknowledged = new Map<string, RecordingReport>();
  const answered = new Map<string, TuneOutcome>();
  const disk: (ScheduleEntry & { from: number; until: number; minutes: number })[] = [];
  const switches: { channelId: string; at: number }[] = [];
  const state = { channelId, diskFull: false };

  const freeStorageMin = () =>
    state.diskFull
      ? 0
      : Math.max(
          0,
          disk.reduce((free, file) => free - file.minutes, diskMin),
        );

  const running = () => schedule.recordings.filter(({ id }) => capturing.has(id));

  function finish(entry: ScheduleEntry, until: number) {
    const { id } = entry;
    const { from, interrupted } = capturing.get(id) ?? { from: until, interrupted: false };
    capturing.delete(id);
    finishedAt.set(id, Date.parse(entry.end));
    if (Math.max(from, Date.parse(entry.start)) < Math.min(until, Date.parse(entry.end))) {
      disk.push({ ...entry, from, until, minutes: Math.round((until - from) / MINUTE) });
      unacknowledged.set(id, {
        id,
        state: 'done',
        from: toIso(from),
        until: toIso(until),
        interrupted,
      });
    } else {
      const reason = freeStorageMin() === 0 ? 'disk_full' : 'decoder_off';
      unacknowledged.set(id, { id, state: 'failed', from: entry.start, until: entry.end, reason });
    }
  }

  function work(entry: ScheduleEntry, now: number, powered: boolean) {
    const from = Math.max(Date.parse(entry.recordFrom), Math.min(reached, now));
    const until = Date.parse(entry.recordUntil);
    const capture = capturing.get(entry.id);
    if (now < from) return void capturing.delete(entry.id);
    if (freeStorageMin() === 0) return finish(entry, from);
    if (!powered && now >= Date.parse(entry.end)) return finish(entry, from);

    if (capture) capture.interrupted ||= !powered && now > Date.parse(entry.start);
    else capturing.set(entry.id, { from: powered ? from : now, interrupted: false });
    if (now >= until) finish(entry, until);
  }

  /** Does what fell due since the last call; without power, it was missed. */
  function advance(powered = true) {
    const now = clock.now();
    for (const entry of schedule.recordings) {
      // A finished recording comes round again only if its program was postponed.
      const finished = Date.parse(entry.start) < (finishedAt.get(entry.id) ?? 0);
      if (!finished) work(entry, now, powered);
    }
    reached = now;
    if (!hasTunerFor(state.channelId, running())) state.channelId = running()[0]?.channelId ?? null;
  }

  function hasTunerFor(wanted: string | null, entries: ScheduleEntry[]) {
    return new Set([wanted, ...entries.map((entry) => entry.channelId)]).size <= tuners;
  }

  function tune({ channelId, expiresAt }: Tune): TuneOutcome {
    const now = clock.now();
    if (now >= Date.parse(expiresAt)) return 'expired';
    const inPadding = running().filter(({ end }) => now >= Date.parse(end));
    const needed = running().filter((entry) => !inPadding.includes(entry));
    if (!hasTunerFor(channelId, needed)) return 'busy';
    for (const entry of inPadding) if (!hasTunerFor(channelId, running())) finish(entry, now);
    state.channelId = channelId;
    switches.push({ channelId, at: now });
    return 'tuned';
  }

  function receive(message: BackendMessage): TuneResult | undefined {
    advance();
    if (message.type === 'tune') {
      const outcome = answered.get(message.id) ?? tune(message);
      answered.set(message.id, outcome);
      return { type: 'tune-result', id: message.id, outcome };
    }
    if (message.type === 'results-stored') {
      for (const id of message.ids) unacknowledged.delete(id);
    } else {
      schedule = message;
      const listed = new Set(schedule.recordings.map(({ id }) => id));
      for (const id of capturing.keys()) if (!listed.has(id)) capturing.delete(id);
      advance();
    }
  }

  function status(): DecoderStatus {
    const underWay = running().map(({ id, recordFrom, recordUntil }): RecordingReport => ({
      id,
      state: 'recording',
      from: recordFrom,
      until: recordUntil,
    }));
    return {
      type: 'status',
      scheduleVersion: schedule.version,
      freeStorageMin: freeStorageMin(),
      recordings: [...underWay, ...unacknowledged.values()].slice(0, LINK_LIMITS.reports),
    };
  }

  return {
    state,
    disk,
    switches,
    schedule: () => schedule.recordings,
    running,
    advance,
    receive,
    status,
  };
}
