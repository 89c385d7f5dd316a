// Generates one distance-to-mate table. It is a worker thread's task.
import { getPieceColor } from '@rookscout/core/board/pieces.js';
import { getRank, PAWN_STEPS } from '@rookscout/core/board/squares.js';
import { TRIANGLE_SQUARES } from '../symmetry.js';
import { compressBlock, decompressBlock } from './blockCodec.js';
import { SliceSolver } from './SliceSolver.js';
import { readSpilledBlock } from './spilledTables.js';
import { BLOCK_SIZE, TableLayout } from './TableLayout.js';
import { TableReader } from './TableReader.js';

/** Lists the slices, most advanced pawns first, so that a pawn move leads to a solved slice. */
function listSlices(layout) {
  if (layout.pawnCount === 0) {
    return [{ firstGroup: 0, groups: TRIANGLE_SQUARES.map((square) => [square]) }];
  }
  const slices = [];
  for (let group = 0; group < layout.countPawnGroups(); group++) {
    const squares = layout.listPawnSquares(group);
    if (new Set(squares).size < squares.length) continue;
    const advance = squares
      .map((square, index) => getRank(square) * PAWN_STEPS[getPieceColor(layout.pieces[index])])
      .reduce((sum, pawnAdvance) => sum + pawnAdvance);
    slices.push({ firstGroup: group, groups: [squares], advance });
  }
  return slices.sort((left, right) => right.advance - left.advance);
}

/**
 * Returns a Map of compressed blocks by index. `dependencies` holds a spilled table for each name
 * in listDependencies(name). `progressPort` receives `{ completed, total }` messages.
 */
export function generateTable({ name, dependencies, progressPort }) {
  const layout = new TableLayout(name);
  const blocks = new Map();
  const readBlock = (tableName, blockIndex) =>
    decompressBlock(
      tableName === name
        ? blocks.get(blockIndex)
        : readSpilledBlock(dependencies[tableName], blockIndex),
    );

  const slices = listSlices(layout);
  let reportedPercent = -1;
  function reportProgress(solvedSlices) {
    const percent = Math.floor((100 * solvedSlices) / slices.length);
    if (percent > reportedPercent) progressPort.postMessage({ completed: percent, total: 100 });
    reportedPercent = percent;
  }

  for (const [sliceIndex, { firstGroup, groups }] of slices.entries()) {
    const solver = new SliceSolver(layout, groups, new TableReader(readBlock));
    const entries = solver.solve((fraction) => reportProgress(sliceIndex + fraction));
    for (let offset = 0; offset < entries.length; offset += BLOCK_SIZE) {
      const blockIndex = (firstGroup * layout.groupSize + offset) / BLOCK_SIZE;
      blocks.set(blockIndex, compressBlock(entries.subarray(offset, offset + BLOCK_SIZE)));
    }
    reportProgress(sliceIndex + 1);
  }
  return blocks;
}
