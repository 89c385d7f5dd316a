import { useMemo, useRef } from 'react';

/** Returns VirtualList props that scroll a remounted list back to its first visible item. */
export function useRetainedScrollIndex() {
  const listRef = useRef(null);
  const firstVisibleIndexRef = useRef(0);
  return useMemo(
    () => ({
      ref: listRef,
      onScroll() {
        firstVisibleIndexRef.current = listRef.current.getFirstVisibleIndex();
      },
      onLoad() {
        const index = firstVisibleIndexRef.current;
        if (index > 0) listRef.current.scrollToIndex({ index });
      },
    }),
    [],
  );
}
