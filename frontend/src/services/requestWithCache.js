import { allowsOfflineAnswer } from './apiError.js';

// With a saved reply to show, a slow server is not worth the full request timeout.
const SLOW_REPLY_TIMEOUT_MS = 1000;

export function getCacheKey(sessionStore, { url, params, data }) {
  return JSON.stringify([sessionStore.getSession()?.user.id, url, params, data]);
}

/** Resolves to null if `request` is still pending after the timeout. */
function waitForPromptReply(request) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), SLOW_REPLY_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Answers from the cache, with a `receivedAt` time, while the entry is younger than `maxAgeMs`, and
 * otherwise from the server. If the server cannot answer, an older entry is returned with its
 * `cachedAt` time. An entry that fails `isReusable(data)` is kept for that case only.
 * Unless `waitsForServer`, the older entry is also returned when the server is slow, with a
 * `lateReply` that resolves to the server's data, or to null.
 */
export async function requestWithCache(
  { apiClient, responseCache, sessionStore },
  { maxAgeMs, isReusable = () => true, waitsForServer = false, ...config },
) {
  const key = getCacheKey(sessionStore, config);
  const entry = await responseCache.readEntry(key);
  // An entry written by an earlier app version may no longer fit the schema.
  const cachedData = entry && config.schema.safeParse(entry.data).data;
  const canReuse = cachedData && isReusable(cachedData);
  if (canReuse && Math.abs(Date.now() - entry.cachedAt) < maxAgeMs) {
    return { data: { ...cachedData, receivedAt: entry.cachedAt }, isFromServer: false };
  }

  const savedReply = cachedData && {
    data: { ...cachedData, cachedAt: entry.cachedAt },
    isFromServer: false,
  };
  const request = apiClient.request(config).then((data) => {
    // A full disk must not turn an answer into a failure.
    responseCache.writeEntry(key, data).catch(console.warn);
    return data;
  });
  try {
    const data = await (canReuse && !waitsForServer ? waitForPromptReply(request) : request);
    if (data) return { data, isFromServer: true };
    return { ...savedReply, lateReply: request.catch(() => null) };
  } catch (error) {
    if (!savedReply || !allowsOfflineAnswer(error)) throw error;
    return savedReply;
  }
}
