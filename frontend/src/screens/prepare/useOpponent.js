import { useCallback, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useLibraryQuery } from '../../hooks/useLibraryQuery.js';
import { useServices } from '../../hooks/useServices.js';
import { exportOpponentGames } from '../../services/preparation/opponents.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { useGetDossierQuery } from '../../store/playersApi.js';
import { selectIsSignedIn } from '../../store/sessionSlice.js';

/** A query result for QueryBoundary, whose data is `{ player, links, games, masterBook, cachedAt }`. */
export function useOpponent(playerId) {
  const { opponents } = useServices();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);
  const dossierQuery = useGetDossierQuery(playerId, { skip: !playerId || !isSignedIn });
  const record = dossierQuery.currentData;
  const dossier = record?.dossier;
  const importedQuery = useLibraryQuery(
    useCallback((library) => dossier && exportOpponentGames(library, dossier), [dossier]),
  );
  const importedPgn = importedQuery.data;

  const opponent = useMemo(
    () =>
      dossier && importedPgn !== undefined
        ? opponents.openOpponent(dossier, importedPgn)
        : undefined,
    [opponents, dossier, importedPgn],
  );
  const cachedAt = isOnline ? record?.cachedAt : record?.savedAt;
  const currentData = useMemo(() => opponent && { ...opponent, cachedAt }, [opponent, cachedAt]);
  return {
    currentData,
    error: dossierQuery.error ?? importedQuery.error,
    isFetching: dossierQuery.isFetching,
    refetch: importedQuery.error ? importedQuery.reload : dossierQuery.refetch,
  };
}
