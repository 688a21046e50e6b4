import { randomUUID } from 'node:crypto';
import {
  hasResult,
  isActive,
  newBooking,
  type Requested,
  type Showing,
} from '@afterglow/core/recordings/booking';
import type { RecordingRequest } from '@afterglow/core/recordings/contract';
import { planRecordings, type Agenda } from '@afterglow/core/recordings/planner';
import { tunerHolders, withRequest } from '@afterglow/core/recordings/requests';
import { fits } from '@afterglow/core/recordings/tuners';
import { and, eq } from 'drizzle-orm';
import { commandableDecoder } from '../decoders/queries';
import { AT_ONCE, decoders } from '../decoders/tables';
import { programs } from '../guide/tables';
import { onlyRow, type Database } from '../platform/database';
import { orNotFound, Refusal } from '../platform/refusal';
import type { Storage } from '../platform/storage';
import { acceptance } from './acceptance';
import { loadAgendas, showingsWhere } from './agendas';
import { conflictRefusal } from './conflicts';
import { savePlans } from './plans';
import { recordings, seriesRules } from './tables';

const MAX_RULES = 100;
const MAX_SINGLES = 500;

async function recordableShowing(db: Database, programId: string, now: number): Promise<Showing> {
  const [found] = await showingsWhere(db, eq(programs.id, programId));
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

/** A viewer who has freed the disk may try again. The new id makes the decoder start afresh. */
async function forgetFailedAttempt(tx: Database, decoderId: string, programId: string) {
  const itsOwn = and(eq(recordings.decoderId, decoderId), eq(recordings.programId, programId));
  const [attempt] = await tx.select().from(recordings).where(itsOwn);
  if (attempt && hasResult(attempt)) await tx.delete(recordings).where(itsOwn);
}

function demandWithinLimits({ rules, bookings }: Agenda) {
  const singles = bookings.filter((booking) => booking.kind === 'single' && isActive(booking));
  if (rules.length <= MAX_RULES && singles.length <= MAX_SINGLES) return;
  const limits = `${MAX_RULES} series and ${MAX_SINGLES} single recordings`;
  throw new Refusal('schedule_full', `A decoder can be set for ${limits} at most`);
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
    await forgetFailedAttempt(tx, decoderId, programId);

    // The request is judged against today's guide, even if replanning has yet to get here.
    const stored = (await loadAgendas(tx, [decoderId], now))(locked);
    const { bookings } = planRecordings(stored, now, randomUUID);
    const agenda = { ...stored, bookings: withRequest(bookings, wanted, replace) };
    agenda.showings.push(showing);
    demandWithinLimits(agenda);

    if (kind === 'single') {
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
