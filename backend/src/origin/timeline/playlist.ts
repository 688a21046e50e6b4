import { SECOND, toIso } from '@afterglow/core/time';
import { runHolding, runsFrom, sequenceDuring, type Run } from './runs';

/** The least that the standard lets a delta update list, in target durations. */
const SKIP_BOUNDARY = 6;

/** The tags that a run needs, given what the player knows from the run before it. */
function openingOf(run: Run, before: Run, isFirstListed: boolean) {
  const breaks = run.discontinuity - before.discontinuity;
  let text = '#EXT-X-DISCONTINUITY\n'.repeat(breaks);
  if (run.init && (isFirstListed || run.init !== before.init)) {
    text += `#EXT-X-MAP:URI="init-${run.init}.mp4"\n`;
  }
  if (isFirstListed || breaks > 0 || run.start !== before.end) {
    text += `#EXT-X-PROGRAM-DATE-TIME:${toIso(run.start)}\n`;
  }
  return text;
}

const entriesOf = ({ durationsMs, firstSequence, extension, gap }: Run) =>
  durationsMs
    .map(
      (durationMs, index) =>
        `${gap ? '#EXT-X-GAP\n' : ''}#EXTINF:${durationMs / SECOND},\n${firstSequence + index}.${extension}\n`,
    )
    .join('');

/** A sliding playlist of the segments from number `first` on, whole or as a delta update. */
export function writePlaylist(runs: Run[], first: number, asDelta: boolean): string {
  const listed = runsFrom(runs, first);
  const targetSec = listed.reduce((most, run) => Math.max(most, run.targetSec), 1);
  const skipUntil = (listed.at(-1)?.end ?? 0) - SKIP_BOUNDARY * targetSec * SECOND;
  const firstKept = asDelta ? Math.max(sequenceDuring(listed, skipUntil), first) : first;
  const skipped = firstKept - first;
  const kept = runsFrom(listed, firstKept);
  const lastSkipped = runHolding(listed, firstKept - 1);

  return [
    '#EXTM3U\n',
    `#EXT-X-VERSION:${skipped > 0 ? 9 : 6}\n`,
    `#EXT-X-TARGETDURATION:${targetSec}\n`,
    `#EXT-X-SERVER-CONTROL:CAN-SKIP-UNTIL=${SKIP_BOUNDARY * targetSec}\n`,
    `#EXT-X-MEDIA-SEQUENCE:${first}\n`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${listed[0]?.discontinuity ?? 0}\n`,
    skipped > 0 ? `#EXT-X-SKIP:SKIPPED-SEGMENTS=${skipped}\n` : '',
    ...kept.map(
      (run, index) =>
        openingOf(run, kept[index - 1] ?? lastSkipped ?? run, index === 0) + entriesOf(run),
    ),
  ].join('');
}
