import { findMatchesInRows } from '@rookscout/core/library/positionSearch.js';
import { readStoredGame } from '@rookscout/core/library/storedGame.js';
import { createWorkSlicer } from './workSlicer.js';

// Several pages of games. Their move trees take about 20 times this many bytes.
const MAX_CACHED_PGN_LENGTH = 300_000;

// Successive positions of a line are mostly found in the same games.
const gamesByPgn = new Map();
let cachedPgnLength = 0;

function readCachedGame(pgn) {
  if (gamesByPgn.has(pgn)) return gamesByPgn.get(pgn);
  const game = readStoredGame(pgn);
  gamesByPgn.set(pgn, game);
  cachedPgnLength += pgn.length;
  if (cachedPgnLength > MAX_CACHED_PGN_LENGTH) {
    gamesByPgn.clear();
    cachedPgnLength = 0;
  }
  return game;
}

/** Answers as findMatchesInRows, and lets the app handle touches between games. */
export async function matchRows(rows, fen) {
  const yieldIfBusy = createWorkSlicer();
  const games = new Map();
  for (const { pgn } of rows) {
    await yieldIfBusy();
    games.set(pgn, readCachedGame(pgn));
  }
  return findMatchesInRows(rows, fen, (pgn) => games.get(pgn));
}
