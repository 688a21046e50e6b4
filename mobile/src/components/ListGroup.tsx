import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';
import type { Icon } from './Icon';
import { Column, Panel } from './layout';
import { Ornament } from './Ornament';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text role="heading" variant="overline" color={colors.muted}>
      {children}
    </Text>
  );
}

/** Rows in one outlined panel, with a line between them. */
export function ListGroup({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <Column>
      {!!label && <SectionLabel>{label}</SectionLabel>}
      <Panel gap={0} style={styles.group}>
        {Children.map(children, (row) => row && <View style={styles.divided}>{row}</View>)}
      </Panel>
    </Column>
  );
}

interface RowProps extends Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked'> {
  icon: Icon;
  label: string;
  detail?: string;
  /** Replaces the chevron that a tappable row ends with. */
  trailing?: ReactNode;
}

export function ListRow({ icon: Glyph, label, detail, trailing, ...press }: RowProps) {
  const Container = press.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...press}>
      <Ornament>
        <View style={styles.iconTile}>
          <Glyph size={18} color={colors.soft} />
        </View>
      </Ornament>
      <Column grow gap={0}>
        <Text variant="strong">{label}</Text>
        {!!detail && (
          <Text variant="detail" color={colors.muted}>
            {detail}
          </Text>
        )}
      </Column>
      {trailing ?? (press.onPress && <ChevronRight size={18} color={colors.muted} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
  // The first row's line is pulled up out of sight.
  divided: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.outline },
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
  },
  iconTile: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.raised,
  },
});
