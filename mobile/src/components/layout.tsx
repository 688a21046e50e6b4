import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '../theme';

interface Props extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = space.sm, grow, style, ...rest }: Props) {
  return <View style={[{ rowGap: gap, columnGap: gap }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <Column style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

export function Panel({ style, ...rest }: Props) {
  return <Column style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  panel: {
    padding: space.gutter,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
});
