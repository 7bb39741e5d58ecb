import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import {
  FlatList,
  ScrollView,
  View,
  type CellRendererProps,
  type FlatListProps,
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

type RenderItem<T> = (info: { item: T; index: number }) => ReactNode;
type CellProps = CellRendererProps<unknown>;

const ItemRenderer = createContext<RenderItem<unknown>>(() => null);

function Cell({ item, index, onLayout }: CellProps): ReactElement {
  return (
    <View onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}>
      {use(ItemRenderer)({ item, index })}
    </View>
  );
}

// The browser's FlatList draws every row again whenever it adds one, so the cells draw their own.
const SteadyCell = memo(Cell, (a, b) => a.item === b.item && a.index === b.index);

type Props<T> = Omit<FlatListProps<T>, 'renderItem'> & { renderItem: RenderItem<T> };

/**
 * On the web, FlashList 2.0 recycles rows out of document order, which derails Tab and screen
 * readers, and it loses its place while another screen hides it. This can go when neither is so.
 */
export function LongList<T>({ renderItem, ...props }: Props<T>): ReactElement {
  return (
    <ItemRenderer value={renderItem as RenderItem<unknown>}>
      <FlatList
        renderItem={() => null}
        initialNumToRender={8}
        windowSize={7}
        // A few rows at a time and often, so that no task holds up a scroll.
        maxToRenderPerBatch={3}
        updateCellsBatchingPeriod={0}
        renderScrollComponent={(scrollProps) => <Scroller {...scrollProps} />}
        CellRendererComponent={SteadyCell}
        // A row that has not been measured yet cannot be scrolled to, which is no reason to throw.
        onScrollToIndexFailed={() => undefined}
        {...props}
      />
    </ItemRenderer>
  );
}
