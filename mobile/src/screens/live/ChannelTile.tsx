import type { Channel } from '@afterglow/core/channels/contract';
import type { Program } from '@afterglow/core/guide/contract';
import { progressOf } from '@afterglow/core/guide/listings';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ChannelLogo } from '../../components/ChannelLogo';
import { ClampedText } from '../../components/ClampedText';
import { Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { joinDetails } from '../../i18n/format';
import { colors, PINNED_TEXT_SCALE, radius, space } from '../../theme';
import { ChannelButton } from './ChannelButton';

export const TILE_MARGIN = space.xs;

interface Props {
  channel: Channel;
  program: Program | undefined;
  now: number;
}

export const ChannelTile = memo(function ChannelTile({ channel, program, now }: Props) {
  return (
    <ChannelButton
      channel={channel}
      label={joinDetails(channel.name, program?.title)}
      style={styles.tile}
    >
      <Row style={styles.top}>
        <ChannelLogo channel={channel} size={52} />
        <Text variant="caption" color={colors.dim} maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          {channel.number}
        </Text>
      </Row>
      <Column gap={0} style={styles.words}>
        <ClampedText variant="caption" color={colors.dim} lines={1}>
          {channel.name}
        </ClampedText>
        <ClampedText variant="label" lines={2}>
          {program?.title}
        </ClampedText>
      </Column>
      <ProgressBar fraction={program ? progressOf(program, now) : 0} />
    </ChannelButton>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: space.sm,
    margin: TILE_MARGIN,
    padding: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  top: { alignItems: 'flex-start', justifyContent: 'space-between' },
  // Room for three lines, so that tiles keep their size while the guide loads.
  words: { flexGrow: 1, minHeight: 49 },
});
