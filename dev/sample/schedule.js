// The sample's invented events and their pairings.
import { drawRandom } from './random.js';
import { chooseOpening } from './repertoire.js';

const YEARS = [2019, 2020, 2021, 2022, 2023, 2024, 2025, 2026];
const SPEEDS = {
  standard: { timeControl: '5400+30', eventTypeSuffix: '', roundsPerDay: 1 },
  rapid: { timeControl: '900+10', eventTypeSuffix: ' (rapid)', roundsPerDay: 4 },
  blitz: { timeControl: '180+2', eventTypeSuffix: ' (blitz)', roundsPerDay: 11 },
};

// `ranks` is the slice of the roster, strongest first, that an event draws its players from.
function defineEvent(name, site, month, speed, ranks, playerCount, roundCount = playerCount - 1) {
  return { name, site, month, speed, ranks, playerCount, roundCount };
}

const ANNUAL_EVENTS = [
  defineEvent('Nordhavn Masters', 'Nordhavn NOR', 1, 'standard', [0, 14], 10),
  defineEvent('Lindenau Club Cup', 'Lindenau GER', 3, 'standard', [31, 52], 12),
  defineEvent('Costa Serena Open', 'Costa Serena ESP', 6, 'standard', [14, 60], 30, 7),
  defineEvent('Silk Bridge Rapid', 'Zarkent UZB', 9, 'rapid', [0, 48], 24, 7),
  defineEvent('Harbour Lights Blitz', 'Port Alder CAN', 11, 'blitz', [0, 60], 22, 6),
];
const FINAL_EVENT = defineEvent(
  'Montclair Invitational',
  'Montclair FRA',
  12,
  'standard',
  [0, 12],
  12,
);

/** Ratings converge on the roster's figure in the last year; juniors climb to it. */
function getRatingInYear(player, speed, year) {
  const remainingYears = YEARS.at(-1) - year;
  const yearlyGain = Math.max(-4, Math.min(14, player.birthYear - 1990));
  const noise = remainingYears === 0 ? 0 : (drawRandom(player.fideId, speed, year) - 0.5) * 36;
  return Math.round(player.ratings[speed] - remainingYears * yearlyGain + noise);
}

function chooseEntrants(players, event, eventName) {
  return players
    .slice(...event.ranks)
    .sort((left, right) => drawRandom(eventName, left.fideId) - drawRandom(eventName, right.fideId))
    .slice(0, event.playerCount);
}

/** The circle method: the last entrant stays put while the others rotate. */
function pairRound(entrants, roundIndex) {
  const rotatingCount = entrants.length - 1;
  return Array.from({ length: entrants.length / 2 }, (_, boardIndex) => {
    const first = entrants[(roundIndex + boardIndex) % rotatingCount];
    const second =
      boardIndex === 0
        ? entrants.at(-1)
        : entrants[(roundIndex - boardIndex + rotatingCount) % rotatingCount];
    const isFirstWhite = (boardIndex === 0 ? roundIndex : boardIndex) % 2 === 0;
    return isFirstWhite ? [first, second] : [second, first];
  });
}

function createPlayerHeaders(colorTag, player) {
  return {
    [colorTag]: player.name,
    [`${colorTag}Elo`]: String(player.rating),
    ...(player.title !== 'none' && { [`${colorTag}Title`]: player.title }),
    [`${colorTag}FideId`]: player.fideId,
  };
}

function listEventPairings(players, event, year) {
  const eventName = `${event.name} ${year}`;
  const { timeControl, eventTypeSuffix, roundsPerDay } = SPEEDS[event.speed];
  const isRoundRobin = event.roundCount === event.playerCount - 1;
  const firstDay = 3 + Math.floor(drawRandom(eventName) * 12);
  const entrants = chooseEntrants(players, event, eventName).map((player) => ({
    ...player,
    rating: getRatingInYear(player, event.speed, year),
  }));

  return Array.from({ length: event.roundCount }).flatMap((_, roundIndex) => {
    const day = firstDay + Math.floor(roundIndex / roundsPerDay);
    const date = [year, event.month, day].map((part) => String(part).padStart(2, '0')).join('.');
    return pairRound(entrants, roundIndex).map(([white, black], boardIndex) => {
      const round = `${roundIndex + 1}.${boardIndex + 1}`;
      const gameKey = `${eventName} ${round}`;
      const headers = {
        Event: eventName,
        Site: event.site,
        Date: date,
        Round: round,
        ...createPlayerHeaders('White', white),
        ...createPlayerHeaders('Black', black),
        TimeControl: timeControl,
        EventType: `${isRoundRobin ? 'tourn' : 'swiss'}${eventTypeSuffix}`,
      };
      const openingSans = chooseOpening({ white, black, year, gameKey });
      return { white, black, speed: event.speed, gameKey, headers, openingSans };
    });
  });
}

export function listPairings(players) {
  return [
    ...YEARS.flatMap((year) =>
      ANNUAL_EVENTS.flatMap((event) => listEventPairings(players, event, year)),
    ),
    ...listEventPairings(players, FINAL_EVENT, YEARS.at(-1)),
  ];
}
