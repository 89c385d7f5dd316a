import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { MOVE_HEIGHT } from './MoveToken.js';

const EDGE_MARGIN = MOVE_HEIGHT / 2;

/** Centres the move that is `moveTop` below its row's top, unless it is already well in view. */
function scrollMoveIntoView(list, rowIndex, moveTop) {
  const top = list.getFirstItemOffset() + list.getLayout(rowIndex).y + moveTop;
  const viewportTop = list.getAbsoluteLastScrollOffset();
  const viewportHeight = list.getWindowSize().height;
  const isInView =
    top - EDGE_MARGIN >= viewportTop &&
    top + MOVE_HEIGHT + EDGE_MARGIN <= viewportTop + viewportHeight;
  if (isInView) return;
  const offset = Math.max(0, top + (MOVE_HEIGHT - viewportHeight) / 2);
  list.scrollToOffset({ offset, animated: false });
}

/** Returns props for the FlashList, and the refs that the current row and move must be given. */
export function useCurrentMoveInView({ game, nodeId, rowIndex }) {
  const listRef = useRef(null);
  const rowRef = useRef(null);
  const moveRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isLoaded, setIsLoaded] = useState(false);

  const scrollToMove = useLatestCallback((left, top) => {
    if (listRef.current && rowIndex >= 0) scrollMoveIntoView(listRef.current, rowIndex, top);
  });
  const revealMove = useLatestCallback(async () => {
    if (rowIndex < 0) return listRef.current.scrollToTop();
    // A row far from the viewport is not mounted, so it cannot be measured yet.
    if (moveRef.current === null) await listRef.current.scrollToIndex({ index: rowIndex });
    moveRef.current?.measureLayout(rowRef.current, scrollToMove);
  });

  // Not on a change of `rowIndex` alone: folding another line must not scroll away from it.
  useEffect(() => {
    if (isLoaded) revealMove();
  }, [isLoaded, revealMove, game, nodeId, viewportHeight]);

  const listProps = {
    ref: listRef,
    onLoad: () => setIsLoaded(true),
    onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
  };
  return { listProps, rowRef, moveRef };
}
