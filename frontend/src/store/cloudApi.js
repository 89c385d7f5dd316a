import {
  CloudSessionReplySchema,
  CloudStatusReplySchema,
} from '@rookscout/core/contracts/cloud.js';
import { callServices, serverApi } from './serverApi.js';

const STATUS_TAGS = ['CloudStatus'];

export const invalidateCloudStatus = () => serverApi.util.invalidateTags(STATUS_TAGS);

export const {
  useGetCloudStatusQuery,
  useStartCloudSessionMutation,
  useStopRemoteCloudSessionMutation,
} = serverApi.enhanceEndpoints({ addTagTypes: STATUS_TAGS }).injectEndpoints({
  endpoints: (build) => ({
    getCloudStatus: build.query({
      query: () => ({ url: '/cloud', schema: CloudStatusReplySchema, maxAgeMs: 0 }),
      providesTags: STATUS_TAGS,
    }),
    startCloudSession: build.mutation({
      queryFn: callServices(({ cloudEngine }, options) => cloudEngine.startSession(options)),
      invalidatesTags: STATUS_TAGS,
    }),
    // For a session that another device started. This device's own goes through `cloudEngine`.
    stopRemoteCloudSession: build.mutation({
      query: (sessionId) => ({
        method: 'post',
        url: '/cloud/stop',
        data: { sessionId },
        schema: CloudSessionReplySchema,
      }),
      invalidatesTags: STATUS_TAGS,
    }),
  }),
});
