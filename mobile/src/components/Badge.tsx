import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '../theme';
import type { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Icon;
}

export function Badge({ label, tone = 'neutral', icon: Glyph }: Props) {
  const { ink, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {Glyph && <Glyph size={11} color={ink} strokeWidth={2.75} />}
      <Text variant="badge" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
