// Engine positions and results, as they travel to and from the cloud engine and in stored reviews.
import { z } from 'zod';
import { FIFTY_MOVE_PLY_COUNT } from '../engine/enginePosition.js';

const MAX_FEN_LENGTH = 120;

export const MAX_ENGINE_LINE_COUNT = 3;

const UciMoveSchema = z.string().regex(/^([a-h][1-8][a-h][1-8][qrbn]?|0000)$/);

export const EnginePositionSchema = z.object({
  startFen: z.string().max(MAX_FEN_LENGTH),
  moves: z.array(UciMoveSchema).max(FIFTY_MOVE_PLY_COUNT).default([]),
  variant: z.enum(['standard', 'chess960']).default('standard'),
});

export const EngineLineSchema = z
  .object({ scoreCp: z.int().nullable(), mate: z.int().nullable(), pv: z.array(UciMoveSchema) })
  .refine(({ scoreCp, mate }) => scoreCp !== null || mate !== null, 'scoreCp or mate is required');

export const AnalysisSchema = z.object({
  fen: z.string(),
  depth: z.int(),
  nodes: z.int(),
  nodesPerSecond: z.int(),
  lines: z.array(EngineLineSchema),
  isStopped: z.boolean(),
});
