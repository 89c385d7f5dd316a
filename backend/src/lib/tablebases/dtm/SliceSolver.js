// Retrograde analysis of a slice: the positions that quiet moves connect. That is one group of a
// table with pawns, or the whole of a table without.
//
// Results spread backwards from the mates, one ply at a time. A position is won as soon as one
// successor is lost, and lost once all its successors are won. What stays undecided is drawn.
import { isInCheck } from '@rookscout/core/board/attacks.js';
import { BLACK, getPieceColor, WHITE } from '@rookscout/core/board/pieces.js';
import { isKing } from '../material.js';
import { CHECKMATED, DRAW, isLoss, MAX_ENTRY, NO_ENTRY } from './entries.js';
import { IndexList } from './IndexList.js';
import { PositionCursor } from './PositionCursor.js';
import { QuietMoves } from './QuietMoves.js';
import { ZeroingMoves } from './ZeroingMoves.js';

/** The open count of an illegal or decided position. */
const CLOSED = 0;
/** An open count that exceeds any number of moves, and so never runs out. */
const CANNOT_LOSE = 255;

const createListPerEntry = () => Array.from({ length: MAX_ENTRY + 1 }, () => new IndexList());

export class SliceSolver {
  /** `groups` holds the leading pieces' squares for each group of the slice. */
  constructor(layout, groups, reader) {
    this.layout = layout;
    this.groups = groups;
    this.cursor = new PositionCursor(layout);
    this.quietMoves = new QuietMoves(layout, groups[0].slice(0, layout.pawnCount));
    this.zeroingMoves = new ZeroingMoves(this.cursor, reader);
    this.hasBareKing = [WHITE, BLACK].map((color) =>
      layout.pieces.every((piece) => isKing(piece) || getPieceColor(piece) !== color),
    );
    this.entries = new Uint8Array(groups.length * layout.groupSize);
    /** Per position, the moves not yet known to lose. All zeroing moves count as one. */
    this.openCounts = new Uint8Array(this.entries.length);
    this.positionsByEntry = createListPerEntry();
    this.positionsByZeroingSuccessor = createListPerEntry();
  }

  /** Returns the slice's entries. `onGroupScanned` is called once for each group. */
  solve(onGroupScanned) {
    this.groups.forEach((_, group) => this.markLegalPositions(group));
    this.groups.forEach((_, group) => {
      this.scanGroup(group);
      onGroupScanned();
    });
    for (let entry = CHECKMATED; entry < MAX_ENTRY; entry++) this.propagateEntry(entry);
    return this.entries;
  }

  markLegalPositions(group) {
    const { openCounts, cursor } = this;
    const { groupSize, turnBit } = this.layout;
    cursor.visitGroup(this.groups[group], (packedSquares) => {
      const index = group * groupSize + packedSquares;
      if (!isInCheck(cursor.board, BLACK)) openCounts[index] = CANNOT_LOSE;
      if (!isInCheck(cursor.board, WHITE)) openCounts[index + turnBit] = CANNOT_LOSE;
    });
  }

  scanGroup(group) {
    const { groupSize, turnBit } = this.layout;
    this.cursor.visitGroup(this.groups[group], (packedSquares) => {
      for (let turn = WHITE; turn <= BLACK; turn++) {
        const index = group * groupSize + turn * turnBit + packedSquares;
        if (this.openCounts[index] !== CLOSED) this.scanPosition(index, turn);
      }
    });
  }

  /** Queues the position's best zeroing move, counts its moves, and detects checkmate. */
  scanPosition(index, turn) {
    const { board } = this.cursor;
    board.turn = turn;
    const successor = this.zeroingMoves.findBestSuccessor();
    if (successor === DRAW) return;
    const hasZeroingMove = successor !== NO_ENTRY;
    if (hasZeroingMove) this.positionsByZeroingSuccessor[successor].addIndex(index);
    if (this.hasBareKing[turn ^ 1] || (hasZeroingMove && isLoss(successor))) return;

    const moveCount = this.countQuietMoves(index, turn) + (hasZeroingMove ? 1 : 0);
    if (moveCount > 0) this.openCounts[index] = moveCount;
    // A checkmate stays open, so that the rest of the scan counts the moves to it as legal.
    else if (isInCheck(board, turn)) this.recordEntry(index, CHECKMATED);
  }

  countQuietMoves(index, turn) {
    const { quietMoves, openCounts } = this;
    const neighborCount = quietMoves.findNeighbors(index, turn);
    let moveCount = 0;
    for (let offset = 0; offset < neighborCount; offset++) {
      if (openCounts[quietMoves.neighbors[offset]] !== CLOSED) moveCount++;
    }
    return moveCount;
  }

  recordEntry(index, entry) {
    this.entries[index] = entry;
    this.positionsByEntry[entry].addIndex(index);
  }

  propagateEntry(entry) {
    this.positionsByZeroingSuccessor[entry].forEach((index) => this.applySuccessor(index, entry));
    this.positionsByZeroingSuccessor[entry] = null;
    this.positionsByEntry[entry].forEach((index) => this.updatePredecessors(index, entry));
    this.positionsByEntry[entry] = null;
  }

  updatePredecessors(index, entry) {
    const { neighbors } = this.quietMoves;
    const previousTurn = (index & this.layout.turnBit) === 0 ? BLACK : WHITE;
    const neighborCount = this.quietMoves.findNeighbors(index, previousTurn);
    for (let offset = 0; offset < neighborCount; offset++) {
      this.applySuccessor(neighbors[offset], entry);
    }
  }

  applySuccessor(index, successor) {
    const { openCounts } = this;
    if (openCounts[index] === CLOSED) return;
    const openCount = isLoss(successor) ? CLOSED : openCounts[index] - 1;
    openCounts[index] = openCount;
    if (openCount === CLOSED) this.recordEntry(index, successor + 1);
  }
}
