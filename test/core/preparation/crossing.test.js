import { getNode } from '@rookscout/core/chess/game.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { writePgn } from '@rookscout/core/chess/pgnWriter.js';
import { buildAnnotatedGame } from '@rookscout/core/masters/preparation/annotatedLines.js';
import { crossRepertoire } from '@rookscout/core/masters/preparation/crossing.js';
import { findRepertoireExit } from '@rookscout/core/masters/preparation/repertoire.js';
import { createOpponent, createWhiteRepertoire, formatGame } from '../../support/opponentGames.js';

/** With next to no smoothing, probabilities are plain shares. */
function crossWithoutSmoothing(opponentPgns, ...repertoireLines) {
  const model = { halfWeightDays: 30, priorGameCount: 1e-9 };
  return crossRepertoire(
    { ...createOpponent(...opponentPgns), model },
    createWhiteRepertoire(...repertoireLines),
  );
}

const summarizeFindings = (findings) =>
  findings.map(({ ucis, probability }) => [ucis.join(' '), Number(probability.toFixed(3))]);

const SICILIAN_PLAYER = [
  formatGame('1. e4 c5 2. Nf3 d6').repeat(2),
  formatGame('1. e4 c5 2. Nf3 e6').repeat(2),
  formatGame('1. e4 d5'),
];

test('unanswered moves are listed by their probability', () => {
  const { gaps } = crossWithoutSmoothing(SICILIAN_PLAYER, '1. e4 c5 2. Nf3 d6 3. d4');
  expect(summarizeFindings(gaps)).toEqual([
    ['e2e4 c7c5 g1f3 e7e6', 0.4],
    ['e2e4 d7d5', 0.2],
  ]);
});

test("a likely line ends with the user's answer", () => {
  const { lines } = crossWithoutSmoothing(
    SICILIAN_PLAYER,
    '1. e4 c5 (1... e5 2. Nf3) 2. Nf3 d6 3. d4',
  );
  expect(summarizeFindings(lines)).toEqual([['e2e4 c7c5 g1f3 d7d6 d2d4', 0.4]]);
});

test("a line's results count only the games in which the user's answer was played", () => {
  const opponentPgns = [
    formatGame('1. e4 e6 2. d4', { Result: '1-0' }).repeat(2),
    formatGame('1. e4 e6 2. d3', { Result: '0-1' }),
  ];
  const { lines } = crossWithoutSmoothing(opponentPgns, '1. e4 e6 2. d4');
  expect(lines).toMatchObject([{ results: { gameCount: 2, score: 0 } }]);
});

test('an answer that the opponent never faced has no results', () => {
  const { lines } = crossWithoutSmoothing(SICILIAN_PLAYER, '1. e4 c5 2. Na3');
  expect(lines).toMatchObject([{ results: { gameCount: 0, score: null }, precedingGameCount: 4 }]);
});

test('a move that transposes into the repertoire is answered', () => {
  const { gaps } = crossWithoutSmoothing(
    [formatGame('1. d4 e6 2. c4 Nf6')],
    '1. d4 Nf6 2. c4 e6 3. g3',
    '1. d4 e6 2. c4',
  );
  expect(gaps).toEqual([]);
});

test('a gap is found through a move order that the opponent never faced', () => {
  const { gaps } = crossWithoutSmoothing(
    [formatGame('1. d4 d5 2. Nf3 c5')],
    '1. Nf3 d5 2. d4 Nf6 3. c4',
  );
  expect(gaps.map(({ ucis }) => ucis.join(' '))).toEqual(['g1f3 d7d5 d2d4 c7c5']);
});

test("the opponent's move orders to one position add up", () => {
  const opponentPgns = [formatGame('1. d4 e6 2. c4 Nf6'), formatGame('1. d4 Nf6 2. c4 e6')];
  const { gaps } = crossWithoutSmoothing(opponentPgns, '1. d4 Nf6 (1... e6 2. c4) 2. c4');
  expect(summarizeFindings(gaps)).toEqual([['d2d4 g8f6 c2c4 e7e6', 1]]);
});

test("the user's own alternatives do not add up", () => {
  const opponentPgns = [formatGame('1. d4 e6 2. c4 f5'), formatGame('1. c4 e6 2. d4 f5')];
  const { gaps } = crossWithoutSmoothing(opponentPgns, '1. d4 e6 2. c4', '1. c4 e6 2. d4');
  expect(summarizeFindings(gaps)).toEqual([['d2d4 e7e6 c2c4 f7f5', 1]]);
});

test("a gap in the user's main opening comes before a likelier one in a sideline", () => {
  const { gaps } = crossWithoutSmoothing(
    [...SICILIAN_PLAYER, formatGame('1. Nf3 Nf6')],
    '1. Nf3 d5 2. d4',
    '1. e4 c5 (1... e5 2. Nf3) (1... d5 2. exd5) 2. Nf3 d6 3. d4',
  );
  expect(summarizeFindings(gaps)).toEqual([
    ['e2e4 c7c5 g1f3 e7e6', 0.4],
    ['g1f3 g8f6', 1],
  ]);
});

test("the number of lines that the user has prepared does not change a move's probability", () => {
  const { gaps } = crossRepertoire(
    createOpponent(formatGame('1. d4 e5').repeat(6)),
    createWhiteRepertoire('1. d4 d5 (1... Nf6 2. c4) (1... f5 2. g3) 2. c4'),
  );
  expect(summarizeFindings(gaps)).toEqual([['d2d4 e7e5', 0.875]]);
});

test('a move that the file marks as a mistake is no answer', () => {
  const { gaps } = crossWithoutSmoothing([formatGame('1. e4 d5')], '1. e4 d5 2. Qg4??');
  expect(summarizeFindings(gaps)).toEqual([['e2e4 d7d5', 1]]);
});

test('a repetition in the repertoire ends the search', () => {
  const moves = '1. Nf3 Nf6 2. Ng1 Ng8 3. Nf3';
  expect(crossWithoutSmoothing([formatGame(moves)], moves).gaps).toEqual([]);
});

test('only weak spots that the repertoire reaches are within reach', () => {
  const opponentPgns = ['1. e4 e6 2. d4 d5', '1. c4 e5'].map((moves) =>
    formatGame(moves, { Result: '1-0' }).repeat(6),
  );
  const { weakSpots } = crossWithoutSmoothing(opponentPgns, '1. e4 e6 2. d4 d5 3. e5');
  expect(summarizeFindings(weakSpots)).toEqual([['e2e4 e7e6 d2d4 d7d5', 1]]);
});

test('findings merge into one annotated game', () => {
  const lines = [
    { ucis: ['e2e4', 'c7c5', 'g1f3'], comment: 'Ready.' },
    { ucis: ['e2e4', 'd7d5'], comment: 'No answer.' },
  ];
  expect(writePgn(buildAnnotatedGame(lines, {}))).toContain(
    '1. e4 c5 (1... d5 {No answer.}) 2. Nf3 {Ready.} *',
  );
});

describe('where a game left the repertoire', () => {
  function findExit(moves) {
    const { game } = readPgnGame(formatGame(moves));
    const exit = findRepertoireExit(
      game,
      createWhiteRepertoire('1. d4 Nf6 2. c4 e6 3. g3 d5 4. Bg2'),
    );
    return (
      exit && [
        getNode(game, exit.nodeId).san,
        exit.isOwnMove,
        exit.expectedMoves.map(({ san }) => san),
      ]
    );
  }

  test.each([
    ['the user deviates', '1. d4 Nf6 2. Bg5 e6', ['Bg5', true, ['c4']]],
    ['the opponent deviates', '1. d4 Nf6 2. c4 g6 3. g3', ['g6', false, ['e6']]],
    ['the game transposes back first', '1. c4 e6 2. d4 Nf6 3. g3 c5', ['c5', false, ['d5']]],
    ['the line ends', '1. d4 Nf6 2. c4 e6 3. g3 d5 4. Bg2 Be7 5. Nf3', ['Be7', false, []]],
    ['the game stays inside', '1. d4 Nf6 2. c4', null],
  ])('%s', (title, moves, expected) => expect(findExit(moves)).toEqual(expected));
});
