import type { Channel } from '@afterglow/core/channels/contract';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Touchable } from '../../components/Touchable';
import { colors } from '../../theme';
import { useTuner } from './tuning/TunerContext';

interface Props {
  channel: Channel;
  label: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Plays a channel. Its player starts as the finger lands. */
export function ChannelButton({ channel, label, style, children }: Props) {
  const tuner = useTuner();
  const watched = useStore(tuner.store, ({ current }) => current?.viewing.channelId === channel.id);
  const release = () => tuner.release();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={watched}
      onTouchStart={() => tuner.ready(channel)}
      onTouchEnd={release}
      onTouchCancel={release}
      onPress={() => tuner.tune(channel)}
      style={[style, watched && styles.watched]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  watched: { borderColor: colors.ember, backgroundColor: colors.emberTint },
});
