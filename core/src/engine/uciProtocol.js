// The text of the UCI protocol. Commands are built from checked numbers and from positions that
// resolveEnginePosition has rewritten, so no caller's text reaches an engine.
const OPTION_PATTERN = /^option name (.+?) type \w+(?:.* min (-?\d+) max (-?\d+))?/;
const DEPTH_PATTERN = / depth (\d{1,15})\b/;
const MULTI_PV_PATTERN = / multipv (\d{1,15})\b/;
const NODES_PATTERN = / nodes (\d{1,15})\b/;
const NODES_PER_SECOND_PATTERN = / nps (\d{1,15})\b/;
const SCORE_PATTERN = / score (cp|mate) ([-+]?\d{1,9})\b/;
const BOUND_PATTERN = / (?:lower|upper)bound/;
const PV_PATTERN = / pv((?: [a-h][1-8][a-h][1-8][qrbn]?)+)/;

// The protocol allows any whitespace between tokens.
const collapseWhitespace = (line) => line.replace(/\s{2,}|\t/g, ' ');

function readInteger(line, pattern, fallback) {
  const match = pattern.exec(line);
  return match ? Number(match[1]) : fallback;
}

/** Parses an `option` line into its name and numeric range, or returns null for another line. */
export function parseOptionLine(line) {
  const match = OPTION_PATTERN.exec(collapseWhitespace(line));
  if (!match) return null;
  const [, name, minimum = -Infinity, maximum = Infinity] = match;
  return { name, minimum: Number(minimum), maximum: Number(maximum) };
}

/**
 * Parses an `info` line that has a score and a principal variation, or returns null for another
 * line. The score is from the side to move.
 */
export function parseInfoLine(text) {
  const line = collapseWhitespace(text);
  if (!line.startsWith('info ') || line.startsWith('info string')) return null;
  const scoreMatch = SCORE_PATTERN.exec(line);
  const pvMatch = scoreMatch && PV_PATTERN.exec(line);
  if (!pvMatch) return null;
  const value = Number(scoreMatch[2]);
  // Mate in 0 names no winner, and contradicts the variation.
  if (scoreMatch[1] === 'mate' && value === 0) return null;
  return {
    depth: readInteger(line, DEPTH_PATTERN, 0),
    lineNumber: readInteger(line, MULTI_PV_PATTERN, 1),
    nodes: readInteger(line, NODES_PATTERN, 0),
    nodesPerSecond: readInteger(line, NODES_PER_SECOND_PATTERN, 0),
    score: scoreMatch[1] === 'cp' ? { scoreCp: value, mate: null } : { scoreCp: null, mate: value },
    isBound: BOUND_PATTERN.test(line),
    pv: pvMatch[1].trim().split(' '),
  };
}

export function formatPositionCommand({ startFen, moves }) {
  const command = `position fen ${startFen}`;
  return moves.length === 0 ? command : `${command} moves ${moves.join(' ')}`;
}

export function assertPositiveInteger(name, value) {
  if (!Number.isSafeInteger(value) || value < 1) {
    throw new RangeError(`${name} must be a positive integer, got ${JSON.stringify(value)}`);
  }
}

export function formatGoCommand({ depth, nodes, movetimeMs }) {
  const limits = Object.entries({ depth, nodes, movetime: movetimeMs }).filter(
    ([, value]) => value !== undefined,
  );
  for (const [name, value] of limits) assertPositiveInteger(name, value);
  return limits.length === 0 ? 'go infinite' : `go ${limits.flat().join(' ')}`;
}
