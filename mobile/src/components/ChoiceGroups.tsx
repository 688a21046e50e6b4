import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../theme';
import { Column, Row } from './layout';
import { SectionLabel } from './ListGroup';

const NARROWEST_GROUP = 240;

/** Groups stand side by side where there is room, as on a phone in landscape. */
export function ChoiceGroups({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap={space.gutter} style={styles.groups}>
      {children}
    </Row>
  );
}

export function ChoiceGroup({ label, children }: { label: string; children: ReactNode }) {
  const flexBasis = NARROWEST_GROUP * useWindowDimensions().fontScale;
  return (
    <Column role="radiogroup" aria-label={label} style={[styles.group, { flexBasis }]}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  groups: { alignItems: 'flex-start' },
  group: { flexGrow: 1, maxWidth: '100%' },
});
