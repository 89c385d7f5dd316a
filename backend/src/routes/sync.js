import {
  GameDeleteSchema,
  GamePutSchema,
  GameReplySchema,
  IdParamsSchema,
  SyncPushReplySchema,
  SyncPushSchema,
  SyncQuerySchema,
  SyncReplySchema,
} from '@rookscout/core/contracts/library.js';
import { applyEdits, applySingleGameEdit } from '../lib/library/applyEdits.js';
import { listChanges } from '../lib/library/listChanges.js';

// The longest game with its review, at three bytes a character, after a full page of other edits.
const MAX_EDITS_BYTES = 12 * 1024 * 1024;

export function createSyncRoutes(services) {
  return [
    {
      method: 'get',
      path: '/sync',
      summary: 'A page of the folders, files and games that changed since a cursor',
      access: 'user',
      query: SyncQuerySchema,
      reply: SyncReplySchema,
      handler: ({ user, query }) => listChanges(services, user, query),
    },
    {
      method: 'post',
      path: '/sync',
      summary: 'Apply a batch of edits to folders, files and games, in order',
      access: 'user',
      body: SyncPushSchema,
      maxBodyBytes: MAX_EDITS_BYTES,
      reply: SyncPushReplySchema,
      handler: ({ user, body }) => applyEdits(services, user, body),
    },
    {
      method: 'put',
      path: '/games/:id',
      summary: 'Create or change a game',
      access: 'user',
      params: IdParamsSchema,
      body: GamePutSchema,
      maxBodyBytes: MAX_EDITS_BYTES,
      reply: GameReplySchema,
      handler: ({ user, params, body }) =>
        applySingleGameEdit(services, user, { ...body, ...params }),
    },
    {
      method: 'delete',
      path: '/games/:id',
      summary: 'Replace a game by a tombstone',
      access: 'user',
      params: IdParamsSchema,
      body: GameDeleteSchema,
      reply: GameReplySchema,
      handler: ({ user, params, body }) =>
        applySingleGameEdit(services, user, { ...body, ...params, deleted: true }),
    },
  ];
}
