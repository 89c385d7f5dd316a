// Leaves out the games of a push that are certain copies, of another round's game or of a game in
// the same file. A doubtful copy is accepted, and duplicateBoards.js reports it.
import { isDeepStrictEqual } from 'node:util';
import { groupByKey } from '@rookscout/core/groupByKey.js';
import {
  hasSameLabel,
  isFinished,
  isSameLine,
  isSameLongGame,
  readBoardNumber,
} from './compareGames.js';
import { readGamesOfPairings, readPlayers } from './feedRows.js';
import { toNameKey } from './playerRoster.js';

const readPairingKey = ({ white, black }) =>
  JSON.stringify([toNameKey(white.name), toNameKey(black.name)]);

/** Resolves to a Map from pairing key to the event's games with those names and colours. */
async function readGamesByPairing(transaction, round, feedGames) {
  const players = await readPlayers(transaction, round.broadcastId);
  const namedPlayers = players.flatMap(({ id, nameKeys }) => nameKeys.map((key) => ({ id, key })));
  const namesakesByKey = groupByKey(namedPlayers, ({ key }) => key);
  const listNamesakes = ({ name }) => namesakesByKey.get(toNameKey(name)) ?? [];
  const gamesByKey = new Map(feedGames.map((game) => [readPairingKey(game), game]));
  const pairings = [...gamesByKey].flatMap(([pairingKey, { white, black }]) =>
    listNamesakes(white).flatMap(({ id: whiteId }) =>
      listNamesakes(black).map(({ id: blackId }) => ({ pairingKey, whiteId, blackId })),
    ),
  );
  return groupByKey(await readGamesOfPairings(transaction, pairings), (game) => game.pairingKey);
}

function isIdentical(original, game) {
  const isSameLength = original.moves.length === game.moves.length;
  return original.result === game.result && isSameLength && isSameLine(original, game);
}

/** `isLabelUnique` means that no second game of these players can have the same tags. */
function isCertainCopy(original, game, isLabelUnique) {
  if (isSameLongGame(original, game)) return true;
  const hasSameTags = isLabelUnique && isDeepStrictEqual(original.headers, game.headers);
  return hasSameTags && isFinished(game) && isIdentical(original, game);
}

/** A board that the round already has keeps receiving its game, whoever else has a copy. */
function listOtherRoundsGames({ game, pairedGames }, round) {
  const isOwnBoard = (stored) =>
    stored.roundId === round.id &&
    hasSameLabel(stored, game) &&
    (stored.ply > 0 || Boolean(game.headers.Round));
  return pairedGames.some(isOwnBoard)
    ? []
    : pairedGames.filter((stored) => stored.roundId !== round.id);
}

/** One certain copy shows that the file is another round's, so its identical games are too. */
function findOriginalsInOtherRounds(candidates, round) {
  const findOriginals = (isCopy) =>
    candidates.flatMap((candidate) => {
      const { digest, game } = candidate;
      const original = listOtherRoundsGames(candidate, round).find((other) => isCopy(other, game));
      return original ? [[digest, original]] : [];
    });
  const originals = findOriginals((other, game) =>
    isCertainCopy(other, game, Boolean(game.headers.Round)),
  );
  const roundIds = new Set(originals.map(([, original]) => original.roundId));
  const isStaleCopy = (other, game) => roundIds.has(other.roundId) && isIdentical(other, game);
  return new Map([...findOriginals(isStaleCopy), ...originals]);
}

/** Returns the digests of the finished games that the file has twice. The stored one stays. */
function findCopiesInFile(candidates, round, digests) {
  const copyDigests = new Set();
  for (const group of groupByKey(candidates, ({ pairingKey }) => pairingKey).values()) {
    const keptGames = group[0].pairedGames.filter(
      (stored) => stored.roundId === round.id && digests.has(stored.digest),
    );
    for (const { digest, game } of group.filter((candidate) => isFinished(candidate.game))) {
      if (keptGames.some((kept) => kept.digest === digest)) continue;
      const isNumbered = readBoardNumber(game.headers) !== null;
      const isCopy = (kept) => isFinished(kept) && isCertainCopy(kept, game, isNumbered);
      if (keptGames.some(isCopy)) copyDigests.add(digest);
      else keptGames.push(game);
    }
  }
  return copyDigests;
}

/** Resolves to the other `entries`, and a `{ digest, reason, text }` for each repeated game. */
export async function dropRepeatedGames(transaction, round, entries) {
  const parsedEntries = entries.filter((entry) => entry.game);
  if (parsedEntries.length === 0) return { entries, problems: [] };
  const feedGames = parsedEntries.map((entry) => entry.game);
  const gamesByPairing = await readGamesByPairing(transaction, round, feedGames);
  const candidates = parsedEntries.map((entry) => {
    const pairingKey = readPairingKey(entry.game);
    return { ...entry, pairingKey, pairedGames: gamesByPairing.get(pairingKey) ?? [] };
  });
  const originals = findOriginalsInOtherRounds(candidates, round);
  const digests = new Set(entries.map((entry) => entry.digest));
  const copyDigests = findCopiesInFile(candidates, round, digests);
  const problems = parsedEntries.flatMap(({ digest, game }) => {
    const original = originals.get(digest);
    if (!original && !copyDigests.has(digest)) return [];
    const cause = original
      ? `"${original.roundName}" has it as game ${original.id}`
      : 'the file has it twice';
    const text = `${game.white.name} - ${game.black.name} is left out, because ${cause}`;
    return { digest, reason: 'repeated_game', text };
  });
  const repeatedDigests = new Set(problems.map((problem) => problem.digest));
  return { entries: entries.filter(({ digest }) => !repeatedDigests.has(digest)), problems };
}
