// A player's openings with one colour. Nodes are positions, so transpositions meet.
//   node = { id, ply, parent, move, games, edges: [{ move, child, games }] }
// Games stay newest first, and `parent` follows the newest game's move order.
import { formatUci, NO_MOVE } from '../../board/moves.js';
import { GameReplay } from '../GameReplay.js';
import { PositionKeys } from '../PositionKeys.js';
import { isCountedGame } from './playerGames.js';
import { START_POSITION } from './positions.js';

export const MAX_TREE_PLY = 40;

function createNode(id, parent, move) {
  return { id, ply: parent ? parent.ply + 1 : 0, parent, move, games: [], edges: [] };
}

function findOrAddEdge(nodes, node, move, keys) {
  for (const edge of node.edges) if (edge.move === move) return edge;
  const childId = keys.getPositionId();
  if (!nodes.has(childId)) nodes.set(childId, createNode(childId, node, move));
  const edge = { move, child: nodes.get(childId), games: [] };
  node.edges.push(edge);
  return edge;
}

function addGame({ root, nodes }, game, replay, keys) {
  replay.start(game.bytes);
  keys.copyFrom(START_POSITION.keys);
  let node = root;
  for (let ply = 0; ; ply++) {
    // A game counts once in a position, at its first occurrence.
    const isFirstOccurrence = node.games[node.games.length - 1] !== game;
    if (isFirstOccurrence) node.games.push(game);
    const move = ply < MAX_TREE_PLY ? replay.readMove() : NO_MOVE;
    if (move === NO_MOVE) return;
    keys.play(replay.board, move);
    const edge = findOrAddEdge(nodes, node, move, keys);
    if (isFirstOccurrence) edge.games.push(game);
    else if (edge.games.length === 0) node.edges.pop();
    node = edge.child;
  }
}

/** `games` are player games, newest first. Recency is counted from `newestDay`. */
export function buildOpeningTree(games, color) {
  const root = createNode(START_POSITION.id, null, NO_MOVE);
  const tree = { color, root, nodes: new Map([[root.id, root]]), newestDay: games[0]?.day };
  const replay = new GameReplay();
  const keys = new PositionKeys();
  for (const game of games) {
    if (game.color === color && isCountedGame(game)) addGame(tree, game, replay, keys);
  }
  return tree;
}

/** Returns the board moves from the start to any node that has `parent` and `move`. */
export function listMovesTo(node) {
  const moves = [];
  for (let current = node; current.parent; current = current.parent) moves.push(current.move);
  return moves.reverse();
}

export const listUcisTo = (node) => listMovesTo(node).map((move) => formatUci(move));
