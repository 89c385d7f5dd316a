import { loadOpeningBook } from '@rookscout/core/chess/openings.js';
import { useEffect, useMemo, useState } from 'react';

/** Returns `{ eco, name }` of the last named position on the way to `nodeId`, or null. */
export function useOpeningName(game, nodeId) {
  const [openingBook, setOpeningBook] = useState(null);
  useEffect(() => {
    loadOpeningBook().then(setOpeningBook, console.warn);
  }, []);
  return useMemo(
    () => openingBook?.findLineOpening(game, nodeId) ?? null,
    [openingBook, game, nodeId],
  );
}
