import {
  BoardsReplySchema,
  BroadcastGameReplySchema,
  BroadcastIdParamsSchema,
  BroadcastListReplySchema,
  BroadcastPlayerReplySchema,
  BroadcastReplySchema,
  StandingsReplySchema,
} from '@rookscout/core/contracts/broadcasts.js';
import { listBroadcasts, readBroadcastReply } from '../lib/broadcasts/broadcastList.js';
import { readGame, readPlayerGames } from '../lib/broadcasts/games.js';

const READ_BY_ID = { method: 'get', access: 'user', params: BroadcastIdParamsSchema };

export function createBroadcastRoutes(services) {
  return [
    {
      method: 'get',
      path: '/broadcasts',
      summary: 'Live, upcoming and recent events',
      access: 'user',
      reply: BroadcastListReplySchema,
      handler: async () => ({ broadcasts: await listBroadcasts(services) }),
    },
    {
      ...READ_BY_ID,
      path: '/broadcasts/:id',
      summary: 'An event and its rounds',
      reply: BroadcastReplySchema,
      handler: ({ params }) => readBroadcastReply(services, params.id),
    },
    {
      ...READ_BY_ID,
      path: '/broadcasts/:id/standings',
      summary: 'The standings of an event, with tie-breaks',
      reply: StandingsReplySchema,
      handler: ({ params }) => services.broadcastStandings.readStandings(params.id),
    },
    {
      ...READ_BY_ID,
      path: '/broadcast-rounds/:id/boards',
      summary: 'The boards of a round, and the sequence number that they include',
      reply: BoardsReplySchema,
      handler: ({ params }) => services.broadcastBoards.readBoards(params.id),
    },
    {
      ...READ_BY_ID,
      path: '/broadcast-games/:id',
      summary: 'The moves of a game, with clocks and evaluations',
      reply: BroadcastGameReplySchema,
      handler: async ({ params }) => ({ game: await readGame(services, params.id) }),
    },
    {
      ...READ_BY_ID,
      path: '/broadcast-players/:id',
      summary: "A player's games in one event",
      reply: BroadcastPlayerReplySchema,
      handler: ({ params }) => readPlayerGames(services, params.id),
    },
  ];
}
