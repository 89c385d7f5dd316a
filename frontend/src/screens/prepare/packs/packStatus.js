// How much of a tournament pack is on the device, given the saved dossiers `{ player, savedAt }`.
import { joinDetails } from '../../../utils/joinDetails.js';

const toUtcDay = (time) => new Date(time).toISOString().slice(0, 10);

export function listUnsavedPlayers(players, dossiers) {
  const savedIds = new Set(dossiers.map(({ player }) => player.id));
  return players.filter(({ id }) => !savedIds.has(id));
}

/** An opponent costs one preparation view a day, and none if they have no master games. */
export function countPreparationCost(players, dossiers) {
  const todaysDossiers = dossiers.filter(
    ({ savedAt }) => toUtcDay(savedAt) === toUtcDay(Date.now()),
  );
  return listUnsavedPlayers(players, todaysDossiers).filter(({ gameCount }) => gameCount > 0)
    .length;
}

export function describePack(t, { players }, dossiers) {
  const savedCount = players.length - listUnsavedPlayers(players, dossiers).length;
  return joinDetails(
    t('packs.playerCount', { count: players.length }),
    savedCount === players.length
      ? t('packs.savedOffline')
      : t('packs.savedCount', { savedCount, total: players.length }),
  );
}
