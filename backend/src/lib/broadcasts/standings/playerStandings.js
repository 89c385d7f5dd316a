import { parseResult } from '@rookscout/core/chess/result.js';
import { rankEntries } from './ranking.js';
import { createTieBreak } from './tieBreaks.js';

export const DEFAULT_TIE_BREAKS = {
  swiss: ['buchholz_cut_1', 'buchholz', 'opponent_rating_cut_1'],
  round_robin: ['direct_encounter', 'sonneborn_berger', 'wins', 'black_wins', 'koya'],
};

// Pairing programs write a bye as a game against an opponent of this name.
const BYE_PATTERN = /^\W*(bye|spielfrei|exempt|not paired)\W*$/i;

function collectEntries(games) {
  const entriesById = new Map();
  function getEntry(player) {
    if (BYE_PATTERN.test(player.name)) return null;
    if (!entriesById.has(player.id)) {
      const entry = { player, name: player.name, points: 0, games: [], tieBreakValues: [] };
      entriesById.set(player.id, entry);
    }
    return entriesById.get(player.id);
  }

  for (const game of games) {
    const [white, black] = [getEntry(game.white), getEntry(game.black)];
    const { points, isForfeit } = parseResult(game.result);
    if (!points) continue;
    const isPlayed = !isForfeit && white !== null && black !== null;
    white?.games.push({ opponent: black, color: 'white', points: points[0], isPlayed });
    black?.games.push({ opponent: white, color: 'black', points: points[1], isPlayed });
    if (white) white.points += points[0];
    if (black) black.points += points[1];
  }
  return [...entriesById.values()];
}

/** `games` are `{ white, black, result }`. Unfinished ones add their players and no points. */
export function computePlayerStandings(games, { format, tieBreaks }) {
  const rankedEntries = rankEntries(
    collectEntries(games),
    tieBreaks.map((name) => createTieBreak(name, format)),
  );
  return rankedEntries.map(({ rank, player, points, games: playerGames, tieBreakValues }) => ({
    rank,
    player,
    playedCount: playerGames.length,
    points,
    tieBreakValues,
  }));
}
