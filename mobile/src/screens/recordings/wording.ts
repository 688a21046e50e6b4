import type { Decoder } from '@afterglow/core/decoders/contract';
import type { AcceptedRecording, Recording } from '@afterglow/core/recordings/contract';
import { MINUTE } from '@afterglow/core/time';
import { t } from 'i18next';
import { refusalCodeOf } from '../../api/ApiError';
import { conflictOf } from '../../api/recordings';
import type { NoticeTone } from '../../components/InlineNotice';
import { describeFailure } from '../../i18n/describeFailure';
import { formatDuration, joinDetails } from '../../i18n/format';

/** A recording's state as viewers know it: one that an offline decoder lacks is queued. */
export const statusOf = (recording: Recording, decoder: Decoder | undefined) =>
  recording.state === 'scheduled' && !recording.confirmed && decoder?.online === false
    ? 'queued'
    : recording.state;

export function describeLink({ revoked, online }: Decoder): string {
  if (revoked) return t('recordings:decoder.revoked');
  return t(online ? 'recordings:decoder.online' : 'recordings:decoder.offline');
}

export function describeStorage({ storageKnown, freeStorageMin }: Decoder): string {
  if (!storageKnown) return t('recordings:decoder.neverConnected');
  if (freeStorageMin === 0) return t('recordings:decoder.full');
  return t('recordings:decoder.free', { time: formatDuration(freeStorageMin * MINUTE) });
}

/** "Online · 40 h free" */
export const describeDecoder = (decoder: Decoder) =>
  joinDetails(describeLink(decoder), describeStorage(decoder));

/** "A, B and C". Hermes has no Intl.ListFormat. */
export function listTitles(programs: { title: string }[]): string {
  const titles = programs.map(({ title }) => title);
  const last = titles.pop() ?? '';
  return titles.length > 0 ? t('recordings:list', { first: titles.join(', '), last }) : last;
}

export interface Remark {
  tone: NoticeTone;
  message: string;
}

function describeOutcome(
  { queued, series, startedLate }: AcceptedRecording,
  decoder: string,
): Remark {
  if (queued) return { tone: 'warning', message: t('recordings:accepted.queued') };
  const single = startedLate ? 'fromNow' : 'single';
  return {
    tone: 'success',
    message: t(`recordings:accepted.${series ? 'series' : single}`, { decoder }),
  };
}

/** What to tell the viewer about an accepted request: the outcome, and then any warnings. */
export function describeAccepted(
  accepted: AcceptedRecording,
  decoderName: string,
): [Remark, ...Remark[]] {
  const count = accepted.series?.clashing ?? 0;
  const warnings = [
    count > 0 && t('recordings:accepted.clashing', { count }),
    accepted.storageFull && t('recordings:storageFull', { decoder: decoderName }),
  ];
  return [
    describeOutcome(accepted, decoderName),
    ...warnings.flatMap((message): Remark[] => (message ? [{ tone: 'warning', message }] : [])),
  ];
}

/** Words for a failed `record`, `cancelRecording` or `cancelSeries`. A conflict names its programs. */
export function describeRecordingFailure(error: unknown): string {
  const conflict = conflictOf(error);
  if (conflict) return t('recordings:conflict.summary', { titles: listTitles(conflict.conflicts) });
  const code = refusalCodeOf(error);
  switch (code) {
    case 'program_ended':
    case 'not_a_series':
    case 'recording_finished':
    case 'decoder_revoked':
    case 'schedule_full':
      return t(`recordings:refusal.${code}`);
    default:
      return describeFailure(error);
  }
}
