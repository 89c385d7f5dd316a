// The binary chunks of an offline pack: rows of an ascending integer key and a blob.
import { ByteReader, ByteWriter } from '../bytes.js';

/** Games are stored in blocks of consecutive ids, because a row's overhead is up to half a game. */
export const GAMES_PER_BLOCK = 8;

const NO_GAME = new Uint8Array(0);

export const getBlockId = (gameId) => Math.floor(gameId / GAMES_PER_BLOCK);

/** Turns `{ id, bytes }` games, by ascending id, into rows. `encode` gets a sparse array. */
export function* groupIntoBlocks(games, encode) {
  let blockId = null;
  let elements = [];
  for (const { id, bytes } of games) {
    if (getBlockId(id) !== blockId) {
      if (blockId !== null) yield { id: blockId, bytes: encode(elements) };
      blockId = getBlockId(id);
      elements = [];
    }
    elements[id % GAMES_PER_BLOCK] = bytes;
  }
  if (blockId !== null) yield { id: blockId, bytes: encode(elements) };
}

export function encodeGameBlock(elements) {
  const writer = new ByteWriter();
  for (const bytes of elements) writer.writeBlock(bytes ?? NO_GAME);
  return writer.toBytes();
}

/** Returns null if the block does not hold the game. */
export function readBlockGame(block, gameId) {
  const reader = new ByteReader(block);
  for (let index = gameId % GAMES_PER_BLOCK; index > 0 && reader.hasMore(); index--) {
    const length = reader.readVarint();
    reader.offset += length;
  }
  const bytes = reader.hasMore() ? reader.readBlock() : NO_GAME;
  return bytes.length === 0 ? null : bytes;
}

/** Keys are stored as differences; `previousId` is 0 for a chunk's first row. */
export function writeChunkRow(writer, { id, bytes }, previousId) {
  writer.writeVarint(id - previousId);
  writer.writeBlock(bytes);
}

/** Returns `[id, bytes]` pairs. */
export function readChunkRows(chunk) {
  const reader = new ByteReader(chunk);
  const rows = [];
  for (let id = 0; reader.hasMore();) {
    id += reader.readVarint();
    rows.push([id, reader.readBlock()]);
  }
  return rows;
}

export const sumChunkBytes = (chunks) => chunks.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
