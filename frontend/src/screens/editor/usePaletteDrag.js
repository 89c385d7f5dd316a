import { useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import {
  getCellSquare,
  getPointCell,
  SQUARES_PER_SIDE,
} from '../../components/board/boardGeometry.js';

/** Tracks a piece dragged from the palette, and calls `onPlacePiece` if it lands on the board. */
export function usePaletteDrag(orientation, onPlacePiece) {
  const boardRef = useRef(null);
  const drag = useSharedValue(null);
  const [draggedLetter, setDraggedLetter] = useState(null);

  const handleDrop = useLatestCallback((letter, { x, y }) => {
    boardRef.current.measure((left, top, width, height, pageX, pageY) => {
      const cell = getPointCell({ x: x - pageX, y: y - pageY }, width / SQUARES_PER_SIDE);
      const square = getCellSquare(cell, orientation);
      if (square !== null) onPlacePiece({ square, letter });
    });
  });

  return {
    boardRef,
    draggedLetter,
    dragProps: { drag, onDragStart: setDraggedLetter, onDrop: handleDrop },
  };
}
