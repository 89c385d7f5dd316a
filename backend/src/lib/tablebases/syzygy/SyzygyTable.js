// One Syzygy file: .rtbw holds results, and .rtbz distances to zeroing. Stored values are not
// final answers; prober.js completes them.
import { isPawn } from '../material.js';
import { FIFTY_MOVE_PLIES, WDL } from '../outcomes.js';
import { getEdgeDistance } from './leadingGroup.js';
import { readSections, SECTION_FLAGS } from './readSections.js';

const RESULT_OFFSET = 2;
const PLY_FLAGS_BY_RESULT = {
  [WDL.win]: SECTION_FLAGS.winsInPlies,
  [WDL.loss]: SECTION_FLAGS.lossesInPlies,
};

const readValue = ({ singleValue, values, indexer }, position) =>
  singleValue ?? values.readValue(indexer.getIndex(position));

/** A `position` is `{ pieces, squares, turn }`, with the colours of the table's name. */
export class SyzygyTable {
  constructor(file, name, extension) {
    const [whiteSide, blackSide] = name.split('v');
    this.file = file;
    this.sectionsByFile = readSections(file, name, extension);
    /** With equal material, only White to move is stored. */
    this.isSymmetric = whiteSide === blackSide;
  }

  findSections({ pieces, squares }) {
    const { leadingPiece } = this.sectionsByFile[0][0];
    if (!isPawn(leadingPiece)) return this.sectionsByFile[0];
    const pawnSquares = squares.filter((_, index) => pieces[index] === leadingPiece);
    return this.sectionsByFile[Math.min(...pawnSquares.map(getEdgeDistance))];
  }

  readResult(position) {
    const wdl = readValue(this.findSections(position)[position.turn], position) - RESULT_OFFSET;
    this.file.assertIntact(wdl <= RESULT_OFFSET, 'a result is out of range');
    return wdl;
  }

  /**
   * Returns `{ plies, isRounded }` for a position whose result is `wdl`, or null if the file holds
   * only the other side to move. A rounded distance is stored in moves, and may be one ply short.
   */
  readDistance(position, wdl) {
    const [section] = this.findSections(position);
    const storedTurn = section.flags & SECTION_FLAGS.blackToMove;
    const servesBothSides = this.isSymmetric && !isPawn(section.leadingPiece);
    if (storedTurn !== position.turn && !servesBothSides) return null;

    const value = readValue(section, position);
    const distance = section.distanceMaps ? section.distanceMaps.get(wdl)[value] : value;
    this.file.assertIntact(distance !== undefined, 'a distance is out of range');
    const isRounded = !(section.flags & (PLY_FLAGS_BY_RESULT[wdl] ?? 0));
    const minPlies = Math.abs(wdl) === WDL.cursedWin ? FIFTY_MOVE_PLIES + 1 : 1;
    return { plies: minPlies + (isRounded ? 2 * distance : distance), isRounded };
  }
}
