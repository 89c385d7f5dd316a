// Signing in and out, and changes to the account. The resulting session goes to `sessionStore`.
import { SessionReplySchema, UserReplySchema } from '@rookscout/core/contracts/accounts.js';
import { EmptyReplySchema } from '@rookscout/core/contracts/common.js';
import { ApiError, isUnreachableError } from './apiError.js';

export function createAccount({ apiClient, sessionStore, responseCache, identityProvider }) {
  let hasUnansweredPasswordChange = false;
  const postAsGuest = (url, data, schema) =>
    apiClient.requestAsGuest({ method: 'post', url, data, schema });
  const sendCommand = (method, url, data) =>
    apiClient.request({ method, url, data, schema: EmptyReplySchema });

  /** `credentials` is `{ email, password }`, `{ email, code, locale }` or `{ idToken, locale }`. */
  async function signIn(credentials) {
    await sessionStore.saveSession(
      await postAsGuest('/auth/login', credentials, SessionReplySchema),
    );
  }

  /** Resolves to false when the user closes the provider's page. */
  async function signInWithProvider(provider, locale) {
    const authorization = await identityProvider.signIn(provider).catch((error) => {
      throw new ApiError('provider_unavailable', error.message);
    });
    if (authorization) await signIn({ idToken: authorization.idToken, locale });
    return authorization !== null;
  }

  async function setPasswordWithCode(fields) {
    await sessionStore.saveSession(await postAsGuest('/auth/password', fields, SessionReplySchema));
  }

  async function changePassword({ currentPassword, newPassword }) {
    const sendChange = (password) =>
      sendCommand('put', '/me/password', { currentPassword: password, newPassword });
    try {
      await sendChange(currentPassword);
    } catch (error) {
      hasUnansweredPasswordChange ||= isUnreachableError(error);
      if (error.code !== 'wrong_password' || !hasUnansweredPasswordChange) throw error;
      // The attempt whose reply was lost may have made `newPassword` the current one.
      await sendChange(newPassword);
    }
    hasUnansweredPasswordChange = false;
  }

  async function requestUser(request) {
    const { user } = await apiClient.request({ ...request, schema: UserReplySchema });
    await sessionStore.saveUser(user);
    return user;
  }

  async function clearLocalSession(options) {
    await sessionStore.clearSession(options);
    await responseCache.clearEntries();
  }

  async function signOut() {
    const { refreshToken } = sessionStore.getSession();
    await clearLocalSession();
    // Signing out works offline too: the discarded token then expires on the server by itself.
    postAsGuest('/auth/logout', { refreshToken }).catch(() => {});
  }

  async function signOutEverywhere() {
    await sendCommand('post', '/auth/logout-all');
    await clearLocalSession();
  }

  async function deleteAccount() {
    const deletedUserId = sessionStore.getSession().user.id;
    await sendCommand('delete', '/me');
    await clearLocalSession({ deletedUserId });
  }

  return {
    signIn,
    signInWithProvider,
    requestCode: (codeRequest) => postAsGuest('/auth/codes', codeRequest, EmptyReplySchema),
    setPasswordWithCode,
    changePassword,
    refreshUser: () => requestUser({ url: '/me' }),
    saveLocale: (locale) => requestUser({ method: 'patch', url: '/me', data: { locale } }),
    sendReceipt: (receipt) =>
      requestUser({ method: 'post', url: '/me/receipts', data: { receipt } }),
    signOut,
    signOutEverywhere,
    deleteAccount,
  };
}
