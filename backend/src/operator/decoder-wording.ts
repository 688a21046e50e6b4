import type { SurveyedDecoder } from '../decoders/queries';
import type { ExplainedDecoder } from '../recordings/explanation';
import { table } from './command';

const MAX_DRAWN = 200;

const toTheMinute = (iso: string) => iso.slice(0, 16).replace('T', ' ');

function wordLink({ revoked, online, lastSeenAt }: SurveyedDecoder) {
  if (revoked) return 'revoked';
  if (online) return 'online';
  return lastSeenAt
    ? `offline, seen ${toTheMinute(lastSeenAt.toISOString())} UTC`
    : 'never connected';
}

const wordFree = ({ storageKnown, freeStorageMin }: SurveyedDecoder) =>
  storageKnown ? `${freeStorageMin} min` : 'unknown';

export function wordDecoders(decoders: SurveyedDecoder[]) {
  if (decoders.length === 0) return 'There are no decoders. Add one with: decoders add';
  const rows = decoders
    .slice(0, MAX_DRAWN)
    .map((one) => [one.id, one.household, one.name, one.tuners, wordLink(one), wordFree(one)]);
  const online = decoders.filter((one) => one.online).length;
  const rest =
    rows.length < decoders.length ? ' Name a household, or use --json, for the rest.' : '';
  return [
    table(['Id', 'Household', 'Name', 'Tuners', 'Link', 'Free'], rows),
    `${online} of ${decoders.length} online.${rest}`,
  ];
}

export function wordRecordings(decoders: ExplainedDecoder[]): string[] {
  if (decoders.length === 0) return ['It has no decoder, so it cannot record.'];
  return decoders.flatMap(({ seriesRules, recordings, ...decoder }) => {
    const series = seriesRules.map(({ title, channelId }) => `${title} on ${channelId}`);
    const rows = recordings.map((one) => [
      toTheMinute(one.start),
      one.channelId,
      one.title,
      one.state,
      one.explanation,
    ]);
    return [
      '',
      `Decoder ${decoder.name} (${decoder.id})`,
      `Link: ${wordLink(decoder)}. Tuners: ${decoder.tuners}. Free: ${wordFree(decoder)}.`,
      `Series rules: ${series.join(', ') || 'none'}.`,
      rows.length > 0
        ? table(['Start (UTC)', 'Channel', 'Title', 'State', 'Why'], rows)
        : 'It has no recordings in the last 30 days or the next 24 hours.',
    ];
  });
}
