// Decides which of an event's players a name in the feed stands for.
import { randomUUID } from 'node:crypto';
import { normalizeName } from '@rookscout/core/players/names.js';
import { areNamesSimilar } from './similarNames.js';

const DETAIL_FIELDS = ['name', 'fideId', 'title', 'rating', 'team'];

function hasConflict(player, feedPlayer, field) {
  return Boolean(player[field] && feedPlayer[field]) && player[field] !== feedPlayer[field];
}

function countConflicts(player, feedPlayer) {
  return ['rating', 'team'].filter((field) => hasConflict(player, feedPlayer, field)).length;
}

/** Allows one difference: in the spelling of the name, the rating or the team. */
function isClosePlayer(player, feedPlayer) {
  if (hasConflict(player, feedPlayer, 'fideId')) return false;
  const conflictCount = countConflicts(player, feedPlayer);
  if (player.nameKeys.includes(feedPlayer.nameKey)) return conflictCount <= 1;
  return (
    conflictCount === 0 && player.nameKeys.some((key) => areNamesSimilar(key, feedPlayer.nameKey))
  );
}

export const toNameKey = (name) => normalizeName(name) || name;

/** `players` are the event's rows, and `storedGames` the games that the round already has. */
export function createPlayerRoster({ round, players, storedGames }) {
  const changedPlayers = new Set();
  const opponentIdsByPlayerId = new Map();

  function addPairing({ whiteId, blackId }) {
    opponentIdsByPlayerId.set(whiteId, blackId).set(blackId, whiteId);
  }

  /** Returns the spelling that the event already has for `team`, if any. */
  function findTeamName(team) {
    const teams = new Set(players.flatMap((player) => player.team ?? []));
    if (teams.has(team)) return team;
    return [...teams].find((other) => toNameKey(other) === toNameKey(team)) ?? team;
  }

  function normalizePlayer({ name, team, ...details }) {
    return { ...details, name, nameKey: toNameKey(name), team: team && findTeamName(team) };
  }

  function findExactPlayer(feedPlayer) {
    const { fideId, nameKey } = feedPlayer;
    const isNamesake = (player) =>
      player.nameKeys.includes(nameKey) &&
      !hasConflict(player, feedPlayer, 'fideId') &&
      countConflicts(player, feedPlayer) === 0;
    return (
      (fideId && players.find((player) => player.fideId === fideId)) || players.find(isNamesake)
    );
  }

  /** A player who faces somebody other than `feedOpponent` in this round is another person. */
  function findClosePlayer(feedPlayer, feedOpponent) {
    const candidates = players.filter((player) => {
      if (!isClosePlayer(player, feedPlayer)) return false;
      const opponentId = opponentIdsByPlayerId.get(player.id);
      const opponent = opponentId && players.find(({ id }) => id === opponentId);
      return !opponent || isClosePlayer(opponent, feedOpponent);
    });
    const isUnique = candidates.length === 1 && candidates[0] !== findExactPlayer(feedOpponent);
    return isUnique ? candidates[0] : undefined;
  }

  function addPlayer() {
    const { id: firstRoundId, broadcastId } = round;
    const player = { id: randomUUID(), broadcastId, firstRoundId, nameKeys: [] };
    players.push(player);
    return player;
  }

  function updatePlayer(player, feedPlayer) {
    const { nameKey } = feedPlayer;
    if (!player.nameKeys.includes(nameKey)) {
      player.nameKeys.push(nameKey);
      changedPlayers.add(player);
    }
    for (const field of DETAIL_FIELDS) {
      const isWritable = player.firstRoundId === round.id || !player[field];
      if (!isWritable || !feedPlayer[field] || player[field] === feedPlayer[field]) continue;
      player[field] = feedPlayer[field];
      changedPlayers.add(player);
    }
  }

  function resolvePlayerId(feedPlayer, feedOpponent) {
    const player =
      findExactPlayer(feedPlayer) ?? findClosePlayer(feedPlayer, feedOpponent) ?? addPlayer();
    updatePlayer(player, feedPlayer);
    return player.id;
  }

  /** Returns the ids of a feed game's players, adding those who are new to the event. */
  function resolvePairing(feedGame) {
    const [white, black] = [feedGame.white, feedGame.black].map(normalizePlayer);
    const pairing = {
      whiteId: resolvePlayerId(white, black),
      blackId: resolvePlayerId(black, white),
    };
    addPairing(pairing);
    return pairing;
  }

  storedGames.forEach(addPairing);
  return { resolvePairing, listChangedPlayers: () => [...changedPlayers] };
}
