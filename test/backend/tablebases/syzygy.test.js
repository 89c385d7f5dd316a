import { mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseBoard } from '@rookscout/core/board/boardFen.js';
import { PIECE_LETTERS } from '@rookscout/core/board/pieces.js';
import fc from 'fast-check';
import { getEdgeDistance } from '../../../backend/src/lib/tablebases/syzygy/leadingGroup.js';
import { createPositionIndexer } from '../../../backend/src/lib/tablebases/syzygy/positionIndexer.js';
import { createSyzygyReader } from '../../../backend/src/lib/tablebases/syzygy/syzygyReader.js';
import { findTableFiles } from '../../../backend/src/lib/tablebases/syzygy/tableDirectory.js';
import { readChecksumList } from '../../../backend/src/lib/tablebases/syzygy/verifyFiles.js';
import { runAdmin } from '../../support/runAdmin.js';
import { createTestDatabase } from '../../support/testDatabase.js';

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

/** Writes a sparse KRvK.rtbw whose wins are in the last of 65,537 blocks of 64 KB. */
async function writeLargeTable() {
  const [blockCount, blockSize, valueCount] = [65_537, 65_536, 31_336];
  const fields = {
    magicAndFlags: '71e8235d 01',
    pieceOrder: '00 6644ee 00',
    whiteLayout: '00 10 0f 00 01000100',
    whiteCode: '01 01 0000',
    drawAndWinSymbols: '0200 02f0ff 04f0ff',
    blackAlwaysLoses: '80 00',
    sparseIndex: '00000100 0040',
  };
  const header = Buffer.from(Object.values(fields).join('').replaceAll(' ', ''), 'hex');
  const head = Buffer.concat([header, Buffer.alloc(2 * blockCount)]);
  head.writeUInt16LE(valueCount - 1, head.length - 2);
  const lastBlock = Buffer.alloc(blockSize).fill(0xff, 0, valueCount / 8);
  const position = Math.ceil(head.length / 64) * 64 + (blockCount - 1) * blockSize;

  const file = await open(await writeTestFile('KRvK.rtbw', head), 'r+');
  await file.write(Buffer.concat([lastBlock, Buffer.alloc(16, 1)]), { position });
  await file.close();
}

test('reads a block that lies beyond 4 GB', async () => {
  await writeLargeTable();
  const reader = createSyzygyReader(findTableFiles(directory));

  expect(reader.probeWithMoves(parseBoard('8/8/8/4k3/8/8/8/KR6 w - -'))[0].wdl).toBe(2);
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

test('tablebases verify names a damaged file, and leaves it out of the coverage', async () => {
  await writeTestFile('KRvK.rtbw', 'abc');
  await writeTestFile('KQvK.rtbw', 'abd');
  const listPath = await writeTestFile('list', `${MD5_OF_ABC} KRvK.rtbw\n${MD5_OF_ABC} KQvK.rtbw`);
  const database = await createTestDatabase();
  const { exitCode, stdout } = await runAdmin(database.url, ['tablebases', 'verify', listPath], {
    SYZYGY_PATH: directory,
  }).finally(database.drop);

  expect(exitCode).toBe(1);
  expect(stdout).toContain('Damaged, and no longer used: KQvK.rtbw');
  expect(stdout).toContain('3 pieces, Syzygy results: 1 of 5; missing KQvK, KBvK, KNvK, KPvK');
});
