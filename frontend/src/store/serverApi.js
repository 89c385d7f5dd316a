// The RTK Query API that each area adds its endpoints to. A query is apiClient's request options
// plus `maxAgeMs` (keep the reply on the device) and `readPack` (the same answer from the offline
// database).
import { createApi } from '@reduxjs/toolkit/query/react';
import { requestWithCache } from '../services/requestWithCache.js';

/** Keeps the fields of an error that the screens need, as plain data for the store. */
function serializeError({ code, message, status, details }) {
  return { code, message, status, details };
}

const getQueryEntry = ({ getState, queryCacheKey }) =>
  getState()[serverApi.reducerPath].queries[queryCacheKey];

/** Puts `reply` in place of the saved copy dated `cachedAt`, unless the query has newer data by now. */
function replaceSavedCopy(queryApi, cachedAt, reply) {
  const { data, endpointName, originalArgs } = getQueryEntry(queryApi) ?? {};
  const [firstPage, ...otherPages] = data?.pages ?? [data];
  if (firstPage?.cachedAt !== cachedAt || otherPages.length > 0) return;
  const nextData = data.pages ? { ...data, pages: [reply] } : reply;
  queryApi.dispatch(serverApi.util.updateQueryData(endpointName, originalArgs, () => nextData));
}

async function requestServer(config, queryApi) {
  const { extra: services, dispatch } = queryApi;
  // A refetch leaves its data on the screen, so only a first load needs the saved copy early.
  const waitsForServer = getQueryEntry(queryApi)?.data !== undefined;
  const { data, isFromServer, lateReply } =
    config.maxAgeMs === undefined
      ? { data: await services.apiClient.request(config), isFromServer: true }
      : await requestWithCache(services, { ...config, waitsForServer });
  const refreshQuota = () =>
    config.spendsQuota && dispatch(serverApi.util.invalidateTags(['Quota']));
  if (isFromServer) refreshQuota();
  lateReply?.then((reply) => {
    if (!reply) return;
    replaceSavedCopy(queryApi, data.cachedAt, reply);
    refreshQuota();
  });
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
