import { leaveFreeBytes } from '../../support/serverLibrary.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

const THREE_GAMES = '1. e4 e5 1-0\n\n1. d4 d5 2. Ke3 Nf6 0-1\n\n1. c4 (1. d4 e6 2. c4) *';
const FEN_AFTER_E4 = 'rnbqkbnr/pppppppp/8/8/4P3/8/PPPP1PPP/RNBQKBNR b KQkq e3 0 1';

let user;
beforeEach(async () => {
  user = await server.createUser();
});

function postImport(body, query = { name: 'Games' }) {
  return user.post('/import', body, {
    query,
    headers: { 'content-type': 'application/x-chess-pgn' },
  });
}

async function importAndExport(body, query) {
  return user.get(`/files/${(await postImport(body, query)).body.file.id}/export`);
}

const listFiles = async () => (await user.get('/sync')).body.files;

describe('POST /import', () => {
  test('saves flagged games too, and reports by game number', async () => {
    expect((await postImport(`${THREE_GAMES} [Variant "Atomic"] *`)).body).toMatchObject({
      file: { name: 'Games', gameCount: 3 },
      saved: 3,
      flagged: [{ game: 2, reason: 'illegal_move' }],
      skipped: [{ game: 4, reason: 'unsupported_variant' }],
    });
  });

  test('counts the exported bytes as storage', async () => {
    const { bytes } = await importAndExport('1. e4 {Ход} *');
    expect((await user.get('/me')).body.user.storageUsedBytes).toBe(bytes.length);
  });

  test.each([
    ['Windows-1252', [0x4d, 0xfc, 0x6c, 0x6c, 0x65, 0x72], undefined, 'Müller'],
    ['a chosen encoding', [0xd5, 0xee, 0xe4], 'windows-1251', 'Ход'],
  ])('reads %s', async (_, bytes, encoding, expected) => {
    const body = Buffer.concat(['1. e4 {', bytes, '} *'].map((part) => Buffer.from(part)));
    expect((await importAndExport(body, { name: 'Old', encoding })).text).toContain(
      `{${expected}}`,
    );
  });

  test.each(['utf8', 'utf16le'])('reads %s with a byte order mark', async (encoding) => {
    const { text } = await importAndExport(Buffer.from('\ufeff[Event "Été"] 1. e4 *', encoding));
    expect(text).toMatch(/^\[Event "Été"\]/);
  });

  test('refuses more than 5,000 games and writes nothing', async () => {
    expect(await postImport('1. e4 *\n'.repeat(5001))).toMatchObject({
      status: 413,
      body: { error: 'too_many_games' },
    });
    expect(await listFiles()).toEqual([]);
  });

  test('of two racing imports with room for one, one is refused whole', async () => {
    await leaveFreeBytes(server, user, 500);
    const replies = await Promise.all([postImport(THREE_GAMES), postImport(THREE_GAMES)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 413]);
    expect(await listFiles()).toMatchObject([{ gameCount: 3 }]);
  });

  test('a repeated importId gets the same reply and stores nothing more', async () => {
    const query = { name: 'Games', importId: 'first' };
    const [first, second] = await Promise.all([
      postImport(THREE_GAMES, query),
      postImport(THREE_GAMES, query),
    ]);
    expect(second.body).toEqual(first.body);
    expect(await listFiles()).toMatchObject([{ gameCount: 3 }]);
  });

  test('text without games leaves no empty file', async () => {
    expect((await postImport('Hello')).body.error).toBe('no_games');
    expect(await listFiles()).toEqual([]);
  });
});

describe('GET /files/:id/export', () => {
  test('lists the games of several imports in order, across pages', async () => {
    const rounds = Array.from({ length: 600 }, (_, index) => `[Round "${index}"]`);
    const { file } = (await postImport(rounds.slice(0, 300).join(' *\n'))).body;
    const { text } = await importAndExport(rounds.slice(300).join(' *\n'), { fileId: file.id });
    expect(text.match(/\[Round.*/g)).toEqual(rounds);
  });

  test("a file's name stays text in the header", async () => {
    const { headers } = await importAndExport('1. e4 *', { name: '../"a"' });
    expect(headers['content-disposition']).toBe('attachment; filename="..-\\"a\\".pgn"');
  });
});

describe('POST /positions/search', () => {
  test('finds a transposition in a sideline', async () => {
    const { file } = (await postImport(THREE_GAMES)).body;
    const fen = 'rnbqkbnr/pppp1ppp/4p3/8/2PP4/8/PP2PPPP/RNBQKBNR b KQkq d3 0 2';
    expect((await user.post('/positions/search', { fen })).body.hits).toMatchObject([
      { fileId: file.id, ply: 3, path: [1, 0, 0] },
    ]);
  });

  test('finds a position in a game that is long enough to be read in a thread', async () => {
    await postImport(`1. e4 {${'note '.repeat(30_000)}} *`);

    const { body } = await user.post('/positions/search', { fen: FEN_AFTER_E4 });

    expect(body.hits).toMatchObject([{ ply: 1, path: [0] }]);
  });

  test('pages through sealed and open segments', async () => {
    await postImport(`1. e4 *\n${'1. d4 *\n'.repeat(29)}`.repeat(70));
    const first = (await user.post('/positions/search', { fen: FEN_AFTER_E4 })).body;
    const second = (
      await user.post('/positions/search', { fen: FEN_AFTER_E4, cursor: first.nextCursor })
    ).body;
    const gameIds = new Set([...first.hits, ...second.hits].map((hit) => hit.gameId));
    expect([first.hits.length, second.hits.length, gameIds.size, second.nextCursor]).toEqual([
      50,
      20,
      70,
      null,
    ]);
  });

  test('refuses an illegal position', async () => {
    expect((await user.post('/positions/search', { fen: '8/8/8/8/8/8/8/8 w' })).status).toBe(400);
  });
});

test("another user can neither export, add to nor find a user's games", async () => {
  const { file } = (await postImport(THREE_GAMES)).body;
  user = await server.createUser();
  expect((await user.get(`/files/${file.id}/export`)).status).toBe(404);
  expect((await postImport('1. e4 *', { fileId: file.id })).status).toBe(404);
  expect((await user.post('/positions/search', { fen: FEN_AFTER_E4 })).body.hits).toEqual([]);
});
