// Search in the master database, which also lists all games of a position.
import { z } from 'zod';
import { ColorSchema, FenTextSchema, optionalParameter } from './common.js';
import { ExplorerQuerySchema, PositionGameSchema } from './explorer.js';

export const SEARCHED_RESULTS = ['1-0', '1/2-1/2', '0-1'];
export const MAX_SEARCH_TEXT_LENGTH = 120;
export const MIN_SEARCHED_YEAR = 1400;
export const MAX_SEARCHED_YEAR = 2200;

const TextSchema = optionalParameter(z.string().trim().max(MAX_SEARCH_TEXT_LENGTH));
const YEAR_ERROR = { error: 'invalid_year' };
const YearSchema = optionalParameter(
  z.coerce
    .number(YEAR_ERROR)
    .int(YEAR_ERROR)
    .min(MIN_SEARCHED_YEAR, YEAR_ERROR)
    .max(MAX_SEARCHED_YEAR, YEAR_ERROR),
);

/** `color` is that of `player`. `opening` is a name, an ECO code or a range such as B90-B99. */
export const GameSearchQuerySchema = ExplorerQuerySchema.omit({ sinceYear: true })
  .extend({
    fen: optionalParameter(FenTextSchema),
    player: TextSchema,
    opponent: TextSchema,
    color: optionalParameter(ColorSchema),
    event: TextSchema,
    opening: TextSchema,
    fromYear: YearSchema,
    toYear: YearSchema,
    result: optionalParameter(z.enum(SEARCHED_RESULTS)),
    cursor: optionalParameter(z.string().max(500)),
  })
  .refine(({ fromYear = 0, toYear = Infinity }) => fromYear <= toYear, {
    path: ['toYear'],
    error: 'year_order',
  });

const MatchedNameSchema = z.string().nullable().optional();

/** `matches` names what each given text was taken to mean; null means that nothing matched it. */
export const GameSearchReplySchema = z.object({
  games: z.array(PositionGameSchema.partial({ ply: true, san: true })),
  matches: z.object({
    player: MatchedNameSchema,
    opponent: MatchedNameSchema,
    opening: MatchedNameSchema,
  }),
  nextCursor: z.string().nullable(),
});
