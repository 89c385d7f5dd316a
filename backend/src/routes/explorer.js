import {
  ExplorerQuerySchema,
  ExplorerReplySchema,
  MasterGameParamsSchema,
  MasterGameReplySchema,
} from '@rookscout/core/contracts/explorer.js';

export function createExplorerRoutes({ masters, quotas }) {
  return [
    {
      method: 'get',
      path: '/explorer',
      summary: 'Master statistics and games of a position; costs one database query',
      access: 'user',
      query: ExplorerQuerySchema,
      reply: ExplorerReplySchema,
      handler: ({ query, user }) => quotas.spend(user, 'dbQuery', () => masters.explore(query)),
    },
    {
      method: 'get',
      path: '/master-games/:id',
      summary: 'One master game as PGN',
      access: 'user',
      params: MasterGameParamsSchema,
      reply: MasterGameReplySchema,
      // Opening a game costs no quota, so a rate limit keeps the database from being copied.
      rateLimit: { points: 2000, durationSeconds: 3600 },
      handler: ({ params }) => masters.readGame(params.id),
    },
  ];
}
