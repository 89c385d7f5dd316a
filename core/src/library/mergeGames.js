// Merges two versions of a game, so that every line and note of both is kept.
import { getNode, ROOT_NODE_ID } from '../chess/game.js';
import { annotateNode, appendMove, areNagsExclusive, setHeaders } from '../chess/gameEdits.js';
import { writePgn } from '../chess/pgnWriter.js';

function mergeTexts(text, otherText) {
  if (text.includes(otherText)) return text;
  return otherText.includes(text) ? otherText : `${text}\n${otherText}`;
}

function mergeLists(items, otherItems, getKey = (item) => item) {
  const keys = new Set(items.map(getKey));
  return [...items, ...otherItems.filter((item) => !keys.has(getKey(item)))];
}

function mergeNags(nags, otherNags) {
  const isCompatible = (otherNag) => !nags.some((nag) => areNagsExclusive(nag, otherNag));
  return mergeLists(nags, otherNags.filter(isCompatible));
}

function mergeAnnotations(node, other) {
  return {
    comment: mergeTexts(node.comment, other.comment),
    commentBefore: mergeTexts(node.commentBefore, other.commentBefore),
    nags: mergeNags(node.nags, other.nags),
    arrows: mergeLists(node.arrows, other.arrows, ({ from, to }) => from + to),
    squares: mergeLists(node.squares, other.squares, ({ square }) => square),
    clockSeconds: node.clockSeconds ?? other.clockSeconds,
    commands: { ...other.commands, ...node.commands },
  };
}

/** Merges the tree of `otherGame`, which starts from the position of `nodeId`, into that node. */
export function mergeSubtree(game, nodeId, otherGame) {
  let merged = game;
  const pendingPairs = [[nodeId, ROOT_NODE_ID]];
  while (pendingPairs.length > 0) {
    const [id, otherId] = pendingPairs.pop();
    const node = getNode(merged, id);
    const otherNode = getNode(otherGame, otherId);
    merged = annotateNode(merged, id, mergeAnnotations(node, otherNode));

    // Annotators repeat a move as its own variation, so each child is paired at most once.
    const unpairedChildren = node.children.map((childId) => getNode(merged, childId));
    for (const otherChild of otherNode.children.map((childId) => getNode(otherGame, childId))) {
      const index = unpairedChildren.findIndex((child) => child.uci === otherChild.uci);
      if (index === -1) {
        const appended = appendMove(merged, id, otherChild);
        merged = appended.game;
        pendingPairs.push([appended.nodeId, otherChild.id]);
      } else {
        pendingPairs.push([unpairedChildren.splice(index, 1)[0].id, otherChild.id]);
      }
    }
  }
  return merged;
}

/**
 * Adds to `game` what only `otherGame` has. `game` keeps its main line, its header values and its
 * verdict on a move or position.
 * Returns null if they start from different positions.
 */
export function mergeGames(game, otherGame) {
  if (game.startFen !== otherGame.startFen || game.variant !== otherGame.variant) return null;
  const { Result } = (game.headers.Result === '*' ? otherGame : game).headers;
  const headers = { ...otherGame.headers, ...game.headers, Result };
  return setHeaders(mergeSubtree(game, ROOT_NODE_ID, otherGame), headers);
}

/** Tells whether `game` only adds to `earlierGame`, so that nothing of the latter would be lost. */
export function extendsGame(game, earlierGame) {
  const merged = mergeGames(earlierGame, game);
  return merged !== null && writePgn(merged) === writePgn(game);
}
