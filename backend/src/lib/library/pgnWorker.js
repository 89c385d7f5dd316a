// Runs in a Piscina thread: reading thousands of games would otherwise stall the event loop.
import '../../installTextDecoder.js';
import { readPgnGames } from '@rookscout/core/chess/pgnReader.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { findMatchesInRows, locateMatch } from '@rookscout/core/library/positionSearch.js';
import { prepareImport } from '@rookscout/core/library/prepareImport.js';
import { toStoredGame } from '@rookscout/core/library/storedGame.js';
import { ensureString } from 'ensure-string';

// Refusals are returned as `{ refusal: [code, message] }`, since an error loses its class between threads.

export async function readImport({ bytes, encoding }) {
  try {
    return await prepareImport(ensureString(bytes, { encoding }), {});
  } catch (error) {
    if (error instanceof AppError) return { refusal: [error.code, error.message] };
    throw error;
  }
}

function readSingleGame(pgn) {
  const [first, second] = readPgnGames(pgn.toWellFormed());
  if (!first?.game || second) {
    return { refusal: ['invalid_game', 'pgn must hold one readable game'] };
  }
  return toStoredGame(first.game) ?? { refusal: ['game_too_large', 'pgn is too large to store'] };
}

export function readSingleGames(pgns) {
  return pgns.map(readSingleGame);
}

export function findPositionHits({ rows, fen }) {
  return findMatchesInRows(rows, fen).map((match) => {
    const { id, fileId, indexEntry } = match.row;
    const hit = { gameId: id, fileId, ...locateMatch(match), headers: match.game.headers };
    return { row: { indexEntry }, hit };
  });
}
