// Parses the header of a Syzygy file. A file has one section for each stored side to move and,
// with pawns, for each file a–d of the leading pawn. Each part of the header covers all sections
// before the next part begins.
import { BLACK, makePiece, PAWN, WHITE } from '@rookscout/core/board/pieces.js';
import { isPawn, parseTableName } from '../material.js';
import { CHECKSUM_SIZE, CONTENT_ALIGNMENT } from './checksum/fileChecksum.js';
import { CompressedValues } from './CompressedValues.js';
import { createPositionIndexer } from './positionIndexer.js';
import { FileCursor } from './TableFile.js';

export const SECTION_FLAGS = {
  blackToMove: 1,
  hasDistanceMaps: 2,
  winsInPlies: 4,
  lossesInPlies: 8,
  hasWideMaps: 16,
  hasSingleValue: 128,
};

const MAGIC_NUMBERS = { rtbw: 0x5d23e871, rtbz: 0xa50c66d7 };
const BOTH_SIDES_FLAG = 1;
const PAWN_FILES = [0, 1, 2, 3];
/** The results that the distance maps belong to, in file order. */
const MAPPED_RESULTS = [2, -2, 1, -1];

const formatSorted = (pieces) => pieces.toSorted().join();

/** Each byte describes White to move in its low half, and Black to move in its high half. */
function readPieceOrders(cursor, { material, pawnFile, turns }) {
  const hasOpposingPawns = [WHITE, BLACK].every((color) =>
    material.includes(makePiece(color, PAWN)),
  );
  const digitBytes = [...cursor.readBytes(hasOpposingPawns ? 2 : 1)];
  const pieceBytes = [...cursor.readBytes(material.length)];
  return turns.map((turn) => {
    const getHalf = (byte) => (byte >> (4 * turn)) & 0xf;
    const pieces = pieceBytes.map(getHalf);
    const hasMaterial = formatSorted(pieces) === formatSorted(material);
    cursor.file.assertIntact(hasMaterial, 'its pieces do not match its name');
    const digitPositions = digitBytes.map(getHalf);
    const indexer = createPositionIndexer({ pieces, digitPositions, pawnFile });
    cursor.file.assertIntact(indexer !== null, 'its group order is invalid');
    return { leadingPiece: pieces[0], indexer };
  });
}

function readCoding(cursor) {
  const flags = cursor.readInteger(1);
  return flags & SECTION_FLAGS.hasSingleValue
    ? { flags, singleValue: cursor.readInteger(1), values: null }
    : { flags, singleValue: null, values: new CompressedValues(cursor) };
}

/** Distances are stored as ranks by frequency, with one map back for each result. */
function readDistanceMaps(cursor, flags) {
  if (!(flags & SECTION_FLAGS.hasDistanceMaps)) return null;
  const entrySize = flags & SECTION_FLAGS.hasWideMaps ? 2 : 1;
  const readEntry = () => cursor.readInteger(entrySize);
  cursor.alignTo(entrySize);
  return new Map(
    MAPPED_RESULTS.map((wdl) => [wdl, Array.from({ length: readEntry() }, readEntry)]),
  );
}

function locateData(cursor, sections) {
  const compressed = sections.filter(({ values }) => values !== null);
  for (const { values, indexer } of compressed) {
    values.locateSparseIndex(cursor, indexer.positionCount);
  }
  for (const { values } of compressed) values.locateBlockLengths(cursor);
  for (const { values } of compressed) values.locateBlocks(cursor);
}

function checkFileSize(cursor) {
  const { file } = cursor;
  cursor.alignTo(CONTENT_ALIGNMENT);
  file.assertIntact(cursor.offset + CHECKSUM_SIZE === file.size, 'its size contradicts its header');
}

/** Returns the sections as `[pawnFile][turn]`. `extension` is 'rtbw' or 'rtbz'. */
export function readSections(file, name, extension) {
  const cursor = new FileCursor(file);
  file.assertIntact(cursor.readInteger(4) === MAGIC_NUMBERS[extension], 'it has no Syzygy header');
  const hasBothSides = cursor.readInteger(1) & BOTH_SIDES_FLAG && extension === 'rtbw';
  const turns = hasBothSides ? [WHITE, BLACK] : [WHITE];
  const material = parseTableName(name);
  const sectionsByFile = (material.some(isPawn) ? PAWN_FILES : [0]).map((pawnFile) =>
    readPieceOrders(cursor, { material, pawnFile, turns }),
  );
  cursor.alignTo(2);

  const sections = sectionsByFile.flat();
  for (const section of sections) Object.assign(section, readCoding(cursor));
  if (extension === 'rtbz') {
    for (const section of sections) section.distanceMaps = readDistanceMaps(cursor, section.flags);
    cursor.alignTo(2);
  }
  locateData(cursor, sections);
  checkFileSize(cursor);
  return sectionsByFile;
}
