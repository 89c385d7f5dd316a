// The libraries on this device: one database for the guest and one for each account. An account's
// stays when it signs out, so its unsent edits go out when it signs in again.
import { TIER_LIMITS } from '@rookscout/core/contracts/tiers.js';
import { ApiError } from '../apiError.js';
import { createEmitter } from '../createEmitter.js';
import { withMigrations } from '../migrateDatabase.js';
import { createEditQueue } from '../sync/editQueue.js';
import { createSyncEngine } from '../sync/syncEngine.js';
import { createSyncTransport } from '../sync/syncTransport.js';
import { createLibrary } from './createLibrary.js';
import { adoptGuestLibrary, countAdoptableGames, declineAdoption } from './guestAdoption.js';
import { LIBRARY_MIGRATIONS } from './libraryMigrations.js';
import { createLibraryStore } from './libraryStore.js';
import { purgeDeletedGames } from './selections.js';

const GUEST_ID = 'guest';

export function createLibraries({
  openDatabase,
  storage,
  sessionStore,
  apiClient,
  getTime = Date.now,
}) {
  const ownersById = new Map();
  const { emit: notifyListeners, subscribe } = createEmitter();
  const getUser = () => sessionStore.getSession()?.user;
  const getLimitBytes = () => TIER_LIMITS[getUser()?.tier]?.storageBytes ?? null;

  // The client signs with the current session, which must not carry another account's edits.
  function createOwnerClient(ownerId) {
    return {
      request: (config) =>
        getUser()?.id === ownerId
          ? apiClient.request(config)
          : Promise.reject(new ApiError('unauthenticated', 'The library owner has signed out.')),
    };
  }

  function openOwner(ownerId) {
    const database = withMigrations(openDatabase(`library-${ownerId}.sqlite`), LIBRARY_MIGRATIONS);
    const store = createLibraryStore({ database, getTime, notifyListeners });
    const ownerClient = ownerId === GUEST_ID ? null : createOwnerClient(ownerId);
    const library = createLibrary({ store, apiClient: ownerClient, getLimitBytes });
    // A database that cannot be opened is reported by the first query that a screen makes.
    purgeDeletedGames(database, { isSynced: ownerId !== GUEST_ID }).catch(() => {});
    if (ownerId === GUEST_ID) return { store, library, syncEngine: null };

    const editQueue = createEditQueue({ database, storage, userId: ownerId });
    const transport = createSyncTransport(ownerClient);
    return {
      store,
      library,
      editQueue,
      syncEngine: createSyncEngine({ store, editQueue, transport }),
    };
  }

  function getOwner(ownerId = getUser()?.id ?? GUEST_ID) {
    if (!ownersById.has(ownerId)) ownersById.set(ownerId, openOwner(ownerId));
    return ownersById.get(ownerId);
  }

  async function deleteLibrary(userId) {
    const { store, editQueue } = getOwner(userId);
    ownersById.delete(userId);
    // As a transaction, this waits for the database to open and for a running sync step to end.
    await store.database.transaction(editQueue.clear);
    await store.database.delete();
  }

  const withGuestAndAccount = (operation) => () =>
    operation(getOwner(GUEST_ID).store, getOwner(getUser().id).store, getLimitBytes());

  return {
    getLibrary: () => getOwner().library,
    /** Null for a guest. */
    getSyncEngine: () => getOwner().syncEngine,
    deleteLibrary,

    countAdoptableGames: withGuestAndAccount(countAdoptableGames),
    adoptGuestLibrary: withGuestAndAccount(adoptGuestLibrary),
    declineAdoption: withGuestAndAccount(declineAdoption),

    /**
     * `listener({ isEdit, discardedName })` is called after the user's edits and after changes from
     * sync. `discardedName` is the new name of a file or folder that another device had deleted.
     */
    subscribe,
  };
}
