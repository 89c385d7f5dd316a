import { useEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { MOVE_HEIGHT } from './moveTreeMetrics.js';

const EDGE_MARGIN = MOVE_HEIGHT / 2;

/** Scrolls the span from `top` to `bottom` near the top of the list, unless it is well in view. */
function scrollSpanIntoView(list, top, bottom) {
  const viewportTop = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const viewportHeight = list.getWindowSize().height;
  if (top >= viewportTop && bottom + EDGE_MARGIN <= viewportTop + viewportHeight) return;
  const topMargin = Math.min(MOVE_HEIGHT, (viewportHeight - MOVE_HEIGHT) / 2);
  const offset = Math.max(0, list.getFirstItemOffset() + top - topMargin);
  list.scrollToOffset({ offset, animated: false });
}

/**
 * Keeps the move `nodeId`, in the row `rowIndex`, in view together with its comment. Returns props
 * for the FlashList, and the ref that this move must be given.
 */
export function useCurrentMoveInView({ game, nodeId, rows, rowIndex }) {
  const listRef = useRef(null);
  const moveRef = useRef(null);
  const isAwaitingRowRef = useRef(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);

  const revealMove = useLatestCallback(() => {
    const list = listRef.current;
    // A distant row is not mounted: scrolling to its estimated offset mounts it to be measured.
    // FlashList's own scrollToIndex would render several screens of rows on the way there.
    isAwaitingRowRef.current = rowIndex >= 0 && moveRef.current === null;
    if (rowIndex < 0) return list.scrollToTop();
    const hasComment = rows[rowIndex + 1]?.nodeId === nodeId;
    const lastLayout = list.getLayout(hasComment ? rowIndex + 1 : rowIndex);
    scrollSpanIntoView(list, list.getLayout(rowIndex).y, lastLayout.y + lastLayout.height);
  });

  // Not on a change of `rowIndex` alone: folding another line must not scroll away from it.
  useEffect(() => {
    if (isLoaded) revealMove();
  }, [isLoaded, revealMove, game, nodeId, viewportHeight]);

  const listProps = useMemo(
    () => ({
      ref: listRef,
      onLoad: () => setIsLoaded(true),
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onCommitLayoutEffect: () => isAwaitingRowRef.current && revealMove(),
    }),
    [revealMove],
  );
  return { listProps, moveRef };
}
