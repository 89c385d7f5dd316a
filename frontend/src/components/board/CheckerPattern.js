import { memo } from 'react';
import { Path, Rect } from 'react-native-svg';
import { BOARD_THEMES } from '../../theme/boardThemes.js';
import { getSquareCell, SQUARES, SQUARES_PER_SIDE } from './boardGeometry.js';
import { useBoardPreferences } from './BoardPreferencesContext.js';

const DARK_SQUARES_PATH = SQUARES.map((square) => getSquareCell(square, 'white'))
  .filter(({ column, row }) => (column + row) % 2 === 1)
  .map(({ column, row }) => `M${column} ${row}h1v1h-1z`)
  .join('');

/** The 64 squares, for a BoardCanvas. */
export default memo(function CheckerPattern() {
  const { boardTheme } = useBoardPreferences();
  const { light, dark } = BOARD_THEMES[boardTheme];
  return (
    <>
      <Rect width={SQUARES_PER_SIDE} height={SQUARES_PER_SIDE} fill={light} />
      <Path d={DARK_SQUARES_PATH} fill={dark} />
    </>
  );
});
