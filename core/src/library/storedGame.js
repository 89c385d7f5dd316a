// A game as the device and the server store it: its PGN, and the keys of its positions.
import { isWithinPgnLimits } from '../chess/pgnLimits.js';
import { readPgnGame } from '../chess/pgnReader.js';
import { writePortablePgn } from '../chess/pgnWriter.js';
import { AppError } from '../contracts/errors.js';
import { listPositionKeys } from './positionKeys.js';

const textEncoder = new TextEncoder();

export function countUtf8Bytes(text) {
  if (!text) return 0;
  return /[\u0080-\uffff]/.test(text) ? textEncoder.encode(text).length : text.length;
}

/** Returns `{ pgn, positionKeys }`, or null if the PGN would be too large to read back. */
export function toStoredGame(game) {
  const pgn = writePortablePgn(game);
  return isWithinPgnLimits(game, pgn) ? { pgn, positionKeys: listPositionKeys(game) } : null;
}

export function readStoredGame(pgn) {
  const { game, problem } = readPgnGame(pgn);
  if (!game) throw new AppError('invalid_game', `The PGN cannot be read: ${problem.code}`);
  return game;
}
