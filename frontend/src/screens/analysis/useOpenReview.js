import { useNavigation } from '@react-navigation/native';
import { getNode, ROOT_NODE_ID } from '@rookscout/core/chess/game.js';
import useLatestCallback from 'use-latest-callback';

/** Returns a function that opens the analysis's game review, or null if the game has no moves. */
export function useOpenReview({ id: analysisId, game }) {
  const navigation = useNavigation();
  const hasMoves = getNode(game, ROOT_NODE_ID).children.length > 0;
  const openReview = useLatestCallback(() => navigation.push('Review', { analysisId }));
  return hasMoves ? openReview : null;
}
