import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Notation from '../../components/board/Notation.js';
import Piece from '../../components/board/Piece.js';
import IconTile from '../../components/IconTile.js';
import Typography from '../../components/Typography.js';
import { useStyles } from '../../theme/AppearanceContext.js';
import { RADII, SPACING } from '../../theme/metrics.js';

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
  const name = getFeedbackName(play, solverColor);
  const solutionSans = play.fullLine.slice(1).map((move) => move.san);
  return (
    <View role="status" aria-live="polite" style={styles.feedback}>
      {name === solverColor ? (
        <View style={styles.kingTile}>
          <Piece piece={`${solverColor[0]}k`} size={34} />
        </View>
      ) : (
        <IconTile {...FEEDBACK_ICONS[name]} />
      )}
      <View style={styles.texts}>
        <Typography role="heading" variant="heading">
          {t(`puzzles.titles.${name}`)}
        </Typography>
        {name === 'revealed' ? (
          <Notation color="secondary" text={solutionSans.join('  ')} />
        ) : (
          <Typography color="secondary">{t(`puzzles.hints.${name}`)}</Typography>
        )}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    feedback: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
    kingTile: { padding: 3, borderRadius: RADII.input, backgroundColor: colors.drawSide },
    texts: { flex: 1 },
  });
