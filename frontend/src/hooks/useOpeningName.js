import { useMemo } from 'react';
import { useOpeningBook } from './useOpeningBook.js';

/** Returns `{ eco, name }` of the last named position on the way to `nodeId`, or null. */
export function useOpeningName(game, nodeId) {
  const openingBook = useOpeningBook();
  return useMemo(
    () => openingBook?.findLineOpening(game, nodeId) ?? null,
    [openingBook, game, nodeId],
  );
}
