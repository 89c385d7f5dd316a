import { COLORS } from '@rookscout/core/chess/fen.js';
import { StyleSheet, View } from 'react-native';
import { snapBoardSize } from '../../components/board/boardGeometry.js';
import MiniBoard from '../../components/board/MiniBoard.js';
import ColorDisc from '../../components/ColorDisc.js';
import Typography from '../../components/Typography.js';
import { usePolledBoards } from '../../hooks/useLiveBroadcast.js';
import { useContentInsets, useWindowLayout } from '../../theme/layout.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/metrics.js';
import { useShortNames } from './useShortNames.js';

const BOARD_COUNTS = { narrow: 3, wide: 4 };
// The page's gutter, and the card's padding and border, on both sides.
const HORIZONTAL_INSET = 2 * (2 * SPACING.gutter + 1);

/** A preview of a round's first boards, inside a card as wide as the page's column. */
export default function TopBoards({ roundId }) {
  const boards = usePolledBoards(roundId).currentData?.boards;
  const shortNames = useShortNames(boards);
  const { contentWidth } = useContentInsets();
  const boardCount = useWindowLayout().isWide ? BOARD_COUNTS.wide : BOARD_COUNTS.narrow;
  if (!boards?.length) return null;

  const rowWidth = Math.min(contentWidth, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
  const cellWidth = (rowWidth + SPACING.small) / boardCount - SPACING.small;
  return (
    <View testID="top-boards" aria-hidden style={styles.row}>
      {boards.slice(0, boardCount).map((board) => (
        <View key={board.gameId} style={[styles.cell, { width: cellWidth }]}>
          <MiniBoard fen={board.fen} lastMove={board.lastMove} size={snapBoardSize(cellWidth)} />
          {COLORS.map((color) => (
            <View key={color} style={styles.player}>
              <ColorDisc color={color} />
              <Typography variant="detail" color="secondary" numberOfLines={1} style={styles.name}>
                {shortNames.get(board[color].name)}
              </Typography>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  cell: { gap: 2 },
  player: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tight },
  name: { flexShrink: 1 },
});
