import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import Board from '../../components/board/Board.js';
import { listMoveSquares } from '../../components/board/boardGeometry.js';
import { useHaptics } from '../../hooks/useHaptics.js';

function useMoveAnnouncement(lastMove) {
  const { t } = useTranslation();
  useEffect(() => {
    const [from, to] = listMoveSquares(lastMove);
    if (from) AccessibilityInfo.announceForAccessibility(t('board.moveAnnouncement', { from, to }));
  }, [t, lastMove]);
}

/** The Board for screens: it adds haptics, and tells a screen reader of each move. */
export default function ConnectedBoard({ onMove, ...boardProps }) {
  const triggerHaptic = useHaptics();
  useMoveAnnouncement(boardProps.lastMove);

  function handleMove(move) {
    triggerHaptic(move.san.includes('x') ? 'capture' : 'move');
    onMove(move);
  }

  return <Board {...boardProps} onMove={onMove && handleMove} />;
}
