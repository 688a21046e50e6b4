import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress(): void;
}

/** One option of several in a sheet. */
export function Choice({ label, detail, leading, selected, onPress }: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, selected && styles.selected]}
    >
      {leading}
      <Column grow gap={0}>
        <Text variant="strong">{label}</Text>
        {!!detail && (
          <Text variant="detail" color={colors.dim}>
            {detail}
          </Text>
        )}
      </Column>
      <View style={[styles.ring, selected && styles.ticked]}>
        {selected && <Check size={14} color={colors.inverse} strokeWidth={3.5} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  selected: { borderColor: colors.ember, backgroundColor: colors.emberTint },
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outlineStrong,
  },
  ticked: { borderColor: colors.ember, backgroundColor: colors.ember },
});
