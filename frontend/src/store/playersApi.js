// Player search, following, dossiers and tournament packs.
import { EmptyReplySchema } from '@rookscout/core/contracts/common.js';
import {
  PlayerListReplySchema,
  PlayerSearchReplySchema,
} from '@rookscout/core/contracts/players.js';
import { HOUR_MS } from '@rookscout/core/time.js';
import { isDossierFresh } from '../services/preparation/dossiers.js';
import { callServices, serverApi } from './serverApi.js';

const SEARCH_MAX_AGE_MS = 6 * HOUR_MS;

/** Replaces an old saved dossier in the background, or dates it if the server cannot. */
async function refreshDossier(playerId, { queryFulfilled, updateCachedData, extra, dispatch }) {
  const saved = await queryFulfilled.catch(() => null);
  if (!saved || isDossierFresh(saved.data)) return;
  try {
    const record = await extra.dossiers.downloadDossier(playerId);
    updateCachedData(() => record);
    dispatch(serverApi.util.invalidateTags(['Quota', 'SavedPreparation']));
  } catch {
    updateCachedData((record) => {
      record.cachedAt = record.savedAt;
    });
  }
}

const playersApi = serverApi
  .enhanceEndpoints({ addTagTypes: ['Dossier', 'SavedPreparation', 'FollowedPlayers'] })
  .injectEndpoints({
    endpoints: (build) => ({
      searchPlayers: build.infiniteQuery({
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
        query: ({ queryArg, pageParam }) => {
          const params = { ...queryArg, cursor: pageParam || undefined };
          return {
            url: '/players',
            params,
            schema: PlayerSearchReplySchema,
            maxAgeMs: SEARCH_MAX_AGE_MS,
            spendsQuota: true,
            readPack: (reader) => reader.searchPlayers(params),
          };
        },
      }),
      matchEntries: build.query({
        queryFn: callServices(({ playerSource }, entries) => playerSource.matchEntries(entries), {
          staleTags: ['Quota'],
        }),
      }),

      getFollowedPlayers: build.query({
        query: () => ({ url: '/followed-players', schema: PlayerListReplySchema, maxAgeMs: 0 }),
        providesTags: ['FollowedPlayers'],
      }),
      setFollowing: build.mutation({
        query: ({ playerId, isFollowed }) => ({
          method: isFollowed ? 'put' : 'delete',
          url: `/followed-players/${encodeURIComponent(playerId)}`,
          schema: EmptyReplySchema,
        }),
        invalidatesTags: ['FollowedPlayers'],
      }),

      getDossier: build.query({
        queryFn: callServices(({ dossiers }, playerId) => dossiers.readDossier(playerId), {
          staleTags: ['Quota', 'SavedPreparation'],
        }),
        onQueryStarted: refreshDossier,
        providesTags: (record, error, playerId) => [{ type: 'Dossier', id: playerId }],
      }),
      addPlayerLink: build.mutation({
        queryFn: callServices(({ dossiers }, link) => dossiers.addLink(link)),
        invalidatesTags: (result, error, { playerId }) => [{ type: 'Dossier', id: playerId }],
      }),
      removePlayerLink: build.mutation({
        queryFn: callServices(({ dossiers }, link) => dossiers.removeLink(link)),
        invalidatesTags: (result, error, { playerId }) => [{ type: 'Dossier', id: playerId }],
      }),

      getSavedPreparation: build.query({
        queryFn: callServices(async ({ preparationStores }) => {
          const store = preparationStores.getStore();
          return { packs: await store.listPacks(), dossiers: await store.listDossiers() };
        }),
        providesTags: ['SavedPreparation'],
      }),
      createPack: build.mutation({
        queryFn: callServices(({ preparationStores }, pack) =>
          preparationStores.getStore().createPack(pack),
        ),
        invalidatesTags: ['SavedPreparation'],
      }),
      deletePack: build.mutation({
        queryFn: callServices(({ preparationStores }, packId) =>
          preparationStores.getStore().deletePack(packId),
        ),
        invalidatesTags: ['SavedPreparation'],
      }),
      downloadDossiers: build.mutation({
        // Invalidation waits for running requests, so progress has to refetch directly.
        queryFn: callServices(({ dossiers }, playerIds, dispatch) =>
          dossiers.downloadDossiers(playerIds, () =>
            dispatch(serverApi.util.prefetch('getSavedPreparation', undefined, { force: true })),
          ),
        ),
        invalidatesTags: ['Quota', 'SavedPreparation'],
      }),
    }),
  });

export const {
  useAddPlayerLinkMutation,
  useCreatePackMutation,
  useDeletePackMutation,
  useDownloadDossiersMutation,
  useGetDossierQuery,
  useGetFollowedPlayersQuery,
  useGetSavedPreparationQuery,
  useLazyMatchEntriesQuery,
  useMatchEntriesQuery,
  useRemovePlayerLinkMutation,
  useSearchPlayersInfiniteQuery,
  useSetFollowingMutation,
} = playersApi;
