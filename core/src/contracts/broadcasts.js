// Requests, replies and socket events of live broadcasts.
import { z } from 'zod';
import { SPEEDS } from '../masters/facets.js';
import { ColorSchema, VariantSchema } from './common.js';

export const BROADCAST_FORMATS = ['swiss', 'round_robin'];
const ROUND_STATUSES = ['upcoming', 'live', 'finished'];
export const TIE_BREAKS = [
  'direct_encounter',
  'sonneborn_berger',
  'wins',
  'black_wins',
  'koya',
  'buchholz_cut_1',
  'buchholz',
  'opponent_rating_cut_1',
];
const TEAM_TIE_BREAKS = ['game_points', 'sonneborn_berger', 'sonneborn_berger_cut_1'];

const ROOM_PREFIX = 'broadcast:';
const MAX_NAME_LENGTH = 120;
const MAX_DELAY_SECONDS = 3600;

export const getBroadcastRoom = (broadcastId) => ROOM_PREFIX + broadcastId;

/** The payload of `join` and `leave`: a room name, parsed to the broadcast's id. */
export const BroadcastRoomSchema = z
  .string()
  .startsWith(ROOM_PREFIX)
  .transform((room) => room.slice(ROOM_PREFIX.length).toLowerCase())
  .pipe(z.uuid());

export const BroadcastIdParamsSchema = z.object({ id: z.uuid().toLowerCase() });

const NameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

// Strict, because a misspelt `delaySeconds` must not silently mean no delay.
export const NewBroadcastSchema = z.strictObject({
  name: NameSchema,
  location: NameSchema.optional(),
  format: z.enum(BROADCAST_FORMATS).optional(),
  speed: z.enum(SPEEDS).optional(),
  tieBreaks: z.array(z.enum(TIE_BREAKS)).max(TIE_BREAKS.length).optional(),
  delaySeconds: z.int().min(0).max(MAX_DELAY_SECONDS).optional(),
});

export const NewRoundSchema = z.strictObject({
  name: NameSchema,
  startsAt: z.iso.datetime({ offset: true }),
});

function toChangesSchema(schema) {
  return schema.partial().refine((changes) => Object.keys(changes).length > 0, 'has no fields');
}

export const BroadcastChangesSchema = toChangesSchema(NewBroadcastSchema);
export const RoundChangesSchema = toChangesSchema(NewRoundSchema);

const RoundSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  startsAt: z.iso.datetime(),
  status: z.enum(ROUND_STATUSES),
  // The number of the round's latest event.
  sequence: z.int(),
  // Increases whenever the round changes the standings.
  resultRevision: z.int(),
  // The time of the last push, while a live round's feed is overdue.
  staleSince: z.iso.datetime().nullable(),
});

const BroadcastSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  location: z.string().nullable(),
  format: z.enum(BROADCAST_FORMATS),
  speed: z.enum(SPEEDS),
  delaySeconds: z.int(),
  rounds: z.array(RoundSchema),
});

const PlayerSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  fideId: z.string().nullable(),
  title: z.string().nullable(),
  rating: z.int().nullable(),
  team: z.string().nullable(),
});

// The last three are forfeits.
const ResultSchema = z.enum(['*', '1-0', '0-1', '1/2-1/2', '+:-', '-:+', '0-0']);
const MoveSchema = z.object({ uci: z.string(), clockSeconds: z.number().nullable() });
const ScoreSchema = z.object({ evalCp: z.int().nullable(), mate: z.int().nullable() });

const PositionSchema = ScoreSchema.extend({
  gameId: z.uuid(),
  fen: z.string(),
  lastMove: z.string().nullable(),
  // Seconds left when the last move was published, at `movedAt`.
  clocks: z.object({ white: z.number().nullable(), black: z.number().nullable() }),
  movedAt: z.iso.datetime().nullable(),
  ply: z.int(),
  // The ply that the score belongs to. It trails `ply` until the new position is evaluated.
  evalPly: z.int().nullable(),
  recentMoves: z.array(MoveSchema),
  // Increases when published moves are corrected or withdrawn.
  revision: z.int(),
  result: ResultSchema,
  hasIllegalMove: z.boolean(),
});

const BoardSchema = PositionSchema.extend({ white: PlayerSchema, black: PlayerSchema });
const SequencedEventSchema = z.object({ roundId: z.uuid(), sequence: z.int() });

export const BoardEventSchema = SequencedEventSchema.extend(PositionSchema.shape);

export const EvaluationsEventSchema = SequencedEventSchema.extend({
  evaluations: z.array(ScoreSchema.extend({ gameId: z.uuid(), revision: z.int(), ply: z.int() })),
});

/** Also the `broadcast` event and the acknowledgement of `join`. */
export const BroadcastReplySchema = z.object({
  broadcast: BroadcastSchema,
  serverTime: z.iso.datetime(),
});

export const BroadcastListReplySchema = z.object({ broadcasts: z.array(BroadcastSchema) });
export const RoundReplySchema = z.object({ round: RoundSchema });
export const BoardsReplySchema = z.object({ sequence: z.int(), boards: z.array(BoardSchema) });

export const BroadcastGameReplySchema = z.object({
  game: z.object({
    headers: z.record(z.string(), z.string()),
    startFen: z.string(),
    variant: VariantSchema,
    revision: z.int(),
    moves: z.array(MoveSchema.extend(ScoreSchema.shape)),
  }),
});

export const BroadcastPlayerReplySchema = z.object({
  player: PlayerSchema,
  games: z.array(
    z.object({
      gameId: z.uuid(),
      roundId: z.uuid(),
      roundName: z.string(),
      color: ColorSchema,
      opponent: PlayerSchema,
      result: ResultSchema,
    }),
  ),
});

const StandingSchema = z.object({
  rank: z.int(),
  playedCount: z.int(),
  points: z.number(),
  tieBreakValues: z.array(z.number()),
});

export const StandingsReplySchema = z.object({
  tieBreaks: z.array(z.enum(TIE_BREAKS)),
  players: z.array(StandingSchema.extend({ player: PlayerSchema })),
  teamTieBreaks: z.array(z.enum(TEAM_TIE_BREAKS)),
  teams: z.array(StandingSchema.extend({ name: z.string() })),
});

export const PushReplySchema = z.object({
  gameCount: z.int(),
  delaySeconds: z.int(),
  problems: z.array(z.object({ game: z.int(), reason: z.string(), text: z.string() })),
});
