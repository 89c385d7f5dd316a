// The player's main lines: each likely first move of theirs, continued by the most played moves.
import { formatUci } from '../../board/moves.js';
import { listMovesTo } from './openingTree.js';
import { summarizeResults } from './playerGames.js';
import { getColorAtPly } from './positions.js';
import { predictMoves, sumRecencyWeights } from './prediction.js';

const MAX_LINES = 6;
const MIN_ALTERNATIVE_PROBABILITY = 0.15;
const MIN_LINE_PLY = 6;
const MAX_LINE_PLY = 12;
/** Past MIN_LINE_PLY, a line continues while it keeps this share of its first games. */
const MIN_GAME_SHARE = 0.1;

function extendLine(startNode, { move, probability, games }, sortEdges) {
  const moves = [...listMovesTo(startNode), move];
  let node = startNode.edges.find((edge) => edge.move === move).child;
  const minGameCount = Math.max(2, MIN_GAME_SHARE * node.games.length);
  while (moves.length < MAX_LINE_PLY) {
    const [edge] = sortEdges(node);
    if (!edge || (moves.length >= MIN_LINE_PLY && edge.games.length < minGameCount)) break;
    moves.push(edge.move);
    node = edge.child;
  }
  return {
    ucis: moves.map((lineMove) => formatUci(lineMove)),
    firstMoveProbability: probability,
    results: summarizeResults(games),
    lineGameCount: node.games.length,
  };
}

/**
 * Returns `[{ ucis, firstMoveProbability, results, lineGameCount }]`, where `results` are those of
 * their first move. On the user's side, moves for which `isUserChoice(positionId)` holds come first.
 */
export function listLikelyLines(opponent, isUserChoice = () => false) {
  const { tree } = opponent;
  const getWeight = (edge) => sumRecencyWeights(edge.games, tree.newestDay);

  function sortEdges({ edges, ply }) {
    const isPreferred = (edge) => getColorAtPly(ply) !== tree.color && isUserChoice(edge.child.id);
    return [...edges].sort(
      (left, right) => isPreferred(right) - isPreferred(left) || getWeight(right) - getWeight(left),
    );
  }

  const startNodes =
    tree.color === 'white' ? [tree.root] : sortEdges(tree.root).map(({ child }) => child);
  return startNodes
    .flatMap((node) =>
      predictMoves(opponent, node.id)
        .filter(
          ({ probability }, index) => index === 0 || probability >= MIN_ALTERNATIVE_PROBABILITY,
        )
        .map((prediction) => extendLine(node, prediction, sortEdges)),
    )
    .slice(0, MAX_LINES);
}
