// Turns touches on a BoardView into legal moves, by two taps or by a drag.
import { getTurn } from '@rookscout/core/chess/fen.js';
import { playUci } from '@rookscout/core/chess/rules.js';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { mapPiecesBySquare } from './boardPieces.js';
import { mapMoveTargets } from './moveTargets.js';

function listMovableSquares(fen) {
  const [colorLetter] = getTurn(fen);
  const pieces = mapPiecesBySquare(fen);
  return [...pieces.keys()].filter((square) => pieces.get(square).startsWith(colorLetter));
}

export function useMoveInput({ fen, variant, isEnabled, onMove }) {
  // `{ square, targets, promotionSquare }`. The ref serves touches that arrive before a render.
  const [selection, setSelection] = useState(null);
  const selectionRef = useRef(null);
  const isSecondPressRef = useRef(false);
  // The square of a touch that began while `isEnabled` was false and has not ended.
  const heldSquareRef = useRef(null);
  const draggableSquares = useMemo(
    () => (isEnabled ? listMovableSquares(fen) : []),
    [fen, isEnabled],
  );

  function updateSelection(nextSelection) {
    selectionRef.current = nextSelection;
    setSelection(nextSelection);
  }

  function submitMove(uci) {
    updateSelection(null);
    onMove(playUci(fen, uci, variant));
  }

  function moveSelectedPiece(toSquare) {
    const move = selectionRef.current.targets.get(toSquare);
    if (move === undefined) updateSelection(null);
    else if (move.promotion === null) submitMove(move.uci);
    else updateSelection({ ...selectionRef.current, promotionSquare: toSquare });
  }

  function handlePress(square) {
    heldSquareRef.current = isEnabled ? null : square;
    isSecondPressRef.current = selectionRef.current?.square === square;
    if (selectionRef.current?.targets.has(square)) moveSelectedPiece(square);
    else if (!draggableSquares.includes(square)) updateSelection(null);
    else updateSelection({ square, targets: mapMoveTargets(fen, variant, square) });
  }

  function clearHeldSquare() {
    heldSquareRef.current = null;
  }

  function handleRelease(fromSquare, toSquare) {
    clearHeldSquare();
    if (selectionRef.current?.square !== fromSquare) return;
    if (toSquare !== fromSquare) moveSelectedPiece(toSquare);
    else if (isSecondPressRef.current) updateSelection(null);
  }

  const resetSelection = useLatestCallback(() => {
    if (selectionRef.current !== null) updateSelection(null);
    if (heldSquareRef.current !== null) handlePress(heldSquareRef.current);
  });
  useLayoutEffect(() => resetSelection(), [fen, isEnabled, resetSelection]);

  return {
    input: {
      draggableSquares,
      onPress: handlePress,
      onRelease: handleRelease,
      onCancel: clearHeldSquare,
    },
    selection,
    promoteTo: (type) => submitMove(selection.square + selection.promotionSquare + type),
    cancelPromotion: () => updateSelection(null),
  };
}
