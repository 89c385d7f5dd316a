// Draws a position and reports touches by square. It knows no rules: Board adds those, and the
// position editor has an input of its own.
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import Deferred from '../Deferred.js';
import { useScreenReader } from '../ScreenReaderContext.js';
import BoardCanvas from './BoardCanvas.js';
import BoardCoordinates from './BoardCoordinates.js';
import { SQUARES, SQUARES_PER_SIDE } from './boardGeometry.js';
import { mapPiecesBySquare } from './boardPieces.js';
import BoardSquare from './BoardSquare.js';
import CheckerPattern from './CheckerPattern.js';
import DiagramPieces from './DiagramPieces.js';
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

function InteractiveLayers({
  fen,
  size,
  orientation,
  input,
  squareStates,
  checkSquare,
  isDropPending = false,
  onTouchChange,
}) {
  const { t } = useTranslation();
  const squareSize = size / SQUARES_PER_SIDE;
  const piecesBySquare = useMemo(() => mapPiecesBySquare(fen), [fen]);
  const [releaseCount, setReleaseCount] = useState(0);
  // The squares stay buttons while a puzzle plays its reply.
  const [isPlayable, setIsPlayable] = useState(input !== null);
  if (input !== null && !isPlayable) setIsPlayable(true);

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
    input?.onPress(square);
    input?.onRelease(square, square);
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
              onActivate={isPlayable ? activateSquare : undefined}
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
}

/**
 * `input` is described in useBoardGesture.js, and `squareStates` in BoardSquare.js. Children are
 * drawn over the pieces. `isDropPending` keeps a dropped piece where it is.
 */
export default function BoardView({ children, ...boardProps }) {
  const { fen, size, orientation } = boardProps;
  const screenReader = useScreenReader();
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
        <InteractiveLayers {...boardProps} />
      </Deferred>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  squares: { flexDirection: 'row', flexWrap: 'wrap' },
  // Cheaper than reordering the 64 views.
  flipped: { flexDirection: 'row-reverse', flexWrap: 'wrap-reverse' },
});
