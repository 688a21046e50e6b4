import type { Decoder } from '@afterglow/core/decoders/contract';
import type { Recording } from '@afterglow/core/recordings/contract';
import { bookedMs } from '@afterglow/core/recordings/storage';
import { MINUTE } from '@afterglow/core/time';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { InlineNotice } from '../../components/InlineNotice';
import { Column, Panel, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatDuration, joinDetails } from '../../i18n/format';
import { colors } from '../../theme';
import { describeLink, describeStorage } from './wording';

interface Props {
  decoder: Decoder;
  recordings: Recording[];
  now: number;
}

export function DecoderPanel({ decoder, recordings, now }: Props) {
  const { t } = useTranslation('recordings');
  const booked = bookedMs(recordings, now);
  const free = decoder.freeStorageMin * MINUTE;
  const isShort = decoder.storageKnown && booked >= free;

  return (
    <Panel gap={10}>
      <Row>
        <Column grow>
          <Text variant="heading">{describeStorage(decoder)}</Text>
        </Column>
        <Badge tone={decoder.online ? 'success' : 'warning'} label={describeLink(decoder)} />
      </Row>
      {decoder.storageKnown && (
        <ProgressBar
          height={8}
          label={t('decoder.bookedShare')}
          fraction={isShort ? 1 : booked / free}
          color={isShort ? colors.warning : colors.ember}
        />
      )}
      <Text variant="detail" color={colors.muted}>
        {joinDetails(
          booked > 0 && t('decoder.booked', { time: formatDuration(booked) }),
          t('decoder.tuners', { count: decoder.tuners }),
        )}
      </Text>
      {!decoder.online && (
        <InlineNotice
          tone="warning"
          message={t(decoder.revoked ? 'refusal.decoder_revoked' : 'decoder.offlineHint')}
        />
      )}
      {isShort && booked > 0 && <InlineNotice tone="warning" message={t('decoder.lacksRoom')} />}
    </Panel>
  );
}
