import { memo, type ReactElement } from 'react';
import {
  FlatList,
  ScrollView,
  View,
  type CellRendererProps,
  type FlatListProps,
  type ListRenderItem,
  type ListRenderItemInfo,
  type ScrollViewProps,
} from 'react-native';

// Behind another screen everything measures zero. A list told so would forget where it was.

function Scroller({ onScroll, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
    />
  );
}

function Cell({ onLayout, style, children }: CellRendererProps<unknown>): ReactElement {
  return (
    <View
      style={style}
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
    >
      {children}
    </View>
  );
}

type ItemProps<T> = ListRenderItemInfo<T> & { render: ListRenderItem<T> | null | undefined };

function Item<T>({ render, ...info }: ItemProps<T>): ReactElement | null | undefined {
  return render?.(info);
}

/** The browser's FlatList would otherwise draw every row again whenever it adds one. */
const SteadyItem = memo(Item) as typeof Item;

/**
 * On the web, FlashList 2.0 recycles rows out of document order, which derails Tab and screen
 * readers, and it loses its place while another screen hides it. This can go when neither is so.
 */
export function LongList<T>({ renderItem, ...props }: FlatListProps<T>): ReactElement {
  return (
    <FlatList
      renderItem={(info) => <SteadyItem render={renderItem} {...info} />}
      initialNumToRender={8}
      windowSize={7}
      // A few rows at a time and often, so that no task holds up a scroll.
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={0}
      renderScrollComponent={(scrollProps) => <Scroller {...scrollProps} />}
      CellRendererComponent={Cell}
      // A row that has not been measured yet cannot be scrolled to, which is no reason to throw.
      onScrollToIndexFailed={() => undefined}
      {...props}
    />
  );
}
