// Plays one sample game: the book line, then engine moves. Searches this small barely differ in
// strength, so the ratings choose a favourite, and the other side makes deliberate errors.
import { getOppositeColor, getTurn, START_FEN } from '@rookscout/core/chess/fen.js';
import { getGameStatus, playSan, playUci } from '@rookscout/core/chess/rules.js';
import { toEnginePosition } from '@rookscout/core/engine/enginePosition.js';
import { computeWinPercent } from '@rookscout/core/engine/score.js';
import { drawRandom } from './random.js';

const START = { startFen: START_FEN, variant: 'standard' };
const WIN_RESULTS = { white: '1-0', black: '0-1' };
const DRAW_RESULT = '1/2-1/2';
const DRAW_RATE_FACTORS = { standard: 1, rapid: 0.75, blitz: 0.5 };
const WHITE_ADVANTAGE_ELO = 35;
const NODE_BUDGETS = { careful: 900, careless: 200 };
const ERROR_RATES = { leading: 0.5, trailing: 0.08 };
const DRAW_OFFER_RATE = 0.08;
const MAX_ERROR_WIN_PERCENT = 18;
const ADJUDICATION_PLY_COUNT = 4;
const RESIGNATION_MARGIN = 40;
const DRAW_MARGIN = 9;
const MIN_DRAW_PLY_COUNT = 40;
const MAX_PLY_COUNT = 180;

/** Returns the colour that is likely to win, by the Elo formula, or null for a likely draw. */
function chooseFavourite({ white, black }, speed, gameKey) {
  const expectedScore = 1 / (1 + 10 ** ((black - white - WHITE_ADVANTAGE_ELO) / 400));
  const evenDrawRate = (((white + black) / 2 - 1200) / 2500) * DRAW_RATE_FACTORS[speed];
  const drawRate = evenDrawRate * 2 * Math.min(expectedScore, 1 - expectedScore);
  const roll = drawRandom(gameKey, 'favourite');
  if (Math.abs(roll - expectedScore) < drawRate / 2) return null;
  return roll < expectedScore ? 'white' : 'black';
}

/** Returns the engine's best line or, now and then for a careless side, a plausible worse one. */
async function chooseLine(engine, { position, isCareless, isLeading, plyKey }) {
  const errorRate = isLeading ? ERROR_RATES.leading : ERROR_RATES.trailing;
  const isError = isCareless && drawRandom(plyKey, 'error') < errorRate;
  const nodes = isCareless ? NODE_BUDGETS.careless : NODE_BUDGETS.careful;
  const limits = isError ? { depth: 2, multiPv: 4 } : { nodes };
  const { lines } = await engine.search({ position, ...limits });
  const bestWinPercent = computeWinPercent(lines[0]);
  return lines.findLast(
    (line) => Math.abs(computeWinPercent(line) - bestWinPercent) <= MAX_ERROR_WIN_PERCENT,
  );
}

function findResult({ moves, winPercents, isDrawOffered }) {
  const { fen } = moves.at(-1);
  const status = getGameStatus(fen, { previousFens: moves.slice(0, -1).map((move) => move.fen) });
  if (status === 'checkmate') return WIN_RESULTS[getOppositeColor(getTurn(fen))];
  if (status !== 'ongoing' || moves.length >= MAX_PLY_COUNT) return DRAW_RESULT;
  if (winPercents.length < ADJUDICATION_PLY_COUNT) return null;

  const margins = winPercents.slice(-ADJUDICATION_PLY_COUNT).map((percent) => percent - 50);
  // The loser resigns when it is their move.
  const lastMover = getOppositeColor(getTurn(fen));
  const lastMoverSign = lastMover === 'white' ? 1 : -1;
  if (margins.every((margin) => margin * lastMoverSign > RESIGNATION_MARGIN)) {
    return WIN_RESULTS[lastMover];
  }
  const isLevel = margins.every((margin) => Math.abs(margin) < DRAW_MARGIN);
  return isLevel && isDrawOffered && moves.length >= MIN_DRAW_PLY_COUNT ? DRAW_RESULT : null;
}

/** `strengths` holds the rating that each colour plays at in this game. */
export async function playGame(engine, { openingSans, strengths, speed, gameKey }) {
  const moves = [];
  for (const san of openingSans) moves.push(playSan(moves.at(-1)?.fen ?? START_FEN, san));
  const favourite = chooseFavourite(strengths, speed, gameKey);
  const winPercents = [];
  engine.clearHash();

  let result = null;
  while (!result) {
    const { fen } = moves.at(-1);
    const plyKey = `${gameKey} ${moves.length}`;
    const position = toEnginePosition(START, moves);
    const turn = getTurn(fen);
    const whiteMargin = (winPercents.at(-1) ?? 50) - 50;
    const isLeading = (turn === 'white' ? whiteMargin : -whiteMargin) > DRAW_MARGIN;
    const isCareless = favourite ? turn !== favourite : isLeading;
    const line = await chooseLine(engine, { position, isCareless, isLeading, plyKey });
    moves.push(playUci(fen, line.pv[0]));
    winPercents.push(computeWinPercent(line));
    const isDrawOffered = !favourite && drawRandom(plyKey, 'draw') < DRAW_OFFER_RATE;
    result = findResult({ moves, winPercents, isDrawOffered });
  }
  return { moves, result };
}
