import useLatestCallback from 'use-latest-callback';

/** For a panel that is drawn after the board: its moves are ignored once the board has left `fen`. */
export function usePanelMoveHandler(fen, onPlayMove) {
  const playMoveFrom = useLatestCallback((panelFen, move) => panelFen === fen && onPlayMove(move));
  return (move) => playMoveFrom(fen, move);
}
