import { TablebaseQuerySchema, TablebaseReplySchema } from '@rookscout/core/contracts/tablebase.js';

export function createTablebaseRoutes({ tablebases }) {
  return [
    {
      method: 'get',
      path: '/tablebase',
      summary: 'Perfect play with up to 7 pieces and no castling rights; costs no quota',
      access: 'user',
      query: TablebaseQuerySchema,
      reply: TablebaseReplySchema,
      handler: ({ query }) => tablebases.lookUpPosition(query.fen),
    },
  ];
}
