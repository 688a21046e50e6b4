import { pendingOf, place } from '@afterglow/backend/origin/copy/placement';
import { createSiblings } from '@afterglow/backend/origin/copy/siblings';
import { parseMediaPlaylist } from '@afterglow/backend/origin/feed/playlist';
import { DAY, HOUR, MINUTE, SECOND } from '@afterglow/core/time';
import { describe, expect, test } from 'vitest';
import { mediaPlaylist } from '../../../test/support/feed';

const NOON = Date.parse('2027-01-15T12:00:00Z');

/** Gives a function that shows a track's copy one reload of its feed, and says what went where. */
function copyOfTrack(track = 'v0', siblings = createSiblings()) {
  let tip;
  return (now, listed) => {
    const playlist = parseMediaPlaylist(mediaPlaylist(listed), 'http://feed.invalid/');
    const pending = pendingOf(playlist, 'feed', tip, now);
    const listing = { restarted: pending.restarted, targetSec: playlist.targetSec };
    return pending.segments.flatMap((segment) => {
      const alone = place(siblings.timed(track, segment), listing, tip, now);
      if (!alone) return [];
      listing.restarted = false;
      const placed = siblings.agree(track, segment, alone);
      const end = placed.start + placed.durationMs;
      const cursor = { ...segment, feed: 'feed', end, heardAt: now };
      tip = {
        ...placed,
        firstSequence: placed.sequence,
        durationsMs: [placed.durationMs],
        end,
        cursor,
      };
      return placed;
    });
  };
}

describe.each([
  ['a dated feed', (start) => start],
  ['an undated feed', () => undefined],
  ['a feed whose clock is an hour off', (start) => start - HOUR],
])('%s', (_kind, dateOf) => {
  /** The feed lists three segments from `first`, which began `at` seconds past noon. */
  function follow(copy = copyOfTrack()) {
    return (first, at) =>
      copy(NOON + (at + 6) * SECOND, { first, start: dateOf(NOON + at * SECOND) });
  }

  test('stays within a segment of the clock through a day of 6.006 s segments labelled 6', () => {
    const copy = copyOfTrack();
    let worst = 0;
    for (let first = 0; first < DAY / 6006; first++) {
      const start = NOON + first * 6006;
      const pollDelay = (first * 613) % 1500;
      const listed = { first, count: 1, seconds: 6, start: dateOf(start) };
      const [placed] = copy(start + 6006 + pollDelay, listed);
      worst = Math.max(worst, Math.abs(placed.start - start), placed.discontinuity * HOUR);
    }
    expect(worst).toBeLessThan(6 * SECOND);
  });

  test('that begins again from 0 gets rising numbers, one discontinuity and a gap', () => {
    const see = follow();
    see(1419, 0);
    const [resumed, ...rest] = see(0, 21);

    expect(resumed).toMatchObject({ start: NOON + 21 * SECOND, discontinuity: 1 });
    expect(resumed.gapsMs.reduce((sum, ms) => sum + ms)).toBe(15 * SECOND);
    expect(resumed.sequence).toBe(3 + resumed.gapsMs.length);
    expect(rest).toMatchObject([
      { discontinuity: 1, gapsMs: [] },
      { discontinuity: 1, gapsMs: [] },
    ]);
  });

  test('that began again unseen, and has passed its old numbers, gets a discontinuity', () => {
    const see = follow();
    see(20, 0);
    expect(see(30, 120)[0]).toMatchObject({ start: NOON + 2 * MINUTE, discontinuity: 1 });
  });

  test('whose segments we missed gets a gap and no discontinuity', () => {
    const see = follow();
    see(100, 0);
    expect(see(105, 10)[0]).toMatchObject({ gapsMs: [2000, 2000], sequence: 5, discontinuity: 0 });
  });

  test('is not copied twice when a cache answers with an older playlist', () => {
    const copy = copyOfTrack();
    const see = follow(copy);
    see(100, 0);
    expect(copy(NOON + 7 * SECOND, { first: 99, start: dateOf(NOON - 2 * SECOND) })).toEqual([]);
    expect(see(101, 2)).toMatchObject([{ sequence: 3, discontinuity: 0 }]);
  });

  test('that runs fast never gets far ahead of the clock', () => {
    const copy = copyOfTrack();
    for (let first = 0; first < 1000; first++) {
      const now = NOON + first * SECOND;
      const [placed] = copy(now, { first, count: 1, start: dateOf(NOON + first * 2 * SECOND) });
      expect((placed?.start ?? now) - now).toBeLessThanOrEqual(90 * SECOND);
    }
  });

  test.each([48, -48])('begins afresh when our clock jumps %i hours', (hours) => {
    const see = follow();
    see(100_000, 0);
    const [resumed] = see(100_000 + hours * 1800, hours * 3600);
    expect(resumed).toMatchObject({ start: NOON + hours * HOUR, sequence: 4, gapsMs: [] });
  });
});

test('a long feed is joined ten minutes behind its live edge', () => {
  const placed = copyOfTrack()(NOON, { count: 5400, start: NOON - 3 * HOUR });
  expect(placed[0].start).toBe(NOON - 10 * MINUTE - 2 * SECOND);
});

test('what a feed aired before it stopped, while we were away, keeps its own time', () => {
  const copy = copyOfTrack();
  copy(NOON + 6 * SECOND, { first: 100, start: NOON });
  const [placed] = copy(NOON + HOUR, { first: 130, start: NOON + MINUTE });
  expect(placed.start).toBe(NOON + MINUTE);
});

test('undated tracks agree on times and discontinuities though they are read apart', () => {
  const siblings = createSiblings();
  const [video, audio] = ['v0', 'a-nb0'].map((track) => copyOfTrack(track, siblings));

  const pictures = video(NOON, { first: 101 });
  expect(audio(NOON + 300, { first: 100 })[1].start).toBe(pictures[0].start);

  // The sound never sees the first of two restarts.
  video(NOON + 20 * SECOND, { first: 50 });
  const [picture] = video(NOON + 40 * SECOND, { first: 0 });
  const [sound] = audio(NOON + 41 * SECOND, { first: 0 });
  expect(sound).toMatchObject({ start: picture.start, discontinuity: 2 });
});

test('a track that counts its discontinuities from elsewhere adds few to its siblings', () => {
  const siblings = createSiblings();
  const [video, audio] = ['v0', 'a-nb0'].map((track) => copyOfTrack(track, siblings));

  video(NOON, { first: 100 });
  audio(NOON, { first: 100, tags: ['#EXT-X-DISCONTINUITY-SEQUENCE:20000042'] });
  const [picture] = video(NOON + 2 * SECOND, { first: 101 });
  expect(picture.discontinuity).toBeLessThan(100);
});
