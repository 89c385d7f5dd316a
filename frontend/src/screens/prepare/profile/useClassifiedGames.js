import { classifyGames } from '@rookscout/core/masters/preparation/topOpenings.js';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../../hooks/useServices.js';

/** Returns `games` with their `opening`, or null while the opening names load. */
export function useClassifiedGames(games) {
  const { opponents } = useServices();
  const [openingIndex, setOpeningIndex] = useState(null);
  useEffect(() => {
    opponents.loadOpeningIndex().then(setOpeningIndex, console.warn);
  }, [opponents]);
  return useMemo(() => openingIndex && classifyGames(games, openingIndex), [games, openingIndex]);
}
