// Matches entry lists and reads dossiers. Each resolves to its route's reply.
import { DossierReplySchema, EntryMatchReplySchema } from '@rookscout/core/contracts/players.js';

export const getPlayerUrl = (playerId) => `/players/${encodeURIComponent(playerId)}`;

export function createPlayerSource({ apiClient, offlineDatabase }) {
  return {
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
