// The games table. Game `id` is element `id % 8` of block `id / 8`, or NULL if it does not exist.
import {
  GAMES_PER_BLOCK,
  getBlockId,
  groupIntoBlocks,
} from '@rookscout/core/masters/pack/packFormat.js';
import { copyRows, decodeByteaArray, encodeByteaArray } from './binaryCopy.js';

const SCAN_PAGE_BLOCKS = 2000;

/** `games` yields `{ id, bytes }` by ascending id, for blocks that are not stored. */
export function insertGames(client, games) {
  return copyRows(client, { target: 'master_games (id, games)', idLength: 4 }, [
    groupIntoBlocks(games, encodeByteaArray),
  ]);
}

export function deleteBlocks(client, blockIds) {
  const text = 'DELETE FROM master_games WHERE id = ANY((SELECT $1::int[])::int[])';
  return client.query(text, [`{${[...blockIds].join()}}`]);
}

/** Calls `visit(id, bytes)` for each stored game in the id range, in ascending order. */
export async function scanGames({ client, onProgress }, { firstId, lastId }, visit) {
  const lastBlockId = getBlockId(lastId);
  for (let start = getBlockId(firstId); start <= lastBlockId; start += SCAN_PAGE_BLOCKS) {
    const { rows } = await client.query({
      text: 'SELECT id, array_send(games) FROM master_games WHERE id BETWEEN $1 AND $2 ORDER BY id',
      values: [start, Math.min(lastBlockId, start + SCAN_PAGE_BLOCKS - 1)],
      rowMode: 'array',
    });
    const completed = Math.min(lastId, (start + SCAN_PAGE_BLOCKS) * GAMES_PER_BLOCK) - firstId;
    onProgress({ stage: 'Reading stored games', completed, total: lastId - firstId });
    for (const [blockId, array] of rows) {
      decodeByteaArray(array).forEach((bytes, index) => {
        const id = blockId * GAMES_PER_BLOCK + index;
        if (bytes !== null && id >= firstId && id <= lastId) visit(id, bytes);
      });
    }
  }
}
