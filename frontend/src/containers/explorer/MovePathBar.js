import { getTurn } from '@rookscout/core/chess/fen.js';
import { formatMoveNumber } from '@rookscout/core/chess/game.js';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import Notation from '../../components/board/Notation.js';
import StepButton from '../../components/board/StepButton.js';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import DirectionView from '../../components/DirectionView.js';
import { useScreenReader } from '../../components/ScreenReaderContext.js';
import Touchable from '../../components/Touchable.js';
import Typography from '../../components/Typography.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';

export const MOVE_PATH_HEIGHT = 48;
// How much of the preceding line stays visible before the current move.
const LEADING_CONTEXT_WIDTH = 140;

function formatPathMove(node) {
  const isNumbered = getTurn(node.fen) === 'black' || node.ply === 1;
  return isNumbered ? `${formatMoveNumber(node)} ${node.san}` : node.san;
}

const PathMove = memo(function PathMove({ nodeId, text, isCurrent, onLayout, onSelect }) {
  const styles = useStyles(createStyles);
  const { spellSan } = useScreenReader();
  return (
    <Touchable
      aria-label={spellSan(text)}
      hitSlop={{ top: SPACING.small, bottom: SPACING.small }}
      onLayout={(event) => onLayout(nodeId, event)}
      onPress={() => onSelect(nodeId)}
      style={[styles.move, isCurrent && styles.currentMove]}
    >
      <Notation variant="row" color={isCurrent ? 'onAccent' : 'text'} text={text} />
    </Touchable>
  );
});

/** The moves of `line`, scrolled to `currentNode`. */
function PathMoves({ line, currentNode, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const scrollRef = useRef(null);
  const offsetsByNodeId = useRef(new Map());

  function scrollToNode(nodeId, { animated = false } = {}) {
    const offset = offsetsByNodeId.current.get(nodeId) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - LEADING_CONTEXT_WIDTH), animated });
  }

  const recordOffset = useLatestCallback((nodeId, { nativeEvent }) => {
    offsetsByNodeId.current.set(nodeId, nativeEvent.layout.x);
    if (nodeId === currentNode.id) scrollToNode(nodeId);
  });

  useEffect(() => {
    scrollToNode(currentNode.id, { animated: true });
  }, [currentNode.id]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.moves}
      onLayout={() => scrollToNode(currentNode.id)}
    >
      {line.length === 0 && (
        <Typography variant="detail" color="muted" style={styles.hint}>
          {t('database.playHint')}
        </Typography>
      )}
      {line.map((node) => (
        <PathMove
          key={node.id}
          nodeId={node.id}
          text={formatPathMove(node)}
          isCurrent={node.id === currentNode.id}
          onLayout={recordOffset}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

export default function MovePathBar({ line, currentNode, onSelectNode }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // The deferred moves may still show a line that has been reset.
  const selectNode = useLatestCallback(
    (nodeId) => line.some(({ id }) => id === nodeId) && onSelectNode(nodeId),
  );
  return (
    <DirectionView style={styles.bar}>
      <DeferredUpdate>
        <PathMoves line={line} currentNode={currentNode} onSelect={selectNode} />
      </DeferredUpdate>
      <StepButton
        isCompact
        icon="chevron-left"
        label={t('board.previousMove')}
        isEnabled={currentNode.parentId !== null}
        onPress={() => onSelectNode(currentNode.parentId)}
      />
      <StepButton
        isCompact
        icon="chevron-right"
        label={t('board.nextMove')}
        isEnabled={currentNode.children.length > 0}
        onPress={() => onSelectNode(currentNode.children[0])}
      />
    </DirectionView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      height: MOVE_PATH_HEIGHT,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: SPACING.tight,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    moves: { alignItems: 'center', paddingHorizontal: 10 },
    hint: { paddingHorizontal: 6 },
    move: {
      minHeight: 32,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: RADII.badge,
    },
    currentMove: { backgroundColor: colors.accent },
  });
