import { ProviderReplySchema } from '@rookscout/core/contracts/accounts.js';
import { serializeError, serverApi } from './serverApi.js';

export const { useGetProviderQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getProvider: build.query({
      queryFn: (_, { extra: { apiClient } }) =>
        apiClient.requestAsGuest({ url: '/auth/provider', schema: ProviderReplySchema }).then(
          ({ provider }) => ({ data: provider }),
          (error) => ({ error: serializeError(error) }),
        ),
    }),
  }),
});
