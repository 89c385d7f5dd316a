// The one layout of every screen that has a board, for phones and tablets in both orientations.
//   <BoardLayout header={…} renderBoard={(size) => …} toolbar={…}>{panel}</BoardLayout>
import { useContext, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HasTabBarContext, useContentInsets } from '../../theme/layout.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import Card from '../Card.js';
import ScreenFrame from '../ScreenFrame.js';
import { computeBoardSize, PLAYER_ROW_HEIGHT } from './boardLayoutMetrics.js';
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
  const playerRowStyle = [styles.playerRow, { width: size }];
  return (
    <View style={[styles.boardColumn, isInset && styles.inset]}>
      {aboveBoard && <View style={playerRowStyle}>{aboveBoard}</View>}
      <View style={[styles.board, isVertical && styles.row, isTablet && styles.rounded]}>
        {renderBoard(size)}
        {renderEvaluationBar?.({ isVertical })}
      </View>
      {belowBoard && <View style={playerRowStyle}>{belowBoard}</View>}
    </View>
  );
}

function PanelCard({ children }) {
  return (
    <Card isFlush style={styles.fill}>
      {children}
    </Card>
  );
}

function PortraitLayout({ header, board, boardFooter, summary, panel, toolbar, renderOverlay }) {
  const [panelHeight, setPanelHeight] = useState(0);
  return (
    <>
      {header}
      <View style={styles.clipped}>
        {board}
        <View
          aria-hidden={Boolean(renderOverlay)}
          inert={Boolean(renderOverlay)}
          style={styles.fill}
          onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
        >
          {boardFooter}
          {summary}
          <View style={styles.fill}>{panel}</View>
        </View>
        {renderOverlay && panelHeight > 0 && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {renderOverlay({ panelHeight })}
          </View>
        )}
      </View>
      {toolbar}
    </>
  );
}

function LandscapeLayout({ header, board, boardFooter, summary, panel, toolbar }) {
  return (
    <View style={[styles.fill, styles.row]}>
      {board}
      <View style={styles.fill}>
        {header}
        {boardFooter}
        {summary}
        <View style={styles.fill}>{panel}</View>
        {toolbar}
      </View>
    </View>
  );
}

function TabletWideLayout({ header, board, boardFooter, summary, panel, secondary, toolbar }) {
  return (
    <>
      {header}
      <View style={[styles.tabletBody, styles.row]}>
        <View>
          {board}
          {/* Out of the flow, so that the board alone sets this column's width. */}
          <View style={styles.fill}>
            <View style={StyleSheet.absoluteFill}>{boardFooter}</View>
          </View>
        </View>
        <View style={styles.cards}>
          {summary && <Card isFlush>{summary}</Card>}
          <PanelCard>
            <View style={styles.fill}>{panel}</View>
            {toolbar}
          </PanelCard>
          {secondary && <PanelCard>{secondary}</PanelCard>}
        </View>
      </View>
    </>
  );
}

function TabletUprightLayout({ header, board, boardFooter, summary, panel, secondary, toolbar }) {
  return (
    <>
      {header}
      <View style={styles.tabletBody}>
        {board}
        {boardFooter}
        <View style={[styles.cards, styles.row]}>
          <PanelCard>
            {summary}
            <View style={styles.fill}>{panel}</View>
          </PanelCard>
          {secondary && <PanelCard>{secondary}</PanelCard>}
        </View>
      </View>
      {toolbar}
    </>
  );
}

const LAYOUTS_BY_MODE = {
  portrait: PortraitLayout,
  landscape: LandscapeLayout,
  tabletWide: TabletWideLayout,
  tabletUpright: TabletUprightLayout,
};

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
  const hasTabBar = useContext(HasTabBarContext);
  const hasToolbar = Boolean(slots.toolbar);
  const size = computeBoardSize({
    mode,
    width: insets.contentWidth,
    height: height - insets.top - insets.bottom,
    hasEvaluationBar: Boolean(renderEvaluationBar),
    hasToolbar,
    playerRowCount: [aboveBoard, belowBoard].filter(Boolean).length,
    boardFooterHeight,
    maxBoardHeightRatio,
    minPanelHeight,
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
  const Layout = LAYOUTS_BY_MODE[mode];
  return (
    <ScreenFrame hasBottomInset={!isPanelUnderDock}>
      <Layout {...slots} board={<BoardColumn {...boardProps} />} panel={children} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  clipped: { flex: 1, overflow: 'hidden' },
  // Raised, so that a piece dragged past the board's edge stays visible.
  boardColumn: { alignSelf: 'center', zIndex: 1 },
  inset: { marginTop: SPACING.small },
  board: { zIndex: 1 },
  overlay: { zIndex: 2, pointerEvents: 'box-none' },
  rounded: { overflow: 'hidden', borderRadius: RADII.badge },
  playerRow: { height: PLAYER_ROW_HEIGHT, justifyContent: 'center' },
  tabletBody: { flex: 1, gap: SPACING.gutter, padding: SPACING.gutter },
  cards: { flex: 1, gap: SPACING.gap },
});
