// Games are stored eight to a row, because PostgreSQL's overhead per row is over half a game.
// Game `id` is element `id % 8` of block `id / 8`; a game that does not exist is NULL.
import { copyRows, decodeByteaArray, encodeByteaArray } from './binaryCopy.js';

export const GAMES_PER_BLOCK = 8;

const SCAN_PAGE_BLOCKS = 2000;

export const getBlockId = (gameId) => Math.floor(gameId / GAMES_PER_BLOCK);

function* groupIntoBlocks(games) {
  let blockId = null;
  let elements = [];
  for (const { id, bytes } of games) {
    if (getBlockId(id) !== blockId) {
      if (blockId !== null) yield { id: blockId, bytes: encodeByteaArray(elements) };
      blockId = getBlockId(id);
      elements = [];
    }
    elements[id % GAMES_PER_BLOCK] = bytes;
  }
  if (blockId !== null) yield { id: blockId, bytes: encodeByteaArray(elements) };
}

/** `games` yields `{ id, bytes }` by ascending id, for blocks that are not stored. */
export function insertGames(client, games) {
  return copyRows(client, { target: 'master_games (id, games)', idLength: 4 }, [
    groupIntoBlocks(games),
  ]);
}

export function deleteBlocks(client, blockIds) {
  const text = 'DELETE FROM master_games WHERE id = ANY((SELECT $1::int[])::int[])';
  return client.query(text, [`{${[...blockIds].join()}}`]);
}

/** Calls `visit(id, bytes)` for each stored game in the id range, in ascending order. */
export async function scanGames(client, { firstId, lastId }, visit) {
  const lastBlockId = getBlockId(lastId);
  for (let start = getBlockId(firstId); start <= lastBlockId; start += SCAN_PAGE_BLOCKS) {
    const { rows } = await client.query({
      text: 'SELECT id, array_send(games) FROM master_games WHERE id BETWEEN $1 AND $2 ORDER BY id',
      values: [start, Math.min(lastBlockId, start + SCAN_PAGE_BLOCKS - 1)],
      rowMode: 'array',
    });
    for (const [blockId, array] of rows) {
      decodeByteaArray(array).forEach((bytes, index) => {
        const id = blockId * GAMES_PER_BLOCK + index;
        if (bytes !== null && id >= firstId && id <= lastId) visit(id, bytes);
      });
    }
  }
}
