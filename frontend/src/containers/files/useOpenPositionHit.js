import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';

/**
 * Returns `openHit(gameId, nodePath)`, which opens one of `hits`, with the others a swipe away.
 * Without `nodePath`, a game opens at its first node with `fen`.
 */
export function useOpenPositionHit({ hits, fen, orientation }) {
  const openAnalysis = useOpenAnalysis();
  return (gameId, nodePath) => {
    const ids = hits.map((hit) => hit.gameId);
    const sequence = { source: 'library', ids, index: ids.indexOf(gameId), nodePath };
    openAnalysis({ sequence, positionFen: fen, orientation });
  };
}
