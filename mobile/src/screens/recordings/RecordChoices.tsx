import type { Decoder } from '@afterglow/core/decoders/contract';
import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import { RECORDING_KINDS, type Recording } from '@afterglow/core/recordings/contract';
import { lacksRoom } from '@afterglow/core/recordings/storage';
import { useTranslation } from 'react-i18next';
import { useRecordings } from '../../api/recordings';
import { Choice } from '../../components/Choice';
import { ChoiceGroup, ChoiceGroups } from '../../components/ChoiceGroups';
import { InlineNotice } from '../../components/InlineNotice';
import { Column } from '../../components/layout';
import { space } from '../../theme';
import { DecoderDot } from './DecoderDot';
import { describeDecoder } from './wording';

interface Props {
  program: Program;
  now: number;
  decoders: Decoder[];
  decoder: Decoder;
  kind: Recording['kind'];
  onDecoder(id: string): void;
  onKind(kind: Recording['kind']): void;
}

export function RecordChoices({ program, now, decoders, decoder, kind, onDecoder, onKind }: Props) {
  const { t } = useTranslation('recordings');
  const { data: recordings = [] } = useRecordings();
  return (
    <Column gap={space.gutter} style={{ marginTop: space.xs }}>
      <ChoiceGroups>
        <ChoiceGroup label={t('decoder.label')}>
          {decoders.map((option) => (
            <Choice
              key={option.id}
              label={option.name}
              detail={describeDecoder(option)}
              leading={<DecoderDot online={option.online} />}
              selected={option.id === decoder.id}
              onPress={() => onDecoder(option.id)}
            />
          ))}
        </ChoiceGroup>
        {program.seriesId !== null && (
          <ChoiceGroup label={t('form.what')}>
            {RECORDING_KINDS.map((option) => (
              <Choice
                key={option}
                label={t(`form.${option}`)}
                detail={t(`form.${option}Detail`)}
                selected={option === kind}
                onPress={() => onKind(option)}
              />
            ))}
          </ChoiceGroup>
        )}
      </ChoiceGroups>
      {phaseOf(program, now) === 'airing' && (
        <InlineNotice tone="info" message={t('form.airing')} />
      )}
      {lacksRoom(decoder, recordings, { ...program, programId: program.id }, now) && (
        <InlineNotice tone="warning" message={t('storageFull', { decoder: decoder.name })} />
      )}
    </Column>
  );
}
