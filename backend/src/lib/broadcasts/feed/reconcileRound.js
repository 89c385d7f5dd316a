// Works out what a push changes in a round. Pure: applyPush.js reads and writes the rows.
// A game that is missing from a push is left as it is, since the file may be half written.
import { randomUUID } from 'node:crypto';
import {
  countCommonMoves,
  isFinished,
  isGlitch,
  isResultSignalWithdrawn,
  readBoardNumber,
} from './compareGames.js';
import { matchGames } from './matchGames.js';
import { createPlayerRoster } from './playerRoster.js';

function describeNewGame(feedGame, now) {
  const ply = feedGame.moves.length;
  return {
    game: { ...feedGame, id: randomUUID(), ply, revision: 0, movedAt: ply > 0 ? now : null },
    keptPlyCount: 0,
    isPairingChanged: true,
    isOutcomeChanged: isFinished(feedGame),
  };
}

function describeUpdate(storedGame, feedGame, now) {
  const keepsMoves = isGlitch(storedGame, feedGame);
  const { moves, fen, variant } = keepsMoves ? storedGame : feedGame;
  const keptPlyCount = keepsMoves ? moves.length : countCommonMoves(storedGame, feedGame);
  const isCorrected =
    feedGame.startFen !== storedGame.startFen ||
    keptPlyCount < storedGame.ply ||
    storedGame.moves.some((move, index) => move.clockSeconds !== moves[index].clockSeconds);
  const keepsResult = !isFinished(feedGame) && isResultSignalWithdrawn(storedGame, feedGame);
  const isPairingChanged = ['whiteId', 'blackId', 'boardNumber'].some(
    (field) => feedGame[field] !== storedGame[field],
  );
  return {
    game: {
      ...feedGame,
      id: storedGame.id,
      moves,
      fen,
      variant,
      ply: moves.length,
      result: keepsResult ? storedGame.result : feedGame.result,
      revision: storedGame.revision + (isCorrected ? 1 : 0),
      movedAt: moves.length === storedGame.ply ? storedGame.movedAt : now,
    },
    keptPlyCount,
    hasWithdrawnMoves: keptPlyCount < storedGame.ply,
    isPairingChanged,
    isOutcomeChanged: isFinished(storedGame) || isFinished(feedGame),
  };
}

function getRoundStatus(games) {
  if (games.length > 0 && games.every(isFinished)) return 'finished';
  return games.some((game) => game.ply > 0) ? 'live' : 'upcoming';
}

/** Returns the round's status and game count once `changedGames` have replaced their rows. */
export function summarizeRound(storedGames, changedGames = []) {
  const gamesById = new Map([...storedGames, ...changedGames].map((game) => [game.id, game]));
  return { status: getRoundStatus([...gamesById.values()]), gameCount: gamesById.size };
}

/**
 * `feedGames` are the games of the push whose digests no stored game has. Of `storedGames`, only
 * those with `moves` can be replaced: the others are in the push unchanged.
 */
export function reconcileRound({ round, players, storedGames, feedGames, now }) {
  const roster = createPlayerRoster({ round, players, storedGames });
  const pairedGames = feedGames.map(({ white, black, ...game }) => ({
    ...game,
    ...roster.resolvePairing({ white, black }),
    roundId: round.id,
    boardNumber: readBoardNumber(game.headers),
  }));
  const matches = matchGames(pairedGames, storedGames);
  const changes = pairedGames.map((game) =>
    matches.has(game) ? describeUpdate(matches.get(game), game, now) : describeNewGame(game, now),
  );
  return { changes, changedPlayers: roster.listChangedPlayers() };
}
