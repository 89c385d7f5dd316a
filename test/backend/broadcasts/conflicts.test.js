import { createTestBroadcast } from '../../support/broadcasts.js';
import { useTestServer } from '../../support/testServer.js';

const SWAPPED = { White: 'Brandt, Boris', Black: 'Adler, Anna' };
const WON_GAME = { Round: '1.1', moves: '1. e4 e5 2. Nf3 Nc6 3. Bb5 a6', Result: '1-0' };
const FORFEIT = { Round: '1.2', White: 'Costa, Carla', Black: 'Dahl, David', Result: '+:-' };
const RESET_GAME = { Round: '1.1', moves: '1. d4' };
const server = useTestServer();
let broadcast, round;

const pushGames = async (target, ...games) => (await target.pushGames(...games)).body;

async function createRound(fields) {
  broadcast = await createTestBroadcast(server, fields);
  round = await broadcast.addRound();
}

describe('without a delay', () => {
  beforeEach(() => createRound());

  test("another round's games are reported and left out", async () => {
    await round.pushGames(WON_GAME, FORFEIT);
    const [{ gameId }] = await round.readBoards();
    const nextRound = await broadcast.addRound();

    const { problems } = await pushGames(nextRound, { ...WON_GAME, Annotator: 'X' }, FORFEIT);

    expect(problems).toEqual([
      { game: 1, reason: 'repeated_game', text: expect.stringContaining(gameId) },
      { game: 2, reason: 'repeated_game', text: expect.stringContaining('Round 1') },
    ]);
    expect(await nextRound.readBoards()).toEqual([]);
  });

  test('two players may repeat their moves under another Round tag', async () => {
    await round.pushGames(WON_GAME);
    const reply = await pushGames(await broadcast.addRound(), { ...WON_GAME, Round: '2.1' });
    expect(reply).toMatchObject({ gameCount: 1, problems: [] });
  });

  test.each([
    [
      'a name and the last move',
      { ...WON_GAME, White: 'Wrong, Walter', moves: `${WON_GAME.moves} 4. Ke2` },
      WON_GAME,
    ],
    ['a forfeit and its pairing', { Round: '1.1', Black: 'Dahl, David', Result: '+:-' }, WON_GAME],
    ['the colours and a move', { Round: '1.1', ...SWAPPED, moves: '1. e4 e5 2. Nf3 d6' }, WON_GAME],
    ['the move order', { ...WON_GAME, moves: '1. Nf3 e5 2. e4 Nc6 3. Bb5 a6' }, WON_GAME],
  ])('correcting %s keeps one board', async (title, wrongGame, correctedGame) => {
    await round.pushGames(wrongGame);
    const [{ gameId }] = await round.readBoards();

    const { problems } = await pushGames(round, correctedGame);

    expect(problems).toEqual([]);
    expect(await round.readBoards()).toMatchObject([{ gameId, ply: 6, result: '1-0' }]);
  });

  test.each([
    ['other moves', RESET_GAME],
    ['a reset board', { Round: '1.1' }],
    ["the next round's pairing", { ...RESET_GAME, Round: '2.1', Black: 'Dahl, David' }],
  ])('a finished game outlasts %s, and every reply names it', async (title, laterGame) => {
    await round.pushGames(WON_GAME);
    const [{ gameId }] = await round.readBoards();

    const replies = [await pushGames(round, laterGame), await pushGames(round, laterGame)];

    const problems = [{ game: 1, reason: 'leftover_board', text: expect.stringContaining(gameId) }];
    expect(replies).toMatchObject([{ problems }, { problems }]);
    expect(await round.readBoards()).toMatchObject([{ gameId, result: '1-0' }, { result: '*' }]);
  });

  test.each([
    ['in one file', [WON_GAME, RESET_GAME]],
    ['under their own Round tags', [{ Round: '1.2', moves: `${WON_GAME.moves} 4. Ba4` }]],
  ])('the games of a match %s are no problem', async (title, games) => {
    await round.pushGames(WON_GAME);
    expect((await pushGames(round, ...games)).problems).toEqual([]);
    expect(await round.readBoards()).toHaveLength(2);
  });
});

describe('with a delay', () => {
  async function advanceSeconds(seconds) {
    server.clock.advance(seconds * 1000);
    await server.runJob('releaseDelayedPushes');
  }

  beforeEach(async () => {
    await createRound({ delaySeconds: 60 });
    await round.pushGames(WON_GAME);
  });

  test('a leftover board is reported at once', async () => {
    await advanceSeconds(60);
    expect((await pushGames(round, RESET_GAME)).problems).toMatchObject([
      { reason: 'leftover_board' },
    ]);
  });

  test('a match game whose moves are waiting is no leftover', async () => {
    await round.pushGames(WON_GAME, RESET_GAME);
    await advanceSeconds(60);
    const games = [WON_GAME, { ...RESET_GAME, moves: '1. d4 d5' }];
    await round.pushGames(...games);
    expect((await pushGames(round, ...games)).problems).toEqual([]);
  });

  test('a game that waits in two rounds joins the first, and is then reported', async () => {
    const nextRound = await broadcast.addRound();
    await nextRound.pushGames(WON_GAME);
    await advanceSeconds(30);
    await nextRound.pushGames(WON_GAME);
    await advanceSeconds(30);

    const { problems } = await pushGames(nextRound, WON_GAME);

    expect(problems).toMatchObject([{ reason: 'repeated_game' }]);
    expect(await nextRound.readBoards()).toEqual([]);
  });

  test('a deleted game that is still in the feed comes back', async () => {
    await advanceSeconds(60);
    await round.pushGames(WON_GAME);
    const [{ gameId }] = await round.readBoards();
    await broadcast.organiser.delete(`/broadcast-games/${gameId}`);

    await round.pushGames(WON_GAME);
    await advanceSeconds(60);

    expect(await round.readBoards()).toMatchObject([{ result: '1-0' }]);
  });
});
