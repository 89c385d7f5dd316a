// The cloud engine's calls and socket events.
import { z } from 'zod';
import { AnalysisSchema, EnginePositionSchema, MAX_ENGINE_LINE_COUNT } from './engine.js';

export const CLOUD_SESSION_STATES = ['starting', 'running', 'stopping', 'stopped', 'failed'];
const CLOUD_STOP_REASONS = [
  'user',
  'app_closed',
  'idle',
  'no_heartbeat',
  'spending_cap',
  'credit_limit',
  'worker_lost',
  'engine_failed',
];
export const CLOUD_HEARTBEAT_INTERVAL_MS = 10_000;
export const CLOUD_HEARTBEAT_TIMEOUT_MS = 60_000;

export const CLOUD_EVENTS = {
  // From the app
  attach: 'cloud:attach',
  search: 'cloud:search',
  // From the server
  analysis: 'cloud:analysis',
  session: 'cloud:session',
};

const MAX_SEARCH_DEPTH = 245;

const CloudSessionSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  state: z.enum(CLOUD_SESSION_STATES),
  startedAt: z.iso.datetime(),
  stoppedAt: z.iso.datetime().nullable(),
  stopReason: z.enum(CLOUD_STOP_REASONS).nullable(),
  elapsedMs: z.int(),
  billedMinutes: z.int(),
  maxMinutes: z.int(),
  ratePerMinuteCents: z.int(),
  costCents: z.int(),
  currency: z.string(),
});

export const CloudSessionReplySchema = z.object({ session: CloudSessionSchema.nullable() });

export const CloudStatusReplySchema = z.object({
  ratePerMinuteCents: z.int(),
  currency: z.string(),
  month: z.object({ costCents: z.int(), limitCents: z.int() }),
  // What a session would get now, or null if no worker is free.
  engine: z.object({ threads: z.int(), hashMb: z.int() }).nullable(),
  sessions: z.array(CloudSessionSchema),
});

export const CloudStartSchema = z.object({
  capCents: z.int32().min(1).nullish(),
  // The rate that the user was shown. The start is refused if the rate is now higher.
  acceptedRateCents: z.int32().optional(),
});

export const CloudStopSchema = z.object({
  // Without it, a delayed stop could end the user's next session.
  sessionId: z.uuid().optional(),
  reason: z.enum(['user', 'app_closed']).default('user'),
});

export const CloudSessionReferenceSchema = z.object({ sessionId: z.uuid() });

export const CloudSearchEventSchema = CloudSessionReferenceSchema.extend({
  // Rises with each event of a socket, and returns with the results.
  sequence: z.int32().min(1),
  // Null stops the current search.
  search: z
    .strictObject({
      position: EnginePositionSchema,
      multiPv: z.int().min(1).max(MAX_ENGINE_LINE_COUNT).default(1),
      depth: z.int().min(1).max(MAX_SEARCH_DEPTH).optional(),
      nodes: z.int().min(1).optional(),
    })
    .nullable(),
});

export const CloudAnalysisEventSchema = z.object({
  sequence: z.int(),
  analysis: AnalysisSchema,
  isFinal: z.boolean(),
});
