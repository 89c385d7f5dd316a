import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useRetainedValues } from '../../hooks/useRetainedState.js';

// Only the user's scrolling counts: restoring rounds the index down to the start of its row.
const VIEWABILITY_CONFIG = {
  waitForInteraction: true,
  itemVisiblePercentThreshold: 50,
  minimumViewTime: 0,
};

/** Returns VirtualList props that mount the list at the item where `listName` was last scrolled to. */
export function useRetainedScrollIndex(listName, itemCount) {
  const retainedValues = useRetainedValues();
  const [retainedIndex] = useState(retainedValues.get(listName));
  const onViewableItemsChanged = useLatestCallback(({ viewableItems: [firstItem] }) => {
    if (firstItem) retainedValues.set(listName, firstItem.index);
  });
  return {
    initialScrollIndex: retainedIndex > 0 && retainedIndex < itemCount ? retainedIndex : undefined,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged,
  };
}
