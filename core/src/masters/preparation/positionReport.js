// One position of an opponent's tree, as a table of their moves beside the masters'.
import { formatFenKey } from '../../board/boardFen.js';
import { formatUci } from '../../board/moves.js';
import { formatStoredMove } from '../moveCodec.js';
import { summarizeResults } from './playerGames.js';
import { getColorAtPly, parsePosition, playMove } from './positions.js';
import { listRepertoireMoves } from './repertoire.js';

/** For the opponent's move: the user has an answer. For the user's side: it is a repertoire move. */
function isInRepertoire(repertoire, position, move) {
  const listMoves = ({ board }) => listRepertoireMoves(repertoire, formatFenKey(board));
  if (getColorAtPly(position.board.turn) !== repertoire.color) {
    return listMoves(playMove(position, move)).length > 0;
  }
  return listMoves(position).some(({ uci }) => uci === formatUci(move));
}

/**
 * Returns `{ games, moves, masters }`. `masters` is `{ games, moves }` in the explorer's terms, or
 * null if the dossier does not hold the position; each move's `masterShare` is then null too.
 */
export function describePosition({ tree, masterBook }, fen, repertoire) {
  const position = parsePosition(fen);
  const node = tree.nodes.get(position.id);
  const masters = masterBook.getStatistics(position.id);
  const describeMove = (move) => ({
    san: formatStoredMove(position.board, move),
    uci: formatUci(move),
  });
  const getMasterShare = (move) =>
    masters && (masters.moves.find((entry) => entry.move === move)?.games ?? 0) / masters.games;

  const moves = (node?.edges ?? []).map(({ move, games }) => ({
    ...describeMove(move),
    results: summarizeResults(games),
    lastYear: games[0].year,
    masterShare: getMasterShare(move),
    isInRepertoire: repertoire ? isInRepertoire(repertoire, position, move) : null,
  }));
  return {
    games: node?.games ?? [],
    moves: moves.sort((left, right) => right.results.gameCount - left.results.gameCount),
    masters: masters && {
      ...masters,
      moves: masters.moves.map(({ move, ...counts }) => ({ ...describeMove(move), ...counts })),
    },
  };
}
