// Endgame tablebases. Every value is from the view of the side to move, and a move's values
// describe the position after it, so a winning move has the category 'loss'.
import { z } from 'zod';
import { countPieces, hasCastlingRights } from '../chess/fen.js';
import { FenTextSchema } from './common.js';

export const MAX_TABLEBASE_PIECES = 7;

/**
 * From best to worst. The fifty-move rule draws a cursed win or a blessed loss. 'maybe' means that
 * the server's tables cannot tell whether it does.
 */
export const CATEGORIES = [
  'win',
  'maybe-win',
  'cursed-win',
  'draw',
  'blessed-loss',
  'maybe-loss',
  'loss',
];

/** Returns `category` from the opponent's view. An unknown one stays null. */
export const invertCategory = (category) =>
  category && CATEGORIES.at(-1 - CATEGORIES.indexOf(category));

export const isTablebasePosition = (fen) =>
  countPieces(fen) <= MAX_TABLEBASE_PIECES && !hasCastlingRights(fen);

export const TablebaseQuerySchema = z.object({ fen: FenTextSchema });

const OutcomeSchema = z.object({
  /** Takes the halfmove clock into account. */
  category: z.enum(CATEGORIES).nullable(),
  /** At a halfmove clock of 0: 2 win, 1 cursed win, 0 draw, -1 blessed loss, -2 loss. */
  wdl: z.int().min(-2).max(2).nullable(),
  /** Plies to the next capture, pawn move or mate; negative when losing. */
  dtz: z.int().nullable(),
  /** Plies to mate without the fifty-move rule; negative when losing. */
  dtm: z.int().nullable(),
  /** Whether the mate in `dtm` plies holds under the fifty-move rule too. */
  isDtmExact: z.boolean(),
});

export const TablebaseReplySchema = OutcomeSchema.extend({
  /** Best first. */
  moves: z.array(
    OutcomeSchema.extend({ uci: z.string(), san: z.string(), isZeroing: z.boolean() }),
  ),
  /** A table is being generated or verified, so a later request will know more. */
  isPreparing: z.boolean(),
});
