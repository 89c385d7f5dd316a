import { getOppositeColor } from '@rookscout/core/chess/fen.js';
import { getMainLine, getNode, hasNode, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { MAX_REVIEW_PLY_COUNT } from '@rookscout/core/engine/review/reviewRecord.js';
import { listMistakes } from '@rookscout/core/engine/review/reviewSummary.js';
import { formatScore } from '@rookscout/core/engine/score.js';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import BoardLayout from '../../components/board/BoardLayout.js';
import StepToolbar from '../../components/board/StepToolbar.js';
import ToolbarButton from '../../components/board/ToolbarButton.js';
import { useNotationFormatter } from '../../components/board/useNotationFormatter.js';
import DeferredUpdate from '../../components/DeferredUpdate.js';
import TopBar from '../../components/TopBar.js';
import ConnectedBoard from '../../containers/board/ConnectedBoard.js';
import EngineSourceChip from '../../containers/engine/EngineSourceChip.js';
import { useRepertoireExits } from '../../hooks/useRepertoires.js';
import { useRequiredAnalysis } from '../../hooks/useRequiredAnalysis.js';
import { analysisActions } from '../../store/analysisSlice.js';
import { useAppearance } from '../../theme/AppearanceContext.js';
import { useWindowLayout } from '../../theme/layout.js';
import { SPACING } from '../../theme/metrics.js';
import { formatGameTitle } from '../../utils/formatGameTitle.js';
import { formatMoves } from '../../utils/formatMoves.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { toArrow } from '../../utils/toArrow.js';
import ReviewGraph from './ReviewGraph.js';
import ReviewPanel from './ReviewPanel.js';
import { getSeveritySymbol, SEVERITY_COLORS } from './severityStyles.js';
import { useGameReview } from './useGameReview.js';

const GRAPH_HEIGHTS = { short: 56, phone: 96, tablet: 140 };
const MIN_TALL_WINDOW_HEIGHT = 700;

function useGraphHeight() {
  const { height, isTablet } = useWindowLayout();
  if (isTablet) return GRAPH_HEIGHTS.tablet;
  return height < MIN_TALL_WINDOW_HEIGHT ? GRAPH_HEIGHTS.short : GRAPH_HEIGHTS.phone;
}

/** The main line and the ply on the board. The analysis board takes over a ply that was chosen. */
function useReviewedLine(analysis, navigation) {
  const dispatch = useDispatch();
  // Writing the review into the game changes the game, but not the main line under review.
  const [game] = useState(analysis.game);
  const nodes = useMemo(
    () => [getNode(game, ROOT_NODE_ID), ...getMainLine(game).slice(0, MAX_REVIEW_PLY_COUNT)],
    [game],
  );
  const analysisPly = nodes.findIndex(({ id }) => id === analysis.nodeId);
  const [chosenPly, setPly] = useState(null);
  const ply = chosenPly ?? Math.max(analysisPly, 0);
  const node = nodes[ply];

  const handleLeave = useLatestCallback(() => {
    if (chosenPly === null || !hasNode(analysis.game, node.id)) return;
    dispatch(analysisActions.goToNode({ analysisId: analysis.id, nodeId: node.id }));
  });
  useEffect(() => navigation.addListener('beforeRemove', handleLeave), [navigation, handleLeave]);

  return { game, node, ply, lastPly: nodes.length - 1, setPly };
}

function useExitRows(game) {
  const exits = useRepertoireExits(game);
  return useMemo(
    () => exits.map((exit) => ({ ...exit, node: getNode(game, exit.nodeId) })),
    [game, exits],
  );
}

function ReviewBoard({ node, mistake, ...boardProps }) {
  const { colors } = useAppearance();
  const playedArrow = mistake && toArrow(mistake.uci, 'threat');
  const markProps = mistake && {
    arrows: [playedArrow, ...mistake.before.pv.slice(0, 1).map((uci) => toArrow(uci, 'best'))],
    badge: {
      square: playedArrow.to,
      symbol: getSeveritySymbol(mistake.severity),
      color: colors[SEVERITY_COLORS[mistake.severity]],
    },
  };
  return <ConnectedBoard {...boardProps} {...markProps} fen={node.fen} lastMove={node} />;
}

function ReviewToolbar({ ply, lastPly, mistakes, onSelectPly, onFlip }) {
  const { t } = useTranslation();
  const nextMistake = mistakes.find((mistake) => mistake.ply > ply) ?? mistakes[0];
  return (
    <StepToolbar
      hasPrevious={ply > 0}
      hasNext={ply < lastPly}
      onPrevious={() => onSelectPly(Math.max(ply - 1, 0))}
      onNext={() => onSelectPly(Math.min(ply + 1, lastPly))}
    >
      <ToolbarButton icon="swap-vertical" label={t('board.flip')} onPress={onFlip} />
      <ToolbarButton
        icon="skip-next-circle-outline"
        label={t('review.nextMistake')}
        disabled={!nextMistake}
        onPress={() => onSelectPly(nextMistake.ply)}
      />
    </StepToolbar>
  );
}

function Review({ analysis, navigation }) {
  const { t } = useTranslation();
  const formatNotation = useNotationFormatter();
  const { isTablet } = useWindowLayout();
  const graphHeight = useGraphHeight();
  const { game, node, ply, lastPly, setPly } = useReviewedLine(analysis, navigation);
  const [orientation, setOrientation] = useState(analysis.orientation);
  const gameReview = useGameReview({ game, libraryGameId: analysis.libraryGame?.id });
  const { evaluations } = gameReview.review;
  const mistakes = useMemo(() => listMistakes(game, gameReview.review), [game, gameReview.review]);
  const repertoireExits = useExitRows(game);

  const scoreText = evaluations[ply] && formatScore(evaluations[ply]);
  const positionText = formatNotation(joinDetails(ply > 0 && formatMoves([node]), scoreText));
  const selectionProps = { ply, mistakes, onSelectPly: setPly };
  return (
    <BoardLayout
      maxBoardHeightRatio={0.4}
      header={
        <TopBar
          title={t('review.title')}
          subtitle={(ply === 0 && formatGameTitle(game.headers)) || positionText}
          onBack={navigation.goBack}
        >
          <EngineSourceChip />
        </TopBar>
      }
      renderBoard={(size) => (
        <ReviewBoard
          size={size}
          variant={game.variant}
          orientation={orientation}
          node={node}
          mistake={mistakes.find((mistake) => mistake.ply === ply)}
        />
      )}
      boardFooterHeight={graphHeight + SPACING.gap}
      boardFooter={
        <View style={[styles.graph, !isTablet && styles.inset]}>
          <ReviewGraph
            {...selectionProps}
            evaluations={evaluations}
            repertoireExits={repertoireExits}
            valueText={positionText}
            height={graphHeight}
          />
        </View>
      }
      toolbar={
        <ReviewToolbar
          {...selectionProps}
          lastPly={lastPly}
          onFlip={() => setOrientation(getOppositeColor)}
        />
      }
    >
      <DeferredUpdate>
        <ReviewPanel
          {...selectionProps}
          analysisId={analysis.id}
          game={analysis.game}
          gameReview={gameReview}
          repertoireExits={repertoireExits}
        />
      </DeferredUpdate>
    </BoardLayout>
  );
}

/** Reviews the main line of the open analysis `params.analysisId`. */
export default function ReviewScreen({ navigation, route }) {
  const analysis = useRequiredAnalysis(route.params.analysisId);
  // The key remounts the review when sync replaces the game.
  return (
    analysis && <Review key={analysis.reloadCount} analysis={analysis} navigation={navigation} />
  );
}

const styles = StyleSheet.create({
  graph: { paddingTop: SPACING.small, paddingBottom: SPACING.tight },
  inset: { paddingHorizontal: SPACING.gutter },
});
