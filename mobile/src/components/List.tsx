import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A cell can be recycled between being measured and hearing of it. The size must then go to its
 * new handler, because the old one's index may lie past the end of a list that has shrunk.
 */
function Cell({ onLayout, ...rest }: ViewProps) {
  const latest = useRef(onLayout);
  useLayoutEffect(() => void (latest.current = onLayout));
  return <View {...rest} onLayout={(event) => latest.current?.(event)} />;
}

const FROM_THE_TOP = { disabled: true };

/** A long list that recycles its rows. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={FROM_THE_TOP}
      {...props}
    />
  );
}
