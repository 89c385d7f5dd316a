import { ExplorerReplySchema } from '@rookscout/core/contracts/explorer.js';
import { serverApi } from './serverApi.js';

// Long enough that walking back through a line is free, short enough that new games appear.
const MAX_AGE_MS = 10 * 60_000;

export const explorerEndpoint = serverApi.injectEndpoints({
  endpoints: (build) => ({
    explorePosition: build.query({
      query: (params) => ({
        url: '/explorer',
        params,
        schema: ExplorerReplySchema,
        maxAgeMs: MAX_AGE_MS,
        spendsQuota: true,
      }),
      keepUnusedDataFor: MAX_AGE_MS / 1000,
    }),
  }),
}).endpoints.explorePosition;
