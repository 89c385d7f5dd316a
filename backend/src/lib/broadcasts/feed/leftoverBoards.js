// Finds the boards that a push leaves behind although it may replace them. They are kept, since
// they may be earlier games of a match, and the organiser decides.
import {
  countCommonPlayers,
  hasRealPlay,
  hasSameLabel,
  hasSamePlayers,
  isFinished,
  isSameBoard,
  isSameLine,
  isShortDraw,
  keepsMostMoves,
} from './compareGames.js';
import { listChangedGames, readMovesById, readPlayers } from './feedRows.js';
import { reconcileRound } from './reconcileRound.js';

/** In a match with a file for each game, the same two players have finished another game. */
function isEarlierMatchGame(missingGame, pushedGame) {
  if (countCommonPlayers(missingGame, pushedGame) < 2) return false;
  if (!isFinished(missingGame) || hasSameLabel(missingGame, pushedGame)) return false;
  if (!isFinished(pushedGame)) return true;
  const isAlike = isSameLine(missingGame, pushedGame) || keepsMostMoves(missingGame, pushedGame);
  const canRecur = !hasRealPlay(missingGame) || isShortDraw(missingGame);
  return !isAlike || (canRecur && !hasSamePlayers(missingGame, pushedGame));
}

function listLeftovers(missingGames, pushedGames) {
  const isSameFile = pushedGames.length > missingGames.length;
  const isConflict = (missingGame, pushedGame) =>
    countCommonPlayers(missingGame, pushedGame) > 0
      ? isSameFile || !isEarlierMatchGame(missingGame, pushedGame)
      : isSameFile && isSameBoard(missingGame, pushedGame);
  return missingGames.flatMap((missingGame) => {
    const pushedGame = pushedGames.find((game) => isConflict(missingGame, game));
    return pushedGame ? { missingGame, pushedGame } : [];
  });
}

/** Unchanged games are read without `moves`, which isEarlierMatchGame compares. */
async function addRematchMoves(transaction, pushedGames, missingGames) {
  const isRematch = (game) => missingGames.some((other) => countCommonPlayers(other, game) === 2);
  const gameIds = pushedGames.filter((game) => !game.moves && isRematch(game)).map(({ id }) => id);
  const movesById = await readMovesById(transaction, gameIds);
  return pushedGames.map((game) => ({ ...game, moves: game.moves ?? movesById.get(game.id) }));
}

function describeBoard({ whiteId, blackId, result }, players) {
  const findName = (playerId) => players.find(({ id }) => id === playerId).name;
  return `${findName(whiteId)} - ${findName(blackId)} ${result}`;
}

/** Resolves to a `{ digest, reason, text }` for each such board. Writes nothing. */
export async function findLeftoverBoards(transaction, { round, entries, storedGames, now }) {
  const digests = new Set(entries.map((entry) => entry.digest));
  const unchangedGames = storedGames.filter((game) => digests.has(game.digest));
  if (unchangedGames.length === storedGames.length) return [];

  const players = await readPlayers(transaction, round.broadcastId);
  const feedGames = listChangedGames(entries, storedGames);
  const { changes } = reconcileRound({ round, players, storedGames, feedGames, now });
  const heldGames = [...unchangedGames, ...changes.map((change) => change.game)];
  const heldIds = new Set(heldGames.map((game) => game.id));
  // A game without `moves` is in the file, although its entry was left out.
  const missingGames = storedGames.filter((game) => game.moves && !heldIds.has(game.id));
  const pushedGames = await addRematchMoves(transaction, heldGames, missingGames);
  return listLeftovers(missingGames, pushedGames).map(({ missingGame, pushedGame }) => {
    const text = `${describeBoard(pushedGame, players)} stands beside ${describeBoard(missingGame, players)}, which the file no longer has. If that one is wrong, delete game ${missingGame.id}`;
    return { digest: pushedGame.digest, reason: 'leftover_board', text };
  });
}
