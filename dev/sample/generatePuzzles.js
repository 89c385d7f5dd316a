// Writes puzzles.csv in Lichess's layout: `node dev/sample/generatePuzzles.js`. A puzzle is a
// blunder in games.pgn that exactly one move punishes. Its rating is an estimate from its shape.
import { readFile, writeFile } from 'node:fs/promises';
import { countPieces, getFullmoveNumber, getTurn } from '@rookscout/core/chess/fen.js';
import { getMainLine } from '@rookscout/core/chess/game.js';
import { readPgnGames } from '@rookscout/core/chess/pgnReader.js';
import { playUciLine } from '@rookscout/core/chess/rules.js';
import { computeWinPercent } from '@rookscout/core/engine/score.js';
import { createUciClient } from '@rookscout/core/engine/uciClient.js';
import { createDevEngineTransport } from '../serverEngine.js';

const PUZZLE_COUNT = 200;
const SCAN_NODES = 500;
const VERIFICATION_NODES = 80_000;
const FIRST_SCANNED_PLY = 14;
const MAX_SOLVER_MOVES = 4;
const MAX_PERCENT_BEFORE_BLUNDER = 65;
const MIN_WINNING_PERCENT = 80;
const MIN_PERCENT_OVER_SECOND_MOVE = 22;
const CSV_HEADER = 'PuzzleId,FEN,Moves,Rating,RatingDeviation,Themes';

const engine = createUciClient({ startProcess: createDevEngineTransport() });

/** Returns the engine's lines, each with `percent`: the winning chances of the side to move. */
async function searchLines(fen, options) {
  const position = { startFen: fen, moves: [], variant: 'standard' };
  const { lines } = await engine.search({ position, ...options });
  return lines.map((line) => {
    const whitePercent = computeWinPercent(line);
    return { ...line, percent: getTurn(fen) === 'white' ? whitePercent : 100 - whitePercent };
  });
}

/** Follows the best line for as long as the solver has a single winning move. */
async function findSolution(fen, remainingMoveCount = MAX_SOLVER_MOVES) {
  if (remainingMoveCount === 0) return [];
  const [best, second] = await searchLines(fen, { nodes: VERIFICATION_NODES, multiPv: 2 });
  const [move, reply] = playUciLine(fen, best.pv.slice(0, 2));
  if (move?.san.endsWith('#')) return [move];
  const isOnlyMove = second && best.percent - second.percent >= MIN_PERCENT_OVER_SECOND_MOVE;
  if (!isOnlyMove || best.percent < MIN_WINNING_PERCENT) return [];
  const continuation = reply ? await findSolution(reply.fen, remainingMoveCount - 1) : [];
  return continuation.length > 0 ? [move, reply, ...continuation] : [move];
}

async function findPuzzle(game) {
  let previous = null;
  for (const node of getMainLine(game).slice(FIRST_SCANNED_PLY)) {
    const [{ percent }] = await searchLines(node.fen, { nodes: SCAN_NODES });
    const wasUndecided = previous && 100 - previous.percent <= MAX_PERCENT_BEFORE_BLUNDER;
    if (wasUndecided && percent >= MIN_WINNING_PERCENT) {
      const solution = await findSolution(node.fen);
      if (solution.length > 0) return { previousFen: previous.fen, blunder: node, solution };
    }
    previous = { fen: node.fen, percent };
  }
  return null;
}

function getPhase(fen) {
  if (countPieces(fen) <= 16) return 'endgame';
  return getFullmoveNumber(fen) <= 12 ? 'opening' : 'middlegame';
}

function formatRow({ previousFen, blunder, solution }, index) {
  const solverMoveCount = (solution.length + 1) / 2;
  const isQuiet = !/[x+#]/.test(solution[0].san);
  const rating = 300 + 380 * solverMoveCount + 12 * countPieces(blunder.fen) + (isQuiet ? 400 : 0);
  const themes = [
    getPhase(blunder.fen),
    solution.at(-1).san.endsWith('#') && `mateIn${solverMoveCount}`,
    solution.some((move) => move.san.includes('=')) && 'promotion',
  ].filter(Boolean);
  const moves = [blunder, ...solution].map((move) => move.uci).join(' ');
  return [`sample-${index + 1}`, previousFen, moves, rating, 200, themes.join(' ')].join();
}

const puzzles = [];
const pgn = await readFile(new URL('games.pgn', import.meta.url), 'utf8');
for (const { game } of readPgnGames(pgn)) {
  const puzzle = game.result === '1/2-1/2' ? null : await findPuzzle(game);
  if (puzzle) puzzles.push(puzzle);
  if (puzzles.length === PUZZLE_COUNT) break;
}
engine.terminate();
await writeFile(
  new URL('puzzles.csv', import.meta.url),
  [CSV_HEADER, ...puzzles.map(formatRow), ''].join('\n'),
);
