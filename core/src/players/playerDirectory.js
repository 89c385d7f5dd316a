// Finds players, on any database. `store` returns player records:
//   readPlayers(ids), findPlayers(probes) (see searchProbes.js), both with `gameNames`, and
//   listPlayers({ federations, title, offset, limit }), strongest first.
import { chooseEntryCandidates } from './entryMatching.js';
import { hasGames, parseNameQuery, rankByName } from './nameRanking.js';
import { createClubPlayer, isClubPlayerId, isFideId, toPlayer } from './player.js';
import {
  buildAbbreviationProbes,
  buildInitialProbes,
  buildPrefixProbes,
  buildTypoProbes,
} from './searchProbes.js';

const PAGE_SIZE = 40;

async function findByName(store, name, filters) {
  const queryWords = parseNameQuery(name);
  if (queryWords.length === 0) return [];
  const recordsById = new Map();

  async function addCandidates(buildProbes) {
    const records = await store.findPlayers(buildProbes(queryWords, filters));
    for (const record of records) recordsById.set(record.id, record);
    return rankByName(name, recordsById.values());
  }

  const prefixMatches = await addCandidates(buildPrefixProbes);
  // A single word that names someone may still be a typo for a stronger player: Carlson.
  if (queryWords.length === 1) return addCandidates(buildTypoProbes);
  const fullMatches = prefixMatches.filter(({ hasAllWords, isClose }) => hasAllWords && isClose);
  if (fullMatches.some(hasGames)) return prefixMatches;
  if (fullMatches.length > 0) {
    // A namesake without games must not hide a player whose games abbreviate the given name.
    const foundIds = new Set(recordsById.keys());
    return (await addCandidates(buildAbbreviationProbes)).filter(
      (match) => foundIds.has(match.record.id) || (hasGames(match) && match.isClose),
    );
  }
  const typoMatches = await addCandidates(buildTypoProbes);
  return typoMatches.some(({ isClose }) => isClose)
    ? typoMatches
    : addCandidates(buildInitialProbes);
}

async function findRecords(store, { name, ...filters }) {
  if (isFideId(name)) return store.readPlayers([Number(name)]);
  const matches = await findByName(store, name, filters);
  return matches.slice(0, PAGE_SIZE).map(({ record }) => record);
}

async function matchEntry(store, entry) {
  // A list's id column may hold national ids, so the name has to agree.
  const idRecords = entry.fideId ? await store.readPlayers([Number(entry.fideId)]) : [];
  const sharesWord = (word) => word.text.length > 1 && rankByName(word.text, idRecords).length > 0;
  const { records, isCertain } = parseNameQuery(entry.name).some(sharesWord)
    ? { records: idRecords, isCertain: true }
    : chooseEntryCandidates(entry, await findByName(store, entry.name, {}));
  return { candidates: records.map(toPlayer), isCertain };
}

export function createPlayerDirectory(store) {
  /** Returns the players that exist, in the order of `playerIds`. */
  async function readPlayers(playerIds) {
    const storedIds = playerIds.filter((id) => !isClubPlayerId(id)).map(Number);
    const records = await store.readPlayers(storedIds);
    const playersById = new Map(records.map((record) => [String(record.id), toPlayer(record)]));
    return playerIds
      .map((id) => (isClubPlayerId(id) ? createClubPlayer(id) : playersById.get(id)))
      .filter(Boolean);
  }

  /** `name` may be a FIDE id. A search by name has one page: the best matches. */
  async function searchPlayers({ name, federations, title, offset = 0 }) {
    if (federations?.length === 0) return { players: [], nextOffset: null };
    const records = name
      ? await findRecords(store, { name, federations, title })
      : await store.listPlayers({ federations, title, offset, limit: PAGE_SIZE + 1 });
    return {
      players: records.slice(0, PAGE_SIZE).map(toPlayer),
      nextOffset: records.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
    };
  }

  /** Returns `{ candidates, isCertain }` for each row of an entry list. */
  async function matchEntries(entries) {
    const matches = [];
    for (const entry of entries) matches.push(await matchEntry(store, entry));
    return matches;
  }

  /** A club opponent has the master games of the FIDE id that the user has linked, if any. */
  async function findGameOwner(player, links) {
    const fideLink = isClubPlayerId(player.id) && links.find(({ site }) => site === 'fide');
    const [linkedPlayer] = fideLink ? await readPlayers([fideLink.handle]) : [];
    return linkedPlayer ?? player;
  }

  const readNameIds = (playerId) => store.readNameIds(Number(playerId));

  return { readPlayers, searchPlayers, matchEntries, findGameOwner, readNameIds };
}
