import { getMainLine } from '@rookscout/core/chess/game.js';
import { readPgnGame } from '@rookscout/core/chess/pgnReader.js';
import { addImportedGames } from '@rookscout/core/masters/preparation/importedGames.js';
import { filterGames } from '@rookscout/core/masters/preparation/playerGames.js';
import { describePosition } from '@rookscout/core/masters/preparation/positionReport.js';
import { predictMoves } from '@rookscout/core/masters/preparation/prediction.js';
import { buildRatingHistory } from '@rookscout/core/masters/preparation/ratingHistory.js';
import { findRecentChanges } from '@rookscout/core/masters/preparation/recentChanges.js';
import { findWeakSpots } from '@rookscout/core/masters/preparation/weakSpots.js';
import {
  createOpponent,
  createWhiteRepertoire,
  formatGame,
  readRivalGames,
} from '../../support/opponentGames.js';

const LOSS = { Result: '1-0' };
const getFenAfter = (moves) => getMainLine(readPgnGame(formatGame(moves)).game).at(-1).fen;

describe('their tree', () => {
  test('a move has its games, score and last year', () => {
    const opponent = createOpponent(
      formatGame('1. e4 c5', { Result: '0-1', Date: '2021.01.01' }),
      formatGame('1. e4 c5 2. c3', { Date: '2023.01.01' }),
    );
    expect(describePosition(opponent, getFenAfter('1. e4')).moves).toMatchObject([
      {
        san: 'c5',
        lastYear: 2023,
        results: { gameCount: 2, wins: 1, draws: 1, losses: 0, score: 0.75 },
      },
    ]);
  });

  test('transpositions meet in one position', () => {
    const opponent = createOpponent(
      formatGame('1. c4 e6 2. d4 d5'),
      formatGame('1. d4 e6 2. c4 f5'),
    );
    const { moves } = describePosition(opponent, getFenAfter('1. d4 e6 2. c4'));
    expect(moves.map(({ san }) => san)).toEqual(['d5', 'f5']);
  });

  test('a repeated position counts its game once', () => {
    const opponent = createOpponent(formatGame('1. Nf3 Nf6 2. Ng1 Ng8 3. Nf3 d5'));
    expect(describePosition(opponent, getFenAfter('1. Nf3')).moves).toMatchObject([
      { san: 'Nf6', results: { gameCount: 1 } },
    ]);
  });

  test("a move of theirs is ticked only if the user's repertoire answers it", () => {
    const opponent = createOpponent(formatGame('1. e4 c5'), formatGame('1. e4 e5'));
    const { moves } = describePosition(
      opponent,
      getFenAfter('1. e4'),
      createWhiteRepertoire('1. e4 c5 (1... e5) 2. Nf3'),
    );
    expect(moves.map(({ isInRepertoire }) => isInRepertoire)).toEqual([true, false]);
  });

  test('one new game outweighs two old ones in a prediction', () => {
    const opponent = createOpponent(
      formatGame('1. e4 e6', { Date: '2015.01.01' }).repeat(2),
      formatGame('1. e4 c6'),
    );
    const [likeliest] = predictMoves(opponent, opponent.tree.root.edges[0].child.id);
    expect(likeliest.games).toMatchObject([{ year: 2025 }]);
  });

  test('a game dated only by the newest year weighs no more than the newest game', () => {
    const opponent = createOpponent(
      formatGame('1. e4 e5', { Date: '2025.02.10' }),
      formatGame('1. e4 c5', { Date: '2025.??.??' }),
    );
    const predictions = predictMoves(opponent, opponent.tree.root.edges[0].child.id);
    expect(predictions.map(({ probability }) => probability)).toEqual([
      expect.closeTo(5 / 12),
      expect.closeTo(5 / 12),
    ]);
  });
});

describe('weak spots', () => {
  const soundGames = formatGame('1. d4 d5').repeat(20);

  test('a losing line is reported once, at its deepest position', () => {
    const { tree } = createOpponent(soundGames, formatGame('1. e4 e6 2. d4 d5', LOSS).repeat(6));
    expect(findWeakSpots(tree)).toMatchObject([
      {
        ucis: ['e2e4', 'e7e6', 'd2d4', 'd7d5'],
        expectedScore: 0.5,
        results: { gameCount: 6, score: 0 },
      },
    ]);
  });

  test('losses to far stronger players are no weak spot', () => {
    const { tree } = createOpponent(
      soundGames,
      formatGame('1. e4 e6', { ...LOSS, WhiteElo: 2700 }).repeat(6),
    );
    expect(findWeakSpots(tree)).toEqual([]);
  });

  test('four games are too little evidence', () => {
    expect(
      findWeakSpots(createOpponent(soundGames, formatGame('1. e4 e6', LOSS).repeat(4)).tree),
    ).toEqual([]);
  });

  test('of two equally bad lines, the more recent comes first', () => {
    const { tree } = createOpponent(
      formatGame('1. c4 e5', { ...LOSS, Date: '2021.01.01' }).repeat(6),
      formatGame('1. e4 e6', LOSS).repeat(6),
    );
    expect(findWeakSpots(tree).map(({ ucis }) => ucis[0])).toEqual(['e2e4', 'c2c4']);
  });
});

test('a change of defence is reported as one move taken up and one dropped', () => {
  const { tree } = createOpponent(
    formatGame('1. e4 e6', { Date: '2022.01.01' }).repeat(5),
    formatGame('1. e4 c5').repeat(4),
  );
  expect(findRecentChanges(tree).map(({ kind, ucis }) => [kind, ucis[1]])).toEqual([
    ['adopted', 'c7c5'],
    ['dropped', 'e7e6'],
  ]);
});

test('the filter for losses does not treat a score of 0 as unset', () => {
  const games = readRivalGames(formatGame('1. e4 e5', LOSS), formatGame('1. d4 d5'));
  expect(filterGames(games, { score: 0 }).map(({ score }) => score)).toEqual([0]);
});

test('a game that the user has saved twice counts once', () => {
  const games = readRivalGames(
    formatGame('1. e4 e5'),
    formatGame('1. e4 {again} e5', { Event: 'Copy' }),
  );
  expect(addImportedGames([], games)).toHaveLength(1);
});

test('the rating graph does not mix in blitz ratings', () => {
  const games = readRivalGames(
    formatGame('1. e4', { Date: '2024.01.05', BlackElo: 2000 }),
    formatGame('1. d4', { Date: '2024.02.05', BlackElo: 2400, TimeControl: '180+2' }),
    formatGame('1. c4', { Date: '2024.03.05', BlackElo: 2020 }),
  );
  expect(buildRatingHistory(games).points.map(({ rating }) => rating)).toEqual([2000, 2020]);
});
