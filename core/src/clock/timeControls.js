// Preset time controls, and the notation in which any control is shown.
import { SECONDS_PER_MINUTE } from '../time.js';

export function createTimeControl({
  minutes,
  incrementSeconds = 0,
  delaySeconds = 0,
  secondPeriod = null,
}) {
  const side = { baseSeconds: minutes * SECONDS_PER_MINUTE, incrementSeconds, delaySeconds };
  return { white: side, black: side, secondPeriod };
}

export const PRESET_CONTROLS = {
  blitz: [
    { minutes: 1 },
    { minutes: 3 },
    { minutes: 3, incrementSeconds: 2 },
    { minutes: 5 },
    { minutes: 5, incrementSeconds: 3 },
  ].map(createTimeControl),
  rapid: [
    { minutes: 10 },
    { minutes: 10, incrementSeconds: 5 },
    { minutes: 15, incrementSeconds: 10 },
    { minutes: 25, delaySeconds: 5 },
  ].map(createTimeControl),
  classical: [
    { minutes: 60, incrementSeconds: 30 },
    { minutes: 90, incrementSeconds: 30 },
    { minutes: 90, incrementSeconds: 30, secondPeriod: { afterMoves: 40, addedSeconds: 1800 } },
  ].map(createTimeControl),
};

export const DEFAULT_CONTROL = createTimeControl({ minutes: 5, incrementSeconds: 3 });

function formatMinutes(totalSeconds) {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return seconds === 0 ? `${minutes}` : `${minutes}:${String(seconds).padStart(2, '0')}`;
}

function formatSide({ baseSeconds, incrementSeconds, delaySeconds }, secondPeriod) {
  const periods = secondPeriod
    ? `${secondPeriod.afterMoves}/${formatMinutes(baseSeconds)}, ${formatMinutes(secondPeriod.addedSeconds)}`
    : formatMinutes(baseSeconds);
  const increment = incrementSeconds > 0 || delaySeconds === 0 ? `+${incrementSeconds}` : '';
  return `${periods}${increment}${delaySeconds > 0 ? ` d${delaySeconds}` : ''}`;
}

/** Returns text such as '3+2', '25 d5' or '40/90, 30+30'. Different controls give different text. */
export function formatTimeControl({ white, black, secondPeriod }) {
  const sideTexts = new Set([formatSide(white, secondPeriod), formatSide(black, secondPeriod)]);
  return [...sideTexts].join(' | ');
}
