// Schemas that several contracts share.
import { z } from 'zod';
import { COLORS, MAX_FEN_LENGTH } from '../chess/fen.js';

export const EmptyReplySchema = z.object({});
export const ErrorReplySchema = z.looseObject({ error: z.string(), message: z.string() });

export const ColorSchema = z.enum(COLORS);
export const VariantSchema = z.enum(['standard', 'chess960']);

/** Bounds the text only. `validateFen` decides whether it is a legal position. */
export const FenTextSchema = z.string().min(1).max(MAX_FEN_LENGTH);

/** A query parameter that may be absent or empty. */
export const optionalParameter = (schema) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
