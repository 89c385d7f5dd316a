import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import { createCardStyle } from '../Card.js';
import { HEADER_HEIGHT } from './boardLayoutMetrics.js';

/**
 * Arranges a BoardLayout's slots. The board, header, summary and panel have the same parents in
 * every `mode`, so that turning the device keeps their state and their open dialogs.
 */
export default function BoardSlots({
  mode,
  header,
  board,
  boardWidth,
  boardFooter,
  summary,
  panel,
  secondary,
  toolbar,
  renderOverlay,
}) {
  const styles = useStyles(createStyles);
  const [panelHeight, setPanelHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(HEADER_HEIGHT);
  const isPortrait = mode === 'portrait';
  const isLandscape = mode === 'landscape';
  const isWideTablet = mode === 'tabletWide';
  const isUprightTablet = mode === 'tabletUpright';
  const isTablet = isWideTablet || isUprightTablet;
  const isSideBySide = isLandscape || isWideTablet;
  const hasOverlay = isPortrait && Boolean(renderOverlay);

  const boardArea = (
    <View style={[styles.boardArea, isUprightTablet && styles.spaced]}>
      {board}
      {isUprightTablet && boardFooter}
      {/* Out of the flow, so that the board alone sets this column's width. */}
      {isWideTablet && (
        <View style={styles.fill}>
          <View style={StyleSheet.absoluteFill}>{boardFooter}</View>
        </View>
      )}
    </View>
  );

  const panels = (
    <View
      aria-hidden={hasOverlay}
      inert={hasOverlay}
      onLayout={({ nativeEvent }) => setPanelHeight(isPortrait ? nativeEvent.layout.height : 0)}
      style={[
        styles.fill,
        styles.spaced,
        isUprightTablet && styles.row,
        isLandscape && { marginTop: headerHeight },
      ]}
    >
      <View
        style={[
          styles.fill,
          isUprightTablet && styles.card,
          isWideTablet && styles.spaced,
          isWideTablet && summary && styles.largerShare,
        ]}
      >
        {!isTablet && boardFooter}
        {summary && <View style={isWideTablet && styles.card}>{summary}</View>}
        <View style={[styles.fill, isWideTablet && styles.card]}>
          <View style={styles.fill}>{panel}</View>
          {isSideBySide && toolbar}
        </View>
      </View>
      {isTablet && secondary && <View style={[styles.fill, styles.card]}>{secondary}</View>}
    </View>
  );

  return (
    <View style={styles.fill}>
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={isLandscape && [styles.headerBesideBoard, { start: boardWidth }]}
      >
        {header}
      </View>
      <View
        style={[
          styles.fill,
          isPortrait && styles.clipped,
          isTablet && styles.tabletBody,
          isSideBySide && styles.row,
        ]}
      >
        {boardArea}
        {panels}
        {hasOverlay && panelHeight > 0 && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {renderOverlay({ panelHeight })}
          </View>
        )}
      </View>
      {!isSideBySide && toolbar}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    fill: { flex: 1 },
    largerShare: { flex: 1.3 },
    row: { flexDirection: 'row' },
    spaced: { gap: SPACING.gap },
    clipped: { overflow: 'hidden' },
    card: { ...createCardStyle(colors), overflow: 'hidden' },
    // Raised, so that a piece dragged past the board's edge stays visible.
    boardArea: { zIndex: 1, justifyContent: 'center' },
    headerBesideBoard: { position: 'absolute', top: 0, end: 0, zIndex: 1 },
    overlay: { zIndex: 2, pointerEvents: 'box-none' },
    tabletBody: { gap: SPACING.gutter, padding: SPACING.gutter },
  });
