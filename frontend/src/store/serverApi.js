// The RTK Query API that each area adds its endpoints to. A query is apiClient's request options
// plus `maxAgeMs` (keep the reply on the device) and `readPack` (the same answer from the offline
// database).
import { createApi } from '@reduxjs/toolkit/query/react';
import { requestWithCache } from '../services/requestWithCache.js';

/** Keeps the fields of an error that the screens need, as plain data for the store. */
function serializeError({ code, message, status, details }) {
  return { code, message, status, details };
}

async function requestServer(config, { extra: services, dispatch }) {
  const { data, isFromServer } =
    config.maxAgeMs === undefined
      ? { data: await services.apiClient.request(config), isFromServer: true }
      : await requestWithCache(services, config);
  if (config.spendsQuota && isFromServer) dispatch(serverApi.util.invalidateTags(['Quota']));
  return data;
}

async function queryServer({ readPack, ...config }, queryApi) {
  const readServer = () => requestServer(config, queryApi);
  const sources = { readPack, readServer, cursor: config.params?.cursor };
  try {
    return {
      data: await (readPack ? queryApi.extra.offlineDatabase.readReply(sources) : readServer()),
    };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

export const serverApi = createApi({
  baseQuery: queryServer,
  tagTypes: ['Quota', 'MasterDatabase'],
  // The response cache decides whether a refetch reaches the server.
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Turns `operation(services, argument, dispatch)` into a `queryFn`. */
export function callServices(operation, { staleTags = [] } = {}) {
  return async (argument, { extra: services, dispatch }) => {
    try {
      return { data: (await operation(services, argument, dispatch)) ?? null };
    } catch (error) {
      return { error: serializeError(error) };
    } finally {
      if (staleTags.length > 0) dispatch(serverApi.util.invalidateTags(staleTags));
    }
  };
}
