// The user's repertoire for one colour: every move in their files, by position.
import { getTurn, toFenKey } from '../../chess/fen.js';
import { getMainLine, getNode, listNodes } from '../../chess/game.js';
import { NULL_MOVE_UCI } from '../../chess/moveText.js';

// ? and ??. The user's own moves with these are warnings, not recommendations.
const MISTAKE_NAGS = [2, 4];

/** Returns a Map from the id of each of `nodes`, parents first, to the number of lines through it. */
function countLines(nodes) {
  const lineCounts = new Map();
  for (const { id, children } of [...nodes].reverse()) {
    lineCounts.set(id, children.reduce((sum, childId) => sum + lineCounts.get(childId), 0) || 1);
  }
  return lineCounts;
}

/** Returns `{ color, movesByPosition: Map(fenKey → [{ san, uci, lineCount }]) }`, in file order. */
export function buildRepertoire(games, color) {
  const movesByPosition = new Map();

  function addMove(fenKey, { san, uci }, lineCount) {
    const moves = movesByPosition.get(fenKey) ?? [];
    const knownMove = moves.find((move) => move.uci === uci);
    if (knownMove) knownMove.lineCount += lineCount;
    else movesByPosition.set(fenKey, [...moves, { san, uci, lineCount }]);
  }

  for (const game of games.filter(({ variant }) => variant === 'standard')) {
    const nodes = listNodes(game).slice(1);
    const lineCounts = countLines(nodes);
    for (const node of nodes) {
      const { fen } = getNode(game, node.parentId);
      const isOwnMistake =
        getTurn(fen) === color && node.nags.some((nag) => MISTAKE_NAGS.includes(nag));
      if (isOwnMistake || node.uci === NULL_MOVE_UCI) continue;
      addMove(toFenKey(fen), node, lineCounts.get(node.id));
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
