import { ExplorerReplySchema } from '@rookscout/core/contracts/explorer.js';
import { GameSearchReplySchema } from '@rookscout/core/contracts/gameSearch.js';
import { MINUTE_MS } from '@rookscout/core/time.js';
import { serverApi } from './serverApi.js';

// Long enough that walking back through a line is free, short enough that new games appear.
const MAX_AGE_MS = 10 * MINUTE_MS;

const explorerApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    explorePosition: build.query({
      query: (params) => ({
        url: '/explorer',
        params,
        schema: ExplorerReplySchema,
        maxAgeMs: MAX_AGE_MS,
        spendsQuota: true,
        readPack: (reader) => reader.explore(params),
      }),
      keepUnusedDataFor: MAX_AGE_MS / 1000,
      providesTags: ['MasterDatabase'],
    }),
    searchMasterGames: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => {
        const params = { ...queryArg, cursor: pageParam || undefined };
        return {
          url: '/master-games',
          params,
          schema: GameSearchReplySchema,
          maxAgeMs: MAX_AGE_MS,
          spendsQuota: !pageParam,
          readPack: (reader) => reader.searchGames(params),
        };
      },
      providesTags: ['MasterDatabase'],
    }),
  }),
});

export const explorerEndpoint = explorerApi.endpoints.explorePosition;
export const { useSearchMasterGamesInfiniteQuery } = explorerApi;
