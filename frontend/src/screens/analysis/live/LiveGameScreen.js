import { createGame, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import { useSelector } from 'react-redux';
import FeedBanner from '../../../containers/broadcasts/FeedBanner.js';
import { useKeepAwake } from '../../../hooks/useKeepAwake.js';
import {
  useClockTiming,
  useLiveBoards,
  useLiveBroadcast,
  useLiveGame,
} from '../../../hooks/useLiveBroadcast.js';
import { selectUserId } from '../../../store/sessionSlice.js';
import AnalysisPlaceholder from '../AnalysisPlaceholder.js';
import LiveAnalysis from './LiveAnalysis.js';

/** The grid's position, shown until the game's moves arrive. */
function createPreview({ fen, white, black }, orientation) {
  const game = createGame({ startFen: fen, headers: { White: white.name, Black: black.name } });
  return { game, nodeId: ROOT_NODE_ID, orientation };
}

/** A broadcast game on the analysis board. */
export default function LiveGameScreen({ navigation, route }) {
  const { broadcastId, roundId, gameId, orientation } = route.params;
  const userId = useSelector(selectUserId);
  const { broadcast, connection } = useLiveBroadcast(broadcastId);
  const round = broadcast?.rounds.find(({ id }) => id === roundId);
  const boardsQuery = useLiveBoards(broadcastId, roundId, {
    // A move on another board does not render this screen.
    selectFromResult: ({ currentData, error }) => ({
      board: currentData?.boards.find((candidate) => candidate.gameId === gameId),
      error,
    }),
  });
  const { board } = boardsQuery;
  const gameQuery = useLiveGame(gameId, board);
  const { game, cachedAt } = gameQuery.currentData ?? {};
  const timing = useClockTiming(round, connection);
  const isLive = round?.status !== 'finished' && board?.result === '*';
  useKeepAwake(isLive);

  if (!game || !board) {
    const retry = () => [gameQuery, boardsQuery].forEach((query) => query.refetch());
    return (
      <AnalysisPlaceholder
        analysis={board && createPreview(board, orientation)}
        error={gameQuery.error ?? boardsQuery.error}
        onRetry={retry}
      />
    );
  }

  // Stable, so that the user's lines are restored, and distinct from another account's analysis.
  const analysisId = `broadcast:${userId}:${gameId}:${game.variant}:${game.startFen}`;
  return (
    <LiveAnalysis
      key={analysisId}
      analysisId={analysisId}
      broadcastGame={game}
      board={board}
      isLive={isLive}
      timing={timing}
      initialOrientation={orientation}
      banner={<FeedBanner round={round} connection={connection} cachedAt={cachedAt} />}
      onOpenPlayer={({ id }) =>
        navigation.navigate('BroadcastPlayer', { broadcastId, playerId: id })
      }
    />
  );
}
