import { warnUnlessUnreachable } from '../services/apiError.js';
import { selectCanSync } from './selectCanSync.js';
import { selectUser } from './sessionSlice.js';
import { selectSettings } from './settingsSlice.js';
import { watchSelector } from './watchSelector.js';

const LAPSE_CHECK_INTERVAL_MS = 10_000;

/** Null unless a sync is possible; a new value calls for one. */
function selectSyncKey(state) {
  return selectCanSync(state) ? `${selectUser(state).id} ${selectSettings(state).locale}` : null;
}

/** Keeps the subscription and the account's language current, on sign-in, resume and reconnect. */
export function startAccountSync(store, { account, sessionStore, subscription }) {
  async function syncAccount() {
    const user = await subscription.refresh();
    const { locale } = selectSettings(store.getState());
    if (user.locale !== locale) await account.saveLocale(locale);
  }

  function handleSyncKey(syncKey) {
    if (syncKey === null) return;
    syncAccount().catch(warnUnlessUnreachable);
  }

  watchSelector(store, selectSyncKey, handleSyncKey);
  handleSyncKey(selectSyncKey(store.getState()));
  setInterval(() => sessionStore.expireLapsedTier().catch(console.warn), LAPSE_CHECK_INTERVAL_MS);
}
