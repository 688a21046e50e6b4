import type { Program } from '@afterglow/core/guide/contract';
import { phaseOf, progressOf } from '@afterglow/core/guide/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChannel } from '../../api/channels';
import { Badge } from '../../components/Badge';
import { ChannelLogo } from '../../components/ChannelLogo';
import { ClampedText } from '../../components/ClampedText';
import { Column, Row } from '../../components/layout';
import { Ornament } from '../../components/Ornament';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDayAndTime, formatEpisodeLine, joinDetails } from '../../i18n/format';
import { colors, radius, space } from '../../theme';
import { MarkIcons, useMarks } from './marks';
import { useOpenProgram } from './useOpenProgram';

interface Props {
  program: Program;
  now: number;
}

interface RowProps extends Props {
  leading: ReactNode;
  detail: string;
  /** Replaces the title and the episode, where the viewer knows those already. */
  heading?: string;
}

export function ProgramRow({ program, now, leading, detail, heading }: RowProps) {
  const { t } = useTranslation('guide');
  const open = useOpenProgram();
  const marks = useMarks()(program.id);
  const phase = phaseOf(program, now);
  const episode = formatEpisodeLine(program);

  return (
    <Touchable onPress={() => open(program)} style={styles.row}>
      {leading}
      <Column grow gap={space.xxs}>
        <ClampedText
          variant="strong"
          color={phase === 'ended' ? colors.dim : colors.text}
          lines={2}
        >
          {heading ?? program.title}
        </ClampedText>
        {!heading && episode !== '' && (
          <ClampedText variant="detail" color={colors.dim} lines={1}>
            {episode}
          </ClampedText>
        )}
        <MarkIcons marks={marks}>
          <Text variant="detail" color={colors.muted} style={styles.detail}>
            {detail}
          </Text>
        </MarkIcons>
        {phase === 'airing' && (
          <Row style={styles.onAir}>
            <Badge tone="live" label={t('live')} />
            <ProgressBar fraction={progressOf(program, now)} style={styles.progress} />
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

/** A program among others from any channel and day. */
export function Showing({ program, now }: Props) {
  const channel = useChannel(program.channelId);
  return (
    <ProgramRow
      program={program}
      now={now}
      leading={<Ornament>{channel && <ChannelLogo channel={channel} size={44} />}</Ornament>}
      detail={joinDetails(formatDayAndTime(program.start, now), channel?.name)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  detail: { flexShrink: 1 },
  onAir: { marginTop: space.xs },
  progress: { flex: 1 },
});
