import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { NoticeFloor } from './NoticeFloor';
import { Pinned, Text } from './Text';

const RISE = { duration: 220, easing: Easing.out(Easing.cubic) };
const RISE_DISTANCE = 64;

interface Props {
  title: string;
  /** Shown in place of the plain title. */
  header?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  /** Another sheet lies over it, from behind which it must not stick out. */
  covered?: boolean;
  onClose(): void;
  children?: ReactNode;
}

export function SheetTitle({ children }: { children: string }) {
  const { width, height } = useWindowDimensions();
  return (
    <Text role="heading" variant="title" numberOfLines={width > height ? 2 : 3}>
      {children}
    </Text>
  );
}

/** A bottom sheet for a route that is presented over the screen before it. */
export function SheetFrame({ title, header, footer, covered, onClose, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const end = { paddingBottom: Math.max(bottom, space.lg) };
  const lowered = useSharedValue(RISE_DISTANCE);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: lowered.get() }] }));
  useEffect(() => lowered.set(withTiming(0, RISE)), [lowered]);

  return (
    <View style={[styles.stage, { paddingTop: top + space.md }]}>
      <Pressable aria-hidden tabIndex={-1} style={styles.backdrop} onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, covered && styles.covered, rising]}
      >
        <Row gap={space.md} style={styles.header}>
          <Column grow>
            <Pinned>{header ?? <SheetTitle>{title}</SheetTitle>}</Pinned>
          </Column>
          <IconButton icon={X} label={t('close')} onPress={onClose} style={styles.close} />
        </Row>
        <ScrollView
          contentContainerStyle={[styles.content, !footer && end]}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {!!footer && (
          <Column style={[styles.footer, end]}>
            {footer}
            <NoticeFloor />
          </Column>
        )}
        <NoticeFloor />
      </Animated.View>
    </View>
  );
}

/** A bottom sheet for a passing choice; mount it to open it. */
export function Sheet(props: Props) {
  // A modal lies over every route, so it steps aside while one such as Sign-in is open.
  const visible = useIsFocused();
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <SheetFrame {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.65)' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.outlineMedium,
    backgroundColor: colors.panel,
  },
  covered: { opacity: 0 },
  header: { paddingHorizontal: space.lg, paddingTop: space.gutter, paddingBottom: space.md },
  close: { alignSelf: 'flex-start' },
  content: { paddingHorizontal: space.lg, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.gutter },
});
