import { DAY_MS } from '@rookscout/core/time.js';
import { eq } from 'drizzle-orm';
import { libraryGames, positionBuckets } from '../../../backend/db/schema/library.js';
import { useTestServer } from '../../support/testServer.js';

const server = useTestServer();

let user;
beforeEach(async () => {
  user = await server.createUser();
});

const getTime = () => server.clock.now().getTime();
const createEdit = (fields) => ({
  fileId: 'file',
  pgn: '1. e4 *',
  updatedAt: getTime(),
  ...fields,
});
const putGame = (id, fields) => user.put(`/games/${id}`, createEdit(fields));
const readChanges = async (query) => (await user.get('/sync', { query })).body;

async function purgeAfterDays(dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  await server.runJob('purgeTombstones');
}

test('an older edit loses, and is kept once however often it is sent', async () => {
  await putGame('game');
  const olderEdit = { pgn: '1. d4 *', updatedAt: getTime() - 1 };
  await putGame('game', olderEdit);
  await putGame('game', olderEdit);
  const { games } = await readChanges();
  expect(games.map(({ conflictOf, pgn }) => [conflictOf, pgn.match(/1\. \w+/)[0]]).sort()).toEqual([
    [null, '1. e4'],
    ['game', '1. d4'],
  ]);
});

test('a time far in the future does not win conflicts for ever', async () => {
  await putGame('game', { updatedAt: getTime() + 365 * DAY_MS });
  server.clock.advance(DAY_MS);
  expect((await putGame('game', { pgn: '1. d4 *' })).body.game.pgn).toContain('1. d4');
});

test('a late duplicate does not undo a later edit of the same writer', async () => {
  const firstEdit = { writerId: 'phone', sequence: 1 };
  await putGame('game', firstEdit);
  await putGame('game', { writerId: 'phone', sequence: 2, pgn: '1. d4 *' });
  await putGame('game', firstEdit);
  expect((await readChanges()).games).toMatchObject([{ pgn: expect.stringContaining('1. d4') }]);
});

test('a batch that repeats a game is refused', async () => {
  const edit = createEdit({ type: 'game', id: 'game' });

  expect((await user.post('/sync', { edits: [edit, edit] })).body).toEqual({
    error: 'invalid_request',
    message: 'body.edits: expected at most one edit of each game',
  });
});

test.each([
  ['short', 10, 1],
  ['too long to compare', 1_100_000, 2],
])('an extension that is %s (%i characters) leaves %i games', async (_title, length, gameCount) => {
  await putGame('game');
  await putGame('game', { pgn: `1. e4 e5 {${'x'.repeat(length)}} *` });

  expect(await server.db.$count(libraryGames, eq(libraryGames.userId, user.id))).toBe(gameCount);
});

test('two users may use the same game id without touching each other', async () => {
  await putGame('game');
  await (await server.createUser()).delete('/games/game');
  expect((await readChanges()).games).toMatchObject([{ deleted: false }]);
});

test('deleting a game gives its storage back', async () => {
  await putGame('game', { review: { accuracy: 90 } });
  await user.delete('/games/game');
  expect((await user.get('/me')).body.user.storageUsedBytes).toBe(0);
});

test.each(['Hello', '1. e4 * 1. d4 *'])('refuses the PGN "%s"', async (pgn) => {
  expect((await putGame('game', { pgn })).body.error).toBe('invalid_game');
});

test('stores text that PostgreSQL cannot hold without failing', async () => {
  const text = 'a\0b\ud800';
  const fields = { pgn: `[White "${text}"] 1. e4 {${text} [%x ${text}]} *`, review: { text } };
  expect((await putGame('game', fields)).status).toBe(200);
});

test('small pages deliver every change, also one made between pages', async () => {
  for (const id of ['a', 'b', 'c']) await putGame(id);
  let page = await readChanges({ maxBytes: 1 });
  const gameIds = page.games.map(({ id }) => id);
  await putGame('a', { pgn: '1. e4 e5 *' });
  while (page.hasMore) {
    page = await readChanges({ maxBytes: 1, since: page.cursor });
    gameIds.push(...page.games.map(({ id }) => id));
  }
  expect(gameIds).toEqual(['a', 'b', 'c', 'a']);
});

describe('a tombstone', () => {
  let since;
  beforeEach(async () => {
    await putGame('game');
    since = (await readChanges()).cursor;
    await user.delete('/games/game');
  });

  test('is still listed after 29 days', async () => {
    await purgeAfterDays(29);
    expect(await readChanges({ since })).toMatchObject({
      isReset: false,
      games: [{ deleted: true }],
    });
  });

  test('is gone after 30, and a cursor that missed it is reset', async () => {
    await purgeAfterDays(30);
    expect(await readChanges({ since })).toMatchObject({ isReset: true, games: [] });
  });

  test('takes no sealed segment with it that other games still use', async () => {
    const options = {
      query: { name: 'Many' },
      headers: { 'content-type': 'application/x-chess-pgn' },
    };
    await user.post('/import', '1. d4 *\n'.repeat(2100), options);
    await purgeAfterDays(30);
    expect(await server.db.$count(positionBuckets, eq(positionBuckets.userId, user.id))).toBe(3);
  });
});
