import { isUnreachableError } from '../services/apiError.js';
import { selectIsForeground, selectIsOnline } from './deviceSlice.js';
import { selectUser } from './sessionSlice.js';
import { selectSettings } from './settingsSlice.js';
import { watchSelector } from './watchSelector.js';

const LAPSE_CHECK_INTERVAL_MS = 10_000;

/** Null unless a sync is possible; a new value calls for one. */
function selectSyncKey(state) {
  const user = selectUser(state);
  const canSync = user && selectIsOnline(state) && selectIsForeground(state);
  return canSync ? `${user.id} ${selectSettings(state).locale}` : null;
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
    syncAccount().catch((error) => {
      if (!isUnreachableError(error)) console.warn(error);
    });
  }

  watchSelector(store, selectSyncKey, handleSyncKey);
  handleSyncKey(selectSyncKey(store.getState()));
  setInterval(() => sessionStore.expireLapsedTier().catch(console.warn), LAPSE_CHECK_INTERVAL_MS);
}
