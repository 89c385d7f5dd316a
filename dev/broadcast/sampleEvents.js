// The events that `npm run dev` broadcasts, both made from the sample's last round robin.
import { readFileSync } from 'node:fs';
import { getMainLine } from '@rookscout/core/chess/game.js';
import { annotateNode } from '@rookscout/core/chess/gameEdits.js';
import { readPgnGames } from '@rookscout/core/chess/pgnReader.js';
import { createTimeline } from './feedTimeline.js';

// The sample has no clocks. The replay invents those of a rapid game, so that moves come often.
const TIME_CONTROL = { baseSeconds: 900, incrementSeconds: 5 };
const MAX_CLOCK_SHARE_PER_MOVE = 0.06;
const TEAM_NAMES = ['Harbour Knights', 'Old Town Rooks', 'Riverside Bishops', 'Hilltop Queens'];
// Round by round, the pairs of team indexes that meet.
const TEAM_SCHEDULE = [
  ['03', '12'],
  ['02', '13'],
  ['01', '23'],
];

function addClocks(game) {
  const clocks = [TIME_CONTROL.baseSeconds, TIME_CONTROL.baseSeconds];
  return getMainLine(game).reduce((timedGame, node, index) => {
    const side = index % 2;
    const thinkingSeconds = Math.ceil(Math.random() * MAX_CLOCK_SHARE_PER_MOVE * clocks[side]);
    clocks[side] += TIME_CONTROL.incrementSeconds - thinkingSeconds;
    return annotateNode(timedGame, node.id, { clockSeconds: clocks[side] });
  }, game);
}

function readLastEvent() {
  const pgn = readFileSync(new URL('../sample/games.pgn', import.meta.url), 'utf8');
  const [lastEventTag] = pgn.slice(pgn.lastIndexOf('[Event ')).split('\n', 1);
  const entries = readPgnGames(pgn.slice(pgn.indexOf(lastEventTag)));
  return Array.from(entries, ({ game }) => createTimeline(addClocks(game), TIME_CONTROL));
}

function groupByRound(timelines) {
  const rounds = [];
  for (const timeline of timelines) {
    (rounds[parseInt(timeline.headers.Round) - 1] ??= []).push(timeline);
  }
  return rounds;
}

/** Deals the players into teams, and takes the games between players of the same board. */
function arrangeTeamRounds(timelines) {
  const names = [...new Set(timelines.map(({ headers }) => headers.White))];
  const rounds = TEAM_SCHEDULE.map((matches) => matches.map(() => []));
  for (const timeline of timelines) {
    const indexes = [timeline.headers.White, timeline.headers.Black].map((name) =>
      names.indexOf(name),
    );
    const [whiteBoard, blackBoard] = indexes.map((index) => Math.floor(index / TEAM_NAMES.length));
    if (whiteBoard !== blackBoard) continue;

    const teams = indexes.map((index) => index % TEAM_NAMES.length);
    const match = teams.toSorted().join('');
    const roundIndex = TEAM_SCHEDULE.findIndex((matches) => matches.includes(match));
    const [WhiteTeam, BlackTeam] = teams.map((team) => TEAM_NAMES[team]);
    const headers = { ...timeline.headers, Round: String(roundIndex + 1), WhiteTeam, BlackTeam };
    rounds[roundIndex][TEAM_SCHEDULE[roundIndex].indexOf(match)][whiteBoard] = {
      ...timeline,
      headers,
    };
  }
  return rounds.map((matches) => matches.flat());
}

/** Each event is `{ fields, rounds }`: what creates it, and the timelines of each round's games. */
export function loadSampleEvents() {
  const timelines = readLastEvent();
  const { Event: name, Site: location } = timelines[0].headers;
  const fields = { location, format: 'round_robin', speed: 'rapid' };
  return {
    liveEvent: { fields: { ...fields, name: `${name} (sample)` }, rounds: groupByRound(timelines) },
    teamEvent: {
      fields: { ...fields, name: 'Club Team Cup (sample)' },
      rounds: arrangeTeamRounds(timelines),
    },
  };
}
