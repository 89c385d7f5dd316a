// A player's rating over time, as their games record it.
import { SPEEDS } from '../facets.js';
import { PLAYER_GAME_SOURCES } from './playerGames.js';

const MIN_GRAPH_POINTS = 2;

function listMonthlyRatings(games) {
  const pointsByMonth = new Map();
  for (const { date, day, year, rating } of [...games].reverse()) {
    if (rating && year) pointsByMonth.set(Math.floor(date / 100), { day, year, rating });
  }
  return [...pointsByMonth.values()];
}

/**
 * Returns `{ speed, points: [{ day, year, rating }] }`, oldest first, or null. Rating pools do not
 * mix: it takes the slowest speed with enough points, from master games if it can.
 */
export function buildRatingHistory(games) {
  for (const source of PLAYER_GAME_SOURCES) {
    for (const speed of SPEEDS) {
      const pool = games.filter((game) => game.speed === speed && game.source === source);
      const points = listMonthlyRatings(pool);
      if (points.length >= MIN_GRAPH_POINTS) return { speed, points };
    }
  }
  return null;
}
