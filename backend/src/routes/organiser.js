import {
  BroadcastChangesSchema,
  BroadcastIdParamsSchema,
  BroadcastReplySchema,
  NewBroadcastSchema,
  NewRoundSchema,
  PushReplySchema,
  RoundChangesSchema,
  RoundReplySchema,
} from '@rookscout/core/contracts/broadcasts.js';
import { EmptyReplySchema } from '@rookscout/core/contracts/common.js';
import { PGN_MIME_TYPE } from '@rookscout/core/contracts/library.js';

const MAX_PUSH_BYTES = 4 * 1024 * 1024;
const CHANGE_BY_ID = { access: 'organiser', params: BroadcastIdParamsSchema };
const DELETE_BY_ID = { ...CHANGE_BY_ID, method: 'delete', reply: EmptyReplySchema };

export function createOrganiserRoutes({ organiserActions, broadcastFeed }) {
  return [
    {
      method: 'post',
      path: '/broadcasts',
      summary: 'Create an event',
      access: 'organiser',
      body: NewBroadcastSchema,
      reply: BroadcastReplySchema,
      handler: ({ user, body }) => organiserActions.createBroadcast(user, body),
    },
    {
      ...CHANGE_BY_ID,
      method: 'patch',
      path: '/broadcasts/:id',
      summary: "Change an event's details or delay",
      body: BroadcastChangesSchema,
      reply: BroadcastReplySchema,
      handler: ({ user, params, body }) => organiserActions.changeBroadcast(user, params.id, body),
    },
    {
      ...DELETE_BY_ID,
      path: '/broadcasts/:id',
      summary: 'Delete an event and its games',
      handler: ({ user, params }) => organiserActions.deleteBroadcast(user, params.id),
    },
    {
      ...CHANGE_BY_ID,
      method: 'post',
      path: '/broadcasts/:id/rounds',
      summary: 'Add a round to an event',
      body: NewRoundSchema,
      reply: RoundReplySchema,
      handler: ({ user, params, body }) => organiserActions.createRound(user, params.id, body),
    },
    {
      ...CHANGE_BY_ID,
      method: 'patch',
      path: '/broadcast-rounds/:id',
      summary: "Change a round's name or start",
      body: RoundChangesSchema,
      reply: RoundReplySchema,
      handler: ({ user, params, body }) => organiserActions.changeRound(user, params.id, body),
    },
    {
      ...DELETE_BY_ID,
      path: '/broadcast-rounds/:id',
      summary: 'Delete a round and its games',
      handler: ({ user, params }) => organiserActions.deleteRound(user, params.id),
    },
    {
      ...CHANGE_BY_ID,
      method: 'post',
      path: '/broadcast-rounds/:id/pgn',
      summary: "Push the current PGN of a round's games",
      bodyType: PGN_MIME_TYPE,
      maxBodyBytes: MAX_PUSH_BYTES,
      reply: PushReplySchema,
      handler: ({ user, params, body }) => broadcastFeed.pushPgn(user, params.id, body),
    },
    {
      ...DELETE_BY_ID,
      path: '/broadcast-games/:id',
      summary: 'Delete a game that was pushed by mistake',
      handler: ({ user, params }) => organiserActions.deleteGame(user, params.id),
    },
  ];
}
