import { useWindowDimensions } from 'react-native';
import { PLAYER_ROW_HEIGHT } from '../../components/board/boardLayoutMetrics.js';
import { useBoardLayoutMode } from '../../components/board/useBoardLayoutMode.js';
import { useContentInsets } from '../../theme/layout.js';
import { useTextScale } from '../../theme/TextScaleContext.js';

/** The engine strip with one line, over the shortest useful move list. */
export const MIN_PANEL_HEIGHT = 168;
/** The explorer's tabs, filters and table header, over two and a half rows. */
export const MIN_SHEET_HEIGHT = 232;

// Header, toolbar, the engine with three lines, and the shortest useful move list.
const MIN_HEIGHT_FOR_THREE_LINES = 356;
const LARGE_TEXT_ALLOWANCE = 44;
const LANDSCAPE_TABS_ALLOWANCE = 32;

export function useEngineLineCount({ hasPlayerRows, panel }) {
  const { width, height } = useWindowDimensions();
  const insets = useContentInsets();
  const mode = useBoardLayoutMode();
  const { hasLargeText } = useTextScale();
  if (mode === 'landscape' && panel !== 'moves') return 1;
  const playerRowsHeight = hasPlayerRows ? 2 * PLAYER_ROW_HEIGHT : 0;
  const otherHeight = mode === 'portrait' ? width + playerRowsHeight : LANDSCAPE_TABS_ALLOWANCE;
  const minHeight = MIN_HEIGHT_FOR_THREE_LINES + (hasLargeText ? LARGE_TEXT_ALLOWANCE : 0);
  return height - insets.top - insets.bottom - otherHeight >= minHeight ? 3 : 1;
}
