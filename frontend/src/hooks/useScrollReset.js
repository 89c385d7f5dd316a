import { useEffect, useRef } from 'react';

/** Returns the ref of a scroll view, which scrolls to its top whenever `contentKey` changes. */
export function useScrollReset(contentKey) {
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [contentKey]);
  return scrollRef;
}
