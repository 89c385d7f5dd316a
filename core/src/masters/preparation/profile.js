// What a player's profile shows of their games: top openings and the rating over time.
import { formatFenKey } from '../../board/boardFen.js';
import { formatUci, NO_MOVE } from '../../board/moves.js';
import { SPEEDS } from '../facets.js';
import { GameReplay } from '../GameReplay.js';
import { MAX_TREE_PLY } from './openingTree.js';
import { PLAYER_GAME_SOURCES, isCountedGame, summarizeResults } from './playerGames.js';
import { createAssessor } from './weakSpots.js';

const MIN_GRAPH_POINTS = 2;

/** Returns `{ name, ucis }` of the game's first position with its ECO code, or else of the last named one. */
function findOpeningLine({ bytes, eco }, openingBook) {
  const replay = new GameReplay();
  replay.start(bytes);
  const ucis = [];
  let line = { name: eco, ucis: [] };
  while (ucis.length < MAX_TREE_PLY) {
    const move = replay.readMove();
    if (move === NO_MOVE) break;
    ucis.push(formatUci(move));
    replay.board.play(move);
    const opening = openingBook.findOpening(formatFenKey(replay.board));
    if (opening) line = { name: opening.name, ucis: [...ucis] };
    if (opening?.eco === eco) break;
  }
  return line;
}

/** Returns the `limit` most played ECO codes as `{ eco, name, ucis, results, isWeakSpot }`. */
export function listTopOpenings(games, { openingBook, limit }) {
  const countedGames = games.filter((game) => isCountedGame(game) && game.eco);
  const assessGames = createAssessor(countedGames);
  const gamesByEco = new Map(countedGames.map(({ eco }) => [eco, []]));
  for (const game of countedGames) gamesByEco.get(game.eco).push(game);
  return [...gamesByEco]
    .sort((left, right) => right[1].length - left[1].length)
    .slice(0, limit)
    .map(([eco, ecoGames]) => ({
      eco,
      ...findOpeningLine(ecoGames[0], openingBook),
      results: summarizeResults(ecoGames),
      isWeakSpot: assessGames(ecoGames).isClear,
    }));
}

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
