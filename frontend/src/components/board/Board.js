// The playable board. It is controlled: `onMove` reports a legal move, and the pieces follow `fen`.
//   <Board size={384} fen={fen} lastMove="e2e4" onMove={({ san, uci, fen }) => …} />
import { getCheckSquare } from '@rookscout/core/chess/rules.js';
import { useMemo } from 'react';
import { useScreenReader } from '../ScreenReaderContext.js';
import { listMoveSquares, SQUARES_PER_SIDE } from './boardGeometry.js';
import BoardShapes from './BoardShapes.js';
import BoardView from './BoardView.js';
import SquareBadge from './SquareBadge.js';
import TargetAnnouncement from './TargetAnnouncement.js';
import { useMoveInput } from './useMoveInput.js';
import { useShapeInput } from './useShapeInput.js';

function getSquareStates(lastMove, selection) {
  const states = {};
  for (const square of listMoveSquares(lastMove)) states[square] = 'lastMove';
  if (selection === null) return states;
  for (const square of selection.targets.keys()) states[square] = 'target';
  return { ...states, [selection.square]: 'selected' };
}

/**
 * With `drawing`, `{ color, onDrawArrow, onMarkSquare }`, touches draw shapes instead of moving.
 * `isLocked` prevents moves for a while, as on the opponent's turn.
 */
export default function Board({
  fen,
  variant = 'standard',
  size,
  orientation = 'white',
  lastMove,
  arrows = [],
  markedSquares,
  badge,
  drawing,
  isLocked = false,
  PromotionPickerComponent,
  onMove,
  onTouchChange,
}) {
  const screenReader = useScreenReader();
  const canMove = Boolean(onMove) && !isLocked && !drawing;
  const moves = useMoveInput({ fen, variant, isEnabled: canMove, onMove });
  const shapes = useShapeInput({ fen, arrows, markedSquares, ...drawing });
  const checkSquare = useMemo(() => getCheckSquare(fen), [fen]);
  const squareStates = useMemo(
    () => getSquareStates(lastMove, moves.selection),
    [lastMove, moves.selection],
  );
  const promotionSquare = moves.selection?.promotionSquare;
  const moveInput = onMove ? moves.input : null;
  const geometry = { squareSize: size / SQUARES_PER_SIDE, orientation };

  return (
    <BoardView
      fen={fen}
      size={size}
      orientation={orientation}
      input={drawing ? shapes.input : moveInput}
      squareStates={squareStates}
      checkSquare={checkSquare}
      isDropPending={Boolean(promotionSquare)}
      onTouchChange={onTouchChange}
    >
      <BoardShapes
        size={size}
        arrows={shapes.draftArrow ? [...arrows, shapes.draftArrow] : arrows}
        markedSquares={markedSquares}
        orientation={orientation}
      />
      {badge && <SquareBadge {...badge} {...geometry} />}
      {screenReader.isEnabled && moves.selection && (
        <TargetAnnouncement targets={moves.selection.targets} />
      )}
      {promotionSquare && (
        <PromotionPickerComponent
          square={promotionSquare}
          {...geometry}
          onSelect={moves.promoteTo}
          onCancel={moves.cancelPromotion}
        />
      )}
    </BoardView>
  );
}
