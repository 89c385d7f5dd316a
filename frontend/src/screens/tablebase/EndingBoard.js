import { createGame, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { addLine } from '@rookscout/core/chess/gameEdits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import BoardLayout from '../../components/board/BoardLayout.js';
import Notation from '../../components/board/Notation.js';
import Toolbar from '../../components/board/Toolbar.js';
import ToolbarButton from '../../components/board/ToolbarButton.js';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';
import Notice from '../../components/Notice.js';
import ConnectedBoard from '../../containers/board/ConnectedBoard.js';
import OfflineBanner from '../../containers/OfflineBanner.js';
import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { SPACING } from '../../theme/metrics.js';
import { formatMoves } from '../../utils/formatMoves.js';
import { toArrow } from '../../utils/toArrow.js';
import EndingFeedback from './EndingFeedback.js';
import { useEndingPlay } from './useEndingPlay.js';

const MIN_PANEL_HEIGHT = 140;

/** One attempt at an ending. Key it by `userColor`. */
export default function EndingBoard({ header, startFen, userColor, goal }) {
  const { t } = useTranslation();
  const openAnalysis = useOpenAnalysis();
  const formatNotation = useNotationFormatter();
  const play = useEndingPlay(startFen, userColor);
  const [hintedFen, setHintedFen] = useState(null);
  const showsHint = play.hintMove !== null && hintedFen === play.fen;

  function analyseGame() {
    const { game, nodeId } = addLine(createGame({ startFen }), ROOT_NODE_ID, play.moves);
    openAnalysis({ game, nodeId, orientation: userColor, panel: 'explorer' });
  }

  const toolbar = (
    <Toolbar>
      <ToolbarButton
        icon="restart"
        label={t('tablebase.restart')}
        disabled={!play.canTakeBack}
        onPress={play.restartGame}
      />
      <ToolbarButton
        icon="undo"
        label={t('tablebase.takeBack')}
        disabled={!play.canTakeBack}
        onPress={play.takeBackMove}
      />
      <ToolbarButton
        icon="lightbulb-on-outline"
        label={t('tablebase.showBestMove')}
        disabled={play.hintMove === null}
        onPress={() => setHintedFen(showsHint ? null : play.fen)}
      />
      <ToolbarButton icon="magnify" label={t('database.analysePosition')} onPress={analyseGame} />
    </Toolbar>
  );

  return (
    <BoardLayout
      header={header}
      minPanelHeight={MIN_PANEL_HEIGHT}
      renderBoard={(size) => (
        <ConnectedBoard
          size={size}
          fen={play.fen}
          lastMove={play.moves.at(-1)}
          orientation={userColor}
          arrows={showsHint ? [toArrow(play.hintMove.uci, 'best')] : undefined}
          isLocked={!play.canMove}
          onMove={play.playMove}
        />
      )}
      toolbar={toolbar}
    >
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.panel}>
        <EndingFeedback play={play} goal={goal} />
        {showsHint && (
          <Notice
            icon="lightbulb-on-outline"
            message={t('tablebase.bestMove', { move: formatNotation(play.hintMove.san) })}
          />
        )}
        <Notation testID="ending-moves" color="secondary" text={formatMoves(play.moves)} />
      </ScrollView>
    </BoardLayout>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.gap, padding: SPACING.gutter },
});
