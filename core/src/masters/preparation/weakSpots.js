// Lines in which a player has scored below what the ratings predict.
import { listUcisTo } from './openingTree.js';
import { summarizeResults } from './playerGames.js';

const MIN_SPOT_GAMES = 5;
/** With fewer games for a colour, finding no weak spot says nothing about the player. */
export const MIN_EVIDENCE_GAMES = 20;

const MAX_SPOTS = 5;
/** The variance of one game's score around its expected score. */
const SCORE_VARIANCE = 0.12;
const HALF_LIFE_DAYS = 3 * 365;
/** Shortfalls in standard deviations: the least that is listed, and the least that is called clear. */
const MIN_SEVERITY = 1.3;
const CLEAR_SEVERITY = 2;
/** A line that shares more of its games with a worse line is the same finding. */
const MAX_SHARED_FRACTION = 0.5;

/**
 * Returns `assessGames(games)` → `{ severity, isClear, expectedScore }` for subsets of `allGames`.
 * A game without ratings is expected to go like the player's other unrated games.
 */
export function createAssessor(allGames) {
  const unratedScore = summarizeResults(
    allGames.filter((game) => game.expectedScore === null),
  ).score;
  return function assessGames(games) {
    let expectedPoints = 0;
    let shortfall = 0;
    let squaredWeights = 0;
    for (const game of games) {
      const expectedScore = game.expectedScore ?? unratedScore;
      const weight = 0.5 ** ((allGames[0].day - game.day) / HALF_LIFE_DAYS);
      expectedPoints += expectedScore;
      shortfall += weight * (expectedScore - game.score);
      squaredWeights += weight * weight;
    }
    // One added game at par discounts lines that are small or long abandoned.
    const severity = shortfall / Math.sqrt(SCORE_VARIANCE * (squaredWeights + 1));
    const isClear = games.length >= MIN_SPOT_GAMES && severity >= CLEAR_SEVERITY;
    return { severity, isClear, expectedScore: expectedPoints / games.length };
  };
}

function isSameFinding(games, otherGames) {
  const others = new Set(otherGames);
  const sharedCount = games.filter((game) => others.has(game)).length;
  return sharedCount > MAX_SHARED_FRACTION * Math.min(games.length, otherGames.length);
}

/** Returns `[{ positionId, ucis, games, results, expectedScore, severity, isClear }]`, worst first. */
export function findWeakSpots(tree, isEligible = () => true) {
  const assessGames = createAssessor(tree.root.games);
  const candidates = [];
  tree.nodes.forEach((node) => {
    if (node.games.length < MIN_SPOT_GAMES || node.ply < 2 || !isEligible(node.id)) return;
    const assessment = assessGames(node.games);
    if (assessment.severity >= MIN_SEVERITY) candidates.push({ node, ...assessment });
  });
  // Of positions with the same games, the deepest says most.
  candidates.sort(
    (left, right) => right.severity - left.severity || right.node.ply - left.node.ply,
  );

  const spots = [];
  for (const { node, ...assessment } of candidates) {
    const { id: positionId, games } = node;
    const results = summarizeResults(games);
    if (results.score >= assessment.expectedScore) continue;
    if (spots.some((spot) => isSameFinding(games, spot.games))) continue;
    spots.push({ positionId, ucis: listUcisTo(node), games, results, ...assessment });
    if (spots.length === MAX_SPOTS) break;
  }
  return spots;
}
