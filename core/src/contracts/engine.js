// Engine positions and results, as they travel to and from the cloud engine and in stored reviews.
import { z } from 'zod';
import { UCI_PATTERN } from '../chess/moveText.js';
import { FIFTY_MOVE_PLY_COUNT } from '../engine/enginePosition.js';
import { FenTextSchema, VariantSchema } from './common.js';

export const MAX_ENGINE_LINE_COUNT = 3;

const UciMoveSchema = z.string().regex(UCI_PATTERN);

export const EnginePositionSchema = z.object({
  startFen: FenTextSchema,
  moves: z.array(UciMoveSchema).max(FIFTY_MOVE_PLY_COUNT).default([]),
  variant: VariantSchema.default('standard'),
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
