import { createSlice } from '@reduxjs/toolkit';
import { serverApi } from './serverApi.js';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { user: null, hasExpired: false },
  reducers: {
    sessionChanged: (state, action) => action.payload,
  },
  selectors: {
    selectUser: (state) => state.user,
    selectUserId: (state) => state.user?.id ?? null,
    selectIsSignedIn: (state) => state.user !== null,
    selectIsSubscriber: (state) => state.user?.tier === 'subscriber',
    // A subscription whose period has ended counts as none, whatever its last status was.
    selectSubscriptionStatus: ({ user }) =>
      user?.tier === 'subscriber' ? user.subscription.status : 'none',
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const {
  selectUser,
  selectUserId,
  selectIsSignedIn,
  selectIsSubscriber,
  selectSubscriptionStatus,
  selectHasSessionExpired,
} = sessionSlice.selectors;

/** Restores the stored session, and drops the loaded server data whenever the account changes. */
export function startSession(store, { sessionStore }) {
  sessionStore.subscribe((session) => {
    const previousUser = selectUser(store.getState());
    store.dispatch(sessionSlice.actions.sessionChanged(session));
    if (session.user?.id !== previousUser?.id) {
      store.dispatch(serverApi.util.resetApiState());
    } else if (session.user?.tier !== previousUser?.tier) {
      store.dispatch(serverApi.util.invalidateTags(['Quota']));
    }
  });
  return sessionStore.restoreSession();
}
