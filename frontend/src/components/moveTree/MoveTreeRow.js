import { splitFlaggedComment } from '@rookscout/core/chess/pgnComment.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { useNotationFormatter } from '../board/useNotationFormatter.js';
import Icon from '../Icon.js';
import Typography from '../Typography.js';
import MoveToken from './MoveToken.js';
import {
  countIndents,
  FOLD_BUTTON_WIDTH,
  hasMoveNumber,
  INDENT_WIDTH,
  MOVE_HEIGHT,
  ROW_PADDING,
} from './moveTreeMetrics.js';

// ChessBase's instruction to print a diagram here.
const DIAGRAM_MARK_PATTERN = /\[#\] ?/g;

function FoldButton({ t, isFolded, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role="button"
      testID="fold-button"
      aria-label={isFolded ? t('board.unfoldVariation') : t('board.foldVariation')}
      hitSlop={{ left: INDENT_WIDTH }}
      onPress={onPress}
      style={({ pressed }) => [styles.foldButton, pressed && styles.pressed]}
    >
      <Icon
        name={isFolded ? 'plus-box' : 'minus-box-outline'}
        size={18}
        color={isFolded ? 'accent' : 'muted'}
      />
    </Pressable>
  );
}

function Comment({ row, onSelectNode, onLongPressNode }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formatNotation = useNotationFormatter();
  const { text, unreadMoves } = splitFlaggedComment(row.text.replace(DIAGRAM_MARK_PATTERN, ''));
  return (
    <Pressable
      testID="move-comment"
      onPress={() => onSelectNode(row.nodeId)}
      onLongPress={() => onLongPressNode(row.nodeId)}
      style={({ pressed }) => [styles.comment, pressed && styles.pressed]}
    >
      {Boolean(text) && <Typography color="comment">{text}</Typography>}
      {unreadMoves !== null && (
        <Typography color="danger">{`${t('pgnProblems.flagLabel')}: ${formatNotation(unreadMoves)}`}</Typography>
      )}
    </Pressable>
  );
}

function Moves({ row, current, onSelectNode, onLongPressNode, onFoldChange }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatNotation = useNotationFormatter();
  const isFolded = row.fold === 'folded';
  return (
    <View style={styles.moves}>
      {row.fold && (
        <FoldButton
          t={t}
          isFolded={isFolded}
          onPress={() => onFoldChange(row.nodes[0].id, !isFolded)}
        />
      )}
      {row.nodes.map((node, index) => (
        <MoveToken
          // By index, so that a recycled row reuses its views.
          key={index}
          ref={node.id === current?.nodeId ? current.moveRef : undefined}
          node={node}
          hasNumber={hasMoveNumber(node, index > 0 || row.isContinuation)}
          isMainLine={row.depth === 0}
          isCurrent={node.id === current?.nodeId}
          t={t}
          formatNotation={formatNotation}
          onSelect={onSelectNode}
          onLongPress={onLongPressNode}
        />
      ))}
      {isFolded && <Typography color="muted">…</Typography>}
    </View>
  );
}

/** `current`, `{ nodeId, moveRef }`, is given only to the row with the current move. */
export default memo(function MoveTreeRow(props) {
  const styles = useStyles(createStyles);
  const { type, depth, startsVariation } = props.row;
  const indentCount = countIndents(depth);
  return (
    <View style={styles.row}>
      {Array.from({ length: indentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.indent, startsVariation && index === indentCount - 1 && styles.ruleGap]}
        />
      ))}
      {type === 'comment' ? <Comment {...props} /> : <Moves {...props} />}
    </View>
  );
});

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', paddingHorizontal: ROW_PADDING },
    indent: {
      width: INDENT_WIDTH - 3,
      marginRight: 3,
      borderRightWidth: 2,
      borderColor: colors.border,
    },
    // Breaks the rule between one variation and the next.
    ruleGap: { marginTop: SPACING.small },
    moves: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    foldButton: {
      borderRadius: RADII.badge,
      width: FOLD_BUTTON_WIDTH,
      height: MOVE_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
    },
    comment: {
      flex: 1,
      paddingHorizontal: 6,
      paddingVertical: SPACING.tight,
      borderRadius: RADII.badge,
    },
    pressed: { backgroundColor: colors.fill },
  });
