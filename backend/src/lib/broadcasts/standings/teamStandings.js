import { parseResult } from '@rookscout/core/chess/result.js';
import { computeSum } from '@rookscout/core/numbers.js';
import { breakTiesBy, rankEntries } from './ranking.js';

export const TEAM_TIE_BREAKS_BY_FORMAT = {
  swiss: ['sonneborn_berger_cut_1', 'game_points'],
  round_robin: ['game_points', 'sonneborn_berger'],
};

const MATCH_POINTS = { win: 2, draw: 1, loss: 0 };

const weighMatch = (match) => match.gamePoints * match.opponent.points;

/** Leaves out the opponent with the fewest match points, and of several the smallest product. */
function computeSonnebornBergerCut1(team) {
  const matches = team.matches.toSorted(
    (left, right) =>
      left.opponent.points - right.opponent.points || left.gamePoints - right.gamePoints,
  );
  return computeSum(matches.slice(1).map(weighMatch));
}

const VALUE_FUNCTIONS = {
  game_points: (team) => team.gamePoints,
  sonneborn_berger: (team) => computeSum(team.matches.map(weighMatch)),
  sonneborn_berger_cut_1: computeSonnebornBergerCut1,
};

/** Groups the games between two teams in one round. `gamePoints` is keyed by team name. */
function collectMatches(games) {
  const matchesByKey = new Map();
  for (const { roundId, white, black, result } of games) {
    const names = [white.team, black.team];
    if (!white.team || !black.team || white.team === black.team) continue;
    const key = JSON.stringify([roundId, names.toSorted()]);
    if (!matchesByKey.has(key)) {
      matchesByKey.set(key, { gamePoints: new Map(), boardCount: 0, isFinished: true });
    }

    const match = matchesByKey.get(key);
    const { points } = parseResult(result);
    match.boardCount += 1;
    if (!points) match.isFinished = false;
    names.forEach((name, side) => {
      match.gamePoints.set(name, (match.gamePoints.get(name) ?? 0) + (points?.[side] ?? 0));
    });
  }
  return [...matchesByKey.values()];
}

function getMatchPoints(gamePoints, opponentGamePoints) {
  if (gamePoints > opponentGamePoints) return MATCH_POINTS.win;
  // Two teams that both forfeit every board have not drawn.
  return gamePoints === opponentGamePoints && gamePoints > 0
    ? MATCH_POINTS.draw
    : MATCH_POINTS.loss;
}

function collectTeams(matches) {
  const names = new Set(matches.flatMap((match) => [...match.gamePoints.keys()]));
  const createTeam = (name) => ({
    name,
    points: 0,
    gamePoints: 0,
    matches: [],
    tieBreakValues: [],
  });
  const teamsByName = new Map([...names].map((name) => [name, createTeam(name)]));

  for (const match of matches) {
    const sides = [...match.gamePoints];
    for (const [[name, gamePoints], [opponentName, opponentGamePoints]] of [
      sides,
      sides.toReversed(),
    ]) {
      const team = teamsByName.get(name);
      team.gamePoints += gamePoints;
      if (!match.isFinished) continue;
      team.points += getMatchPoints(gamePoints, opponentGamePoints);
      team.matches.push({ opponent: teamsByName.get(opponentName), gamePoints });
    }
  }
  return [...teamsByName.values()];
}

/** Returns [] for an individual event, also one whose team tags only name the players' clubs. */
export function computeTeamStandings(games, format) {
  const matches = collectMatches(games);
  const singleBoardCount = matches.filter((match) => match.boardCount === 1).length;
  if (singleBoardCount > matches.length / 2) return [];
  const tieBreaks = TEAM_TIE_BREAKS_BY_FORMAT[format].map((name) =>
    breakTiesBy(VALUE_FUNCTIONS[name]),
  );
  return rankEntries(collectTeams(matches), tieBreaks).map((team) => ({
    rank: team.rank,
    name: team.name,
    playedCount: team.matches.length,
    points: team.points,
    tieBreakValues: team.tieBreakValues,
  }));
}
