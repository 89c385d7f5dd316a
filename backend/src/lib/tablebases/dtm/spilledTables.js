// The tables that the generator looks positions up in. Those of KRPvKP alone take about 2 GB, so
// they are kept in a spill file, which a thread can read without waiting for PostgreSQL.
import { appendArray, readArray } from '../../spillFile.js';
import { readTableInBatches } from './blockStore.js';

export async function spillTable(db, name, spillFile) {
  // Both are indexed by block. A table with two pawns has no blocks where they share a square.
  const positions = [];
  const lengths = [];
  for await (const rows of readTableInBatches(db, name)) {
    let position = appendArray(spillFile, Buffer.concat(rows.map((row) => row.data)));
    for (const { blockIndex, data } of rows) {
      positions[blockIndex] = position;
      lengths[blockIndex] = data.length;
      position += data.length;
    }
  }
  return { spillFile, positions, lengths };
}

export const readSpilledBlock = ({ spillFile, positions, lengths }, blockIndex) =>
  readArray(spillFile, positions[blockIndex], new Uint8Array(lengths[blockIndex]));
