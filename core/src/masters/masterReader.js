// The one reader of the master database. `store` is PostgreSQL on the server, SQLite on a device:
//   readIndexRows(keys) → Map(key → bytes)
//   readGames(ids) → [{ id, bytes }], in any order, without ids that do not exist
//   readLabels({ nameIds, eventIds }) → { names: [{ id, name, fideId }], events: [{ id, name, site }] }
//   findEventIds(patterns) → ids of the events whose search text is LIKE every pattern
import { formatFenKey, parseBoard } from '../board/boardFen.js';
import { requireValidFen } from '../chess/fenValidation.js';
import { loadOpeningBook } from '../chess/openings.js';
import { writePgn } from '../chess/pgnWriter.js';
import { AppError } from '../contracts/errors.js';
import { explorePosition, listMovesOfPositions } from './explorer.js';
import { decodeIdList } from './idLists.js';
import { createIndexReader } from './index/indexReader.js';
import { countWindows, makeListKey, ROW_KINDS, WINDOW_SIZE } from './index/rowKeys.js';
import { createLabelReader } from './labelReader.js';
import { searchGames } from './search/searchGames.js';
import { unpackGame } from './unpackGame.js';

/** Returns null for a valid position that no game can reach, such as one with 33 pieces. */
function parsePosition(text) {
  return parseBoard(requireValidFen(text));
}

async function findGameIdsOfNames({ segments, readRows }, nameIds) {
  const firstIdByKey = new Map();
  for (const segment of segments) {
    for (let window = 0; window < countWindows(segment); window++) {
      for (const nameId of nameIds) {
        const key = makeListKey(segment.id, nameId, ROW_KINDS.nameGames, window);
        firstIdByKey.set(key, segment.firstId + window * WINDOW_SIZE);
      }
    }
  }
  const rows = await readRows([...firstIdByKey.keys()]);
  const gameIds = new Set();
  for (const [key, firstId] of firstIdByKey) {
    if (!rows.has(key)) continue;
    for (const offset of decodeIdList(rows.get(key))) gameIds.add(firstId + offset);
  }
  return [...gameIds];
}

export function createMasterReader(store) {
  const readIndex = createIndexReader(store);
  const readLabels = createLabelReader(store);
  const database = { store, readIndex, readLabels };
  let openingBook = null;

  return {
    /** Answers as ExplorerReplySchema. */
    async explore({ fen, ...filters }) {
      const position = parsePosition(fen);
      const statistics = await explorePosition(database, position, filters);
      openingBook ??= await loadOpeningBook();
      return {
        ...statistics,
        opening: position && openingBook.findOpening(formatFenKey(position)),
      };
    },

    /** Returns the explorer's unfiltered `moves` for each of `fens`, which come from real games. */
    countMoves: (fens, yieldIfBusy) =>
      listMovesOfPositions(database, fens.map(parseBoard), yieldIfBusy),

    /** Answers as MasterGameReplySchema. */
    async readGame(id) {
      const games = await store.readGames([id]);
      if (games.length === 0) throw new AppError('not_found', `No master game has id ${id}`);
      return { game: { id, pgn: writePgn(unpackGame(games[0], await readLabels(games))) } };
    },

    /** Returns the packed games that any of the names played, by ascending id. */
    async readGamesOfNames(nameIds) {
      const gameIds = await readIndex((index) => findGameIdsOfNames(index, nameIds));
      const games = await store.readGames(gameIds);
      return games.sort((left, right) => left.id - right.id);
    },

    /** Returns a page of `{ games, nextBeforeId }`; see search/searchGames.js. */
    async searchGames({ fen, ...criteria }) {
      const position = fen && parsePosition(fen);
      if (position === null) return { games: [], nextBeforeId: null };
      return searchGames(database, { ...criteria, position });
    },

    readLabels,
  };
}
