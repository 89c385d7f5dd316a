// Finds a position in a user's games, through sidelines and transpositions.
import { toFenKey } from '../chess/fen.js';
import { requireValidFen, validateFen } from '../chess/fenValidation.js';
import { getNode, getNodePath, listNodes } from '../chess/game.js';
import { splitFlaggedComment } from '../chess/pgnComment.js';
import { MAX_INDEX_ENTRY } from '../contracts/library.js';
import { findCandidateEntries } from './positionIndex.js';
import { computePositionKey } from './positionKeys.js';
import { readStoredGame } from './storedGame.js';

const PAGE_SIZE = 50;

/** Parses `rows`, and returns `{ row, game, nodes }` for those that have the canonical `fen`. */
export function findMatchesInRows(rows, fen, readGame = readStoredGame) {
  const keyPrefix = `${toFenKey(fen)} `;
  return rows
    .sort((left, right) => right.indexEntry - left.indexEntry)
    .map((row) => {
      const game = readGame(row.pgn);
      return { row, game, nodes: listNodes(game).filter((node) => node.fen.startsWith(keyPrefix)) };
    })
    .filter(({ nodes }) => nodes.length > 0);
}

async function findPage(
  store,
  fen,
  { cursor, matchRows = findMatchesInRows, isEntryIncluded = () => true },
) {
  const matches = [];
  const key = computePositionKey(fen);
  for await (const batch of findCandidateEntries(store, key, cursor ?? MAX_INDEX_ENTRY)) {
    const entries = batch.filter(isEntryIncluded);
    // One match more than a page shows that there is a next page.
    while (entries.length > 0 && matches.length <= PAGE_SIZE) {
      const candidates = entries.splice(0, Math.max(PAGE_SIZE + 1 - matches.length, PAGE_SIZE / 2));
      matches.push(...(await matchRows(await store.readGames(candidates), fen)));
    }
    if (matches.length > PAGE_SIZE) break;
  }
  const nextCursor = matches.length > PAGE_SIZE ? matches[PAGE_SIZE - 1].row.indexEntry : null;
  return { matches: matches.slice(0, PAGE_SIZE), nextCursor };
}

/**
 * Returns a page of what `options.matchRows` returns for the games that have the position `fenText`.
 * `options.isEntryIncluded(indexEntry)` limits the search to some games.
 */
export async function findPositionMatches(store, fenText, options = {}) {
  const fen = requireValidFen(fenText);
  // Castling rights that standard chess rules out belong to a Chess960 game, or else are stale.
  const chess960Fen = validateFen(fenText, 'chess960').fen;
  const chess960Page = chess960Fen === fen ? null : await findPage(store, chess960Fen, options);
  return chess960Page?.matches.length > 0 ? chess960Page : findPage(store, fen, options);
}

/** Locates a match's first node, which is on the main line if any is. */
export function locateMatch({ game, nodes }) {
  const path = getNodePath(game, nodes[0].id);
  return { ply: path.length, path, isMainLine: path.every((childIndex) => childIndex === 0) };
}

const getNoteText = (node) => splitFlaggedComment(node.comment).text;
const listDistinct = (values) => [...new Set(values)];

/** Lists the comments that a match has on the position itself, with the path of each. */
export function listPositionNotes({ game, nodes }) {
  return nodes
    .filter(getNoteText)
    .map((node) => ({ comment: getNoteText(node), path: getNodePath(game, node.id) }));
}

/** Lists the moves played from the position in `matches`, most frequent first. */
export function summarizeMoves(matches) {
  const occurrencesBySan = new Map();
  for (const { row, game, nodes } of matches) {
    for (const childId of nodes.flatMap((node) => node.children)) {
      const node = getNode(game, childId);
      occurrencesBySan.set(node.san, [...(occurrencesBySan.get(node.san) ?? []), { row, node }]);
    }
  }
  return Array.from(occurrencesBySan, ([san, occurrences]) => ({
    san,
    uci: occurrences[0].node.uci,
    gameCount: listDistinct(occurrences.map(({ row }) => row)).length,
    nags: listDistinct(occurrences.flatMap(({ node }) => node.nags)),
    comments: listDistinct(occurrences.map(({ node }) => getNoteText(node)).filter(Boolean)),
  })).sort((left, right) => right.gameCount - left.gameCount);
}
