import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { SHAPE_COLORS } from '../../theme/boardThemes.js';
import BoardCanvas from './BoardCanvas.js';
import { getSquareCell } from './boardGeometry.js';

// In squares.
const ARROW = { startGap: 0.28, shaftHalfWidth: 0.095, headHalfWidth: 0.27, headLength: 0.42 };
const RING = { radius: 0.45, width: 0.08 };
const SHAPE_OPACITY = 0.7;

function Arrow({ from, to, color, orientation }) {
  const start = getSquareCell(from, orientation);
  const end = getSquareCell(to, orientation);
  const length = Math.hypot(end.column - start.column, end.row - start.row);
  const degrees = (Math.atan2(end.row - start.row, end.column - start.column) * 180) / Math.PI;
  const headStart = length - ARROW.headLength;
  const outline =
    `M${ARROW.startGap} ${ARROW.shaftHalfWidth}H${headStart}V${ARROW.headHalfWidth}L${length} 0` +
    `L${headStart} ${-ARROW.headHalfWidth}V${-ARROW.shaftHalfWidth}H${ARROW.startGap}z`;
  return (
    <Path
      testID={`arrow-${color}-${from}${to}`}
      d={outline}
      transform={`translate(${start.column + 0.5} ${start.row + 0.5}) rotate(${degrees})`}
      fill={SHAPE_COLORS[color]}
      fillOpacity={SHAPE_OPACITY}
    />
  );
}

function Ring({ square, color, orientation }) {
  const { column, row } = getSquareCell(square, orientation);
  return (
    <Circle
      testID={`mark-${color}-${square}`}
      cx={column + 0.5}
      cy={row + 0.5}
      r={RING.radius}
      fill="none"
      stroke={SHAPE_COLORS[color]}
      strokeWidth={RING.width}
    />
  );
}

// The props are a few small records, which callers rebuild on every render.
const hasSameContent = (previousProps, nextProps) =>
  JSON.stringify(previousProps) === JSON.stringify(nextProps);

/** A layer of arrows and marked squares. */
export default memo(function BoardShapes({ size, arrows = [], markedSquares = [], orientation }) {
  return (
    <BoardCanvas size={size}>
      {markedSquares.map((mark, index) => (
        <Ring key={index} {...mark} orientation={orientation} />
      ))}
      {arrows.map((arrow, index) => (
        <Arrow key={index} {...arrow} orientation={orientation} />
      ))}
    </BoardCanvas>
  );
}, hasSameContent);
