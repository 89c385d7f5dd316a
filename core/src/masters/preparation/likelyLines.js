// The player's main lines against the user's openings. A line starts with one choice of theirs and
// follows their usual moves. Each other move that they often play on the way starts a further line.
//   path = { moves, node, weight }, where `weight` estimates how often the moves arise
//   branch = a path that ends with their choice, with that move's `games` and `probability`
import { formatUci } from '../../board/moves.js';
import { summarizeResults } from './playerGames.js';
import { getColorAtPly } from './positions.js';
import { predictMoves } from './prediction.js';

const MAX_LINES = 6;
const MAX_LINE_PLY = 12;
const MIN_ALTERNATIVE_SHARE = 0.15;
/** Up to this ply a move decides the opening, so it is shown on less evidence. */
const EARLY_PLY = 6;
const MIN_EARLY_GAMES = 2;
const MIN_LATE_GAMES = 3;
/** With fewer games of the likeliest move, two recent games could outrank a dozen older ones. */
const MIN_PREDICTED_GAMES = 5;

const isRepeated = ({ games }) => games.length > 1;
const byEvidence = (left, right) =>
  isRepeated(right) - isRepeated(left) || right.weight - left.weight;

function extendPath({ moves, weight }, { move, child, games }, share) {
  return { moves: [...moves, move], node: child, weight: weight * share, games };
}

/** Their usual move, then its frequent alternatives. */
function listTheirBranches(opponent, path) {
  const { id, edges, games } = path.node;
  const predictions = predictMoves(opponent, id);
  const isPredictionReliable = predictions[0]?.games.length >= MIN_PREDICTED_GAMES;
  const branches = predictions.map(({ move, probability }) => {
    const edge = edges.find((candidate) => candidate.move === move);
    const share = (probability + edge.games.length / games.length) / 2;
    return {
      ...extendPath(path, edge, isPredictionReliable ? probability : share),
      share,
      probability,
    };
  });
  return (branches.some(isRepeated) ? branches.filter(isRepeated) : branches)
    .sort(byEvidence)
    .filter(({ share }, index) => index === 0 || share >= MIN_ALTERNATIVE_SHARE);
}

/** The `repertoireMoves` that they have faced or, if that list is empty, all moves by frequency. */
function listUserPaths(path, repertoireMoves) {
  const { edges, games } = path.node;
  if (repertoireMoves.length === 0) {
    return edges
      .map((edge) => extendPath(path, edge, edge.games.length / games.length))
      .sort(byEvidence);
  }
  return repertoireMoves.flatMap(({ move, preference }) =>
    edges.filter((edge) => edge.move === move).map((edge) => extendPath(path, edge, preference)),
  );
}

/** Returns the `line` that continues `branch`, and the `alternatives` that it passes. */
function followBranch({ opponent, listRepertoireMoves, visitedNodes }, branch) {
  const branchGames = new Set(branch.games);
  const countGames = ({ games }) => games.filter((game) => branchGames.has(game)).length;
  const alternatives = [];
  let path = branch;
  while (path.moves.length < MAX_LINE_PLY && !visitedNodes.has(path.node)) {
    visitedNodes.add(path.node);
    const isTheirTurn = getColorAtPly(path.moves.length) === opponent.tree.color;
    const repertoireMoves = listRepertoireMoves(path.node.id);
    const [next, ...others] = isTheirTurn
      ? listTheirBranches(opponent, path)
      : listUserPaths(path, repertoireMoves);
    if (!next) break;
    const isEarly = path.moves.length < EARLY_PLY;
    const minGameCount = isEarly ? Math.min(MIN_EARLY_GAMES, branchGames.size) : MIN_LATE_GAMES;
    if (countGames(next) < minGameCount) {
      if (!isEarly) break;
      // Too few games for this line may be all that the user has to go by, so they start others.
      if (isTheirTurn) alternatives.push(next, ...others);
      else if (repertoireMoves.length > 0) alternatives.push(...listTheirBranches(opponent, next));
      break;
    }
    if (isTheirTurn) alternatives.push(...others);
    path = next;
  }
  const line = {
    ucis: path.moves.map((move) => formatUci(move)),
    choiceIndex: branch.moves.length - 1,
    choiceProbability: branch.probability,
    results: summarizeResults(branch.games),
    lineGameCount: countGames(path.node),
  };
  return { line, alternatives };
}

function listFirstBranches({ opponent, listRepertoireMoves }) {
  const { root, color } = opponent.tree;
  const start = { moves: [], node: root, weight: 1 };
  if (color === 'white') return listTheirBranches(opponent, start);
  const preparedPaths = listUserPaths(start, listRepertoireMoves(root.id));
  const paths = preparedPaths.length > 0 ? preparedPaths : listUserPaths(start, []);
  return paths.flatMap((path) => listTheirBranches(opponent, path));
}

/**
 * Returns `[{ ucis, choiceIndex, choiceProbability, results, lineGameCount }]`. `results` are those
 * of their move `ucis[choiceIndex]`, and `lineGameCount` of those games reached the line's end.
 * `listRepertoireMoves(positionId)` returns the user's `[{ move, preference }]`, main move first.
 */
export function listLikelyLines(opponent, listRepertoireMoves = () => []) {
  const search = { opponent, listRepertoireMoves, visitedNodes: new Set() };
  const branches = listFirstBranches(search);
  const lines = [];
  while (branches.length > 0 && lines.length < MAX_LINES) {
    const { line, alternatives } = followBranch(search, branches.sort(byEvidence).shift());
    lines.push(line);
    branches.push(...alternatives);
  }
  return lines;
}
