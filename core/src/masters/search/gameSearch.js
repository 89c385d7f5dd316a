// Answers GameSearchQuerySchema on the server and on the device: it resolves the typed names of
// players and openings, and hands the rest to the master reader.
import { packEco } from '../gameHeader.js';
import { buildOpeningIndex, createOpeningClassifier } from '../openingClassifier.js';
import { loadOpeningSearch } from './openingNames.js';

const ECO_RANGE_PATTERN = /^([A-E])(\d{0,2})(?:\s*[-–]\s*([A-E]?)(\d\d))?$/;

/** Reads B90, B9 (the ten codes), B (the volume), B90-B99 and B90-99. */
function parseEcoRange(text) {
  const match = ECO_RANGE_PATTERN.exec(text.toUpperCase());
  if (!match) return null;
  const [, volume, digits, lastVolume, lastDigits] = match;
  const first = volume + digits.padEnd(2, '0');
  const last = lastDigits ? (lastVolume || volume) + lastDigits : volume + digits.padEnd(2, '9');
  const codes = [first, last].sort();
  return { name: [...new Set(codes)].join('–'), criteria: { ecoRange: codes.map(packEco) } };
}

/** A typed name stands for all the openings that it fits. */
async function loadOpeningResolver(openingIndex) {
  const findOpenings = await loadOpeningSearch();
  const findGameOpening = createOpeningClassifier(openingIndex);
  return function resolveOpeningName(text) {
    const openings = findOpenings(text);
    if (openings.length === 0) return null;
    const positions = openings.flatMap((opening) => opening.positions);
    return {
      name: openings.length === 1 ? openings[0].name : text,
      criteria: { opening: { positions, findGameOpening } },
    };
  };
}

/** The app passes its own `loadOpeningIndex`, since its profiles need the same index. */
export function createGameSearch({ masters, players, loadOpeningIndex = buildOpeningIndex }) {
  let resolveOpeningName = null;

  /** Takes the best match among the players who have games. */
  async function resolvePlayer(name) {
    const player = (await players.searchPlayers({ name })).players.find(
      ({ gameCount }) => gameCount > 0,
    );
    return player ? { name: player.name, nameIds: await players.readNameIds(player.id) } : null;
  }

  async function resolveOpening(text) {
    const ecoOpening = parseEcoRange(text);
    if (ecoOpening) return ecoOpening;
    resolveOpeningName ??= await loadOpeningResolver(await loadOpeningIndex());
    return resolveOpeningName(text);
  }

  /** Resolves to `{ games, matches, nextBeforeId }`. */
  async function searchGames({ player, opponent, opening, ...criteria }) {
    const resolved = {};
    if (player) resolved.player = await resolvePlayer(player);
    if (opponent) resolved.opponent = await resolvePlayer(opponent);
    if (opening) resolved.opening = await resolveOpening(opening);
    const matches = Object.fromEntries(
      Object.entries(resolved).map(([field, match]) => [field, match?.name ?? null]),
    );
    if (Object.values(matches).includes(null)) return { games: [], matches, nextBeforeId: null };

    const page = await masters.searchGames({
      ...criteria,
      playerNameIds: resolved.player?.nameIds,
      opponentNameIds: resolved.opponent?.nameIds,
      ...resolved.opening?.criteria,
    });
    return { ...page, matches };
  }

  return { searchGames };
}
