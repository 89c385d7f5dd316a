import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import MoveTree from '../../components/moveTree/MoveTree.js';
import Typography from '../../components/Typography.js';
import { useTransitionValue } from '../../components/useTransitionValue.js';
import { SPACING } from '../../theme/metrics.js';
import { MAX_DENSE_FONT_SCALE, TextScaleProvider } from '../../theme/TextScaleContext.js';
import PositionStrip from './PositionStrip.js';

const MoveList = memo(function MoveList({ game, node, onSelectNode, onLongPressNode }) {
  const { t } = useTranslation();
  return (
    <>
      {/* Moves and comments scroll, so they are exempt from the board layout's text size limit. */}
      <TextScaleProvider>
        <MoveTree
          game={game}
          currentNodeId={node.id}
          onSelectNode={onSelectNode}
          onLongPressNode={onLongPressNode}
          emptyState={
            <Typography
              color="muted"
              align="center"
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              style={styles.hint}
            >
              {t('analysis.emptyHint')}
            </Typography>
          }
        />
      </TextScaleProvider>
      <PositionStrip game={game} node={node} onSelectNode={onSelectNode} />
    </>
  );
});

/** Is drawn after the board, since a new variation lays out many moves again. */
export default function MovesPanel({ game, node, onSelectNode, onLongPressNode }) {
  const shownPosition = useTransitionValue(useMemo(() => ({ game, node }), [game, node]));
  // A node of the previous game may have been deleted.
  const isCurrentGame = shownPosition.game === game;
  const selectNode = useLatestCallback((nodeId) => isCurrentGame && onSelectNode(nodeId));
  const longPressNode = useLatestCallback((nodeId) => isCurrentGame && onLongPressNode(nodeId));
  return <MoveList {...shownPosition} onSelectNode={selectNode} onLongPressNode={longPressNode} />;
}

const styles = StyleSheet.create({
  hint: { padding: SPACING.gutter },
});
