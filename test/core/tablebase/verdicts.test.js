import { isTablebasePosition } from '@rookscout/core/contracts/tablebase.js';
import {
  describeMoveDistance,
  describePositionDistance,
  getProspect,
  groupMoves,
} from '@rookscout/core/tablebase/verdicts.js';

const BLACK_TO_MOVE_FEN = '8/8/8/4k3/8/8/8/KR6 b - - 0 1';

test.each([
  ['4k3/pp6/8/8/8/8/PPP5/4K3 w - - 0 1', true],
  ['4k3/ppp5/8/8/8/8/PPP5/4K3 w - - 0 1', false],
  ['4k3/8/8/8/8/8/8/4K2R w K - 0 1', false],
])('isTablebasePosition(%s) is %s', (fen, expected) => {
  expect(isTablebasePosition(fen)).toBe(expected);
});

test.each([
  ['win', 3, 2],
  ['loss', -2, 1],
])('a %s with a dtm of %i is a mate in %i moves', (category, dtm, moveCount) => {
  const distance = describePositionDistance({ category, dtm, isDtmExact: true });

  expect(distance).toEqual({ kind: 'mate', moveCount });
});

test.each([
  ['counts a winning move itself', { category: 'loss', dtm: -2, isDtmExact: true }, 'mate', 2],
  ['does not count a losing move', { category: 'win', dtm: 1, isDtmExact: true }, 'mate', 1],
  ['is to zeroing if the mate is inexact', { category: 'loss', dtm: -120, dtz: -8 }, 'zeroing', 5],
  ['is 1 for a capture', { category: 'loss', dtz: -40, isZeroing: true }, 'zeroing', 1],
])("a move's distance %s", (_, move, kind, moveCount) => {
  expect(describeMoveDistance(move)).toEqual({ kind, moveCount });
});

test('an inexact mate without a distance to zeroing has no distance', () => {
  expect(describeMoveDistance({ category: 'maybe-loss', dtm: -40, dtz: null })).toBeNull();
});

test("moves are grouped by the mover's result", () => {
  const moves = ['loss', 'loss', 'blessed-loss', null, 'win'].map((category) => ({ category }));

  expect(groupMoves(moves).map((group) => [group.category, group.moves.length])).toEqual([
    ['win', 2],
    ['cursed-win', 1],
    [null, 1],
    ['loss', 1],
  ]);
});

test.each([
  ['loss', 'white', 'win'],
  ['loss', 'black', 'loss'],
  ['blessed-loss', 'white', 'draw'],
])("Black's %s is for %s a %s", (category, color, prospect) => {
  expect(getProspect(BLACK_TO_MOVE_FEN, category, color)).toBe(prospect);
});
