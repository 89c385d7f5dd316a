import { useOpenAnalysis } from '../../hooks/useOpenAnalysis.js';
import { toOpponentGameId } from '../../services/preparation/opponents.js';

/** Returns `openGame(games, game, options)`, after which the user swipes through `games`. */
export function useGameOpener(playerId) {
  const openAnalysis = useOpenAnalysis();
  return function openGame(games, game, options) {
    const ids = games.map((listedGame) => toOpponentGameId(playerId, listedGame));
    const sequence = { source: 'opponent', ids, index: games.indexOf(game) };
    openAnalysis({ sequence, orientation: game.color, ...options });
  };
}
