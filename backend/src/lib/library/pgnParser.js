import { AppError } from '@rookscout/core/contracts/errors.js';
import { createThreadPool } from '../threadPool.js';
import { readSingleGames } from './pgnWorker.js';

// An ordinary edit is read in less time than an idle thread takes to start.
const MAX_INLINE_LENGTH = 32_000;

export function createPgnParser() {
  const threadPool = createThreadPool(new URL('./pgnWorker.js', import.meta.url));

  async function parseImport(bytes, encoding) {
    const { refusal, ...prepared } = await threadPool.run(
      { bytes, encoding },
      { name: 'readImport' },
    );
    if (refusal) throw new AppError(...refusal);
    return prepared;
  }

  /** Returns `{ pgn, positionKeys }` or `{ error }` for each of `pgns`. */
  async function parseGames(pgns) {
    const isShort = pgns.reduce((length, pgn) => length + pgn.length, 0) <= MAX_INLINE_LENGTH;
    const games = isShort
      ? readSingleGames(pgns)
      : await threadPool.run(pgns, { name: 'readSingleGames' });
    return games.map((game) => (game.refusal ? { error: new AppError(...game.refusal) } : game));
  }

  return { parseImport, parseGames, close: () => threadPool.destroy() };
}
