// The board's size in each layout mode, computed up front so that the first frame is final.
import { SPACING } from '../../theme/metrics.js';
import { snapBoardSize } from './boardGeometry.js';

export const TOOLBAR_HEIGHT = 52;
export const PLAYER_ROW_HEIGHT = 36;

export const HEADER_HEIGHT = 48;
export const EVALUATION_BAR_THICKNESS = 8;
const MIN_SIDE_PANEL_WIDTHS = { normalText: 300, largeText: 360 };
const MIN_BOARD_SIZE = 192;
const TABLET_WIDE_WIDTH_RATIO = 0.58;
const TABLET_UPRIGHT_HEIGHT_RATIOS = { onePanel: 0.66, twoPanels: 0.55 };

/** `width` and `height` are those inside the safe areas. */
export function computeBoardSize({
  mode,
  width,
  height,
  hasEvaluationBar,
  hasToolbar,
  hasSecondary,
  hasLargeText,
  playerRowCount,
  boardFooterHeight,
  maxBoardHeightRatio,
  minPanelHeight,
}) {
  const barThickness = hasEvaluationBar ? EVALUATION_BAR_THICKNESS : 0;
  const playerRowsHeight = playerRowCount * PLAYER_ROW_HEIGHT;
  const toolbarHeight = hasToolbar ? TOOLBAR_HEIGHT : 0;
  const freeHeight = height - HEADER_HEIGHT - playerRowsHeight - boardFooterHeight;
  const minPanelWidth = MIN_SIDE_PANEL_WIDTHS[hasLargeText ? 'largeText' : 'normalText'];
  const widthBesidePanel = width - barThickness - minPanelWidth;
  const uprightHeightRatio = TABLET_UPRIGHT_HEIGHT_RATIOS[hasSecondary ? 'twoPanels' : 'onePanel'];

  const limitsByMode = {
    portrait: [
      width,
      height * maxBoardHeightRatio,
      freeHeight - barThickness - toolbarHeight - minPanelHeight,
    ],
    landscape: [height - playerRowsHeight, widthBesidePanel],
    tabletWide: [
      width * TABLET_WIDE_WIDTH_RATIO,
      widthBesidePanel - 3 * SPACING.gutter,
      freeHeight - 2 * SPACING.gutter,
    ],
    tabletUpright: [
      width - barThickness - 2 * SPACING.gutter,
      height * Math.min(maxBoardHeightRatio, uprightHeightRatio),
      freeHeight - 3 * SPACING.gutter - toolbarHeight - minPanelHeight,
    ],
  };
  return snapBoardSize(Math.max(MIN_BOARD_SIZE, Math.min(...limitsByMode[mode])));
}
