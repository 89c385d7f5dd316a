// Reads an import completely before anything is written, on the device and on the server alike.
import { readPgnGames } from '../chess/pgnReader.js';
import { AppError } from '../contracts/errors.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_GAME_COUNT } from '../contracts/library.js';
import { countUtf8Bytes, toStoredGame } from './storedGame.js';

/**
 * Returns `{ games, saved, flagged, skipped, sizeBytes }`. Each of `games` is a stored game with its
 * `gameNumber`, its `sizeBytes` and the `description` that `describeGame` returns for it.
 * `onProgress(fraction)` is awaited after each game, so it may yield to the event loop or throw.
 */
export async function prepareImport(text, { describeGame, onProgress }) {
  if (text.length > MAX_IMPORT_BYTES) {
    throw new AppError('import_too_large', `An import takes at most ${MAX_IMPORT_BYTES} bytes`);
  }
  const prepared = { games: [], saved: 0, flagged: [], skipped: [], sizeBytes: 0 };
  for (const { gameNumber, game, problem, endOffset } of readPgnGames(text)) {
    if (gameNumber > MAX_IMPORT_GAME_COUNT) {
      throw new AppError(
        'too_many_games',
        `An import takes at most ${MAX_IMPORT_GAME_COUNT} games`,
      );
    }
    const storedGame = game && toStoredGame(game);
    if (storedGame) {
      const sizeBytes = countUtf8Bytes(storedGame.pgn);
      prepared.games.push({
        ...storedGame,
        description: describeGame?.(game),
        gameNumber,
        sizeBytes,
      });
      prepared.saved++;
      prepared.sizeBytes += sizeBytes;
    }
    const fault = game && !storedGame ? { code: 'game_too_large', text: '' } : problem;
    const report = storedGame ? prepared.flagged : prepared.skipped;
    if (fault) report.push({ game: gameNumber, reason: fault.code, text: fault.text });
    await onProgress?.(endOffset / text.length);
  }
  return prepared;
}
