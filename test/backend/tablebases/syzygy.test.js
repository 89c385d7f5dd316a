import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseBoard } from '@rookscout/core/board/boardFen.js';
import { PIECE_LETTERS } from '@rookscout/core/board/pieces.js';
import fc from 'fast-check';
import {
  combineChunkHashes,
  hashChunk,
} from '../../../backend/src/lib/tablebases/syzygy/checksum/fileChecksum.js';
import { getEdgeDistance } from '../../../backend/src/lib/tablebases/syzygy/leadingGroup.js';
import { createPositionIndexer } from '../../../backend/src/lib/tablebases/syzygy/positionIndexer.js';
import { createSyzygyReader } from '../../../backend/src/lib/tablebases/syzygy/syzygyReader.js';
import { findTableFiles } from '../../../backend/src/lib/tablebases/syzygy/tableDirectory.js';
import { readChecksumList } from '../../../backend/src/lib/tablebases/syzygy/checksumList.js';
import { ROOK_WIN_FEN, writeRookTable } from './rookTable.js';

const MD5_OF_ABC = '900150983cd24fb0d6963f7d28e17f72';
let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'rookscout-syzygy-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function writeTestFile(name, contents) {
  await writeFile(path.join(directory, name), contents);
  return path.join(directory, name);
}

test('reads a block that lies beyond 4 GB', async () => {
  const pageChecksums = await writeRookTable(directory, { blockCount: 65_537 });
  const { values } = createSyzygyReader(findTableFiles(directory)).probeWithMoves(
    parseBoard(ROOK_WIN_FEN),
    new Map([['KRvK.rtbw', pageChecksums]]),
  );

  expect(values[0].wdl).toBe(2);
});

describe('indexes of 7 pieces', () => {
  const parsePieces = (letters) => [...letters].map((letter) => PIECE_LETTERS.indexOf(letter));

  test('count more positions than 32 bits hold', () => {
    const indexer = createPositionIndexer({ pieces: parsePieces('KQkRBrn'), digitPositions: [0] });

    expect(indexer.positionCount).toBe(31_332 * 61 * 60 * 59 * 58);
  });

  test('are in range, and equal for mirror images with equal pawns exchanged', () => {
    const pieces = parsePieces('PPppKRk');
    const pawnSquare = fc.integer({ min: 8, max: 55 });
    const checkSquares = (squares) => {
      const pawnFile = Math.min(...squares.slice(0, 2).map(getEdgeDistance));
      fc.pre(squares[0] !== (squares[1] ^ 7));
      const indexer = createPositionIndexer({ pieces, digitPositions: [2, 0], pawnFile });
      const mirrored = [1, 0, 3, 2, 4, 5, 6].map((index) => squares[index] ^ 7);
      const positionIndex = indexer.getIndex({ pieces, squares });

      expect(positionIndex).toBeLessThan(indexer.positionCount);
      expect(indexer.getIndex({ pieces, squares: mirrored })).toBe(positionIndex);
    };
    const placements = fc.uniqueArray(pawnSquare, { minLength: 7, maxLength: 7 });
    fc.assert(fc.property(placements, checkSquares), { seed: 7 });
  });
});

describe('checksum lists', () => {
  test.each([
    ['GNU', `${MD5_OF_ABC}  KRvK.rtbw\n`],
    ['binary-mode', `${MD5_OF_ABC} *3-4-5/KRvK.rtbw\r\n`],
    ['BSD', `# Tables\nMD5 (KRvK.rtbw) = ${MD5_OF_ABC.toUpperCase()}`],
    ['UTF-16', Buffer.from(`\ufeff${MD5_OF_ABC}  KRvK.rtbw`, 'utf16le')],
  ])('reads the %s form', async (_, contents) => {
    const digests = await readChecksumList(await writeTestFile('list', contents));

    expect([...digests]).toEqual([['KRvK.rtbw', MD5_OF_ABC]]);
  });

  test.each([
    ['900150  KRvK.rtbw', 'has no valid checksum for KRvK.rtbw'],
    [`KRvK.rtbw: ${MD5_OF_ABC}`, "holds the generator's internal hashes"],
    ['<html></html>', 'lists no .rtbw or .rtbz file'],
  ])('refuses %s', async (contents, message) => {
    await expect(readChecksumList(await writeTestFile('list', contents))).rejects.toThrow(message);
  });
});

// Each count of chunks takes another branch of CityHash. The values are the Syzygy generator's.
test.each([
  [1, '266cbd6ebb02799720648342e2f1710c'],
  [3, 'c9a035b45cd4128b07bc5da61d3d453e'],
  [5, 'f4def37a503581ee79df93fe6545cee0'],
  [28, 'a75d91772b291a9069158517fff3efab'],
  [29, 'bfff8e89b46dd94db74239dc4127c429'],
])('computes the checksum of %i chunks', (chunkCount, expected) => {
  const chunks = Array.from({ length: chunkCount }, (_, chunkIndex) =>
    Uint8Array.from({ length: 64 * (chunkIndex + 1) }, (_byte, offset) => offset),
  );

  expect(combineChunkHashes(chunks.map(hashChunk)).toString('hex')).toBe(expected);
});
