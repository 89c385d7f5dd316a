// Holds the signed-in session. The access token stays in memory; the refresh token and the user
// are stored, so that the app starts signed in without a connection.

const STORAGE_KEY = 'session';

export function createSessionStore({ storage }) {
  const listeners = new Set();
  let session = null;

  function publishSession(nextSession, hasExpired = false) {
    session = nextSession;
    for (const listener of listeners) listener({ user: session?.user ?? null, hasExpired });
  }

  async function restoreSession() {
    publishSession(JSON.parse(await storage.getItem(STORAGE_KEY)));
  }

  async function saveSession({ accessToken, refreshToken, user }) {
    publishSession({ accessToken, refreshToken, user });
    await storage.setItem(STORAGE_KEY, JSON.stringify({ refreshToken, user }));
  }

  async function clearSession({ hasExpired = false } = {}) {
    publishSession(null, hasExpired);
    await storage.removeItem(STORAGE_KEY);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { getSession: () => session, restoreSession, saveSession, clearSession, subscribe };
}
