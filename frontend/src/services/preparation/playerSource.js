// The three questions that the app asks about players. Each resolves to its route's reply.
import {
  DossierReplySchema,
  EntryMatchReplySchema,
  PlayerSearchReplySchema,
} from '@rookscout/core/contracts/players.js';
import { HOUR_MS } from '@rookscout/core/time.js';
import { requestWithCache } from '../requestWithCache.js';

const SEARCH_MAX_AGE_MS = 6 * HOUR_MS;

export const getPlayerUrl = (playerId) => `/players/${encodeURIComponent(playerId)}`;

export function createPlayerSource(services) {
  const { apiClient, offlineDatabase } = services;
  return {
    async searchPlayers(params) {
      const config = {
        url: '/players',
        params,
        schema: PlayerSearchReplySchema,
        spendsQuota: true,
      };
      return offlineDatabase.readReply({
        cursor: params.cursor,
        readPack: (reader) => reader.searchPlayers(params),
        readServer: async () =>
          (await requestWithCache(services, { ...config, maxAgeMs: SEARCH_MAX_AGE_MS })).data,
      });
    },

    matchEntries: (entries) =>
      offlineDatabase.readReply({
        readPack: (reader) => reader.matchEntries(entries),
        readServer: () =>
          apiClient.request({
            method: 'post',
            url: '/players/match',
            data: { entries },
            schema: EntryMatchReplySchema,
            spendsQuota: true,
          }),
      }),

    readDossier: (playerId) =>
      apiClient.request({
        url: `${getPlayerUrl(playerId)}/dossier`,
        schema: DossierReplySchema,
        hasLargeReply: true,
      }),
  };
}
