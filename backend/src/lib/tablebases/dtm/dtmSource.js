// Reads distances to mate from PostgreSQL through a cache of blocks.
import { LRUCache } from 'lru-cache';
import { decompressBlock } from './blockCodec.js';
import { readBlocks } from './blockStore.js';
import { BLOCK_SIZE } from './TableLayout.js';
import { TableReader } from './TableReader.js';

const BLOCK_CACHE_BYTES = 64 * 2 ** 20;

const getCacheKey = (tableName, blockIndex) => `${tableName}:${blockIndex}`;

export function createDtmSource({ db, logger }) {
  const blockCache = new LRUCache({ max: BLOCK_CACHE_BYTES / BLOCK_SIZE });

  function readCachedEntries(board, moves) {
    const missingKeys = [];
    const reader = new TableReader((tableName, blockIndex) => {
      const block = blockCache.get(getCacheKey(tableName, blockIndex));
      if (!block) missingKeys.push({ tableName, blockIndex });
      return block;
    });
    const successors = moves.map((move) => reader.readEntryAfter(board, move));
    return { entries: [reader.readEntry(board), ...successors], missingKeys };
  }

  function cacheBlock({ tableName, blockIndex, data }) {
    try {
      blockCache.set(getCacheKey(tableName, blockIndex), decompressBlock(data));
    } catch (error) {
      logger.error(`Block ${blockIndex} of the table ${tableName} is damaged`, error);
    }
  }

  /** Returns the entry of `board`, then that after each of `moves`, in at most one query. */
  async function readEntries(board, moves) {
    const { entries, missingKeys } = readCachedEntries(board, moves);
    if (missingKeys.length === 0) return entries;
    (await readBlocks(db, missingKeys)).forEach(cacheBlock);
    return readCachedEntries(board, moves).entries;
  }

  return { readEntries };
}
