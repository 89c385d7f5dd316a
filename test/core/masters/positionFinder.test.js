import { jest } from '@jest/globals';
import { parseBoard } from '@rookscout/core/board/boardFen.js';
import { formatUci, NO_MOVE } from '@rookscout/core/board/moves.js';
import { GameReplay } from '@rookscout/core/masters/GameReplay.js';
import { createPositionFinder } from '@rookscout/core/masters/positionFinder.js';
import { getFenAfter } from '../../support/masterGames.js';
import { formatGame, readRivalGames } from '../../support/opponentGames.js';

/** Returns each game's move after 1. d4 Nf6 2. c4, 'end' if it ends there, or null. */
function findNextMoves(...pgns) {
  const findPosition = createPositionFinder(parseBoard(getFenAfter('1. d4 Nf6 2. c4')));
  return pgns
    .map((pgn) => findPosition(readRivalGames(pgn)[0].bytes))
    .map((found) => found && (found.move === NO_MOVE ? 'end' : formatUci(found.move)));
}

const formatGames = (...lines) => lines.map((moves) => formatGame(moves));

afterEach(() => jest.restoreAllMocks());

test('games that begin alike are replayed once', () => {
  const findPosition = jest.spyOn(GameReplay.prototype, 'findPosition');
  const pgns = formatGames('1. d4 Nf6 2. c4 e6 3. Nc3', '1. d4 Nf6 2. c4 e6 3. g3');
  expect(findNextMoves(...pgns)).toEqual(['e7e6', 'e7e6']);
  expect(findPosition).toHaveBeenCalledTimes(1);
});

test('games that differ by the next move at the latest get their own results', () => {
  const pgns = formatGames(
    '1. d4 Nf6 2. c4 e6 3. Nc3',
    '1. d4 Nf6 2. c4 g6 3. Nc3',
    '1. c4 Nf6 2. d4 c5 3. d5',
    '1. d4 Nf6 2. g3 e6 3. c4',
  );
  expect(findNextMoves(...pgns)).toEqual(['e7e6', 'g7g6', 'c7c5', null]);
});

test('a short game does not decide for a longer one, nor the reverse', () => {
  const pgns = formatGames(
    '1. d4',
    '1. d4 Nf6 2. c4',
    '1. d4 Nf6 2. c4 e6 3. g3',
    '1. d4 Nf6 2. c4',
  );
  expect(findNextMoves(...pgns)).toEqual([null, 'end', 'e7e6', 'end']);
});
