import { getTurn } from '@rookscout/core/chess/fen.js';
import { createGame, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { addLine } from '@rookscout/core/chess/gameEdits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import BoardLayout from '../../components/board/BoardLayout.js';
import Toolbar from '../../components/board/Toolbar.js';
import ToolbarButton from '../../components/board/ToolbarButton.js';
import Button from '../../components/Button.js';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import ConnectedBoard from '../../containers/board/ConnectedBoard.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import { useShowError } from '../../hooks/useErrorMessage.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/metrics.js';
import PuzzleFeedback from './PuzzleFeedback.js';
import PuzzleStatistics from './PuzzleStatistics.js';
import { usePuzzlePlay } from './usePuzzlePlay.js';

const MIN_PANEL_HEIGHT = 168;

function PuzzleToolbar({ play, onAnalyse, onNext }) {
  const { t } = useTranslation();
  const revealProps = {
    icon: 'lightbulb-on-outline',
    label: t('puzzles.showSolution'),
    onPress: play.revealSolution,
  };
  if (play.outcome === null) {
    return (
      <Toolbar>
        <Button variant="text" style={styles.wideButton} {...revealProps} />
      </Toolbar>
    );
  }
  return (
    <Toolbar>
      <ToolbarButton
        icon="undo"
        label={t('common.retry')}
        disabled={play.phase === 'solving'}
        onPress={play.retryPuzzle}
      />
      <ToolbarButton disabled={['solved', 'revealed'].includes(play.phase)} {...revealProps} />
      <ToolbarButton icon="magnify" label={t('puzzles.analyse')} onPress={onAnalyse} />
      <Button isCompact label={t('puzzles.next')} style={styles.wideButton} onPress={onNext} />
    </Toolbar>
  );
}

/** One puzzle from its first move to its result. Key it by the puzzle's id. */
export default function PuzzleBoard({ header, puzzle, initialProgress, onNext }) {
  const { puzzleTrainer } = useServices();
  const showError = useShowError();
  const openAnalysis = useOpenAnalysis();
  const [progress, setProgress] = useState(initialProgress);
  const play = usePuzzlePlay(puzzle, (isSolved) =>
    puzzleTrainer.recordAttempt(puzzle, isSolved).then(setProgress, showError),
  );
  const solverColor = getTurn(puzzle.fen);
  const lastMove = play.playedMoves.at(-1);

  function analysePuzzle() {
    const solution = addLine(
      createGame({ startFen: puzzle.previousFen }),
      ROOT_NODE_ID,
      play.fullLine,
    );
    const { game, nodeId } = addLine(solution.game, ROOT_NODE_ID, play.playedMoves);
    openAnalysis({ game, nodeId, orientation: solverColor, startsEngine: true });
  }

  return (
    <BoardLayout
      header={header}
      minPanelHeight={MIN_PANEL_HEIGHT}
      renderBoard={(size) => (
        <ConnectedBoard
          size={size}
          fen={lastMove?.fen ?? puzzle.previousFen}
          lastMove={lastMove}
          orientation={solverColor}
          isLocked={!play.canMove}
          onMove={play.playMove}
        />
      )}
      toolbar={<PuzzleToolbar play={play} onAnalyse={analysePuzzle} onNext={onNext} />}
    >
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.panel}>
        <PuzzleFeedback play={play} solverColor={solverColor} />
        <DeferredUpdate>
          <PuzzleStatistics
            puzzle={puzzle}
            progress={progress}
            initialRating={initialProgress.rating}
            isFinished={play.outcome !== null}
          />
        </DeferredUpdate>
      </ScrollView>
    </BoardLayout>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.gap, padding: SPACING.gutter },
  wideButton: { flex: 3 },
});
