import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Piece from '../../components/board/Piece.js';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';
import FeedbackHeading from '../../components/FeedbackHeading.js';
import IconTile from '../../components/IconTile.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII } from '../../theme/metrics.js';
import { formatMoves } from '../../utils/formatMoves.js';

const FEEDBACK_ICONS = {
  correct: { icon: 'check' },
  solved: { icon: 'check-all' },
  solvedOnRetry: { icon: 'check' },
  wrong: { icon: 'close', tone: 'danger' },
  revealed: { icon: 'lightbulb-on-outline', tone: 'warning' },
};

function getFeedbackName({ phase, outcome, playedMoves }, solverColor) {
  if (phase === 'solved' && outcome === 'failed') return 'solvedOnRetry';
  if (phase !== 'solving') return phase;
  return playedMoves.length > 1 ? 'correct' : solverColor;
}

export default function PuzzleFeedback({ play, solverColor }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const formatNotation = useNotationFormatter();
  const name = getFeedbackName(play, solverColor);
  const solutionText = formatMoves(play.fullLine.slice(1));
  const isRevealed = name === 'revealed';
  const kingTile = (
    <View style={styles.kingTile}>
      <Piece piece={`${solverColor[0]}k`} size={34} />
    </View>
  );
  return (
    <FeedbackHeading
      role="status"
      emblem={name === solverColor ? kingTile : <IconTile {...FEEDBACK_ICONS[name]} />}
      title={t(`puzzles.titles.${name}`)}
      message={isRevealed ? formatNotation(solutionText) : t(`puzzles.hints.${name}`)}
      isMessageLtr={isRevealed}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    kingTile: { padding: 3, borderRadius: RADII.input, backgroundColor: colors.drawSide },
  });
