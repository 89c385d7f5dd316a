import { getNode } from '@rookscout/core/chess/game.js';
import { playUciLine } from '@rookscout/core/chess/rules.js';
import { getBetterLine } from '@rookscout/core/engine/review/reviewSummary.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import BoardLayout from '../../components/board/BoardLayout.js';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';
import Button from '../../components/Button.js';
import ScoreBadge from '../../components/engine/ScoreBadge.js';
import IconTile from '../../components/IconTile.js';
import ListRow from '../../components/ListRow.js';
import { useAnnouncement } from '../../components/ScreenReaderContext.js';
import ConnectedBoard from '../../containers/board/ConnectedBoard.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { SPACING } from '../../theme/metrics.js';
import { formatMoves } from '../../utils/formatMoves.js';
import { toArrow } from '../../utils/toArrow.js';
import { getSeveritySymbol } from './severityStyles.js';
import { useExerciseAttempt } from './useExerciseAttempt.js';

const MIN_PANEL_HEIGHT = 170;
const SOLVING_VERDICTS = ['best', 'good'];
const STEP_ICONS = {
  checking: { icon: 'timer-sand' },
  best: { icon: 'check-bold' },
  good: { icon: 'check-bold' },
  solution: { icon: 'lightbulb-on-outline' },
  played: { icon: 'close-thick', tone: 'danger' },
  wrong: { icon: 'close-thick', tone: 'danger' },
};

function Prompt({ exercise }) {
  const { t } = useTranslation();
  const formatNotation = useNotationFormatter();
  const playedText = formatMoves([exercise.node]) + getSeveritySymbol(exercise.severity);
  const label = t(`retry.prompts.${exercise.color}`);
  useAnnouncement(label);
  return (
    <ListRow
      leading={<IconTile icon="head-question-outline" />}
      label={label}
      detail={t('retry.gameMove', { move: formatNotation(playedText) })}
    />
  );
}

function Feedback({ step, move, after, variant }) {
  const { t } = useTranslation();
  const formatNotation = useNotationFormatter();
  const line = [move, ...playUciLine(move.fen, after?.pv ?? [], variant)];
  const label = t(`retry.steps.${step}`);
  useAnnouncement(label);
  return (
    <ListRow
      leading={<IconTile {...STEP_ICONS[step]} />}
      label={label}
      detail={formatNotation(formatMoves(line))}
      trailing={after && <ScoreBadge score={after} />}
    />
  );
}

/** Shows the game's move at first, and the engine's answer after a wrong move. */
function listArrows({ exercise, move, result, isFinished }) {
  const uci = move ? !isFinished && result?.after.pv[0] : exercise.uci;
  return uci ? [toArrow(uci, 'threat')] : [];
}

/** One mistake to play again. `onFinish` is told whether the first attempt solved it. */
export default function Exercise({ game, exercise, header, onFinish }) {
  const { t } = useTranslation();
  const triggerHaptic = useHaptics();
  const [isRevealed, setIsRevealed] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function handleVerdict(verdict) {
    const isSolved = SOLVING_VERDICTS.includes(verdict);
    if (!isSolved) setHasFailed(true);
    if (!isRevealed) triggerHaptic(isSolved ? 'success' : 'error');
  }

  const { move, result, playMove, clearAttempt } = useExerciseAttempt({
    game,
    exercise,
    onVerdict: handleVerdict,
  });
  const isFinished = SOLVING_VERDICTS.includes(result?.verdict);
  const step = isRevealed ? 'solution' : (result?.verdict ?? 'checking');

  function revealSolution() {
    setIsRevealed(true);
    playMove(getBetterLine(exercise, game.variant)[0]);
  }

  const renderBoard = (size) => (
    <ConnectedBoard
      size={size}
      variant={game.variant}
      orientation={exercise.color}
      fen={move?.fen ?? exercise.fenBefore}
      lastMove={move ?? getNode(game, exercise.node.parentId)}
      arrows={listArrows({ exercise, move, result, isFinished })}
      isLocked={Boolean(move)}
      onMove={playMove}
    />
  );
  return (
    <BoardLayout header={header} renderBoard={renderBoard} minPanelHeight={MIN_PANEL_HEIGHT}>
      <ScrollView>
        {move ? (
          <Feedback step={step} move={move} after={result?.after} variant={game.variant} />
        ) : (
          <Prompt exercise={exercise} />
        )}
      </ScrollView>
      <View style={styles.actions}>
        {isFinished ? (
          <Button
            label={t('retry.next')}
            onPress={() => onFinish(!hasFailed && !isRevealed)}
            style={styles.button}
          />
        ) : (
          <Button
            variant="outline"
            label={t('retry.showSolution')}
            onPress={revealSolution}
            style={styles.button}
          />
        )}
        {result && !isFinished && (
          <Button label={t('retry.tryAgain')} onPress={clearAttempt} style={styles.button} />
        )}
      </View>
    </BoardLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.gap, padding: SPACING.gutter },
  button: { flex: 1 },
});
