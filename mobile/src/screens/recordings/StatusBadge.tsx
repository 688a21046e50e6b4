import type { Decoder } from '@afterglow/core/decoders/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import type { Recording } from '@afterglow/core/recordings/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { statusOf } from './wording';

const TONES = {
  scheduled: 'info',
  queued: 'warning',
  recording: 'live',
  done: 'success',
  failed: 'error',
  cancelled: 'neutral',
} as const;

interface Props {
  recording: Recording;
  decoder: Decoder | undefined;
  now: number;
}

export function StatusBadge({ recording, decoder, now }: Props) {
  const { t } = useTranslation('recordings');
  const status = statusOf(recording, decoder);
  const foreseen = status === 'failed' && phaseOf(recording, now) === 'coming';
  return <Badge tone={TONES[status]} label={t(`status.${foreseen ? 'willNotRecord' : status}`)} />;
}
