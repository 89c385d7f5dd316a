// The Player of the API, and its three kinds of id: a FIDE id, a negative number for a player known
// only by a name in the master games, and `club:<name>` for one known only from the user's files.
import { getFederationCountry } from './federations.js';

export const TITLES = ['GM', 'IM', 'FM', 'CM', 'WGM', 'WIM', 'WFM', 'WCM'];
export const NO_TITLE = 'none';

const CLUB_ID_PREFIX = 'club:';

export const isFideId = (text) => /^[1-9]\d{0,8}$/.test(text);
export const isClubPlayerId = (playerId) => playerId.startsWith(CLUB_ID_PREFIX);
export const toClubPlayerId = (name) => CLUB_ID_PREFIX + name.trim();

/** Converts a stored player record. */
export function toPlayer(record) {
  const id = String(record.id);
  return {
    id,
    name: record.name,
    country: getFederationCountry(record.federation),
    federation: record.federation ?? null,
    title: record.title ?? NO_TITLE,
    fideId: isFideId(id) ? id : null,
    birthYear: record.birthYear ?? null,
    ratings: {
      standard: record.standardRating ?? null,
      rapid: record.rapidRating ?? null,
      blitz: record.blitzRating ?? null,
    },
    gameCount: record.gameCount ?? 0,
  };
}

export function createClubPlayer(playerId) {
  return toPlayer({ id: playerId, name: playerId.slice(CLUB_ID_PREFIX.length) });
}

export const getMainRating = ({ ratings }) => ratings.standard ?? ratings.rapid ?? ratings.blitz;
