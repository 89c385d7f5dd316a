import { parseInfoLine, parseOptionLine } from '@rookscout/core/engine/uciProtocol.js';

test('an info line may have any whitespace between its tokens', () => {
  expect(parseInfoLine('info\tdepth  9 score cp   -31 pv e2e4\te7e5')).toMatchObject({
    depth: 9,
    score: { scoreCp: -31, mate: null },
    pv: ['e2e4', 'e7e5'],
  });
});

test('an option line may have any whitespace between its tokens', () => {
  expect(parseOptionLine('option name Hash  type spin default 16\tmin 1  max 64')).toEqual({
    name: 'Hash',
    minimum: 1,
    maximum: 64,
  });
});

test.each(['mate 0', 'cp 99999999999999999999'])('a line with the score %s is ignored', (score) => {
  expect(parseInfoLine(`info depth 9 score ${score} pv e2e4`)).toBeNull();
});
