// The positions that can arise when the user follows their repertoire against an opponent.
//   node = { id, ply, isOpponentTurn, repertoireMoves, edges, parents, parent, move, pathProbability }
//   edge = { move, child, probability, preference, games }
// `parent` and `move` follow the likeliest move order. The user's own moves have probability 1.
// `preference` is below 1 for a move of the user's that has fewer lines than its alternative.
import { formatFenKey } from '../../board/boardFen.js';
import { parseSan } from '../../board/san.js';
import { computeSum } from '../../numbers.js';
import { getColorAtPly, playMove, START_POSITION } from './positions.js';
import { predictMoves } from './prediction.js';
import { listRepertoireMoves } from './repertoire.js';

/** How far a line is followed outside the opponent's games, in case it transposes back. */
const MAX_UNSEEN_PLIES = 4;

/** Returns `[{ move, preference }]`, the move with the most lines first. */
function listPreferredMoves(repertoire, board) {
  const moves = [...listRepertoireMoves(repertoire, formatFenKey(board))].sort(
    (left, right) => right.lineCount - left.lineCount,
  );
  return moves.map(({ san, lineCount }) => ({
    move: parseSan(board, san),
    preference: lineCount / moves[0].lineCount,
  }));
}

function createNode({ tree }, repertoire, position, parent) {
  const { id, board } = position;
  const ply = parent ? parent.ply + 1 : 0;
  return {
    id,
    ply,
    position,
    isOpponentTurn: getColorAtPly(ply) === tree.color,
    repertoireMoves: listPreferredMoves(repertoire, board),
    unseenPlies: tree.nodes.has(id) ? 0 : parent.unseenPlies + 1,
    edges: [],
    parents: [],
    parent: null,
    move: null,
    pathProbability: parent ? 0 : 1,
  };
}

function listChoices(opponent, node) {
  if (node.unseenPlies >= MAX_UNSEEN_PLIES) return [];
  if (!node.isOpponentTurn) {
    return node.repertoireMoves.map((choice) => ({ ...choice, probability: 1, games: [] }));
  }
  const coveredMoves = node.repertoireMoves.map(({ move }) => move);
  return predictMoves(opponent, node.id, coveredMoves).map((choice) => ({
    ...choice,
    preference: 1,
  }));
}

function connectNodes(node, choice, child) {
  node.edges.push({ ...choice, child });
  child.parents.push(node);
  const pathProbability = node.pathProbability * choice.probability * choice.preference;
  if (pathProbability > child.pathProbability) {
    Object.assign(child, { parent: node, move: choice.move, pathProbability });
  }
}

export function buildCrossingGraph(opponent, repertoire) {
  const root = createNode(opponent, repertoire, START_POSITION, null);
  const nodes = new Map([[root.id, root]]);
  // Iterating a Map also visits the entries added meanwhile, so this search is breadth-first.
  for (const node of nodes.values()) {
    for (const choice of listChoices(opponent, node)) {
      const position = playMove(node.position, choice.move);
      if (!nodes.has(position.id)) {
        nodes.set(position.id, createNode(opponent, repertoire, position, node));
      }
      connectNodes(node, choice, nodes.get(position.id));
    }
  }
  return { root, nodes };
}

/** Returns `targets` and every node that leads to one of them. */
export function collectAncestors(targets) {
  const ancestors = new Set(targets);
  for (const node of ancestors) node.parents.forEach((parent) => ancestors.add(parent));
  return ancestors;
}

function sumMoveOrders(root, target, getEdgeWeight) {
  const ancestors = collectAncestors([target]);
  const probabilities = new Map([[target, 1]]);

  function computeFrom(node) {
    if (!ancestors.has(node)) return 0;
    if (probabilities.has(node)) return probabilities.get(node);
    // A repetition that returns to this node adds nothing.
    probabilities.set(node, 0);
    const values = node.edges.map((edge) => getEdgeWeight(edge) * computeFrom(edge.child));
    const total = computeSum(values);
    probabilities.set(node, node.isOpponentTurn ? total : Math.max(...values));
    return probabilities.get(node);
  }
  return computeFrom(root);
}

/** The chance of `target` by any move order, if the user picks the repertoire moves that aim for it. */
export const computeReachProbability = (root, target) =>
  sumMoveOrders(root, target, (edge) => edge.probability);

/** The reach probability, discounted where the user would have to choose a sideline. */
export const computeRelevance = (root, target) =>
  sumMoveOrders(root, target, (edge) => edge.probability * edge.preference);
