import { AppError } from '@rookscout/core/contracts/errors.js';
import { createThreadPool } from '../threadPool.js';
import { findPositionHits, readSingleGames } from './pgnWorker.js';

// An ordinary edit or page of games is read in less time than an idle thread takes to start.
const MAX_INLINE_LENGTH = 100_000;

const isShort = (pgns) => pgns.reduce((length, pgn) => length + pgn.length, 0) <= MAX_INLINE_LENGTH;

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
    const games = isShort(pgns)
      ? readSingleGames(pgns)
      : await threadPool.run(pgns, { name: 'readSingleGames' });
    return games.map((game) => (game.refusal ? { error: new AppError(...game.refusal) } : game));
  }

  /** Returns `{ row, hit }` for those of the stored games `rows` that have the position `fen`. */
  function findHits(rows, fen) {
    return isShort(rows.map((row) => row.pgn))
      ? findPositionHits({ rows, fen })
      : threadPool.run({ rows, fen }, { name: 'findPositionHits' });
  }

  return { parseImport, parseGames, findHits, close: () => threadPool.destroy() };
}
