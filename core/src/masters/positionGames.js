import { NO_MOVE } from '../board/moves.js';
import { isCountedInStatistics } from './gameHeader.js';
import { GameReplay } from './GameReplay.js';
import { summarizeGame } from './gameSummary.js';
import { formatStoredMove } from './moveCodec.js';

const replay = new GameReplay();

/** Replays `games`, and returns those that reach `position`, each with its `ply` and next `move`. */
export function findOccurrences(games, position) {
  const occurrences = [];
  for (const { id, bytes } of games) {
    const found = isCountedInStatistics(bytes) && replay.findPosition(bytes, position);
    if (found) occurrences.push({ id, bytes, ply: found.ply, move: found.move });
  }
  return occurrences;
}

export function summarizeOccurrence(occurrence, position, labels) {
  const { ply, move } = occurrence;
  const san = move === NO_MOVE ? null : formatStoredMove(position, move);
  return Object.assign(summarizeGame(occurrence, labels), { ply, san });
}
