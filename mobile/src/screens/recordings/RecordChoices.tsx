import type { Decoder } from '@afterglow/core/decoders/contract';
import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import { RECORDING_KINDS, type Recording } from '@afterglow/core/recordings/contract';
import { lacksRoom } from '@afterglow/core/recordings/storage';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useRecordings } from '../../api/recordings';
import { Choice } from '../../components/Choice';
import { InlineNotice } from '../../components/InlineNotice';
import { Column, Row } from '../../components/layout';
import { SectionLabel } from '../../components/ListGroup';
import { space } from '../../theme';
import { DecoderDot } from './DecoderDot';
import { describeDecoder } from './wording';

/** The two groups stand side by side where each gets this much, as on a phone in landscape. */
const NARROWEST_GROUP = 240;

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
  const group = [styles.group, { flexBasis: NARROWEST_GROUP * useWindowDimensions().fontScale }];
  return (
    <Column gap={space.gutter} style={{ marginTop: space.xs }}>
      <Row wrap gap={space.gutter} style={styles.groups}>
        <Column role="radiogroup" aria-label={t('decoder.label')} style={group}>
          <SectionLabel>{t('decoder.label')}</SectionLabel>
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
        </Column>
        {program.seriesId !== null && (
          <Column role="radiogroup" aria-label={t('form.what')} style={group}>
            <SectionLabel>{t('form.what')}</SectionLabel>
            {RECORDING_KINDS.map((option) => (
              <Choice
                key={option}
                label={t(`form.${option}`)}
                detail={t(`form.${option}Detail`)}
                selected={option === kind}
                onPress={() => onKind(option)}
              />
            ))}
          </Column>
        )}
      </Row>
      {phaseOf(program, now) === 'airing' && (
        <InlineNotice tone="info" message={t('form.airing')} />
      )}
      {lacksRoom(decoder, recordings, { ...program, programId: program.id }, now) && (
        <InlineNotice tone="warning" message={t('storageFull', { decoder: decoder.name })} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  groups: { alignItems: 'flex-start' },
  group: { flexGrow: 1, maxWidth: '100%' },
});
