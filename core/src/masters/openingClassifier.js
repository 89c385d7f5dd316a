// Names packed games by the positions that they reach. ECO tags would not do: online games often
// lack them, and one code can cover unrelated openings.
import { NO_MOVE } from '../board/moves.js';
import { listOpenings, MAX_OPENING_PLY } from '../chess/openings.js';
import { FIELDS, readField } from './gameHeader.js';
import { GameReplay } from './GameReplay.js';
import { PositionKeys } from './PositionKeys.js';
import { parsePosition, START_POSITION } from './preparation/positions.js';

const INDEX_BATCH_SIZE = 100;

/** 'Sicilian Defense: Najdorf Variation, English Attack' → 'Sicilian Defense' */
export const getOpeningFamily = (fullName) => fullName.split(/[:,]/)[0];

/**
 * Resolves to a Map from position id to `{ eco, family, name, fullName }`, where `name` has no
 * sub-variation. `yieldIfBusy` is awaited between batches.
 */
export async function buildOpeningIndex(yieldIfBusy) {
  const openingIndex = new Map();
  for (const { eco, name: fullName, fenKey } of await listOpenings()) {
    const family = getOpeningFamily(fullName);
    const [name] = fullName.split(',');
    openingIndex.set(parsePosition(fenKey).id, { eco, family, name, fullName });
    if (openingIndex.size % INDEX_BATCH_SIZE === 0) await yieldIfBusy?.();
  }
  return openingIndex;
}

/** Returns `findOpening(bytes)`, which gives a game's last named position up to `maxPly`, or null. */
export function createOpeningClassifier(openingIndex, maxPly = MAX_OPENING_PLY) {
  const replay = new GameReplay();
  const keys = new PositionKeys();
  return function findOpening(bytes) {
    if (readField(bytes, FIELDS.hasStartFen) || readField(bytes, FIELDS.isChess960)) return null;
    replay.start(bytes);
    keys.copyFrom(START_POSITION.keys);
    let opening = null;
    for (let ply = 0; ply < maxPly; ply++) {
      const move = replay.readMove();
      if (move === NO_MOVE) break;
      keys.play(replay.board, move);
      opening = openingIndex.get(keys.getPositionId()) ?? opening;
    }
    return opening;
  };
}
