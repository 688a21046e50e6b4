import type { Title } from '@afterglow/core/catalogue/contract';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePageEndPadding } from '../../../components/Screen';
import { BackButton, TopBar } from '../../../components/TopBar';
import { colors, space, TOUCH_TARGET } from '../../../theme';
import { Backdrop } from '../Backdrop';

/** How far the content reaches up into the backdrop. */
const OVERLAP = 96;
const BACK_BUTTON_BOTTOM = space.sm + TOUCH_TARGET;

/** A page that opens on a title's backdrop, and gains a top bar before words reach its button. */
export function BackdropPage({ title, children }: { title: Title; children: ReactNode }) {
  const window = useWindowDimensions();
  const height = Math.round(Math.min(window.width * 0.8, window.height * 0.42));
  const clearance = Math.max(0, height - OVERLAP - BACK_BUTTON_BOTTOM);
  const [scrolledPast, setScrolledPast] = useState(false);
  return (
    <View style={styles.page}>
      {scrolledPast ? (
        <View style={[styles.floating, styles.bar]}>
          <TopBar title={title.name} />
        </View>
      ) : (
        <BackButton look="overVideo" style={[styles.floating, styles.back]} />
      )}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setScrolledPast(nativeEvent.contentOffset.y > clearance)}
        contentContainerStyle={{ paddingBottom: usePageEndPadding() }}
      >
        <Backdrop title={title} style={{ height, marginBottom: -OVERLAP }} />
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  floating: { position: 'absolute', zIndex: 1 },
  bar: { width: '100%', backgroundColor: colors.page },
  back: { top: space.sm, left: space.gutter },
});
