// Move rules against the published perft tables. PERFT_MAX_NODES raises the depth that is checked.
import { readdirSync, readFileSync } from 'node:fs';
import { validateFen } from '@rookscout/core/chess/fenValidation.js';
import { parseMoveText } from '@rookscout/core/chess/moveText.js';
import { createPosition } from '@rookscout/core/chess/position.js';
import { describeWithCorpus, resolveCorpusPath } from '../support/corpus.js';

const NODES_PER_TABLE = Number(process.env.PERFT_MAX_NODES ?? 700_000);
const MIN_NODES_PER_POSITION = 250;

/** Reads both table formats: "FEN ;D1 20 ;D2 400" on one line, and "epd FEN" with "perft 1 20" lines. */
function readTable(fileName) {
  const text = readFileSync(resolveCorpusPath('perft', fileName), 'utf8').replace(/^#.*/gm, '');
  const entryPattern = /((?:\w+\/){7}[^;\r\n]+)((?:\s*(?:;\s*D|perft )\d+ \d+)+)/g;
  return Array.from(text.matchAll(entryPattern), ([, fen, counts]) => ({
    fen,
    counts: Array.from(counts.matchAll(/(\d+) (\d+)/g), (match) => match.slice(1).map(Number)),
  }));
}

// A table means Chess960 wherever its castling rights are impossible in standard chess.
function openPosition(text) {
  const { fen } = validateFen(text, 'chess960');
  return createPosition(fen, fen === validateFen(text, 'standard').fen ? 'standard' : 'chess960');
}

// Each move is found again from its SAN, so this covers the PGN reader's path as well.
function countLeaves(position, depth) {
  if (depth === 1) return position.listLegalMoves().length;
  let leafCount = 0;
  for (const { san } of position.listLegalMoves()) {
    if (position.playMove(parseMoveText(san))?.san !== san) {
      throw new Error(`${san} did not replay`);
    }
    leafCount += countLeaves(position, depth - 1);
    position.undoMove();
  }
  return leafCount;
}

describeWithCorpus('perft', () => {
  // chess960.perft holds the same positions as chess960.epd.
  const fileNames = readdirSync(resolveCorpusPath('perft')).filter(
    (name) => name !== 'chess960.perft',
  );

  test.each(fileNames)('%s', (fileName) => {
    const entries = readTable(fileName);
    const maxLeafCount = Math.max(NODES_PER_TABLE / entries.length, MIN_NODES_PER_POSITION);
    const checks = entries.flatMap(({ fen, counts }) => {
      const [depth, expected] = counts.findLast(([, count]) => count <= maxLeafCount) ?? [];
      if (!depth) return [];
      return { fen, expected, actual: countLeaves(openPosition(fen), depth) };
    });
    expect(checks.length).toBeGreaterThan(0);
    expect(checks.filter(({ expected, actual }) => expected !== actual)).toEqual([]);
  });
});
