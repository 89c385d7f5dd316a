import {
  ExplorerQuerySchema,
  ExplorerReplySchema,
  MasterGameParamsSchema,
  MasterGameReplySchema,
} from '@rookscout/core/contracts/explorer.js';
import {
  GameSearchQuerySchema,
  GameSearchReplySchema,
} from '@rookscout/core/contracts/gameSearch.js';

export function createExplorerRoutes({ masters, gameSearch, quotas, cursors }) {
  function searchGames({ user, requestKey, query: { cursor, ...criteria } }) {
    const binding = { user, scope: ['masterGames', criteria] };
    async function readPage(beforeId) {
      const { nextBeforeId, ...page } = await gameSearch.searchGames({ ...criteria, beforeId });
      return { ...page, nextCursor: nextBeforeId && cursors.encode(binding, nextBeforeId) };
    }
    if (cursor) return readPage(cursors.decode(binding, cursor));
    const kind = criteria.fen ? 'dbQuery' : 'search';
    return quotas.spend(user, kind, () => readPage(), { onceKey: requestKey });
  }

  return [
    {
      method: 'get',
      path: '/explorer',
      summary: 'Master statistics and games of a position; costs one database query',
      access: 'user',
      query: ExplorerQuerySchema,
      reply: ExplorerReplySchema,
      hasIdempotencyKey: true,
      handler: ({ query, user, requestKey }) =>
        quotas.spend(user, 'dbQuery', () => masters.explore(query), { onceKey: requestKey }),
    },
    {
      method: 'get',
      path: '/master-games',
      summary: 'Search master games; costs one search, or with `fen` one database query',
      access: 'user',
      query: GameSearchQuerySchema,
      reply: GameSearchReplySchema,
      rateLimit: { points: 300, durationSeconds: 60 },
      hasIdempotencyKey: true,
      handler: searchGames,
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
