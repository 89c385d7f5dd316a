// The one layout of every screen that has a board, for phones and tablets in both orientations.
//   <BoardLayout header={…} renderBoard={(size) => …} toolbar={…}>{panel}</BoardLayout>
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HasTabBarContext, useContentInsets } from '../../theme/layout.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import {
  MAX_DENSE_FONT_SCALE,
  TextScaleProvider,
  useTextScale,
} from '../../theme/TextScaleContext.js';
import ScreenFrame from '../ScreenFrame.js';
import {
  computeBoardSize,
  EVALUATION_BAR_THICKNESS,
  PLAYER_ROW_HEIGHT,
} from './boardLayoutMetrics.js';
import BoardSlots from './BoardSlots.js';
import { useBoardLayoutMode } from './useBoardLayoutMode.js';

function BoardColumn({
  mode,
  size,
  isInset,
  renderBoard,
  renderEvaluationBar,
  aboveBoard,
  belowBoard,
}) {
  const isVertical = mode !== 'portrait';
  const isTablet = isVertical && mode !== 'landscape';
  const playerRowStyle = [styles.playerRow, isVertical && { width: size }];
  return (
    <View style={[styles.boardColumn, isVertical && styles.centered, isInset && styles.inset]}>
      {aboveBoard && <View style={playerRowStyle}>{aboveBoard}</View>}
      <View
        style={[
          styles.board,
          styles.centered,
          isVertical && styles.row,
          isTablet && styles.rounded,
        ]}
      >
        {renderBoard(size)}
        {renderEvaluationBar?.({ isVertical })}
      </View>
      {belowBoard && <View style={playerRowStyle}>{belowBoard}</View>}
    </View>
  );
}

/**
 * Slots: `aboveBoard` and `belowBoard` are player rows; `boardFooter` goes under the board where
 * there is room; `summary` heads the panel; `secondary` is a second panel that only tablets show;
 * `renderOverlay({ panelHeight })` covers the board and panel of an upright phone.
 */
export default function BoardLayout({
  renderBoard,
  renderEvaluationBar,
  aboveBoard,
  belowBoard,
  boardFooterHeight = 0,
  maxBoardHeightRatio = 1,
  minPanelHeight = 96,
  children,
  ...slots
}) {
  const mode = useBoardLayoutMode();
  const insets = useContentInsets();
  const { height } = useWindowDimensions();
  const { fontScale, hasLargeText } = useTextScale();
  const hasTabBar = useContext(HasTabBarContext);
  const hasToolbar = Boolean(slots.toolbar);
  const size = computeBoardSize({
    mode,
    width: insets.contentWidth,
    height: height - insets.top - insets.bottom,
    hasEvaluationBar: Boolean(renderEvaluationBar),
    hasToolbar,
    hasSecondary: Boolean(slots.secondary),
    hasLargeText,
    playerRowCount: [aboveBoard, belowBoard].filter(Boolean).length,
    boardFooterHeight,
    maxBoardHeightRatio,
    minPanelHeight: minPanelHeight * Math.min(fontScale, MAX_DENSE_FONT_SCALE),
  });
  const isInset = mode === 'portrait' && size < insets.contentWidth - 2 * SPACING.gutter;
  const boardProps = {
    mode,
    size,
    isInset,
    renderBoard,
    renderEvaluationBar,
    aboveBoard,
    belowBoard,
  };
  const isPanelUnderDock = hasTabBar && mode === 'portrait' && !hasToolbar;
  return (
    <ScreenFrame hasBottomInset={!isPanelUnderDock}>
      <TextScaleProvider isDense>
        <BoardSlots
          {...slots}
          mode={mode}
          boardWidth={size + (renderEvaluationBar ? EVALUATION_BAR_THICKNESS : 0)}
          board={<BoardColumn {...boardProps} />}
          panel={children}
        />
      </TextScaleProvider>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Raised, so that a piece dragged past the board's edge stays visible.
  boardColumn: { zIndex: 1 },
  centered: { alignSelf: 'center' },
  inset: { marginTop: SPACING.small },
  board: { zIndex: 1 },
  rounded: { overflow: 'hidden', borderRadius: RADII.badge },
  playerRow: { height: PLAYER_ROW_HEIGHT, justifyContent: 'center' },
});
