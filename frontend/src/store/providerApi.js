import { ProviderReplySchema } from '@rookscout/core/contracts/accounts.js';
import { callServices, serverApi } from './serverApi.js';

export const { useGetProviderQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getProvider: build.query({
      queryFn: callServices(async ({ apiClient }) => {
        const config = { url: '/auth/provider', schema: ProviderReplySchema };
        return (await apiClient.requestAsGuest(config)).provider;
      }),
    }),
  }),
});
