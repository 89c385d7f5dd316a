// The player's main lines: each common start, continued by their likeliest moves.
import { formatUci } from '../../board/moves.js';
import { summarizeResults } from './playerGames.js';
import { getColorAtPly } from './positions.js';
import { predictMoves, sumRecencyWeights } from './prediction.js';

const MAX_LINES = 4;
const MIN_LINE_PLY = 6;
const MAX_LINE_PLY = 12;
/** Past MIN_LINE_PLY, a line continues while it keeps this share of its first games. */
const MIN_GAME_SHARE = 0.2;

function extendLine(startEdges, getWeight) {
  const edges = [...startEdges];
  const minGameCount = Math.max(2, MIN_GAME_SHARE * edges.at(-1).games.length);
  while (edges.length < MAX_LINE_PLY) {
    const [next] = [...edges.at(-1).child.edges].sort(
      (left, right) => getWeight(right) - getWeight(left),
    );
    if (!next || (edges.length >= MIN_LINE_PLY && next.games.length < minGameCount)) break;
    edges.push(next);
  }
  return edges;
}

/** Returns `[{ ucis, firstMoveProbability, results }]`, the most played lately first. */
export function listLikelyLines(opponent) {
  const { tree } = opponent;
  const getWeight = (edge) => sumRecencyWeights(edge.games, tree.newestDay);
  return tree.root.edges
    .flatMap((first) => first.child.edges.map((second) => [first, second]))
    .sort((left, right) => getWeight(right[1]) - getWeight(left[1]))
    .slice(0, MAX_LINES)
    .map((startEdges) => {
      const edges = extendLine(startEdges, getWeight);
      const ownEdge = edges.find((edge, ply) => getColorAtPly(ply) === tree.color);
      const predictions = predictMoves(opponent, ownEdge.child.parent.id);
      return {
        ucis: edges.map(({ move }) => formatUci(move)),
        firstMoveProbability: predictions.find(({ move }) => move === ownEdge.move).probability,
        results: summarizeResults(edges.at(-1).child.games),
      };
    });
}
