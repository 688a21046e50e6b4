import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, CONTENT_MAX_WIDTH, space } from '../theme';

/** A page that stays clear of the status bar and the side cut-outs. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** The padding that ends a scrolling page. Inside the tabs, the tab bar covers the home bar. */
export function usePageEndPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return space.xl + (use(BottomTabBarHeightContext) === undefined ? bottom : 0);
}

/** A page's scrolling column, with gutters, centred on wide screens. */
export function PageScroll({ contentContainerStyle, ...rest }: ScrollViewProps) {
  const paddingBottom = usePageEndPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom }, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: 'center',
    padding: space.gutter,
    gap: space.lg,
  },
});
