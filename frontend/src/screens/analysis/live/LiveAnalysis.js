import { findLiveLine } from '@rookscout/core/broadcasts/liveGame.js';
import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { createGame, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { toScore } from '../../../components/broadcasts/boardState.js';
import Chip from '../../../components/Chip.js';
import ScoreBadge from '../../../components/engine/ScoreBadge.js';
import Notice from '../../../components/Notice.js';
import { mergeBroadcastGame } from '../../../store/mergeBroadcastGame.js';
import AnalysisPlaceholder from '../AnalysisPlaceholder.js';
import AnalysisView from '../AnalysisView.js';
import { useAnalysisControls } from '../useAnalysisControls.js';
import { useLoadedAnalysis } from '../useLoadedAnalysis.js';
import { useWorkspace } from '../useWorkspace.js';
import LivePlayerRow from './LivePlayerRow.js';

/** Merges after the user's edits too, since an undo or a deletion can remove broadcast moves. */
function useMergedAnalysis(analysisId, { broadcastGame, result, orientation }) {
  const dispatch = useDispatch();
  const loaded = useLoadedAnalysis(analysisId, { game: createGame(broadcastGame), orientation });
  const game = loaded.analysis?.game;
  const { moves } = broadcastGame;
  useLayoutEffect(() => {
    if (game) dispatch(mergeBroadcastGame(analysisId, { moves, result }));
  }, [dispatch, analysisId, game, moves, result]);
  return loaded;
}

export default function LiveAnalysis({
  analysisId,
  broadcastGame,
  board,
  initialOrientation,
  isLive,
  timing,
  banner,
  onOpenPlayer,
}) {
  const { t } = useTranslation();
  const workspace = useWorkspace({});
  const controls = useAnalysisControls(analysisId);
  const { analysis, error, retry } = useMergedAnalysis(analysisId, {
    broadcastGame,
    result: board.result,
    orientation: initialOrientation,
  });
  if (!analysis?.liveMoves) return <AnalysisPlaceholder error={error} onRetry={retry} />;

  const { game, nodeId, liveMoves, orientation } = analysis;
  const liveNodeIds = findLiveLine(game, liveMoves).map((node) => node.id);
  const liveNodeId = liveNodeIds.at(-1) ?? ROOT_NODE_ID;
  const shownMove = nodeId === liveNodeId ? board : liveMoves[liveNodeIds.indexOf(nodeId)];
  const score = shownMove ? toScore(shownMove) : null;
  const rowProps = { board, timing, onOpenPlayer };

  return (
    <AnalysisView
      analysis={analysis}
      workspace={workspace}
      knownScore={score}
      aboveBoard={
        <LivePlayerRow color={getOppositeColor(orientation)} {...rowProps}>
          {score && <ScoreBadge score={score} />}
        </LivePlayerRow>
      }
      belowBoard={
        <LivePlayerRow color={orientation} {...rowProps}>
          {isLive && nodeId !== liveNodeId && (
            <Chip
              icon="access-point"
              label={t('broadcasts.backToLive')}
              role="button"
              aria-checked={undefined}
              isSelected
              onPress={() => controls.goToNode(liveNodeId)}
            />
          )}
        </LivePlayerRow>
      }
    >
      {banner}
      {board.hasIllegalMove && (
        <Notice tone="warning" message={t('broadcasts.illegalMove')} style={styles.strip} />
      )}
    </AnalysisView>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: 0 },
});
