// Moves that a player has taken up or dropped in the year before their newest game.
import { formatUci } from '../../board/moves.js';
import { listUcisTo } from './openingTree.js';
import { getColorAtPly } from './positions.js';

const RECENT_DAYS = 365;
const MAX_CHANGES = 4;
/** The position must have arisen this often in each period. */
const MIN_PERIOD_GAMES = 4;
const MIN_REGULAR_GAMES = 3;
const MIN_REGULAR_SHARE = 0.3;
const MAX_RARE_SHARE = 0.05;

const isRegular = ({ count, total }) =>
  count >= Math.max(MIN_REGULAR_GAMES, MIN_REGULAR_SHARE * total);
const isRare = ({ count, total }) => count <= MAX_RARE_SHARE * total;

function listNodeChanges(node, countRecent) {
  const recentTotal = countRecent(node.games);
  const earlierTotal = node.games.length - recentTotal;
  const smallerTotal = Math.min(recentTotal, earlierTotal);
  if (smallerTotal < MIN_PERIOD_GAMES) return [];

  return node.edges.flatMap(({ move, games }) => {
    const recent = { count: countRecent(games), total: recentTotal };
    const earlier = { count: games.length - recent.count, total: earlierTotal };
    const isAdopted = isRegular(recent) && isRare(earlier);
    if (!isAdopted && !(isRegular(earlier) && isRare(recent))) return [];
    const shareChange = Math.abs(recent.count / recentTotal - earlier.count / earlierTotal);
    return {
      kind: isAdopted ? 'adopted' : 'dropped',
      ucis: [...listUcisTo(node), formatUci(move)],
      recent,
      earlier,
      significance: shareChange * Math.sqrt(smallerTotal),
    };
  });
}

/** Returns `[{ kind: 'adopted' | 'dropped', ucis, recent, earlier }]`; the last move is the change. */
export function findRecentChanges(tree) {
  const countRecent = (games) =>
    games.filter(({ day }) => tree.newestDay - day < RECENT_DAYS).length;
  const changes = [];
  tree.nodes.forEach((node) => {
    if (node.edges.length > 1 && getColorAtPly(node.ply) === tree.color) {
      changes.push(...listNodeChanges(node, countRecent));
    }
  });
  return changes
    .sort((left, right) => right.significance - left.significance)
    .slice(0, MAX_CHANGES);
}
