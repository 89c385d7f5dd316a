// Every call to the server: the bearer token, one shared refresh, the timeout and reply validation.
//   const { quota } = await apiClient.request({ url: '/quota', schema: QuotaReplySchema });
import { SessionReplySchema } from '@rookscout/core/contracts/accounts.js';
import { IDEMPOTENCY_HEADER } from '@rookscout/core/contracts/quota.js';
import axios from 'axios';
import { ApiError, parseReply, toApiError } from './apiError.js';
import { createIdempotencyKeys } from './idempotencyKeys.js';
import { requestWithIdleTimeout } from './requestWithIdleTimeout.js';

const REQUEST_TIMEOUT_MS = 15_000;

export function createApiClient({ apiUrl, sessionStore, storage }) {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  // By refresh token, so that a new session never joins the exchange of the previous one.
  const pendingRefreshes = new Map();
  const idempotencyKeys = createIdempotencyKeys(storage);

  /**
   * Takes axios's request options plus the reply's zod `schema`, and rejects with an ApiError. With
   * `hasLargeReply`, only silence counts towards the timeout.
   */
  async function requestAsGuest({ schema, hasLargeReply = false, ...config }) {
    const reply = hasLargeReply ? requestWithIdleTimeout(http, config) : http.request(config);
    const { data } = await reply.catch((error) => {
      throw toApiError(error);
    });
    return schema ? parseReply(schema, data) : data;
  }

  async function exchangeRefreshToken(refreshToken) {
    if (!refreshToken) {
      throw new ApiError('unauthenticated', 'No session is stored.', { status: 401 });
    }
    const isSessionUnchanged = () => sessionStore.getSession()?.refreshToken === refreshToken;
    try {
      const session = await requestAsGuest({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken },
        schema: SessionReplySchema,
      });
      if (isSessionUnchanged()) await sessionStore.saveSession(session);
      return session.accessToken;
    } catch (error) {
      if (error.status === 401 && isSessionUnchanged()) {
        await sessionStore.clearSession({ hasExpired: true });
      }
      throw error;
    }
  }

  function refreshAccessToken() {
    const refreshToken = sessionStore.getSession()?.refreshToken;
    if (!pendingRefreshes.has(refreshToken)) {
      const exchange = exchangeRefreshToken(refreshToken);
      pendingRefreshes.set(
        refreshToken,
        exchange.finally(() => pendingRefreshes.delete(refreshToken)),
      );
    }
    return pendingRefreshes.get(refreshToken);
  }

  async function getAccessToken() {
    return sessionStore.getSession()?.accessToken ?? refreshAccessToken();
  }

  function requestWithToken(config, accessToken) {
    return requestAsGuest({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
    });
  }

  async function retryRequest(config, accessToken) {
    try {
      return await requestWithToken(config, accessToken);
    } catch (error) {
      if (error.status === 401 && sessionStore.getSession()?.accessToken === accessToken) {
        await sessionStore.clearSession({ hasExpired: true });
      }
      throw error;
    }
  }

  async function requestAsUser(config) {
    const userId = sessionStore.getSession()?.user.id;
    const accessToken = await getAccessToken();
    try {
      return await requestWithToken(config, accessToken);
    } catch (error) {
      const session = sessionStore.getSession();
      // A retry must never be sent as another account.
      if (error.status !== 401 || session?.user.id !== userId) throw error;
      const isAlreadyRefreshed = session.accessToken !== accessToken;
      return retryRequest(
        config,
        isAlreadyRefreshed ? session.accessToken : await refreshAccessToken(),
      );
    }
  }

  /** A query that `spendsQuota` is counted once, however often it is repeated without a reply. */
  function request({ spendsQuota = false, ...config }) {
    if (!spendsQuota) return requestAsUser(config);
    return idempotencyKeys.sendWithKey([config.url, config.params, config.data], (key) =>
      requestAsUser({ ...config, headers: { ...config.headers, [IDEMPOTENCY_HEADER]: key } }),
    );
  }

  return { request, requestAsGuest, getAccessToken, refreshAccessToken };
}
