// Packed games as seen from one player's side: colour, score, and the score that ratings predict.
import { readHeader } from '../gameHeader.js';

const WHITE_SCORES = { '1-0': 1, '1/2-1/2': 0.5, '0-1': 0, '*': null };

// Both are fitted to master games. With Elo's own scale of 400, favourites seem to underperform.
const WHITE_ADVANTAGE_POINTS = 40;
const RATING_SCALE = 520;

export const PLAYER_GAME_SOURCES = ['masters', 'files'];

const DAYS_PER_YEAR = 365.25;

function predictWhiteScore({ whiteRating, blackRating }) {
  if (whiteRating === null || blackRating === null) return null;
  return 1 / (1 + 10 ** ((blackRating - whiteRating - WHITE_ADVANTAGE_POINTS) / RATING_SCALE));
}

/** Converts yyyymmdd to an approximate day count. An unknown month counts as mid-year. */
function toDayNumber(date) {
  const month = Math.floor(date / 100) % 100 || 7;
  return (Math.floor(date / 10000) + (month - 1) / 12) * DAYS_PER_YEAR + (date % 100);
}

/** Returns the packed game with its `labels` and the fields that preparation reads. */
export function toPlayerGame({ id, bytes }, labels, ownNameIds) {
  const header = readHeader(bytes);
  const isWhite = ownNameIds.includes(header.whiteNameId);
  const fromOwnSide = (whiteScore) =>
    isWhite || whiteScore === null ? whiteScore : 1 - whiteScore;
  return {
    id,
    bytes,
    labels,
    source: id < 0 ? 'files' : 'masters',
    color: isWhite ? 'white' : 'black',
    score: fromOwnSide(WHITE_SCORES[header.result]),
    expectedScore: fromOwnSide(predictWhiteScore(header)),
    rating: isWhite ? header.whiteRating : header.blackRating,
    date: header.date,
    day: toDayNumber(header.date),
    year: header.year,
    speed: header.speed,
    isFromStart: header.variant === 'standard' && !header.hasStartFen,
  };
}

/** Games of one day keep their order. */
export const sortNewestFirst = (games) => [...games].sort((left, right) => right.date - left.date);

/** Of the games of one day, those loaded last are taken as the newest. */
export function toPlayerGames(packedGames, labels, ownNameIds) {
  return sortNewestFirst(
    packedGames.map((game) => toPlayerGame(game, labels, ownNameIds)).reverse(),
  );
}

/** Each filter is optional. `score` is 1, 0.5 or 0; `opening` names a family or a variation. */
export function filterGames(games, { color, score, speed, sinceYear, untilYear, opening, source }) {
  const isAllowed = (expected, value) => (expected ?? value) === value;
  return games.filter(
    (game) =>
      isAllowed(color, game.color) &&
      isAllowed(score, game.score) &&
      isAllowed(speed, game.speed) &&
      (isAllowed(opening, game.opening?.family) || opening === game.opening?.name) &&
      isAllowed(source, game.source) &&
      (!sinceYear || game.year >= sinceYear) &&
      (!untilYear || (game.year !== null && game.year <= untilYear)),
  );
}

/** Unfinished games, forfeits, Chess960 and set-up positions are left out of statistics. */
export const isCountedGame = (game) => game.isFromStart && game.score !== null;

/** `score` is the mean from 0 to 1, or null without a finished game. */
export function summarizeResults(games) {
  const countScore = (score) => games.filter((game) => game.score === score).length;
  const [wins, draws, losses] = [1, 0.5, 0].map(countScore);
  const gameCount = wins + draws + losses;
  return {
    gameCount,
    wins,
    draws,
    losses,
    score: gameCount ? (wins + draws / 2) / gameCount : null,
  };
}
