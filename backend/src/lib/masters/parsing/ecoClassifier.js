// Gives an ECO code to games that have no ECO tag: that of their last named position.
import { formatFenKey } from '@rookscout/core/board/boardFen.js';
import { NO_MOVE } from '@rookscout/core/board/moves.js';
import { loadOpeningBook } from '@rookscout/core/chess/openings.js';
import { packEco } from '@rookscout/core/masters/gameHeader.js';
import { GameReplay } from '@rookscout/core/masters/GameReplay.js';
import { PositionKeys } from '@rookscout/core/masters/PositionKeys.js';

const MAX_UNNAMED_PLIES = 8;

/** Resolves to `classifyEco(bytes)`, which returns a packed ECO code, or 0. */
export async function loadEcoClassifier() {
  const openingBook = await loadOpeningBook();
  const replay = new GameReplay();
  const keys = new PositionKeys();
  const ecoByPosition = new Map();

  function lookUpEco() {
    const positionId = keys.getPositionId();
    if (!ecoByPosition.has(positionId)) {
      ecoByPosition.set(
        positionId,
        packEco(openingBook.findOpening(formatFenKey(replay.board))?.eco),
      );
    }
    return ecoByPosition.get(positionId);
  }

  return function classifyEco(bytes) {
    replay.start(bytes);
    keys.reset(replay.board);
    let lastEco = 0;
    let unnamedPlies = 0;
    while (unnamedPlies < MAX_UNNAMED_PLIES) {
      const move = replay.readMove();
      if (move === NO_MOVE) break;
      keys.play(replay.board, move);
      const eco = lookUpEco();
      unnamedPlies = eco === 0 ? unnamedPlies + 1 : 0;
      lastEco = eco || lastEco;
    }
    return lastEco;
  };
}
