import { playUci } from '@rookscout/core/chess/rules.js';
import { judgeMove } from '@rookscout/core/puzzles/judgeMove.js';
import { applyAttempt, INITIAL_PROGRESS } from '@rookscout/core/puzzles/progress.js';

const TWO_MATES_FEN = '7k/6pp/8/8/8/8/8/RR4K1 w - - 0 1';

test.each([
  ['a1a8', 'solved'],
  ['b1b8', 'solved'],
  ['b1b7', 'wrong'],
])('where two moves mate, %s is %s', (uci, expectedVerdict) => {
  expect(judgeMove({ solution: ['a1a8'] }, 0, playUci(TWO_MATES_FEN, uci))).toBe(expectedVerdict);
});

test('a solution move that is not the last is correct but does not solve', () => {
  const puzzle = { solution: ['b1b7', 'h8g8', 'a1a8'] };
  expect(judgeMove(puzzle, 0, playUci(TWO_MATES_FEN, 'b1b7'))).toBe('correct');
});

test.each([
  [true, 1662.3],
  [false, 1337.7],
])('a first attempt with solved = %s gives the Glicko-2 rating %d', (isSolved, expectedRating) => {
  const { rating } = applyAttempt(
    INITIAL_PROGRESS,
    { rating: 1500, ratingDeviation: 350 },
    isSolved,
  );
  expect(rating).toBeCloseTo(expectedRating, 1);
});
