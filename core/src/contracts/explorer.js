// The opening explorer and the master games behind it.
import { z } from 'zod';
import { MAX_RATING, PERIOD_START_YEARS, RATING_STEP, SPEEDS } from '../masters/facets.js';
import { FenTextSchema, optionalParameter } from './common.js';

const MAX_GAME_ID = 2 ** 31 - 1;

const RatingBoundSchema = z.coerce.number().int().min(0).max(MAX_RATING).multipleOf(RATING_STEP);
const SpeedListSchema = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(z.enum(SPEEDS)));

/** The rating filter is `minRating ≤ players' average < maxRating`. `speeds` is comma-separated. */
export const ExplorerQuerySchema = z.object({
  fen: FenTextSchema,
  minRating: optionalParameter(RatingBoundSchema),
  maxRating: optionalParameter(RatingBoundSchema),
  speeds: optionalParameter(SpeedListSchema),
  sinceYear: optionalParameter(z.coerce.number().pipe(z.literal(PERIOD_START_YEARS))),
});

const GameSideSchema = z.object({ name: z.string(), rating: z.number().int().nullable() });

const MasterGameSummarySchema = z.object({
  id: z.number().int(),
  white: GameSideSchema,
  black: GameSideSchema,
  result: z.enum(['1-0', '0-1', '1/2-1/2', '*']),
  /** As in PGN: `2019.03.??`. */
  date: z.string(),
  year: z.number().int().nullable(),
  event: z.string(),
  speed: z.enum(SPEEDS),
  eco: z.string().nullable(),
});

/** `ply` counts the half-moves before the position; `san` is null if the game ended there. */
export const PositionGameSchema = MasterGameSummarySchema.extend({
  ply: z.number().int(),
  san: z.string().nullable(),
});

/** `white`, `draw` and `black` are whole percentages that total 100, or 0 with no games. */
const StatisticsSchema = z.object({
  games: z.number().int(),
  white: z.number().int(),
  draw: z.number().int(),
  black: z.number().int(),
  avgRating: z.number().int().nullable(),
});

/** The totals include games that ended in the position. `databaseGames` counts all games. */
export const ExplorerReplySchema = StatisticsSchema.extend({
  opening: z.object({ eco: z.string(), name: z.string() }).nullable(),
  moves: z.array(StatisticsSchema.extend({ san: z.string(), uci: z.string() })),
  topGames: z.array(PositionGameSchema),
  recentGames: z.array(PositionGameSchema),
  databaseGames: z.number().int(),
  hasSampleGames: z.boolean(),
});

export const MasterGameParamsSchema = z.object({
  id: z.coerce.number().int().min(1).max(MAX_GAME_ID),
});

export const MasterGameReplySchema = z.object({
  game: z.object({ id: z.number().int(), pgn: z.string() }),
});
