import { useEffect, useReducer, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { selectSyncState } from '../../store/librarySlice.js';

/**
 * While the device lacks part of the account's library, fetches the server's games that reach `fen`
 * into it. `status` is unneeded, searching, answered or failed. With `hasNoGames`, the server adds
 * nothing to the device's own search.
 */
export function useServerSearch(fen) {
  const { libraries } = useServices();
  const isNeeded = useSelector((state) => selectSyncState(state).hasUnfetchedChanges);
  const isOnline = useSelector(selectIsOnline);
  const [attemptCount, retrySearch] = useReducer((count) => count + 1, 0);
  const [result, setResult] = useState({});
  const syncEngine = isNeeded ? libraries.getSyncEngine() : null;

  useEffect(() => {
    let isCurrent = true;
    const finishSearch = (outcome) => isCurrent && setResult({ fen, attemptCount, ...outcome });
    syncEngine?.fetchPositionGames(fen).then(
      (page) => finishSearch({ status: 'answered', ...page }),
      () => finishSearch({ status: 'failed', nextCursor: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [syncEngine, fen, isOnline, attemptCount]);

  /** Fetches pages until one has games outside `listedIds`, and returns the ids of those. */
  async function fetchMoreGames(listedIds) {
    const listNewIds = ({ gameIds }) => gameIds.filter((id) => !listedIds.has(id));
    let page = result;
    while (listNewIds(page).length === 0 && page.nextCursor !== null) {
      page = await syncEngine.fetchPositionGames(fen, page.nextCursor);
    }
    setResult({ ...result, ...page });
    return listNewIds(page);
  }

  if (!syncEngine) return { status: 'unneeded', hasNoGames: true };
  if (result.fen !== fen || result.attemptCount !== attemptCount) return { status: 'searching' };
  const { status, gameIds, nextCursor } = result;
  const hasNoGames = gameIds?.length === 0;
  return { status, hasNoGames, hasMore: nextCursor !== null, fetchMoreGames, retrySearch };
}
