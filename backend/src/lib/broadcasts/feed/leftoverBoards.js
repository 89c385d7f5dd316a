// Finds the boards that a push leaves behind although it seems to replace them. They are kept,
// since they may be earlier games of a match, and the organiser decides.
import { countCommonPlayers, hasSameLabel } from './compareGames.js';
import { listChangedGames, readPlayers } from './feedRows.js';
import { reconcileRound } from './reconcileRound.js';

/** The games of a match have the same two players, under different labels. */
function isConflict(missingGame, pushedGame) {
  const playerCount = countCommonPlayers(missingGame, pushedGame);
  return playerCount === 1 || (playerCount === 2 && hasSameLabel(missingGame, pushedGame));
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
  const pushedGames = [...unchangedGames, ...changes.map((change) => change.game)];
  const pushedIds = new Set(pushedGames.map((game) => game.id));
  return storedGames
    .filter((game) => !pushedIds.has(game.id))
    .flatMap((missingGame) => {
      const pushedGame = pushedGames.find((game) => isConflict(missingGame, game));
      if (!pushedGame) return [];
      const text = `${describeBoard(pushedGame, players)} stands beside ${describeBoard(missingGame, players)}, which the file no longer has. If that one is wrong, delete game ${missingGame.id}`;
      return { digest: pushedGame.digest, reason: 'leftover_board', text };
    });
}
