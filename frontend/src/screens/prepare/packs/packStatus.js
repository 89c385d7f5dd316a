// How much of a tournament pack is on the device, given the saved dossiers `{ player, savedAt }`.
import { isUnreachableError } from '../../../services/apiError.js';
import { joinDetails } from '../../../utils/joinDetails.js';

const toUtcDay = (time) => new Date(time).toISOString().slice(0, 10);

export const isUtcToday = (time) => toUtcDay(time) === toUtcDay(Date.now());

export function listUnsavedPlayers(players, dossiers) {
  const savedIds = new Set(dossiers.map(({ player }) => player.id));
  return players.filter(({ id }) => !savedIds.has(id));
}

/** An opponent costs one preparation view a day, and none if they have no master games. */
export function countPreparationCost(players, dossiers) {
  const todaysDossiers = dossiers.filter(({ savedAt }) => isUtcToday(savedAt));
  return listUnsavedPlayers(players, todaysDossiers).filter(({ gameCount }) => gameCount > 0)
    .length;
}

/** A dossier that was saved but never opened can only come from a pack's download. */
export function wasDownloadedToday({ players }, dossiers) {
  const downloads = dossiers.filter(({ savedAt, openedAt }) => isUtcToday(savedAt) && !openedAt);
  return listUnsavedPlayers(players, downloads).length < players.length;
}

/**
 * Whether a failed `download`, the state of its mutation, may be repeated without a tap. On a later
 * day it may not, since that day's preparation views are for that day's opponent.
 */
export const canRetryDownload = ({ error, startedTimeStamp }) =>
  isUnreachableError(error) && isUtcToday(startedTimeStamp);

export function describePack(t, { players }, dossiers) {
  const savedCount = players.length - listUnsavedPlayers(players, dossiers).length;
  return joinDetails(
    t('packs.playerCount', { count: players.length }),
    savedCount === players.length
      ? t('packs.savedOffline')
      : t('packs.savedCount', { savedCount, total: players.length }),
  );
}
