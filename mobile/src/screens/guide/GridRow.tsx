import type { Channel } from '@afterglow/core/channels/contract';
import { phaseOf } from '@afterglow/core/guide/listings';
import { t } from 'i18next';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChannelLogo } from '../../components/ChannelLogo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { navigator } from '../../navigation/navigator';
import { colors } from '../../theme';
import type { MarksOf } from '../program/marks';
import { BlankCell, ProgramCell } from './GridCell';
import { DrawnSlots, RestingEdge } from './GridWindow';
import { Lane } from './Lane';
import { contains, LOGO_COLUMN_WIDTH } from './timeAxis';
import type { TimeScroll } from './useTimeScroll';

interface Props {
  channel: Channel;
  height: number;
  scroll: TimeScroll;
  now: number;
  marksOf: MarksOf;
}

function Cells({ channel, scroll, now, marksOf }: Props) {
  const edge = use(RestingEdge);
  return use(DrawnSlots)(channel).map(({ content, ...span }) => {
    const cell = { ...span, scroll, shownFrom: contains(span, edge) ? edge : span.from };
    return typeof content === 'string' ? (
      <BlankCell key={span.from} kind={content} {...cell} />
    ) : (
      <ProgramCell
        key={span.from}
        program={content}
        channelName={channel.name}
        phase={phaseOf(content, now)}
        marks={marksOf(content.id)}
        {...cell}
      />
    );
  });
}

export function GridRow(props: Props) {
  const { channel, height, scroll } = props;
  return (
    <View style={[styles.row, { height }]}>
      <Touchable
        aria-label={t('guide:scheduleOf', { channel: channel.name })}
        onPress={() => navigator.navigate('ChannelSchedule', { channelId: channel.id })}
        style={styles.channel}
      >
        <ChannelLogo channel={channel} size={channel.logoUrl ? 52 : 36} />
        {!channel.logoUrl && (
          <Text
            variant="caption"
            color={colors.muted}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.name}
          >
            {channel.name}
          </Text>
        )}
      </Touchable>
      <Lane scroll={scroll}>
        <Cells {...props} />
      </Lane>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  channel: {
    width: LOGO_COLUMN_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
  },
  name: { marginTop: 2, paddingHorizontal: 4, fontSize: 10 },
});
