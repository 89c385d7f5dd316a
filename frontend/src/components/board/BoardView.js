// Draws a position and reports touches by square. It knows no rules: Board adds those, and the
// position editor has an input of its own.
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useScreenReader } from '../ScreenReaderContext.js';
import BoardCanvas from './BoardCanvas.js';
import { listSquares, SQUARES_PER_SIDE } from './boardGeometry.js';
import { mapPiecesBySquare } from './boardPieces.js';
import BoardSquare from './BoardSquare.js';
import CheckerPattern from './CheckerPattern.js';
import PieceLayer from './PieceLayer.js';
import PositionDescription from './PositionDescription.js';
import { useBoardGesture } from './useBoardGesture.js';

const Background = memo(function Background({ size }) {
  return (
    <BoardCanvas size={size}>
      <CheckerPattern />
    </BoardCanvas>
  );
});

/**
 * `input` is described in useBoardGesture.js, and `squareStates` in BoardSquare.js. Children are
 * drawn over the pieces. `isDropPending` keeps a dropped piece where it is.
 */
export default function BoardView({
  fen,
  size,
  orientation,
  input,
  squareStates,
  checkSquare,
  isDropPending = false,
  onTouchChange,
  children,
}) {
  const { t } = useTranslation();
  const screenReader = useScreenReader();
  const squareSize = size / SQUARES_PER_SIDE;
  const squares = useMemo(() => listSquares(orientation), [orientation]);
  const piecesBySquare = useMemo(() => mapPiecesBySquare(fen), [fen]);
  const [releaseCount, setReleaseCount] = useState(0);

  function handleTouchChange(isTouching) {
    if (!isTouching) setReleaseCount((count) => count + 1);
    onTouchChange?.(isTouching);
  }

  const { gesture, drag } = useBoardGesture({
    input,
    squareSize,
    orientation,
    onTouchChange: handleTouchChange,
  });

  // Runs after the render that applied the move, so only a refused piece slides back.
  useEffect(() => {
    if (!isDropPending) drag.value = null;
  }, [drag, releaseCount, isDropPending]);

  const activateSquare = useLatestCallback((square) => {
    input.onPress(square);
    input.onRelease(square, square);
  });

  const sizeStyle = { width: size, height: size };
  return (
    <View testID="board" style={{ ...sizeStyle, direction: 'ltr' }}>
      {screenReader.isEnabled && <PositionDescription fen={fen} />}
      <Background size={size} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.squares, sizeStyle]}>
          {squares.map((square) => (
            <BoardSquare
              key={square}
              square={square}
              piece={piecesBySquare.get(square)}
              size={squareSize}
              orientation={orientation}
              state={squareStates[square]}
              isInCheck={square === checkSquare}
              t={t}
              onActivate={input ? activateSquare : undefined}
            />
          ))}
        </View>
      </GestureDetector>
      <PieceLayer
        // A resized board lays its pieces out anew instead of sliding them.
        key={size}
        fen={fen}
        squareSize={squareSize}
        orientation={orientation}
        drag={drag}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  squares: { flexDirection: 'row', flexWrap: 'wrap' },
});
