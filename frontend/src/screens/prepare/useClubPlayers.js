import { createClubPlayer, toClubPlayerId } from '@rookscout/core/players/player.js';
import { useMemo } from 'react';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';

const listPlayerNames = (library) => library.listPlayerNames();

/** The people in the user's own games, as Players whose `gameCount` counts those games. */
export function useClubPlayers() {
  const { data } = useLibraryQuery(listPlayerNames);
  return useMemo(
    () =>
      (data ?? []).map(({ name, gameCount }) => ({
        ...createClubPlayer(toClubPlayerId(name)),
        gameCount,
      })),
    [data],
  );
}
