// Crosses the user's repertoire with an opponent's games.
import { formatUci } from '../../board/moves.js';
import {
  buildCrossingGraph,
  collectAncestors,
  computeReachProbability,
  computeRelevance,
} from './crossingGraph.js';
import { listUcisTo, MAX_TREE_PLY } from './openingTree.js';
import { summarizeResults } from './playerGames.js';
import { findWeakSpots } from './weakSpots.js';

const MAX_LINES = 5;
const MAX_GAPS = 12;

const byRelevance = (left, right) => right.relevance - left.relevance;
const byPathProbability = (left, right) => right.pathProbability - left.pathProbability;

/** The opponent has had this position on the board, and the user has a move for it. */
const isAnswered = (node) =>
  !node.isOpponentTurn &&
  node.ply > 0 &&
  node.ply < MAX_TREE_PLY &&
  node.unseenPlies === 0 &&
  node.repertoireMoves.length > 0;

/** Follows the likeliest moves to the last answered position, then the likeliest branch off them. */
function findLineEnds({ root, nodes }) {
  const unvisited = collectAncestors([...nodes.values()].filter(isAnswered));
  unvisited.delete(root);
  const branches = [root];
  const lineEnds = [];
  while (branches.length > 0 && lineEnds.length < MAX_LINES) {
    let lineEnd = null;
    for (let node = branches.sort(byPathProbability).shift(); node;) {
      if (isAnswered(node)) lineEnd = node;
      const children = node.edges
        .map(({ child }) => child)
        .filter((child) => unvisited.delete(child));
      branches.push(...children.slice(1));
      node = children[0];
    }
    if (lineEnd) lineEnds.push(lineEnd);
  }
  return lineEnds;
}

function listLines(graph, tree) {
  return findLineEnds(graph)
    .map((node) => {
      const [answer] = node.edges;
      return {
        ucis: [...listUcisTo(node), formatUci(answer.move)],
        probability: computeReachProbability(graph.root, node),
        relevance: computeRelevance(graph.root, node),
        results: summarizeResults(tree.nodes.get(answer.child.id)?.games ?? []),
        precedingGameCount: tree.nodes.get(node.id).games.length,
      };
    })
    .sort(byRelevance);
}

function listGaps({ root, nodes }, tree) {
  const gapsById = new Map();
  for (const node of [...nodes.values()].sort(byPathProbability)) {
    for (const { move, child, games } of node.edges) {
      if (games.length === 0 || child.repertoireMoves.length > 0 || gapsById.has(child.id)) {
        continue;
      }
      const positionGames = tree.nodes.get(child.id).games;
      gapsById.set(child.id, {
        ucis: [...listUcisTo(node), formatUci(move)],
        probability: computeReachProbability(root, child),
        relevance: computeRelevance(root, child),
        results: summarizeResults(positionGames),
        lastYear: positionGames[0].year,
      });
    }
  }
  return [...gapsById.values()].sort(byRelevance);
}

/**
 * `opponent` is `{ tree, masterBook }`. Each finding has `ucis`, `probability` and `results`:
 *   lines: the likeliest lines that both sides know, ending with the user's move. If it is new
 *     to the opponent, `results` is empty; `precedingGameCount` counts the games one ply earlier
 *   gaps: the likeliest of the opponent's moves to which the repertoire has no answer
 *   weakSpots: those that the repertoire can reach
 */
export function crossRepertoire(opponent, repertoire) {
  const { tree } = opponent;
  const graph = buildCrossingGraph(opponent, repertoire);
  const gaps = listGaps(graph, tree);
  const isReachable = (positionId) => graph.nodes.has(positionId);
  const weakSpots = findWeakSpots(tree, isReachable).map((spot) => {
    const node = graph.nodes.get(spot.positionId);
    return {
      ...spot,
      ucis: listUcisTo(node),
      probability: computeReachProbability(graph.root, node),
    };
  });
  return {
    lines: listLines(graph, tree),
    gaps: gaps.slice(0, MAX_GAPS),
    weakSpots,
    isReachable,
    listRepertoireMoves: (positionId) => graph.nodes.get(positionId)?.repertoireMoves ?? [],
  };
}
