import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';

/** Returns `openHit(gameId)`, which opens one of `hits` at `fen`, with the others a swipe away. */
export function useOpenPositionHit({ hits, fen, orientation }) {
  const openAnalysis = useOpenAnalysis();
  return (gameId) => {
    const ids = hits.map((hit) => hit.gameId);
    const sequence = { source: 'library', ids, index: ids.indexOf(gameId) };
    openAnalysis({ sequence, positionFen: fen, orientation });
  };
}
