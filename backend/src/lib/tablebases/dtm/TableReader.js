// Reads distance-to-mate entries, for the generator and for look-ups alike.
import { generateLegalMoves } from '@rookscout/core/board/legalMoves.js';
import { NO_SQUARE } from '@rookscout/core/board/squares.js';
import { BARE_KINGS, describeMaterial, flipColor, matchPieces } from '../material.js';
import { evaluateAfterMove, readPlacement } from '../positions.js';
import { RANK_MIRROR } from '../symmetry.js';
import { DRAW, NO_ENTRY, rateSuccessor } from './entries.js';
import { BLOCK_BITS, BLOCK_SIZE, MAX_DTM_PIECES, TableLayout } from './TableLayout.js';

/** A table as seen from a list of pieces in any order, with either colour as the stronger side. */
class TableView {
  constructor(pieces, readBlock) {
    const { name, isFlipped } = describeMaterial(pieces);
    this.name = name;
    this.hasTable = name !== BARE_KINGS;
    this.readBlock = readBlock;
    this.blocks = new Map();
    this.layout = new TableLayout(name);
    this.colorFlip = Number(isFlipped);
    this.tableSquares = new Uint8Array(this.layout.pieces.length);
    const tablePieces = isFlipped ? this.layout.pieces.map(flipColor) : this.layout.pieces;
    this.sourceIndexes = matchPieces(tablePieces, pieces);
  }

  readEntry(squares, turn) {
    if (!this.hasTable) return DRAW;
    const { tableSquares, sourceIndexes, colorFlip } = this;
    for (let index = 0; index < tableSquares.length; index++) {
      tableSquares[index] = squares[sourceIndexes[index]] ^ (colorFlip * RANK_MIRROR);
    }
    const entryIndex = this.layout.getIndex(tableSquares, turn ^ colorFlip);
    const blockIndex = entryIndex >> BLOCK_BITS;
    const block = this.blocks.get(blockIndex) ?? this.loadBlock(blockIndex);
    return block === undefined ? NO_ENTRY : block[entryIndex & (BLOCK_SIZE - 1)];
  }

  loadBlock(blockIndex) {
    const block = this.readBlock(this.name, blockIndex);
    this.blocks.set(blockIndex, block);
    return block;
  }
}

/**
 * Keeps every block that `readBlock(tableName, blockIndex)` returns, so it is short-lived. Where
 * that returns undefined, the entries are NO_ENTRY.
 */
export class TableReader {
  constructor(readBlock) {
    this.readBlock = readBlock;
    this.views = new Map();
  }

  /** `pieces` is an array of piece codes, in which a captured piece is EMPTY. */
  getView(pieces) {
    const key = String.fromCharCode(...pieces);
    if (!this.views.has(key)) this.views.set(key, new TableView(pieces, this.readBlock));
    return this.views.get(key);
  }

  readEntry(board) {
    if (board.pieceCount > MAX_DTM_PIECES) return NO_ENTRY;
    if (board.enPassantSquare !== NO_SQUARE) return this.searchEntry(board);
    const { pieces, squares } = readPlacement(board);
    return this.getView(pieces).readEntry(squares, board.turn);
  }

  readEntryAfter(board, move) {
    return evaluateAfterMove(board, move, (child) => this.readEntry(child));
  }

  /** Tables hold no en passant rights, so such a position is rated by its best move. */
  searchEntry(board) {
    const successors = generateLegalMoves(board).map((move) => this.readEntryAfter(board, move));
    if (successors.includes(NO_ENTRY)) return NO_ENTRY;
    const [bestEntry] = successors.sort(
      (left, right) => rateSuccessor(right) - rateSuccessor(left),
    );
    return bestEntry === DRAW ? DRAW : bestEntry + 1;
  }
}
