// Retrograde analysis of a slice: the positions that quiet moves connect. That is one group of a
// table with pawns, or the whole of a table without.
//
// Results spread backwards from the mates, one ply at a time. A position is won as soon as one
// successor is lost, and lost once all its successors are won. What stays undecided is drawn.
import { isInCheck } from '@rookscout/core/board/attacks.js';
import { BLACK, WHITE } from '@rookscout/core/board/pieces.js';
import { CHECKMATED, DRAW, isLoss, MAX_ENTRY, NO_ENTRY } from './entries.js';
import { IndexList } from './IndexList.js';
import { PositionCursor } from './PositionCursor.js';
import { QuietMoves } from './QuietMoves.js';
import { ZeroingMoves } from './ZeroingMoves.js';

// Open counts that stand for a state. No position has this many moves.
const ILLEGAL = 255;
const DECIDED = 254;
const CANNOT_LOSE = 253;
const UNCOUNTED = 252;

/** The part of a slice's time that passes before propagation, roughly. */
const SCAN_SHARE = 0.3;

const createListPerEntry = () => Array.from({ length: MAX_ENTRY + 1 }, () => new IndexList());

export class SliceSolver {
  /** `groups` holds the leading pieces' squares for each group of the slice. */
  constructor(layout, groups, reader) {
    this.layout = layout;
    this.groups = groups;
    this.cursor = new PositionCursor(layout);
    const pawnSquares = groups[0].slice(0, layout.pawnCount);
    // Two buffers, since successors are counted while predecessors are being visited.
    this.quietMoves = new QuietMoves(layout, pawnSquares);
    this.retractions = new QuietMoves(layout, pawnSquares);
    this.zeroingMoves = new ZeroingMoves(this.cursor, reader);
    this.entries = new Uint8Array(groups.length * layout.groupSize);
    /** Per position, the moves not yet known to lose. All zeroing moves count as one. */
    this.openCounts = new Uint8Array(this.entries.length).fill(ILLEGAL);
    this.decidedCount = 0;
    this.positionsByEntry = createListPerEntry();
    this.positionsByZeroingSuccessor = createListPerEntry();
  }

  /** Returns the slice's entries. `onProgress` receives estimates from 0 to 1. */
  solve(onProgress) {
    this.groups.forEach((_, group) => this.markLegalPositions(group));
    this.groups.forEach((_, group) => {
      this.scanGroup(group);
      onProgress((SCAN_SHARE * (group + 1)) / this.groups.length);
    });
    for (let entry = CHECKMATED; entry < MAX_ENTRY; entry++) {
      this.propagateEntry(entry);
      onProgress(SCAN_SHARE + ((1 - SCAN_SHARE) * this.decidedCount) / this.entries.length);
    }
    return this.entries;
  }

  markLegalPositions(group) {
    const { openCounts, cursor } = this;
    const { groupSize, turnBit } = this.layout;
    cursor.visitGroup(this.groups[group], (packedSquares) => {
      const index = group * groupSize + packedSquares;
      if (!isInCheck(cursor.board, BLACK)) openCounts[index] = UNCOUNTED;
      if (!isInCheck(cursor.board, WHITE)) openCounts[index + turnBit] = UNCOUNTED;
    });
  }

  scanGroup(group) {
    const { groupSize, turnBit } = this.layout;
    this.cursor.visitGroup(this.groups[group], (packedSquares) => {
      for (let turn = WHITE; turn <= BLACK; turn++) {
        const index = group * groupSize + turn * turnBit + packedSquares;
        if (this.openCounts[index] !== ILLEGAL) this.scanPosition(index, turn);
      }
    });
  }

  /** Queues the position's best zeroing move, or detects checkmate. */
  scanPosition(index, turn) {
    const { openCounts } = this;
    this.cursor.board.turn = turn;
    const successor = this.zeroingMoves.findBestSuccessor();
    if (successor === NO_ENTRY) {
      const isChecked = openCounts[index ^ this.layout.turnBit] === ILLEGAL;
      if (isChecked && this.countQuietMoves(index) === 0) this.recordEntry(index, CHECKMATED);
      return;
    }
    if (successor !== DRAW) this.positionsByZeroingSuccessor[successor].addIndex(index);
    const canLose = successor !== DRAW && !isLoss(successor);
    openCounts[index] = canLose ? this.countQuietMoves(index) + 1 : CANNOT_LOSE;
  }

  getTurn(index) {
    return (index & this.layout.turnBit) === 0 ? WHITE : BLACK;
  }

  countQuietMoves(index) {
    const { quietMoves, openCounts } = this;
    const neighborCount = quietMoves.findNeighbors(index, this.getTurn(index));
    let moveCount = 0;
    for (let offset = 0; offset < neighborCount; offset++) {
      if (openCounts[quietMoves.neighbors[offset]] !== ILLEGAL) moveCount++;
    }
    return moveCount;
  }

  recordEntry(index, entry) {
    this.entries[index] = entry;
    this.openCounts[index] = DECIDED;
    this.decidedCount++;
    this.positionsByEntry[entry].addIndex(index);
  }

  propagateEntry(entry) {
    this.positionsByZeroingSuccessor[entry].forEach((index) => this.applySuccessor(index, entry));
    this.positionsByZeroingSuccessor[entry] = null;
    this.positionsByEntry[entry].forEach((index) => this.updatePredecessors(index, entry));
    this.positionsByEntry[entry] = null;
  }

  updatePredecessors(index, entry) {
    const { neighbors } = this.retractions;
    const neighborCount = this.retractions.findNeighbors(index, this.getTurn(index) ^ 1);
    for (let offset = 0; offset < neighborCount; offset++) {
      this.applySuccessor(neighbors[offset], entry);
    }
  }

  applySuccessor(index, successor) {
    const { openCounts } = this;
    if (openCounts[index] >= DECIDED) return;
    if (isLoss(successor) || this.closeMove(index) === 0) this.recordEntry(index, successor + 1);
  }

  /** Returns the new open count. Most positions are won or drawn before they need one. */
  closeMove(index) {
    const { openCounts } = this;
    if (openCounts[index] === UNCOUNTED) openCounts[index] = this.countQuietMoves(index);
    return openCounts[index] === CANNOT_LOSE ? CANNOT_LOSE : --openCounts[index];
  }
}
