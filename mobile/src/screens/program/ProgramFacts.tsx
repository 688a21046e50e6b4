import type { Program } from '@afterglow/core/guide/contract';
import { endOf, phaseOf, progressOf, startOf } from '@afterglow/core/guide/listings';
import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatDuration, formatEpisodeLine, formatTimeLeft } from '../../i18n/format';
import { colors, space } from '../../theme';

export function ProgramFacts({ program, now }: { program: Program; now: number }) {
  const { t } = useTranslation('guide');
  const phase = phaseOf(program, now);
  const episode = formatEpisodeLine(program);
  return (
    <>
      <Row wrap gap={6}>
        {phase === 'airing' && <Badge tone="live" label={t('live')} />}
        {phase === 'ended' && <Badge label={t('ended')} />}
        {program.seriesId !== null && <Badge tone="info" icon={Layers} label={t('series')} />}
        {!!program.category && <Badge label={program.category} />}
        <Badge label={formatDuration(endOf(program) - startOf(program))} />
      </Row>
      {phase === 'airing' && (
        <Row gap={space.md}>
          <Column grow>
            <ProgressBar fraction={progressOf(program, now)} height={4} />
          </Column>
          <Text variant="caption" color={colors.dim}>
            {formatTimeLeft(endOf(program) - now)}
          </Text>
        </Row>
      )}
      <Column gap={space.xs}>
        {episode !== '' && <Text variant="strong">{episode}</Text>}
        {program.synopsis !== '' && <Text color={colors.dim}>{program.synopsis}</Text>}
      </Column>
    </>
  );
}
