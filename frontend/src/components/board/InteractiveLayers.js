import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import BoardCoordinates from './BoardCoordinates.js';
import { SQUARES, SQUARES_PER_SIDE } from './boardGeometry.js';
import { mapPiecesBySquare } from './boardPieces.js';
import BoardSquare from './BoardSquare.js';
import PieceLayer from './PieceLayer.js';
import { useBoardGesture } from './useBoardGesture.js';

/** A BoardView's squares, coordinates and movable pieces. */
export default memo(function InteractiveLayers({
  fen,
  size,
  orientation,
  isEnabled,
  draggableSquares,
  getInput,
  squareStates = {},
  checkSquare,
  isDropPending = false,
  onTouchChange,
}) {
  const { t } = useTranslation();
  const squareSize = size / SQUARES_PER_SIDE;
  const piecesBySquare = useMemo(() => mapPiecesBySquare(fen), [fen]);
  const [dropCount, setDropCount] = useState(0);

  const { gesture, drag } = useBoardGesture({
    isEnabled,
    draggableSquares,
    getInput,
    squareSize,
    orientation,
    onTouchChange,
    onDrop: () => setDropCount((count) => count + 1),
  });

  // Runs after the render that applied the move, so only a refused piece slides back.
  useEffect(() => {
    if (!isDropPending) drag.value = null;
  }, [drag, dropCount, isDropPending]);

  const activateSquare = useLatestCallback((square) => {
    getInput()?.onPress(square);
    getInput()?.onRelease(square, square);
  });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={[
            styles.squares,
            orientation === 'black' && styles.flipped,
            { width: size, height: size },
          ]}
        >
          {SQUARES.map((square) => (
            <BoardSquare
              key={square}
              square={square}
              piece={piecesBySquare.get(square)}
              size={squareSize}
              state={squareStates[square]}
              isInCheck={square === checkSquare}
              t={t}
              onActivate={isEnabled ? activateSquare : undefined}
            />
          ))}
        </View>
      </GestureDetector>
      <BoardCoordinates squareSize={squareSize} orientation={orientation} />
      <PieceLayer
        // A resized board lays its pieces out anew instead of sliding them.
        key={size}
        fen={fen}
        squareSize={squareSize}
        orientation={orientation}
        drag={drag}
      />
    </>
  );
});

const styles = StyleSheet.create({
  squares: { flexDirection: 'row', flexWrap: 'wrap' },
  // Cheaper than reordering the 64 views.
  flipped: { flexDirection: 'row-reverse', flexWrap: 'wrap-reverse' },
});
