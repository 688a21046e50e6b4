import type { FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { CONTENT_MAX_WIDTH, space } from '../theme';
import { List } from './List';
import { usePageEndPadding } from './Screen';

const Gap = () => <View style={styles.gap} />;

/** PageScroll's counterpart for a long list of cards. */
export function PageList<Item extends { id: string }>(props: FlashListProps<Item>) {
  const paddingBottom = usePageEndPadding();
  return (
    <View style={styles.column}>
      <List
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ padding: space.gutter, paddingBottom }}
        ItemSeparatorComponent={Gap}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center' },
  gap: { height: space.sm },
});
