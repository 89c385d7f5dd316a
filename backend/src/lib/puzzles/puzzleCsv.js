// Reads Lichess's puzzle CSV. Without a header row, the columns are in the published order.
import { pipeline } from 'node:stream';
import { parseBoard } from '@rookscout/core/board/boardFen.js';
import { formatUci, NO_MOVE } from '@rookscout/core/board/moves.js';
import { getPieceType, PIECE_LETTERS } from '@rookscout/core/board/pieces.js';
import { parseSan } from '@rookscout/core/board/san.js';
import { makeSquare } from '@rookscout/core/board/squares.js';
import { FILE_LETTERS } from '@rookscout/core/chess/fen.js';
import { validateFen } from '@rookscout/core/chess/fenValidation.js';
import { AppError } from '@rookscout/core/contracts/errors.js';
import { PuzzleIdSchema } from '@rookscout/core/contracts/puzzles.js';
import { CsvError, parse } from 'csv-parse';
import { z } from 'zod';

const PUBLISHED_COLUMNS = [
  'puzzleid',
  'fen',
  'moves',
  'rating',
  'ratingdeviation',
  'popularity',
  'nbplays',
  'themes',
];
const CSV_OPTIONS = {
  bom: true,
  delimiter: [',', ';', '\t'],
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 10_000,
  relax_column_count: true,
  relax_quotes: true,
};

const WordListSchema = z.string().transform((text) => text.match(/\w+/g) ?? []);
const RowSchema = z.object({
  puzzleid: PuzzleIdSchema,
  fen: z.string(),
  moves: WordListSchema.refine((moves) => moves.length > 0 && moves.length % 2 === 0),
  rating: z.coerce.number().int().min(100).max(4000),
  ratingdeviation: z.coerce.number().int().min(1).max(1000),
  themes: WordListSchema.default([]),
});

/** Returns the legal move that `uci` spells, with castling in either form, or undefined. */
function findMove(board, uci) {
  const origin = makeSquare(FILE_LETTERS.indexOf(uci[0]), Number(uci[1]) - 1);
  const pieceLetter = PIECE_LETTERS[getPieceType(board.squares[origin])];
  return [pieceLetter + uci, 'O-O', 'O-O-O']
    .map((text) => parseSan(board, text))
    .find((move) => move !== NO_MOVE && [formatUci(move), formatUci(move, true)].includes(uci));
}

/** Returns `ucis` with castling written as the king's move, or null if a move is illegal. */
function normalizeMoves(board, ucis) {
  const normalizedUcis = [];
  for (const uci of ucis) {
    const move = findMove(board, uci);
    if (move === undefined) return null;
    normalizedUcis.push(formatUci(move, false));
    board.play(move);
  }
  return normalizedUcis;
}

function parseRow(columnNames, cells) {
  const entries = columnNames.map((name, index) => [name, cells[index]?.trim()]);
  const { data: row, error } = RowSchema.safeParse(Object.fromEntries(entries));
  if (error) return { problem: `invalid ${error.issues[0].path[0]}` };

  const { fen: previousFen } = validateFen(row.fen, 'standard');
  const board = previousFen && parseBoard(previousFen);
  if (!board) return { problem: 'invalid fen' };
  const moves = normalizeMoves(board, row.moves);
  if (!moves) return { problem: 'illegal move' };

  const { puzzleid: id, rating, ratingdeviation: ratingDeviation, themes } = row;
  return { puzzle: { id, previousFen, moves: moves.join(' '), rating, ratingDeviation, themes } };
}

/** Yields `{ rowNumber, puzzle }`, or `{ rowNumber, problem }` for a row that is not a puzzle. */
export async function* readPuzzleRows({ name, stream }) {
  let columnNames = PUBLISHED_COLUMNS;
  let rowNumber = 0;
  try {
    // A stream error also ends the iteration, so the pipeline's callback has nothing to add.
    for await (const cells of pipeline(stream, parse(CSV_OPTIONS), () => {})) {
      rowNumber++;
      if (cells.some((cell) => /^\s*fen\s*$/i.test(cell))) {
        columnNames = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
      } else if (cells.some((cell) => cell.trim() !== '')) {
        yield { rowNumber, ...parseRow(columnNames, cells) };
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new AppError('invalid_request', `${name}: ${error.message}`)
      : error;
  }
}
