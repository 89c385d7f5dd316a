import { getTurn } from '@rookscout/core/chess/fen.js';
import { getGameStatus, playUci } from '@rookscout/core/chess/rules.js';
import { getProspect } from '@rookscout/core/tablebase/verdicts.js';
import { useEffect, useState } from 'react';
import { useTablebaseQuery } from '../../hooks/useTablebaseQuery.js';

// Lets the user's piece finish sliding before the reply starts.
const REPLY_DELAY_MS = 300;

const hasDistance = ({ dtm, dtz }) => dtm !== null || dtz !== null;

/** A game from `startFen` in which the opponent always plays the tablebase's best move. */
export function useEndingPlay(startFen, userColor) {
  const [moves, setMoves] = useState([]);
  const fens = [startFen, ...moves.map((move) => move.fen)];
  const fen = fens.at(-1);
  const previousFens = fens.slice(0, -1);
  const status = getGameStatus(fen, { previousFens });
  const query = useTablebaseQuery(fen);
  const answer = query.currentData;

  const isOngoing = status === 'ongoing';
  const isUserTurn = getTurn(fen) === userColor;
  // Until every move has a distance, the first one need not be the best.
  const isPreparing = Boolean(answer?.isPreparing) && !answer.moves.every(hasDistance);
  const bestMove = isOngoing && answer?.category && !isPreparing ? answer.moves[0] : null;
  const replyUci = isUserTurn ? null : bestMove?.uci;
  const lastUserMoveIndex = previousFens.map(getTurn).lastIndexOf(userColor);

  useEffect(() => {
    if (!replyUci) return;
    const playReply = () => setMoves((played) => [...played, playUci(fen, replyUci)]);
    const timer = setTimeout(playReply, REPLY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [fen, replyUci]);

  return {
    fen,
    moves,
    status,
    query,
    isPreparing,
    isUserTurn,
    prospect: answer ? getProspect(fen, answer.category, userColor) : null,
    hintMove: isUserTurn ? bestMove : null,
    canMove: isOngoing && isUserTurn,
    canTakeBack: lastUserMoveIndex >= 0,
    playMove: (move) => setMoves([...moves, move]),
    takeBackMove: () => setMoves(moves.slice(0, lastUserMoveIndex)),
    restartGame: () => setMoves([]),
  };
}
