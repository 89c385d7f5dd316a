import { playUciLine } from '@rookscout/core/chess/rules.js';
import { judgeMove } from '@rookscout/core/puzzles/judgeMove.js';
import { useEffect, useMemo, useState } from 'react';
import { useHaptics } from '../../hooks/useHaptics.js';

const REPLY_DELAY_MS = 450;
const REVEAL_DELAY_MS = 800;

/**
 * Plays one puzzle. `phase` is 'solving', 'wrong', 'solved' or 'revealed'; `playedMoves` starts
 * with the opponent's move. `onOutcome(isSolved)` is called once, for the first try.
 */
export function usePuzzlePlay(puzzle, onOutcome) {
  const triggerHaptic = useHaptics();
  const fullLine = useMemo(
    () => playUciLine(puzzle.previousFen, [puzzle.lastMove, ...puzzle.solution]),
    [puzzle],
  );
  const [playedMoves, setPlayedMoves] = useState([]);
  const [phase, setPhase] = useState('solving');
  const [outcome, setOutcome] = useState(null);
  const isOpponentTurn = playedMoves.length % 2 === 0;
  const isRevealing = phase === 'revealed' && playedMoves.length < fullLine.length;
  const isAutoPlaying = isRevealing || (phase === 'solving' && isOpponentTurn);

  useEffect(() => {
    if (!isAutoPlaying) return undefined;
    const playNextMove = () => setPlayedMoves(fullLine.slice(0, playedMoves.length + 1));
    const timer = setTimeout(playNextMove, isRevealing ? REVEAL_DELAY_MS : REPLY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAutoPlaying, isRevealing, fullLine, playedMoves.length]);

  function finishTry(nextPhase) {
    setPhase(nextPhase);
    if (outcome !== null) return;
    setOutcome(nextPhase === 'solved' ? 'solved' : 'failed');
    onOutcome(nextPhase === 'solved');
  }

  function playMove(move) {
    const verdict = judgeMove(puzzle, playedMoves.length - 1, move);
    setPlayedMoves([...playedMoves, move]);
    if (verdict === 'correct') return;
    triggerHaptic(verdict === 'solved' ? 'success' : 'error');
    finishTry(verdict);
  }

  /** Takes back a wrong move, or restarts a finished puzzle. */
  function retryPuzzle() {
    setPlayedMoves(phase === 'wrong' ? playedMoves.slice(0, -1) : []);
    setPhase('solving');
  }

  function revealSolution() {
    if (phase === 'wrong') setPlayedMoves(playedMoves.slice(0, -1));
    finishTry('revealed');
  }

  const canMove = phase === 'solving' && !isOpponentTurn;
  return { fullLine, playedMoves, phase, outcome, canMove, playMove, retryPuzzle, revealSolution };
}
