import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tones } from '../theme';
import { Column, Row } from './layout';
import { Text } from './Text';

const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

export type NoticeTone = keyof typeof ICONS;

interface Props {
  tone: NoticeTone;
  message: string;
  children?: ReactNode;
}

export function InlineNotice({ tone, message, children }: Props) {
  const Glyph = ICONS[tone];
  return (
    <Row
      role="alert"
      aria-live="polite"
      gap={10}
      style={[styles.box, { backgroundColor: tones[tone].fill }]}
    >
      <Glyph size={18} color={tones[tone].ink} />
      <Column grow gap={space.xs}>
        <Text variant="detail" color={colors.text}>
          {message}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'flex-start', padding: space.md, borderRadius: radius.card },
});
