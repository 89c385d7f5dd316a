import { allowsOfflineAnswer } from './apiError.js';

/**
 * Answers from the cache, with a `receivedAt` time, while the entry is younger than `maxAgeMs`, and
 * otherwise from the server. If the server cannot answer, an older entry is returned with its
 * `cachedAt` time. An entry that fails `isReusable(data)` is kept for that case only.
 */
export async function requestWithCache(
  { apiClient, responseCache, sessionStore },
  { maxAgeMs, isReusable = () => true, ...config },
) {
  const key = JSON.stringify([
    sessionStore.getSession()?.user.id,
    config.url,
    config.params,
    config.data,
  ]);
  const entry = await responseCache.readEntry(key);
  // An entry written by an earlier app version may no longer fit the schema.
  const cachedData = entry && config.schema.safeParse(entry.data).data;
  if (cachedData && isReusable(cachedData) && Math.abs(Date.now() - entry.cachedAt) < maxAgeMs) {
    return { data: { ...cachedData, receivedAt: entry.cachedAt }, isFromServer: false };
  }

  try {
    const data = await apiClient.request(config);
    // A full disk must not turn an answer into a failure.
    responseCache.writeEntry(key, data).catch(console.warn);
    return { data, isFromServer: true };
  } catch (error) {
    if (!cachedData || !allowsOfflineAnswer(error)) throw error;
    return { data: { ...cachedData, cachedAt: entry.cachedAt }, isFromServer: false };
  }
}
