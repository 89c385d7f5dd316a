import { createSlice } from '@reduxjs/toolkit';
import { SessionReplySchema } from '@rookscout/core/contracts/accounts.js';
import { serverApi } from './serverApi.js';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, hasExpired: false },
  reducers: {
    sessionChanged: (state, action) => action.payload,
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSignedIn: (state) => state.user !== null,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { selectUser, selectIsSignedIn, selectHasSessionExpired } = sessionSlice.selectors;

export function signInWithPassword(credentials) {
  return async (dispatch, getState, { apiClient, sessionStore }) => {
    const session = await apiClient.requestAsGuest({
      method: 'post',
      url: '/auth/login',
      data: credentials,
      schema: SessionReplySchema,
    });
    await sessionStore.saveSession(session);
  };
}

export function signOut() {
  return async (dispatch, getState, { apiClient, responseCache, sessionStore }) => {
    const { refreshToken } = sessionStore.getSession();
    await sessionStore.clearSession();
    await responseCache.clearEntries();
    // Signing out works offline too: the discarded token then expires on the server by itself.
    apiClient
      .requestAsGuest({ method: 'post', url: '/auth/logout', data: { refreshToken } })
      .catch(() => {});
  };
}

/** Restores the stored session, and drops the loaded server data whenever the account changes. */
export function startSession(store, { sessionStore }) {
  sessionStore.subscribe((session) => {
    const previousUserId = selectUser(store.getState())?.id;
    store.dispatch(sessionSlice.actions.sessionChanged(session));
    if (session.user?.id !== previousUserId) store.dispatch(serverApi.util.resetApiState());
  });
  return sessionStore.restoreSession();
}
