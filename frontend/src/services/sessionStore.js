// Holds the signed-in session. The access token stays in memory; the refresh token and the user
// are stored, so that the app starts signed in without a connection.
import { getTier } from '@rookscout/core/contracts/tiers.js';
import { subDays } from 'date-fns/subDays';
import { createEmitter } from './createEmitter.js';

const STORAGE_KEY = 'session';
// An active subscription has probably renewed while the device could not hear of it.
const RENEWAL_GRACE_DAYS = 7;

function hasTierLapsed({ tier, subscription }) {
  if (tier !== 'subscriber') return false;
  const graceDays = subscription.status === 'active' ? RENEWAL_GRACE_DAYS : 0;
  return getTier(subscription, subDays(new Date(), graceDays)) === 'free';
}

export function createSessionStore({ storage }) {
  const { emit, subscribe } = createEmitter();
  let session = null;

  function publishSession(nextSession, { hasExpired = false, deletedUserId = null } = {}) {
    session = nextSession;
    emit({ user: session?.user ?? null, hasExpired, deletedUserId });
  }

  async function restoreSession() {
    publishSession(JSON.parse(await storage.getItem(STORAGE_KEY)));
    await expireLapsedTier();
  }

  async function saveSession({ accessToken, refreshToken, user }) {
    publishSession({ accessToken, refreshToken, user });
    await storage.setItem(STORAGE_KEY, JSON.stringify({ refreshToken, user }));
  }

  /** Ignores a reply that arrives after its user has signed out. */
  async function saveUser(user) {
    if (session?.user.id === user.id) await saveSession({ ...session, user });
  }

  /** Ends the tier without the server. It is stored, so setting the clock back does not undo it. */
  async function expireLapsedTier() {
    if (session && hasTierLapsed(session.user)) await saveUser({ ...session.user, tier: 'free' });
  }

  /** `reason` is `{ hasExpired }` or `{ deletedUserId }`, and is passed on to the listeners. */
  async function clearSession(reason) {
    publishSession(null, reason);
    await storage.removeItem(STORAGE_KEY);
  }

  return {
    getSession: () => session,
    restoreSession,
    saveSession,
    saveUser,
    expireLapsedTier,
    clearSession,
    subscribe,
  };
}
