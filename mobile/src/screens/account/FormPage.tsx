import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Glow } from '../../components/Glow';
import { Column, Panel } from '../../components/layout';
import { PageScroll, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { BackButton } from '../../components/TopBar';
import { colors, space, TOUCH_TARGET } from '../../theme';

const MIN_HEIGHT_FOR_MARK = 720;
const FORM_WIDTH = 460;

interface Props {
  title: string;
  lead: string;
  /** Other ways on, under the form. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A form under a heading, which scrolls clear of the keyboard. */
export function FormPage({ title, lead, footer, children }: Props) {
  const { width, height } = useWindowDimensions();
  const hasMargins = width >= FORM_WIDTH + 2 * TOUCH_TARGET;
  return (
    <Screen>
      <Glow top="12%" />
      <BackButton style={[styles.back, hasMargins && styles.inMargin]} />
      {/* On iOS the scroll view makes room for the keyboard by itself. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        style={styles.body}
      >
        <PageScroll automaticallyAdjustKeyboardInsets contentContainerStyle={styles.column}>
          <Column style={styles.heading}>
            {height >= MIN_HEIGHT_FOR_MARK && <BrandMark size={72} />}
            <Text role="heading" variant="display" centered>
              {title}
            </Text>
            <Text color={colors.dim} centered>
              {lead}
            </Text>
          </Column>
          <Panel gap={space.gutter}>{children}</Panel>
          {!!footer && <Column gap={0}>{footer}</Column>}
        </PageScroll>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  back: { marginLeft: space.gutter, marginTop: space.sm },
  inMargin: { marginBottom: -TOUCH_TARGET, zIndex: 1 },
  body: { flex: 1 },
  column: { maxWidth: FORM_WIDTH, paddingTop: space.xs },
  heading: { alignItems: 'center', paddingHorizontal: space.sm },
});
