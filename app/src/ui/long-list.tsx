import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

export type LongListRef<T> = Pick<FlashListRef<T>, 'scrollToOffset' | 'scrollToItem'>;

/** A list that draws only the rows near the screen. */
export function LongList<T>({
  ref,
  ...props
}: FlashListProps<T> & { ref?: Ref<LongListRef<T>> }): ReactElement {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<T>>}
      // Otherwise it follows the top row to wherever a new order puts it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
