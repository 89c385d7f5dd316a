// One gesture for taps and drags. A dragged piece moves on the UI thread; JavaScript is told
// only which squares the touch starts on, crosses and ends on.
import { useEffect, useMemo } from 'react';
import { Gesture, PointerType, State } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { getCellSquare, getPointCell } from './boardGeometry.js';

const DRAG_START_DISTANCE = 6;

/**
 * `getInput` returns a BoardView's current `input`. Returns the gesture and the shared value `drag`:
 * `{ square, x, y, isLifted }` or null.
 */
export function useBoardGesture({
  isEnabled,
  draggableSquares,
  getInput,
  squareSize,
  orientation,
  onTouchChange,
  onDrop,
}) {
  const drag = useSharedValue(null);
  const touch = useSharedValue(null);
  const sharedDraggableSquares = useSharedValue([]);

  useEffect(() => {
    sharedDraggableSquares.value = draggableSquares ?? [];
  }, [sharedDraggableSquares, draggableSquares]);

  const handlePress = useLatestCallback((square) => {
    onTouchChange(true);
    getInput()?.onPress(square);
  });
  const handleDrag = useLatestCallback((from, to) => getInput()?.onDrag?.(from, to));
  const handleEnd = useLatestCallback(({ from, to, isDragging }, isCancelled) => {
    if (isCancelled) getInput()?.onCancel?.();
    else getInput()?.onRelease(from, to);
    if (isDragging) onDrop();
    onTouchChange(false);
  });

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        // Activating at once keeps an enclosing pager or scroll view from taking the touch.
        .minDistance(0)
        .maxPointers(1)
        .onBegin((event) => {
          // A key press has no position; the focused square handles it.
          if (event.pointerType === PointerType.KEY) return;
          const square = getCellSquare(getPointCell(event, squareSize), orientation);
          if (square === null) return;
          touch.value = { from: square, to: square, isDragging: false };
          scheduleOnRN(handlePress, square);
        })
        .onUpdate(({ x, y, translationX, translationY }) => {
          if (touch.value === null) return;
          const { from, to: previousTo, isDragging } = touch.value;
          if (!isDragging && Math.hypot(translationX, translationY) < DRAG_START_DISTANCE) return;
          const to = getCellSquare(getPointCell({ x, y }, squareSize), orientation);
          touch.value = { from, to, isDragging: true };
          // Checked on each update, since a locked board can be unlocked during the touch.
          const isDraggable = drag.value?.isLifted || sharedDraggableSquares.value.includes(from);
          if (isDraggable) drag.value = { square: from, x, y, isLifted: true };
          if (to !== previousTo) scheduleOnRN(handleDrag, from, to);
        })
        .onFinalize((event) => {
          if (touch.value === null) return;
          if (drag.value !== null) {
            // The piece rests on the square where it was dropped until JavaScript has answered.
            const { column, row } = getPointCell(drag.value, squareSize);
            const center = { x: (column + 0.5) * squareSize, y: (row + 0.5) * squareSize };
            drag.value = { square: drag.value.square, ...center, isLifted: false };
          }
          scheduleOnRN(handleEnd, touch.value, event.state === State.CANCELLED);
          touch.value = null;
        }),
    [
      isEnabled,
      squareSize,
      orientation,
      drag,
      touch,
      sharedDraggableSquares,
      handlePress,
      handleDrag,
      handleEnd,
    ],
  );
  return { gesture, drag };
}
