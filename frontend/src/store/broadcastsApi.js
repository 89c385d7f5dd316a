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
import { serverApi } from './serverApi.js';

export const RESULTS_TAG = 'BroadcastResults';

const requestWithOfflineCopy = (url, schema) => ({ url, schema, maxAgeMs: 0 });

// `merge` gets a draft of a draft, and comparing through either would create a proxy for each field.
const unwrapDraft = (value) => (isDraft(value) ? unwrapDraft(original(value)) : value);

/** Socket events may have advanced an entry past a slow reply, and always past the offline copy. */
function keepNewerReply(isOlder = () => false) {
  return (draft, reply) => {
    const current = unwrapDraft(draft);
    if (reply.cachedAt || isOlder(reply, current)) return current;
    return copyWithStructuralSharing(current, reply);
  };
}

export const broadcastsApi = serverApi
  .enhanceEndpoints({ addTagTypes: [RESULTS_TAG] })
  .injectEndpoints({
    endpoints: (build) => ({
      getBroadcasts: build.query({
        query: () => requestWithOfflineCopy('/broadcasts', BroadcastListReplySchema),
      }),
      getBroadcast: build.query({
        query: (id) => requestWithOfflineCopy(`/broadcasts/${id}`, BroadcastReplySchema),
        merge: keepNewerReply(),
      }),
      getBoards: build.query({
        query: (roundId) =>
          requestWithOfflineCopy(`/broadcast-rounds/${roundId}/boards`, BoardsReplySchema),
        merge: keepNewerReply((reply, current) => reply.sequence < current.sequence),
      }),
      getBroadcastGame: build.query({
        query: (gameId) =>
          requestWithOfflineCopy(`/broadcast-games/${gameId}`, BroadcastGameReplySchema),
        merge: keepNewerReply(
          ({ game }, current) =>
            game.revision === current.game.revision &&
            game.moves.length < current.game.moves.length,
        ),
      }),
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

export const {
  useGetBroadcastQuery,
  useGetBoardsQuery,
  useGetBroadcastGameQuery,
  useGetStandingsQuery,
  useGetBroadcastPlayerQuery,
} = broadcastsApi;
