import { EngineLineSchema } from '@rookscout/core/contracts/engine.js';
import { parseInfoLine, parseOptionLine } from '@rookscout/core/engine/uciProtocol.js';
import fc from 'fast-check';
import { mutateText } from '../../support/mutations.js';

const INFO_LINE = 'info depth 9 multipv 1 score cp 31 nodes 5000 nps 80000 pv e2e4 e7e5';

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

test('a mutated info line is ignored or fits the contract', () => {
  const fragments = [' ', '\t', '-', '99999999999999999999', ' score mate 0', ' pv'];
  fc.assert(
    fc.property(mutateText(INFO_LINE, fragments), (line) => {
      const info = parseInfoLine(line);
      fc.pre(info !== null);
      expect(EngineLineSchema.safeParse({ ...info.score, pv: info.pv }).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});
