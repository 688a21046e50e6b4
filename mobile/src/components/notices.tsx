import { useState } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, space } from '../theme';
import { InlineNotice, type NoticeTone } from './InlineNotice';
import { useHighestFloor } from './NoticeFloor';
import { Pinned } from './Text';

/** A passing message low on the screen. A tap sends it away. */
export function showNotice(tone: NoticeTone, message: string) {
  Toast.show({ text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

const AT_ONCE = { type: 'timing', duration: 0 } as const;
const GAP = space.md;

export function NoticeHost() {
  const { top, bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  const floor = useHighestFloor(useWindowDimensions().height - top - height - 2 * GAP);

  const notice = ({
    isVisible,
    text1 = '',
    props,
    hide,
  }: ToastConfigParams<{ tone: NoticeTone }>) =>
    isVisible && (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => hide()}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.card}
      >
        <Pinned>
          <InlineNotice tone={props.tone} message={text1} />
        </Pinned>
      </Pressable>
    );

  // Toast fixes its offset when it shows, and avoids only the keyboard of iOS, so its parent moves.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.room, { marginBottom: Math.max(floor, bottom) }]}>
        <Toast
          config={{ notice }}
          type="notice"
          position="bottom"
          bottomOffset={GAP}
          avoidKeyboard={false}
          visibilityTime={4500}
          animationConfig={useReducedMotion() ? AT_ONCE : undefined}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  room: { flex: 1, pointerEvents: 'box-none' },
  card: {
    width: '92%',
    maxWidth: 480,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineMedium,
    backgroundColor: colors.tile,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
});
