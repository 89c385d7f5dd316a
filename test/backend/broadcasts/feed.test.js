import { MINUTE_MS } from '@rookscout/core/time.js';
import { createTestBroadcast, formatFeedGame } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';

const SECOND_BOARD = { White: 'Costa, Carla', Black: 'Dahl, David' };
const server = useTestServer();
let broadcast, round;

const readUcis = async () => (await round.readFirstGame()).moves.map((move) => move.uci);
const readStatus = async () => (await broadcast.readRounds())[0].status;

beforeEach(async () => {
  broadcast = await createTestBroadcast(server);
  round = await broadcast.addRound();
});

test('publishes the position, last move and clocks', async () => {
  await round.pushGames({
    moves: '1. e4 {[%clk 1:29:50]} c5 {[%clk 1:28:00]} 2. Nf3 {[%clk 1:29:10]}',
  });

  expect(await round.readBoards()).toMatchObject([
    {
      white: { name: 'Adler, Anna' },
      fen: 'rnbqkbnr/pp1ppppp/8/2p5/4P3/5N2/PPPP1PPP/RNBQKB1R b KQkq - 1 2',
      lastMove: 'g1f3',
      clocks: { white: 5350, black: 5280 },
      evalCp: null,
    },
  ]);
});

test('a round without a push has no boards', async () => {
  expect(await round.readBoards()).toEqual([]);
});

test('a round goes from upcoming to live to finished', async () => {
  const statuses = [];
  for (const game of [{}, { moves: '1. e4' }, { moves: '1. e4', Result: '1-0' }]) {
    await round.pushGames(game);
    statuses.push(await readStatus());
  }
  expect(statuses).toEqual(['upcoming', 'live', 'finished']);
});

test('a repeated push uses no sequence number', async () => {
  await round.pushGames({ moves: '1. e4' });
  await round.pushGames({ moves: '1. e4' });
  expect(await broadcast.readRounds()).toMatchObject([{ sequence: 1 }]);
});

test('concurrent first pushes create each board once', async () => {
  await Promise.all([1, 2, 3].map(() => round.pushGames({ moves: '1. e4' }, SECOND_BOARD)));
  expect(await round.readBoards()).toHaveLength(2);
});

test('boards keep their order when the feed reorders its games', async () => {
  await round.pushGames({}, SECOND_BOARD);
  await round.pushGames({ ...SECOND_BOARD, moves: '1. d4' }, { moves: '1. e4' });
  expect(await round.readBoards()).toMatchObject([{ lastMove: 'e2e4' }, { lastMove: 'd2d4' }]);
});

test('a half-written file updates its complete games and leaves the rest', async () => {
  await round.pushGames({ moves: '1. e4' }, { ...SECOND_BOARD, moves: '1. d4 d5 2. c4' });
  const pgn =
    formatFeedGame({ moves: '1. e4 e5' }) +
    formatFeedGame({ ...SECOND_BOARD, moves: '1. d4 d5 2. c4' });

  const { body } = await round.pushPgn(pgn.slice(0, pgn.indexOf('2. c4')));

  expect(body.problems).toMatchObject([{ game: 2, reason: 'incomplete_game' }]);
  expect(await round.readBoards()).toMatchObject([{ lastMove: 'e7e5' }, { lastMove: 'c2c4' }]);
});

test('an empty file changes nothing', async () => {
  await round.pushGames({ moves: '1. e4' });
  expect((await round.pushPgn('')).body.gameCount).toBe(0);
  expect(await readUcis()).toEqual(['e2e4']);
});

test('a corrected move replaces the line and raises the revision', async () => {
  await round.pushGames({ moves: '1. e4 c5 2. Nf3' });
  await round.pushGames({ moves: '1. e4 c6 2. d4' });
  expect(await readUcis()).toEqual(['e2e4', 'c7c6', 'd2d4']);
  expect(await round.readBoards()).toMatchObject([{ revision: 1 }]);
});

test('a king centred to signal the result can be withdrawn, and the result stays', async () => {
  const ending = { FEN: '8/8/3k4/8/8/4K3/P7/8 w - - 0 60' };
  await round.pushGames({ ...ending, moves: '60. Ke4', Result: '1-0' });
  await round.pushGames({ ...ending, Result: '1-0' });
  expect(await round.readBoards()).toMatchObject([{ ply: 0, fen: ending.FEN, result: '1-0' }]);
});

test('the result also stays when the centred king is withdrawn together with it', async () => {
  const ending = { FEN: '8/8/3k4/8/8/4K3/P7/8 w - - 0 60' };
  await round.pushGames({ ...ending, moves: '60. Ke4', Result: '1-0' });
  await round.pushGames(ending);
  await round.pushGames(ending);
  expect(await round.readBoards()).toMatchObject([{ ply: 0, result: '1-0' }]);
});

test('a result entered by mistake can be withdrawn', async () => {
  await round.pushGames({ moves: '1. e4 e5', Result: '1-0' });
  await round.pushGames({ moves: '1. e4 e5' });
  expect(await round.readBoards()).toMatchObject([{ result: '*' }]);
  expect(await readStatus()).toBe('live');
});

test('an illegal move stops only its own game, and every reply reports it', async () => {
  const games = [{ moves: '1. d4 d5 2. Ke3 Nf6' }, { ...SECOND_BOARD, moves: '1. e4' }];
  await round.pushGames(...games);
  const { body } = await round.pushGames(...games);

  expect(body.problems).toMatchObject([{ game: 1, reason: 'illegal_move' }]);
  expect(await round.readBoards()).toMatchObject([
    { ply: 2, hasIllegalMove: true },
    { ply: 1, hasIllegalMove: false },
  ]);
});

test('an illegal move in place of a published one does not rewind the game', async () => {
  await round.pushGames({ moves: '1. d4 d5 2. c4 e6' });
  await round.pushGames({ moves: '1. d4 d5 2. Ke3 e6' });
  expect(await readUcis()).toEqual(['d2d4', 'd7d5', 'c2c4', 'e7e6']);
});

test('Chess960 castling is played', async () => {
  await round.pushGames({
    Variant: 'Chess960',
    FEN: '4k3/8/8/8/8/8/8/5KR1 w G - 0 1',
    moves: '1. O-O',
  });
  expect(await round.readBoards()).toMatchObject([
    { fen: '4k3/8/8/8/8/8/8/5RK1 b - - 1 1', lastMove: 'f1g1' },
  ]);
});

test('a Chess960 start position drawn after the pairings replaces the standard one', async () => {
  await round.pushGames({});
  await round.pushGames({
    Variant: 'Chess960',
    FEN: 'bnnbqrkr/pppppppp/8/8/8/8/PPPPPPPP/BNNBQRKR w KQkq - 0 1',
  });
  expect(await round.readFirstGame()).toMatchObject({ variant: 'chess960', revision: 1 });
});

test('a board without names is reported and not shown', async () => {
  const { body } = await round.pushGames({ White: '?', Black: '' });
  expect(body.problems).toMatchObject([{ game: 1, reason: 'missing_player' }]);
  expect(await round.readBoards()).toEqual([]);
});

test('control characters in a name become spaces', async () => {
  await round.pushGames({ White: "O'Neil,\0Pat" });
  expect(await round.readBoards()).toMatchObject([{ white: { name: "O'Neil, Pat" } }]);
});

test('refuses a file of more than 1,000 games', async () => {
  expect((await round.pushPgn(formatFeedGame().repeat(1001))).status).toBe(413);
});

test('a live round is stale from three minutes after its last push until the next', async () => {
  await round.pushGames({ moves: '1. e4' });
  const pushedAt = server.clock.now().toISOString();
  server.clock.advance(3 * MINUTE_MS);
  expect(await broadcast.readRounds()).toMatchObject([{ staleSince: pushedAt }]);

  await round.pushGames({ moves: '1. e4' });
  expect(await broadcast.readRounds()).toMatchObject([{ staleSince: null }]);
});

test('a round whose feed has been silent for six hours is finished', async () => {
  await round.pushGames({ moves: '1. e4' });
  server.clock.advance(361 * MINUTE_MS);
  await server.runJob('finishAbandonedRounds');
  expect(await readStatus()).toBe('finished');
});
