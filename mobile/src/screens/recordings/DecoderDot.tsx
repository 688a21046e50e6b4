import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';

/** Filled while the decoder is online, and a ring while it is not. */
export function DecoderDot({ online, color }: { online: boolean; color?: string }) {
  const ink = color ?? (online ? colors.success : colors.muted);
  return <View style={[styles.dot, { borderColor: ink }, online && { backgroundColor: ink }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 2 },
});
