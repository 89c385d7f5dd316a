import { isDraft, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import {
  BoardsReplySchema,
  BroadcastGameReplySchema,
  BroadcastListReplySchema,
  BroadcastPlayerReplySchema,
  BroadcastReplySchema,
  StandingsReplySchema,
} from '@rookscout/core/contracts/broadcasts.js';
import { getCacheKey } from '../services/requestWithCache.js';
import { serverApi } from './serverApi.js';

export const RESULTS_TAG = 'BroadcastResults';

const requestWithOfflineCopy = (url, schema) => ({ url, schema, maxAgeMs: 0 });

// The endpoints whose data socket events change.
const LIVE_REQUESTS = {
  getBroadcast: (id) => requestWithOfflineCopy(`/broadcasts/${id}`, BroadcastReplySchema),
  getBoards: (roundId) =>
    requestWithOfflineCopy(`/broadcast-rounds/${roundId}/boards`, BoardsReplySchema),
  getBroadcastGame: (gameId) =>
    requestWithOfflineCopy(`/broadcast-games/${gameId}`, BroadcastGameReplySchema),
};

/** Makes the store's data of a live endpoint its offline copy. */
export function saveOfflineCopy(endpointName, id) {
  return (dispatch, getState, { responseCache, sessionStore }) => {
    const { data } = broadcastsApi.endpoints[endpointName].select(id)(getState());
    responseCache.deferEntry(getCacheKey(sessionStore, LIVE_REQUESTS[endpointName](id)), data);
  };
}

// `merge` gets a draft of a draft, and comparing through either would create a proxy for each field.
const unwrapDraft = (value) => (isDraft(value) ? unwrapDraft(original(value)) : value);

/** Socket events may have advanced an entry past a slow reply, and always past the offline copy. */
function defineLiveQuery(endpointName, isOlder = () => false) {
  return {
    query: LIVE_REQUESTS[endpointName],
    merge(draft, reply) {
      const current = unwrapDraft(draft);
      if (reply.cachedAt || isOlder(reply, current)) return current;
      return copyWithStructuralSharing(current, reply);
    },
    // A slow reply has also overwritten the offline copy.
    async onQueryStarted(id, { queryFulfilled, getCacheEntry, dispatch }) {
      const reply = (await queryFulfilled.catch(() => null))?.data;
      const current = getCacheEntry().data;
      if (reply && current && !reply.cachedAt && isOlder(reply, current)) {
        dispatch(saveOfflineCopy(endpointName, id));
      }
    },
  };
}

export const broadcastsApi = serverApi
  .enhanceEndpoints({ addTagTypes: [RESULTS_TAG] })
  .injectEndpoints({
    endpoints: (build) => ({
      getBroadcasts: build.query({
        query: () => requestWithOfflineCopy('/broadcasts', BroadcastListReplySchema),
      }),
      getBroadcast: build.query(defineLiveQuery('getBroadcast')),
      getBoards: build.query(
        defineLiveQuery('getBoards', (reply, current) => reply.sequence < current.sequence),
      ),
      getBroadcastGame: build.query(
        defineLiveQuery(
          'getBroadcastGame',
          ({ game }, current) =>
            game.revision === current.game.revision &&
            game.moves.length < current.game.moves.length,
        ),
      ),
      getStandings: build.query({
        query: (id) => requestWithOfflineCopy(`/broadcasts/${id}/standings`, StandingsReplySchema),
        providesTags: [RESULTS_TAG],
      }),
      getBroadcastPlayer: build.query({
        query: (playerId) =>
          requestWithOfflineCopy(`/broadcast-players/${playerId}`, BroadcastPlayerReplySchema),
        providesTags: [RESULTS_TAG],
      }),
    }),
  });

export const useStandingsState = broadcastsApi.endpoints.getStandings.useQueryState;
export const {
  useGetBroadcastQuery,
  useGetBoardsQuery,
  useGetBroadcastGameQuery,
  useGetStandingsQuery,
  useGetBroadcastPlayerQuery,
} = broadcastsApi;
