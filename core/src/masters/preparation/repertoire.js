// The user's repertoire for one colour: every move in their files, by position.
import { getTurn, toFenKey } from '../../chess/fen.js';
import { getMainLine, getNode, listNodes } from '../../chess/game.js';
import { NULL_MOVE_UCI } from '../../chess/moveText.js';

// ? and ??. The user's own moves with these are warnings, not recommendations.
const MISTAKE_NAGS = [2, 4];

/** Returns `{ color, movesByPosition: Map(fenKey → [{ san, uci }]) }`, main lines first. */
export function buildRepertoire(games, color) {
  const movesByPosition = new Map();
  for (const game of games.filter(({ variant }) => variant === 'standard')) {
    for (const { parentId, san, uci, nags } of listNodes(game).slice(1)) {
      const { fen } = getNode(game, parentId);
      const isOwnMistake = getTurn(fen) === color && nags.some((nag) => MISTAKE_NAGS.includes(nag));
      if (isOwnMistake || uci === NULL_MOVE_UCI) continue;
      const fenKey = toFenKey(fen);
      const moves = movesByPosition.get(fenKey) ?? [];
      if (!moves.some((move) => move.uci === uci)) {
        movesByPosition.set(fenKey, [...moves, { san, uci }]);
      }
    }
  }
  return { color, movesByPosition };
}

export const listRepertoireMoves = (repertoire, fen) =>
  repertoire.movesByPosition.get(toFenKey(fen)) ?? [];

/**
 * Returns the main-line move with which `game` left the repertoire for good, as
 * `{ color, nodeId, ply, isOwnMove, expectedMoves }`, or null if it never entered or never left it.
 */
export function findRepertoireExit(game, repertoire) {
  const mainLine = getMainLine(game);
  let exit = null;
  let isInRepertoire = false;
  for (const { id, parentId, ply, uci } of mainLine) {
    const { fen } = getNode(game, parentId);
    const expectedMoves = listRepertoireMoves(repertoire, fen);
    const isExpected = expectedMoves.some((move) => move.uci === uci);
    const isOwnMove = getTurn(fen) === repertoire.color;
    if (isExpected) exit = null;
    else if (isInRepertoire || expectedMoves.length > 0) {
      exit = { color: repertoire.color, nodeId: id, ply, isOwnMove, expectedMoves };
    }
    isInRepertoire = isExpected;
  }
  return exit;
}
