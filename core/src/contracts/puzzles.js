import { z } from 'zod';
import { PUZZLE_THEMES } from '../puzzles/themes.js';

export const MAX_ATTEMPTS_PER_REQUEST = 200;

// A spreadsheet rewrites an id such as 06e87 as 6E+087, which is still usable.
export const PuzzleIdSchema = z.string().regex(/^[\w+.-]{1,32}$/);

const PuzzleSchema = z.object({
  id: PuzzleIdSchema,
  /** The solver is to move in `fen`, which the opponent reached by `lastMove` from `previousFen`. */
  fen: z.string(),
  previousFen: z.string(),
  lastMove: z.string(),
  solution: z.array(z.string()),
  rating: z.number().int(),
  ratingDeviation: z.number().int(),
  themes: z.array(z.string()),
});

const PuzzleProgressSchema = z.object({
  rating: z.number(),
  deviation: z.number(),
  volatility: z.number(),
  attemptCount: z.number().int(),
  solvedCount: z.number().int(),
});

export const PuzzleBatchQuerySchema = z.object({ theme: z.enum(PUZZLE_THEMES).optional() });

export const PuzzleBatchReplySchema = z.object({
  puzzles: z.array(PuzzleSchema),
  progress: PuzzleProgressSchema,
  availableThemes: z.array(z.string()),
});

export const PuzzleAttemptsSchema = z.object({
  attempts: z
    .array(z.object({ puzzleId: PuzzleIdSchema, solved: z.boolean(), at: z.iso.datetime() }))
    .min(1)
    .max(MAX_ATTEMPTS_PER_REQUEST),
});

export const PuzzleProgressReplySchema = z.object({ progress: PuzzleProgressSchema });
