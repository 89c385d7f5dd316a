import { formatMoveNumber, getLineTo, getNode } from '@rookscout/core/chess/game.js';
import { getGameStatus } from '@rookscout/core/chess/rules.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';
import Chip from '../../components/Chip.js';
import ChipRow from '../../components/ChipRow.js';
import Icon from '../../components/Icon.js';
import { findMoveJudgement } from '../../components/moveTree/nagStyles.js';
import Typography from '../../components/Typography.js';
import { useOpeningName } from '../../hooks/useOpeningName.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { SPACING } from '../../theme/metrics.js';
import { formatClockTime } from '../../utils/formatClockTime.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { shortenOpeningName } from '../../utils/shortenOpeningName.js';

function getStatusAt(game, node) {
  const fens = [game.startFen, ...getLineTo(game, node.id).map(({ fen }) => fen)];
  return getGameStatus(node.fen, { variant: game.variant, previousFens: fens.slice(0, -1) });
}

function useCaption(game, node) {
  const { t } = useTranslation();
  const opening = useOpeningName(game, node.id);
  const status = getStatusAt(game, node);
  if (status !== 'ongoing') return t(`analysis.statuses.${status}`);
  const clockText = node.clockSeconds !== null && formatClockTime(Math.floor(node.clockSeconds));
  const parts = [clockText, opening && `${opening.eco} ${shortenOpeningName(opening.name)}`];
  return joinDetails(...parts) || null;
}

function BranchChip({ node, onSelectNode }) {
  const formatNotation = useNotationFormatter();
  const symbol = findMoveJudgement(node.nags)?.symbol ?? '';
  return (
    <Chip
      testID="branch"
      label={formatNotation(`${formatMoveNumber(node)} ${node.san}${symbol}`)}
      onPress={() => onSelectNode(node.id)}
    />
  );
}

/** Shows the clock and opening, or how the game ends, and the moves of a branching node. */
export default function PositionStrip({ game, node, onSelectNode }) {
  const styles = useStyles(createStyles);
  const captionText = useCaption(game, node);
  const caption = captionText && (
    <Typography testID="position-caption" variant="detail" color="muted" numberOfLines={1}>
      {captionText}
    </Typography>
  );

  if (node.children.length < 2) {
    return caption && <View style={[styles.strip, styles.captionOnly]}>{caption}</View>;
  }
  return (
    <View style={styles.strip}>
      <ChipRow>
        <Icon name="source-branch" size={18} color="accent" />
        {node.children.map((childId, index) => (
          <BranchChip key={index} node={getNode(game, childId)} onSelectNode={onSelectNode} />
        ))}
        {caption}
      </ChipRow>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    strip: { borderTopWidth: 1, borderTopColor: colors.recess },
    captionOnly: { paddingHorizontal: SPACING.gutter, paddingVertical: 3 },
  });
