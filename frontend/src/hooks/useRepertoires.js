import { findRepertoireExit } from '@rookscout/core/masters/preparation/repertoire.js';
import { useCallback, useMemo } from 'react';
import { listRepertoireFiles } from '../services/preparation/repertoires.js';
import { useLibraryQuery } from './useLibraryQuery.js';
import { useServices } from './useServices.js';

/** The user's repertoire for `color`: undefined while it loads, and null if they have marked none. */
export function useRepertoire(color) {
  const { repertoires } = useServices();
  const { data, isLoading } = useLibraryQuery(
    useCallback((library) => repertoires.loadRepertoire(library, color), [repertoires, color]),
  );
  // A newly marked file is listed long before it is parsed.
  const { data: files } = useLibraryQuery(
    useCallback((library) => listRepertoireFiles(library, color), [color]),
  );
  const isOutdated = data === null && files?.length > 0;
  return isLoading || isOutdated ? undefined : (data ?? null);
}

/** Where `game` left each of the user's repertoires, the one that it followed longest first. */
export function useRepertoireExits(game) {
  const whiteRepertoire = useRepertoire('white');
  const blackRepertoire = useRepertoire('black');
  return useMemo(
    () =>
      [whiteRepertoire, blackRepertoire]
        .map((repertoire) => game && repertoire && findRepertoireExit(game, repertoire))
        .filter(Boolean)
        .sort((left, right) => right.ply - left.ply),
    [game, whiteRepertoire, blackRepertoire],
  );
}
