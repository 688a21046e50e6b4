import type { Program } from '@afterglow/core/guide/contract';
import { useChannel } from '../../api/channels';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Column, Row } from '../../components/layout';
import { Ornament } from '../../components/Ornament';
import { SheetTitle } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatDayAndTimeSpan, joinDetails, unbroken } from '../../i18n/format';
import { colors, space } from '../../theme';

interface Props {
  program: Pick<Program, 'channelId' | 'title' | 'start' | 'end'>;
  now: number;
}

export function ProgramHeading({ program, now }: Props) {
  const channel = useChannel(program.channelId);
  return (
    <Row gap={space.md}>
      <Ornament>{channel && <ChannelLogo channel={channel} size={52} />}</Ornament>
      <Column grow gap={space.xxs}>
        <SheetTitle>{program.title}</SheetTitle>
        <Text variant="detail" color={colors.dim} numberOfLines={2}>
          {joinDetails(formatDayAndTimeSpan(program, now), channel && unbroken(channel.name))}
        </Text>
      </Column>
    </Row>
  );
}
