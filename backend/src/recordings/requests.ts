import { randomUUID } from 'node:crypto';
import type { Decoder } from '@afterglow/core/decoders/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import {
  isActive,
  newBooking,
  type Requested,
  type Showing,
} from '@afterglow/core/recordings/booking';
import type {
  AcceptedRecording,
  Recording,
  RecordingRequest,
} from '@afterglow/core/recordings/contract';
import { planRecordings, type Agenda } from '@afterglow/core/recordings/planner';
import { hasResult, tunerHolders, withRequest } from '@afterglow/core/recordings/requests';
import { lacksRoom } from '@afterglow/core/recordings/storage';
import { fits } from '@afterglow/core/recordings/tuners';
import { eq } from 'drizzle-orm';
import { commandableDecoder } from '../decoders/queries';
import { AT_ONCE, decoders } from '../decoders/tables';
import { programs } from '../guide/tables';
import { onlyRow, type Database } from '../platform/database';
import { orNotFound, Refusal } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { loadAgendas, showingFields } from './agendas';
import { conflictRefusal } from './conflicts';
import { recordingsOf } from './listing';
import { savePlans } from './plans';
import { seriesRules } from './tables';

const MAX_RULES = 100;
const MAX_SINGLES = 500;

async function recordableShowing(db: Database, programId: string, now: number): Promise<Showing> {
  const [found] = await db.select(showingFields).from(programs).where(eq(programs.id, programId));
  const showing = orNotFound(found, 'program');
  if (showing.end <= now) throw new Refusal('program_ended', 'This program has ended');
  return showing;
}

async function ensureRule(tx: Database, decoderId: string, showing: Showing, requested: Requested) {
  const { seriesId, channelId, programId, title } = showing;
  if (seriesId === null) throw new Refusal('not_a_series', 'This program is not part of a series');
  const rule = await tx
    .insert(seriesRules)
    .values({ decoderId, seriesId, channelId, programId, title, ...requested })
    .onConflictDoUpdate({
      target: [seriesRules.decoderId, seriesRules.seriesId, seriesRules.channelId],
      set: { title },
    })
    .returning({ id: seriesRules.id });
  return onlyRow(rule).id;
}

function demandWithinLimits({ rules, bookings }: Agenda) {
  const singles = bookings.filter((booking) => booking.kind === 'single' && isActive(booking));
  if (rules.length <= MAX_RULES && singles.length <= MAX_SINGLES) return;
  const limits = `${MAX_RULES} series and ${MAX_SINGLES} single recordings`;
  throw new Refusal('schedule_full', `A decoder can be set for ${limits} at most`);
}

function describeSeries(ruleId: string, recordings: Recording[], now: number) {
  const coming = recordings.filter(
    (episode) => episode.ruleId === ruleId && phaseOf(episode, now) !== 'ended',
  );
  const clashing = coming.filter(({ reason }) => reason === 'conflict');
  return { ruleId, scheduled: coming.filter(isActive).length, clashing: clashing.length };
}

async function acceptance(
  db: Database,
  decoder: Decoder,
  { programId, ruleId }: Pick<Recording, 'programId' | 'ruleId'>,
  now: number,
): Promise<AcceptedRecording> {
  const all = await recordingsOf(db, decoder.householdId, now);
  const recording = onlyRow(
    all.filter((listed) => listed.decoderId === decoder.id && listed.programId === programId),
  );
  return {
    ...recording,
    queued: !decoder.online,
    storageFull: lacksRoom(decoder, all, recording, now),
    startedLate: recording.state === 'scheduled' && phaseOf(recording, now) === 'airing',
    series: ruleId === null ? null : describeSeries(ruleId, all, now),
  };
}

/** Requests for one decoder take turns on its row, so that a last tuner has one winner. */
export const requestRecording = (
  { db, clock }: Storage,
  householdId: string,
  { decoderId, programId, kind, createdFrom, replace }: Required<RecordingRequest>,
) =>
  db.transaction(async (tx) => {
    const decoder = await commandableDecoder(tx, householdId, decoderId);
    const [row] = await tx
      .select()
      .from(decoders)
      .where(eq(decoders.id, decoderId))
      .for('no key update');
    const locked = orNotFound(row, 'decoder');
    const now = clock.now();
    const showing = await recordableShowing(tx, programId, now);
    const requested = { createdFrom, requestedAt: now };
    const ruleId = kind === 'series' ? await ensureRule(tx, decoderId, showing, requested) : null;
    const wanted = newBooking(randomUUID(), showing, requested, ruleId);

    // The request is judged against today's guide, even if replanning has yet to get here.
    const stored = (await loadAgendas(tx, [decoderId], now))(locked);
    const { bookings } = planRecordings(stored, now, randomUUID);
    const agenda = { ...stored, bookings: withRequest(bookings, wanted, replace) };
    agenda.showings.push(showing);
    demandWithinLimits(agenda);

    if (kind === 'single') {
      if (bookings.some((booking) => booking.programId === programId && hasResult(booking))) {
        throw new Refusal('recording_finished', 'The decoder has finished with this program');
      }
      const held = tunerHolders(agenda.bookings, now);
      if (!fits(held, showing, locked.tuners)) {
        throw await conflictRefusal(tx, { decoder, held, wanted: showing, now });
      }
    }

    // An import that commits meanwhile cannot see this request, so the plan is checked once more.
    const plan = { ...planRecordings(agenda, now, randomUUID), replanAt: AT_ONCE.getTime() };
    await savePlans(tx, [{ decoder: locked, stored: stored.bookings, plan }]);
    return acceptance(tx, decoder, wanted, now);
  });
