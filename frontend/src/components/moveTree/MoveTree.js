// A game's moves, variations and comments as a virtualised list that follows the current move.
//   <MoveTree game={game} currentNodeId={nodeId} onSelectNode={setNodeId} />
import { getNode } from '@rookscout/core/chess/game.js';
import { FlashList } from '@shopify/flash-list';
import { createContext, memo, useCallback, useContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { SPACING } from '../../theme/metrics.js';
import { useTextScale } from '../../theme/TextScaleContext.js';
import ListCell from '../ListCell.js';
import { useCommittedValue } from '../useCommittedValue.js';
import MoveTreeRow from './MoveTreeRow.js';
import { createRowBuilder, findRowIndex, unfoldLineTo } from './moveTreeRows.js';
import { useCurrentMoveInView } from './useCurrentMoveInView.js';

// Rows are short and dense, so the default distance would render several screens of hidden moves.
const DRAW_DISTANCE = 40;
const NO_SCROLL_ANCHORING = { disabled: true };

const getRowKey = (row) => row.key;
const getRowType = (row) => row.fold ?? row.type;

// The current move reaches the rows by context, so that a step does not render the list again.
const CurrentMoveContext = createContext(null);

function RowCell({ index, ...rowProps }) {
  const current = useContext(CurrentMoveContext);
  return <MoveTreeRow {...rowProps} current={index === current.rowIndex ? current : undefined} />;
}

const RowList = memo(function RowList({
  rows,
  listProps,
  emptyState,
  onSelectNode,
  onLongPressNode,
  onFoldChange,
}) {
  const renderRow = useCallback(
    ({ item, index }) => (
      <RowCell
        row={item}
        index={index}
        onSelectNode={onSelectNode}
        onLongPressNode={onLongPressNode}
        onFoldChange={onFoldChange}
      />
    ),
    [onSelectNode, onLongPressNode, onFoldChange],
  );
  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...listProps}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
});

/** Tracks which variations the user folded, and unfolds those that the current move enters. */
function useFoldOverrides(game, currentNodeId) {
  const [folding, setFolding] = useState({ overrides: new Map() });
  if (folding.game !== game || folding.nodeId !== currentNodeId) {
    const overrides = unfoldLineTo(game, currentNodeId, folding.overrides);
    setFolding({ game, nodeId: currentNodeId, overrides });
  }
  const setFolded = useLatestCallback((firstNodeId, isFolded) => {
    setFolding({ ...folding, overrides: new Map(folding.overrides).set(firstNodeId, isFolded) });
  });
  return [folding.overrides, setFolded];
}

function MeasuredMoveTree({
  listWidth,
  foldOverrides,
  onFoldChange,
  game,
  currentNodeId,
  onSelectNode,
  onLongPressNode,
  emptyState,
}) {
  const { fontScale } = useTextScale();
  const buildRows = useMemo(
    () => createRowBuilder({ listWidth, fontScale }),
    [listWidth, fontScale],
  );
  const rows = useMemo(() => buildRows(game, foldOverrides), [buildRows, game, foldOverrides]);
  const rowIndex = findRowIndex(rows, getNode(game, currentNodeId));
  const { listProps, moveRef } = useCurrentMoveInView({
    game,
    nodeId: currentNodeId,
    rows,
    rowIndex,
  });
  const selectNode = useLatestCallback(onSelectNode);
  const longPressNode = useLatestCallback(onLongPressNode);

  const current = useMemo(
    () => ({ nodeId: currentNodeId, rowIndex, moveRef }),
    [currentNodeId, rowIndex, moveRef],
  );

  return (
    <CurrentMoveContext value={current}>
      <RowList
        rows={rows}
        listProps={listProps}
        emptyState={rows.length === 0 ? emptyState : null}
        onSelectNode={selectNode}
        onLongPressNode={longPressNode}
        onFoldChange={onFoldChange}
      />
    </CurrentMoveContext>
  );
}

/** `emptyState` is shown for a game without moves. */
export default function MoveTree(props) {
  const treeProps = useCommittedValue(props);
  const [listWidth, setListWidth] = useState(0);
  const [foldOverrides, setFolded] = useFoldOverrides(treeProps.game, treeProps.currentNodeId);

  // A covered screen can report a width of zero.
  const handleLayout = ({ nativeEvent: { layout } }) =>
    layout.width > 0 && setListWidth(layout.width);

  return (
    <View testID="move-tree" onLayout={handleLayout} style={[styles.tree, { direction: 'ltr' }]}>
      {/* A wider list has fewer rows, and FlashList throws on a removed row's late layout event. */}
      {listWidth > 0 && (
        <MeasuredMoveTree
          key={listWidth}
          {...treeProps}
          listWidth={listWidth}
          foldOverrides={foldOverrides}
          onFoldChange={setFolded}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tree: { flex: 1 },
  content: { paddingVertical: SPACING.tight },
});
