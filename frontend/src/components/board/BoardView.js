// Draws a position and reports touches by square. It knows no rules: Board adds those, and the
// position editor has an input of its own.
import { memo } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Deferred from '../Deferred.js';
import { useScreenReader } from '../ScreenReaderContext.js';
import BoardCanvas from './BoardCanvas.js';
import CheckerPattern from './CheckerPattern.js';
import DiagramPieces from './DiagramPieces.js';
import InteractiveLayers from './InteractiveLayers.js';
import PositionDescription from './PositionDescription.js';

const Background = memo(function Background({ size }) {
  return (
    <BoardCanvas size={size}>
      <CheckerPattern />
    </BoardCanvas>
  );
});

/**
 * `input` is `{ draggableSquares, onPress(square), onDrag(from, to), onRelease(from, to),
 * onCancel() }`, or null for a view-only board; `to` is null outside the board. `squareStates` is
 * described in BoardSquare.js. `isDropPending` keeps a dropped piece where it is. Children are drawn
 * over the pieces.
 */
export default function BoardView({ input, onTouchChange, children, ...boardProps }) {
  const { fen, size, orientation } = boardProps;
  const screenReader = useScreenReader();
  const getInput = useLatestCallback(() => input);
  const handleTouchChange = useLatestCallback((isTouching) => onTouchChange?.(isTouching));
  // A tenth of the views of the squares and movable pieces, so the position is seen sooner.
  const diagram = (
    <BoardCanvas size={size}>
      <DiagramPieces fen={fen} orientation={orientation} />
    </BoardCanvas>
  );
  return (
    <View testID="board" style={{ width: size, height: size, direction: 'ltr' }}>
      {screenReader.isEnabled && <PositionDescription fen={fen} />}
      <Background size={size} />
      <Deferred fallback={diagram}>
        <InteractiveLayers
          {...boardProps}
          isEnabled={input !== null}
          draggableSquares={input?.draggableSquares}
          getInput={getInput}
          onTouchChange={handleTouchChange}
        />
      </Deferred>
      {children}
    </View>
  );
}
