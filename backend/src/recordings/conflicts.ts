import type { Decoder } from '@afterglow/core/decoders/contract';
import { endOf, startOf } from '@afterglow/core/guide/listings';
import type { Booking, Showing } from '@afterglow/core/recordings/booking';
import { RecordingConflict } from '@afterglow/core/recordings/contract';
import { tunerHolders } from '@afterglow/core/recordings/requests';
import { fits, inTheWay, waysToMakeRoom } from '@afterglow/core/recordings/tuners';
import { toIso } from '@afterglow/core/time';
import { decodersOf } from '../decoders/queries';
import { findProgram, otherShowings } from '../guide/queries';
import type { Database } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { loadAgendas } from './agendas';

interface Clash {
  decoder: Decoder;
  /** What holds the decoder's tuners. */
  held: Booking[];
  wanted: Showing;
  now: number;
}

async function decodersWithRoom(db: Database, { decoder, wanted, now }: Clash) {
  const owned = await decodersOf(db, decoder.householdId);
  const others = owned.filter(({ id, revoked }) => id !== decoder.id && !revoked);
  const agendaOf = await loadAgendas(
    db,
    others.map(({ id }) => id),
    now,
  );
  return others.filter((other) =>
    fits(tunerHolders(agendaOf(other).bookings, now), wanted, other.tuners),
  );
}

async function showingWithRoom(db: Database, { decoder, held, wanted, now }: Clash) {
  const program = await findProgram(db, wanted.programId);
  const showings = program ? await otherShowings(db, program, now) : [];
  return showings.find((showing) => {
    const span = { channelId: showing.channelId, start: startOf(showing), end: endOf(showing) };
    return span.start > now && fits(held, span, decoder.tuners);
  });
}

/** Names what is in the way, and offers only the ways out that would work. */
export async function conflictRefusal(db: Database, clash: Clash): Promise<Refusal> {
  const { decoder, held, wanted } = clash;
  const blockers = inTheWay(held, wanted, decoder.tuners).sort(
    (a, b) => a.start - b.start || a.requestedAt - b.requestedAt,
  );
  const conflict = RecordingConflict.parse({
    conflicts: blockers.map((booking) => ({
      ...booking,
      start: toIso(booking.start),
      end: toIso(booking.end),
    })),
    replacements: waysToMakeRoom(blockers, wanted, decoder.tuners).map((way) =>
      way.map(({ id }) => id),
    ),
    otherDecoders: await decodersWithRoom(db, clash),
    otherShowing: (await showingWithRoom(db, clash)) ?? null,
  } satisfies RecordingConflict);
  const titles = new Intl.ListFormat('en').format(blockers.map(({ title }) => title));
  return new Refusal('recording_conflict', `${decoder.name} is recording ${titles} then`, conflict);
}
