// Individual tie-breaks. An entry is `{ points, games }`, and each of its finished games is
// `{ opponent, color, points, isPlayed }`; a bye has no opponent. docs/broadcasts.md has the rules.
import { computeSum } from '@rookscout/core/numbers.js';
import { breakTiesBy, groupByValue } from './ranking.js';

const WIN_POINTS = 1;

/** In a Swiss event, an unplayed round counts as one against a dummy with the player's own score. */
function getOpponentPoints(entry, game, format) {
  if (format === 'swiss' && !game.isPlayed) return entry.points;
  return game.opponent?.points ?? 0;
}

function computeBuchholz(entry, format) {
  return computeSum(entry.games.map((game) => getOpponentPoints(entry, game, format)));
}

/** A forfeit loss is cut in preference, so that not showing up earns nothing. */
function computeBuchholzCut1(entry, format) {
  if (entry.games.length === 0) return 0;
  const forfeitLosses = entry.games.filter((game) => !game.isPlayed && game.points === 0);
  const cuttableGames = forfeitLosses.length > 0 ? forfeitLosses : entry.games;
  const cutPoints = Math.min(
    ...cuttableGames.map((game) => getOpponentPoints(entry, game, format)),
  );
  return computeBuchholz(entry, format) - cutPoints;
}

function computeSonnebornBerger(entry, format) {
  return computeSum(
    entry.games.map((game) => game.points * getOpponentPoints(entry, game, format)),
  );
}

function computeOpponentRatingCut1(entry) {
  const ratings = entry.games
    .flatMap((game) => (game.isPlayed && game.opponent.player.rating) || [])
    .sort((left, right) => left - right)
    .slice(1);
  return ratings.length === 0 ? 0 : Math.round(computeSum(ratings) / ratings.length);
}

function computeKoya(entry) {
  const hasHalfScore = (opponent) => opponent && opponent.points >= opponent.games.length / 2;
  return computeSum(
    entry.games.filter((game) => hasHalfScore(game.opponent)).map((game) => game.points),
  );
}

const listWins = (entry) => entry.games.filter((game) => game.points === WIN_POINTS);

function countBlackWins(entry) {
  return listWins(entry).filter((game) => game.isPlayed && game.color === 'black').length;
}

/** Returns the entry's average score against each rival, summed; NaN if they have not all met. */
function computeScoreAgainst(entry, rivals, format) {
  const scores = rivals.map((rival) => {
    const games = entry.games.filter(
      (game) => game.opponent === rival && (game.isPlayed || format !== 'swiss'),
    );
    return computeSum(games.map((game) => game.points)) / games.length;
  });
  return computeSum(scores);
}

/** Applies the mutual games again to each smaller group that they leave tied. */
function splitByDirectEncounter(tiedEntries, format) {
  const scores = new Map();
  for (const entry of tiedEntries) {
    const rivals = tiedEntries.filter((rival) => rival !== entry);
    scores.set(entry, computeScoreAgainst(entry, rivals, format));
    if (Number.isNaN(scores.get(entry))) return [tiedEntries];
  }
  const groups = groupByValue(tiedEntries, (entry) => scores.get(entry));
  if (groups.length === 1) return groups;
  return groups.flatMap((group) => splitByDirectEncounter(group, format));
}

/** The value is the rank within the tie, or 0 where the mutual games decide nothing. */
function breakTiesByDirectEncounter(tiedEntries, format) {
  const groups = splitByDirectEncounter(tiedEntries, format);
  groups.forEach((group, index) => {
    for (const entry of group) entry.tieBreakValues.push(groups.length > 1 ? index + 1 : 0);
  });
  return groups;
}

const VALUE_FUNCTIONS = {
  sonneborn_berger: computeSonnebornBerger,
  wins: (entry) => listWins(entry).length,
  black_wins: countBlackWins,
  koya: computeKoya,
  buchholz_cut_1: computeBuchholzCut1,
  buchholz: computeBuchholz,
  opponent_rating_cut_1: computeOpponentRatingCut1,
};

export function createTieBreak(name, format) {
  if (name === 'direct_encounter') return (entries) => breakTiesByDirectEncounter(entries, format);
  return breakTiesBy((entry) => VALUE_FUNCTIONS[name](entry, format));
}
