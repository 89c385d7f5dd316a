import { QuotaReplySchema } from '@rookscout/core/contracts/quota.js';
import { serverApi } from './serverApi.js';

export const { useGetQuotaQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getQuota: build.query({
      query: () => ({ url: '/quota', schema: QuotaReplySchema, maxAgeMs: 0 }),
      providesTags: ['Quota'],
    }),
  }),
});
