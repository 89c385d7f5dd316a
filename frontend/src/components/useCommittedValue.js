import { useLayoutEffect, useState } from 'react';

/**
 * Returns `value` from a render that cannot be interrupted, right after the one that brought it.
 * FlashList changes its layouts while it renders, so an interrupted transition would leave them out
 * of step with its data.
 */
export function useCommittedValue(value) {
  const [committedValue, setCommittedValue] = useState(value);
  useLayoutEffect(() => setCommittedValue(value), [value]);
  return committedValue;
}
