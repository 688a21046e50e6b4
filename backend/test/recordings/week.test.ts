import { isActive } from '@afterglow/core/recordings/booking';
import { overlap } from '@afterglow/core/recordings/tuners';
import { DAY, HOUR, MINUTE } from '@afterglow/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { movableClock, useBackend } from '../../../test/support/backend';
import { connectDecoder } from '../../../test/support/decoders';
import { addHousehold } from '../../../test/support/households';
import { addChannels } from '../../../test/support/listings';
import { decoders as decoderRows } from '../../src/decoders/tables';
import { comingPrograms, eventually, publishGuide, recorderOf, untilPlanned } from './support';

const SEED = 20270111;
const MONDAY = Date.parse('2031-03-03T00:00Z');
const DAYS = [0, 1, 2, 3, 4, 5, 6];
const CHANNELS = ['north', 'south', 'east', 'west'];
const SHOWS = ['Harbour', 'Kitchen', 'Detectives', 'Gardens'];

const backend = useBackend({ clock: movableClock(MONDAY) });

const dice = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 10_000 });
const roll = (sides) => dice.pop() % sides;
const pick = (options) => options[roll(options.length)];

/** Each evening has four new episodes, and each afternoon repeats those of the evening before. */
const broadcasts = DAYS.flatMap((day) =>
  CHANNELS.flatMap((channelId, lane) =>
    [...SHOWS, ...SHOWS].map((show, slot) => {
      const start = MONDAY + day * DAY + (14 + slot) * HOUR + lane * 15 * MINUTE;
      const episode = slot < SHOWS.length ? day + 1 : day + 2;
      return { channelId, title: `${show} ${channelId}`, episode, start, end: start + 30 * MINUTE };
    }),
  ),
);

const nameOf = ({ title, episode }) => `${title} E${episode}`;

const spanOf = ({ start, end }) => ({ start: Date.parse(start), end: Date.parse(end) });

/** Three days of guide, with a tenth of the programs some minutes later or swapped with the next. */
function nextGuide() {
  const now = backend.clock.now();
  const listed = broadcasts.filter(({ start }) => start > now && start < now + 3 * DAY);
  for (const [index, moved] of listed.entries()) {
    if (roll(10) > 0) continue;
    const next = listed[index + 1];
    const swaps = next?.channelId === moved.channelId && roll(3) === 0;
    const shift = swaps ? next.start - moved.start : (1 + roll(9)) * MINUTE;
    if (swaps) Object.assign(next, { start: moved.start, end: moved.end });
    Object.assign(moved, { start: moved.start + shift, end: moved.end + shift });
  }
  return listed.map(({ episode, ...program }) => ({ ...program, onscreen: `S1E${episode}` }));
}

const isPlugged = ({ view }) => view().online && view().network;

async function untilInStep(decoders) {
  await eventually(async () => {
    await untilPlanned(backend);
    const before = decoders.map(({ box }) => box.status());
    const rows = await backend.platform.db.select().from(decoderRows);
    return decoders.every((decoder, index) => {
      const { scheduleVersion, recordings } = before[index];
      const current = rows.find(({ id }) => id === decoder.id).scheduleVersion === scheduleVersion;
      return (
        !isPlugged(decoder) || (current && recordings.every(({ state }) => state === 'recording'))
      );
    });
  }).toBe(true);
}

/** Sets recordings at random, and notes each episode that the viewer is thereby promised. */
async function makeRequests(viewer, decoder, kinds) {
  for (const kind of kinds) {
    const coming = await comingPrograms(backend, CHANNELS.join(), DAY);
    const program = pick(coming.filter((one) => !decoder.promised.has(nameOf(one))));
    const { status } = await viewer.record(decoder, program, { kind });
    expect(status).toBeOneOf([isPlugged(decoder) ? 201 : 202, 409]);
    const episodes = broadcasts.filter(
      ({ title, start }) => title === program.title && start > backend.clock.now(),
    );
    const promised = kind === 'series' ? episodes : [program];
    if (status !== 409) for (const one of promised) decoder.promised.add(nameOf(one));
  }
}

async function dropOutOrReturn(decoder) {
  const now = backend.clock.now();
  if (isPlugged(decoder) && roll(10) === 0) {
    decoder.outages.push({ start: now, end: Infinity });
    await decoder.control({ [pick(['online', 'network'])]: false });
  } else if (!isPlugged(decoder) && roll(2) === 0) {
    await decoder.control({ online: true, network: true });
    decoder.outages.at(-1).end = now + 5 * MINUTE;
  }
}

/** The broadcasts that really were on air while the box recorded under their title. */
const foundOnDisk = ({ box }) =>
  box.disk.flatMap(({ id, title, from, until }) =>
    broadcasts
      .filter((aired) => aired.title === title && overlap(aired, { start: from, end: until }))
      .map((aired) => ({
        id,
        name: nameOf(aired),
        whole: from <= aired.start && until >= aired.end,
      })),
  );

function isTrueReason(decoder, recording, all) {
  const aired = spanOf(recording);
  if (recording.reason !== 'conflict')
    return decoder.outages.some((outage) => overlap(outage, aired));
  const rivals = all.filter(
    (other) => other.reason !== 'conflict' && overlap(spanOf(other), aired),
  );
  return rivals.length >= decoder.tuners;
}

test(
  'a week of moving guides, outages and restarts loses no recording and doubles none',
  async () => {
    await addChannels(backend, ...CHANNELS.map((id) => ({ id, guideId: id })));
    const home = await addHousehold(backend);
    const viewer = recorderOf(home);
    const decoders = [];
    for (const tuners of [1, 1, 2]) {
      const decoder = await connectDecoder(backend, home.id, { tuners });
      decoders.push({ ...decoder, tuners, promised: new Set(), outages: [] });
    }

    async function passTimeTo(moment) {
      await untilInStep(decoders);
      backend.clock.set(moment);
      for (const decoder of decoders) decoder.tick();
    }

    for (const day of DAYS) {
      await passTimeTo(MONDAY + day * DAY + 6 * HOUR);
      await publishGuide(backend, nextGuide());
      await untilInStep(decoders);
      const kinds = day < 2 ? ['series', 'series', 'series', 'single'] : ['single'];
      for (const decoder of decoders) await makeRequests(viewer, decoder, kinds);

      const restartHour = pick([15, 17, 19, 21]);
      for (const hour of [13, 15, 17, 19, 21]) {
        await passTimeTo(MONDAY + day * DAY + hour * HOUR + 10 * MINUTE);
        if (hour === restartHour) await backend.restart();
        for (const decoder of decoders) await decoder.control({});
        await untilInStep(decoders);
        for (const decoder of decoders) await dropOutOrReturn(decoder);
      }
    }
    await passTimeTo(MONDAY + DAYS.length * DAY);
    for (const decoder of decoders) await decoder.control({ online: true, network: true });
    await untilInStep(decoders);

    const recordings = await viewer.list();
    expect(recordings.filter(isActive)).toEqual([]);
    expect(await viewer.verdicts()).toEqual(
      expect.arrayContaining(['done', 'conflict', 'decoder_off']),
    );

    for (const decoder of decoders) {
      const own = recordings.filter(
        ({ decoderId, state }) => decoderId === decoder.id && state !== 'cancelled',
      );
      const files = foundOnDisk(decoder);
      const recorded = files.map(({ name }) => name);
      const done = own.filter(({ state }) => state === 'done');
      const excused = own.filter(({ reason }) => reason !== null);

      expect(recorded, 'doubled').toEqual([...new Set(recorded)]);
      expect(new Set([...recorded, ...excused.map(nameOf)]), 'lost').toEqual(decoder.promised);
      expect(
        excused.filter((one) => !isTrueReason(decoder, one, own)),
        'untrue',
      ).toEqual([]);
      expect(done.map(nameOf).sort()).toEqual(recorded.toSorted());
      for (const { id } of done.filter(({ reason }) => reason === null)) {
        expect(files).toContainEqual(expect.objectContaining({ id, whole: true }));
      }
    }
  },
  10 * MINUTE,
);
