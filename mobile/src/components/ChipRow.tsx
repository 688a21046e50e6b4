import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { space } from '../theme';

/** Chips that scroll sideways, from edge to edge. */
export function ChipRow(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.gutter },
});
