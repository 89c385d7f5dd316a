// The scroll offset of the panel about a position, which a rotation remounts under another parent.
import { useEffect, useRef } from 'react';
import { useRetainedValues } from './useRetainedState.js';

const RETAINED_NAME = 'panelScroll';

function isScrolledToEnd({ contentOffset, contentSize, layoutMeasurement }) {
  return Math.ceil(contentOffset.y + layoutMeasurement.height) >= Math.floor(contentSize.height);
}

/** Returns whether the screen's panel was last scrolled away from its top, at the position `fen`. */
export function useIsPanelScrolled(fen) {
  const retainedScroll = useRetainedValues().get(RETAINED_NAME);
  return retainedScroll?.fen === fen && retainedScroll.offset > 0;
}

/** Returns ScrollView props that start each `fen` at the top, and restore the offset on a remount. */
export function usePanelScroll(panelName, fen) {
  const retainedValues = useRetainedValues();
  const scrollRef = useRef(null);
  const currentOffsetRef = useRef(0);
  const getRetainedOffset = () => retainedValues.get(RETAINED_NAME)?.offset ?? 0;

  useEffect(() => {
    const retainedScroll = retainedValues.get(RETAINED_NAME);
    if (retainedScroll?.panelName === panelName && retainedScroll.fen === fen) return;
    retainedValues.set(RETAINED_NAME, { panelName, fen, offset: 0 });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [retainedValues, panelName, fen]);

  function onScroll({ nativeEvent }) {
    const offset = nativeEvent.contentOffset.y;
    currentOffsetRef.current = offset;
    // The content mounts in stages, and until the last one it may be too short for the offset.
    const isClamped = offset < getRetainedOffset() && isScrolledToEnd(nativeEvent);
    if (!isClamped) retainedValues.set(RETAINED_NAME, { panelName, fen, offset });
  }

  // The offset fits only once both the view and its content have their heights.
  function restoreOffset() {
    const y = getRetainedOffset();
    if (y > currentOffsetRef.current) scrollRef.current?.scrollTo({ y, animated: false });
  }

  return {
    ref: scrollRef,
    onScroll,
    onLayout: restoreOffset,
    onContentSizeChange: restoreOffset,
    scrollEventThrottle: 16,
  };
}
