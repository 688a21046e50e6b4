import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, space } from '../theme';
import { InlineNotice, type NoticeTone } from './InlineNotice';

/** A passing message at the top of the screen. */
export function showNotice(tone: NoticeTone, message: string) {
  Toast.show({ text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

const config = {
  notice: ({ isVisible, text1 = '', props }: ToastConfigParams<{ tone: NoticeTone }>) =>
    isVisible && (
      <View style={styles.card}>
        <InlineNotice tone={props.tone} message={text1} />
      </View>
    ),
};

const AT_ONCE = { type: 'timing', duration: 0 } as const;

export function NoticeHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="notice"
      topOffset={top + space.sm}
      visibilityTime={4500}
      animationConfig={useReducedMotion() ? AT_ONCE : undefined}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 480,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outlineMedium,
    backgroundColor: colors.tile,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
    // It covers the top bar, whose buttons must keep working.
    pointerEvents: 'none',
  },
});
