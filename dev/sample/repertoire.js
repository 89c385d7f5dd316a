// Each sample player's opening preferences and weak lines.
import { COLORS } from '@rookscout/core/chess/fen.js';
import { OPENING_LINES } from './openingLines.js';
import { chooseWeighted, drawRandom } from './random.js';

const YEARS_PER_REPERTOIRE = 7;
const MAIN_CHOICE_SHARE = 0.72;
const SECOND_CHOICE_SHARE = 0.22;
// Four plies tell openings apart, and leave a player enough games in each to show a weakness.
const WEAK_LINE_PLY_COUNT = 4;

function chooseBookMove({ player, year, playedSans, candidateLines, gameKey }) {
  const path = playedSans.join(' ');
  const yearOffset = drawRandom(player.fideId, path) * YEARS_PER_REPERTOIRE;
  const period = Math.floor((year + yearOffset) / YEARS_PER_REPERTOIRE);
  const roll = drawRandom(gameKey, path);
  let choiceKey = gameKey;
  if (roll < MAIN_CHOICE_SHARE) choiceKey = period;
  else if (roll < MAIN_CHOICE_SHARE + SECOND_CHOICE_SHARE) choiceKey = period - 1;
  const random = drawRandom(player.fideId, path, choiceKey);
  return chooseWeighted(candidateLines, (line) => line.weight, random).sans[playedSans.length];
}

/** Returns the SAN moves that the two players' repertoires lead to. */
export function chooseOpening({ white, black, year, gameKey }) {
  const playedSans = [];
  let candidateLines = OPENING_LINES;
  while (candidateLines.length > 0) {
    const plyIndex = playedSans.length;
    const player = plyIndex % 2 === 0 ? white : black;
    const san = chooseBookMove({ player, year, playedSans, candidateLines, gameKey });
    playedSans.push(san);
    candidateLines = candidateLines.filter(
      ({ sans }) => sans[plyIndex] === san && sans.length > playedSans.length,
    );
  }
  return playedSans;
}

/** Returns, for each player and colour, one opening that they often reach and play badly. */
export function findWeakLines(pairings) {
  const countsByPlayerColor = new Map();
  for (const pairing of pairings) {
    for (const color of COLORS) {
      const playerColor = `${pairing[color].fideId} ${color}`;
      const counts = countsByPlayerColor.get(playerColor) ?? new Map();
      const key = toWeakLineKey(pairing, color);
      countsByPlayerColor.set(playerColor, counts.set(key, (counts.get(key) ?? 0) + 1));
    }
  }
  return new Set(
    [...countsByPlayerColor].map(([playerColor, counts]) => {
      const byFrequency = [...counts].sort((left, right) => right[1] - left[1]);
      return byFrequency[drawRandom(playerColor) < 0.4 ? 0 : 1][0];
    }),
  );
}

export function toWeakLineKey(pairing, color) {
  const line = pairing.openingSans.slice(0, WEAK_LINE_PLY_COUNT).join(' ');
  return `${pairing[color].fideId} ${color} ${line}`;
}
