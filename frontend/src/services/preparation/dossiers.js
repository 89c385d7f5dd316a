// Downloads dossiers and keeps them. A saved one is always read first, so bad wifi delays nothing.
import { PlayerLinksReplySchema } from '@rookscout/core/contracts/players.js';
import { createEmptyDossier } from '@rookscout/core/masters/preparation/dossier.js';
import { createClubPlayer, isClubPlayerId } from '@rookscout/core/players/player.js';
import { MINUTE_MS } from '@rookscout/core/time.js';
import { ApiError, isUnreachableError } from '../apiError.js';
import { getPlayerUrl } from './playerSource.js';

const MAX_FRESH_AGE_MS = 10 * MINUTE_MS;
const DOWNLOAD_CONCURRENCY = 3;

export const isDossierFresh = ({ savedAt }) => Math.abs(Date.now() - savedAt) < MAX_FRESH_AGE_MS;

export function createDossiers({ apiClient, offlineDatabase, playerSource, preparationStores }) {
  async function downloadDossier(playerId, store = preparationStores.getStore()) {
    const { dossier } = await playerSource.readDossier(playerId);
    const record = { dossier, savedAt: Date.now() };
    await store.saveDossier(record);
    return record;
  }

  /** The saved record, or the offline database's if that has more games. It is due a refresh. */
  async function readLocalRecord(playerId, store) {
    const saved = await store.readDossier(playerId);
    const packReader = offlineDatabase.getPackReader();
    const dossier = await packReader
      ?.readLargerDossier(playerId, saved?.dossier)
      .catch(console.warn);
    if (!dossier) return saved;
    const record = { dossier, savedAt: 0 };
    await store.saveDossier(record);
    return record;
  }

  /** Saves the new players that the offline database has, and returns the ids of all others. */
  async function saveFromOfflineDatabase(playerIds, store, onSaved) {
    if (!offlineDatabase.getPackReader()) return [...playerIds];
    const remainingIds = [];
    for (const playerId of playerIds) {
      const wasSaved = Boolean(await store.readDossier(playerId));
      if (!wasSaved && (await readLocalRecord(playerId, store))) onSaved?.();
      else remainingIds.push(playerId);
    }
    return remainingIds;
  }

  /** A club opponent's games are on the device, so their links can arrive later. */
  async function createFirstRecord(playerId, store) {
    if (!isClubPlayerId(playerId)) return downloadDossier(playerId, store);
    const record = { dossier: createEmptyDossier(createClubPlayer(playerId)), savedAt: 0 };
    await store.saveDossier(record);
    return record;
  }

  async function saveForOffline(playerId, store) {
    try {
      await downloadDossier(playerId, store);
    } catch (error) {
      const isNewClubPlayer = isClubPlayerId(playerId) && !(await store.readDossier(playerId));
      if (!isNewClubPlayer || !isUnreachableError(error)) throw error;
      await createFirstRecord(playerId, store);
    }
  }

  /** Resolves to `{ dossier, savedAt }`, and makes the player a recent opponent. */
  async function readDossier(playerId) {
    const store = preparationStores.getStore();
    const record =
      (await readLocalRecord(playerId, store)) ?? (await createFirstRecord(playerId, store));
    await store.markOpened(playerId);
    return record;
  }

  /** Stops at the first failure, and rejects with it and `details.remainingIds`. Saved ones stay. */
  async function downloadDossiers(playerIds, onSaved) {
    const store = preparationStores.getStore();
    const pendingIds = await saveFromOfflineDatabase(playerIds, store, onSaved);
    let failure = null;
    async function downloadPending() {
      while (pendingIds.length > 0 && !failure) {
        const playerId = pendingIds.shift();
        await saveForOffline(playerId, store).then(onSaved, (error) => {
          failure ??= error;
          pendingIds.push(playerId);
        });
      }
    }
    await Promise.all(Array.from({ length: DOWNLOAD_CONCURRENCY }, downloadPending));
    if (!failure) return;
    const { code, message, status, details } = failure;
    throw new ApiError(code, message, {
      status,
      details: { ...details, remainingIds: pendingIds },
    });
  }

  async function changeLinks(playerId, config) {
    const store = preparationStores.getStore();
    const { links } = await apiClient.request({ ...config, schema: PlayerLinksReplySchema });
    const { dossier, savedAt } = await readDossier(playerId);
    // A FIDE link decides a club opponent's master games, so that dossier is due again.
    await store.saveDossier({
      dossier: { ...dossier, links },
      savedAt: isClubPlayerId(playerId) ? 0 : savedAt,
    });
  }

  return {
    readDossier,
    downloadDossier,
    downloadDossiers,
    addLink: ({ playerId, ...data }) =>
      changeLinks(playerId, { method: 'post', url: `${getPlayerUrl(playerId)}/links`, data }),
    removeLink: ({ playerId, site, handle }) =>
      changeLinks(playerId, {
        method: 'delete',
        url: `${getPlayerUrl(playerId)}/links/${site}/${handle}`,
      }),
  };
}
