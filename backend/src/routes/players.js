import { EmptyReplySchema } from '@rookscout/core/contracts/common.js';
import {
  DossierReplySchema,
  EntryMatchBodySchema,
  EntryMatchReplySchema,
  PlayerLinkInputSchema,
  PlayerLinkParamsSchema,
  PlayerLinksReplySchema,
  PlayerListReplySchema,
  PlayerParamsSchema,
  PlayerReplySchema,
  PlayerSearchQuerySchema,
  PlayerSearchReplySchema,
} from '@rookscout/core/contracts/players.js';
import { resolveFederations } from '../lib/players/countries.js';
import { followPlayer, listFollowedIds, unfollowPlayer } from '../lib/players/following.js';
import { addPrivateLink, listLinks, removePrivateLink } from '../lib/players/playerLinks.js';

const MAX_ENTRY_LIST_BYTES = 256 * 1024;

function createSearchRoutes({ players, quotas, cursors }) {
  function searchPlayers({ user, query, requestKey }) {
    const { name, country, federation, title, cursor } = query;
    const binding = { user, scope: ['players', name, country, federation, title] };
    const countryFederations = country ? resolveFederations(country) : undefined;
    const federations = federation ? [federation] : countryFederations;

    async function readPage(offset) {
      const page = await players.searchPlayers({ name, federations, title, offset });
      const nextCursor = page.nextOffset && cursors.encode(binding, page.nextOffset);
      return { players: page.players, nextCursor };
    }
    if (cursor) return readPage(cursors.decode(binding, cursor));
    return quotas.spend(user, 'search', () => readPage(0), { onceKey: requestKey });
  }

  async function matchEntries({ user, body, requestKey }) {
    const findMatches = () => players.matchEntries(body.entries);
    return { matches: await quotas.spend(user, 'search', findMatches, { onceKey: requestKey }) };
  }

  return [
    {
      method: 'get',
      path: '/players',
      summary: 'Search players by name or FIDE id, country and title',
      access: 'user',
      query: PlayerSearchQuerySchema,
      reply: PlayerSearchReplySchema,
      hasIdempotencyKey: true,
      handler: searchPlayers,
    },
    {
      method: 'post',
      path: '/players/match',
      summary: 'Find the players of an entry list, for one search',
      access: 'user',
      maxBodyBytes: MAX_ENTRY_LIST_BYTES,
      rateLimit: { points: 10, durationSeconds: 60 },
      body: EntryMatchBodySchema,
      reply: EntryMatchReplySchema,
      hasIdempotencyKey: true,
      handler: matchEntries,
    },
  ];
}

function createProfileRoutes({ players }) {
  return [
    {
      method: 'get',
      path: '/players/:id',
      summary: 'Read a player',
      access: 'user',
      params: PlayerParamsSchema,
      reply: PlayerReplySchema,
      handler: async ({ params }) => ({ player: await players.requirePlayer(params.id) }),
    },
    {
      method: 'get',
      path: '/players/:id/dossier',
      summary: "Read a player's games, linked accounts and the master statistics of their openings",
      access: 'user',
      params: PlayerParamsSchema,
      reply: DossierReplySchema,
      handler: async ({ user, params }) => ({
        dossier: await players.readDossier(user, params.id),
      }),
    },
  ];
}

const toUserAndPlayer = ({ user, params }) => ({ userId: user.id, playerId: params.id });

function createLinkRoutes({ db, players }) {
  const readLinks = async (call) => ({ links: await listLinks(db, toUserAndPlayer(call)) });
  return [
    {
      method: 'get',
      path: '/players/:id/links',
      summary: "List a player's public accounts and those that the user has linked",
      access: 'user',
      params: PlayerParamsSchema,
      reply: PlayerLinksReplySchema,
      handler: readLinks,
    },
    {
      method: 'post',
      path: '/players/:id/links',
      summary: 'Link an account to a player, privately',
      access: 'user',
      params: PlayerParamsSchema,
      body: PlayerLinkInputSchema,
      reply: PlayerLinksReplySchema,
      handler: async (call) => {
        await players.requirePlayer(call.params.id);
        await addPrivateLink(db, { ...toUserAndPlayer(call), ...call.body });
        return readLinks(call);
      },
    },
    {
      method: 'delete',
      path: '/players/:id/links/:site/:handle',
      summary: 'Remove a private link',
      access: 'user',
      params: PlayerLinkParamsSchema,
      reply: PlayerLinksReplySchema,
      handler: async (call) => {
        await removePrivateLink(db, { ...call.params, ...toUserAndPlayer(call) });
        return readLinks(call);
      },
    },
  ];
}

function createFollowingRoutes(services) {
  const { db, players } = services;
  return [
    {
      method: 'get',
      path: '/followed-players',
      summary: 'List the players that the user follows',
      access: 'user',
      reply: PlayerListReplySchema,
      handler: async ({ user }) => ({
        players: await players.readPlayers(await listFollowedIds(db, user.id)),
      }),
    },
    {
      method: 'put',
      path: '/followed-players/:id',
      summary: 'Follow a player',
      access: 'user',
      params: PlayerParamsSchema,
      reply: EmptyReplySchema,
      handler: async (call) => {
        await players.requirePlayer(call.params.id);
        await followPlayer(services, toUserAndPlayer(call));
      },
    },
    {
      method: 'delete',
      path: '/followed-players/:id',
      summary: 'Stop following a player',
      access: 'user',
      params: PlayerParamsSchema,
      reply: EmptyReplySchema,
      handler: (call) => unfollowPlayer(services, toUserAndPlayer(call)),
    },
  ];
}

export function createPlayerRoutes(services) {
  return [createSearchRoutes, createProfileRoutes, createLinkRoutes, createFollowingRoutes].flatMap(
    (createRoutes) => createRoutes(services),
  );
}
