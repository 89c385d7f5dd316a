import { normalizeName } from '@rookscout/core/players/names.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useGetFollowedPlayersQuery } from '../store/playersApi.js';
import { selectIsSignedIn } from '../store/sessionSlice.js';

/** `isFollowed({ fideId, name })` compares FIDE ids where both sides have one, and names otherwise. */
export function useFollowedPlayers() {
  const isSignedIn = useSelector(selectIsSignedIn);
  const { data, isFetching } = useGetFollowedPlayersQuery(undefined, { skip: !isSignedIn });
  const followed = useMemo(() => {
    const players = data?.players ?? [];
    const names = players.map((player) => normalizeName(player.name));
    function isFollowed({ fideId, name }) {
      const normalizedName = normalizeName(name);
      return players.some((player, index) =>
        fideId && player.fideId
          ? String(fideId) === player.fideId
          : normalizedName === names[index],
      );
    }
    return { players, isFollowed };
  }, [data]);
  return { ...followed, isFetching };
}
